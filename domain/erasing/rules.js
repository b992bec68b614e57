import { isFinished } from '../tasks/statuses.js';

/** A withdrawn draft is over too, and could otherwise never be erased. */
export const canBeErased = (task) => !task.erasedAt && (isFinished(task) || Boolean(task.withdrawnAt));

export const endedAtOf = (task) => task.finishedAt ?? task.withdrawnAt;

/** Age alone never erases a task that waits for a dispatcher, who may yet send it out again. */
export const isDueForErasing = (task, beforeMs) =>
  canBeErased(task) && !task.needsAction && Date.parse(endedAtOf(task)) < beforeMs;

export const erasedBy = ({ erasedByName }) => (erasedByName ? `by ${erasedByName}` : 'automatically');
