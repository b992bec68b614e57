// As with tasks, a list is the union of branches, each a walk along one index, so a page costs the same at any size.
import { expressionBuilder, sql } from 'kysely';
import { ANY_FLAG } from '../../../domain/proofs/query.js';
import { toMs } from '../../clock.js';
import { idList } from '../../db/bulk.js';
import { afterCursor, cursorOf, fillPage, narrow, ordered, unindexed } from '../../db/paging.js';
import { detailFilters } from '../../tasks/narrowing.js';
import { toTask } from '../../tasks/rows.js';
import { searchCandidates } from '../../tasks/searchIndex.js';
import { toPod } from '../queries.js';
import { flagsText, toFailure } from './rows.js';

const NEWEST_FIRST = { keys: { capturedAt: 'number', id: 'string' }, direction: 'desc' };
const TABLES = { proof: ['pods'], failure: ['failures'], all: ['pods', 'failures'] };
const RECORDS_AT_ONCE = 50;

/** What no branch looks up. Shown these bare, PostgreSQL guesses that few rows match, and reads the whole table. */
function otherFilters(orgId, { q, driverId, flag, checked }) {
  const eb = expressionBuilder();
  const hasFlag = (name) => eb('flags', 'like', name === ANY_FLAG ? '%' : `%${flagsText([name])}%`);
  const tests = [
    eb('orgId', '=', orgId),
    driverId && eb('driverId', '=', driverId),
    checked !== undefined && eb('checked', '=', Number(checked)),
    flag && eb.or(flag.map(hasFlag)),
    q && sql`(select count(*) from tasks where tasks.id = "taskId" and ${detailFilters('tasks', { q })}) > 0`,
  ];
  return sql`case when ${eb.and(tests.filter(Boolean))} then true else false end`;
}

async function branchesOf(db, orgId, { ids, q, driverId, flag, checked }) {
  if (ids) return [[['id', 'in', idList(db, JSON.stringify(ids))]]];
  const taskIds = await searchCandidates(db, orgId, { q });
  if (taskIds) return [[['taskId', 'in', idList(db, JSON.stringify(taskIds))]]];
  const inOrg = ['orgId', '=', orgId];
  if (flag) return [[inOrg, ['flags', 'is not', null]]];
  const checks = checked === undefined ? [0, 1] : [Number(checked)];
  return checks.map((value) => [driverId ? ['driverId', '=', driverId] : inOrg, ['checked', '=', value]]);
}

/** The `{id, capturedAt}` of the first `count` outcomes that a query chooses, newest first. */
export async function chooseOutcomes(db, orgId, query, count) {
  const firstOf = (rows) => ordered(rows, NEWEST_FIRST).limit(count);
  const branches = await branchesOf(db, orgId, query);
  const { from, to } = query;
  const wanted = [
    from && ['capturedAt', '>=', toMs(from)],
    to && ['capturedAt', '<=', toMs(to)],
    [otherFilters(orgId, query)],
  ];
  const union = TABLES[query.kind]
    .map((table) =>
      afterCursor(db.selectFrom(table).select(['capturedAt', 'id']), query.cursor, NEWEST_FIRST),
    )
    .flatMap((source) => branches.map((branch) => firstOf(narrow(source, [...branch, ...wanted]))))
    .map((branch) => db.selectFrom(branch.as('branch')).selectAll())
    .reduce((all, branch) => all.unionAll(branch));
  return firstOf(union).execute();
}

/** Of what `chooseOutcomes` gave. Only the Pods of tasks with such a decision are read. */
export async function withoutSetAside(db, chosen) {
  const decisions = sql`(select count(*) from task_events
    where task_events."taskId" = pods."taskId" and type = 'proof_set_aside')`;
  const rows = await db
    .selectFrom('pods')
    .select('pod')
    .where('id', 'in', idList(db, JSON.stringify(chosen.map(({ id }) => id))))
    .where(decisions, '>', 0)
    .execute();
  const setAside = new Set(rows.map(toPod).flatMap(({ id, state }) => (state === 'set_aside' ? id : [])));
  return chosen.filter(({ id }) => !setAside.has(id));
}

/** The Pods and failures with these ids, in that order. */
export async function readRecords(db, orgId, ids) {
  const rowsOf = (table) =>
    db
      .selectFrom(table)
      .where(`${table}.id`, 'in', ids)
      .where(unindexed(`${table}.orgId`), '=', orgId);
  const pods = await rowsOf('pods').select('pod').execute();
  const failures = await rowsOf('failures')
    .innerJoin('users', 'users.id', 'failures.driverId')
    .innerJoin('assignments', 'assignments.taskId', 'failures.taskId')
    .whereRef('assignments.attempt', '=', 'failures.attempt')
    .where('assignments.status', '=', 'failed')
    .select(['displayName as driverName', 'checkedAt', 'checkedByName', 'task'])
    .execute();
  const records = [...pods.map(toPod), ...failures.map((row) => toFailure(row, toTask(row)))];
  return records.sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id));
}

export const readRecord = async (db, orgId, id) => (await readRecords(db, orgId, [id]))[0];

/** One failed attempt of a task, or its latest. */
export async function readFailure(db, orgId, taskId, attempt) {
  const rows = await db
    .selectFrom('failures')
    .select(['id', 'attempt'])
    .where('taskId', '=', taskId)
    .orderBy('attempt')
    .execute();
  const row = rows.findLast((each) => each.attempt === (attempt ?? each.attempt));
  return row && readRecord(db, orgId, row.id);
}

/** The records of what `chooseOutcomes` gave, in arrays of a few. */
export async function* recordsOf(db, orgId, chosen) {
  for (let first = 0; first < chosen.length; first += RECORDS_AT_ONCE) {
    const ids = chosen.slice(first, first + RECORDS_AT_ONCE).map(({ id }) => id);
    yield readRecords(db, orgId, ids);
  }
}

/** One page, as `{items, next}`, of what `toItem` makes of each record. */
export function listOutcomes(db, orgId, query, toItem) {
  async function* batchesAfter(cursor) {
    const chosen = await chooseOutcomes(db, orgId, { ...query, cursor }, query.limit + 1);
    for await (const records of recordsOf(db, orgId, chosen))
      yield records.map((record) => ({
        id: record.id,
        capturedAt: toMs(record.capturedAt),
        item: toItem(record),
      }));
    if (chosen.length > query.limit) yield* batchesAfter(cursorOf(chosen.at(-1), NEWEST_FIRST));
  }
  const sizeOf = ({ item }) => Buffer.byteLength(JSON.stringify(item));
  return fillPage(batchesAfter(query.cursor), query.limit, NEWEST_FIRST, ({ item }) => item, sizeOf);
}
