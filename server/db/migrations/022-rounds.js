import { index, required, tableWithId } from '../columns.js';
import { keyText } from '../queries.js';

export async function up(db) {
  await db.schema.alterTable('orgs').addColumn('depot', 'text').execute();
  await db.schema.alterTable('users').addColumn('phone', 'text').execute();
  await db.schema.alterTable('vehicles').addColumn('capacity', 'double precision').execute();

  await tableWithId(db, 'rounds')
    .addColumn('orgId', keyText(db), required)
    .addColumn('driverId', keyText(db), required)
    .addColumn('state', 'text', required)
    .addColumn('version', 'integer', required)
    .addColumn('startAt', 'bigint', required)
    // Its planned end, or its last finish if that came later.
    .addColumn('lastsUntil', 'bigint', required)
    // 1 while it is sent and has an open stop.
    .addColumn('underWay', 'integer', required)
    .addColumn('round', 'text', required)
    .execute();
  await index(db, 'rounds', ['orgId', 'startAt', 'id']).execute();
  await index(db, 'rounds', ['orgId', 'underWay', 'lastsUntil']).execute();
  await index(db, 'rounds', ['driverId', 'underWay', 'lastsUntil']).execute();
}
