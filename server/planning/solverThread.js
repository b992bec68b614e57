import { bestOrder } from '../../domain/planning/bestOrder.js';
import { drivesBetween } from '../../domain/planning/problem.js';
import { solve } from '../../domain/planning/solve.js';

// A search that is cut short has yet to settle, so it hurries through the rest of its course.
const SETTLE_MS = 300;
// However long the setting up took, the search has this share of its time.
const LEAST_SHARE = 0.75;
const SEARCHES = { solve, bestOrder };

/** Searches for `ms`, or until `dueAt` if that is sooner. The server sets `stopFlag[0]` to cut it short. */
export default function search({
  kind,
  problem: { places, roadMs, ...problem },
  from,
  ms,
  dueAt = Infinity,
  stopFlag,
}) {
  const drives = drivesBetween(places, roadMs);
  let since = { at: performance.now(), share: 0 };
  let endAt = since.at + Math.min(ms, Math.max(LEAST_SHARE * ms, dueAt - Date.now()));

  function spent() {
    const at = performance.now();
    const share = at >= endAt ? 1 : since.share + ((1 - since.share) * (at - since.at)) / (endAt - since.at);
    if (endAt > at + SETTLE_MS && stopFlag && Atomics.load(stopFlag, 0)) {
      since = { at, share };
      endAt = at + SETTLE_MS;
    }
    return share;
  }
  return SEARCHES[kind]({ ...problem, drives }, { spent, from });
}
