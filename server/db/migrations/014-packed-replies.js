import { sql } from 'kysely';
import { index, required, tableWithId } from '../columns.js';
import { isPostgres, keyText } from '../queries.js';

export async function up(db) {
  // Null for the keys that are already there, which match any body.
  await db.schema.alterTable('idempotency_keys').addColumn('bodyDigest', 'text').execute();

  await tableWithId(db, 'reply_packs')
    .addColumn('lastAt', 'bigint', required)
    .addColumn('replies', isPostgres(db) ? 'bytea' : 'blob', required)
    .execute();
  await index(db, 'reply_packs', ['lastAt']).execute();

  const keys = tableWithId(db, 'packed_keys').addColumn('packId', keyText(db), required);
  await (isPostgres(db) ? keys : keys.modifyEnd(sql`without rowid`)).execute();
}
