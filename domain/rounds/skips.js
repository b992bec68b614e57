import { isFinished, isOpen } from '../tasks/statuses.js';
import { allows, EXPIRY_GRACE_MS } from '../tasks/transitions.js';

/** Why a round or a bulk change leaves a task out, as the API reports it. */
export const SKIPS = {
  taken: { code: 'already_taken', message: 'Another driver has taken it.' },
  finished: { code: 'invalid_transition', message: 'It is already finished.' },
  withdrawn: { code: 'invalid_transition', message: 'It was withdrawn.' },
  overdue: { code: 'invalid_transition', message: 'Its window ended more than a day ago.' },
};

export const isHeldBy = (task, driverId) => isOpen(task) && task.assigneeId === driverId;

export const isLongOverdue = (task, nowMs) => nowMs - Date.parse(task.windowEnd) > EXPIRY_GRACE_MS;

/** What a dispatcher knew of a task when they added it to a round. */
export const standingOf = (task) => ({
  holderId: isOpen(task) ? task.assigneeId : null,
  startedAt: task.startedAt,
  finishedAt: task.finishedAt,
  withdrawnAt: task.withdrawnAt,
});

/** The key in SKIPS if the task cannot go to this driver, or else null. `added` is its standing when it was added. */
export function whySkipped(task, { added = standingOf(task), driverId, nowMs }) {
  const isNews = (field) => task[field] && task[field] !== added[field];
  if (isHeldBy(task, driverId)) return null;
  if (!allows(task, 'sendOut') || (isFinished(task) && isNews('finishedAt'))) return 'finished';
  if (isNews('withdrawnAt')) return 'withdrawn';
  const { holderId } = standingOf(task);
  if (holderId && (holderId !== added.holderId || isNews('startedAt'))) return 'taken';
  return isLongOverdue(task, nowMs) ? 'overdue' : null;
}
