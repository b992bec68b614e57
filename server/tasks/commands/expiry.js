// Expiry is the one change with no principal: it happens to whichever task is due when somebody looks.
import { expire, EXPIRY_GRACE_MS, isDueToExpire } from '../../../domain/tasks/transitions.js';
import { toIso, toMs } from '../../clock.js';
import { prepared } from '../../db/queries.js';
import { readLockedTask } from '../rows.js';
import { saveTask } from './save.js';

const EXPIRY_BATCH = 200;

const dueTasks = prepared((db, $) =>
  db.selectFrom('tasks').select('id').where('expiresAt', '<', $.now).orderBy('expiresAt').limit(EXPIRY_BATCH),
);

/** The stored Task, of any organisation, locked until the commit and expired if it is due; or undefined. */
export async function lockTask(trx, id) {
  const task = await readLockedTask(trx, id);
  if (!task || !isDueToExpire(task, trx.now())) return task;
  const at = toIso(Math.max(toMs(task.windowEnd) + EXPIRY_GRACE_MS, toMs(task.lastEvent.receivedAt)));
  return saveTask(trx, task, expire(task, { at }), { type: 'expired', at });
}

/** Call before reading many tasks: expiry must not wait for the timer. While nothing can be written, they stay due. */
export async function expireDue(app) {
  const { rows } = await dueTasks(app.db, { now: app.clock.now() });
  const tasks = await Promise.all(rows.map(({ id }) => app.tryWrite((trx) => lockTask(trx, id))));
  if (rows.length === EXPIRY_BATCH && tasks.every(Boolean)) await expireDue(app);
}
