// An arrival is never taken as news. It is worked out afresh from what is stored whenever any of that changes,
// so it can appear on a finished attempt, move, or go.
import { isActive } from '../../../domain/tasks/statuses.js';
import { AFTERMATH_MS, evidenceSpan, findArrival, isAtSite } from '../../../domain/tracking/arrival.js';
import { MAX_AHEAD_MS } from '../../../domain/tracking/fix.js';
import { CONTEXT_MS } from '../../../domain/tracking/log.js';
import { toIso, toMs } from '../../clock.js';
import { writeGathered } from '../../db/gathering.js';
import { prepared } from '../../db/queries.js';
import { addDeliveries } from '../../integrations/webhooks/deliveries.js';
import { podRowsOf, toPod } from '../../proofs/queries.js';
import { followInSentRound } from '../../rounds/follow.js';
import { changeShift } from '../../tracking/commands.js';
import { readLog } from '../../tracking/log.js';
import { stampShift } from '../../tracking/markers.js';
import { keptFrom } from '../../tracking/retention.js';
import { periodStart } from '../../tracking/shifts.js';
import { assignmentsOf, readLockedTask, toEvent, toTask, writeEvent } from '../rows.js';
import { recount } from './figures.js';
import { eventOf, storeTask } from './store.js';

const attemptsOfDriver = (db, $) =>
  db
    .selectFrom('assignments')
    .innerJoin('tasks', 'tasks.id', 'assignments.taskId')
    .select((eb) => ['acceptedAt', 'endedAt', eb.fn.coalesce('assignments.task', 'tasks.task').as('task')])
    .select(periodStart('acceptedAt').as('workingFrom'))
    .where('driverId', '=', $.driverId);

const selectOfTask = prepared((db, $) => attemptsOfDriver(db, $).where('taskId', '=', $.taskId));
const selectDuring = prepared((db, $) => {
  const begun = attemptsOfDriver(db, $).where(periodStart('acceptedAt'), '<=', $.to);
  return begun.where('endedAt', '>=', $.from).unionAll(begun.where('endedAt', 'is', null));
});

async function proofsOf(trx, { id, attempt, assigneeId }) {
  return (await podRowsOf(trx, id))
    .map(toPod)
    .filter((pod) => pod.attempt === attempt && pod.driverId === assigneeId && pod.lat !== null)
    .map(({ lat, lng, capturedAt, receivedAt }) => ({
      lat,
      lng,
      at: Math.min(toMs(capturedAt), toMs(receivedAt)),
    }));
}

/** Leaves the attempt with one `arrived` event, or none. Gives the task's `lastEvent`, and the arrival if it is `forWebhooks`. */
async function replaceEvent(trx, attempt, actor, at) {
  const ofTask = (query) => query.where('taskId', '=', attempt.id);
  await writeGathered(trx);
  await ofTask(trx.deleteFrom('task_events'))
    .where('attempt', '=', attempt.attempt)
    .where('type', '=', 'arrived')
    .execute();
  const arrival = at && eventOf(attempt, { type: 'arrived', actor, at }, toIso(trx.now()));
  const hasWebhooks = arrival && (await writeEvent(trx, attempt.orgId, arrival));
  const newest = await ofTask(trx.selectFrom('task_events'))
    .selectAll()
    .orderBy('id', 'desc')
    .executeTakeFirst();
  return { lastEvent: toEvent(newest), forWebhooks: hasWebhooks && arrival };
}

