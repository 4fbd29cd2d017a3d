import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createId } from '../../src/features/device/createId';
import { importImage } from '../../src/features/source/importImage';
import { createRepository } from '../../src/features/workspace/db/repository';
import { flushEdits } from '../../src/features/workspace/saveStatusSlice';
import { selectProject } from '../../src/features/workspace/selectors';
import { startApp } from '../../src/features/workspace/startApp';
import {
  addPoint,
  startNewProject,
  updateAxis,
  visitStep,
} from '../../src/features/workspace/workspaceSlice';
import { createStore } from '../../src/store';
import { createSqliteAdapter } from './createSqliteAdapter';
import { createTestDevice } from './createTestDevice';
import { drawPng } from './drawPng';
import { buildAxes } from './projectBuilders';

export const PICKED_IMAGE = { path: '/picked.png', mimeType: 'image/png' };

/** Returns a function that gives new database paths, in a directory removed after the test file. */
export function setUpDatabasePaths() {
  const directory = mkdtempSync(join(tmpdir(), 'curvelift-'));
  afterAll(() => rmSync(directory, { recursive: true }));
  return () => join(directory, `${createId()}.db`);
}

/** Starts the app's store, without screens, on a SQLite file and the file system `entries`. */
export async function startTestStore(databasePath, entries) {
  const databaseAdapter = createSqliteAdapter(databasePath);
  const device = await createTestDevice({ databaseAdapter, entries });
  device.fileSystem.entries.set(PICKED_IMAGE.path, await drawPng([], { width: 120, height: 90 }));
  const store = createStore(device.services);
  await store.dispatch(startApp());

  return {
    ...store,
    device,
    getProject: () => selectProject(store.getState()),
    restartApp: () => startTestStore(databasePath, device.fileSystem.entries),

    /** Resolves to the projects in the database file, read through a new connection. */
    async loadStoredProjects() {
      const repository = createRepository(databaseAdapter);
      await repository.openDatabase();
      const summaries = await repository.listSummaries(100);
      return Promise.all(summaries.map(({ id }) => repository.loadProject(id)));
    },
  };
}

/** Imports an image, calibrates it and adds two points, and resolves once that is saved. */
export async function digitizeNewProject({ dispatch }) {
  dispatch(startNewProject());
  await dispatch(importImage(PICKED_IMAGE));
  Object.entries(buildAxes()).forEach(([kind, changes]) => dispatch(updateAxis({ kind, changes })));
  dispatch(visitStep(7));
  dispatch(addPoint({ px: 100.25, py: 50.75 }));
  dispatch(addPoint({ px: 30, py: 40 }));
  await dispatch(flushEdits());
}
