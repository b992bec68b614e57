import { NOTICE_TITLES } from '../../domain/tasks/notices.js';

/**
 * The server's side of PushService. With no vendor, a push is a `push` frame to the open apps of those who
 * have notifications on; an app that was closed catches up from its task list.
 */
export function createPushService({ bus, hub }) {
  bus.on('push', ({ to, notification }) => {
    const willing = [...hub.audience(to)].filter((connection) => connection.user.pushEnabled);
    hub.sendTo(willing, 'push', notification);
  });

  /** `to` is as for `announce`; `notification` is `{kind, taskId, title, body}`. Leaves after the commit. */
  const send = (trx, to, notification) => trx.publish('push', { to, notification });

  return {
    send,
    taskSentOut(trx, task) {
      const kind = task.groupId ? 'offered' : task.lastEvent.type;
      send(
        trx,
        { orgId: task.orgId, userId: task.assigneeId, groupId: task.groupId },
        {
          kind,
          taskId: task.id,
          attempt: task.attempt,
          title: NOTICE_TITLES[kind],
          body: `${task.title} · ${task.address}`,
        },
      );
    },
  };
}
