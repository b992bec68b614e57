import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { rm, statfs, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { describe, test } from 'node:test';
import Database from 'better-sqlite3';
import { unsafeUniformIntDistribution as between, xoroshiro128plus } from 'pure-rand';
import { DAY } from '../clock.js';
import { loadConfig } from '../config.js';
import { sqliteFile } from '../db/sqlite.js';
import { openStore } from '../db/store.js';
import { ON_LINUX, runCommand, spawnServer } from './command.js';
import { taskDetails } from './fixtures.js';
import { createStorage, NEEDS_POSTGRES, onBothDatabases } from './harness.js';
import { driversOnShift, eventually, startLoad } from './mixedLoad.js';
import { formWith, newPhoto } from './proofFixtures.js';

const CRASHES = Number(process.env.CRASHES ?? 3);

/** From now on every write to a file fails for this process. Gives the function that ends that. */
function limitFiles({ pid }) {
  const limit = (bytes) => execFileSync('prlimit', [`--pid=${pid}`, `--fsize=${bytes}:`]);
  limit(1);
  return () => limit('unlimited');
}

/** The real thing, for a data folder on a small file system of its own. */
async function fillDisk(folder) {
  const { blocks, bsize } = await statfs(folder);
  assert.ok(blocks * bsize <= 2 ** 26, 'FILL_DISK needs TMPDIR on a file system of 64 MB or less');
  const filler = path.join(folder, 'filler');
  await assert.rejects(writeFile(filler, Buffer.alloc(blocks * bsize + 1)), { code: 'ENOSPC' });
  return () => rm(filler);
}

onBothDatabases('a real server under mixed load', (server) => {
  let org, drivers, running;

  /** The suite's own server only makes the organisation; clients then follow each real process in turn. */
  async function start() {
    running = await spawnServer({ ...server.storage.env, RATE_LIMITS: 'off' });
    server.url = running.url;
  }

  const takeAllRoom = () =>
    process.env.FILL_DISK ? fillDisk(server.config.dataDir) : limitFiles(running.child);

  async function underLoad(t, disturb) {
    org ??= await server.createOrg();
    drivers ??= await driversOnShift(org, 4);
    await server.close();
    await start();
    t.after(() => running.stop('SIGKILL'));
    const load = startLoad(org.admin, drivers);
    await disturb(load).finally(load.stop);
    await load.assertKeptOn(server);
    t.diagnostic(
      `${load.acknowledged.length} acknowledged writes kept; retried ${JSON.stringify(load.counts)}`,
    );
  }

  test(`${CRASHES} times kill -9 loses nothing acknowledged and repeats nothing`, (t) =>
    underLoad(t, async (load) => {
      const random = xoroshiro128plus(6);
      for (let crash = 0; crash < CRASHES; crash++) {
        await load.advance(between(1, 80, random));
        await running.stop('SIGKILL');
        await start();
      }
    }));

  test('SIGTERM drains, with no error', (t) =>
    underLoad(t, async (load) => {
      await load.advance(40);
      const { code, stderr } = await running.stop();
      await start();
      assert.deepEqual([code, stderr, load.counts.unavailable], [0, '', 0]);
    }));

  test('a disk that takes no more gives 503, and the same process recovers', ON_LINUX, (t) =>
    underLoad(t, async (load) => {
      await load.advance(20);
      // Nor can the log be written.
      running.child.stderr.destroy();
      const makeRoom = await takeAllRoom();
      const untilRefused = (client, path, body) =>
        eventually(
          `a 503 for ${path}`,
          async () => (await client.request('POST', path, await body())).status === 503,
        );
      try {
        await untilRefused(drivers[0], '/media', async () => formWith(await newPhoto()));
        if (server.database === 'SQLite')
          await untilRefused(org.admin, '/tasks', () => taskDetails(Date.now()));
        await eventually('the drivers to meet it', () => load.counts.unavailable > drivers.length);
        await org.admin.get('/tasks');
      } finally {
        await makeRoom();
      }
      await load.advance(20);
    }),
  );

  test(
    'on such a disk reads go on though a task is due to expire, and /health tells',
    ON_LINUX,
    async (t) => {
      await server.restart();
      const { admin, addDriver, taskFor } = await server.createOrg();
      const due = await taskFor(await addDriver(), 'assigned', taskDetails(Date.now() - 2 * DAY));
      await server.close();
      await start();
      t.after(() => running.stop('SIGKILL'));
      const makeRoom = await takeAllRoom();
      try {
        assert.match((await admin.refused('unavailable', 'GET', '/health')).message, /disk is full/);
        for (const read of [`/tasks/${due.id}`, '/tasks', '/history', '/activity', '/positions'])
          await admin.get(read);
      } finally {
        await makeRoom();
      }
      await admin.get('/health');
      assert.equal((await admin.get('/tasks')).items[0].status, 'expired');
    },
  );
});

for (const [database, options] of [['SQLite'], ['PostgreSQL', NEEDS_POSTGRES]]) {
  describe(`processes that start together on an empty ${database}`, options, () => {
    test('all migrate safely', async (t) => {
      const { env, remove } = await createStorage(database);
      const createOrg = (name) =>
        runCommand(['create-org', '--name', name, '--admin-email', `${name}@example.com`], env);
      const starts = Promise.allSettled([spawnServer(env), spawnServer(env)]);
      const commands = await Promise.all(['ann', 'bob'].map(createOrg));
      const servers = (await starts).flatMap(({ value }) => value ?? []);
      t.after(() => Promise.all(servers.map((each) => each.stop())).then(remove));
      assert.deepEqual(
        commands.map(({ stderr }) => stderr),
        ['', ''],
      );
      assert.equal(servers.length, database === 'SQLite' ? 1 : 2);
    });
  });
}

test('a start waits for another process that is creating the SQLite file', async (t) => {
  const { env, remove } = await createStorage('SQLite');
  t.after(remove);
  const other = new Database(sqliteFile(env.DATA_DIR)).exec('begin immediate');
  setTimeout(() => other.close(), 200);
  await (await openStore(loadConfig(env))).close();
});
