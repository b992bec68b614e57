import { index, required, tableWithId, zero } from '../columns.js';
import { keyText } from '../queries.js';

export async function up(db) {
  await tableWithId(db, 'imports')
    .addColumn('orgId', keyText(db), required)
    .addColumn('createdAt', 'bigint', required)
    .addColumn('record', 'text', required)
    .execute();
  await index(db, 'imports', ['orgId', 'id']).execute();

  // An import's cells, under its id, until its first commit.
  await tableWithId(db, 'import_files').addColumn('sheets', 'text', required).execute();

  await db.schema
    .createTable('import_rows')
    .addColumn('importId', keyText(db), required)
    .addColumn('line', 'integer', required)
    // The import's first revision that has the row as it is.
    .addColumn('revision', 'integer', required)
    .addColumn('state', 'text', required)
    .addColumn('committed', 'integer', zero)
    .addColumn('outcome', 'text')
    .addColumn('day', 'text')
    .addColumn('key', keyText(db))
    .addColumn('taskId', keyText(db))
    // The driver whose round its task has yet to join.
    .addColumn('roundFor', keyText(db))
    .addColumn('entry', 'text', required)
    .addColumn('problems', 'text', required)
    // What the dispatcher decided. `confirmed` is a copy of the problems that they accepted.
    .addColumn('mends', 'text')
    .addColumn('confirmed', 'text')
    .addColumn('skipped', 'integer')
    .addPrimaryKeyConstraint('import_rows_line', ['importId', 'line'])
    .execute();
  await index(db, 'import_rows', ['importId', 'committed', 'state', 'line', 'outcome', 'day']).execute();
  await index(db, 'import_rows', ['key']).execute();
  await index(db, 'import_rows', ['taskId']).execute();

  // Under a task's id: the import that last wrote it, and digests of what its cells said then.
  await tableWithId(db, 'imported_tasks')
    .addColumn('key', keyText(db), required)
    .addColumn('importId', keyText(db), required)
    .addColumn('digests', 'text', required)
    .execute();
  await index(db, 'imported_tasks', ['key']).execute();

  // The fields chosen for a layout. The id is a digest of the organisation and the headers.
  await tableWithId(db, 'import_layouts')
    .addColumn('orgId', keyText(db), required)
    .addColumn('fields', 'text', required)
    .execute();
  await index(db, 'import_layouts', ['orgId']).execute();
}
