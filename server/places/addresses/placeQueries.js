// A source is `{db, scope}`. The server's database and a map's address file have the same three tables.
import { CompiledQuery, sql } from 'kysely';
import { isPostgres, prepared } from '../../db/queries.js';
import { afterPrefix } from './words.js';

const COUNT_CAP = 2000;
const SCAN_CAP = 6000;
const HOUSES_OF_STREET_CAP = 40;
const HOUSES_OF_NUMBER_CAP = 300;

const wordRange = (db, scope, { from, to }) =>
  db
    .selectFrom('place_words')
    .where('scope', '=', scope)
    .where('word', '>=', from)
    .where('word', '<=', to)
    .orderBy('word');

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

const firstWord = prepared((db, $) =>
  db.selectFrom('place_words').select('word').where('scope', '=', $.scope).orderBy('word').limit(sql.lit(1)),
);

export const hasPlaces = async ({ db, scope }) => (await firstWord(db, { scope })).rows.length > 0;

const countInRange = prepared((db, $) =>
  db
    .selectFrom(wordRange(db, $.scope, $).select('word').limit(sql.lit(COUNT_CAP)).as('found'))
    .select((eb) => eb.fn.countAll().as('count')),
);

/** How many places have a word in the range, up to a cap. */
export const countPlaces = async ({ db, scope }, range) =>
  (await countInRange(db, { scope, ...range })).rows[0].count;

// A subquery with a limit is one look-up for each word, where PostgreSQL might plan `exists` as a scan of the scope.
const wordsAmong = prepared((db, $) =>
  db
    .selectFrom(
      (isPostgres(db) ? sql`json_array_elements_text(${$.words}::json)` : sql`json_each(${$.words})`).as(
        'asked',
      ),
    )
    .select('asked.value')
    .where(
      sql`(select 1 from place_words where scope = ${$.scope} and word = asked.value limit 1)`,
      'is not',
      null,
    ),
);

/** The set of those words that some place has. */
export async function storedWords({ db, scope }, words) {
  const { rows } = await wordsAmong(db, {
    scope,
    words: JSON.stringify(words.filter((word) => word.isWellFormed())),
  });
  return new Set(rows.map(({ value }) => value));
}

function scoreOf({ words, prefix, weight }, bind) {
  const patterns = [...(prefix ? [`% ${prefix}%`] : []), ...words.map((word) => `% ${word} %`)];
  const tests = patterns.map((pattern) => `words like ${bind(pattern)}`);
  return `case when ${tests.join(' or ')} then ${weight} else 0 end`;
}

/**
 * The best of the places that have a word in the range. A `score` is the weight of the terms that the place has.
 * Its shape follows the terms, so it cannot be `prepared`, and the query builder would take as long as the database.
 */
export async function placesByScore({ db, scope }, { from, to }, terms, limit) {
  const values = [];
  function bind(value) {
    values.push(value);
    return isPostgres(db) ? `$${values.length}` : '?';
  }
  const text = `
    select places.*, score from (
      select "placeId", ${terms.map((term) => scoreOf(term, bind)).join(' + ')} as score from (
        select "placeId", word, words from place_words
        where scope = ${bind(scope)} and word >= ${bind(from)} and word <= ${bind(to)}
        order by word limit ${terms.length > 1 ? SCAN_CAP : limit}
      ) as scanned
      order by score desc, length(word), length(words), "placeId" limit ${limit}
    ) as best join places on places.id = best."placeId"`;
  return (await db.executeQuery(CompiledQuery.raw(text, values))).rows;
}

const housesIn = (db, from, to) =>
  db.selectFrom('houses').selectAll().where('numberKey', '>=', from).where('numberKey', '<=', to);

/** The houses with this number on any of the streets; 12 also finds 12a. */
export const housesNumbered = (db, streetIds, number) =>
  housesIn(db, number, afterPrefix(`${number} `))
    .where('placeId', 'in', streetIds)
    .limit(sql.lit(HOUSES_OF_NUMBER_CAP))
    .execute();

const housesOfStreet = prepared((db, $) =>
  housesIn(db, $.from, $.to)
    .where('placeId', '=', $.id)
    .orderBy('numberKey')
    .limit(sql.lit(HOUSES_OF_STREET_CAP)),
);

/** Some houses of one street whose number starts with `prefix`. */
export const housesStarting = async (db, { id }, prefix) =>
  (await housesOfStreet(db, { id, from: prefix, to: afterPrefix(prefix) })).rows;
