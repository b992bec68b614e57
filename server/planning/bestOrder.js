import { callsOf, timesOf } from '../../domain/estimates/estimate.js';
import { problemOf } from '../../domain/planning/problem.js';
import { isOpenStop, openTaskIds } from '../../domain/rounds/stops.js';
import { MINUTE, toIso, toMs } from '../clock.js';
import { readTasks } from './queries.js';
import { measureRoads } from './roadTimes.js';
import { timeRounds } from './timeRounds.js';

const NO_END = '9999-01-01T00:00:00.000Z';
// A driver's list is not shuffled for less.
const WORTH_SAVING_MINUTES = 0.05;

const searchMs = (stopCount) => Math.max(300, 4 * stopCount);

/** Where and when the driver will be free for the round's `waiting` stops: `{start, startAt}`. */
async function departureFor(app, caller, round, waiting) {
  if (round.state === 'draft') return { start: round.start, startAt: round.startAt };
  const [{ day }] = await app.estimates.ofDrivers(caller, round.orgId, [round.driverId]);
  const calls = callsOf(day);
  const times = timesOf(day, calls, await app.legs.measure(round.orgId, calls.legs));
  const next = calls.ahead.findIndex(({ task }) => waiting.some((stop) => stop.taskId === task?.id));
  const visits = round.stops
    .filter((stop) => stop.startedAt)
    .sort((a, b) => toMs(a.startedAt) - toMs(b.startedAt));
  const from = calls.ahead[next]?.from ?? visits.findLast(({ lat }) => lat !== null) ?? round.start;
  const freeAt =
    times[next - 1]?.leaveAt ?? (visits.length > 0 ? day.nowMs : Math.max(day.nowMs, toMs(round.startAt)));
  return { start: from && { lat: from.lat, lng: from.lng }, startAt: toIso(freeAt) };
}

// The minute allows for the table's times being a little off the routed ones.
const latestEnd = ({ endAt }) => toIso(toMs(endAt) + MINUTE);

/** Fewer missed windows count first. Less driving counts unless it is paid for by waiting, and so by a later end. */
function beats(order, other) {
  if (order.missedWindows !== other.missedWindows) return order.missedWindows < other.missedWindows;
  return other.driveMinutes - order.driveMinutes > WORTH_SAVING_MINUTES && order.endAt <= latestEnd(other);
}

/** The reply of `GET /rounds/:id/best-order`. */
export async function findBestOrder(app, search, caller, round) {
  const open = round.stops.filter(isOpenStop);
  const waiting = open.filter((stop) => !stop.startedAt);
  const rest = { ...(await departureFor(app, caller, round, waiting)), end: round.end };

  const tasks = await readTasks(
    app.db,
    round.orgId,
    waiting.map((stop) => stop.taskId),
  );
  const problemUntil = (endAt) => problemOf(tasks, [{ ...rest, endAt }]);
  // A round keeps a stop that no road leads to, and guesses the drive.
  const roadMs = (await measureRoads(app.roads, caller, problemUntil(NO_END).places))?.map((ms) =>
    ms === Infinity ? NaN : ms,
  );
  const timed = async (stops) => (await timeRounds(app, caller, [{ ...rest, stops }]))[0];
  const present = await timed(waiting);

  async function improve(best, endAt) {
    if (waiting.length < 2) return best;
    const problem = { ...problemUntil(endAt), roadMs };
    const order = await search({ kind: 'bestOrder', problem, ms: searchMs(waiting.length) }, caller.signal);
    const found = order.length === waiting.length && (await timed(order.map((index) => waiting[index])));
    return found && beats(found, best) ? found : best;
  }
  const inTime = await improve(present, latestEnd(present));
  const best = inTime.missedWindows > 0 ? await improve(inTime, NO_END) : inTime;

  const isBetter = best !== present;
  return {
    version: round.version,
    taskIds: openTaskIds(
      isBetter ? { stops: [...open.filter((stop) => stop.startedAt), ...best.stops] } : round,
    ),
    isBetter,
    savedMinutes: present.driveMinutes - best.driveMinutes,
    missedWindows: best.missedWindows,
    missedBefore: present.missedWindows,
  };
}
