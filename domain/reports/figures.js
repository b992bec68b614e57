// What each attempt of a task adds to the reports.
import { isFinished } from '../tasks/statuses.js';
import { lateByMs } from '../tracking/punctuality.js';

const isCompleted = ({ status }) => status === 'completed';

/** The attempt that was driven. A late proof's completion has a number of its own. */
export const drivenAttempt = ({ provenAttempt, attempt }) => provenAttempt ?? attempt;

/** From the arrival to the proof or the failure report; null without an arrival. */
export const doorMsOf = ({ arrivedAt, finishedAt }) =>
  arrivedAt && finishedAt ? Math.max(0, Date.parse(finishedAt) - Date.parse(arrivedAt)) : null;

/** The office's cost counts on completion, and a driver's in the attempt that added it, even one that was taken back. */
function attemptOfCost(cost, attempts) {
  if (!cost.addedBy) return attempts.find(isCompleted);
  // Older costs do not name their attempt.
  const addedIt = (task) =>
    cost.attempt ? drivenAttempt(task) === cost.attempt : task.costs.some(({ id }) => id === cost.id);
  const candidates = attempts.filter((task) => task.assigneeId === cost.addedBy && addedIt(task));
  return candidates.find(isFinished) ?? candidates[0];
}

/** `attempts` are the task as each ended, oldest first. `costs` are the task's now, so that a correction counts. */
export const figuresOf = (attempts, costs) =>
  attempts.map((task) => ({
    lateMs: isFinished(task) ? lateByMs(task) : null,
    doorMs: doorMsOf(task),
    formId: isCompleted(task) ? task.formId : null,
    costs: costs.filter((cost) => attemptOfCost(cost, attempts) === task),
    stock: isCompleted(task) ? task.stock : [],
  }));
