import { Database, Model, Q } from '@nozbe/watermelondb';
import { sanitizedRaw } from '@nozbe/watermelondb/RawRecord';
import { diffProjects } from './diffProjects';
import { decodeProject, decodeSeries, decodeSummary } from './rows';
import { migrations, schema } from './schema';

const modelClasses = Object.keys(schema.tables).map(
  table =>
    class extends Model {
      static table = table;
    },
);

/** WatermelonDB would store NaN or an infinity as 0. */
function assertFiniteNumbers(table, row) {
  for (const column in row) {
    if (typeof row[column] === 'number' && !Number.isFinite(row[column])) {
      throw new RangeError(`${table}.${column} must be finite: value=${row[column]}`);
    }
  }
}

function toBatchOperation({ type, table, row }) {
  if (type === 'delete') {
    return ['destroyPermanently', table, row.id];
  }
  assertFiniteNumbers(table, row);
  return [type, table, sanitizedRaw(row, schema.tables[table])];
}

/**
 * The stored projects. Rows are read and written raw, never as models: WatermelonDB caches every
 * model for good and does not roll them back when a batch fails, so a model whose deletion failed
 * would be written back as deleted.
 */
export function createRepository(databaseAdapter) {
  let database;

  const createQuery = (table, ...clauses) => database.get(table).query(...clauses);
  const fetchRows = (table, ...clauses) => createQuery(table, ...clauses).unsafeFetchRaw();
  const commitBatch = operations => database.adapter.batch(operations.map(toBatchOperation));

  async function loadSeries(row) {
    return decodeSeries(row, await fetchRows('data_points', Q.where('series_id', row.id)));
  }

  async function listDeletions(table, clause) {
    const ids = await createQuery(table, clause).fetchIds();
    return ids.map(id => ({ type: 'delete', table, row: { id } }));
  }

  return {
    async openDatabase() {
      const adapter = await databaseAdapter.openAdapter({ schema, migrations });
      database = new Database({ adapter, modelClasses });
    },

    /** Resolves to the `limit` most recently changed projects. Reads no point rows. */
    async listSummaries(limit) {
      const rows = await fetchRows('projects', Q.sortBy('updated_at', Q.desc), Q.take(limit));
      const projectIds = rows.map(row => row.id);
      const seriesRows = await fetchRows('series', Q.where('project_id', Q.oneOf(projectIds)));
      const countSeries = id => seriesRows.filter(row => row.project_id === id).length;
      return rows.map(row => decodeSummary(row, countSeries(row.id)));
    },

    async listImagePaths() {
      const rows = await fetchRows('projects');
      return rows.flatMap(row => [row.image_path, row.working_image_path]).filter(Boolean);
    },

    async loadProject(id) {
      const [row] = await fetchRows('projects', Q.where('id', id));
      if (!row) {
        throw new Error(`project does not exist: id=${id}`);
      }
      const axisRows = await fetchRows('axes', Q.where('project_id', id));
      const seriesRows = await fetchRows('series', Q.where('project_id', id));
      return decodeProject(row, axisRows, await Promise.all(seriesRows.map(loadSeries)));
    },

    /** Writes the difference in one transaction. `before` is null for a new project. */
    async saveProject(before, after) {
      const operations = diffProjects(before, after, Date.now());
      if (operations.length > 0) {
        await commitBatch(operations);
      }
    },

    async deleteProject(id) {
      const seriesDeletions = await listDeletions('series', Q.where('project_id', id));
      const seriesIds = seriesDeletions.map(({ row }) => row.id);
      await commitBatch([
        ...(await listDeletions('data_points', Q.where('series_id', Q.oneOf(seriesIds)))),
        ...seriesDeletions,
        ...(await listDeletions('axes', Q.where('project_id', id))),
        { type: 'delete', table: 'projects', row: { id } },
      ]);
    },
  };
}
