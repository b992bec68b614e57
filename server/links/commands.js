import { canReadEvidence } from '../../domain/accounts/access.js';
import { Refusal } from '../../domain/errors.js';
import { isTooOldForLink, LINK_DAYS } from '../../domain/links/life.js';
import { assertRole, DISPATCHERS } from '../http/access.js';
import { found } from '../http/errors.js';
import { lockTask } from '../tasks/commands.js';
import { endLinks } from './ending.js';
import { FIRST_SALT, saltOf } from './queries.js';

// Not for a driver to whom it is only offered: the link would go on to show them another's proof.
async function linkableTask(trx, principal, taskId) {
  const task = await lockTask(trx, taskId);
  return found(task && canReadEvidence(principal, task) && task);
}

/** Gives what `app.links.linkOf` makes the task's link from. */
export async function makeLink(trx, principal, { taskId }) {
  const task = await linkableTask(trx, principal, taskId);
  const salt = await saltOf(trx, task.id);
  if (salt === null) throw new Refusal('invalid_transition', 'This task’s customer was erased.');
  if (isTooOldForLink(task, trx.now())) {
    throw new Refusal(
      'invalid_transition',
      `A link ends ${LINK_DAYS} days after its task, and this one is older.`,
    );
  }
  if (salt !== FIRST_SALT)
    await trx.updateTable('ended_links').set({ remade: 1 }).where('id', '=', task.id).execute();
  return { taskId: task.id, salt };
}

export async function revokeLinks(trx, principal, { taskId }) {
  assertRole(principal, DISPATCHERS);
  await endLinks(trx, (await linkableTask(trx, principal, taskId)).id);
  return {};
}
