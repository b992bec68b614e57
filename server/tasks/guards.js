import { canReadTask } from '../../domain/accounts/access.js';
import { Refusal } from '../../domain/errors.js';
import { found } from '../http/errors.js';
import { taskView } from './views.js';

export const readable = (principal, task) => found(task && canReadTask(principal, task) && task);

/** The task, if the principal may read it. A change that names a `version` or an `attempt` must name its present one. */
export function changeable(principal, task, input) {
  readable(principal, task);
  const { version = task.version, attempt = task.attempt } = input;
  if (version !== task.version || attempt !== task.attempt)
    throw new Refusal('stale_version', undefined, { task: taskView(principal, task) });
  return task;
}
