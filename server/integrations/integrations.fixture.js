import { once } from 'node:events';
import http from 'node:http';
import { text } from 'node:stream/consumers';
import { createClient } from '../test/client.js';

/** A client that calls with a new API key of the admin's organisation. */
export async function keyClient(server, admin, access = 'write') {
  const { key, ...details } = await admin.post('/api-keys', { name: 'Web shop', access });
  return createClient(server, { token: key, user: details });
}

/** The answer of a receiver that hangs. */
export const NEVER = new Promise(() => {});

/**
 * Takes webhooks on loopback. `requests` gathers each `{headers, raw, type, timestamp, data}`, and `taken` those
 * that it accepted. `answer(request, response)` resolves to the status, and may be replaced at any time.
 */
export async function startReceiver(answer = () => 204) {
  const server = http.createServer(async (incoming, response) => {
    const raw = await text(incoming).catch(() => null);
    if (!raw) return response.destroy();
    const request = { headers: incoming.headers, raw, ...JSON.parse(raw) };
    receiver.requests.push(request);
    const status = await receiver.answer(request, response);
    if (status < 300) receiver.taken.push(request);
    return response.writeHead(status).end();
  });
  await once(server.listen(0, '127.0.0.1').unref(), 'listening');
  server.on('connection', () => (receiver.connections += 1));
  const { port } = server.address();
  const receiver = {
    url: `http://127.0.0.1:${port}/hook`,
    port,
    answer,
    connections: 0,
    requests: [],
    taken: [],
    close: () => server.close().closeAllConnections(),
  };
  return receiver;
}
