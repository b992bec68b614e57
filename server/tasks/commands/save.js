import { toIso, toMs } from '../../clock.js';
import { newId } from '../../db/ids.js';
import { writeEvent, writeTask } from '../rows.js';

/** A driver's ISO `at`, held between their previous status change in this attempt (or its start) and now. */
export function clampAt(task, at, now) {
  const earliest = toMs(task.startedAt ?? task.acceptedAt ?? task.sentAt ?? task.createdAt);
  return toIso(Math.max(earliest, Math.min(toMs(at) ?? now, now)));
}

/** The driver who sent a Pod or a LateRecord, as the actor of an event. */
export const authorOf = ({ driverId, driverName }) => ({ id: driverId, displayName: driverName });

/**
 * Stores `after` in place of `before` (null for a new task), raises `revision` and tells every socket.
 * Each of `events`, `{type, actor?, note?, recipientName?, at?, attempt?}`, becomes a TaskEvent. Gives the stored Task.
 */
export async function saveTask(trx, before, after, ...events) {
  const nowMs = trx.now();
  const now = toIso(nowMs);
  const task = { ...after, revision: (before?.revision ?? 0) + 1, updatedAt: now };
  if (task.attempt > (before?.attempt ?? 0)) task.sentAt = now;
  for (const { type, actor, note, recipientName, at, attempt = task.attempt } of events) {
    task.lastEvent = {
      id: newId(),
      taskId: task.id,
      taskTitle: task.title,
      attempt,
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
