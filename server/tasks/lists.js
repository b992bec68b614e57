import { sql } from 'kysely';
import { canReadTask, isDispatcher } from '../../domain/accounts/access.js';
import { taskMatcher } from '../../domain/tasks/filters.js';
import { ACTIVE_STATUSES, FINISHED_STATUSES, OPEN_STATUSES, STATUSES } from '../../domain/tasks/statuses.js';
import { orgRow } from '../accounts/orgs.js';
import { DAY, toMs } from '../clock.js';
import { idList } from '../db/bulk.js';
import {
  afterCursor,
  bytesOf,
  cursorOf,
  fillPage,
  narrow,
  ordered,
  PAGE_BYTES,
  unindexed,
} from '../db/paging.js';
import { tasksOfRound } from '../rounds/queries.js';
import { detailFilters } from './narrowing.js';
import { assignmentTask, toTask } from './rows.js';
import { searchCandidates } from './searchIndex.js';
import { taskView } from './views.js';

// A list is the union of branches, each a walk along one index in the list's order. That is why there is one
// for each status: no planner has to choose, and a page costs the same at any size. A branch is a list of
// conditions for `narrow`.

const MOST_ROWS_AT_ONCE = 1000;
const QUICK_TO_WALK_MS = 7 * DAY;
const NEEDS_ACTION = [sql`"needsAction" = 1`];
const FINISHED = ['finishedAt', 'is not', null];

// A list walks this far around its dates. The few rows that reach further have partial indexes, whose conditions
// these must repeat exactly. Written with `= 1`, PostgreSQL expects them to be few.
const NEAR_MS = 2 * DAY;
const farApart = (earlier, later) => sql`${sql.ref(later)} - ${sql.ref(earlier)} > ${sql.lit(NEAR_MS)}`;
const LONG_WINDOW = [sql`cast(${farApart('windowStart', 'windowEnd')} as integer) = 1`];
const FAR_FINISH = [
  sql`cast(${farApart('finishedAt', 'windowEnd')} or ${farApart('windowStart', 'finishedAt')} as integer) = 1`,
];

const overlapping = ({ from, to }) => [
  to && ['windowStart', '<=', toMs(to)],
  from && ['windowEnd', '>=', toMs(from)],
];

const finishedWithin = ({ from, to }, marginMs = 0) => [
  from && ['finishedAt', '>=', toMs(from) - marginMs],
  to && ['finishedAt', '<=', toMs(to) + marginMs],
];

const finishedAsAsked = ({ finishedFrom: from, finishedTo: to }) =>
  finishedWithin({ from, to }).filter(Boolean);

/** On a working day's list, a task under way shows whatever its window, and an overdue one stays. */
function datesFor(status, query) {
  const { outstanding, from, to } = query;
  if (!outstanding || !OPEN_STATUSES.includes(status)) {
    return [from && ['windowStart', '>=', toMs(from) - NEAR_MS], ...overlapping(query)];
  }
  return ACTIVE_STATUSES.includes(status) ? [] : overlapping({ to: to && from > to ? from : to });
}

const listedDriver = (user, query) => (isDispatcher(user) ? query.assigneeId : user.id);
const listedStatuses = (all, { status, onTime }) =>
  (onTime == null ? all : ['completed']).filter((each) => status?.includes(each) ?? true);

/** Where a walk could be long, the few tasks that may match, as the right side of an `in`. Otherwise null. */
async function fewMatches(db, user, query) {
  if (query.roundTaskIds) return idList(db, JSON.stringify(query.roundTaskIds));
  const isShort = query.from && query.to && toMs(query.to) - toMs(query.from) <= QUICK_TO_WALK_MS;
  if (isShort || listedDriver(user, query)) return null;
  const ids = await searchCandidates(db, user.orgId, query);
  return ids && idList(db, JSON.stringify(ids));
}

async function taskBranches(db, user, query) {
  const driverId = listedDriver(user, query);
  const inOrg = ['orgId', '=', user.orgId];
  const amongFew = [inOrg, driverId && [unindexed('assigneeId'), '=', driverId]];
  if (query.needsAction) return [[...amongFew, NEEDS_ACTION]];

  const statuses = listedStatuses(STATUSES, query);
  const hasStatus = [unindexed('status'), 'in', statuses];
  const ids = await fewMatches(db, user, query);
  if (ids) return [[['id', 'in', ids], hasStatus]];
  const finished = finishedAsAsked(query);
  if (finished.length > 0) return [[...amongFew, hasStatus, ...finished]];

  const withStatus = (status) => [['status', '=', status], ...datesFor(status, query)];
  const seesOffers = !isDispatcher(user) && user.groupIds.length > 0 && statuses.includes('offered');
  const toOwnGroups = [inOrg, ['groupId', 'in', user.groupIds]];
  return [
    ...statuses.map((status) => [driverId ? ['assigneeId', '=', driverId] : inOrg, ...withStatus(status)]),
    query.from && [...amongFew, hasStatus, LONG_WINDOW, ...overlapping(query)],
    seesOffers && [...toOwnGroups, ...withStatus('offered')],
    seesOffers &&
      query.from && [...toOwnGroups, ['status', '=', 'offered'], LONG_WINDOW, ...overlapping(query)],
    query.outstanding && [...amongFew, NEEDS_ACTION],
    query.outstanding && query.from && [...amongFew, ...finishedWithin(query)],
  ].filter(Boolean);
}

