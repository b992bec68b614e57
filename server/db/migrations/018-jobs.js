import { index, required, tableWithId, zero } from '../columns.js';
import { keyText } from '../queries.js';

export async function up(db) {
  await tableWithId(db, 'jobs')
    .addColumn('kind', 'text', required)
    .addColumn('orgId', keyText(db), required)
    .addColumn('input', 'text', required)
    .addColumn('state', 'text', required)
    .addColumn('attempts', 'integer', zero)
    // When a server may next take it: its start, its retry, or the lapse of its claim. Null once it has ended.
    .addColumn('dueAt', 'bigint')
    .addColumn('claim', 'text')
    .addColumn('progress', 'text')
    .addColumn('result', 'text')
    .addColumn('problem', 'text')
    .addColumn('createdAt', 'bigint', required)
    .addColumn('endedAt', 'bigint')
    .execute();
  await index(db, 'jobs', ['kind', 'dueAt']).execute();
  await index(db, 'jobs', ['orgId', 'kind', 'createdAt']).execute();
  await index(db, 'jobs', ['endedAt']).execute();
}
