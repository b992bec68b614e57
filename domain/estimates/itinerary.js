// Where a driver will go from here, and what they will wait for.
import { isOpenStop } from '../rounds/stops.js';
import { isActive } from '../tasks/statuses.js';
import { DWELL_MS, isAtSite, presence } from '../tracking/arrival.js';
import { isReporting, isUnseenSinceSent } from '../tracking/eta.js';
import { isStarted } from './day.js';
import { hasBegun, hasStartedAStop, LOG_SPAN_MS, mayBeStill, presentStay } from './movements.js';

// Nobody takes a stop out of turn in order to wait at it for longer.
const LONGEST_WAIT_OUT_OF_TURN_MS = 30 * 60_000;

const opensAt = (task) => Date.parse(task.windowStart);

/** A stop of a round is expected even before it is accepted. */
export const expectedStops = ({ stops, roundOf }) => stops.filter((task) => isActive(task) || roundOf(task));

/** A stop that is not the next one, but at whose door the driver may have parked. */
function stopAtHand(day) {
  const { row, nowMs } = day;
  const stops = expectedStops(day);
  const here = stops.filter((task) => isAtSite(task, row));
  if (!mayBeStill(row) || here.includes(stops[0]) || here.some(isStarted)) return undefined;
  return here.find((task) => opensAt(task) <= nowMs);
}

/** Whether the day's `log` could change the itinerary. */
export function itineraryNeedsLog(day) {
  const [next] = expectedStops(day);
  if (!next || !isReporting(day.row, day.nowMs)) return false;
  const round = day.roundOf(next);
  return Boolean((round?.start && !hasStartedAStop(day, round)) || stopAtHand(day));
}

function stopParkedAt(day) {
  const stay = isReporting(day.row, day.nowMs) && presentStay(day);
  return stay && stay.from > day.lastFinishMs && stay.to - stay.from >= DWELL_MS
    ? stopAtHand(day)
    : undefined;
}

/** The driver's order, but first the door where they stand, and a started stop before one that they have left. */
function asDriven(day) {
  const parkedAt = stopParkedAt(day);
  function rankOf(task) {
    const whereabouts = presence(task, day.row, day.nowMs);
    if (whereabouts === 'on_site' || task === parkedAt) return 0;
    return isStarted(task) && whereabouts !== 'left' ? 1 : 2;
  }
  return expectedStops(day).sort((a, b) => rankOf(a) - rankOf(b));
}

function isOutOfTurn(day, task) {
  const round = day.roundOf(task);
  if (round) return round.stops.find(isOpenStop)?.taskId !== task.id;
  return expectedStops(day).some((other) => day.roundOf(other) || opensAt(other) < opensAt(task));
}

const isDoneEarly = (day, task) =>
  isStarted(task) &&
  opensAt(task) - day.nowMs > LONGEST_WAIT_OUT_OF_TURN_MS &&
  (!day.isByToday(task.windowStart) || isOutOfTurn(day, task));

/** Once a day's first round is due, its driver is taken to have the goods: tracking may have begun after loading. */
function goesToStart(day, round, isNext) {
  if (!round.stops.every(isOpenStop) || hasBegun(day, round)) return false;
  const { row, nowMs, lastFinishMs } = day;
  return !isNext || !row || nowMs < Date.parse(round.startAt) || nowMs - lastFinishMs < LOG_SPAN_MS;
}

function isYetToSetOut(day) {
  const [next] = expectedStops(day);
  const round = next && day.roundOf(next);
  return round && isUnseenSinceSent(next, day.row) && !hasStartedAStop(day, round);
}

/** With no position: their last stop, or else where the round began, from which whoever takes it over has to come. */
function presumedPlace({ visited, depot }, round) {
  const isTakenOver = round && !round.stops.every(isOpenStop);
  return visited.findLast((task) => !task.erasedAt) ?? (isTakenOver ? (round.start ?? depot) : undefined);
}

/**
 * The calls ahead, each `{to, from?, task?, opensAt?}`: stops, the start of a round not yet begun, and the end of
 * the last. With no `from` there is no drive. A driver who has yet to report or to start sets out as their round
 * plans it, and one who has fallen silent has no calls.
 */
export function itineraryOf(day) {
  const { row, nowMs, roundOf } = day;
  if (row && !isReporting(row, nowMs))
    return isYetToSetOut(day) ? itineraryOf({ ...day, row: undefined }) : [];
  const stops = asDriven(day);
  const rounds = stops.map(roundOf);
  const calls = stops.flatMap((task, index) => {
    const round = rounds[index];
    const call = { to: task, task, opensAt: isDoneEarly(day, task) ? undefined : opensAt(task) };
    return round && rounds.indexOf(round) === index && goesToStart(day, round, index === 0)
      ? [{ to: round.start ?? task, opensAt: Date.parse(round.startAt) }, call]
      : [call];
  });
  if (rounds.at(-1)?.end) calls.push({ to: rounds.at(-1).end });

  const isOnSite = calls[0]?.task && presence(calls[0].task, row, nowMs) === 'on_site';
  const origin = isOnSite ? undefined : (row ?? presumedPlace(day, rounds[0]));
  return calls.map((call, index) => {
    const from = calls[index - 1]?.to ?? origin;
    return from && from !== call.to ? { ...call, from } : call;
  });
}
