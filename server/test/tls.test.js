import assert from 'node:assert/strict';
import { execFileSync, spawn, spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { chmodSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import https from 'node:https';
import net from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { json } from 'node:stream/consumers';
import { after, describe, test } from 'node:test';
import WebSocket from 'ws';
import { MAP_PART_BYTES } from '../../domain/places/mapFile.js';
import { runPostgresTool } from '../backup/postgresTools.js';
import { startServer } from '../serve.js';
import { runCommand } from './command.js';
import { suiteServer } from './harness.js';
import { eventually } from './mixedLoad.js';
import { findPostgres, freePort, startPostgres } from './postgres.js';
import { formWith, newPhoto } from './proofFixtures.js';

const NEEDS_NGINX = { skip: Boolean(spawnSync('nginx', ['-v']).error) && 'nginx is not on the PATH' };
const NEEDS_INITDB = { skip: !findPostgres() && 'PostgreSQL is not installed' };

describe('TLS', () => {
  const home = mkdtempSync(path.join(tmpdir(), 'dispatch-tls-'));
  after(() => rmSync(home, { recursive: true }));
  const tls = { cert: path.join(home, 'fullchain.pem'), key: path.join(home, 'privkey.pem') };
  const selfSigned = 'req -x509 -newkey rsa:2048 -nodes -subj /CN=test -addext subjectAltName=IP:127.0.0.1';
  execFileSync('openssl', [...selfSigned.split(' '), '-out', tls.cert, '-keyout', tls.key], {
    stdio: 'pipe',
  });
  const ca = readFileSync(tls.cert);
  const server = suiteServer('SQLite', { rateLimits: true, trustProxy: '127.0.0.1' });

  // The suite's server has the stand-in's routes, which refuse every proxy.
  let admin;
  async function serve(t, settings) {
    admin ??= (await server.createOrg()).admin;
    await server.close();
    const { url, close } = await startServer({ ...server.config, ...settings });
    t.after(close);
    server.url = url;
  }

  async function get(url, headers) {
    const [response] = await once(https.get(url, { ca, headers }), 'response');
    return response.resume();
  }

  async function post(url, body, headers, method = 'POST') {
    const encoded =
      body instanceof FormData || body instanceof Blob ? new Response(body) : Response.json(body);
    const options = { method, ca, headers: { ...Object.fromEntries(encoded.headers), ...headers } };
    const bytes = Buffer.from(await encoded.arrayBuffer());
    const [response] = await once(https.request(url, options).end(bytes), 'response');
    return { status: response.statusCode, body: await json(response) };
  }

  /** A socket, a link and an upload of the largest size. */
  async function assertWorksAt(url) {
    const { token } = admin;
    const authorization = `Bearer ${token}`;
    const socket = new WebSocket(`${url.replace('http', 'ws')}/ws?token=${token}`, { ca });
    await once(socket, 'open');
    const heard = once(socket, 'message');
    const user = { email: `${new URL(url).port}@example.com`, displayName: 'Pat', role: 'driver' };
    const { body } = await post(`${url}/users`, user, { authorization });
    assert.ok(body.inviteUrl.startsWith(`${url}/app/invite#`), body.inviteUrl);
    assert.equal(JSON.parse((await heard)[0]).type, 'directory.changed');
    socket.close();
    const largest = Buffer.concat([await newPhoto()], 15 * 1024 * 1024);
    assert.equal((await post(`${url}/media`, formWith(largest), { authorization })).status, 201);
  }

  test('the server and its backups agree on what sslmode checks', NEEDS_INITDB, async (t) => {
    const postgres = await startPostgres({ tls });
    t.after(postgres.stop);
    const run = (query, ...command) =>
      runCommand(command, { DATA_DIR: path.join(home, 'data'), DATABASE_URL: `${postgres.url}?${query}` });
    const [untrusted, mistyped, trusted] = await Promise.all(
      ['sslmode=require', 'sslmode=requre', `sslmode=require&sslrootcert=${tls.cert}`].map((query) =>
        run(query, 'demo-requests'),
      ),
    );
    assert.match(untrusted.stderr, /^Cannot open the database.*self.signed certificate/);
    assert.match(mistyped.stderr, /unknown sslmode/);
    assert.deepEqual([trusted.code, trusted.stderr], [0, '']);

    const dump = (query, host = '127.0.0.1') =>
      runPostgresTool(`${postgres.url.replace('127.0.0.1', host)}?${query}`, 'pg_dump', '--schema-only');
    const verified = `sslmode=verify-full&sslrootcert=${tls.cert}`;
    await dump(verified);
    await dump('sslmode=no-verify');
    await dump('uselibpqcompat=true&sslmode=require');
    await assert.rejects(dump('sslmode=verify-full'), /certificate verify failed/);
    await assert.rejects(dump(verified, 'localhost'), /does not match host name/);
  });

  /** Starts nginx in front of `upstream`, as docs/operations.md sets it up, and gives its address. */
  async function startNginx(t, upstream) {
    const port = await freePort();
    const page = readFileSync(new URL('../../docs/operations.md', import.meta.url), 'utf8');
    const site = /```nginx\n([^`]+)```/
      .exec(page)[1]
      .replace('443', `127.0.0.1:${port}`)
      .replaceAll('http://127.0.0.1:3000', upstream)
      .replaceAll('/etc/letsencrypt/live/dispatch.example.com', home);
    const scratch = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'].map(
      (use) => `${use}_temp_path ${use};`,
    );
    writeFileSync(
      path.join(home, 'nginx.conf'),
      `daemon off; pid pid; error_log error.log info; events {} http { access_log access.log; ${scratch.join(' ')} ${site} }`,
    );
    // Started by root, its workers run as nobody.
    chmodSync(home, 0o711);
    const nginx = spawn('nginx', ['-p', home, '-c', 'nginx.conf', '-e', 'stderr'], {
      stdio: ['ignore', 2, 2],
    });
    t.after(() => nginx.kill() && once(nginx, 'close'));
    const url = `https://127.0.0.1:${port}`;
    await eventually('nginx', () => get(`${url}/health`).catch(() => null));
    return url;
  }

  test('nginx logs that the server is down, and no token or position', NEEDS_NGINX, async (t) => {
    const broken = net.createServer((socket) => socket.destroy()).listen(0, '127.0.0.1');
    await once(broken, 'listening');
    t.after(() => broken.close());
    const url = await startNginx(t, `http://127.0.0.1:${broken.address().port}`);
    for (const address of [
      'ws?',
      'app/invite?',
      'app/setup?',
      'app/invite#',
      'tasks#',
      'directions?',
      'track/',
    ]) {
      const { statusCode, headers } = await get(`${url}/${address}token=SECRET`, {
        authorization: 'Bearer SECRET',
      });
      // Without the policy, the error page's request for an icon would name the link as its referrer.
      assert.deepEqual([statusCode, headers['referrer-policy']], [502, 'strict-origin']);
    }
    const logs = ['error.log', 'access.log'].map((name) => readFileSync(path.join(home, name))).join();
    assert.match(logs, /GET \/tasks/);
    assert.doesNotMatch(logs, /SECRET/);
  });

  test('behind nginx', NEEDS_NGINX, async (t) => {
    await serve(t);
    const url = await startNginx(t, server.url);
    await assertWorksAt(url);

    const part = new Blob([Buffer.alloc(MAP_PART_BYTES, '......OSMHeader')], {
      type: 'application/octet-stream',
    });
    const upload = `${url}/map/uploads/${randomUUID()}?size=${5 * part.size}`;
    for (let offset = 0; offset < 5 * part.size; offset += part.size) {
      const { body } = await post(
        `${upload}&offset=${offset}`,
        part,
        { authorization: `Bearer ${admin.token}` },
        'PUT',
      );
      assert.deepEqual(body, { received: offset + part.size });
    }

    const guess = { email: 'nobody@example.com', password: 'guess' };
    const statuses = [];
    for (let count = 0; count < 11; count++) {
      statuses.push(
        (await post(`${url}/auth/login`, guess, { 'x-forwarded-for': `127.0.1.${count}` })).status,
      );
    }
    assert.deepEqual(statuses.slice(-2), [401, 429], 'A caller chose its own address');
  });

  test('a trusted proxy’s callers are throttled by their own addresses', async (t) => {
    await serve(t);
    const guess = { email: 'someone@example.com', password: 'guess' };
    const from = (address) => ['POST', '/auth/login', guess, { 'x-forwarded-for': address }];
    for (let count = 0; count < 10; count++)
      await server.guest.refused('unauthenticated', ...from('127.0.1.1'));
    await server.guest.refused('rate_limited', ...from('127.0.1.2, 127.0.1.1'));
    await server.guest.refused('unauthenticated', ...from('127.0.1.2'));
  });

  test('directly', async (t) => {
    await serve(t, { tls });
    await assertWorksAt(server.url);
    assert.match((await get(`${server.url}/`)).headers['strict-transport-security'], /max-age/);
  });
});
