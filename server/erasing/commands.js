import { canBeErased, isDueForErasing } from '../../domain/erasing/rules.js';
import { fieldRefusal, Refusal } from '../../domain/errors.js';
import { lockOrg } from '../accounts/orgs.js';
import { ADMINS, assertRole } from '../http/access.js';
import { addJob } from '../jobs/commands.js';
import { readTasks } from '../planning/queries.js';
import { editRounds } from '../rounds/edits.js';
import { eraseLockedTask, lockTask } from '../tasks/commands.js';
import { readable } from '../tasks/guards.js';
import { HOLDERS } from './holders.js';
import { noteLeftovers } from './leftovers.js';
import { ERASURE_JOB, findErasure, keptFrom } from './queries.js';

/**
 * Erases those of the tasks that `isChosen(task, org)`, and gives all of them as they then are. An organisation's
 * erasures take turns, so that of two tasks at one address the last sees that the other has gone.
 */
async function eraseChosen(trx, actor, { orgId, taskIds }, isChosen) {
  const org = await lockOrg(trx, orgId);
  const [erased, others] = [[], []];
  await editRounds(trx, async () => {
    for (const id of taskIds) {
      const task = await lockTask(trx, id);
      if (!isChosen(task, org)) {
        others.push(task);
        continue;
      }
      erased.push(await eraseLockedTask(trx, actor, task));
      for (const clear of HOLDERS) await clear(trx, erased.at(-1));
    }
  });
  const tasks = erased.map(({ task }) => task);
  if (tasks.length > 0) {
    await noteLeftovers(trx, tasks);
    trx.publish('customers.erased', {
      pins: erased.flatMap(({ copies }) => copies.map(({ lat, lng }) => ({ lat, lng }))),
      driverIds: erased.flatMap(({ driverIds }) => driverIds),
    });
  }
  return [...tasks, ...others];
}

/** A second time it changes nothing. */
export async function eraseTask(trx, actor, { taskId }) {
  assertRole(actor, ADMINS);
  const chosen = { orgId: actor.orgId, taskIds: [taskId] };
  const [{ erasedAt }] = await eraseChosen(trx, actor, chosen, (task) => canBeErased(readable(actor, task)));
  if (!erasedAt)
    throw new Refusal(
      'invalid_transition',
      'Only a finished task can be erased. Let it finish, or withdraw it first.',
    );
  return {};
}

export async function startErasure(trx, actor, input) {
  assertRole(actor, ADMINS);
  const { id, orgId, role, displayName } = actor;
  const taskIds = [...new Set(input.taskIds)];
  if ((await readTasks(trx, orgId, taskIds)).length < taskIds.length)
    throw fieldRefusal('taskIds', 'Choose among your tasks.');
  const job = { kind: ERASURE_JOB, orgId, input: { taskIds, actor: { id, orgId, role, displayName } } };
  return findErasure(trx, actor, await addJob(trx, job));
}

/** One that has gone out again since it was chosen is left alone. */
export const eraseFinished = (trx, actor, { taskIds }) =>
  eraseChosen(trx, actor, { orgId: actor.orgId, taskIds }, canBeErased);

/** It has no principal, and goes by the period as it is now: an admin may just have made it longer. */
export const eraseOld = (trx, { nowMs, ...chosen }) =>
  eraseChosen(trx, null, chosen, (task, org) =>
    isDueForErasing(task, keptFrom(org.customerRetentionDays, nowMs)),
  );
