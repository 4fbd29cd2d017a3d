import LokiJSAdapter from '@nozbe/watermelondb/adapters/lokijs';
import { act, render, screen } from '@testing-library/react-native';
import { App } from '../../src/App';
import { createDatabaseAdapter } from '../../src/features/device/databaseAdapter';
import { createRepository } from '../../src/features/workspace/db/repository';
import { createTestDevice } from './createTestDevice';
import { drawPng } from './drawPng';

/** An in-memory database that outlives the app, as a file would. */
function createMemoryDatabase() {
  const { openAdapter } = createDatabaseAdapter(LokiJSAdapter, {
    useWebWorker: false,
    useIncrementalIndexedDB: false,
    extraLokiOptions: { autosave: false },
  });
  let adapterPromise;
  return { openAdapter: options => (adapterPromise ??= openAdapter(options)) };
}

/** Returns a test device on which `projects` are stored, each with the PNG `imageBytes`. */
export async function prepareDevice({ projects = [], imageBytes, ...deviceOptions } = {}) {
  const databaseAdapter = createMemoryDatabase();
  const device = await createTestDevice({ databaseAdapter, ...deviceOptions });
  const repository = createRepository(databaseAdapter);
  await repository.openDatabase();

  const bytes = imageBytes ?? (await drawPng());
  const { files } = device.services;
  device.ImagePicker.results = { camera: { bytes }, library: { bytes } };
  for (const project of projects) {
    await files.writeFile(
      `${files.documentsDirectory}/images/${project.imagePath}`,
      bytes.toString('base64'),
      'base64',
    );
    await repository.saveProject(null, project);
  }

  /** Resolves to the stored projects, most recently changed first, once pending saves have run. */
  device.loadStoredProjects = () =>
    act(async () => {
      await new Promise(resolve => setTimeout(resolve, 0));
      const summaries = await repository.listSummaries(100);
      return Promise.all(summaries.map(({ id }) => repository.loadProject(id)));
    });
  device.loadStoredProject = async () => (await device.loadStoredProjects())[0];
  return device;
}

async function launchApp(device) {
  render(<App services={device.services} />);
  await screen.findByText('New plot');
}

export async function renderApp(options) {
  const device = await prepareDevice(options);
  await launchApp(device);
  return device;
}

export async function restartApp(device) {
  await device.loadStoredProjects();
  screen.unmount();
  await launchApp(device);
}
