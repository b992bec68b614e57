import { isDispatcher } from '../../domain/accounts/access.js';

// A client this far behind is dropped: it reconnects and refetches.
const MAX_UNSENT_BYTES = 8 * 1024 * 1024;
const AS_TEXT = { binary: false };
const NOBODY = new Set();

/**
 * Sends a frame from every server once the transaction commits. `to` is
 * `{orgId, userId?, groupId?, dispatchers?, everyone?}`, and reaches whoever fits any part of it.
 */
export const announce = (trx, to, type, data) => trx.publish('frame', { to, type, data });

const encodeFrame = (type, data) => Buffer.from(JSON.stringify({ type, data }));

/** One signed-in socket. `user` follows the user's changes. */
export class Connection {
  #corked = false;

  constructor(socket, stream, user) {
    this.socket = socket;
    this.stream = stream;
    this.user = user;
  }

  send(type, data) {
    this.sendEncoded(encodeFrame(type, data));
  }

  /** The frames of one turn of the event loop leave in one packet. */
  sendEncoded(frame) {
    if (!this.#corked) {
      if (this.socket.bufferedAmount > MAX_UNSENT_BYTES) return this.socket.terminate();
      this.#corked = true;
      this.stream.cork();
      process.nextTick(() => {
        this.#corked = false;
        this.stream.uncork();
      });
    }
    this.socket.send(frame, AS_TEXT);
  }
}

/** Sets of connections by key; an empty set is dropped. */
function createIndex() {
  const sets = new Map();
  return {
    get: (key) => sets.get(key) ?? NOBODY,
    add: (key, connection) => sets.set(key, (sets.get(key) ?? new Set()).add(connection)),
    remove(key, connection) {
      if (sets.get(key)?.delete(connection) && sets.get(key).size === 0) sets.delete(key);
    },
  };
}

const keysOf = (user) => [
  `user ${user.id}`,
  `org ${user.orgId}`,
  ...(isDispatcher(user) ? [`dispatchers ${user.orgId}`] : user.groupIds.map((id) => `group ${id}`)),
];

/** The sockets of this server. To reach other servers' sockets too, use `announce` or listen on the bus. */
export function createHub(bus) {
  const all = new Set();
  const index = createIndex();
  const frameHandlers = new Map();

  function add(connection) {
    all.add(connection);
    for (const key of keysOf(connection.user)) index.add(key, connection);
  }

  function remove(connection) {
    all.delete(connection);
    for (const key of keysOf(connection.user)) index.remove(key, connection);
  }

  function audience({ orgId, userId, groupId, dispatchers, everyone }) {
    if (everyone) return index.get(`org ${orgId}`);
    const keys = [
      dispatchers && `dispatchers ${orgId}`,
      userId && `user ${userId}`,
      groupId && `group ${groupId}`,
    ];
    return new Set(keys.flatMap((key) => (key ? [...index.get(key)] : [])));
  }

  function sendTo(connections, type, data) {
    let frame;
    for (const connection of connections) connection.sendEncoded((frame ??= encodeFrame(type, data)));
  }

  bus.on('frame', ({ to, type, data }) => sendTo(audience(to), type, data));

  bus.on('user.changed', ({ user }) => {
    const connections = audience({ userId: user.id });
    for (const connection of connections) {
      remove(connection);
      connection.user = user;
      add(connection);
    }
    sendTo(connections, 'me.updated', user);
  });

  return {
    all,
    add,
    remove,
    audience,
    sendTo,
    frameHandlers,
    toUser: (userId, type, data) => sendTo(index.get(`user ${userId}`), type, data),
    toDispatchers: (orgId, type, data) => sendTo(index.get(`dispatchers ${orgId}`), type, data),
    hasDispatchers: (orgId) => index.get(`dispatchers ${orgId}`).size > 0,
    /** `handler(connection, data)` for a client's frames of one type. `data` is unchecked. */
    onFrame: (type, handler) => frameHandlers.set(type, handler),
  };
}
