import { sql } from 'kysely';
import { index, required, tableWithId, zero } from '../columns.js';
import { keyText } from '../queries.js';

export async function up(db) {
  const key = keyText(db);

  // One row a file on disk; its id is the SHA-256. An upload and the sweep take turns by locking it.
  await tableWithId(db, 'media_files')
    .addColumn('format', 'text', required)
    .addColumn('maybeUnused', 'integer', zero)
    .execute();
  await index(db, 'media_files', ['id'])
    .where(sql`"maybeUnused" = 1`)
    .execute();

  // One row an upload; its id is the key.
  await tableWithId(db, 'media')
    .addColumn('orgId', key, required)
    .addColumn('uploaderId', key, required)
    .addColumn('sha256', key, required)
    .addColumn('format', 'text', required)
    .addColumn('width', 'integer', required)
    .addColumn('height', 'integer', required)
    .addColumn('unattachedSince', 'bigint')
    .execute();
  await index(db, 'media', ['sha256']).execute();
  await index(db, 'media', ['unattachedSince'])
    .where(sql`"unattachedSince" is not null`)
    .execute();

  await db.schema
    .createTable('attachments')
    .addColumn('mediaId', key, required)
    .addColumn('holder', 'text', required)
    .addColumn('holderId', key, required)
    .addPrimaryKeyConstraint('attachments_key', ['mediaId', 'holder', 'holderId'])
    .execute();

  await tableWithId(db, 'pods')
    .addColumn('orgId', key, required)
    .addColumn('taskId', key, required)
    .addColumn('driverId', key, required)
    .addColumn('fingerprint', key, required)
    .addColumn('pod', 'text', required)
    .execute();
  await index(db, 'pods', ['taskId', 'fingerprint']).unique().execute();
}
