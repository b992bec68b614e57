import { callsOf, timesOf } from '../../domain/estimates/estimate.js';
import { problemOf } from '../../domain/planning/problem.js';
import { isOpenStop, openTaskIds } from '../../domain/rounds/stops.js';
import { toIso, toMs } from '../clock.js';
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
  const from = calls.ahead[next]?.from ?? visits.at(-1) ?? round.start;
  const freeAt =
    times[next - 1]?.leaveAt ?? (visits.length > 0 ? day.nowMs : Math.max(day.nowMs, toMs(round.startAt)));
  return { start: from && { lat: from.lat, lng: from.lng }, startAt: toIso(freeAt) };
}

/** The reply of `GET /rounds/:id/best-order`. Fewer missed windows count before less driving. */
export async function findBestOrder(app, search, caller, round) {
  const open = round.stops.filter(isOpenStop);
  const waiting = open.filter((stop) => !stop.startedAt);
  const rest = { ...(await departureFor(app, caller, round, waiting)), end: round.end };

  const tasks = await readTasks(
    app.db,
    round.orgId,
    waiting.map((stop) => stop.taskId),
  );
  const problem = problemOf(tasks, [{ ...rest, endAt: NO_END }]);
  // A round keeps a stop that no road leads to, and guesses the drive.
  problem.roadMs = (await measureRoads(app.roads, caller, problem.places))?.map((ms) =>
    ms === Infinity ? NaN : ms,
  );
  const order =
    waiting.length > 1
      ? await search({ kind: 'bestOrder', problem, ms: searchMs(waiting.length) }, caller.signal)
      : [...waiting.keys()];

  const reordered = order.map((index) => waiting[index]);
  const [before, after] = await timeRounds(
    app,
    caller,
    [waiting, reordered].map((stops) => ({ ...rest, stops })),
  );
  const savedMinutes = before.driveMinutes - after.driveMinutes;
  const isBetter = (before.missedWindows - after.missedWindows || savedMinutes - WORTH_SAVING_MINUTES) > 0;
  return {
    version: round.version,
    taskIds: openTaskIds(
      isBetter ? { stops: [...open.filter((stop) => stop.startedAt), ...reordered] } : round,
    ),
    isBetter,
    savedMinutes: isBetter ? savedMinutes : 0,
    missedWindows: (isBetter ? after : before).missedWindows,
    missedBefore: before.missedWindows,
  };
}
