import { deleteProject, duplicateProject } from '../../src/features/projects/projectThunks';
import { importImage } from '../../src/features/source/importImage';
import { loadWorkingImage } from '../../src/features/workspace/imageThunks';
import { flushEdits } from '../../src/features/workspace/saveStatusSlice';
import {
  addPoint,
  closeProject,
  setGeometry,
  startNewProject,
  visitStep,
} from '../../src/features/workspace/workspaceSlice';
import {
  PICKED_IMAGE,
  digitizeNewProject,
  setUpDatabasePaths,
  startTestStore,
} from '../support/startTestStore';

const createDatabasePath = setUpDatabasePaths();

async function rotateAndFlatten(app, rotationDeg) {
  app.dispatch(
    setGeometry({ geometry: { ...app.getProject().geometry, rotationDeg }, keepMarks: true }),
  );
  await app.dispatch(loadWorkingImage());
}

// `enter` is the action that leads to the screen; `run` is the operation that is interrupted.
const SCENARIOS = {
  import: { enter: startNewProject(), run: app => app.dispatch(importImage(PICKED_IMAGE)) },
  replace: { enter: visitStep(1), run: app => app.dispatch(importImage(PICKED_IMAGE)) },
  flatten: { enter: visitStep(6), run: app => rotateAndFlatten(app, 2) },
  edit: { enter: visitStep(7), run: async app => app.dispatch(addPoint({ px: 1, py: 2 })) },
  duplicate: { enter: closeProject(), run: (app, id) => app.dispatch(duplicateProject(id)) },
  delete: { enter: closeProject(), run: (app, id) => app.dispatch(deleteProject(id)) },
};

// Each takes the index of an operation relative to the faulty one.
const FAULTS = {
  fails: offset => (offset === 0 ? Promise.reject(new Error('simulated failure')) : undefined),
  'stops the app': offset => (offset >= 0 ? new Promise(() => {}) : undefined),
};

/** Returns what a restarted app finds, without the ids and times that differ between runs. */
async function describeStorage(app) {
  const restarted = await app.restartApp();
  const projects = await restarted.loadStoredProjects();
  const storedNames = await restarted.device.services.images.listNames();
  const referencedNames = projects
    .flatMap(project => [project.imagePath, project.workingImagePath])
    .filter(Boolean);
  const describeProject = ({ step, geometry, axes, series }) =>
    JSON.stringify({ step, geometry, axes, series }, (key, value) =>
      key === 'id' ? undefined : value,
    );
  return {
    projects: projects.map(describeProject).sort(),
    missingImages: referencedNames.filter(name => !storedNames.includes(name)),
    orphanImages: storedNames.filter(name => !referencedNames.includes(name)),
  };
}

async function prepareScenario({ enter }) {
  const app = await startTestStore(createDatabasePath());
  await digitizeNewProject(app);
  app.dispatch(closeProject());
  await digitizeNewProject(app);
  await rotateAndFlatten(app, 1);
  const { id } = app.getProject();
  app.dispatch(enter);
  await app.dispatch(flushEdits());
  return { app, id };
}

/** Runs `scenario` with `injectFault` at the operation `faultIndex`, until it ends or stops. */
async function runScenario(scenario, injectFault, faultIndex) {
  const { app, id } = await prepareScenario(scenario);
  let operationCount = 0;
  app.device.beforeOperation = () => injectFault(operationCount++ - faultIndex);
  scenario.run(app, id).catch(() => {});
  // Every stand-in answers through the microtask queue, which is empty before a timer fires.
  await new Promise(resolve => setTimeout(resolve, 0));
  return { operationCount, storage: await describeStorage(app) };
}

describe.each(Object.entries(SCENARIOS))('%s', (_name, scenario) => {
  test.each(Object.entries(FAULTS))(
    'leaves the old or the new state, whichever operation %s',
    async (_fault, injectFault) => {
      const oldStorage = await describeStorage((await prepareScenario(scenario)).app);
      const { operationCount, storage: newStorage } = await runScenario(
        scenario,
        injectFault,
        Infinity,
      );
      expect(newStorage.projects).not.toEqual(oldStorage.projects);
      expect(newStorage).toMatchObject({ missingImages: [], orphanImages: [] });

      for (let faultIndex = 0; faultIndex < operationCount; faultIndex++) {
        const { storage } = await runScenario(scenario, injectFault, faultIndex);
        expect([oldStorage, newStorage]).toContainEqual(storage);
      }
    },
  );
});
