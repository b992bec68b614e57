import { canReadTask } from '../../domain/accounts/access.js';
import { Refusal } from '../../domain/errors.js';
import { found } from '../http/errors.js';

export const readable = (user, task) => found(task && canReadTask(user, task) && task);

/** A write that names a `version` or an `attempt` must name the task's present one. */
export function assertCurrent(task, { version = task.version, attempt = task.attempt }) {
  if (version !== task.version || attempt !== task.attempt)
    throw new Refusal('stale_version', undefined, { task });
}
