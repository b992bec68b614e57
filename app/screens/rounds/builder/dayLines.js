import { groupBy } from '../../../../domain/lists.js';
import { lastsUntil } from '../../../../domain/rounds/filters.js';
import { isOpen } from '../../../../domain/tasks/statuses.js';
import { VISITED_STATUSES, countStops, isBehind } from '../../../../domain/tracking/progress.js';
import { progressTone, progressWords } from '../../../components/tracking/progress';
import { timesOf } from './stopTimes';

const MINUTE_MS = 60_000;
// Nobody scrolls through more, and each line is worked out again at every change.
export const MOST_LINES = 100;

/** A stop with no estimate stands where it was planned, but no sooner than now or than the stop before it ends. */
function placeStops(stops, { estimates, nowMs, isToday }) {
  let freeMs = isToday ? nowMs : -Infinity;
  return stops.map((stop, index) => {
    const { source, lateMs, ...times } = timesOf(stop, estimates, nowMs);
    const unsure = source === 'plan';
    const soonestMs = freeMs + (stop.leg?.minutes ?? 0) * MINUTE_MS;
    const pushedMs = unsure && isOpen(stop) ? Math.max(0, soonestMs - times.fromMs) : 0;
    const toMs = times.toMs + pushedMs;
    if (isOpen(stop)) freeMs = Math.max(freeMs, toMs);
    // Two doors in one street are arrived at together, and served in turn.
    const turnMs = Date.parse(stops[index - 1]?.finishedAt);
    const fromMs = Math.max(times.fromMs + pushedMs, turnMs < toMs ? turnMs : -Infinity);
    const plan = stop.beginAt && { fromMs: Date.parse(stop.beginAt), toMs: Date.parse(stop.leaveAt) };
    return { ...stop, fromMs, toMs, plan, late: lateMs > 0, unsure };
  });
}

function barOf(round, stops) {
  const { id, color, state, startAt, endAt, endLeg } = round;
  const endMs = Date.parse(endAt);
  const last = stops.findLast((stop) => stop.roundId === id && isOpen(stop));
  const overMs = (last ? last.toMs + endLeg.minutes * MINUTE_MS : lastsUntil(round)) - endMs;
  const overrunMs = isBehind({ behindMinutes: overMs / MINUTE_MS }) ? overMs : 0;
  return { id, color, draft: state === 'draft', startMs: Date.parse(startAt), endMs, overrunMs };
}

const byDriver = (items) => groupBy(items, ({ driverId }) => driverId);

function wordsOf(progress, hasDraft) {
  if (progress.total === 0) return { note: hasDraft ? 'Draft' : 'Free' };
  return {
    note: `${progress.done}/${progress.total}`,
    summary: progressWords(progress),
    tone: progressTone(progress),
  };
}

/** The drivers who get a line: the one with `wantedId`, and then those with work before those without. */
export function driversWithLines({ drivers, tasksByDriver }, rounds, wantedId) {
  const roundsOf = byDriver(rounds);
  const rankOf = ({ id }) => (id === wantedId ? 0 : tasksByDriver.has(id) || roundsOf.has(id) ? 1 : 2);
  const ranks = groupBy(drivers, rankOf);
  const chosen = new Set([0, 1, 2].flatMap((rank) => ranks.get(rank) ?? []).slice(0, MOST_LINES));
  return drivers.filter((driver) => chosen.has(driver));
}

/** The timeline's lines, those with work first. `live` is `{estimates, progress, nowMs, isToday}`. */
export function dayLines({ drivers, tasksByDriver }, rounds, live) {
  const roundsOf = byDriver(rounds);
  // A round that was handed over leaves its finished stops on the line of whoever did them.
  const stopsOf = byDriver(rounds.flatMap(({ driven }) => driven));

  const lines = drivers.map(({ id, name }) => {
    const inRounds = stopsOf.get(id) ?? [];
    const isStop = (task) => inRounds.some((stop) => stop.id === task.id && stop.attempt === task.attempt);
    const others = (tasksByDriver.get(id) ?? [])
      .filter((task) => (isOpen(task) || VISITED_STATUSES.includes(task.status)) && !isStop(task))
      .map((task) => ({ ...task, roundId: undefined, movable: isOpen(task) && !task.startedAt }));
    const stops = placeStops([...inRounds, ...others], live);
    const bars = (roundsOf.get(id) ?? []).map((round) => barOf(round, stops));
    const progress = (live.isToday && live.progress.get(id)) || countStops(stops);
    return {
      id,
      name,
      stops,
      rounds: bars,
      ...wordsOf(
        progress,
        bars.some(({ draft }) => draft),
      ),
    };
  });
  return [...lines.filter(hasWork), ...lines.filter((line) => !hasWork(line))];
}

export const hasWork = ({ stops, rounds }) => stops.length + rounds.length > 0;
