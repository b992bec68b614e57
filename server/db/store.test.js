import assert from 'node:assert/strict';
import { chmod, mkdir, readdir, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { describe, test } from 'node:test';
import Database from 'better-sqlite3';
import { sql } from 'kysely';
import { DAY } from '../clock.js';
import { loadConfig } from '../config.js';
import { assertCommandRefused, ON_LINUX, spawnServer } from '../test/command.js';
import {
  createStorage,
  NEEDS_POSTGRES,
  onBothDatabases,
  runOnPostgres,
  suiteServer,
} from '../test/harness.js';
import { sqliteFile } from './sqlite.js';
import { openStore } from './store.js';
import { WAL_LIMIT_BYTES } from './walLimit.js';

onBothDatabases('the store', (server) => {
  test('a job that fails undoes only itself, and announces nothing', async () => {
    const { bus, db, write } = server.app;
    const heard = [];
    bus.on('stored', (id) => heard.push(id));
    const store = (id, clash) =>
      write(async (trx) => {
        trx.publish('stored', id);
        for (const each of [id, clash ?? `${id}2`])
          await trx.insertInto('secrets').values({ id: each, value: 'test' }).execute();
      });
    const outcomes = await Promise.allSettled([store('a'), store('b', 'a'), store('c')]);
    assert.deepEqual(
      outcomes.map(({ status }) => status),
      ['fulfilled', 'rejected', 'fulfilled'],
    );
    const rows = await db
      .selectFrom('secrets')
      .select('id')
      .where('value', '=', 'test')
      .orderBy('id')
      .execute();
    assert.deepEqual(
      [rows.map(({ id }) => id), heard],
      [
        ['a', 'a2', 'c', 'c2'],
        ['a', 'c'],
      ],
    );
  });

  test(
    'in a folder that is open to all, only the owner can read the data, new or old',
    ON_LINUX,
    async (t) => {
      const { env, remove } = await createStorage(server.database);
      t.after(remove);
      const inFolder = (name) => path.join(env.DATA_DIR, name);
      process.umask(0o022);
      await chmod(env.DATA_DIR, 0o755);
      await mkdir(inFolder('media'));
      await writeFile(inFolder('theirs.txt'), '');
      for (const age of ['new', 'old']) {
        await (await spawnServer(env)).stop('SIGKILL');
        for (const name of await readdir(env.DATA_DIR)) {
          assert.equal(
            (await stat(inFolder(name))).mode & 0o044,
            name === 'theirs.txt' ? 0o044 : 0,
            `${age} ${name}`,
          );
          await chmod(inFolder(name), 0o755);
        }
      }
      const folderMode = async () => (await stat(env.DATA_DIR)).mode & 0o777;
      assert.equal(await folderMode(), 0o755);
      await rm(inFolder('theirs.txt'));
      await (await openStore(loadConfig(env))).close();
      assert.equal(await folderMode(), 0o700);
    },
  );

  test('a newer database is refused', async () => {
    await server.app.write((trx) => trx.insertInto('migrations').values({ name: '999-future.js' }).execute());
    await assert.rejects(openStore(server.config), /newer Driver Dispatch/);
  });
});

test('servers that start together migrate one PostgreSQL once', NEEDS_POSTGRES, async (t) => {
  const storage = await createStorage('PostgreSQL');
  t.after(storage.remove);
  const stores = await Promise.all([1, 2, 3].map(() => openStore(loadConfig(storage.env))));
  await Promise.all(stores.map((store) => store.close()));
});

test('a PostgreSQL database that is not in UTF8 is refused, with the cause', NEEDS_POSTGRES, async (t) => {
  const { env, name, remove } = await createStorage('PostgreSQL');
  t.after(remove);
  for (const encoding of ['LATIN1', 'SQL_ASCII']) {
    await runOnPostgres(`drop database ${name}`);
    await runOnPostgres(`create database ${name} encoding ${encoding} locale 'C' template template0`);
    await assertCommandRefused(['serve'], env, new RegExp(`encoding ${encoding}.*UTF8`));
  }
});

test('the write-ahead log is cut back though long reads never stop', async (t) => {
  const { env, remove } = await createStorage('SQLite');
  const store = await openStore(loadConfig(env));
  const slowRead = sql`with recursive n(i) as (select 1 union all select i + 1 from n where i < 300000)
    select count(*) from n, secrets`;
  let reading = true;
  const readers = [1, 2, 3, 4].map(async () => {
    while (reading) await slowRead.execute(store.longReads);
  });
  t.after(() => {
    reading = false;
    return Promise.all(readers).then(store.close).then(remove);
  });
  const walSize = async () => (await stat(`${sqliteFile(env.DATA_DIR)}-wal`)).size;
  await store.write((trx) =>
    sql`create table filler as select zeroblob(${sql.lit(WAL_LIMIT_BYTES)})`.execute(trx),
  );
  assert.ok((await walSize()) > WAL_LIMIT_BYTES);
  await slowRead.execute(store.longReads);
  await store.trimWal();
  assert.equal(await walSize(), 0);
});

describe('while another program holds SQLite’s write lock', () => {
  const patient = suiteServer('SQLite', { lockWaitMs: Infinity });
  const hasty = suiteServer('SQLite', { lockWaitMs: 100, logLevel: 'silent' });
  function lock(t, server) {
    const other = new Database(sqliteFile(server.config.dataDir)).exec('begin immediate');
    t.after(() => other.close());
    return other;
  }

  test('reads and sockets go on, though a task is due to expire, and a write waits', async (t) => {
    const org = await patient.createOrg();
    const task = await org.taskFor(await org.addDriver());
    const other = lock(t, patient);
    patient.clock.advance(2 * DAY);
    const waiting = org.admin.post('/groups', { name: 'North' });
    for (const read of ['/tasks', `/tasks/${task.id}`, '/positions', '/health']) await org.admin.get(read);
    const socket = await org.admin.socket();
    assert.deepEqual(await socket.received('directory.changed'), []);
    other.close();
    await waiting;
    await socket.next('directory.changed');
    assert.equal((await org.admin.get(`/tasks/${task.id}`)).status, 'expired');
  });

  test('a write that has waited long gets 503, and /health says so until the lock is free', async (t) => {
    const org = await hasty.createOrg();
    const other = lock(t, hasty);
    await org.admin.refused('unavailable', 'POST', '/groups', { name: 'North' });
    assert.match((await hasty.guest.refused('unavailable', 'GET', '/health')).message, /locked/);
    other.close();
    await hasty.guest.get('/health');
    assert.deepEqual((await org.admin.get('/groups')).items, []);
  });
});

describe('a full SQLite database', () => {
  const server = suiteServer('SQLite', { logLevel: 'silent' });

  test('gives 503, still reads, and recovers when there is room', async () => {
    const org = await server.createOrg();
    const limitPages = (count) => sql.raw(`pragma max_page_count = ${count}`).execute(server.app.db);
    const large = { steps: Array.from({ length: 100 }, () => ({ text: 'x'.repeat(500) })) };
    await limitPages(1);
    await assert.rejects(org.addTask(large), /503.*unavailable/);
    assert.deepEqual((await org.admin.get('/tasks')).items, []);
    await limitPages(1_000_000);
    await org.addTask(large);
  });
});
