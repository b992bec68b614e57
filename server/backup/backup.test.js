import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cp, mkdir, mkdtemp, readdir, readFile, rm, stat, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, test } from 'node:test';
import { assertCommandRefused, runCommand, spawnCommand, spawnServer } from '../test/command.js';
import { createStorage, onBothDatabases } from '../test/harness.js';
import { driversOnShift, eventually, startLoad } from '../test/mixedLoad.js';

onBothDatabases('backup and restore', (server) => {
  const onPostgres = server.database === 'PostgreSQL';
  let scratch, backup, org, load, acknowledgedBefore;

  async function emptyStorage(t) {
    const storage = await createStorage(server.database);
    t.after(storage.remove);
    return storage.env;
  }

  before(async () => {
    scratch = await mkdtemp(path.join(tmpdir(), 'dispatch-backup-'));
    backup = path.join(scratch, 'nightly backup');
    org = await server.createOrg();
    load = startLoad(org.admin, await driversOnShift(org, 2));
    await load.advance(40);
    acknowledgedBefore = load.acknowledged.length;
    const { code, stderr } = await runCommand(['backup', backup], server.storage.env).finally(load.stop);
    assert.deepEqual([code, stderr], [0, '']);
  });
  after(() => rm(scratch, { recursive: true }));

  test('one taken under load restores all that was acknowledged, and the server works on', async (t) => {
    assert.equal((await stat(backup)).mode & 0o077, 0);
    const env = await emptyStorage(t);
    assert.equal((await runCommand(['restore', backup], env)).code, 0);
    const restored = await spawnServer(env);
    t.after(() => restored.stop());
    await load.assertKeptOn(restored, acknowledgedBefore);

    const admin = org.admin.on(restored);
    const { items } = await admin.get('/tasks?status=completed&limit=500');
    for (const task of items) {
      const [pod] = (await admin.get(`/tasks/${task.id}/pods`)).items;
      await admin.get(`/media/${pod.photoKeys[0]}?size=thumb`);
    }
    assert.equal((await admin.get(`/tasks?q=${items[0].title}`)).items.length, 1);
    await admin.post('/groups', { name: 'After the restore' });
  });

  test('nothing is overwritten, and a mistake gets a sentence', async (t) => {
    const live = server.storage.env;
    const empty = await emptyStorage(t);
    const otherKind = { ...empty, DATABASE_URL: onPostgres ? '' : 'postgres://127.0.0.1/unused' };
    await Promise.all([
      assertCommandRefused(['backup', backup], live, /is not empty/),
      assertCommandRefused(['backup', path.join(scratch, 'none')], empty, /no .*database/),
      assertCommandRefused(['restore', backup], { ...empty, DATA_DIR: live.DATA_DIR }, /is not empty/),
      assertCommandRefused(['restore', backup], otherKind, /This is a backup of/),
      onPostgres &&
        assertCommandRefused(['restore', backup], { ...live, DATA_DIR: empty.DATA_DIR }, /not empty/),
    ]);
    assert.deepEqual(await readdir(empty.DATA_DIR), []);
    await load.assertKeptOn(server);
  });

  test('a killed backup cannot be restored', async (t) => {
    // Reading a pipe that nobody writes holds the backup part-way through the media.
    const pipe = path.join(server.config.dataDir, 'media', 'ff', 'pipe');
    await mkdir(path.dirname(pipe), { recursive: true });
    execFileSync('mkfifo', [pipe]);
    t.after(() => rm(pipe));
    const killed = path.join(scratch, 'killed');
    const { child, ended } = spawnCommand(['backup', killed], server.storage.env);
    await eventually('a copy', async () => (await readdir(path.join(killed, 'media')).catch(() => []))[0]);
    child.kill('SIGKILL');
    await ended;
    await assertCommandRefused(['restore', killed], await emptyStorage(t), /never finished/);
  });

  test('a damaged database stops a restore; a damaged photo is named and left out', async (t) => {
    const env = await emptyStorage(t);
    const [dump, photo] = (await readFile(path.join(backup, 'SHA256SUMS'), 'utf8')).match(/\S+$/gm);
    async function spoiltIn(name) {
      const copy = await mkdtemp(path.join(scratch, 'spoilt-'));
      await cp(backup, copy, { recursive: true });
      await writeFile(path.join(copy, name), 'spoilt');
      return copy;
    }
    await assertCommandRefused(['restore', await spoiltIn(dump)], env, /is damaged/);
    await assertCommandRefused(['restore', await spoiltIn(photo)], env, new RegExp(`left out:\n${photo}\n$`));

    await rm(path.join(env.DATA_DIR, 'media'), { recursive: true });
    await assertCommandRefused(['backup', path.join(scratch, 'bare')], env, /lacks these files/);
  });

  if (!onPostgres) return;

  test('the password stays off the command line, and a failed dump leaves nothing', async () => {
    const script = '#!/bin/sh\necho "$* with $PGPASSWORD" >&2\nexit 1\n';
    await writeFile(path.join(scratch, 'pg_dump'), script, { mode: 0o755 });
    const url = new URL(server.config.databaseUrl);
    url.password ||= encodeURIComponent('p@ss:/word');
    const password = decodeURIComponent(url.password);
    const inQuery = `${Object.assign(new URL(url), { password: '' })}?password=${url.password}`;
    const failed = path.join(scratch, 'failed');
    for (const DATABASE_URL of [url.href, inQuery]) {
      const { stderr } = await runCommand(['backup', failed], {
        ...server.storage.env,
        DATABASE_URL,
        PATH: scratch,
      });
      const [commandLine, fromEnvironment] = stderr.trim().split(' with ');
      assert.match(commandLine, /^pg_dump failed: .*--dbname=postgres\w*:\/\/[^:]+@[^=]+ --format/);
      assert.equal(fromEnvironment, password);
      assert.deepEqual(await readdir(failed), []);
    }
  });
});
