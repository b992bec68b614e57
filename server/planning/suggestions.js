import { setImmediate as letOthersRun } from 'node:timers/promises';
import { straightLeg } from '../../domain/places/legs.js';
import { bestOpening, openingsFor } from '../../domain/planning/openings.js';
import { driveKey, sumOf } from '../../domain/rounds/plan.js';
import { isOpen } from '../../domain/tasks/statuses.js';
import { allows } from '../../domain/tasks/transitions.js';
import { orgRow, toOrg } from '../accounts/orgs.js';
import { MINUTE, toIso, toMs } from '../clock.js';
import { measureAround } from './roadTimes.js';
import { activeDrivers, shiftsAround } from './roster.js';

const SUGGESTED = 3;
// In a larger fleet, only the drivers who look best by straight lines are measured by road.
const MEASURED = 12;

// One who passes the door hours after its window, or after going home, adds nothing and is no help.
const bestFirst = (a, b) =>
  a.isLate - b.isLate ||
  Math.sign(a.overtimeMinutes) - Math.sign(b.overtimeMinutes) ||
  a.addedMinutes - b.addedMinutes;

/** Hours that nobody has chosen are only the Plan screen's default, and bind no driver. */
const overtimeOf = (shift, finishAt) =>
  shift?.wasPlanned ? Math.max(0, Math.round((finishAt - toMs(shift.endAt)) / MINUTE)) : 0;

/** The days of those who have stops left today, or have finished theirs and still share their location. */
async function workingDays(app, caller, task, drivers) {
  const hasHadIt = ({ id }) => id === task.assigneeId && (isOpen(task) || task.status === 'rejected');
  const others = [...drivers.values()].filter((driver) => !hasHadIt(driver));
  const estimates = await app.estimates.ofDrivers(
    caller,
    task.orgId,
    others.map(({ id }) => id),
  );
  const isWorking = ({ driverId, stops, visited }) =>
    stops.length > 0 || (visited.length > 0 && drivers.get(driverId).sharingLocation);
  return estimates.map(({ day }) => day).filter((day) => isWorking(day) && day.isByToday(task.windowStart));
}

/** Gives `legOf` for these legs. Those to and from the task are many, and are asked for as two rows of a table. */
async function measureLegs(app, caller, task, legs) {
  const distinct = [...new Map(legs.map((leg) => [`${leg.from.userId} ${driveKey(leg)}`, leg])).values()];
  const isNew = ({ from, to }) => from.id === task.id || to.id === task.id;
  const others = distinct.filter(isNew).map(({ from, to }) => (from.id === task.id ? to : from));
  const [around, knownLeg] = await Promise.all([
    measureAround(app.roads, caller, task, [...new Set(others)]),
    app.legs.measure(
      task.orgId,
      distinct.filter((leg) => !isNew(leg)),
    ),
  ]);
  return (leg) => (isNew(leg) && around.get(driveKey(leg))) || knownLeg(leg);
}

/** The items of `GET /tasks/:id/suggestions`. */
export async function suggestDrivers(app, caller, task) {
  if (!allows(task, 'sendOut')) return [];
  const org = toOrg(await orgRow(app.db, task.orgId));
  const shifts = await shiftsAround(app.db, org, app.clock.now());
  const drivers = new Map((await activeDrivers(app.db, task.orgId)).map((driver) => [driver.id, driver]));

  async function bestOf(days, legOf, count) {
    const outcomes = [];
    for (const day of days) {
      const openings = openingsFor(day, task, org.depot);
      const best = bestOpening(openings, legOf);
      const overtimeMinutes = overtimeOf(shifts.get(day.driverId), best.finishAt);
      outcomes.push({ day, legs: openings.legs, ...best, overtimeMinutes });
      outcomes.sort(bestFirst).splice(count);
      await letOthersRun();
    }
    return outcomes;
  }
  const likely = await bestOf(
    await workingDays(app, caller, task, drivers),
    ({ from, to }) => straightLeg(from, to),
    MEASURED,
  );
  const legOf = await measureLegs(
    app,
    caller,
    task,
    likely.flatMap(({ legs }) => legs),
  );
  const best = await bestOf(
    likely.map(({ day }) => day),
    legOf,
    SUGGESTED,
  );

  return best.map(
    ({
      day: { driverId, stops },
      round,
      before,
      addedMinutes,
      arriveAt,
      isLate,
      overtimeMinutes,
      makesLate,
    }) => ({
      driverId,
      addedMinutes,
      arriveAt: toIso(arriveAt),
      isLate,
      overtimeMinutes,
      overCapacity: sumOf([...stops, task], 'load') > (shifts.get(driverId)?.capacity ?? Infinity),
      makesLate: makesLate.map(({ task: { id, title, customerName }, minutes }) => ({
        taskId: id,
        title,
        customerName,
        minutes,
      })),
      number: round
        ? (round.stops.findLast((stop) => stop.taskId === before?.id)?.number ?? round.stops.length + 1)
        : null,
      place: {
        driverId,
        roundId: round?.id ?? null,
        roundVersion: round?.version ?? null,
        beforeTaskId: before?.id ?? null,
      },
    }),
  );
}
