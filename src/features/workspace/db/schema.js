import { appSchema, tableSchema } from '@nozbe/watermelondb';
import { schemaMigrations } from '@nozbe/watermelondb/Schema/migrations';

// WatermelonDB erases the database when `migrations` does not reach from the stored version to this
// one. Every change to a table needs a higher version and a migration step.
export const schema = appSchema({
  version: 1,
  tables: [
    tableSchema({
      name: 'projects',
      columns: [
        { name: 'name', type: 'string' },
        { name: 'image_path', type: 'string' },
        { name: 'image_width', type: 'number' },
        { name: 'image_height', type: 'number' },
        { name: 'working_image_path', type: 'string', isOptional: true },
        { name: 'crop1', type: 'string', isOptional: true },
        { name: 'corners', type: 'string', isOptional: true },
        { name: 'quarter_turns', type: 'number' },
        { name: 'rotation_deg', type: 'number' },
        { name: 'crop2', type: 'string', isOptional: true },
        { name: 'step', type: 'number' },
        { name: 'furthest_step', type: 'number' },
        { name: 'decimals', type: 'number' },
        { name: 'has_chosen_decimals', type: 'boolean' },
        { name: 'created_at', type: 'number' },
        { name: 'updated_at', type: 'number' },
      ],
    }),
    tableSchema({
      name: 'axes',
      columns: [
        { name: 'project_id', type: 'string', isIndexed: true },
        { name: 'kind', type: 'string' },
        { name: 'title', type: 'string' },
        { name: 'unit', type: 'string' },
        { name: 'scale', type: 'string' },
        { name: 'p1_px', type: 'number', isOptional: true },
        { name: 'p1_py', type: 'number', isOptional: true },
        { name: 'v1', type: 'number', isOptional: true },
        { name: 'p2_px', type: 'number', isOptional: true },
        { name: 'p2_py', type: 'number', isOptional: true },
        { name: 'v2', type: 'number', isOptional: true },
      ],
    }),
    tableSchema({
      name: 'series',
      columns: [
        { name: 'project_id', type: 'string', isIndexed: true },
        { name: 'label', type: 'string' },
        { name: 'color', type: 'string' },
        { name: 'order', type: 'number' },
        { name: 'keep_drawing_order', type: 'boolean' },
      ],
    }),
    tableSchema({
      name: 'data_points',
      columns: [
        { name: 'series_id', type: 'string', isIndexed: true },
        { name: 'px', type: 'number' },
        { name: 'py', type: 'number' },
        { name: 'order', type: 'number' },
      ],
    }),
  ],
});

export const migrations = schemaMigrations({ migrations: [] });
