// Every screen, dialog, and empty, busy or error state, for the accessibility test and screenshots.
// A scene has the `project` to open or the `projects` to list, a `query`, a `fault` to set up in the
// page, `actions` (button names or functions of the app), and a `text` that shows when it is ready.
import { EMPTY_ANCHORS } from '../../../src/features/workspace/project';
import { calibrateSamplePhoto } from './samplePhoto';
import { EXTREME, LISTED, UNCALIBRATED } from './sceneProjects';
import { buildSampleProject, loadSeededPage } from './seededApp';

const tapValue = (x, y) => async app => app.tapFinger(await app.locateValue(x, y));
const fillField = (label, text) => app => app.fillField(label, text);
const chooseMenuItem = name => app => app.page.getByRole('menuitem', { name }).tap();
const swipeFirstRow = app => app.dragFinger({ x: 300, y: 130 }, { x: 50, y: 130 });

async function dragCropCorner(app) {
  const { x, y } = await app.getImageBox();
  await app.dragFinger({ x, y }, { x: x + 8, y: y + 14 });
}

// Faults, which run in the page.
const failSaves = () => window.harness.parameters.set('database', 'full');
const suspendWrites = () =>
  Object.assign(window.harness.services.files, {
    writeFile: () => new Promise(() => {}),
    copyFile: () => new Promise(() => {}),
  });
const suspendImageLoads = () =>
  Object.assign(window.harness.services.images, { loadBitmap: () => new Promise(() => {}) });
const simulateMissingImages = () =>
  Object.assign(window.harness.services.images, { loadBitmap: () => Promise.resolve(null) });
const failImageLoads = () =>
  Object.assign(window.harness.services.images, {
    loadBitmap: () => Promise.reject(new Error('simulated failure')),
  });
const injectScreenError = () =>
  Object.assign(window.harness.services.system, { addBackListener: null });

const MENU = 'Menu for Drug clearance';
const CORNER_TAPS = [tapValue(0, 100), tapValue(10, 100), tapValue(10, 0), tapValue(0, 0)];

