import { bestOrder } from '../../domain/planning/bestOrder.js';
import { drivesBetween } from '../../domain/planning/problem.js';
import { solve } from '../../domain/planning/solve.js';

// A search that is cut short has yet to settle, so it hurries through the rest of its course.
const SETTLE_MS = 300;
const SEARCHES = { solve, bestOrder };

const now = () => performance.timeOrigin + performance.now();

/** Searches for `ms`, or until `latestAt` if that is sooner. The server sets `stopFlag[0]` to cut it short. */
export default function search({
  kind,
  problem: { places, roadMs, ...problem },
  from,
  ms,
  latestAt,
  stopFlag,
}) {
  const drives = drivesBetween(places, roadMs);
  let since = { at: now(), share: 0 };
  let endAt = Math.min(since.at + ms, latestAt);

  function spent() {
    const at = now();
    const share = at >= endAt ? 1 : since.share + ((1 - since.share) * (at - since.at)) / (endAt - since.at);
    if (endAt > at + SETTLE_MS && stopFlag && Atomics.load(stopFlag, 0)) {
      since = { at, share };
      endAt = at + SETTLE_MS;
    }
    return share;
  }
  return SEARCHES[kind]({ ...problem, drives }, { spent, from });
}
