import { asKeptFor } from '../../../domain/erasing/blanks.js';
import { toIso } from '../../clock.js';
import { newId } from '../../db/ids.js';
import { addDeliveries } from '../../integrations/webhooks/deliveries.js';
import { followInRounds } from '../../rounds/follow.js';
import { writeEvent, writeTask } from '../rows.js';
import { followInFigures } from './figures.js';

export const eventOf = (
  task,
  { type, actor, note, recipientName, fromPaper, at, attempt = task.attempt },
  now,
) => ({
  id: newId(),
  taskId: task.id,
  taskTitle: task.title,
  attempt,
  type,
  actorId: actor?.id ?? null,
  actorName: actor?.displayName ?? null,
  ...(recipientName && { recipientName }),
  ...(task.roundId && { roundId: task.roundId }),
  ...(fromPaper && { fromPaper }),
  note: note ?? null,
  at: at ?? now,
  receivedAt: now,
});

async function writeAndTell(trx, before, task, news) {
  await writeTask(trx, before, task, trx.now());
  await followInFigures(trx, before, task);
  trx.publish('task.changed', {
    task,
    before: before && {
      status: before.status,
      assigneeId: before.assigneeId,
      groupId: before.groupId,
      attempt: before.attempt,
      takenBack: before.takenBack,
    },
    ...news,
  });
  await followInRounds(trx, before, task);
  return task;
}

/** Notes which draft round a task is in. Its driver hears nothing of that. */
export const storeDraftRound = (trx, task, draftRoundId) =>
  writeAndTell(
    trx,
    task,
    { ...task, draftRoundId, revision: task.revision + 1 },
    { event: null, officeOnly: true },
  );

/**
 * Stores `after` in place of `before` (null for a new task), raises `revision` and tells every socket.
 * Each of `events`, `{type, actor?, note?, recipientName?, fromPaper?, at?, attempt?}`, becomes a TaskEvent. Gives the stored Task.
 */
export async function storeTask(trx, before, after, ...events) {
  const now = toIso(trx.now());
  const task = { ...asKeptFor(after, after), revision: (before?.revision ?? 0) + 1, updatedAt: now };
  if (task.attempt > (before?.attempt ?? 0) && !task.provenAttempt) task.sentAt = now;
  const forWebhooks = [];
  for (const event of events) {
    task.lastEvent = asKeptFor(task, eventOf(task, event, now));
    if (await writeEvent(trx, task.orgId, task.lastEvent)) forWebhooks.push(task.lastEvent);
  }
  if (forWebhooks.length > 0) await addDeliveries(trx, task, forWebhooks);
  return writeAndTell(trx, before, task, { event: events.length > 0 ? task.lastEvent : null });
}
