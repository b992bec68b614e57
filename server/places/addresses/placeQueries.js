import { sql } from 'kysely';
import { prepared } from '../../db/queries.js';
import { afterPrefix } from './words.js';

// These caps bound a keystroke's cost. A search that hits one is too vague yet, and the next word narrows it.
const COUNT_CAP = 2000;
const SCAN_CAP = 6000;
const PLACE_CAP = 100;
const HOUSE_CAP = 40;

const rangeOf = ({ word, open }) => ({ from: word, to: open ? afterPrefix(word) : word });

const wordRange = (db, scope, { from, to }) =>
  db
    .selectFrom('place_words')
    .where('scope', '=', scope)
    .where('word', '>=', from)
    .where('word', '<=', to)
    .orderBy('word');

const countWord = prepared((db, $) =>
  db
    .selectFrom(wordRange(db, $.scope, $).select('word').limit(sql.lit(COUNT_CAP)).as('found'))
    .select((eb) => eb.fn.countAll().as('count')),
);

const lastUsed = prepared((db, $) =>
  db
    .selectFrom('places')
    .select(['lat', 'lng'])
    .where('scope', '=', $.scope)
    .where('usedAt', 'is not', null)
    .orderBy('usedAt', 'desc')
    .limit(sql.lit(1)),
);

/** Where the organisation last sent someone: the best guess at where it works. */
export const lastUsedPlace = async (db, orgId) => (await lastUsed(db, { scope: orgId })).rows[0];

/** Gives `find(terms)`: the places of one scope that match every term. One query's calls share their counts. */
export function placeFinder(db, scope) {
  const counts = new Map();

  async function countOf(term) {
    const range = rangeOf(term);
    if (!counts.has(range.to)) counts.set(range.to, (await countWord(db, { scope, ...range })).rows[0].count);
    return counts.get(range.to);
  }

  return async function find(terms) {
    let rarest = { count: Infinity };
    for (const term of terms.toSorted((a, b) => b.word.length - a.word.length)) {
      const count = await countOf(term);
      if (count === 0) return [];
      if (count < rarest.count) rarest = { term, count };
    }
    const scanned = wordRange(db, scope, rangeOf(rarest.term)).select(['placeId', 'words']).limit(SCAN_CAP);
    const matching = db
      .selectFrom(scanned.as('scanned'))
      .selectAll()
      .where((eb) =>
        eb.and(terms.map(({ word, open }) => eb('words', 'like', `% ${word}${open ? '' : ' '}%`))),
      )
      .limit(PLACE_CAP);
    const rows = await db
      .selectFrom(matching.as('matching'))
      .innerJoin('places', 'places.id', 'matching.placeId')
      .select(['id', 'name', 'postcode', 'city', 'lat', 'lng', 'approximate', 'words'])
      .execute();
    // A place is found once for each of its words that starts with the rarest term.
    return [...new Map(rows.map((row) => [row.id, row])).values()];
  };
}

const housesIn = (db, from, to) =>
  db
    .selectFrom('houses')
    .select(['placeId', 'numberKey', 'number', 'lat', 'lng'])
    .where('numberKey', '>=', from)
    .where('numberKey', '<=', to);

/** The houses with this number on any of the streets; 12 also finds 12a. */
export const housesNumbered = (db, streets, key) =>
  housesIn(db, key, afterPrefix(`${key} `))
    .where(
      'placeId',
      'in',
      streets.map(({ id }) => id),
    )
    .limit(PLACE_CAP * 3)
    .execute();

const housesOfStreet = prepared((db, $) =>
  housesIn(db, $.from, $.to).where('placeId', '=', $.id).orderBy('numberKey').limit(sql.lit(HOUSE_CAP)),
);

/** Some houses of one street whose number starts with `prefix`. */
export const housesStarting = async (db, { id }, prefix) =>
  (await housesOfStreet(db, { id, from: prefix, to: afterPrefix(prefix) })).rows;
