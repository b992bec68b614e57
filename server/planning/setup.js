import { DateTime } from 'luxon';
import { dayIn } from '../../domain/days.js';
import { MAX_PLANNED_TASKS } from '../../domain/planning/schemas.js';
import { isUnplanned, UNPLANNED_STATUSES } from '../../domain/planning/unplanned.js';
import { isOpenStop } from '../../domain/rounds/stops.js';
import { orgRow } from '../accounts/orgs.js';
import { MINUTE, toIso, toMs } from '../clock.js';
import { roundsWhere } from '../rounds/queries.js';
import { toRound } from '../rounds/rows.js';
import { tasksWithStatus, toTask } from '../tasks/rows.js';
import { usualShifts } from './roster.js';

// Nobody sets out the moment that planning begins.
const NOTICE_MS = 5 * MINUTE;

/** What a day's planning begins with: its unplanned tasks, and each driver's hours and when they are free. */
export async function planSetup(db, { orgId }, { date, now }) {
  const { timeZone } = await orgRow(db, orgId);
  const day = DateTime.fromISO(date ?? dayIn(timeZone, now), { zone: timeZone });
  const [from, to] = [day.toMillis(), day.endOf('day').toMillis()];

  const rows = await tasksWithStatus(db, UNPLANNED_STATUSES)
    .where('orgId', '=', orgId)
    .where('windowStart', '<=', to)
    .where((eb) => eb('windowEnd', '>', from).or('windowStart', '=', from))
    .orderBy('windowStart')
    .orderBy('id')
    .execute();
  const unplanned = rows.map(toTask).filter(isUnplanned);

  const rounds = (await roundsWhere(db, { orgId, from, to }).execute()).map(toRound);
  function withFreeAt({ wasPlanned, ...shift }) {
    const isInTheWay = (round) =>
      round.driverId === shift.driverId && round.startAt < shift.endAt && round.stops.some(isOpenStop);
    const busyUntil = Math.max(
      now + NOTICE_MS,
      ...rounds.filter(isInTheWay).map((round) => toMs(round.endAt)),
    );
    const freeAt = toIso(Math.ceil(busyUntil / MINUTE) * MINUTE);
    // Also when it is before the usual start, which may yet be moved earlier.
    return { ...shift, freeAt: busyUntil > from ? freeAt : null };
  }

  return {
    date: day.toISODate(),
    from: toIso(from),
    to: toIso(to),
    taskIds: unplanned.slice(0, MAX_PLANNED_TASKS).map((task) => task.id),
    more: unplanned.length > MAX_PLANNED_TASKS,
    drivers: (await usualShifts(db, orgId, day)).map(withFreeAt),
  };
}
