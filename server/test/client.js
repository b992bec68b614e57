import assert from 'node:assert/strict';
import { once } from 'node:events';
import WebSocket from 'ws';

const PATIENCE_MS = 20_000;

/** An open socket. `next(type, test?)` waits for, and takes, the first frame that fits, and gives its data. */
export async function openSocket(url, token) {
  const socket = new WebSocket(`${url.replace('http', 'ws')}/ws?token=${token}`);
  const frames = [];
  socket.on('message', (bytes) => frames.push(JSON.parse(bytes)));
  const closed = new Promise((resolve) => socket.on('close', resolve));
  await once(socket, 'open');

  const send = (type, data) => socket.send(JSON.stringify({ type, data }));
  async function next(type, test = () => true) {
    const signal = AbortSignal.timeout(PATIENCE_MS);
    for (;;) {
      const index = frames.findIndex((frame) => frame.type === type && test(frame.data));
      if (index >= 0) return frames.splice(index, 1)[0].data;
      await once(socket, 'message', { signal }).catch(() => assert.fail(`No fitting ${type} frame arrived`));
    }
  }

  return {
    raw: socket,
    /** Resolves to the close code. */
    closed,
    send,
    next,
    /** The data of every frame of this type that has been sent so far and not taken. */
    async received(type) {
      send('ping');
      await next('pong');
      return frames.filter((frame) => frame.type === type).map((frame) => frame.data);
    },
    close: () => socket.close(),
  };
}

/**
 * Calls a server as one user. `request` gives `{status, headers, body}` whatever the answer; `get`, `post`,
 * `patch`, `put` and `delete` give the body and fail the test on a refusal. A body may be FormData.
 */
export function createClient(server, { token, user } = {}) {
  async function request(method, path, body, headers = {}) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(server.url + path, {
      method,
      body: isJson ? JSON.stringify(body) : body,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const gotJson = response.headers.get('content-type')?.includes('json');
    return { status: response.status, headers: response.headers, body: gotJson ? JSON.parse(bytes) : bytes };
  }

  const succeeding = (method) => async (path, body, headers) => {
    const reply = await request(method, path, body, headers);
    assert.ok(
      reply.status < 300,
      `${method} ${path} gave ${reply.status} ${JSON.stringify(reply.body).slice(0, 500)}`,
    );
    return reply.body;
  };

  return {
    id: user?.id,
    user,
    token,
    request,
    get: succeeding('GET'),
    post: succeeding('POST'),
    patch: succeeding('PATCH'),
    put: succeeding('PUT'),
    delete: succeeding('DELETE'),
    /** Asserts that the request is refused with this `code`, and gives the error's body. */
    async refused(code, ...args) {
      const { body } = await request(...args);
      assert.equal(body.code, code, `${args[0]} ${args[1]} gave ${JSON.stringify(body).slice(0, 500)}`);
      return body;
    },
    socket: () => openSocket(server.url, token),
    /** The same sign-in on another server. */
    on: (other) => createClient(other, { token, user }),
  };
}
