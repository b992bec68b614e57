import { lockUser } from '../accounts/users.js';
import { toIso } from '../clock.js';
import { newId } from '../db/ids.js';
import { announce } from '../realtime/hub.js';

export const toMessage = ({ position: _position, ...row }) => ({
  ...row,
  sentAt: toIso(row.sentAt),
  readAt: toIso(row.readAt),
});

/** `app.messages` */
export function createMessages({ clock }) {
  return {
    /** Adds a message to a driver's thread. `sender` is a User, and `task` an optional Task to link. */
    async post(trx, { sender, threadId, text, task = null, photoKey = null, clientId = null }) {
      const { orgId } = sender;
      const { messageCount } = await lockUser(trx, orgId, threadId);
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
        sentAt: clock.now(),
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
    },
  };
}
