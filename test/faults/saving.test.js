import {
  deleteProject,
  listProjects,
  openProject,
} from '../../src/features/projects/projectThunks';
import { flushEdits, selectHasSaveFailed } from '../../src/features/workspace/saveStatusSlice';
import {
  addPoint,
  closeProject,
  deletePoint,
  movePoint,
  undoEdit,
} from '../../src/features/workspace/workspaceSlice';
import { failOperations } from '../support/createTestDevice';
import { digitizeNewProject, setUpDatabasePaths, startTestStore } from '../support/startTestStore';

const createDatabasePath = setUpDatabasePaths();

let app;
let firstPointId;

beforeEach(async () => {
  app = await startTestStore(createDatabasePath());
  await digitizeNewProject(app);
  firstPointId = app.getProject().series[0].points[0].id;
});

/** Returns an array that collects the first argument of each later call of `recordedName`. */
function recordCalls(recordedName) {
  const recorded = [];
  app.device.beforeOperation = (methodName, [argument]) =>
    methodName === recordedName && recorded.push(argument);
  return recorded;
}

async function editAndFlush(action) {
  app.dispatch(action);
  await app.dispatch(flushEdits());
}

test.each([
  ['adding', () => addPoint({ px: 1, py: 2 })],
  ['moving', () => movePoint({ id: firstPointId, px: 1, py: 2 })],
  ['deleting', () => deletePoint(firstPointId)],
  ['undoing', () => undoEdit()],
])('%s a point writes two rows in one batch', async (_name, createAction) => {
  const batches = recordCalls('batch');
  await editAndFlush(createAction());

  expect(batches.map(batch => batch.map(([, table]) => table))).toEqual([
    ['projects', 'data_points'],
  ]);
});

test('the Projects list reads no point rows', async () => {
  const queries = recordCalls('unsafeQueryRaw');
  await app.dispatch(listProjects(30));

  expect(queries.map(query => query.table)).toEqual(['projects', 'series']);
});

test('edits made while saving fails are all stored once it works', async () => {
  failOperations(app.device, 'batch');
  await editAndFlush(deletePoint(firstPointId));
  await editAndFlush(undoEdit());
  await editAndFlush(movePoint({ id: firstPointId, px: 1, py: 2 }));
  failOperations(app.device);
  await app.dispatch(flushEdits());

  expect(await app.loadStoredProjects()).toEqual([app.getProject()]);
});

test('unsaved edits survive closing and reopening the project', async () => {
  failOperations(app.device, 'batch');
  await editAndFlush(addPoint({ px: 1, py: 2 }));
  const expected = app.getProject();
  app.dispatch(closeProject());
  await app.dispatch(openProject(expected.id));

  expect(app.getProject()).toEqual(expected);
});

test('a project whose deletion failed can still be edited', async () => {
  failOperations(app.device, 'batch');
  await expect(app.dispatch(deleteProject(app.getProject().id))).rejects.toThrow('simulated');
  failOperations(app.device);
  await editAndFlush(movePoint({ id: firstPointId, px: 1, py: 2 }));

  expect(await app.loadStoredProjects()).toEqual([app.getProject()]);
});

test('NaN fails the save instead of being stored as 0', async () => {
  await editAndFlush(addPoint({ px: NaN, py: 2 }));

  expect(selectHasSaveFailed(app.getState())).toBe(true);
});
