import { distanceM } from '../places/distance.js';

const WORST_ACCURACY_M = 100;
export const TOP_SPEED_KMH = 250;
// Two fixes a moment apart imply any speed at all from noise alone.
const NOISE_M = 30;
const LONGEST_EXCURSION_MS = 10 * 60_000;
const COLD_START_MS = 3 * 60_000;

export const NO_BELIEF = { fix: null, suspect: null };

// A receiver that has no position may give 0,0, with any accuracy.
export const isAccurate = (fix) =>
  (fix.accuracyM ?? 0) <= WORST_ACCURACY_M && (fix.lat !== 0 || fix.lng !== 0);

export const speedKmhBetween = (from, to) => (distanceM(from, to) / (to.at - from.at)) * 3600;

export const canReach = (from, to) =>
  speedKmhBetween(from, to) <= TOP_SPEED_KMH || distanceM(from, to) <= NOISE_M;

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

/** Whether `run`, which lies between two jumps, only led away from `before` and back to `after`. */
const isExcursion = (before, run, after) =>
  after.at - run[0].at <= LONGEST_EXCURSION_MS &&
  canReach(before, after) &&
  distanceM(before, after) < Math.min(distanceM(before, run[0]), distanceM(run.at(-1), after));

/** Whether a run ends with the first fix after a silence, which a receiver may give from memory or from a mast. */
const endsCold = (run) => run.at(-1).at - (run.at(-2)?.at ?? -Infinity) > COLD_START_MS;

/** The believable ones among fixes in time order. Hindsight also drops wrong fixes that confirmed each other. */
export function believable(fixes) {
  const runs = [];
  let belief = NO_BELIEF;
  for (const next of fixes) {
    belief = judge(belief, next);
    for (const fix of belief.believed) {
      const [earlier, run] = [runs.at(-2), runs.at(-1)];
      if (!run || !canReach(run.at(-1), fix)) {
        if (earlier && isExcursion(earlier.at(-1), run, fix)) runs.pop();
        else runs.push([]);
      }
      runs.at(-1).push(fix);
    }
  }
  return runs.flatMap((run) => (run !== runs.at(-1) && endsCold(run) ? run.slice(0, -1) : run));
}
