import { SAMPLE_CURVES, SAMPLE_SIZE, locateSamplePoint } from '../../../dev/samples/samplePlot';
import { buildProject } from '../../support/projectBuilders';
import { launchChromium } from './launchChromium';
import { openApp } from './openApp';

/** Like `buildProject`, calibrated on the level sample plot drawn at `size`. */
export function buildSampleProject({ size = SAMPLE_SIZE, x, y, ...fields } = {}) {
  function locateAnchor(...value) {
    const [px, py] = locateSamplePoint(...value);
    return {
      px: (px * size.width) / SAMPLE_SIZE.width,
      py: (py * size.height) / SAMPLE_SIZE.height,
    };
  }
  return buildProject({
    name: 'Drug clearance',
    imageWidth: size.width,
    imageHeight: size.height,
    x: { title: 'Time', unit: 'h', p1: locateAnchor(0, 0), p2: locateAnchor(10, 0), ...x },
    y: { title: 'Conc.', unit: 'mg/L', p1: locateAnchor(0, 0), p2: locateAnchor(0, 100), ...y },
    series: SAMPLE_CURVES.map(({ evaluate }, index) => ({
      label: `Run ${'AB'[index]}`,
      values: [1, 2, 3, 4, 5, 6, 7, 8].map(time => [time, evaluate(time)]),
    })),
    ...fields,
  });
}

/** Opens the page with `projects` stored. The app starts at `mountApp()`. */
export async function loadSeededPage(browser, { projects = [], ...options }) {
  const app = await openApp(browser, { url: process.env.SEEDED_APP_URL, ...options });
  await app.page.waitForFunction(() => Boolean(window.harness));
  if (projects.length > 0) {
    await app.page.evaluate(
      json => window.harness.storeProjects(JSON.parse(json)),
      JSON.stringify(projects),
    );
  }
  return {
    ...app,
    mountApp: () => app.page.evaluate(() => window.harness.mountApp()),
    locateValue: (x, y) => app.locatePixel(locateSamplePoint(x, y), SAMPLE_SIZE.width),
    async openProject({ name, step }) {
      await app.page.getByText(name, { exact: true }).tap();
      await app.waitForStep(step);
    },
  };
}

export async function openSeededProject(browser, project, options) {
  const app = await loadSeededPage(browser, { projects: [project], ...options });
  await app.mountApp();
  await app.openProject(project);
  return app;
}

/** For scripts outside Jest: serves the seeded page while `runTask(browser)` runs. */
export async function runWithSeededPage(outputName, runTask) {
  const { startPreviewServer } = await import('./startPreviewServer.mjs');
  const server = await startPreviewServer('test/browser/seededPage', outputName);
  process.env.SEEDED_APP_URL = server.url;
  const browser = await launchChromium();
  try {
    await runTask(browser);
  } finally {
    await browser.close();
    await server.close();
  }
}
