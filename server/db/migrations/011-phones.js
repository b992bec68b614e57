import { sql } from 'kysely';
import { index, required, tableWithId, zero } from '../columns.js';
import { isPostgres, keyText } from '../queries.js';

/** Two phones of one driver may report the same moment, so the phone joins the key. Earlier fixes get phone 0. */
async function addPhoneToPositions(db) {
  if (isPostgres(db)) {
    await sql`alter table positions add column phone integer not null default 0,
      drop constraint positions_key, add constraint positions_key primary key ("userId", at, phone)`.execute(
      db,
    );
    return;
  }
  await sql`alter table positions rename to old_positions`.execute(db);
  await sql`create table positions ("userId" text not null, at bigint not null,
    lat double precision not null, lng double precision not null,
    "accuracyM" double precision, "speedKmh" double precision, phone integer not null default 0,
    constraint positions_key primary key ("userId", at, phone)) without rowid`.execute(db);
  await sql`insert into positions select *, 0 from old_positions`.execute(db);
  await sql`drop table old_positions`.execute(db);
}

export async function up(db) {
  await addPhoneToPositions(db);
  // The first line of `unfiled` now names the phone.
  await sql`update markers set unfiled = ${'0\n'} || unfiled where unfiled != ''`.execute(db);
  // Changes whenever the driver's shift or sites do.
  await db.schema.alterTable('markers').addColumn('shiftStamp', 'integer', zero).execute();

  // When a phone claimed a driver's shift, or was signed out.
  await db.schema
    .createTable('phone_events')
    .addColumn('userId', keyText(db), required)
    .addColumn('at', 'bigint', required)
    .addColumn('type', 'text', required)
    .addColumn('phone', 'integer', required)
    .addPrimaryKeyConstraint('phone_events_key', ['userId', 'at', 'type', 'phone'])
    .$call((table) => (isPostgres(db) ? table : table.modifyEnd(sql`without rowid`)))
    .execute();

  // Pauses and ends of tasks after which stored fixes may have to be erased.
  await tableWithId(db, 'shift_ends')
    .addColumn('userId', keyText(db), required)
    .addColumn('at', 'bigint', required)
    .addColumn('receivedAt', 'bigint', required)
    .execute();
  await index(db, 'shift_ends', ['receivedAt']).execute();
}
