import { distanceM } from '../places/distance.js';
import { isAccurate } from './believable.js';
import { silenceReason } from './freshness.js';
import { believedFixes, CONTEXT_MS, splitWhere } from './log.js';
import { isFromClaimant, samePhone } from './phones.js';
import { covers } from './shift.js';

const SITE_RADIUS_M = 100;
export const DWELL_MS = 60_000;
// Wider than the way in, so that parking round the corner is not a departure.
const DEPARTURE_RADIUS_M = 250;
// A stay lasts a little past its last fix: a driver who has waited may start and fail a task between two.
const LINGER_MS = 60_000;
/** A stay may outlast its task, so fixes from this long after the end still count. */
export const AFTERMATH_MS = 10 * 60_000;

export const isAtSite = (task, fix) => !task.approximate && distanceM(task, fix) <= SITE_RADIUS_M;

/** The part of a driver's log that decides an attempt's arrival. */
export const evidenceSpan = ({ acceptedAt, endedAt }) => ({
  from: acceptedAt - CONTEXT_MS,
  to: (endedAt ?? Infinity) + AFTERMATH_MS,
});

/**
 * The believed fixes that place the driver. A phone that takes over unclaimed, and lay elsewhere when the other fell
 * silent, was left behind: it says nothing until it moves.
 */
function driversFixes(log) {
  const turns = splitWhere(believedFixes(log), (a, b) => !samePhone(a, b));
  return turns.flatMap((turn, index) => {
    const last = turns[index - 1]?.at(-1);
    const lay =
      last &&
      log.fixes.findLast((fix) => fix.phone === turn[0].phone && fix.at <= last.at && isAccurate(fix));
    const apart = (fix) => distanceM(lay, fix) > DEPARTURE_RADIUS_M;
    if (!lay || !apart(last)) return turn;
    const pickedUp = turn.findIndex((fix) => apart(fix) || isFromClaimant(fix, log.phoneEvents));
    return pickedUp < 0 ? [] : turn.slice(pickedUp);
  });
}

/** The stays at the site. A pause ends one, silence does not, and a proof captured there prolongs it. */
function staysAt(attempt, fixes, shifts) {
  const there = (place) => isAtSite(attempt, place);
  const pauses = shifts.map(({ to }) => to).filter((at) => at < (attempt.endedAt ?? Infinity));
  const nextPause = (fix) => pauses.find((at) => at >= fix.at) ?? Infinity;
  const runs = splitWhere(fixes, (a, b) => there(a) !== there(b) || nextPause(a) < b.at);
  return runs.flatMap((run, index) => {
    if (!there(run[0])) return [];
    const leftBy = Math.min(runs[index + 1]?.[0].at ?? Infinity, nextPause(run.at(-1)));
    const signs = [run.at(-1), ...attempt.proofs.filter((proof) => there(proof) && proof.at < leftBy)];
    return { from: run[0].at, to: Math.max(...signs.map(({ at }) => at)), leftBy };
  });
}

/**
 * When the first stay of a minute began during part of which the task was in progress; or null.
 * `attempt` is the task's place with `acceptedAt, startedAt?, endedAt?` and `proofs: [{lat, lng, at}]`, in epoch ms.
 */
export function findArrival(attempt, log) {
  const { acceptedAt, startedAt, endedAt } = attempt;
  if (startedAt === null) return null;
  const evidence = [evidenceSpan(attempt)];
  const fixes = driversFixes({ ...log, fixes: log.fixes.filter(({ at }) => covers(evidence, at)) }).filter(
    ({ at }) => at >= acceptedAt,
  );
  const counts = ({ from, to, leftBy }) =>
    to - from >= DWELL_MS && from <= (endedAt ?? Infinity) && startedAt < Math.min(leftBy, to + LINGER_MS);
  return staysAt(attempt, fixes, log.shifts).find(counts)?.from ?? null;
}

/** What a position row says of a driver who has arrived: `on_site`, `left` or `unknown`. Null before an arrival. */
export function presence(task, row, nowMs) {
  if (!task.arrivedAt) return null;
  if (row?.at && distanceM(task, row) > DEPARTURE_RADIUS_M) return 'left';
  return row && !silenceReason(row, nowMs) ? 'on_site' : 'unknown';
}
