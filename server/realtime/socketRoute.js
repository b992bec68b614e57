import websocket from '@fastify/websocket';
import { Refusal } from '../../domain/errors.js';
import { SECOND, toIso } from '../clock.js';
import { PUBLIC } from '../http/access.js';
import { Connection } from './hub.js';

const UNAUTHENTICATED = 4401;
const TOO_MANY_FRAMES = 4429;
const COME_BACK = 1012;

const HEARTBEAT_MS = 30 * SECOND;
const MAX_FRAME_BYTES = 16 * 1024;
const MAX_FRAMES_PER_HEARTBEAT = 5000;

function parseFrame(bytes) {
  try {
    return JSON.parse(bytes);
  } catch {
    return null;
  }
}

export default async function socketRoute(app) {
  const { bus, hub, signIns, tokens } = app;

  function dismiss(connection, code, reason) {
    hub.remove(connection);
    connection.socket.close(code, reason);
  }
  const dismissAll = () =>
    hub.all.forEach((connection) => dismiss(connection, COME_BACK, 'Reconnect and refetch'));
  const signOut = (connection) => dismiss(connection, UNAUTHENTICATED, 'Sign in again');
  const tokenRanOut = ({ claims }) => !claims.use && tokens.hasExpired(claims);

  await app.register(websocket, {
    options: { maxPayload: MAX_FRAME_BYTES, closeTimeout: 2 * SECOND, clientTracking: false },
    errorHandler: (_error, socket) => socket.close(),
    preClose: async () => dismissAll(),
  });

  async function receive(connection, bytes) {
    if (!hub.all.has(connection)) return;
    if (tokenRanOut(connection)) return signOut(connection);
    connection.silentBeats = 0;
    if (++connection.frames > MAX_FRAMES_PER_HEARTBEAT && app.config.rateLimits) {
      return dismiss(connection, TOO_MANY_FRAMES, 'Too many frames');
    }
    app.contacts.touch(connection.user.id);
    const frame = parseFrame(bytes);
    try {
      await hub.frameHandlers.get(frame?.type)?.(connection, frame.data);
    } catch (err) {
      if (!(err instanceof Refusal)) app.log.error({ err }, 'A frame failed');
    }
  }

  hub.onFrame('ping', (connection) => connection.send('pong', { now: toIso(app.clock.now()) }));

  bus.on('resync', dismissAll);
  bus.on('signIns.ended', ({ ids }) => {
    const ended = new Set(ids);
    for (const connection of hub.all) if (ended.has(connection.claims.sid)) signOut(connection);
  });

  app.every(HEARTBEAT_MS, () => {
    for (const connection of hub.all) {
      connection.frames = 0;
      connection.silentBeats += 1;
      if (tokenRanOut(connection)) signOut(connection);
      else if (connection.silentBeats > 2) connection.socket.terminate();
      else if (connection.silentBeats > 1) connection.socket.ping();
    }
  });

  // The token is judged before the upgrade, so that no early frame is missed; the verdict needs the socket.
  app.decorateRequest('claims', null);
  async function preValidation(request) {
    if (!bus.connected) throw new Refusal('unavailable');
    const claims = tokens.read(request.query.token);
    if (claims && (await signIns.userOf(claims.sid))) request.claims = claims;
  }

  app.get('/ws', { websocket: true, config: PUBLIC, preValidation }, (socket, { claims, raw }) => {
    if (!claims) return socket.close(UNAUTHENTICATED, 'Sign in again');
    const user = signIns.held(claims.sid);
    if (!user) return socket.close(COME_BACK, 'Reconnect and refetch');
    const connection = Object.assign(new Connection(socket, raw.socket, user), {
      claims,
      frames: 0,
      silentBeats: 0,
    });
    hub.add(connection);
    app.contacts.touch(user.id);
    socket.on('message', (bytes) => receive(connection, bytes));
    socket.on('pong', () => (connection.silentBeats = 0));
    socket.on('close', () => hub.remove(connection));
  });
}
