// What a backup needs of each database. Nothing here migrates: a backup before an upgrade must change nothing.
import { execFile } from 'node:child_process';
import { existsSync, fdatasyncSync } from 'node:fs';
import { copyFile, open, rename } from 'node:fs/promises';
import { promisify } from 'node:util';
import Database from 'better-sqlite3';
import { Client } from '../db/postgres.js';
import { sqliteFile } from '../db/sqlite.js';
import { syncToDisk } from '../diskSync.js';
import { OperatorError } from '../operatorError.js';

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
    if (!existsSync(live)) throw new OperatorError(`There is no database in ${dataDir}. Check DATA_DIR.`);
    const db = new Database(live, { fileMustExist: true, timeout: 10_000 });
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
    isEmpty: async () => true,
    async load(file) {
      await copyFile(file, `${live}.partial`);
      await syncToDisk(`${live}.partial`);
      await rename(`${live}.partial`, live);
      await syncToDisk(dataDir);
    },
  };
}

const UNDEFINED_TABLE = '42P01';

// Not through `URL`, which refuses the form for a Unix socket and re-encodes the other parameters.
const withoutPassword = (url) =>
  url.replace(/^(\w+:\/\/[^:/?]*):[^/?]*@/, '$1@').replace(/(?<=[?&])password=[^&]*&?/, '');

function postgres({ databaseUrl }) {
  const newClient = () => new Client({ connectionString: databaseUrl });

  async function rows(query) {
    const client = newClient();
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

  /** Every user of the machine can read a command line, so the password travels in the environment. */
  async function run(tool, ...args) {
    const env = { ...process.env, PGPASSWORD: newClient().password ?? undefined };
    const connection = ['--no-password', `--dbname=${withoutPassword(databaseUrl)}`];
    await promisify(execFile)(tool, [...connection, ...args], { env }).catch((error) => {
      throw new OperatorError(
        error.code === 'ENOENT'
          ? `${tool} is not on the PATH. Install PostgreSQL’s client tools, as new as the server or newer.`
          : `${tool} failed: ${error.stderr.trim() || error.signal}`,
      );
    });
  }

  return {
    kind: 'PostgreSQL',
    rows,
    dump: (file) => run('pg_dump', '--format=custom', `--file=${file}`),
    isEmpty: async () => (await rows('select 1 from pg_stat_user_tables limit 1')).length === 0,
    // The new database may belong to another role, and only an extension's owner may comment on it.
    load: (file) =>
      run('pg_restore', '--single-transaction', '--no-owner', '--no-privileges', '--no-comments', file),
  };
}

export const databaseOf = (config) => (config.databaseUrl ? postgres(config) : sqlite(config));