export const SCENES = {
  'projects-empty': { text: 'No plots yet' },
  projects: { projects: LISTED, text: 'Drug clearance' },
  'projects-swipe': {
    projects: LISTED,
    actions: [app => app.getButton(MENU).waitFor(), swipeFirstRow],
    text: 'Duplicate',
  },
  'projects-menu': { projects: LISTED, actions: [MENU] },
  'projects-rename': {
    projects: LISTED,
    actions: [MENU, chooseMenuItem('Rename'), fillField('Name', '')],
  },
  'projects-delete': {
    projects: [EXTREME],
    actions: [`Menu for ${EXTREME.name}`, chooseMenuItem('Delete')],
  },
  about: { actions: ['About'] },
  'error-database': { query: '?database=broken', text: "Your plots can't be opened" },
  'error-screen': { fault: injectScreenError, actions: ['New plot'], text: 'Something went wrong' },
  source: { actions: ['New plot'] },
  'source-denied': {
    query: '?deny=camera',
    actions: ['New plot', 'Take photo'],
    text: 'Open Settings',
  },
  'source-failed': {
    fault: failSaves,
    actions: ['New plot', 'Take photo'],
    text: "couldn't be saved",
  },
  'source-busy': { fault: suspendWrites, actions: ['New plot', 'Take photo'], text: 'Importing' },
  'source-replace': { project: { step: 1, furthestStep: 9 }, actions: ['Take photo'] },
  crop: { project: { ...UNCALIBRATED, step: 2 }, actions: [dragCropCorner] },
  'crop-warning': {
    project: { step: 2 },
    actions: [dragCropCorner, 'Next'],
    text: 'Changing this',
  },
  align: { actions: ['New plot', 'Take photo', 'Next'], text: 'Straightened by' },
  'align-corners': { project: { ...UNCALIBRATED, step: 3 }, actions: ['Corners', ...CORNER_TAPS] },
  'align-crossed': {
    project: { ...UNCALIBRATED, step: 3 },
    actions: ['Corners', ...[0, 1, 3, 2].map(index => CORNER_TAPS[index])],
  },
  'fine-crop': { project: { step: 4 }, text: 'Trim the edges' },
  'axes-start': { project: { ...UNCALIBRATED, step: 5 }, text: 'Tap a labelled tick' },
  axes: {
    project: { step: 5, x: { v2: null }, y: EMPTY_ANCHORS, series: [] },
    actions: [fillField('Value at X2', '10')],
    text: 'Drag or nudge',
  },
  'axes-invalid': {
    project: { ...EXTREME, step: 5 },
    actions: [fillField('Value at X1', '1,000')],
    text: 'Type the value',
  },
  titles: { project: { step: 6 }, text: 'Check the values' },
  'titles-invalid': {
    project: { ...EXTREME, step: 6 },
    actions: [fillField('Value at Y1', '0')],
    text: 'Check the values',
  },
  'titles-tilt': {
    actions: [
      'New plot',
      'Take photo',
      'Next',
      'Skip',
      'Skip',
      app => calibrateSamplePhoto(app, 0),
    ],
    text: 'The plot leans',
  },
  digitize: { project: { step: 7 }, actions: [tapValue(9, 74.8)] },
  'digitize-extreme': {
    project: { ...EXTREME, step: 7 },
    fault: failSaves,
    actions: [tapValue(9, 20)],
    text: 'Not saved',
  },
  'image-busy': { project: { step: 7 }, fault: suspendImageLoads },
  'image-missing': {
    project: { step: 7 },
    fault: simulateMissingImages,
    text: 'The picture is missing',
  },
  'image-failed': { project: { step: 2 }, fault: failImageLoads, text: "couldn't be prepared" },
  labels: { project: { step: 8 } },
  'labels-empty': { project: { step: 8, series: [] } },
  'labels-extreme': {
    project: { ...EXTREME, step: 8 },
    actions: [fillField('Name of series 2', '')],
  },
  'labels-colour': { project: { step: 8 }, actions: ['Colour of series 1'] },
  'labels-delete': { project: { step: 8 }, actions: ['Delete series 1'] },
  table: { project: {} },
  'table-empty': { project: { series: [] } },
  'table-extreme': {
    project: { ...EXTREME, decimals: 10 },
    fault: suspendWrites,
    actions: ['Share'],
  },
  'table-format': { project: EXTREME, actions: ['Format'] },
  'table-question': { project: {}, query: '?locale=de', actions: ['Share'] },
  'table-share-failed': { project: {}, query: '?share=fail', actions: ['Share'], text: 'Retry' },
  plot: { project: {}, actions: ['Fits', 'Poly2', 'Plot'] },
  'plot-empty': { project: { series: [] }, actions: ['Plot'] },
  'plot-extreme': { project: EXTREME, actions: ['Plot'] },
  fits: { project: {}, actions: ['Fits', 'Exponential'] },
  'fits-extreme': { project: EXTREME, actions: ['Fits', 'Poly3'] },
  'fits-refused': { project: { series: [{ values: [[5, 50]] }] }, actions: ['Fits'] },
};

export async function openScene(
  browser,
  { project, projects = [], query, fault, actions = [], text },
  options,
) {
  const storedProjects = (project ? [project] : projects).map(fields => buildSampleProject(fields));
  const app = await loadSeededPage(browser, { projects: storedProjects, query, ...options });
  if (fault) {
    await app.page.evaluate(fault);
  }
  await app.mountApp();
  if (project) {
    await app.openProject(storedProjects[0]);
  }
  for (const action of actions) {
    await (typeof action === 'string' ? app.pressButton(action) : action(app));
  }
  if (text) {
    await app.page.getByText(text).waitFor();
  }
  // Paper's dialogs and field labels animate for a quarter of a second.
  await app.page.waitForTimeout(500);
  return app;
}
