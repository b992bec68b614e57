import assert from 'node:assert/strict';
import { execFile, spawnSync } from 'node:child_process';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { describe, test } from 'node:test';
import { promisify } from 'node:util';
import { commit, imported } from '../imports/imports.fixture.js';
import { importAddresses } from '../places/addresses/places.js';
import { suiteServer } from '../test/harness.js';
import { eventually } from '../test/mixedLoad.js';
import { textOf } from '../test/poppler.js';
import { proofOf } from '../test/proofFixtures.js';
import { keyClient } from './integrations.fixture.js';

const missing = ['bash', 'curl', 'jq'].find((tool) => spawnSync(tool, ['--version']).error);

describe('docs/shop.md', { skip: missing && `${missing} is not on the PATH` }, () => {
  const server = suiteServer('SQLite');

  test('takes a shop from order to proof, and can be run twice', async (t) => {
    const door = { number: '12', street: 'Mill Lane', city: 'Exampleton', lat: 53.35, lng: -6.26 };
    await importAddresses(server.app, [door]);
    // Far from midnight, so that both runs mean one day by “tomorrow”.
    const timeZone = Math.abs(new Date().getUTCHours() - 12) < 6 ? 'UTC' : 'Etc/GMT-12';
    const { admin, addDriver } = await server.createOrg({ timeZone });
    const [driver, key] = [await addDriver(), await keyClient(server, admin)];
    const cwd = await mkdtemp(path.join(tmpdir(), 'dispatch-shop-'));
    t.after(() => rm(cwd, { recursive: true }));

    const page = await readFile(new URL('../../docs/shop.md', import.meta.url), 'utf8');
    const blocks = [...page.matchAll(/```sh\n(.*?)```/gs)].map(([, commands]) => commands);
    const script = ['set -euo pipefail', 'sleep() { command sleep 0.1; }', ...blocks].join('\n');
    const env = { PATH: process.env.PATH, SERVER: server.url, KEY: key.token };
    const run = async () =>
      (
        await promisify(execFile)('bash', ['--norc', '-c', script], { cwd, env, signal: t.signal })
      ).stdout.split('\n');

    async function deliver() {
      let task = await eventually('the order', async () => (await admin.get('/tasks')).items[0]);
      task = await admin.post(`/tasks/${task.id}/reassign`, { version: task.version, assigneeId: driver.id });
      for (const step of ['accept', 'start'])
        task = await driver.post(`/tasks/${task.id}/${step}`, { version: task.version });
      return driver.post('/pods', await proofOf(driver, task, { signerName: 'Pat' }));
    }
    const [[imported, link, proof], pod] = await Promise.all([run(), deliver()]);

    const counts = { ready: 1, check: 0, error: 0, skipped: 0 };
    assert.deepEqual(JSON.parse(imported), { created: 1, updated: 0, unchanged: 0, counts });
    assert.equal((await server.guest.get(`/track/${link.split('#')[1]}`)).status, 'completed');
    assert.deepEqual(JSON.parse(proof), { capturedAt: pod.capturedAt, signerName: 'Pat' });
    assert.match(await textOf(await readFile(path.join(cwd, 'receipt.pdf'))), /W-1001.*FLOUR-25/s);
    assert.deepEqual(
      await readFile(path.join(cwd, 'door.jpg')),
      await admin.get(`/media/${pod.photoKeys[0]}`),
    );

    assert.deepEqual(JSON.parse((await run())[0]), { created: 0, updated: 0, unchanged: 1, counts });
    const tasks = (await admin.get('/tasks')).items.map(({ lat, createdBy }) => [lat, createdBy]);
    assert.deepEqual(tasks, [[door.lat, key.id]]);
  });

  test('an order whose address is not found needs action, under the key’s name', async () => {
    const { admin } = await server.createOrg();
    const key = await keyClient(server, admin);
    await commit(key, await imported(key, { rows: [['address'], ['9 Unheard Road']] }));
    const [{ createdByName, created }] = (await admin.get('/imports?needsAction=true')).items;
    assert.deepEqual([createdByName, created], ['Web shop', 0]);
  });
});
