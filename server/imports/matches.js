// Finds the tasks that rows may be. Those that an import wrote are found by their key, also within a write, which is
// what keeps two imports of one file from doubling them. Others are found by a survey beforehand.
import { dayIn } from '../../domain/days.js';
import { dayInWords } from '../../domain/imports/cells/dates.js';
import { contentKey, isStillToDo, judge, keyOf, referenceKey } from '../../domain/imports/matching.js';
import { groupBy } from '../../domain/lists.js';
import { FINISHED_STATUSES, STATUSES } from '../../domain/tasks/statuses.js';
import { DAY } from '../clock.js';
import { page } from '../db/paging.js';
import { prepared } from '../db/queries.js';
import { readTask, tasksWithStatus, toTask } from '../tasks/rows.js';

const BY_START = { keys: { windowStart: 'number', id: 'string' }, direction: 'asc' };
const TASKS_AT_ONCE = 300;

/** Spans of epoch ms that hold these days in any zone. */
function spansOf(days) {
  const spans = [];
  for (const ms of [...days].sort().map(Date.parse)) {
    if (spans.at(-1)?.to >= ms - DAY) spans.at(-1).to = ms + 2 * DAY;
    else spans.push({ from: ms - DAY, to: ms + 2 * DAY });
  }
  return spans;
}

async function* tasksToCompare(db, orgId, days) {
  for (const status of STATUSES) {
    const all = tasksWithStatus(db, [status]).select(['id', 'windowStart']).where('orgId', '=', orgId);
    const within = ({ from, to }) => all.where('windowStart', '>=', from).where('windowStart', '<', to);
    for (const query of FINISHED_STATUSES.includes(status) ? spansOf(days).map(within) : [all]) {
      let cursor;
      do {
        const { items, next } = await page(query, { cursor, limit: TASKS_AT_ONCE }, BY_START, toTask);
        yield* items.filter((task) => !task.withdrawnAt);
        cursor = next;
      } while (cursor);
    }
  }
}

/** Its `tasks` has the `{id, day}` of those on a Set of days under their keys, and of all still to do under their reference. */
export const surveyTasks = (app, caller, { id: importId, orgId, reading: { timeZone } }, days) =>
  app.readInTurn(caller, async (db) => {
    const entries = [];
    for await (const task of tasksToCompare(db, orgId, days)) {
      const day = dayIn(timeZone, task.windowStart);
      const keys = new Set(days.has(day) ? [keyOf(task, day), contentKey(task)] : []);
      if (task.reference && isStillToDo(task)) keys.add(referenceKey(task.reference));
      for (const key of keys) entries.push({ key, id: task.id, day });
    }
    return { importId, timeZone, tasks: groupBy(entries, ({ key }) => key) };
  });

const importedWith = (column) =>
  prepared((db, $) => db.selectFrom('imported_tasks').selectAll().where(column, '=', $[column]));
const [withKey, withId] = ['key', 'id'].map(importedWith);

/** The tasks that an order may be, as `judge` takes them. `read(db, id)` gives a task. */
export async function candidatesOf(db, { importId, timeZone, tasks }, { key, task: wanted, day }, read) {
  if (!key) return [];
  const itsKey = keyOf(wanted, day);
  const known = [...(tasks.get(itsKey) ?? []), ...(await withKey(db, { key })).rows];
  const candidates = [];
  for (const id of new Set(known.map((each) => each.id).sort())) {
    const task = await read(db, id);
    if (wanted.reference && keyOf(task, dayIn(timeZone, task.windowStart)) !== itsKey) continue;
    const [last] = (await withId(db, { id })).rows;
    candidates.push({ task, digests: last && JSON.parse(last.digests), isOwn: last?.importId === importId });
  }
  return candidates;
}

/** The row with what committing it would do as things stand. */
export async function withVerdict(db, survey, row) {
  const { task, day } = row.order;
  const namesakes = (task.reference && day && survey.tasks.get(referenceKey(task.reference))) || [];
  const other = namesakes.find((each) => each.day !== day);
  const order = { ...row.order, otherDay: other && dayInWords(other.day) };
  const candidates = await candidatesOf(db, survey, order, readTask);
  const { outcome, taskId, problems, changes } = judge({ ...row, order }, candidates);
  // The map shows where a matched task will be, which may be where somebody has moved it.
  const { lat, lng, approximate } = {
    ...candidates.find((each) => each.task.id === taskId)?.task,
    ...changes,
  };
  return {
    ...row,
    order: { ...order, pinOfTask: taskId && { lat, lng, approximate } },
    outcome,
    taskId,
    problems,
  };
}
