import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { sql } from 'kysely';
import { loadConfig } from '../config.js';
import { createStorage, NEEDS_POSTGRES, onBothDatabases, suiteServer } from '../test/harness.js';
import { openStore } from './store.js';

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
