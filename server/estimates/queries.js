import { dayStartIn } from '../../domain/days.js';
import { driversDay, isCurrentRound } from '../../domain/estimates/day.js';
import { LOG_SPAN_MS } from '../../domain/estimates/movements.js';
import { ACTIVE_STATUSES } from '../../domain/tasks/statuses.js';
import { MAX_AHEAD_MS } from '../../domain/tracking/fix.js';
import { VISITED_STATUSES } from '../../domain/tracking/progress.js';
import { orgRow, toOrg } from '../accounts/orgs.js';
import { HOUR, toMs } from '../clock.js';
import { idList } from '../db/bulk.js';
import { toRound } from '../rounds/rows.js';
import { assignmentTask, tasksWithStatus, toTask } from '../tasks/rows.js';
import { timeAfterFixes } from '../tracking/fixes.js';
import { readLog, readLogContext } from '../tracking/log.js';

const LONGEST_DAY_MS = 25 * HOUR;
// Ten times what the app sends.
const MOST_RECENT_FIXES = 6000;

/** Everybody who may have a day's work, and null, who stands for the offers to groups. */
export async function everyDriverId(db, orgId) {
  const users = await db.selectFrom('users').select('id').where('orgId', '=', orgId).orderBy('id').execute();
  return [...users.map(({ id }) => id), null];
}

/** The `driversDay` of each of these drivers, given the position `rows` of those who have one. */
export async function readDays(db, { orgId, driverIds, rows, now }) {
  const ids = idList(db, JSON.stringify(driverIds));
  const { timeZone, depot } = toOrg(await orgRow(db, orgId));
  const nearTasks = (statuses, ...whose) =>
    tasksWithStatus(db, statuses)
      .where(...whose)
      .where((eb) => eb('windowStart', '<', now + LONGEST_DAY_MS).or('status', '=', 'in_progress'))
      .execute();

  // The finished ones are read last: a task that ends meanwhile is then seen twice, instead of never.
  const held = await nearTasks(['assigned', ...ACTIVE_STATUSES], 'assigneeId', 'in', ids);
  const offered = driverIds.includes(null) ? await nearTasks(['offered'], 'orgId', '=', orgId) : [];
  const rounds = (
    await db
      .selectFrom('rounds')
      .select('round')
      .where('driverId', 'in', ids)
      .where('underWay', '=', 1)
      .execute()
  ).map(toRound);
  const starts = rounds.filter((round) => isCurrentRound(round, now)).map(({ startAt }) => toMs(startAt));
  const finished = await db
    .selectFrom('assignments')
    .select(assignmentTask.as('task'))
    .where('driverId', 'in', ids)
    .where('status', 'in', VISITED_STATUSES)
    .where('finishedAt', '>=', Math.max(now - LONGEST_DAY_MS, Math.min(dayStartIn(timeZone, now), ...starts)))
    .execute();

  const attempts = new Map(
    [...offered, ...held, ...finished]
      .map(toTask)
      .map((task) => [`${task.id} ${task.attempt} ${task.assigneeId}`, task]),
  );
  const work = new Map(
    driverIds.map((driverId) => [driverId, { driverId, timeZone, depot, tasks: [], rounds: [] }]),
  );
  for (const task of attempts.values()) work.get(task.assigneeId)?.tasks.push(task);
  for (const round of rounds) work.get(round.driverId).rounds.push(round);
  for (const row of rows) work.get(row.userId).row = row;
  return [...work.values()].map((own) => driversDay(own, now));
}

/** A driver's recent log. One that has been flooded is left without its fixes, since it is read so often. */
export async function readRecentLog(db, driverId, now) {
  const span = [driverId, now - LOG_SPAN_MS, now + MAX_AHEAD_MS];
  if (!(await timeAfterFixes(db, ...span, MOST_RECENT_FIXES))) return readLog(db, ...span);
  return { fixes: [], ...(await readLogContext(db, ...span)) };
}
