import { canReadTask } from '../../domain/accounts/access.js';
import { expire, EXPIRY_GRACE_MS, isDueToExpire, release } from '../../domain/tasks/transitions.js';
import { MINUTE, toIso, toMs } from '../clock.js';
import { newId } from '../db/ids.js';
import { locked, prepared } from '../db/queries.js';
import { keepHistoryIndexed } from './history/indexer.js';
import { readLockedTask, readTask, toTask, writeEvent, writeTask } from './rows.js';

const EXPIRY_BATCH = 200;

const dueTasks = prepared((db, $) =>
  db.selectFrom('tasks').select('id').where('expiresAt', '<', $.now).orderBy('expiresAt').limit(EXPIRY_BATCH),
);

/** The drivers who may read a task, as an audience of the hub. */
const driversOf = (task) => ({
  userId: task.takenBack ? null : task.assigneeId,
  groupId: task.status === 'offered' ? task.groupId : null,
});

function relayToSockets({ bus, hub }) {
  bus.on('task.changed', ({ task, before }) => {
    const readers = hub.audience({ orgId: task.orgId, dispatchers: true, ...driversOf(task) });
    hub.sendTo(readers, 'task.updated', task);
    if (!before) return;
    const former = [...hub.audience(driversOf(before))].filter(({ user }) => !canReadTask(user, task));
    hub.sendTo(former, 'task.updated', { id: task.id, revision: task.revision, removed: true });
  });
}

/** `app.tasks`: every change to a task is `lock`, a function of domain/tasks/transitions.js, then `save`. */
export function createTaskStore(app) {
  const { clock } = app;
  relayToSockets(app);
  keepHistoryIndexed(app);

  /**
   * Stores `after` in place of `before` (null for a new task), raises `revision` and tells every socket.
   * Each of `events`, `{type, actor?, note?, recipientName?, at?}`, becomes a TaskEvent. Gives the stored Task.
   */
  async function save(trx, before, after, ...events) {
    const nowMs = clock.now();
    const now = toIso(nowMs);
    const task = { ...after, revision: (before?.revision ?? 0) + 1, updatedAt: now };
    if (task.attempt > (before?.attempt ?? 0)) task.sentAt = now;
    for (const { type, actor, note, recipientName, at } of events) {
      task.lastEvent = {
        id: newId(),
        taskId: task.id,
        taskTitle: task.title,
        attempt: task.attempt,
        type,
        actorId: actor?.id ?? null,
        actorName: actor?.displayName ?? null,
        ...(recipientName && { recipientName }),
        note: note ?? null,
        at: at ?? now,
        receivedAt: now,
      };
      await writeEvent(trx, task.orgId, task.lastEvent);
    }
    await writeTask(trx, before, task, nowMs);
    trx.publish('task.changed', {
      task,
      before: before && {
        status: before.status,
        assigneeId: before.assigneeId,
        groupId: before.groupId,
        attempt: before.attempt,
        takenBack: before.takenBack,
      },
      event: events.length > 0 ? task.lastEvent : null,
    });
    return task;
  }

  /** The Task, of any organisation, locked until the commit and expired if it is due; or undefined. */
  async function lock(trx, id) {
    const task = await readLockedTask(trx, id);
    if (!task || !isDueToExpire(task, clock.now())) return task;
    const at = toIso(Math.max(toMs(task.windowEnd) + EXPIRY_GRACE_MS, toMs(task.lastEvent.receivedAt)));
    return save(trx, task, expire(task, { at }), { type: 'expired', at });
  }

  /** Call before reading many tasks: expiry must not wait for the timer. */
  async function expireDue() {
    const { rows } = await dueTasks(app.db, { now: clock.now() });
    await Promise.all(rows.map(({ id }) => app.write((trx) => lock(trx, id))));
    if (rows.length === EXPIRY_BATCH) await expireDue();
  }
  app.every(MINUTE, expireDue);

  return {
    save,
    lock,
    expireDue,

    /** The Task, of any organisation, as it is now; or undefined. Not for use inside a write. */
    async find(id) {
      const task = await readTask(app.db, id);
      return task && isDueToExpire(task, clock.now()) ? app.write((trx) => lock(trx, id)) : task;
    },

    /** A driver's ISO `at`, held between their previous status change in this attempt (or its start) and now. */
    clampAt(task, at) {
      const now = clock.now();
      const earliest = toMs(task.startedAt ?? task.acceptedAt ?? task.sentAt ?? task.createdAt);
      return toIso(Math.max(earliest, Math.min(toMs(at) ?? now, now)));
    },

    /** Returns the open tasks that `narrow(query)` picks to the dispatchers, as drafts that need action. */
    async release(trx, narrow, { actor, note }) {
      const rows = await locked(trx, narrow(trx.selectFrom('tasks').select('task'))).execute();
      for (const task of rows.map(toTask))
        await save(trx, task, release(task), { type: 'released', actor, note });
    },
  };
}
