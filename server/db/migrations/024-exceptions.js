import { index, required, tableWithId } from '../columns.js';
import { keyText } from '../queries.js';

export async function up(db) {
  const key = keyText(db);
  await tableWithId(db, 'exceptions')
    .addColumn('orgId', key, required)
    .addColumn('key', key, required)
    .addColumn('kind', 'text', required)
    .addColumn('reason', 'text')
    .addColumn('driverId', key)
    .addColumn('taskId', key)
    .addColumn('roundId', key)
    .addColumn('at', 'bigint')
    .addColumn('raisedAt', 'bigint', required)
    .addColumn('acknowledgedAt', 'bigint')
    .addColumn('acknowledgedByName', 'text')
    .addColumn('endedAt', 'bigint')
    .execute();
  await index(db, 'exceptions', ['key']).unique().execute();
  await index(db, 'exceptions', ['endedAt', 'orgId', 'driverId']).execute();
}
