import { sql } from 'kysely';
import { index, required } from '../columns.js';
import { isPostgres, keyText } from '../queries.js';

export async function up(db) {
  const table = (name) => {
    const created = db.schema.createTable(name);
    return isPostgres(db) ? created : created.modifyEnd(sql`without rowid`);
  };

  // A place is an imported street (scope '') or a whole address from one organisation's tasks (scope: its id).
  await table('places')
    .addColumn('id', keyText(db), (column) => column.primaryKey())
    .addColumn('scope', keyText(db), required)
    .addColumn('name', 'text', required)
    .addColumn('postcode', 'text', required)
    .addColumn('city', 'text', required)
    .addColumn('lat', 'double precision', required)
    .addColumn('lng', 'double precision', required)
    .addColumn('approximate', 'integer', required)
    .addColumn('usedAt', 'bigint')
    .execute();
  await index(db, 'places', ['scope', 'usedAt']).where(sql.ref('usedAt'), 'is not', null).execute();

  // Each row repeats all the words of its place, so that a search filters on one range of this table alone.
  await table('place_words')
    .addColumn('scope', keyText(db), required)
    .addColumn('word', keyText(db), required)
    .addColumn('placeId', keyText(db), required)
    .addColumn('words', keyText(db), required)
    .addPrimaryKeyConstraint('place_words_key', ['scope', 'word', 'placeId'])
    .execute();

  // `cell` is a square of about a kilometre. It keeps apart like-named streets that a file gives no town for.
  await table('houses')
    .addColumn('placeId', keyText(db), required)
    .addColumn('numberKey', keyText(db), required)
    .addColumn('cell', 'integer', required)
    .addColumn('number', 'text', required)
    .addColumn('lat', 'double precision', required)
    .addColumn('lng', 'double precision', required)
    .addPrimaryKeyConstraint('houses_key', ['placeId', 'numberKey', 'cell'])
    .execute();
}
