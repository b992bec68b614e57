// A map's addresses are a file in its folder, so they come and go with the map and never touch imported ones.
import path from 'node:path';
import Database from 'better-sqlite3';
import { Kysely, SqliteDialect } from 'kysely';
import { MINUTE } from '../../clock.js';
import { withStatementCache } from '../../db/sqlite.js';
import { createWorkFile } from '../map/import/workFile.js';
import { IMPORTED, cellOf, identify, wordRows } from './places.js';
import { wordsOf } from './words.js';

/** The scope of businesses and settlements. They are kept apart so that a street's shops cannot crowd out the street. */
export const NAMED = 'named';

const FILE = 'addresses.db';
const SCHEMA = `
  create table places (id text primary key, name, street, number, postcode, city, lat, lng, approximate) without rowid;
  create table place_words (scope text, word text, placeId text, words, primary key (scope, word, placeId)) without rowid;
  create table houses (placeId text, numberKey text, cell, number, lat, lng, approximate,
    primary key (placeId, numberKey, cell)) without rowid;
  begin`;

/** The step of a map's import that makes its doors, businesses, streets and places searchable. */
export function storeMapAddresses({ folder, addresses }) {
  const db = createWorkFile(path.join(folder, FILE), SCHEMA);
  const insertPlace = db.prepare(`insert or ignore into places
    values (@id, @name, @street, @number, @postcode, @city, @lat, @lng, @approximate)`);
  const insertWord = db.prepare('insert into place_words values (@scope, @word, @placeId, @words)');
  const insertHouse = db.prepare('insert or ignore into houses values (?, ?, ?, ?, ?, ?, ?)');
  const movePlace = db.prepare('update places set lat = ?, lng = ? where id = ?');

  function addPlace(scope, identity, place) {
    if (insertPlace.run({ ...place, id: identity.id }).changes > 0)
      for (const row of wordRows(scope, identity)) insertWord.run(row);
    return identity.id;
  }

  let lastStreet = {};
  function streetId(entry) {
    const text = `${entry.street} ${entry.postcode} ${entry.city}`;
    if (text !== lastStreet.text) {
      const place = { ...entry, name: entry.street, street: '', number: '', approximate: 1 };
      lastStreet = { text, id: addPlace(IMPORTED, identify(IMPORTED, text), place) };
    }
    return lastStreet.id;
  }

  let doors = 0;
  for (const entry of addresses()) {
    const { kind, name, street, number, postcode, city, lat, lng } = entry;
    const approximate = entry.approximate ? 1 : 0;
    if (kind === 'door') {
      const numberKey = wordsOf(number).join(' ');
      doors += insertHouse.run(
        streetId(entry),
        numberKey,
        cellOf(lat, lng),
        number,
        lat,
        lng,
        approximate,
      ).changes;
    } else if (kind === 'street') {
      movePlace.run(lat, lng, streetId(entry));
    } else {
      // Two branches of a chain may differ in nothing but where they are.
      const identity = identify(`${lat},${lng}`, `${name} ${street} ${number} ${postcode} ${city}`);
      addPlace(NAMED, identity, { ...entry, approximate });
    }
  }
  db.exec('commit').close();
  return { addresses: doors };
}

const ADDRESS_FILE = {
  open({ folder }) {
    const database = withStatementCache(new Database(path.join(folder, FILE), { readonly: true }));
    return new Kysely({ dialect: new SqliteDialect({ database }) });
  },
  // A search that began on this map ends on it.
  close: (db) => void setTimeout(() => db.destroy(), MINUTE).unref(),
};
const followed = new WeakMap();

/** The database of the current map's addresses, or null. */
export async function mapAddressesOf(maps) {
  if (!followed.has(maps)) followed.set(maps, maps.follow(ADDRESS_FILE));
  return (await followed.get(maps))();
}
