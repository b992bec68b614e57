// Search now also folds apostrophes, dashes, digits and the marks of Arabic and Hebrew.
// Only the rows whose folded text comes out differently are written.
import { sql } from 'kysely';
import { taskSearchText } from '../../../domain/tasks/search.js';
import { identify, wordRows } from '../../places/addresses/places.js';
import { wordsOf } from '../../places/addresses/words.js';
import { idList, inBatches } from '../bulk.js';
import { rebuildSearchIndex } from './009-trigram-search.js';

const beyondAscii = (text) => sql`octet_length(${text}) <> length(${text})`;
const ifNew = (conflict) => conflict.doNothing();

async function refoldTasks(db) {
  // Of the two accents that are typed for an apostrophe, one is ASCII and the other was folded to a space.
  const mayDiffer = sql`(${beyondAscii(sql.ref('searchText'))} or "searchText" like '%\`%' or task like '%´%')`;
  let changed = false;
  for (const table of ['tasks', 'assignments']) {
    const rows = db.selectFrom(table).select(['id', 'searchText', 'task']).where('task', 'is not', null);
    for await (const row of inBatches(rows.where(mayDiffer))) {
      const searchText = taskSearchText(JSON.parse(row.task));
      if (searchText === row.searchText) continue;
      await db.updateTable(table).set({ searchText }).where('id', '=', row.id).execute();
      changed = true;
    }
  }
  if (changed) await rebuildSearchIndex(db);
}

/** A place's id follows from its words. Of two spellings that become one, the exact pin stays, or else the later. */
async function movePlace(db, place, identity) {
  const { id, ...details } = place;
  const isBetter = sql`(excluded.approximate, places."usedAt") < (places.approximate, excluded."usedAt")`;
  await db
    .insertInto('places')
    .values({ id: identity.id, ...details })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(details).where(isBetter))
    .execute();
  for (const row of wordRows(place.scope, identity))
    await db.insertInto('place_words').values(row).onConflict(ifNew).execute();
  await sql`insert into houses ("placeId", "numberKey", cell, number, lat, lng)
    select ${identity.id}, "numberKey", cell, number, lat, lng from houses where "placeId" = ${id}
    on conflict do nothing`.execute(db);
  await db.deleteFrom('houses').where('placeId', '=', id).execute();
  await db.deleteFrom('places').where('id', '=', id).execute();
}

async function refoldPlaces(db) {
  const moves = [];
  const places = db
    .selectFrom('places')
    .selectAll()
    .where(beyondAscii(sql`name || postcode || city`));
  for await (const place of inBatches(places)) {
    const identity = identify(place.scope, `${place.name} ${place.postcode} ${place.city}`);
    if (identity.id !== place.id) moves.push({ place, identity });
  }
  if (moves.length === 0) return;
  const oldIds = JSON.stringify(moves.map(({ place }) => place.id));
  await db.deleteFrom('place_words').where('placeId', 'in', idList(db, oldIds)).execute();
  // A place leaves its id before another takes it.
  const taken = new Set(moves.map(({ identity }) => identity.id));
  moves.sort((a, b) => taken.has(b.place.id) - taken.has(a.place.id));
  for (const { place, identity } of moves) await movePlace(db, place, identity);
}

async function refoldHouseNumbers(db) {
  const houses = db
    .selectFrom('houses')
    .selectAll()
    .where(beyondAscii(sql.ref('number')));
  for (const house of await houses.execute()) {
    const numberKey = wordsOf(house.number).join(' ');
    if (numberKey === house.numberKey) continue;
    const { number, lat, lng, ...key } = house;
    await db
      .deleteFrom('houses')
      .where((eb) => eb.and(key))
      .execute();
    await db
      .insertInto('houses')
      .values({ ...house, numberKey })
      .onConflict(ifNew)
      .execute();
  }
}

export async function up(db) {
  await refoldTasks(db);
  await refoldHouseNumbers(db);
  await refoldPlaces(db);
}
