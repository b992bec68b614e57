// The request itself is in the Pod. This column finds a driver's open ones.
import { sql } from 'kysely';
import { index } from '../columns.js';
import { keyText } from '../queries.js';

export async function up(db) {
  await db.schema.alterTable('pods').addColumn('photoRequestId', keyText(db)).execute();
  await index(db, 'pods', ['driverId', 'photoRequestId'])
    .where(sql`"photoRequestId" is not null`)
    .execute();
}
