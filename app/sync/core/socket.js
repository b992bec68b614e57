import { backoffMs } from './backoff';
import { correctClock, serverNow } from './clock';
import { createEmitter } from './emitter';

const RECONNECT = { firstMs: 500, longestMs: 10_000 };
const PING_EVERY_MS = 15_000;
const ANSWER_WITHIN_MS = 8_000;

/**
 * The account's live connection, which keeps itself open between `connect()` and `stop()`.
 * `on(type, listener)` hears the server's frames by type, `open` at each (re)connection, and `status`.
 * `status()` is `{state: 'connecting' | 'online' | 'offline', since}`, in the server's epoch milliseconds.
 */
export function createSocket({ api, serverUrl }) {
  const events = createEmitter();
  let status = { state: 'connecting', since: serverNow() };
  let link = null;
  let failures = 0;
  let timer;

  function setState(state, since = serverNow()) {
    if (status.state === state) return;
    status = { state, since };
    events.emit('status', status);
  }

  function after(delayMs, step) {
    clearTimeout(timer);
    timer = setTimeout(step, delayMs);
  }

  function hangUp() {
    clearTimeout(timer);
    const ended = link;
    link = null;
    ended?.wire?.close();
  }

  function drop() {
    hangUp();
    setState('offline');
    failures += 1;
    after(backoffMs(failures, RECONNECT), connect);
  }

  // A dead link raises no event on a phone, so silence after a ping counts as a drop.
  function ping() {
    link.pingedAt = Date.now();
    link.wire.send(JSON.stringify({ type: 'ping', data: {} }));
    after(ANSWER_WITHIN_MS, drop);
  }

  function hear({ type, data }) {
    if (type === 'pong') {
      correctClock(new Date(data.now).getTime(), link.pingedAt);
      link.pingedAt = null;
      after(PING_EVERY_MS, ping);
      // The first pong proves that the server has let us in, so a fetch from here on misses no event.
      if (status.state !== 'online') {
        failures = 0;
        setState('online');
        events.emit('open');
      }
    }
    events.emit(type, data);
  }

  async function connect() {
    if (link) return;
    const opening = (link = {});
    const ifCurrent = (step) => (event) => link === opening && step(event);
    clearTimeout(timer);
    const ticket = await api.post('/auth/socket-token', {}, { timeout: ANSWER_WITHIN_MS }).catch(() => null);
    if (link !== opening) return;
    if (!ticket) return drop();
    opening.wire = new WebSocket(`${serverUrl.replace(/^http/, 'ws')}/ws?token=${ticket.token}`);
    opening.wire.onopen = ifCurrent(ping);
    opening.wire.onmessage = ifCurrent(({ data }) => hear(JSON.parse(data)));
    opening.wire.onclose = opening.wire.onerror = ifCurrent(drop);
    after(ANSWER_WITHIN_MS, drop);
  }

  return {
    on: events.on,
    status: () => status,
    drop,

    /** Back to how it began: Android can destroy the screens and later open new ones in the same process. */
    stop() {
      hangUp();
      failures = 0;
      setState('connecting');
    },

    /** Connects now if there is no link, and tests the link if there is one. */
    connect() {
      if (status.state === 'online' && !link.pingedAt) ping();
      else connect();
    },

    /** False when there is no connection to send on. */
    send(type, data) {
      if (status.state !== 'online') return false;
      link.wire.send(JSON.stringify({ type, data }));
      return true;
    },
  };
}
