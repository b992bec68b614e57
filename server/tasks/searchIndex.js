// `task_search` finds tasks by text, priority, place and time of day, for the task list and History alike.
// It has a row for each version of those details, since a History entry keeps the ones that it ended with.
import { sql } from 'kysely';
import { indexedWords, taskSearchText } from '../../domain/tasks/search.js';
import { PRIORITIES } from '../../domain/tasks/statuses.js';
import { isAmong } from '../db/bulk.js';
import { gatheredInsert } from '../db/gathering.js';
import { narrow } from '../db/paging.js';
import { isPostgres } from '../db/queries.js';
import { detailFilters } from './narrowing.js';
import { utcMinutesOf } from './zones.js';

// Up to this many matches are fetched by id; with more, walking the list in order fills a page sooner.
export const FEW_MATCHES = 2000;
// A short word with more uses than this soon shows in a scan that its matches are not few.
const RARE_USES = 10 * FEW_MATCHES;
const UNSAMPLED_MINUTE = -1;
const DETAILS = ['orgId', 'priority', 'windowStart', 'lat', 'lng', 'searchText'];

const insert = gatheredInsert('task_search', ['taskId', ...DETAILS]);

/** An erased task has no pin, and the columns take no null. */
export const searchedColumns = (task) => ({
  lat: task.lat ?? 0,
  lng: task.lng ?? 0,
  searchText: taskSearchText(task),
});

/** Adds the details in a row of `tasks`, unless they are as in the `old` one. So a change of status writes nothing. */
export async function indexTask(trx, old, row) {
  if (DETAILS.some((column) => old?.[column] !== row[column])) await insert(trx, { ...row, taskId: row.id });
}

export const unindexTask = (trx, { id }) => trx.deleteFrom('task_search').where('taskId', '=', id).execute();

function trigramsOf(word) {
  const letters = [...word];
  return letters.slice(2).map((_, at) => letters.slice(at, at + 3).join(''));
}

/** The rows that hold a word of one or two letters, as the uses of the trigrams that begin with it. */
const usesOf = (db, word) =>
  db
    .selectFrom('task_trigram_uses')
    .select('doc')
    .where((eb) => eb.between('term', word, `${word}\u{10ffff}\u{10ffff}`))
    .limit(RARE_USES)
    .as('uses');

async function rareShortWord(db, words) {
  for (const word of words.filter((each) => trigramsOf(each).length === 0)) {
    const { count } = await db
      .selectFrom(usesOf(db, word))
      .select(db.fn.countAll().as('count'))
      .executeTakeFirst();
    if (count < RARE_USES) return word;
  }
}

/** SQLite has to be asked for its trigrams, and a cross join makes it start there. */
function rowsToSearch(db, words, rareWord) {
  if (rareWord) {
    return db
      .selectFrom(usesOf(db, rareWord))
      .crossJoin('task_search')
      .whereRef('task_search.id', '=', 'doc');
  }
  const trigrams = words.flatMap(trigramsOf);
  if (trigrams.length === 0) return db.selectFrom('task_search');
  return db
    .selectFrom('task_trigrams')
    .crossJoin('task_search')
    .whereRef('task_search.id', '=', 'task_trigrams.rowid')
    .where('task_trigrams', 'match', trigrams.map((each) => `"${each.replaceAll('"', '""')}"`).join(' '));
}

/** The ids of the tasks whose details may match a query, now or in History; or null when they are not few. */
export async function searchCandidates(db, orgId, query) {
  const { q, reference, priority, maxKm, timeFrom, timeTo, weekdays } = query;
  if (!(q || reference || priority || maxKm || timeFrom || timeTo || weekdays)) return null;
  // PostgreSQL turns to its trigrams for any `like`.
  const words = isPostgres(db) ? [] : indexedWords(query);
  const rows = await narrow(rowsToSearch(db, words, await rareShortWord(db, words)), [
    ['orgId', '=', orgId],
    (timeFrom || timeTo) && [isAmong(db, sql.ref('startMinute'), [UNSAMPLED_MINUTE, ...utcMinutesOf(query)])],
    // Both indexes begin with the priority.
    [detailFilters('task_search', { ...query, priority: priority ?? PRIORITIES })],
  ])
    .select('taskId')
    .limit(FEW_MATCHES + 1)
    .execute();
  return rows.length > FEW_MATCHES ? null : rows.map((row) => row.taskId);
}
