import { sql } from 'kysely';
import { canReadTask, isDispatcher } from '../../domain/accounts/access.js';
import { taskMatcher } from '../../domain/tasks/filters.js';
import { ACTIVE_STATUSES, FINISHED_STATUSES, OPEN_STATUSES, STATUSES } from '../../domain/tasks/statuses.js';
import { orgRow } from '../accounts/orgs.js';
import { DAY, toMs } from '../clock.js';
import { idList } from '../db/bulk.js';
import { afterCursor, cursorOf, narrow, ordered, readCursor, unindexed } from '../db/paging.js';
import { candidateSlots } from './history/candidates.js';
import { finishedIn } from './history/slots.js';
import { clausesOf } from './history/terms.js';
import { commonFilters } from './narrowing.js';
import { toTask } from './rows.js';
import { searchCandidates } from './searchIndex.js';
import { taskView } from './views.js';

// A list is the union of branches, each a walk along one index in the list's order. That is why there is one
// for each status: no planner has to choose, and a page costs the same at any size. A branch is a list of
// conditions for `narrow`. A list's `stretches` are such unions, which follow one another in its order.

const MOST_ROWS_AT_ONCE = 1000;
const QUICK_TO_WALK_MS = 7 * DAY;
const NEEDS_ACTION = [sql`"needsAction" = 1`];
const FINISHED = ['finishedAt', 'is not', null];

const overlapping = ({ from, to }, org) => [
  to && ['windowStart', '<=', toMs(to)],
  from && ['windowStart', '>=', toMs(from) - org.longestWindowMs],
  from && ['windowEnd', '>=', toMs(from)],
];

const finishedBetween = (earliest, latest) => [
  earliest > -Infinity && ['finishedAt', '>=', earliest],
  latest < Infinity && ['finishedAt', '<=', latest],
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
  const amongFew = [inOrg, driverId && [unindexed('assigneeId'), '=', driverId]];
  if (query.needsAction) return [[...amongFew, NEEDS_ACTION]];

  const statuses = STATUSES.filter((status) => query.status?.includes(status) ?? true);
  const withStatus = (status) => [['status', '=', status], ...datesFor(status, query, org)];
  const seesOffers = !isDispatcher(user) && user.groupIds.length > 0 && statuses.includes('offered');
  return [
    ...statuses.map((status) => [driverId ? ['assigneeId', '=', driverId] : inOrg, ...withStatus(status)]),
    seesOffers && [inOrg, ['groupId', 'in', user.groupIds], ...withStatus('offered')],
    query.outstanding && [...amongFew, NEEDS_ACTION],
    query.outstanding &&
      query.from && [...amongFew, ...finishedBetween(toMs(query.from), toMs(query.to) ?? Infinity)],
  ].filter(Boolean);
}

async function* taskStretches(db, user, query, org) {
  const isShort = query.from && query.to && toMs(query.to) - toMs(query.from) <= QUICK_TO_WALK_MS;
  const candidates = !isShort && (await searchCandidates(db, org.id, query.q));
  if (!candidates) yield taskBranches(user, query, org);
  else if (candidates.length > 0) yield [[['id', 'in', idList(db, JSON.stringify(candidates))]]];
}

async function* historyStretches(db, user, query, org) {
  if (query.needsAction) {
    const stillWaiting = narrow(db.selectFrom('tasks').select('id'), [['orgId', '=', org.id], NEEDS_ACTION]);
    return yield [[['taskId', 'in', stillWaiting], FINISHED]];
  }
  const driverId = listedDriver(user, query);
  const statuses = FINISHED_STATUSES.filter((status) => query.status?.includes(status) ?? true);
  if (statuses.length === 0 || (query.assigneeId && query.assigneeId !== driverId)) return;
  const earliest = (toMs(query.from) ?? -Infinity) - org.longestWindowMs - org.furthestFinishMs;
  const [reached = Infinity] = query.cursor ? readCursor(query.cursor, HISTORY.order) : [];
  const latest = Math.min(reached, (toMs(query.to) ?? Infinity) + org.furthestFinishMs);

  const clauses = clausesOf(query, driverId);
  const batches =
    clauses.length > 0 &&
    (await candidateSlots(db, org.id, clauses, { earliest, latest, size: 2 * query.limit }));
  if (!batches) {
    return yield statuses.map((status) => [
      driverId ? ['driverId', '=', driverId] : ['orgId', '=', org.id],
      ['status', '=', status],
      FINISHED,
      ...finishedBetween(earliest, latest),
      ...overlapping(query, org),
    ]);
  }
  const wanted = [
    driverId && [unindexed('driverId'), '=', driverId],
    query.status && [unindexed('status'), 'in', statuses],
    ...overlapping(query, org),
  ];
  for await (const slots of batches) yield [[...finishedIn(db, org.id, slots), ...wanted]];
}

export const TASKS = {
  table: 'tasks',
  order: { keys: { windowStart: 'number', id: 'string' }, direction: 'asc' },
  stretches: taskStretches,
};

export const HISTORY = {
  table: 'assignments',
  order: { keys: { finishedAt: 'number', id: 'string' }, direction: 'desc' },
  stretches: historyStretches,
};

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

/** One page of `TASKS` or `HISTORY`, as `{items, next}`, in the user's view. Weekdays fall back on the organisation's zone. */
export async function listTasks(db, list, user, filters) {
  const org = await orgRow(db, user.orgId);
  const query = { timeZone: org.timeZone, ...filters };
  const { cursor, limit } = query;
  const matches = taskMatcher(query);
  const items = [];
  let lastShown;
  for await (const branches of list.stretches(db, user, query, org)) {
    if (branches.length === 0) continue;
    for (
      let after = cursor, count = limit + 1 - items.length;
      ;
      count = Math.min(2 * count, MOST_ROWS_AT_ONCE)
    ) {
      const rows = await nextRows(db, list, branches, query, after, count);
      for (const row of rows) {
        const task = toTask(row);
        if (!canReadTask(user, task) || !matches(task)) continue;
        if (items.length === limit) return { items, next: cursorOf(lastShown, list.order) };
        items.push(taskView(user, task));
        lastShown = row;
      }
      if (rows.length < count) break;
      after = cursorOf(rows.at(-1), list.order);
    }
  }
  return { items, next: null };
}