/** Writes `arrivedAt` to every copy of the Task that tells of this attempt: the live one, and those in History. */
async function saveArrival(trx, attempt, arrivedAt) {
  const driver = await trx
    .selectFrom('users')
    .innerJoin('orgs', 'orgs.id', 'users.orgId')
    .select(['users.id', 'displayName', 'positionRetentionDays'])
    .where('users.id', '=', attempt.assigneeId)
    .executeTakeFirst();
  // An arrival outlives the fixes that showed it.
  if (attempt.arrivedAt && toMs(attempt.arrivedAt) < keptFrom(driver, trx.now())) return;
  if (toMs(attempt.arrivedAt) > trx.now() + MAX_AHEAD_MS) return;

  const tellsOfIt = (task) => task.assigneeId === driver.id && task.acceptedAt === attempt.acceptedAt;
  const live = await readLockedTask(trx, attempt.id);
  const { lastEvent, forWebhooks } = await replaceEvent(trx, attempt, driver, arrivedAt);
  for (const row of await assignmentsOf(trx, live.id)) {
    const ended = row.task && toTask(row);
    if (!ended || !tellsOfIt(ended)) continue;
    // An ended attempt's timeline stops at its `updatedAt`.
    const updatedAt = arrivedAt > ended.updatedAt ? arrivedAt : ended.updatedAt;
    const task = JSON.stringify({ ...ended, arrivedAt, updatedAt });
    await trx.updateTable('assignments').set({ task }).where('id', '=', row.id).execute();
    await recount(trx, live);
    if (ended.roundId) await followInSentRound(trx, ended, { ...ended, arrivedAt });
  }
  const stored = await storeTask(trx, live, tellsOfIt(live) ? { ...live, arrivedAt, lastEvent } : live);
  if (forWebhooks) await addDeliveries(trx, stored, [forWebhooks]);
  await stampShift(trx, driver.id);
}

/** Puts right the arrivals of these rows of one driver's attempts. Resolves to whether any was wrong. */
async function review(trx, driverId, { rows }) {
  const attempts = rows
    .map((row) => ({ ...row, task: toTask(row) }))
    .filter(({ task }) => !task.erasedAt)
    .filter(
      ({ task, acceptedAt }) => (task.startedAt || task.arrivedAt) && toMs(task.acceptedAt) === acceptedAt,
    )
    .map(({ workingFrom, ...row }) => ({ ...row, acceptedAt: workingFrom }));
  if (attempts.length === 0) return false;
  const spans = attempts.map(evidenceSpan);
  const to = Math.min(Math.max(...spans.map((span) => span.to)), trx.now() + MAX_AHEAD_MS);
  const log = await readLog(trx, driverId, Math.min(...spans.map((span) => span.from)), to);
  let changed = false;
  for (const { task, ...times } of attempts) {
    const proofs = await proofsOf(trx, task);
    const arrivedAt = toIso(findArrival({ ...task, ...times, startedAt: toMs(task.startedAt), proofs }, log));
    if (arrivedAt === task.arrivedAt) continue;
    await saveArrival(trx, task, arrivedAt);
    changed = true;
  }
  return changed;
}

/** Call when a driver's log has changed between two times. It refuses nothing, as many drivers' fixes share its write. */
export async function reviewArrivals(trx, driver, { from, to }) {
  const span = { driverId: driver.id, from: from - AFTERMATH_MS, to: to + CONTEXT_MS };
  return review(trx, driver.id, await selectDuring(trx, span));
}

/** Brings shifts and arrivals into line with a stored change to a task. Resolves to whether an arrival changed. */
export async function trackChange(trx, before, task, actor) {
  const changed = (...fields) => fields.some((field) => before[field] !== task[field]);
  const stepped = changed('status') && (isActive(before) || isActive(task));
  const moved = isActive(task) && changed('lat', 'lng', 'approximate');
  // A paper note has no fix, and its actor is no driver.
  const proved = changed('proofCount') && !task.lastEvent.fromPaper;
  if (!stepped && !moved && !proved) return false;

  const id = proved ? actor.id : (isActive(before) ? before : task).assigneeId;
  const driver = { id, orgId: task.orgId, signInId: actor?.signInId };
  const steppedAt = stepped ? toMs(task.finishedAt ?? task.startedAt ?? task.acceptedAt) : null;
  const { affected, lastFix } = await changeShift(trx, driver, {
    at: steppedAt ?? trx.now(),
    claims: stepped && isActive(task),
    ends: stepped && !isActive(task),
  });
  const amongAffected = Boolean(affected) && (await reviewArrivals(trx, driver, affected));
  // Most tasks are accepted and started far from their address, and then the log need not be read.
  const onTheWay = stepped && isActive(task) && !task.arrivedAt && !(lastFix && isAtSite(task, lastFix));
  if (onTheWay) return amongAffected;
  return (await review(trx, id, await selectOfTask(trx, { driverId: id, taskId: task.id }))) || amongAffected;
}
