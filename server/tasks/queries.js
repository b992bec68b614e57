import { canReadEvidence, canReadTask, isDispatcher } from '../../domain/accounts/access.js';
import { lateRecordsOf } from '../../domain/tasks/lateRecords.js';
import { isDueToExpire } from '../../domain/tasks/transitions.js';
import { toMs } from '../clock.js';
import { BY_ID, page } from '../db/paging.js';
import { found } from '../http/errors.js';
import { lockTask } from './commands.js';
import { readable } from './guards.js';
import { assignmentsOf, readTask, toEvent, toTask } from './rows.js';
import { OFFER_EVENTS, taskView } from './views.js';

const OLDEST_FIRST = { keys: { at: 'number', id: 'string' }, direction: 'asc' };
const NEWEST_FIRST = { ...OLDEST_FIRST, direction: 'desc' };
const LAST_RECEIVED_FIRST = { ...BY_ID, direction: 'desc' };

/** The stored Task, of any organisation, as it is now; or undefined. Not for use inside a write. */
export async function findTask({ db, clock, tryWrite }, id) {
  const task = await readTask(db, id);
  if (!task || !isDueToExpire(task, clock.now())) return task;
  return (await tryWrite((trx) => lockTask(trx, id))) ?? task;
}

/** The user's view of the task now, or at the end of one attempt. A driver keeps only the attempts that they finished. */
export async function visibleTask(app, user, id, { attempt }) {
  const task = found(await findTask(app, id));
  if (attempt === undefined) return taskView(user, readable(user, task));
  const ended = (await assignmentsOf(app.db, task.id))
    .filter((row) => row.attempt === attempt && row.task && (row.finishedAt || isDispatcher(user)))
    .map(toTask)
    .find((atEnd) => canReadTask(user, atEnd));
  return taskView(user, ended ?? readable(user, task.attempt === attempt && task));
}

export async function listEvents(app, user, taskId, query) {
  const task = await visibleTask(app, user, taskId, query);
  const events = app.db
    .selectFrom('task_events')
    .selectAll()
    .where('taskId', '=', task.id)
    .$if(!canReadEvidence(user, task), (all) =>
      all.where('attempt', '=', task.attempt).where('type', 'in', OFFER_EVENTS),
    )
    .$if(query.attempt !== undefined, (all) =>
      all
        .where('attempt', 'in', [task.attempt, task.provenAttempt ?? task.attempt])
        .where('at', '<=', toMs(task.updatedAt)),
    );
  return page(events, query, OLDEST_FIRST, toEvent);
}

/** All of them for a dispatcher, and their own for a driver, who may have lost the task. */
export async function listLateRecords(app, user, taskId) {
  const task = found(await findTask(app, taskId));
  const own = lateRecordsOf(task).filter(({ driverId }) => driverId === user.id);
  if (own.length === 0) readable(user, task);
  return { items: isDispatcher(user) ? lateRecordsOf(task) : own, next: null };
}

export function listActivity(db, user, query) {
  const { actorId, from, to } = query;
  const events = db
    .selectFrom('task_events')
    .selectAll()
    .where('orgId', '=', user.orgId)
    .$if(Boolean(actorId), (all) => all.where('actorId', '=', actorId))
    .$if(Boolean(from), (all) => all.where('at', '>=', toMs(from)))
    .$if(Boolean(to), (all) => all.where('at', '<=', toMs(to)));
  return page(events, query, actorId || from || to ? NEWEST_FIRST : LAST_RECEIVED_FIRST, toEvent);
}
