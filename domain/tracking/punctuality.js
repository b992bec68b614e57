import { isActive, isOpen } from '../tasks/statuses.js';
import { canEstimate } from './eta.js';
import { silenceReason } from './freshness.js';

export const ESTIMATE_MARGIN_MS = 5 * 60_000;
// With no estimate to go by, this leaves a dispatcher time to ring the driver or send another.
const BLIND_MARGIN_MS = 15 * 60_000;

/** When the driver captured a task's proof or its failure; null if they did neither. */
const doneAt = ({ status, finishedAt }) =>
  status === 'completed' || status === 'failed' ? finishedAt : null;

/**
 * The one on-time rule: arrived by `windowEnd` or, with no arrival, done by then. Gives how late in ms, which is 0
 * on time and grows while an open task waits; or null if the task ended without a visit.
 */
export function lateByMs(task, nowMs) {
  const reachedAt = task.arrivedAt ?? doneAt(task);
  if (!reachedAt && !isOpen(task)) return null;
  return Math.max(0, (reachedAt ? Date.parse(reachedAt) : nowMs) - Date.parse(task.windowEnd));
}

/** Why a task that is not yet late may be: `not_accepted`, `estimate`, a key of SILENCE_LABELS; or null. */
export function riskOf(task, row, nowMs, eta) {
  const windowEnd = Date.parse(task.windowEnd);
  if (!isOpen(task) || task.arrivedAt || nowMs > windowEnd) return null;
  if (eta && Date.parse(eta) > windowEnd - ESTIMATE_MARGIN_MS && canEstimate(task, row, nowMs))
    return 'estimate';
  if (nowMs < windowEnd - BLIND_MARGIN_MS) return null;
  if (!isActive(task)) return 'not_accepted';
  return row ? silenceReason(row, nowMs) : null;
}

/** How an open task stands, given its driver's position row and its `eta` if it has one: `late`, `at_risk` or null. */
export function punctuality(task, row, nowMs, eta) {
  if (!isOpen(task)) return null;
  if (lateByMs(task, nowMs) > 0) return 'late';
  return riskOf(task, row, nowMs, eta) && 'at_risk';
}
