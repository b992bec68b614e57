import assert from 'node:assert/strict';
import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { describe, test } from 'node:test';
import { startServer } from '../serve.js';
import { NEEDS_POSTGRES, suiteServer } from './harness.js';
import { eventually } from './mixedLoad.js';

/** Passes connections on to `url`. After `silence()`, those that are open stay open and carry nothing. */
async function startRelay(url) {
  const { hostname, port } = new URL(url);
  const wires = [];
  const relay = createServer((near) => {
    const far = connect(port || 5432, hostname);
    near.pipe(far).pipe(near);
    for (const wire of [near, far]) wires.push(wire.on('error', () => {}));
  }).listen(0, '127.0.0.1');
  await once(relay, 'listening');
  return {
    url: Object.assign(new URL(url), { host: `127.0.0.1:${relay.address().port}` }).href,
    silence: () => wires.forEach((wire) => wire.unpipe()),
    close() {
      relay.close();
      wires.forEach((wire) => wire.destroy());
    },
  };
}

describe('a PostgreSQL that falls silent, as in a failover', NEEDS_POSTGRES, () => {
  const server = suiteServer('PostgreSQL', { logLevel: 'silent' });

  test('gives 503, and the server connects afresh by itself', { timeout: 90_000 }, async (t) => {
    const relay = await startRelay(server.config.databaseUrl);
    const far = await startServer({ ...server.config, databaseUrl: relay.url });
    t.after(() => far.close().finally(relay.close));
    const admin = (await server.createOrg()).admin.on(far);
    const board = await admin.socket();

    relay.silence();
    await admin.refused('unavailable', 'POST', '/groups', { name: 'North' });
    assert.equal(await board.closed, 1012);
    const again = await eventually('a socket', () => admin.socket().catch(() => null));
    await admin.post('/groups', { name: 'North' });
    await again.next('directory.changed');
  });
});
