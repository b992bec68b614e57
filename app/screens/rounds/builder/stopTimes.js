import { isFinished } from '../../../../domain/tasks/statuses.js';
import { VISITED_STATUSES } from '../../../../domain/tracking/progress.js';
import { lateByMs } from '../../../../domain/tracking/punctuality.js';

const MINUTE_MS = 60_000;

function arrivalOf(stop, estimate) {
  if (stop.arrivedAt) return { source: 'seen', at: stop.arrivedAt };
  if (VISITED_STATUSES.includes(stop.status)) return { source: 'seen', at: stop.finishedAt };
  return estimate?.eta
    ? { source: 'estimate', at: estimate.eta }
    : { source: 'plan', at: stop.arriveAt ?? stop.windowStart };
}

/**
 * When a stop, or a task outside a round, was or will be reached: `atMs`, whose `source` is `seen`, `estimate` or
 * `plan`. It is at the door `fromMs` to `toMs`, and `lateMs` is by how much it misses its window.
 */
export function timesOf(stop, estimates, nowMs) {
  const { status, windowStart, windowEnd, finishedAt, arrivedAt } = stop;
  // An estimate is of the task's attempt that is out now, which a draft's stop and a finished one are not.
  const estimate = status === 'draft' || isFinished(stop) ? null : estimates.get(stop.id);
  const { source, at } = arrivalOf(stop, estimate);
  const atMs = Date.parse(at);
  const lateMs = Math.max(atMs - Date.parse(windowEnd), lateByMs(stop, nowMs) ?? 0);
  const doorMs = stop.serviceMinutes * MINUTE_MS;
  if (VISITED_STATUSES.includes(status))
    return { source, atMs, lateMs, fromMs: arrivedAt ? atMs : atMs - doorMs, toMs: Date.parse(finishedAt) };
  const fromMs = arrivedAt ? atMs : Math.max(atMs, Date.parse(windowStart));
  return {
    source,
    atMs,
    lateMs,
    fromMs,
    toMs: estimate?.leaveAt ? Date.parse(estimate.leaveAt) : fromMs + doorMs,
  };
}
