import { nameChanges } from '../../domain/tasks/changes.js';
import { NOTICE_TITLES } from '../../domain/tasks/notices.js';

/**
 * The server's side of PushService. With no vendor, a push is a `push` frame to the open apps of those who
 * have notifications on; an app that was closed catches up from its task list.
 */
export default async function pushService({ bus, hub }) {
  bus.on('push', ({ to, notification }) => {
    const willing = [...hub.audience(to)].filter((connection) => connection.user.pushEnabled);
    hub.sendTo(willing, 'push', notification);
  });
}

/** `to` is as for `announce`; `notification` is `{kind, taskId, title, body}`. Leaves after the commit. */
export const sendPush = (trx, to, notification) => trx.publish('push', { to, notification });

function pushToDrivers(trx, task, kind, news) {
  const { id: taskId, orgId, assigneeId: userId, groupId, attempt } = task;
  const body = `${task.title} · ${news}`;
  sendPush(trx, userId ? { orgId, userId } : { orgId, groupId }, {
    kind,
    taskId,
    attempt,
    title: NOTICE_TITLES[kind],
    body,
  });
}

export const pushTaskSentOut = (trx, task) =>
  pushToDrivers(trx, task, task.groupId ? 'offered' : task.lastEvent.type, task.address);

export const pushTaskEdited = (trx, task, changes) =>
  pushToDrivers(trx, task, 'edited', nameChanges(changes));
