import { reasonText } from '../../../domain/tasks/reasons';

/** Why a task was not completed, or null. */
export function uncompletedReason(task) {
  if (task.status === 'expired') return 'Uncompleted: not started within 24 hours of its window';
  const reason = task.rejectReason ?? task.failReason;
  return reason ? reasonText(reason, task.reasonNote) : null;
}
