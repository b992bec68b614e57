import { createHash } from 'node:crypto';
import { LRUCache } from 'lru-cache';
import { placeholdersFor, prepared } from '../db/queries.js';
import { wordsOf } from './words.js';

export const IMPORTED = '';

// SQLite binds 32,766 values at most, and a server beside the import waits for each batch's lock.
const BATCH_ROWS = 500;
const WORD_ROWS_AT_ONCE = 4000;

/** A place's id follows from its words, so that storing it twice needs no look-up and changes nothing. */
function identify(scope, text) {
  const words = wordsOf(text);
  const id = createHash('sha256').update(`${scope}/${words}`).digest('base64url').slice(0, 16);
  return { id, words };
}

function wordRows(scope, { id, words }) {
  const distinct = [...new Set(words)];
  return distinct.map((word) => ({ scope, word, placeId: id, words: ` ${distinct.join(' ')} ` }));
}

async function insertNew(trx, table, rows) {
  if (rows.length === 0) return 0;
  const result = await trx
    .insertInto(table)
    .values(rows)
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirst();
  return Number(result.numInsertedOrUpdatedRows);
}

const PLACE_COLUMNS = ['id', 'scope', 'name', 'postcode', 'city', 'lat', 'lng', 'approximate', 'usedAt'];

const insertPlace = prepared((db) =>
  db
    .insertInto('places')
    .values(placeholdersFor(PLACE_COLUMNS))
    .onConflict((conflict) => conflict.doNothing()),
);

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
  const { numAffectedRows } = await insertPlace(trx, place);
  if (numAffectedRows > 0) await insertNew(trx, 'place_words', wordRows(orgId, identity));
  else await refreshPlace(trx, place);
}

const cellOf = (lat, lng) => Math.floor((lat + 90) * 100) * 36_001 + Math.floor((lng + 180) * 100);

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
      await insertNew(trx, 'places', places);
      await insertNew(trx, 'place_words', words);
      return insertNew(trx, 'houses', houses);
    });
    read += houses.length;
    onProgress?.(read);
  }

  for await (const address of addresses) {
    const { number = '', lat, lng } = address;
    const numberKey = wordsOf(number).join(' ');
    batch.houses.push({ placeId: streetId(address), numberKey, cell: cellOf(lat, lng), number, lat, lng });
    if (batch.houses.length >= BATCH_ROWS || batch.words.length >= WORD_ROWS_AT_ONCE) await flush();
  }
  await flush();
  return added;
}
