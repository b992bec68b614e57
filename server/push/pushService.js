/**
 * The server's side of PushService. With no vendor, a push is a `push` frame to the open apps of those who
 * have notifications on; an app that was closed catches up from its task list.
 */
export default async function pushService({ bus, hub }) {
  bus.on('pushes', (pushes) => {
    const told = new Set();
    for (const { to, notification } of pushes) {
      const willing = [...hub.audience(to)].filter(
        (connection) => connection.user.pushEnabled && !told.has(connection),
      );
      hub.sendTo(willing, 'push', notification);
      for (const connection of willing) told.add(connection);
    }
  });
}

/** Of these `{to, notification}` each person gets one: their own, or else that of one of their groups. */
export const sendPushes = (trx, pushes) =>
  trx.publish('pushes', [...pushes.filter(({ to }) => to.userId), ...pushes.filter(({ to }) => !to.userId)]);

/** `to` is as for `announce`; `notification` is `{kind, taskId, title, body}`. Leaves after the commit. */
export const sendPush = (trx, to, notification) => sendPushes(trx, [{ to, notification }]);
