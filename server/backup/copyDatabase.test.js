import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import Database from 'better-sqlite3';
import { Kysely } from 'kysely';
import { loadConfig } from '../config.js';
import { postgresDialect } from '../db/postgres.js';
import { rowsFrom } from '../db/queries.js';
import { claimDataFolder, sqliteFile } from '../db/sqlite.js';
import { withStore } from '../db/store.js';
import { OperatorError } from '../operatorError.js';
import { assertCommandRefused, runCommand } from '../test/command.js';
import { createStorage, NEEDS_POSTGRES } from '../test/harness.js';
import { assertRepliesKept, clientsOf } from '../test/releases/replies.js';
import { RELEASES, serveStored, storeRelease } from '../test/releases/stored.js';
import { copyDatabase, copyTables } from './copyDatabase.js';
import { checksumOf } from './folders.js';

const QUIET = { step() {}, during() {} };

describe('copy-database', NEEDS_POSTGRES, () => {
  async function emptyTarget(t) {
    const storage = await createStorage('PostgreSQL');
    const db = new Kysely({ dialect: postgresDialect(loadConfig(storage.env)) });
    t.after(() => db.destroy().then(storage.remove));
    return { storage, env: storage.env, db, rows: rowsFrom(db), file: sqliteFile(storage.env.DATA_DIR) };
  }

  for (const [release, upgraded] of [...RELEASES.map((each) => [each, false]), [RELEASES.at(-1), true]]) {
    test(`what ${release} stored${upgraded ? ', once upgraded,' : ''} answers alike from PostgreSQL`, async (t) => {
      const { storage, env, db, file } = await emptyTarget(t);
      const record = await storeRelease(release, 'SQLite', env);
      if (upgraded) await withStore(loadConfig({ DATA_DIR: env.DATA_DIR }), () => {});
      const checksum = await checksumOf(file);
      if (upgraded) {
        const { code, stdout, stderr } = await runCommand(['copy-database'], env);
        assert.deepEqual([code, stderr], [0, '']);
        for (const { name } of await db.introspection.getTables())
          assert.match(stdout, new RegExp(`^${name}: \\d+ copied and verified$`, 'm'));
      } else await copyDatabase(loadConfig(env), QUIET);
      assert.equal(await checksumOf(file), checksum);

      const server = await serveStored(storage, record);
      try {
        const clients = clientsOf(server, record);
        await assertRepliesKept(clients, record.replies);
        await clients.admin.post('/groups', { name: 'After the copy' });
      } finally {
        await server.close();
      }
    });
  }

  test('a mistake gets a sentence, and a failure leaves the target empty', async (t) => {
    const { env, db, rows, file } = await emptyTarget(t);
    const refused = (sentence) =>
      assert.rejects(
        copyDatabase(loadConfig(env), QUIET),
        (error) => error instanceof OperatorError && sentence.test(error.message),
      );
    await assertCommandRefused(['copy-database'], { ...env, DATABASE_URL: '' }, /Set DATABASE_URL/);
    await refused(/no database in/);
    await storeRelease(RELEASES.at(-1), 'SQLite', env);
    const release = claimDataFolder(env.DATA_DIR);
    await refused(/Stop it first/).finally(release);

    new Database(file).exec("update vehicles set active = 'maybe'").close();
    await refused(/in the table vehicles/);
    assert.deepEqual(await db.introspection.getTables(), []);

    await rows('create table theirs (id integer)');
    await refused(/is not empty/);
    new Database(file).exec("insert into migrations values ('999-future.js')").close();
    await refused(/newer Driver Dispatch/);
  });

  test('tables that it has never heard of keep their values, keys and sequences', async (t) => {
    const { db, rows } = await emptyTarget(t);
    const columns = `parent integer references later (id), big bigint, ratio double precision, note text,
      twice integer generated always as (id * 2) stored`;
    const source = new Database(':memory:').exec(
      `create table later (id integer primary key, bytes blob, ${columns})`,
    );
    const note = 'Łukasz "{a,b}" \\ 🚚\n';
    source
      .prepare(
        `insert into later values (1, x'00ff5c', 7, 9007199254740993, 0.1 + 0.2, ?), (7, x'', null, null, 1e-300, 'NULL')`,
      )
      .run(note);
    await rows(
      `create table later (id integer generated always as identity primary key, bytes bytea, ${columns})`,
    );
    const copy = () => db.transaction().execute((trx) => copyTables(source, trx, QUIET));
    await copy();
    assert.deepEqual(await rows('select bytes, big::text, ratio, note, twice from later order by id'), [
      { bytes: Buffer.from([0, 255, 92]), big: '9007199254740993', ratio: 0.1 + 0.2, note, twice: 2 },
      { bytes: Buffer.alloc(0), big: null, ratio: 1e-300, note: 'NULL', twice: 14 },
    ]);
    assert.deepEqual(await rows('insert into later default values returning id'), [{ id: 8 }]);
    await assert.rejects(rows('insert into later (parent) values (99)'), /foreign key/);

    await rows('alter table later alter column ratio type numeric(9, 3)');
    await assert.rejects(copy(), /differs from the source/);
  });
});
