// What a backup needs of each database. Nothing here migrates: a backup before an upgrade must change nothing.
import { createReadStream, fdatasyncSync } from 'node:fs';
import { open, rename, writeFile } from 'node:fs/promises';
import Database from 'better-sqlite3';
import { Client } from '../db/postgres.js';
import { assertReadyToFill } from '../db/postgresChecks.js';
import { existingSqliteFile, sqliteFile } from '../db/sqlite.js';
import { syncToDisk } from '../diskSync.js';
import { OperatorError } from '../operatorError.js';
import { runPostgresTool } from './postgresTools.js';

export const DUMP_NAMES = { SQLite: 'dispatch.sqlite', PostgreSQL: 'dispatch.pgdump' };

const PAGES_A_STEP = 500;

async function copySnapshot(db, file) {
  // Outside a read transaction, the copy would start again at each write and never end on a busy server.
  db.exec('begin; select count(*) from sqlite_schema');
  const copy = await open(file, 'wx');
  // Synced in small steps: one large sync would hold up the server's own commits on the same disk.
  function progress() {
    fdatasyncSync(copy.fd);
    return PAGES_A_STEP;
  }
  await db.backup(file, { progress }).finally(() => copy.close());
}

function sqlite({ dataDir }) {
  const live = sqliteFile(dataDir);
  async function withDatabase(work) {
    const db = new Database(existingSqliteFile(dataDir), { fileMustExist: true, timeout: 10_000 });
    try {
      return await work(db);
    } finally {
      db.close();
    }
  }

  return {
    kind: 'SQLite',
    rows: (query) => withDatabase((db) => db.prepare(query).all()),
    dump: (file) => withDatabase((db) => copySnapshot(db, file)),
    assertReadyToFill() {},
    async load(file) {
      // Not `copyFile`, which would carry over the mode of a backup that others can read.
      await writeFile(`${live}.partial`, createReadStream(file));
      await syncToDisk(`${live}.partial`);
      await rename(`${live}.partial`, live);
      await syncToDisk(dataDir);
    },
  };
}

const UNDEFINED_TABLE = '42P01';

function postgres({ databaseUrl }) {
  async function rows(query) {
    const client = new Client({ connectionString: databaseUrl });
    await client.connect().catch((error) => {
      throw new OperatorError(`Cannot open the database at DATABASE_URL: ${error.message || error.code}`);
    });
    try {
      return (await client.query(query)).rows;
    } catch (error) {
      if (error.code !== UNDEFINED_TABLE) throw error;
      throw new OperatorError('There is no Driver Dispatch database at DATABASE_URL.');
    } finally {
      await client.end();
    }
  }

  const run = (...command) => runPostgresTool(databaseUrl, ...command);

  return {
    kind: 'PostgreSQL',
    rows,
    dump: (file) => run('pg_dump', '--format=custom', `--file=${file}`),
    assertReadyToFill: () => assertReadyToFill(rows),
    // The new database may belong to another role, and only an extension's owner may comment on it.
    load: (file) =>
      run('pg_restore', '--single-transaction', '--no-owner', '--no-privileges', '--no-comments', file),
  };
}

export const databaseOf = (config) => (config.databaseUrl ? postgres(config) : sqlite(config));
