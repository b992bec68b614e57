import { EventEmitter } from 'node:events';

/**
 * Carries what `trx.publish` announces to the listeners of every server, after the commit. Data is JSON.
 *
 * - `task.changed` `{task, before, event}`; `before` is the earlier `{status, assigneeId, groupId, attempt}`
 *   or null, and `event` the new TaskEvent or null. It is `officeOnly` when only its draft round changed.
 * - `round.changed` `{round, before}`; `before` is the earlier `{driverId, state, version}` or null. A deleted round
 *   is `removed`.
 * - `user.changed` `{user, at}`; `at` is the time that a change of sharing counts from
 * - `customers.erased` `{pins, driverIds}`: drop what is held in memory about these places
 * - `signIns.ended` `{ids}`
 * - `frame` `{to, type, data}`: see `announce` in hub.js
 * - `resync`: events may have been missed, so drop whatever is held in memory
 */
export async function createBus(config, log) {
  const emitter = new EventEmitter().setMaxListeners(0);

  function deliver(events) {
    for (const [topic, data] of events) emitter.emit(topic, data);
  }

  const link = config.databaseUrl
    ? await (await import('./postgresLink.js')).openPostgresLink(config, deliver, log)
    : { connected: true, relay() {}, close() {} };

  return {
    /** A listener that fails is logged: the write that it heard of is already committed. */
    on(topic, listener) {
      emitter.on(topic, async (data) => {
        try {
          await listener(data);
        } catch (err) {
          log.error({ err, topic }, 'A listener failed');
        }
      });
    },
    deliver,
    relay: link.relay,
    close: link.close,
    /** False while other servers' events cannot be heard. */
    get connected() {
      return link.connected;
    },
  };
}
