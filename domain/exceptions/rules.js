// What a dispatcher should look at in one driver's day. A finding's `key` makes it the same exception each time.
import { isStarted } from '../estimates/day.js';
import { expectedStops } from '../estimates/itinerary.js';
import { hasBegun, isNearby, mayBeStill, presentStay } from '../estimates/movements.js';
import { isActive } from '../tasks/statuses.js';
import { isReporting } from '../tracking/eta.js';
import { silenceReason, STALE_AFTER_MS } from '../tracking/freshness.js';
import { riskOf } from '../tracking/punctuality.js';

const MINUTE_MS = 60_000;
export const FAILED_STANDS_MS = 3 * 24 * 60 * MINUTE_MS;
const TO_ACCEPT_MS = 5 * MINUTE_MS;
const ACCEPTED_BEFORE_START_MS = 15 * MINUTE_MS;
const TO_BEGIN_MS = 10 * MINUTE_MS;
const TO_RELOAD_MS = 45 * MINUTE_MS;
const LONG_STOP_MS = 15 * MINUTE_MS;

const spellKey = (kind, { driverId }) => `${kind} ${driverId}`;

const aboutTask = (kind, { id, attempt, roundId }, at, reason = null) => ({
  kind,
  key: `${kind} ${id} ${attempt} ${at}`,
  reason,
  taskId: id,
  roundId,
  at,
});

const aboutDriver = (kind, day, at, reason = null) => ({
  kind,
  key: spellKey(kind, day),
  reason,
  roundId: day.stops.find((task) => task.roundId)?.roundId ?? null,
  at,
});

function ofWindow(day, task, { eta, risk, stale }, { stands, isGuess }) {
  if (task.arrivedAt) return null;
  if (risk === 'late') return aboutTask('late', task, task.windowEnd);
  if (!risk && (eta || !stale)) return null;
  const isUntaken =
    riskOf(task, day.row, day.nowMs) === 'not_accepted' && day.nowMs - Date.parse(task.sentAt) > TO_ACCEPT_MS;
  const found = aboutTask('will_miss', task, task.windowEnd);
  // It stands until the stop is safe by a margin, so an ETA that hovers around the window's end does not flicker.
  return isUntaken || (eta > task.windowEnd && !isGuess) || stands(found.key) ? found : null;
}

function ofRound(day, round) {
  const { nowMs, lastFinishMs, driverId } = day;
  const stops = day.stops.filter((task) => day.roundOf(task) === round);
  const accepted = stops.filter(isActive);
  const startMs = Date.parse(round.startAt);
  const waiting = (reason) => ({
    kind: 'round_waiting',
    key: `${reason} ${round.id} ${driverId} ${round.startAt}`,
    reason,
    roundId: round.id,
    at: round.startAt,
  });
  if (accepted.length === 0) {
    const sentMs = Math.min(...stops.map((task) => Date.parse(task.sentAt)));
    const dueMs = Math.max(startMs - ACCEPTED_BEFORE_START_MS, sentMs + TO_ACCEPT_MS);
    return nowMs >= dueMs ? waiting('not_accepted') : null;
  }
  const acceptedMs = Math.min(...accepted.map((task) => Date.parse(task.acceptedAt)));
  const dueMs = Math.max(Math.max(startMs, acceptedMs) + TO_BEGIN_MS, lastFinishMs + TO_RELOAD_MS);
  return nowMs >= dueMs && !day.stops.some(isStarted) && !hasBegun(day, round) ? waiting('not_begun') : null;
}

/** Whether the driver has something to do now, and is not just waiting for a round or a window. */
function hasWorkNow({ stops, roundOf, nowMs }) {
  const isDue = (task) => Date.parse(roundOf(task)?.startAt ?? task.windowStart) <= nowMs;
  return stops.some((task) => isStarted(task) || (isActive(task) && isDue(task)));
}

const seemsSilent = (day) => Boolean(day.row?.sharing) && !isReporting(day.row, day.nowMs) && hasWorkNow(day);

function ofSilence(day, { stands }) {
  if (!seemsSilent(day)) return null;
  const { row, nowMs, log } = day;
  // A shift that has just begun has had no time to report, whatever the phone said on the last one.
  const sinceMs = log?.shifts.at(-1)?.from ?? nowMs;
  if (!stands(spellKey('silent', day)) && nowMs - sinceMs <= STALE_AFTER_MS) return null;
  return aboutDriver('silent', day, row.at, silenceReason(row, nowMs));
}

function isAwayFromWork({ row, depot, stops, visited, roundOf }) {
  if (stops.some((task) => isStarted(task) && task.approximate)) return false;
  const ends = stops.flatMap((task) => [roundOf(task)?.start, roundOf(task)?.end]);
  return ![depot, ...stops, ...visited, ...new Set(ends)].some((place) => place && isNearby(place, row));
}

const mayHaveStopped = (day, stands) =>
  isReporting(day.row, day.nowMs) &&
  (mayBeStill(day.row) || stands(spellKey('stopped', day))) &&
  hasWorkNow(day) &&
  isAwayFromWork(day);

function ofLongStop(day, itemOf, { stands }) {
  const stay = mayHaveStopped(day, stands) && presentStay(day);
  if (!stay || stay.to - Math.max(stay.from, day.lastFinishMs) < LONG_STOP_MS) return null;
  const [next] = expectedStops(day);
  const round = day.roundOf(next);
  if (round && !hasBegun(day, round)) return null;
  const hasTimeToSpare = Date.parse(itemOf(next).eta) < Date.parse(next.windowStart) + LONG_STOP_MS;
  return hasTimeToSpare ? null : aboutDriver('stopped', day, new Date(stay.from).toISOString());
}

/** Whether `exceptionsOf` needs the day's `log`. `stands(key)` says whether an exception is already raised. */
export const exceptionsNeedLog = (day, stands) =>
  (seemsSilent(day) && !stands(spellKey('silent', day))) || mayHaveStopped(day, stands);

/**
 * Each `{kind, key, reason?, taskId?, roundId?, at?}` that holds now, given the day's estimates as `items`, which may
 * rest on a leg that `isGuess`, and the driver's `failures` that nobody has dealt with.
 */
export function exceptionsOf(day, { items, failures, ...known }) {
  const itemsById = new Map(items.map((item) => [item.taskId, item]));
  const itemOf = (task) => itemsById.get(task.id);
  const rounds = new Set(day.stops.map(day.roundOf).filter(Boolean));
  return [
    ...[...rounds].map((round) => ofRound(day, round)),
    ofSilence(day, known),
    ofLongStop(day, itemOf, known),
    ...[...day.stops, ...day.putOff].map((task) => ofWindow(day, task, itemOf(task), known)),
    ...failures.map((task) => aboutTask('failed', task, task.finishedAt, task.failReason)),
  ].filter(Boolean);
}
