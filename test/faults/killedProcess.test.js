import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRepository } from '../../src/features/workspace/db/repository';
import { createSqliteAdapter } from '../support/createSqliteAdapter';
import { buildProject } from '../support/projectBuilders';
import { setUpDatabasePaths } from '../support/startTestStore';

const KILL_COUNT = 50;
const TEST_TIMEOUT_MS = 600_000;

const databasePath = setUpDatabasePaths()();

/** Kills the writer `delayMs` after its first save, and resolves to the last count that it reported. */
async function runAndKillWriter(projectId, delayMs) {
  const writer = spawn(
    process.execPath,
    ['-r', '@babel/register', require.resolve('./writeUntilKilled'), databasePath, projectId],
    { stdio: ['ignore', 'pipe', 'inherit'] },
  );
  let output = '';
  writer.stdout.on('data', chunk => (output += chunk));
  writer.stdout.once('data', () => setTimeout(() => writer.kill('SIGKILL'), delayMs));
  const [, signal] = await once(writer, 'close');
  expect(signal).toBe('SIGKILL');
  return Number(output.trim().split('\n').pop());
}

test(
  'killing a writing process loses no finished save and tears none',
  async () => {
    const project = buildProject({ series: [{}] });
    const repository = createRepository(createSqliteAdapter(databasePath));
    await repository.openDatabase();
    await repository.saveProject(null, project);

    for (let killIndex = 0; killIndex < KILL_COUNT; killIndex++) {
      const reportedCount = await runAndKillWriter(project.id, killIndex % 17);
      await repository.openDatabase();
      const { name, series } = await repository.loadProject(project.id);
      const storedCount = Number(name);

      expect(storedCount).toBeGreaterThanOrEqual(reportedCount);
      expect(series[0].points.map(point => point.px)).toEqual(Array(storedCount).fill(storedCount));
    }
  },
  TEST_TIMEOUT_MS,
);
