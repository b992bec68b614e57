import { sql } from 'kysely';
import { required, zero } from '../columns.js';
import { isPostgres, keyText } from '../queries.js';

export async function up(db) {
  // SQLite then stores the rows in the key's own tree: one page written for a fix, and a trail read in order.
  const keyedTable = (name) =>
    db.schema
      .createTable(name)
      .addColumn('userId', keyText(db), required)
      .$call((table) => (isPostgres(db) ? table : table.modifyEnd(sql`without rowid`)));

  // Every fix as it was sent, believable or not.
  await keyedTable('positions')
    .addColumn('at', 'bigint', required)
    .addColumn('lat', 'double precision', required)
    .addColumn('lng', 'double precision', required)
    .addColumn('accuracyM', 'double precision')
    .addColumn('speedKmh', 'double precision')
    .addPrimaryKeyConstraint('positions_key', ['userId', 'at'])
    .execute();

  // Where each driver is believed to be (JSON), and what their phone last said of its location setting.
  await keyedTable('markers')
    .addColumn('marker', 'text')
    .addColumn('fixAt', 'bigint', zero)
    .addColumn('heardAt', 'bigint', zero)
    .addColumn('locationState', 'text')
    .addColumn('locationStateAt', 'bigint', zero)
    .addPrimaryKeyConstraint('markers_key', ['userId'])
    .execute();
}
