// One line for each attempt, oldest first.
import { answerTo, fieldsOf } from '../../domain/forms/answers.js';
import { answerLines } from '../../domain/forms/wording.js';
import { drivenAttempt } from '../../domain/reports/figures.js';
import { labelKey } from '../../domain/reports/kinds.js';
import { FINISHED_STATUSES } from '../../domain/tasks/statuses.js';
import { MINUTE, toIso } from '../clock.js';
import { idList } from '../db/bulk.js';
import { afterCursor, cursorOf, fillPage, ordered, readCursor, unindexed } from '../db/paging.js';
import { toForm } from '../forms/rows.js';
import { toPod } from '../proofs/queries.js';
import { assignmentTask, toTask } from '../tasks/rows.js';
import { attemptsIn, namesOf } from './queries.js';
import { linesOf } from './rows.js';

const OLDEST_FIRST = { keys: { countedAt: 'number', id: 'string' }, direction: 'asc' };
const ROWS_AT_ONCE = 1000;
// So many hold the main thread for a few milliseconds.
const TASKS_AT_ONCE = 50;

export const toMinutes = (ms) => (ms === null ? null : Math.round((10 * ms) / MINUTE) / 10);

/** An attempt that was taken from its driver shows only behind a cost that it counts. */
const listed = (db, scope) =>
  scope.label || scope.currency
    ? attemptsIn(db, scope).where('costs', 'is not', null)
    : attemptsIn(db, scope).where(unindexed('status'), 'in', FINISHED_STATUSES);

/** A row with the costs and stock lines that the scope asks for, or nothing if it has none of those. */
function withWantedLines(row, { label, currency, sku }) {
  const costs = linesOf(row, 'costs').filter(
    (cost) =>
      (!currency || cost.currency === currency) && (!label || labelKey(cost.label) === labelKey(label)),
  );
  const stock = linesOf(row, 'stock').filter((line) => !sku || line.sku === sku);
  const lacksThem = ((label || currency) && costs.length === 0) || (sku && stock.length === 0);
  return lacksThem ? [] : { ...row, costs, stock };
}

function rowsAfter(db, scope, cursor) {
  // Given two lower bounds, SQLite would start from the first.
  const from = cursor ? Math.max(scope.from, readCursor(cursor, OLDEST_FIRST)[0]) : scope.from;
  return ordered(afterCursor(listed(db, { ...scope, from }), cursor, OLDEST_FIRST), OLDEST_FIRST)
    .select(['id', 'taskId', 'countedAt', 'lateMs', 'doorMs', 'costs', 'stock'])
    .limit(ROWS_AT_ONCE)
    .execute();
}

const proves = (pod, task) =>
  task.status === 'completed' &&
  pod.taskId === task.id &&
  pod.state === 'accepted' &&
  pod.attempt === drivenAttempt(task);

function answersOf(pod) {
  const fields = fieldsOf(pod.form);
  return answerLines(pod).flatMap(({ fieldId, kind, label, answered, text }, index) => {
    const [{ unit }, answer] = [fields[index], answerTo(fields[index], pod.answers)];
    return answered ? { fieldId, kind, label, unit, value: answer.value, text } : [];
  });
}

function toLine(row, task, pod, names) {
  const { attempt, status, reference, title, customerName, customerPhone, address } = task;
  const { windowStart, windowEnd, startedAt, arrivedAt } = task;
  return {
    taskId: task.id,
    attempt,
    status: task.finishedAt ? status : 'taken_back',
    driverId: task.assigneeId,
    driverName: names.get(task.assigneeId) ?? null,
    reference,
    title,
    customerName,
    customerPhone,
    address,
    windowStart,
    windowEnd,
    startedAt,
    arrivedAt,
    finishedAt: toIso(row.countedAt),
    onTime: status === 'completed' ? row.lateMs === 0 : null,
    lateMs: status === 'completed' ? row.lateMs : null,
    doorMinutes: toMinutes(row.doorMs),
    reason: task.rejectReason ?? task.failReason,
    note: pod ? pod.note : task.reasonNote,
    podId: pod?.id ?? null,
    signerName: pod?.signerName ?? null,
    flags: pod?.flags ?? task.failFlags,
    costs: row.costs,
    stock: row.stock,
    answers: pod ? answersOf(pod) : [],
  };
}

async function withLines(db, rows, names) {
  const among = (column) => idList(db, JSON.stringify(rows.map((row) => row[column])));
  const stored = db.selectFrom('assignments').select(['id', assignmentTask.as('task')]);
  const tasks = await stored.where('id', 'in', among('id')).where('endedAt', 'is not', null).execute();
  const podRows = await db.selectFrom('pods').select('pod').where('taskId', 'in', among('taskId')).execute();
  // Of two proofs that were accepted, the first completed the task.
  const acceptedAt = (pod) => Date.parse(pod.reviewedAt ?? pod.receivedAt);
  const pods = podRows.map(toPod).sort((a, b) => acceptedAt(a) - acceptedAt(b));
  const taskOf = new Map(tasks.map((row) => [row.id, toTask(row)]));
  return rows
    .filter(({ id }) => taskOf.has(id))
    .map((row) => {
      const task = taskOf.get(row.id);
      const pod = pods.find((each) => proves(each, task));
      return { id: row.id, countedAt: row.countedAt, line: toLine(row, task, pod, names) };
    });
}

/** A link goes by the task as it is now, which may have gone out again. */
async function addLinks(db, rows, linksOf) {
  const ids = JSON.stringify(rows.map(({ line }) => line.taskId));
  const tasks = (
    await db.selectFrom('tasks').select('task').where('id', 'in', idList(db, ids)).execute()
  ).map(toTask);
  const links = await linksOf(db, tasks);
  for (const { line } of rows) line.link = links[tasks.findIndex(({ id }) => id === line.taskId)];
}

/** Arrays of `{id, countedAt, line}`. Each `read((db) => …)` is a turn of its own, so a slow download holds none. */
export async function* attemptBatches(read, scope, linksOf) {
  const names = await read((db) => namesOf(db, scope.orgId));
  let { cursor } = scope;
  do {
    const rows = await read((db) => rowsAfter(db, scope, cursor));
    const wanted = rows.flatMap((row) => withWantedLines(row, scope));
    while (wanted.length > 0) {
      const some = wanted.splice(0, TASKS_AT_ONCE);
      const batch = await read((db) => withLines(db, some, names));
      if (scope.links) await read((db) => addLinks(db, batch, linksOf));
      yield batch;
    }
    cursor = rows.length === ROWS_AT_ONCE && cursorOf(rows.at(-1), OLDEST_FIRST);
  } while (cursor);
}

export function pageOfAttempts(batches, limit) {
  const sizeOf = ({ line }) => Buffer.byteLength(JSON.stringify(line));
  return fillPage(batches, limit, OLDEST_FIRST, ({ line }) => line, sizeOf);
}

/** What a file must know before its first line: the `most` lines, and the `questions` of their forms as those are now. */
export async function surveyAttempts(db, scope) {
  const uses = await listed(db, scope)
    .select((eb) => ['formId', eb.fn.countAll().as('count')])
    .groupBy('formId')
    .execute();
  const forms = await db
    .selectFrom('forms')
    .selectAll()
    .where('orgId', '=', scope.orgId)
    .orderBy('id')
    .execute();
  const used = forms.filter(({ id }) => uses.some(({ formId }) => formId === id));
  return {
    most: uses.reduce((sum, { count }) => sum + count, 0),
    questions: used.flatMap((row) => toForm(row).fields),
  };
}
