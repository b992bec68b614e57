import { sql } from 'kysely';
import { index, required } from '../columns.js';
import { isPostgres, keyText } from '../queries.js';

const SEARCHED = ['orgId', 'priority', 'windowStart', 'lat', 'lng', 'searchText'];

// The minute of the UTC day, or -1 outside the years for which tasks/zones.js knows the zones.
const START_MINUTE = sql`case
  when "windowStart" between ${sql.lit(Date.UTC(2015, 0))} and ${sql.lit(Date.UTC(2045, 0))}
  then "windowStart" / 60000 % 1440 else -1 end`;

function createSearchTable(db) {
  const table = db.schema
    .createTable('task_search')
    .addColumn('taskId', keyText(db), required)
    .addColumn('orgId', keyText(db), required)
    .addColumn('priority', 'text', required)
    .addColumn('windowStart', 'bigint', required)
    .addColumn('startMinute', 'integer', (column) => column.generatedAlwaysAs(START_MINUTE).stored())
    .addColumn('lat', 'double precision', required)
    .addColumn('lng', 'double precision', required)
    .addColumn('searchText', 'text', required);
  // FTS5 refers to rows by number, and VACUUM may renumber those of a table that has no such key.
  return (
    isPostgres(db) ? table : table.addColumn('id', 'integer', (column) => column.primaryKey())
  ).execute();
}

/** Each task as it is, and each History entry that differs from its task. */
async function fillSearchTable(db) {
  const insert = db.insertInto('task_search').columns(['taskId', ...SEARCHED]);
  const columnsOf = (table) => sql.join(SEARCHED.map((column) => sql.ref(`${table}.${column}`)));
  const editedSince = sql`select "taskId", ${columnsOf('assignments')}
    from assignments join tasks on tasks.id = "taskId"
    where assignments."finishedAt" is not null and (${columnsOf('assignments')}) <> (${columnsOf('tasks')})`;
  await insert.expression(db.selectFrom('tasks').select(['id', ...SEARCHED])).execute();
  await insert.expression(editedSince).execute();
}

// With two spaces after the text, each of its letters begins a trigram.
const padded = (row) => `${row}.id, ${row}."searchText" || '  '`;
const ADD_TEXT = `insert into task_trigrams (rowid, "searchText") values (${padded('new')});`;
const REMOVE_TEXT = `insert into task_trigrams (task_trigrams, rowid, "searchText")
  values ('delete', ${padded('old')});`;

const SQLITE_TRIGRAMS = [
  'drop table if exists task_trigram_uses',
  'drop table if exists task_trigrams',
  `create virtual table task_trigrams using fts5("searchText", content = '',
    tokenize = 'trigram case_sensitive 1', detail = none, columnsize = 0)`,
  'create virtual table task_trigram_uses using fts5vocab(task_trigrams, instance)',
  `insert into task_trigrams (rowid, "searchText") select ${padded('task_search')} from task_search order by id`,
  `insert into task_trigrams (task_trigrams) values ('optimize')`,
  `create trigger task_search_insert after insert on task_search begin ${ADD_TEXT} end`,
  `create trigger task_search_update after update on task_search begin ${REMOVE_TEXT} ${ADD_TEXT} end`,
  `create trigger task_search_delete after delete on task_search begin ${REMOVE_TEXT} end`,
];

const POSTGRES_TRIGRAMS = [
  'create extension if not exists pg_trgm',
  'create index task_trigrams on task_search using gin ("searchText" gin_trgm_ops)',
  'analyze task_search',
];

/** A task's rows can then be found, and FTS5 removes their trigrams instead of marking them as deleted. */
export async function prepareSearchForErasing(db) {
  await index(db, 'task_search', ['taskId']).ifNotExists().execute();
  if (!isPostgres(db))
    await sql`insert into task_trigrams (task_trigrams, rank) values ('secure-delete', 1)`.execute(db);
}

/** Makes `task_search` anew from `tasks` and `assignments`. A migration that rewrites their `searchText` ends with this. */
export async function rebuildSearchIndex(db) {
  await db.schema.dropTable('task_search').execute();
  await createSearchTable(db);
  await fillSearchTable(db);
  // SQLite looks here for words too short for a trigram. PostgreSQL limits the size of an index entry.
  const others = ['lat', 'lng', 'windowStart', ...(isPostgres(db) ? [] : ['searchText'])];
  await index(db, 'task_search', ['orgId', 'priority', ...others]).execute();
  await index(db, 'task_search', ['orgId', 'priority', 'startMinute', ...others]).execute();
  for (const statement of isPostgres(db) ? POSTGRES_TRIGRAMS : SQLITE_TRIGRAMS) {
    await sql.raw(statement).execute(db);
  }
  await prepareSearchForErasing(db);
}

export async function up(db) {
  await db.schema.dropTable('history_terms').execute();
  await db.schema.dropTable('history_backlog').execute();
  await db.schema.dropIndex('assignments_slot').execute();
  await rebuildSearchIndex(db);

  // A list looks two days around its dates, and in these for the rest. tasks/lists.js repeats their conditions.
  await sql`create index tasks_long_window on tasks ("orgId", "windowEnd", "windowStart", id, status, "assigneeId")
    where cast("windowEnd" - "windowStart" > 172800000 as integer) = 1`.execute(db);
  await sql`create index assignments_far_finish
    on assignments ("orgId", "finishedAt", id, "windowStart", "windowEnd", status, "driverId")
    where cast("windowEnd" - "finishedAt" > 172800000 or "finishedAt" - "windowStart" > 172800000 as integer) = 1
  `.execute(db);
  await db.schema.alterTable('orgs').dropColumn('longestWindowMs').execute();
  await db.schema.alterTable('orgs').dropColumn('furthestFinishMs').execute();
}
