import { sql } from 'kysely';
import { canReadTask, isDispatcher } from '../../domain/access.js';
import { taskMatcher } from '../../domain/tasks/filters.js';
import { ACTIVE_STATUSES, FINISHED_STATUSES, OPEN_STATUSES, STATUSES } from '../../domain/tasks/statuses.js';
import { orgRow } from '../accounts/orgs.js';
import { toMs } from '../clock.js';
import { idList } from '../db/bulk.js';
import { afterCursor, cursorOf, ordered } from '../db/paging.js';
import { commonFilters } from './narrowing.js';
import { toTask } from './rows.js';
import { searchCandidates } from './searchIndex.js';

// A list is the union of branches, each a walk along one index in the list's order. That is why there is one
// for each status: no planner has to choose, and a page costs the same at any size. A branch is a list of
// conditions, each the arguments of a `where`; a false one is skipped.

const MOST_ROWS_AT_ONCE = 1000;
const NEEDS_ACTION = [sql`"needsAction" = 1`];
const FINISHED = ['finishedAt', 'is not', null];

const overlapping = ({ from, to }, org) => [
  to && ['windowStart', '<=', toMs(to)],
  from && ['windowStart', '>=', toMs(from) - org.longestWindowMs],
  from && ['windowEnd', '>=', toMs(from)],
];

const finishedAround = ({ from, to }, beforeMs, afterMs) => [
  from && ['finishedAt', '>=', toMs(from) - beforeMs],
  to && ['finishedAt', '<=', toMs(to) + afterMs],
];

/** On a working day's list, a task under way shows whatever its window, and an overdue one stays. */
function datesFor(status, query, org) {
  const { outstanding, from, to } = query;
  if (!outstanding || !OPEN_STATUSES.includes(status)) return overlapping(query, org);
  return ACTIVE_STATUSES.includes(status) ? [] : overlapping({ to: to && from > to ? from : to }, org);
}

const listedDriver = (user, query) => (isDispatcher(user) ? query.assigneeId : user.id);

function taskBranches(user, query, org) {
  const driverId = listedDriver(user, query);
  const inOrg = ['orgId', '=', org.id];
  // The concatenation keeps the planner off the driver's index, which holds all their years of tasks.
  const amongFew = [inOrg, driverId && [sql`"assigneeId" || ''`, '=', driverId]];
  if (query.needsAction) return [[...amongFew, NEEDS_ACTION]];

  const statuses = STATUSES.filter((status) => query.status?.includes(status) ?? true);
  const withStatus = (status) => [['status', '=', status], ...datesFor(status, query, org)];
  const seesOffers = !isDispatcher(user) && user.groupIds.length > 0 && statuses.includes('offered');
  return [
    ...statuses.map((status) => [driverId ? ['assigneeId', '=', driverId] : inOrg, ...withStatus(status)]),
    seesOffers && [inOrg, ['groupId', 'in', user.groupIds], ...withStatus('offered')],
    query.outstanding && [...amongFew, NEEDS_ACTION],
    query.outstanding && query.from && [...amongFew, ...finishedAround(query, 0, 0)],
  ].filter(Boolean);
}

function historyBranches(user, query, org) {
  if (query.needsAction) {
    const stillWaiting = (eb) =>
      eb
        .selectFrom('tasks')
        .select('id')
        .where('orgId', '=', org.id)
        .where(...NEEDS_ACTION);
    return [[['taskId', 'in', stillWaiting], FINISHED]];
  }
  const driverId = listedDriver(user, query);
  return FINISHED_STATUSES.filter((status) => query.status?.includes(status) ?? true).map((status) => [
    driverId ? ['driverId', '=', driverId] : ['orgId', '=', org.id],
    ['status', '=', status],
    FINISHED,
    ...finishedAround(query, org.longestWindowMs + org.furthestFinishMs, org.furthestFinishMs),
    ...overlapping(query, org),
  ]);
}

export const TASKS = {
  table: 'tasks',
  order: { keys: { windowStart: 'number', id: 'string' }, direction: 'asc' },
  branches: taskBranches,
  branchOfTasks: (ids) => [['id', 'in', ids]],
};

export const HISTORY = {
  table: 'assignments',
  order: { keys: { finishedAt: 'number', id: 'string' }, direction: 'desc' },
  branches: historyBranches,
  branchOfTasks: (ids) => [['taskId', 'in', ids], FINISHED],
};

const narrow = (rows, branch) =>
  branch.filter(Boolean).reduce((query, condition) => query.where(...condition), rows);

/** The next rows of the union. One statement, so that a task that changes status meanwhile is in some branch. */
function nextRows(db, { table, order }, branches, query, cursor, count) {
  const keys = Object.keys(order.keys);
  const firstOf = (rows) => ordered(rows, order).limit(count);
  const source = afterCursor(db.selectFrom(table).select(keys), cursor, order).where(commonFilters(query));
  const union = branches
    .map((branch) => db.selectFrom(firstOf(narrow(source, branch)).as('branch')).selectAll())
    .reduce((all, branch) => all.union(branch));
  const ids = db.selectFrom(firstOf(union).as('page')).select('id');
  return ordered(
    db
      .selectFrom(table)
      .select([...keys, 'task'])
      .where('id', 'in', ids),
    order,
  ).execute();
}

/** One page of `TASKS` or `HISTORY`, as `{items, next}`. Weekdays fall back on the organisation's zone. */
export async function listTasks(db, list, user, { cursor, limit, ...filters }) {
  const org = await orgRow(db, user.orgId);
  const query = { timeZone: org.timeZone, ...filters };
  const candidates = await searchCandidates(db, org.id, query.q);
  const branches = candidates
    ? [list.branchOfTasks(idList(db, JSON.stringify(candidates)))]
    : list.branches(user, query, org);
  if (candidates?.length === 0 || branches.length === 0) return { items: [], next: null };

  const matches = taskMatcher(query);
  const items = [];
  let lastShown;
  for (let after = cursor, count = limit + 1; ; count = Math.min(2 * count, MOST_ROWS_AT_ONCE)) {
    const rows = await nextRows(db, list, branches, query, after, count);
    for (const row of rows) {
      const task = toTask(row);
      if (!canReadTask(user, task) || !matches(task)) continue;
      if (items.length === limit) return { items, next: cursorOf(lastShown, list.order) };
      items.push(task);
      lastShown = row;
    }
    if (rows.length < count) return { items, next: null };
    after = cursorOf(rows.at(-1), list.order);
  }
}
