// Proofs and failed attempts get the same columns and indexes, so that one list holds both.
import { sql } from 'kysely';
import { failureRow, listedColumns } from '../../proofs/outcomes/rows.js';
import { toPod } from '../../proofs/queries.js';
import { toTask } from '../../tasks/rows.js';
import { inBatches } from '../bulk.js';
import { index, required, tableWithId, zero } from '../columns.js';
import { keyText, placeholdersFor, prepared } from '../queries.js';

const listPod = prepared((db, $) =>
  db
    .updateTable('pods')
    .set(placeholdersFor(['capturedAt', 'flags']))
    .where('id', '=', $.id),
);

export async function up(db) {
  await tableWithId(db, 'failures')
    .addColumn('orgId', keyText(db), required)
    .addColumn('taskId', keyText(db), required)
    .addColumn('attempt', 'integer', required)
    .addColumn('driverId', keyText(db), required)
    .addColumn('checkedAt', 'bigint')
    .addColumn('checkedByName', 'text')
    .execute();
  await index(db, 'failures', ['taskId']).execute();
  for (const table of ['pods', 'failures']) {
    await db.schema.alterTable(table).addColumn('capturedAt', 'bigint', zero).execute();
    await db.schema.alterTable(table).addColumn('flags', 'text').execute();
    await db.schema.alterTable(table).addColumn('checked', 'integer', zero).execute();
  }

  for await (const row of inBatches(db.selectFrom('pods').select(['id', 'pod'])))
    await listPod(db, { id: row.id, ...listedColumns(toPod(row)) });
  const failed = db.selectFrom('assignments').select(['id', 'task']).where('status', '=', 'failed');
  for await (const row of inBatches(failed))
    await db
      .insertInto('failures')
      .values(failureRow(toTask(row)))
      .execute();

  for (const table of ['pods', 'failures']) {
    await index(db, table, ['orgId', 'checked', 'capturedAt']).execute();
    await index(db, table, ['driverId', 'checked', 'capturedAt']).execute();
    await index(db, table, ['orgId', 'capturedAt', 'flags'])
      .where(sql`flags is not null`)
      .execute();
  }
}