async function historyBranches(db, user, query) {
  const inOrg = ['orgId', '=', user.orgId];
  if (query.needsAction) {
    const stillWaiting = narrow(db.selectFrom('tasks').select('id'), [inOrg, NEEDS_ACTION]);
    return [[['taskId', 'in', stillWaiting], FINISHED]];
  }
  const driverId = listedDriver(user, query);
  const statuses = listedStatuses(FINISHED_STATUSES, query);
  if (statuses.length === 0 || (query.assigneeId && query.assigneeId !== driverId)) return [];

  const wanted = [
    driverId && [unindexed('driverId'), '=', driverId],
    [unindexed('status'), 'in', statuses],
    ...finishedAsAsked(query),
    ...overlapping(query),
  ];
  const ids = await fewMatches(db, user, query);
  if (ids) return [[['taskId', 'in', ids], FINISHED, ...wanted]];

  return [
    ...statuses.map((status) => [
      driverId ? ['driverId', '=', driverId] : inOrg,
      ['status', '=', status],
      FINISHED,
      ...finishedAsAsked(query),
      query.onTime != null && ['lateMs', query.onTime ? '=' : '>', 0],
      ...finishedWithin(query, NEAR_MS),
      ...overlapping(query),
    ]),
    (query.from || query.to) && [inOrg, FAR_FINISH, ...wanted],
  ].filter(Boolean);
}

export const TASKS = {
  table: 'tasks',
  task: sql`task`,
  order: { keys: { windowStart: 'number', id: 'string' }, direction: 'asc' },
  branches: taskBranches,
};

export const HISTORY = {
  table: 'assignments',
  task: assignmentTask,
  order: { keys: { finishedAt: 'number', id: 'string' }, direction: 'desc' },
  branches: historyBranches,
};

/**
 * The next `count` rows of the union, or fewer that fill a page's bytes. One statement, so that a task that changes
 * status meanwhile is in some branch.
 */
function nextRows(db, { table, task, order }, branches, query, cursor, count) {
  const keys = Object.keys(order.keys);
  const firstOf = (rows) => ordered(rows, order).limit(count);
  // Shown the bare filters, PostgreSQL guesses that nothing matches, and reads the table instead of the list's index.
  const filters = sql`case when ${detailFilters(table, query)} then true else false end`;
  const source = afterCursor(db.selectFrom(table).select(keys), cursor, order).where(filters);
  const union = branches
    .map((branch) => db.selectFrom(firstOf(narrow(source, branch)).as('branch')).selectAll())
    .reduce((all, branch) => all.union(branch));
  const ids = db.selectFrom(firstOf(union).as('page')).select('id');
  // Both databases know a text's length in bytes without reading it.
  const bytesBefore = (eb) =>
    sql`${eb.fn.sum(sql`octet_length(${task})`).over((rows) => ordered(rows, order))} - octet_length(${task})`;
  const sized = db
    .selectFrom(table)
    .select((eb) => ['id', bytesBefore(eb).as('bytesBefore')])
    .where('id', 'in', ids);
  const fitting = db.selectFrom(sized.as('sized')).select('id').where('bytesBefore', '<', PAGE_BYTES);
  return ordered(
    db
      .selectFrom(table)
      .select([...keys, task.as('task')])
      .where('id', 'in', fitting),
    order,
  ).execute();
}

/** One page of `TASKS` or `HISTORY`, as `{items, next}`, in the user's view. Weekdays fall back on the organisation's zone. */
export async function listTasks(db, list, user, filters) {
  const org = await orgRow(db, user.orgId);
  const roundTaskIds = filters.roundId && (await tasksOfRound(db, user, filters.roundId));
  if (roundTaskIds?.length === 0) return { items: [], next: null };
  const query = { timeZone: org.timeZone, ...filters, roundTaskIds };
  const { cursor, limit } = query;
  const matches = taskMatcher(query);
  const branches = await list.branches(db, user, query);

  async function* matchingRows() {
    let after = cursor;
    for (let count = limit + 1; branches.length > 0; count = Math.min(2 * count, MOST_ROWS_AT_ONCE)) {
      const rows = await nextRows(db, list, branches, query, after, count);
      yield rows
        .map((row) => ({ ...row, parsed: toTask(row) }))
        .filter(({ parsed }) => canReadTask(user, parsed) && matches(parsed));
      if (rows.length < count && rows.reduce((sum, row) => sum + bytesOf(row), 0) < PAGE_BYTES) return;
      after = cursorOf(rows.at(-1), list.order);
    }
  }
  return fillPage(matchingRows(), limit, list.order, ({ parsed }) => taskView(user, parsed));
}
