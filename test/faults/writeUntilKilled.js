// A child process that saves without end. Each save appends a point and sets every point's `px` to
// the new point count, so a torn save shows as a mixture. It prints the count after each save.
import { writeSync } from 'node:fs';
import logger from '@nozbe/watermelondb/utils/common/logger';
import { createRepository } from '../../src/features/workspace/db/repository';
import { createSqliteAdapter } from '../support/createSqliteAdapter';

async function writeUntilKilled(databasePath, projectId) {
  const repository = createRepository(createSqliteAdapter(databasePath));
  await repository.openDatabase();
  let project = await repository.loadProject(projectId);
  for (;;) {
    const [series] = project.series;
    const pointCount = series.points.length + 1;
    const points = [...series.points, { id: `point${pointCount}`, py: 0, order: pointCount }].map(
      point => ({ ...point, px: pointCount }),
    );
    const edited = { ...project, name: String(pointCount), series: [{ ...series, points }] };
    await repository.saveProject(project, edited);
    writeSync(process.stdout.fd, `${pointCount}\n`);
    project = edited;
  }
}

logger.silence();
writeUntilKilled(...process.argv.slice(2));
