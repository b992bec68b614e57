// A late record is a rejection, failure report or cost that the task would no longer take when it arrived. It waits on
// the task for a dispatcher, as a late proof does.
import { formatMoney, hasOneCurrency } from '../money.js';
import { REVIEW_REASON_LABELS, reviewReason, STATE_LABELS } from '../proofs/review.js';
import { reasonText } from './reasons.js';
import { isOpen } from './statuses.js';

export const RECORD_KIND_LABELS = {
  rejection: 'Rejection',
  failure: 'Failure report',
  cost: 'Cost',
  cost_removal: 'Cost to remove',
};
export const RECORD_STATE_LABELS = { ...STATE_LABELS, replaced: 'Replaced' };
export const RECORD_REASON_LABELS = {
  ...REVIEW_REASON_LABELS,
  other_currency: 'The task’s costs were in another currency',
  refused: 'The task would not take it at first',
};

export const lateRecordsOf = (task) => task.lateRecords ?? [];
export const recordsInReview = (task) => lateRecordsOf(task).filter(({ state }) => state === 'review');

export const describeCost = (cost) => `${cost.label}, ${formatMoney(cost)}`;
export const describeRecord = ({ cost, reason, note }) =>
  cost ? describeCost(cost) : reasonText(reason, note);

export const otherCosts = (task, cost) => task.costs.filter(({ id }) => id !== cost?.id);

export const needsConverting = (task, { kind, cost }) =>
  kind === 'cost' && !hasOneCurrency([...otherCosts(task, cost), cost]);

/** Accepting a failure report ends the task only if its author is still on that attempt. */
export const wouldFailTask = (task, { kind, driverId, attempt }) =>
  kind === 'failure' && isOpen(task) && task.assigneeId === driverId && task.attempt === attempt;

export function recordReviewReason(task, record) {
  if (needsConverting(task, record)) return 'other_currency';
  return reviewReason(task, { ...task, attempt: record.attempt }, record.driverId) ?? 'refused';
}
