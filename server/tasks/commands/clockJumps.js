// Like expiry, these changes have no principal.
import { expiredTooSoon, restore } from '../../../domain/tasks/transitions.js';
import { toIso } from '../../clock.js';
import { readLockedTask } from '../rows.js';
import { storeTask } from './store.js';

const RESTORED = { type: 'restored', note: 'The server’s clock was set back to before it expired.' };

/** The row of the task's driver or group, unless they have gone since. */
const recipientOf = (trx, { assigneeId, groupId }) =>
  (assigneeId
    ? trx.selectFrom('users').where((eb) => eb.and({ id: assigneeId, role: 'driver', active: 1 }))
    : trx.selectFrom('groups').where('id', '=', groupId)
  )
    .select('id')
    .executeTakeFirst();

async function restoreTask(trx, expiry) {
  const task = await readLockedTask(trx, expiry.taskId);
  const comesBack = task.attempt === expiry.attempt && expiredTooSoon(task, trx.now());
  if (!comesBack || !(await recipientOf(trx, task))) return null;
  // In the timeline, the expiry goes after what came before it and ahead of the work that is to come.
  const { latest } = await trx
    .selectFrom('task_events')
    .select((eb) => eb.fn.max('at').as('latest'))
    .where('taskId', '=', task.id)
    .where('id', '!=', expiry.id)
    .executeTakeFirst();
  const at = Math.max(latest, trx.now());
  await trx.updateTable('task_events').set({ at }).where('id', '=', expiry.id).execute();
  // Storing the task writes its assignment anew, with no end and no entry in History.
  await trx
    .deleteFrom('assignments')
    .where('taskId', '=', task.id)
    .where('attempt', '=', task.attempt)
    .execute();
  return storeTask(trx, task, restore(task), { ...RESTORED, at: toIso(at) });
}

/**
 * Brings back the tasks that expired before their time, past `after`. Resolves to the ids of their drivers, whose
 * shifts the caller must have read afresh.
 */
export async function restoreTasks(trx, { after }) {
  const driverIds = [];
  // By organisation, so that the index of its events by time answers.
  for (const org of await trx.selectFrom('orgs').select('id').execute()) {
    const expiries = await trx
      .selectFrom('task_events')
      .select(['id', 'taskId', 'attempt'])
      .where('orgId', '=', org.id)
      .where('at', '>', after)
      .where('type', '=', 'expired')
      .execute();
    for (const expiry of expiries) driverIds.push((await restoreTask(trx, expiry))?.assigneeId);
  }
  return driverIds.filter(Boolean);
}
