import { setImmediate as letOthersRun } from 'node:timers/promises';
import { straightLeg } from '../../domain/places/legs.js';
import { bestOpening, openingsFor } from '../../domain/planning/openings.js';
import { driveKey, sumOf } from '../../domain/rounds/plan.js';
import { isOpen } from '../../domain/tasks/statuses.js';
import { allows } from '../../domain/tasks/transitions.js';
import { orgRow, toOrg } from '../accounts/orgs.js';
import { toIso } from '../clock.js';
import { measureAround } from './roadTimes.js';
import { activeDrivers } from './roster.js';

const SUGGESTED = 3;
// In a larger fleet, only the drivers who look best by straight lines are measured by road.
const MEASURED = 12;

// One who passes the door hours after its window adds nothing, and is no help.
const bestFirst = (a, b) => a.isLate - b.isLate || a.addedMinutes - b.addedMinutes;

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
  const { depot } = toOrg(await orgRow(app.db, task.orgId));
  const drivers = new Map((await activeDrivers(app.db, task.orgId)).map((driver) => [driver.id, driver]));

  async function bestOf(days, legOf, count) {
    const outcomes = [];
    for (const day of days) {
      const openings = openingsFor(day, task, depot);
      outcomes.push({ day, legs: openings.legs, ...bestOpening(openings, legOf) });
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
    ({ day: { driverId, stops }, round, before, addedMinutes, arriveAt, isLate, makesLate }) => ({
      driverId,
      addedMinutes,
      arriveAt: toIso(arriveAt),
      isLate,
      overCapacity: sumOf([...stops, task], 'load') > (drivers.get(driverId).vanCapacity ?? Infinity),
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
