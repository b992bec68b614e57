import { sql } from 'kysely';
import { index, required, tableWithId, zero } from '../columns.js';
import { isPostgres, keyText } from '../queries.js';

// These ride along in the indexes that lists walk, so that a rare match costs no reads of the table.
const FILTERED = ['priority', 'lat', 'lng'];

const present = (column) => sql`${sql.ref(column)} is not null`;

/** The columns that lists filter on. The whole Task follows them as JSON, in `task`. */
const listedTable = (db, name) =>
  tableWithId(db, name)
    .addColumn('orgId', keyText(db), required)
    .addColumn('status', 'text', required)
    .addColumn('priority', 'text', required)
    .addColumn('windowStart', 'bigint', required)
    .addColumn('windowEnd', 'bigint', required)
    .addColumn('finishedAt', 'bigint')
    .addColumn('lat', 'double precision', required)
    .addColumn('lng', 'double precision', required)
    .addColumn('searchText', 'text', required);

/** Each database's own inverted index. Migration 009 replaces it. */
async function createSearchTable(db) {
  if (isPostgres(db)) {
    await sql`create table task_search (runs integer[], "taskId" text collate "C", "orgId" text)`.execute(db);
    await sql`create index on task_search using gin (runs)`.execute(db);
    return;
  }
  await sql`create virtual table task_search using fts5(runs, "taskId" unindexed, "orgId" unindexed,
    tokenize = 'ascii', detail = none, content = '', contentless_unindexed = 1)`.execute(db);
}

export async function up(db) {
  const key = keyText(db);

  await listedTable(db, 'tasks')
    .addColumn('assigneeId', key)
    .addColumn('groupId', key)
    .addColumn('needsAction', 'integer', required)
    .addColumn('expiresAt', 'bigint')
    .addColumn('task', 'text', required)
    .execute();
  await index(db, 'tasks', ['orgId', 'status', 'windowStart', 'id', ...FILTERED]).execute();
  await index(db, 'tasks', ['assigneeId', 'status', 'windowStart', 'id']).execute();
  await index(db, 'tasks', ['orgId', 'windowStart', 'id'])
    .where(sql`"needsAction" = 1`)
    .execute();
  await index(db, 'tasks', ['orgId', 'finishedAt']).where(present('finishedAt')).execute();
  await index(db, 'tasks', ['expiresAt']).where(present('expiresAt')).execute();

  // One row for each driver's part in each attempt. Those with `finishedAt` are History.
  await listedTable(db, 'assignments')
    .addColumn('taskId', key, required)
    .addColumn('attempt', 'integer', required)
    .addColumn('driverId', key)
    .addColumn('acceptedAt', 'bigint')
    .addColumn('endedAt', 'bigint')
    .addColumn('task', 'text')
    .execute();
  await index(db, 'assignments', ['taskId']).execute();
  await index(db, 'assignments', ['driverId', 'endedAt']).execute();
  for (const owner of ['orgId', 'driverId']) {
    await index(db, 'assignments', [
      owner,
      'status',
      'finishedAt',
      'id',
      'windowStart',
      'windowEnd',
      ...FILTERED,
      // PostgreSQL limits the size of an index entry.
      ...(isPostgres(db) ? [] : ['searchText']),
    ])
      .where(present('finishedAt'))
      .execute();
  }

  // An organisation's longest window, and its furthest finish from a window's start, bound a date search.
  await db.schema.alterTable('orgs').addColumn('longestWindowMs', 'bigint', zero).execute();
  await db.schema.alterTable('orgs').addColumn('furthestFinishMs', 'bigint', zero).execute();

  await tableWithId(db, 'task_events')
    .addColumn('orgId', key, required)
    .addColumn('taskId', key, required)
    .addColumn('attempt', 'integer', required)
    .addColumn('type', 'text', required)
    .addColumn('actorId', key)
    .addColumn('at', 'bigint', required)
    .addColumn('event', 'text', required)
    .execute();
  await index(db, 'task_events', ['taskId', 'at', 'id']).execute();
  await index(db, 'task_events', ['orgId', 'id']).execute();
  await index(db, 'task_events', ['actorId', 'at', 'id']).execute();

  // The Task as it stood before each edit, under the version that the edit replaced.
  await db.schema
    .createTable('task_edits')
    .addColumn('taskId', key, required)
    .addColumn('version', 'integer', required)
    .addColumn('at', 'bigint', required)
    .addColumn('task', 'text', required)
    .addPrimaryKeyConstraint('task_edits_key', ['taskId', 'version'])
    .execute();

  await createSearchTable(db);
}
