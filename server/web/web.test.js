import assert from 'node:assert/strict';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, describe, test } from 'node:test';
import { brotliCompressSync } from 'node:zlib';
import { loadConfig } from '../config.js';
import { suiteServer } from '../test/harness.js';

describe('the browser app and the API’s description', () => {
  const webDir = mkdtempSync(path.join(tmpdir(), 'dispatch-web-'));
  after(() => rmSync(webDir, { recursive: true }));
  const { privacyUrl } = loadConfig({ PRIVACY_URL: 'https://firm.example/privacy' });
  const server = suiteServer('SQLite', {
    webDir,
    privacyUrl,
    basemap: 'https://{s}.tiles.example/{z}/{x}/{y}.png',
  });
  const get = (url, headers) => server.guest.request('GET', url, undefined, headers);

  test('says when it is not built, then serves deep links and precompressed, immutable assets', async () => {
    assert.match((await get('/')).body.message, /not built/);
    const script = 'index-0123456789abcdef0123456789abcdef.js';
    writeFileSync(path.join(webDir, 'index.html'), 'page');
    writeFileSync(path.join(webDir, script), 'script');
    writeFileSync(path.join(webDir, `${script}.br`), brotliCompressSync('script'));

    for (const url of ['/', '/app', '/app/tasks/42?attempt=1']) {
      const { body, headers } = await get(url);
      assert.deepEqual([String(body), /max-age=0/.test(headers.get('cache-control'))], ['page', true]);
    }
    const { body, headers } = await get(`/app/${script}`, { 'accept-encoding': 'br' });
    assert.deepEqual([String(body), headers.get('content-encoding')], ['script', 'br']);
    assert.match(headers.get('cache-control'), /immutable/);
    assert.match(headers.get('content-type'), /javascript/);
    for (const name of ['gone.js', '..%2f..%2fx.js', 'a%00.js'])
      await server.guest.refused('not_found', 'GET', `/app/${name}`);
  });

  test('names the operator’s privacy policy, which must be a web address', async () => {
    assert.equal((await server.guest.get('/server-info')).privacyUrl, 'https://firm.example/privacy');
    for (const PRIVACY_URL of ['firm.example/privacy', 'javascript:alert(1)'])
      assert.throws(() => loadConfig({ PRIVACY_URL }), /PRIVACY_URL must start with http/);
  });

  test('a mistyped address gives a person a page that leads to the app, and a program JSON', async () => {
    for (const [url, expected] of [
      ['/login', 404],
      ['/tasks', 401],
      ['/app/login.php', 404],
    ]) {
      const { status, headers, body } = await get(url, { accept: 'text/html,*/*;q=0.8' });
      assert.deepEqual([status, headers.get('content-type')], [expected, 'text/html; charset=utf-8']);
      assert.match(String(body), /no page at this address[^]*href="\/app\/"/);
      assert.ok((await get(url)).body.code);
    }
  });

  test('its policy admits the tile host and works on plain HTTP', async () => {
    const { headers } = await get('/app/');
    const policy = headers.get('content-security-policy');
    assert.match(policy, /img-src 'self' blob: data: https:\/\/\*\.tiles\.example;/);
    assert.doesNotMatch(policy, /upgrade-insecure-requests/);
    assert.equal(headers.get('strict-transport-security'), null);
  });

  test('every route that OpenAPI does not call public refuses a stranger', async () => {
    const { paths } = await server.guest.get('/openapi.json');
    assert.ok(paths['/tasks'].post.requestBody.content['application/json'].schema.properties.title);
    for (const [url, methods] of Object.entries(paths)) {
      for (const [method, { security }] of Object.entries(methods)) {
        if (security.length > 0)
          await server.guest.refused('unauthenticated', method.toUpperCase(), url.replace(/[{}]/g, ''));
      }
    }
    assert.match(String(await server.guest.get('/docs')), /swagger-ui/);
  });
});
