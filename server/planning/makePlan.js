// The work of a plan's job: measure the roads, search, and time the result as its rounds will be timed.
import { Refusal } from '../../domain/errors.js';
import { problemOf, toDriveMs } from '../../domain/planning/problem.js';
import { MAX_STOPS } from '../../domain/rounds/schemas.js';
import { visitOf } from '../../domain/rounds/stops.js';
import { ESTIMATE_MARGIN_MS } from '../../domain/tracking/punctuality.js';
import { SECOND } from '../clock.js';
import { isStopped, readTasks } from './queries.js';
import { measureRoads } from './roadTimes.js';
import { timeRounds } from './timeRounds.js';

const WATCH_EVERY_MS = 200;
const MEND_MS = 200;
// After this many, a mending only takes stops out and puts them back, so that no more drives keep turning up.
const SEARCHING_MENDS = 5;

const defaultMs = (stopCount) => Math.max(500, 5 * stopCount);
/** How far past its limit a search may end. A large plan ends before it, since it takes long to store and send. */
const leewayMs = (stopCount) => 80 - stopCount / 10;

/** Writes into the table each drive that took longer when routed singly, and says whether there was one. */
function correctTable({ roadMs, places, vehicles }, routes, rounds) {
  let isCorrected = false;
  rounds.forEach(({ stops, endLeg }, vehicle) => {
    const path = [vehicles[vehicle].start, ...routes[vehicle], vehicles[vehicle].end];
    [...stops.map((stop) => stop.leg), endLeg].forEach(({ minutes }, at) => {
      const [cell, ms] = [path[at] * places.length + path[at + 1], Math.fround(toDriveMs(minutes))];
      if (ms > roadMs[cell]) [roadMs[cell], isCorrected] = [ms, true];
    });
  });
  return isCorrected;
}

/** Keeps out of each window's last minutes, where a stop counts as at risk, unless they let it place another task. */
async function solveWithTimeToSpare(solve, problem, limits) {
  const stops = problem.stops.map((stop) => ({
    ...stop,
    closesAt: Math.max(stop.opensAt, stop.closesAt - ESTIMATE_MARGIN_MS),
  }));
  const early = await solve({ ...limits, problem: { ...problem, stops } });
  if (early.unplaced.length === 0) return early;
  const full = await solve({ from: early.routes, ms: MEND_MS });
  const leftOut = ({ unplaced }) =>
    unplaced
      .map(({ stop }) => stops[stop].priority)
      .sort()
      .join();
  return leftOut(full) === leftOut(early) ? early : full;
}

// A pin is the customer's, and stays in the task alone.
const toStored = ({ stops, ...round }) => ({ ...round, stops: stops.map(({ lat, lng, ...stop }) => stop) });

async function propose(app, search, { orgId, input }, { signal, stopFlag, show }) {
  const { shifts, balance, spare, seconds } = input;
  const takenAt = Date.now();
  const caller = { owner: orgId, signal };
  const tasks = await readTasks(
    app.db,
    orgId,
    input.tasks.map(({ id }) => id),
  );
  const problem = { ...problemOf(tasks, shifts), balance, mostStops: MAX_STOPS };

  let roadsShare = 0;
  show(() => ({ stage: 'roads', share: roadsShare }));
  problem.roadMs = await measureRoads(app.roads, caller, problem.places, (share) => {
    if (stopFlag[0] && share < 1)
      throw new Refusal('invalid_transition', 'It was stopped before there was a proposal.');
    roadsShare = share / 2;
  });

  const [ms, beganAt] = [seconds ? seconds * SECOND : defaultMs(tasks.length), performance.now()];
  const searched = () => Math.min(0.99, (performance.now() - beganAt) / ms);
  show(() => ({ stage: 'search', share: roadsShare + (1 - roadsShare) * searched() }));
  const dueAt = problem.roadMs ? Infinity : takenAt + ms + leewayMs(tasks.length);
  const solve = (more) => search({ kind: 'solve', problem, ...more }, signal);
  const limits = { ms, dueAt, stopFlag };
  let solution = await (spare ? solveWithTimeToSpare(solve, problem, limits) : solve(limits));

  for (let mends = 0; ; mends++) {
    const { routes, unplaced } = solution;
    const asRound = (shift, vehicle) => ({
      ...shift,
      stops: routes[vehicle].map((stop) => visitOf(tasks[stop])),
    });
    const rounds = await timeRounds(app, caller, shifts.map(asRound));
    const isLate = ({ stops, missedWindows, endAt }, vehicle) =>
      missedWindows > 0 || (stops.length > 0 && endAt > shifts[vehicle].endAt);
    if (!rounds.some(isLate)) {
      return {
        rounds: rounds.filter(({ stops }) => stops.length > 0).map(toStored),
        unplaced: unplaced.map(({ stop, reason }) => ({ taskId: tasks[stop].id, reason })),
      };
    }
    if (!correctTable(problem, routes, rounds)) throw new Error('The solver broke a window or a shift.');
    solution = await solve({ from: routes, ms: mends < SEARCHING_MENDS ? MEND_MS : 0 });
  }
}

/** Whichever server is asked to stop a plan notes that in the database, so the one that runs it keeps looking there. */
export async function makePlan(app, search, job, { signal, report }) {
  const stopFlag = new Int32Array(new SharedArrayBuffer(4));
  let progress = () => null;
  const watch = setInterval(async () => {
    report(progress());
    if (await isStopped(app.db, job.id).catch(() => false)) Atomics.store(stopFlag, 0, 1);
  }, WATCH_EVERY_MS);
  try {
    return await propose(app, search, job, { signal, stopFlag, show: (latest) => (progress = latest) });
  } finally {
    clearInterval(watch);
  }
}
