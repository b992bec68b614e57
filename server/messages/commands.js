import { canReadTask } from '../../domain/accounts/access.js';
import { fieldRefusal } from '../../domain/errors.js';
import { lockUser } from '../accounts/users.js';
import { notAfter } from '../clock.js';
import { newId } from '../db/ids.js';
import { attachMedia } from '../media/attachments.js';
import { announce } from '../realtime/hub.js';
import { assignmentsOf, readTask, toTask } from '../tasks/rows.js';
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
async function linkedTask(trx, user, taskId) {
  const task = await readTask(trx, taskId);
  if (task && canReadTask(user, task)) return task;
  const held = (await assignmentsOf(trx, taskId)).find((row) => row.driverId === user.id);
  if (!held) throw fieldRefusal('taskId', 'Choose one of your tasks.');
  return toTask(held);
}

export async function sendMessage(trx, user, { threadId, text, photoKey, taskId, clientId, at }) {
  threadOwner(user, await lockUser(trx, user.orgId, threadId));
  const task = taskId ? await linkedTask(trx, user, taskId) : null;
  if (photoKey) await attachMedia(trx, { actor: user, keys: [photoKey], threadId });
  return postMessage(trx, { sender: user, threadId, text, task, photoKey, clientId, at });
}
