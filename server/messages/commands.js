import { canReadTask } from '../../domain/accounts/access.js';
import { ERASED } from '../../domain/erasing/blanks.js';
import { fieldRefusal } from '../../domain/errors.js';
import { isOnShift } from '../../domain/tracking/shift.js';
import { lockUser, toUser } from '../accounts/users.js';
import { notAfter } from '../clock.js';
import { newId } from '../db/ids.js';
import { discardUploads } from '../erasing/leftovers.js';
import { lockGroup } from '../fleet/queries.js';
import { assertRole, DISPATCHERS } from '../http/access.js';
import { attachMedia } from '../media/attachments.js';
import { announce } from '../realtime/hub.js';
import { assignmentsOf, readLockedTask, toTask } from '../tasks/rows.js';
import { readOpenShifts } from '../tracking/shifts.js';
import { threadOwner, toMessage } from './queries.js';

/** Adds a message to a driver's thread. `sender` is a User, and `task` an optional Task to link. */
export async function postMessage(
  trx,
  { sender, threadId, text, task = null, photoKey = null, clientId = null, at },
) {
  const { orgId } = sender;
  const { messageCount } = await lockUser(trx, orgId, threadId);
  const sentAt = trx.now();
  const row = {
    id: newId(),
    orgId,
    threadId,
    position: messageCount + 1,
    senderId: sender.id,
    senderName: sender.displayName,
    senderRole: sender.role,
    text,
    photoKey,
    taskId: task?.id ?? null,
    taskTitle: task?.title ?? null,
    clientId,
    writtenAt: notAfter(at, sentAt),
    sentAt,
    readAt: null,
  };
  await trx.insertInto('messages').values(row).execute();
  await trx
    .updateTable('users')
    .set({ messageCount: row.position, lastMessageAt: row.sentAt })
    .where('id', '=', threadId)
    .execute();
  const message = toMessage(row);
  announce(trx, { orgId, userId: threadId, dispatchers: true }, 'message.new', message);
  return message;
}

/** A message written offline may link a task that its driver has since lost. */
async function linkedTask(trx, user, task) {
  if (task && canReadTask(user, task)) return task;
  const held = task && (await assignmentsOf(trx, task.id)).find((row) => row.driverId === user.id);
  if (!held) throw fieldRefusal('taskId', 'Choose one of your tasks.');
  return toTask(held);
}

export async function sendMessage(trx, user, { threadId, text, photoKey, taskId, clientId, at }) {
  // Locked, so that it is not erased meanwhile; and before the thread, as a task's own commands do it.
  const stored = taskId && (await readLockedTask(trx, taskId));
  threadOwner(user, await lockUser(trx, user.orgId, threadId));
  const task = taskId ? await linkedTask(trx, user, stored) : null;
  if (task?.erasedAt) {
    if (photoKey) await discardUploads(trx, { actor: user, keys: [photoKey], task });
    return postMessage(trx, { sender: user, threadId, text: ERASED, task, clientId, at });
  }
  if (photoKey) await attachMedia(trx, { actor: user, keys: [photoKey], threadId });
  return postMessage(trx, { sender: user, threadId, text, task, photoKey, clientId, at });
}

async function driverIdsAmong(trx, orgId, { groupId, onShift }) {
  const rows = await trx
    .selectFrom('users')
    .selectAll()
    .where((eb) => eb.and({ orgId, role: 'driver', active: 1 }))
    .orderBy('id')
    .execute();
  const ids = rows.filter((row) => !groupId || toUser(row).groupIds.includes(groupId)).map(({ id }) => id);
  const shifts = onShift && (await readOpenShifts(trx, ids));
  return ids.filter((id) => !onShift || isOnShift(shifts.get(id)));
}

/** Puts one text into the thread of each driver of a group, or on shift, or both. Each answers in their own. */
export async function broadcastMessage(trx, sender, { text, groupId, onShift }) {
  assertRole(sender, DISPATCHERS);
  if (groupId && !(await lockGroup(trx, sender.orgId, groupId)))
    throw fieldRefusal('groupId', 'Choose one of your groups.');
  const driverIds = await driverIdsAmong(trx, sender.orgId, { groupId, onShift });
  for (const threadId of driverIds) await postMessage(trx, { sender, threadId, text });
  return { driverIds };
}
