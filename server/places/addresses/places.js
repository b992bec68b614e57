import { createHash } from 'node:crypto';
import { LRUCache } from 'lru-cache';
import { bulkInsert } from '../../db/bulk.js';
import { placeholdersFor, prepared } from '../../db/queries.js';
import { wordsOf } from './words.js';

export const IMPORTED = '';

// A server beside the import waits for each batch's lock.
const BATCH_ROWS = 500;

/** A place's id follows from its words, so that storing it twice needs no look-up and changes nothing. */
export function identify(scope, text) {
  const words = wordsOf(text);
  const id = createHash('sha256').update(`${scope}/${words}`).digest('base64url').slice(0, 16);
  return { id, words };
}

const ifNew = (conflict) => conflict.doNothing();

function newRowsInto(table, columns) {
  const insert = bulkInsert(table, columns, ifNew);
  return (trx, rows) =>
    insert(
      trx,
      rows.flatMap((row) => columns.map((column) => row[column])),
    );
}

const PLACE_COLUMNS = ['id', 'scope', 'name', 'postcode', 'city', 'lat', 'lng', 'approximate', 'usedAt'];
const insertPlaces = newRowsInto('places', PLACE_COLUMNS);
const insertWords = newRowsInto('place_words', ['scope', 'word', 'placeId', 'words']);
const insertHouses = newRowsInto('houses', ['placeId', 'numberKey', 'cell', 'number', 'lat', 'lng']);

export function wordRows(scope, { id, words }) {
  const distinct = [...new Set(words)];
  return distinct.map((word) => ({ scope, word, placeId: id, words: ` ${distinct.join(' ')} ` }));
}

// A pin that someone placed is never replaced by a match on the town alone.
const refreshPlace = prepared((db, $) =>
  db
    .updateTable('places')
    .set(placeholdersFor(['name', 'lat', 'lng', 'approximate', 'usedAt']))
    .where('id', '=', $.id)
    .where('approximate', '>=', $.approximate),
);

/** Lets the task's organisation, and no other, find its address again. */
export async function rememberAddress(trx, { orgId, address, lat, lng, approximate }, nowMs) {
  const identity = identify(orgId, address);
  const place = {
    id: identity.id,
    scope: orgId,
    name: address,
    postcode: '',
    city: '',
    lat,
    lng,
    approximate: approximate ? 1 : 0,
    usedAt: nowMs,
  };
  if ((await insertPlaces(trx, [place])) > 0) await insertWords(trx, wordRows(orgId, identity));
  else await refreshPlace(trx, place);
}

export async function forgetAddress(trx, orgId, identity) {
  await trx.deleteFrom('places').where('id', '=', identity.id).execute();
  for (const { words, ...key } of wordRows(orgId, identity))
    await trx
      .deleteFrom('place_words')
      .where((eb) => eb.and(key))
      .execute();
}

export const cellOf = (lat, lng) => Math.floor((lat + 90) * 100) * 36_001 + Math.floor((lng + 180) * 100);

/**
 * Stores `{lat, lng, street, number?, postcode?, city?}` rows, from any iterable, for every organisation.
 * Resolves to how many were new.
 */
export async function importAddresses({ write }, addresses, onProgress) {
  const streetIds = new LRUCache({ max: 20_000 });
  let batch = { places: [], words: [], houses: [] };
  let [read, added] = [0, 0];

  function streetId({ street, postcode = '', city = '', lat, lng }) {
    const text = `${street} ${postcode} ${city}`;
    if (!streetIds.has(text)) {
      const identity = identify(IMPORTED, text);
      batch.places.push({
        id: identity.id,
        scope: IMPORTED,
        name: street,
        postcode,
        city,
        lat,
        lng,
        approximate: 1,
      });
      batch.words.push(...wordRows(IMPORTED, identity));
      streetIds.set(text, identity.id);
    }
    return streetIds.get(text);
  }

  async function flush() {
    const { places, words, houses } = batch;
    batch = { places: [], words: [], houses: [] };
    added += await write(async (trx) => {
      await insertPlaces(trx, places);
      await insertWords(trx, words);
      return insertHouses(trx, houses);
    });
    read += houses.length;
    onProgress?.(read);
  }

  for await (const address of addresses) {
    const { number = '', lat, lng } = address;
    const numberKey = wordsOf(number).join(' ');
    batch.houses.push({ placeId: streetId(address), numberKey, cell: cellOf(lat, lng), number, lat, lng });
    if (batch.houses.length >= BATCH_ROWS) await flush();
  }
  await flush();
  return added;
}
