export const STATE_LABELS = {
  accepted: 'Accepted',
  review: 'Under review',
  set_aside: 'Set aside',
};

export const REVIEW_REASON_LABELS = {
  already_completed: 'The task was already completed',
  reassigned: 'The task had been reassigned',
  withdrawn: 'The task had been withdrawn',
  expired: 'The task had expired',
  not_in_progress: 'The task was not in progress',
  stock_edited: 'The stock was edited after the driver last saw it',
  signature_edited: 'The signature rule was edited after the driver last saw it',
  signature_lost: 'The signature could not be read on the driver’s device',
  answers_missing: 'The task’s form was not filled in',
  photo_lost: 'A photo that the form asks for could not be read on the driver’s device',
  form_edited: 'The task’s form was changed after the driver began',
};

const stockTerms = (task) =>
  task.stock
    .map((line) => JSON.stringify([line.id, line.sku, line.description, line.expectedQty]))
    .sort()
    .join();

/**
 * Why a proof cannot complete `task` by itself, or null when it can.
 * `seen` is the task as the driver had it at the door, in the attempt that the proof belongs to.
 */
export function reviewReason(task, seen, driverId) {
  if (task.status === 'completed') return 'already_completed';
  if (task.status === 'draft') return 'withdrawn';
  if (task.assigneeId !== driverId || task.attempt !== seen.attempt) return 'reassigned';
  if (task.status === 'expired') return 'expired';
  if (task.status !== 'in_progress') return 'not_in_progress';
  if (stockTerms(task) !== stockTerms(seen)) return 'stock_edited';
  if (task.requiresSignature !== seen.requiresSignature) return 'signature_edited';
  return null;
}
