// Days on one straight road north from the depot, driven at a kilometre a minute. Times are minutes after START.
import { distanceKm } from '../places/distance.js';
import { visitTo, walkStops } from '../rounds/schedule.js';
import { isOpen } from '../tasks/statuses.js';
import { DEPOT, fixAt, moved, START } from '../tracking/journeys.fixture.js';
import { driversDay } from './day.js';
import { callsOf, estimateDay } from './estimate.js';

export const msAt = (minutes) => START + minutes * 60_000;
export const at = (minutes) => new Date(msAt(minutes)).toISOString();
export const minutesOf = (time) => time && Math.round((Date.parse(time) - START) / 6000) / 10;
export const km = (distance) => moved(DEPOT, distance * 1000);

// The organisation's own depot, which no round here starts from.
const OTHER_YARD = km(-5);

const byRoad = ({ from, to }) => ({ basis: 'roads', minutes: distanceKm(from, to) });

export const stop = (id, distance, more) => ({
  id,
  ...km(distance),
  assigneeId: 'ann',
  attempt: 1,
  status: 'accepted',
  serviceMinutes: 5,
  windowStart: at(-60),
  windowEnd: at(600),
  sentAt: at(-120),
  acceptedAt: at(-90),
  ...more,
});
export const started = (minutes, arrived) => ({
  status: 'in_progress',
  startedAt: at(minutes),
  ...(arrived !== undefined && { arrivedAt: at(arrived) }),
});
export const done = (minutes, arrived, finished) => ({
  ...started(minutes, arrived),
  status: 'completed',
  finishedAt: at(finished),
});

/** `{tasks, rounds}` with the tasks as one sent round from the depot and back. */
export function asRound(stops, { id = 'round', starts = 0 } = {}) {
  const visits = [...stops, DEPOT].map((to, index) => {
    const { minutes } = byRoad({ from: stops[index - 1] ?? DEPOT, to });
    return to === DEPOT ? { driveMinutes: minutes } : visitTo(to, minutes);
  });
  const plan = walkStops(msAt(starts), visits);
  const iso = (ms) => new Date(ms).toISOString();
  const round = {
    id,
    driverId: 'ann',
    state: 'sent',
    start: DEPOT,
    end: DEPOT,
    startAt: at(starts),
    endAt: iso(plan.at(-1).arriveAt),
    stops: stops.map((task, index) => ({
      ...task,
      taskId: task.id,
      driverId: task.assigneeId,
      state: isOpen(task) ? 'open' : task.status,
      beginAt: iso(plan[index].beginAt),
      leaveAt: iso(plan[index].leaveAt),
    })),
  };
  return { tasks: stops.map((task) => ({ ...task, roundId: id })), rounds: [round] };
}

/** A fix each minute, both ends included. */
export const standing = (distance, from, to) =>
  Array.from({ length: to - from + 1 }, (_, index) => fixAt(km(distance), msAt(from + index)));

/** The estimate at minute `now` of a driver who is `where` km out; with none, they have no position row. */
export function estimateAt(now, where, { tasks, rounds = [], row: changes, log, legOf = byRoad }) {
  const row = where === null ? undefined : { ...km(where), at: at(now), sharing: true, ...changes };
  const day = {
    ...driversDay({ driverId: 'ann', tasks, rounds, row, timeZone: 'UTC', depot: OTHER_YARD }, msAt(now)),
    log,
  };
  const estimate = estimateDay(day, callsOf(day), { legOf, hasRoads: () => true });
  const etas = estimate.items.map(({ taskId, eta }) => `${taskId} ${minutesOf(eta)}`);
  return { day, ...estimate, etas };
}
