import Sqlite from 'better-sqlite3';
import fc from 'fast-check';
import {
  deleteProject,
  duplicateProject,
  openProject,
  renameProject,
} from '../../src/features/projects/projectThunks';
import { countPoints } from '../../src/features/workspace/project';
import { flushEdits } from '../../src/features/workspace/saveStatusSlice';
import { selectActiveSeries } from '../../src/features/workspace/selectors';
import { workspaceSlice } from '../../src/features/workspace/workspaceSlice';
import { digitizeNewProject, setUpDatabasePaths, startTestStore } from '../support/startTestStore';

const createDatabasePath = setUpDatabasePaths();
const { actions } = workspaceSlice;

const pickId = (items, seed) => items[seed % items.length]?.id;
const pickPointId = (app, seed) => pickId(selectActiveSeries(app.getState()).points, seed);
const pickSeriesId = (app, seed) => pickId(app.getProject().series, seed);
const createPoint = seed => ({ px: seed / 7, py: seed / 3 });

// Each returns the action of one edit of the open project.
const EDITS = {
  addPoint: (_app, seed) => actions.addPoint(createPoint(seed)),
  movePoint: (app, seed) => actions.movePoint({ id: pickPointId(app, seed), ...createPoint(seed) }),
  deletePoint: (app, seed) => actions.deletePoint(pickPointId(app, seed)),
  undoEdit: () => actions.undoEdit(),
  redoEdit: () => actions.redoEdit(),
  addSeries: () => actions.addSeries(),
  switchSeries: (app, seed) => actions.setActiveSeries(pickSeriesId(app, seed)),
  deleteSeries: (app, seed) => actions.deleteSeries(pickSeriesId(app, seed)),
  updateSeries: (app, seed) =>
    actions.updateSeries({
      id: pickSeriesId(app, seed),
      changes: { label: `00${seed}`, keepDrawingOrder: seed % 2 === 0 },
    }),
  moveAnchor: (_app, seed) =>
    actions.updateAxis({
      kind: 'x',
      changes: { p2: { px: 600 + seed / 9, py: 600 }, v2: 1e-9 + seed, title: `'µ" ${seed}` },
    }),
  chooseDecimals: (_app, seed) => actions.setChosenDecimals(seed % 11),
  changeGeometry: (app, seed) =>
    actions.setGeometry({
      geometry: {
        ...app.getProject().geometry,
        crop1: { x: seed % 9, y: 3, w: 100, h: 80 },
        rotationDeg: seed / 100,
      },
      keepMarks: seed % 4 !== 0,
    }),
  waitForSave: () => flushEdits(),
};

// Each acts on the closed `project`, and updates `expectedById` to what the database should hold.
const LIST_OPERATIONS = {
  async rename(app, project, expectedById) {
    await app.dispatch(renameProject(project.id, 'Renamed'));
    expectedById.set(project.id, { ...project, name: 'Renamed' });
  },
  async duplicate(app, project, expectedById) {
    await app.dispatch(duplicateProject(project.id));
    const copy = (await app.loadStoredProjects()).find(({ id }) => !expectedById.has(id));
    expectedById.set(copy.id, copy);
  },
  async delete(app, project, expectedById) {
    await app.dispatch(deleteProject(project.id));
    expectedById.delete(project.id);
  },
};

/** Resolves to the projects that the screens would have shown. */
async function runOperations(app, operations) {
  const expectedById = new Map();
  const recordOpenProject = () => expectedById.set(app.getProject().id, app.getProject());
  await digitizeNewProject(app);
  for (const [name, seed] of operations) {
    if (name in EDITS) {
      if (app.getProject().series.length === 0) {
        app.dispatch(actions.addSeries());
      }
      await app.dispatch(EDITS[name](app, seed));
    } else {
      const project = app.getProject();
      recordOpenProject();
      app.dispatch(actions.closeProject());
      await LIST_OPERATIONS[name](app, project, expectedById);
      const nextId = pickId([...expectedById.values()], seed);
      await (nextId ? app.dispatch(openProject(nextId)) : digitizeNewProject(app));
      expect(app.getProject()).toEqual(expectedById.get(nextId) ?? expect.anything());
    }
  }
  recordOpenProject();
  await app.dispatch(flushEdits());
  return [...expectedById.values()];
}

const operationsArbitrary = fc.array(
  fc.tuple(
    fc.oneof(
      { weight: 3, arbitrary: fc.constant('addPoint') },
      { weight: 16, arbitrary: fc.constantFrom(...Object.keys(EDITS)) },
      { weight: 2, arbitrary: fc.constantFrom(...Object.keys(LIST_OPERATIONS)) },
    ),
    fc.nat(999),
  ),
  { minLength: 10, maxLength: 50, size: 'max' },
);

test('after any sequence of edits, the reopened database equals what the app held', async () => {
  const indexById = projects => Object.fromEntries(projects.map(project => [project.id, project]));
  await fc.assert(
    fc.asyncProperty(operationsArbitrary, async operations => {
      const app = await startTestStore(createDatabasePath());
      const expectedProjects = await runOperations(app, operations);
      expect(indexById(await app.loadStoredProjects())).toEqual(indexById(expectedProjects));
    }),
    { numRuns: 30 },
  );
});

test('no sequence of edits leaves a row without a project', async () => {
  await fc.assert(
    fc.asyncProperty(operationsArbitrary, async operations => {
      const databasePath = createDatabasePath();
      const projects = await runOperations(await startTestStore(databasePath), operations);
      const seriesList = projects.flatMap(project => project.series);
      const database = new Sqlite(databasePath);
      const countRows = table => database.prepare(`select count(*) from ${table}`).pluck().get();
      expect(['axes', 'series', 'data_points'].map(countRows)).toEqual([
        2 * projects.length,
        seriesList.length,
        countPoints(seriesList),
      ]);
    }),
    { numRuns: 10 },
  );
});
