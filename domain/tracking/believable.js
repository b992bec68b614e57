import { distanceM } from '../places/distance.js';

const WORST_ACCURACY_M = 100;
export const TOP_SPEED_KMH = 250;
// Two fixes a moment apart imply any speed at all from noise alone.
const NOISE_M = 30;

export const NO_BELIEF = { fix: null, suspect: null };

export const isAccurate = (fix) => (fix.accuracyM ?? 0) <= WORST_ACCURACY_M;

export const speedKmhBetween = (from, to) => (distanceM(from, to) / (to.at - from.at)) * 3600;

const canReach = (from, to) => speedKmhBetween(from, to) <= TOP_SPEED_KMH || distanceM(from, to) <= NOISE_M;

const confirms = ({ fix, suspect }, next) =>
  canReach(suspect, next) && distanceM(suspect, next) < distanceM(fix, next);

/**
 * The one rule behind the live marker, the trail and arrivals. A belief holds the newest believed `fix`
 * and, after an impossible jump, the `suspect` that waits for the next fix to confirm it.
 * Returns the belief after `next`, and in `believed` the fixes that it came to believe, oldest first.
 */
export function judge(belief, next) {
  const { fix, suspect } = belief;
  if (!isAccurate(next) || (fix && next.at <= fix.at) || next.at === suspect?.at) {
    return { fix, suspect, believed: [] };
  }
  if (suspect && next.at < suspect.at) {
    const before = judge({ fix, suspect: null }, next);
    const after = judge(before, suspect);
    return { ...after, believed: [...before.believed, ...after.believed] };
  }
  if (suspect && confirms(belief, next)) return { fix: next, suspect: null, believed: [suspect, next] };
  if (!fix || canReach(fix, next)) return { fix: next, suspect: null, believed: [next] };
  return { fix, suspect: next, believed: [] };
}

/** The believable ones among fixes in time order. */
export function believable(fixes) {
  const kept = [];
  let belief = NO_BELIEF;
  for (const fix of fixes) {
    belief = judge(belief, fix);
    kept.push(...belief.believed);
  }
  return kept;
}
