import { copyFileSync, readFileSync, writeFileSync } from 'node:fs';
import Sqlite from 'better-sqlite3';
import { migrations, schema } from '../../src/features/workspace/db/schema';
import { digitizeNewProject, setUpDatabasePaths, startTestStore } from '../support/startTestStore';

const createDatabasePath = setUpDatabasePaths();
const versions = Array.from({ length: schema.version }, (_, index) => index + 1);

const getFixturePath = (version, extension) =>
  `${__dirname}/../fixtures/databases/version-${version}.${extension}`;

function copyFixtureDatabase(version) {
  const databasePath = createDatabasePath();
  copyFileSync(getFixturePath(version, 'db'), databasePath);
  return databasePath;
}

function listColumns(databasePath) {
  const query = `select t.name || '.' || c.name from sqlite_master t, pragma_table_info(t.name) c order by 1`;
  return new Sqlite(databasePath).prepare(query).pluck().all();
}

test('the migrations span every version', () => {
  expect(migrations).toMatchObject({ minVersion: 1, maxVersion: schema.version });
});

test.each(versions)('a database of version %d opens whole', async version => {
  const app = await startTestStore(copyFixtureDatabase(version));

  expect(await app.loadStoredProjects()).toMatchObject(
    JSON.parse(readFileSync(getFixturePath(version, 'json'))),
  );
});

test.each(versions)(
  'a database of version %d migrates to the columns of a new one',
  async version => {
    const [migratedPath, newPath] = [copyFixtureDatabase(version), createDatabasePath()];
    await startTestStore(migratedPath);
    await startTestStore(newPath);

    expect(listColumns(migratedPath)).toEqual(listColumns(newPath));
  },
);

test('a corrupt database file fails the start and is left as it is', async () => {
  const databasePath = createDatabasePath();
  const contents = 'not a database'.repeat(100);
  writeFileSync(databasePath, contents);

  await expect(startTestStore(databasePath)).rejects.toBeDefined();
  expect(readFileSync(databasePath, 'utf8')).toBe(contents);
});

test('images are kept when the database is empty', async () => {
  const app = await startTestStore(createDatabasePath());
  await digitizeNewProject(app);
  await startTestStore(createDatabasePath(), app.device.fileSystem.entries);

  expect(await app.device.services.images.listNames()).toHaveLength(1);
});
