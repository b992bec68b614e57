// Finds tasks by any part of a word. A text is indexed under each of its runs of one to three letters, as numbers,
// so that both databases treat every script, and the shortest search, alike. It may let too much through.
import { sql } from 'kysely';
import { searchWords } from '../../domain/text.js';
import { isPostgres, placeholdersFor, prepared } from '../db/queries.js';

const LONGEST_RUN = 3;
// Up to this many matches are fetched by id; a commoner word fills a page sooner by walking the list in order.
const FEW_MATCHES = 2000;

/** The distinct runs in a text's words. `shortest(word)` is the length below which they are left out. */
function runsOf(text, shortest) {
  const runs = new Set();
  for (const word of searchWords(text)) {
    for (let start = 0; start < word.length; start++) {
      let run = 0;
      for (let length = 1; length <= LONGEST_RUN && start + length <= word.length; length++) {
        run = (run * 1021 + word.charCodeAt(start + length - 1)) % 2 ** 31;
        if (length >= shortest(word)) runs.add(run);
      }
    }
  }
  return [...runs];
}

export const runsOfText = (text) => runsOf(text, () => 1);
export const runsOfSearch = (q = '') => runsOf(q, (word) => Math.min(word.length, LONGEST_RUN));

// PostgreSQL reads this as an array, and SQLite's tokenizer as words.
const asList = (runs) => `{${JSON.stringify(runs).slice(1, -1)}}`;

export const searchRow = ({ id, orgId, searchText }) => ({
  runs: asList(runsOfText(searchText)),
  taskId: id,
  orgId,
});

const insert = prepared((db) =>
  db.insertInto('task_search').values(placeholdersFor(['runs', 'taskId', 'orgId'])),
);

/** Adds the text of a row of `tasks`. Its earlier texts stay, and only let too much through. */
export const indexText = (trx, row) => insert(trx, searchRow(row));

/** The ids of the tasks that may match a search, or null when they are not few. */
export async function searchCandidates(db, orgId, q) {
  const runs = runsOfSearch(q);
  if (runs.length === 0) return null;
  const rows = await db
    .selectFrom('task_search')
    .select('taskId')
    .where(isPostgres(db) ? sql`runs @> ${asList(runs)}` : sql`task_search match ${runs.join(' ')}`)
    .where('orgId', '=', orgId)
    .limit(FEW_MATCHES + 1)
    .execute();
  return rows.length > FEW_MATCHES ? null : rows.map((row) => row.taskId);
}
