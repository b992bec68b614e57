import { index, required, tableWithId } from '../columns.js';
import { keyText } from '../queries.js';

export async function up(db) {
  await tableWithId(db, 'api_keys')
    .addColumn('orgId', keyText(db), required)
    .addColumn('name', 'text', required)
    .addColumn('access', 'text', required)
    .addColumn('hash', keyText(db), required)
    .addColumn('createdAt', 'bigint', required)
    .addColumn('createdByName', 'text', required)
    .addColumn('lastUsedAt', 'bigint')
    .execute();
  await index(db, 'api_keys', ['orgId', 'id']).execute();
  await index(db, 'api_keys', ['hash']).execute();
}
