import { canReadEvidence } from '../../domain/accounts/access.js';
import { found } from '../http/errors.js';
import { findTask } from '../tasks/queries.js';
import { readPod } from './queries.js';

/** A Pod and its task, for its author or a reader of the task's evidence. */
export async function readablePod(app, user, id) {
  const pod = found(await readPod(app.db, user.orgId, id));
  const task = await findTask(app, pod.taskId);
  found(canReadEvidence(user, task) || pod.driverId === user.id);
  return { pod, task };
}
