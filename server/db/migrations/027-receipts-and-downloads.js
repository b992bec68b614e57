import { required, tableWithId } from '../columns.js';
import { keyText } from '../queries.js';

export async function up(db) {
  await db.schema.alterTable('orgs').addColumn('contactLine', 'text').execute();
  await db.schema.alterTable('orgs').addColumn('logoKey', 'text').execute();

  // Its id is the SHA-256 of the link's token.
  await tableWithId(db, 'download_links')
    .addColumn('signInId', keyText(db), required)
    .addColumn('path', 'text', required)
    .addColumn('expiresAt', 'bigint', required)
    .execute();
}
