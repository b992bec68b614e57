import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, readFileSync } from 'node:fs';
import http from 'node:http';
import https from 'node:https';
import path from 'node:path';
import { after, before, describe, test } from 'node:test';
import { createClient } from './test/client.js';
import { assertCommandRefused, runCommand, spawnServer } from './test/command.js';
import { PASSWORD } from './test/fixtures.js';
import { createStorage } from './test/harness.js';

describe('the command line', () => {
  let storage, env, server, admin;
  before(async () => {
    storage = await createStorage('SQLite');
    env = storage.env;
    server = await spawnServer(env);
  });
  after(async () => {
    await server.stop();
    await storage.remove();
  });

  test('serve prints a set-up link and has no stand-in routes', async () => {
    assert.ok(server.setupToken);
    await createClient(server).refused('not_found', 'POST', '/stand-in/org');
  });

  test('create-org, invite and demo-requests work beside it', async () => {
    const guest = createClient(server);
    const created = await runCommand(
      ['create-org', '--name', 'Acme', '--admin-email', 'Ann@acme.ie', '--json'],
      env,
    );
    assert.deepEqual(Object.keys(JSON.parse(created.stdout)), ['orgId', 'inviteToken', 'inviteUrl']);
    await guest.post('/demo-requests', {
      name: 'Pat',
      company: 'Zed',
      fleetSize: 5,
      email: 'p@z.ie',
      country: 'IE',
    });

    const [invited, listed] = await Promise.all([
      runCommand(['invite', '--email', 'ann@acme.ie'], { ...env, PUBLIC_URL: 'https://dispatch.example/' }),
      runCommand(['demo-requests'], env),
    ]);
    const [, inviteToken] = /https:\/\/dispatch\.example\/app\/invite#token=(\S+)/.exec(invited.stdout);
    admin = createClient(server, await guest.post('/auth/invite', { inviteToken, password: PASSWORD }));
    assert.match(listed.stdout, /Pat\tZed\t5/);
  });

  test('mistakes get a sentence and exit code 1', () =>
    Promise.all([
      assertCommandRefused(['serve'], env, /Another server is already using/),
      assertCommandRefused(['stand-in'], { PORT: new URL(server.url).port }, /already in use/),
      assertCommandRefused(['serve'], { ...env, PORT: 'eighty' }, /PORT must be a number/),
      assertCommandRefused(['serve'], { ...env, TRUST_PROXY: 'yes' }, /TRUST_PROXY must be true/),
      assertCommandRefused(['invite', '--email', 'no@one.ie'], env, /No user has/),
      assertCommandRefused(['backup', path.join(env.DATA_DIR, 'serve.lock')], env, /Cannot use .*serve.lock/),
      assertCommandRefused(
        ['create-org', '--name', 'Two', '--admin-email', 'ann@acme.ie'],
        env,
        /already uses/,
      ),
    ]));

  test('looking in the wrong DATA_DIR names it, and leaves no database there', async () => {
    const DATA_DIR = path.join(env.DATA_DIR, 'mistyped');
    const [listed] = await Promise.all([
      runCommand(['demo-requests'], { DATA_DIR }),
      assertCommandRefused(['invite', '--email', 'ann@acme.ie'], { DATA_DIR }, /No user has .*mistyped/),
    ]);
    assert.match(listed.stdout, /mistyped/);
    assert.equal(existsSync(DATA_DIR), false);
  });

  test('SIGTERM lets a request finish; the next start, on TLS, has its data', async () => {
    const socket = await admin.socket();
    const authorization = `Bearer ${admin.token}`;
    const headers = { authorization, 'content-type': 'application/json', expect: '100-continue' };
    const request = http.request(`${server.url}/groups`, { method: 'POST', headers });
    await once(request, 'continue');
    const stopped = server.stop();
    assert.equal(await socket.closed, 1012);
    const [response] = await once(request.end('{"name":"North"}'), 'response');
    assert.equal(response.resume().statusCode, 201);
    assert.deepEqual([(await stopped).code, (await stopped).stderr], [0, '']);

    const [TLS_CERT, TLS_KEY] = ['cert.pem', 'key.pem'].map((name) => path.join(env.DATA_DIR, name));
    const selfSigned = 'req -x509 -newkey rsa:2048 -nodes -subj /CN=test -addext subjectAltName=IP:127.0.0.1';
    execFileSync('openssl', [...selfSigned.split(' '), '-out', TLS_CERT, '-keyout', TLS_KEY], {
      stdio: 'pipe',
    });
    server = await spawnServer({ ...env, TLS_CERT, TLS_KEY });
    assert.equal(server.setupToken, undefined);
    const options = { ca: readFileSync(TLS_CERT), headers: { authorization } };
    const [secure] = await once(https.get(`${server.url}/groups`, options), 'response');
    assert.match(String(await secure.toArray()), /North/);
  });
});
