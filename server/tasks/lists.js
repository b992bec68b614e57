import { sql } from 'kysely';
import { canReadTask, isDispatcher } from '../../domain/access.js';
import { taskMatcher } from '../../domain/tasks/filters.js';
import { ACTIVE_STATUSES, FINISHED_STATUSES, OPEN_STATUSES, STATUSES } from '../../domain/tasks/statuses.js';
import { orgRow } from '../accounts/orgs.js';
import { toMs } from '../clock.js';
import { afterCursor, cursorOf, ordered } from '../db/paging.js';
import { commonFilters, searchCandidates } from './narrowing.js';
import { toTask } from './rows.js';

// A list is the union of branches, each `(query) => query` and each a walk along one index in the list's order.
// That is why there is one for each status: no planner has to choose, and a page costs the same at any size.

const both = (first, second) => (query) => second(first(query));
const whole = (query) => query;

function overlapping({ from, to }, org) {
  return (query) => {
    const until = to ? query.where('windowStart', '<=', toMs(to)) : query;
    if (!from) return until;
    return until
      .where('windowStart', '>=', toMs(from) - org.longestWindowMs)
      .where('windowEnd', '>=', toMs(from));
  };
}

const between = (column, from, to) => (query) =>
  query
    .$if(from !== null, (rows) => rows.where(column, '>=', from))
    .$if(to !== null, (rows) => rows.where(column, '<=', to));

const statusBranches = (statuses, column, id) =>
  statuses.map((status) => (query) => query.where(column, '=', id).where('status', '=', status));

function taskBranches(user, query, org) {
  const { outstanding, needsAction, from, to } = query;
  const driverId = isDispatcher(user) ? query.assigneeId : user.id;
  const inOrg = (rows) =>
    rows
      .where('orgId', '=', org.id)
      .$if(Boolean(driverId), (own) => own.where(sql`"assigneeId" || ''`, '=', driverId));
  const needingAction = (rows) => inOrg(rows).where(sql`"needsAction" = 1`);
  if (needsAction) return [both(needingAction, outstanding ? whole : overlapping(query, org))];

  const dates = (status) => {
    if (outstanding && ACTIVE_STATUSES.includes(status)) return whole;
    return overlapping(
      outstanding && OPEN_STATUSES.includes(status) ? { to: to && (from > to ? from : to) } : query,
      org,
    );
  };
  const branches = [...new Set(query.status ?? STATUSES)].flatMap((status) => {
    const owned = statusBranches([status], driverId ? 'assigneeId' : 'orgId', driverId ?? org.id);
    if (status === 'offered' && !isDispatcher(user) && user.groupIds.length > 0) {
      owned.push(
        both(statusBranches([status], 'orgId', org.id)[0], (rows) =>
          rows.where('groupId', 'in', user.groupIds),
        ),
      );
    }
    return owned.map((branch) => both(branch, dates(status)));
  });
  if (outstanding) branches.push(needingAction);
  if (outstanding && from) branches.push(both(inOrg, between('finishedAt', toMs(from), toMs(to))));
  return branches;
}

function historyBranches(user, query, org) {
  const { from, to, status = FINISHED_STATUSES } = query;
  const driverId = isDispatcher(user) ? query.assigneeId : user.id;
  const finishedNear = between(
    'finishedAt',
    from ? toMs(from) - org.longestWindowMs - org.furthestFinishMs : null,
    to ? toMs(to) + org.furthestFinishMs : null,
  );
  const dates = both(both(finishedNear, overlapping(query, org)), (rows) =>
    rows.where('finishedAt', 'is not', null),
  );
  const statuses = FINISHED_STATUSES.filter((each) => status.includes(each));
  return statusBranches(statuses, driverId ? 'driverId' : 'orgId', driverId ?? org.id).map((branch) =>
    both(branch, dates),
  );
}

export const TASKS = {
  table: 'tasks',
  order: { keys: { windowStart: 'number', id: 'string' }, direction: 'asc' },
  branches: taskBranches,
  ofTasks: (ids) => (query) => query.where('id', 'in', ids),
};

export const HISTORY = {
  table: 'assignments',
  order: { keys: { finishedAt: 'number', id: 'string' }, direction: 'desc' },
  branches: historyBranches,
  ofTasks: (ids) => (query) => query.where('taskId', 'in', ids).where('finishedAt', 'is not', null),
};

/** The next rows of the union. One statement, so that a task that changes status meanwhile is in some branch. */
function nextRows(db, { table, order }, branches, query, cursor, count) {
  const keys = Object.keys(order.keys);
  const firstOf = (rows) => ordered(rows, order).limit(count);
  const source = afterCursor(db.selectFrom(table).select(keys), cursor, order).where(commonFilters(query));
  const union = branches
    .map((branch) => db.selectFrom(firstOf(branch(source)).as('branch')).selectAll())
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
  const branches = candidates ? [list.ofTasks(candidates)] : list.branches(user, query, org);
  if (candidates?.length === 0 || branches.length === 0) return { items: [], next: null };

  const matches = taskMatcher(query);
  const items = [];
  let lastShown;
  for (let after = cursor, count = limit + 1; ; count = Math.max(count, 500)) {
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
