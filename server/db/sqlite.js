import { existsSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import Database from 'better-sqlite3';
import { CompiledQuery, SqliteDialect, SqliteDriver } from 'kysely';
import { LRUCache } from 'lru-cache';
import { OperatorError } from '../operatorError.js';
import { WAL_LIMIT_BYTES } from './walLimit.js';

export const sqliteFile = (dataDir) => path.join(dataDir, 'dispatch.sqlite');

export function existingSqliteFile(dataDir) {
  const file = sqliteFile(dataDir);
  if (!existsSync(file)) throw new OperatorError(`There is no database in ${dataDir}. Check DATA_DIR.`);
  return file;
}

const BEGIN = CompiledQuery.raw('begin immediate');

/** Takes the write lock up front, so that a transaction which finds it taken has done nothing yet. */
class ImmediateDriver extends SqliteDriver {
  async beginTransaction(connection) {
    await connection.executeQuery(BEGIN);
  }
}

export function withStatementCache(sqlite) {
  const statements = new LRUCache({ max: 1000, memoMethod: (text) => sqlite.prepare(text) });
  return {
    prepare: (text) => statements.memo(text),
    close: () => sqlite.close(),
    get inTransaction() {
      return sqlite.inTransaction;
    },
  };
}

/** On a new file that another process is opening too, SQLite refuses this at once instead of waiting. */
async function switchToWriteAheadLog(sqlite, triesLeft = 200) {
  try {
    sqlite.pragma('journal_mode = WAL');
  } catch (error) {
    if (error.code !== 'SQLITE_BUSY' || triesLeft === 0) throw error;
    await sleep(50);
    await switchToWriteAheadLog(sqlite, triesLeft - 1);
  }
}

export async function sqliteDialect({ dataDir, inMemory }) {
  const sqlite = new Database(inMemory ? ':memory:' : sqliteFile(dataDir), { timeout: 10_000 });
  await switchToWriteAheadLog(sqlite);
  sqlite.pragma('synchronous = FULL');
  sqlite.pragma('secure_delete = ON');
  // A moving fleet rewrites the same pages, one for each driver. A longer log copies them back less often.
  sqlite.pragma('wal_autocheckpoint = 10000');
  sqlite.pragma(`journal_size_limit = ${WAL_LIMIT_BYTES}`);
  sqlite.pragma('temp_store = MEMORY');
  sqlite.pragma('cache_size = -32000');
  const options = { database: withStatementCache(sqlite) };
  return Object.assign(new SqliteDialect(options), { createDriver: () => new ImmediateDriver(options) });
}

const OTHER_SERVER_ADVICE =
  'Stop it, choose another DATA_DIR, or set DATABASE_URL to run several servers on PostgreSQL.';

/** Claims the folder for one server. The system frees the lock when the process ends, even by `kill -9`. */
export function claimDataFolder(dataDir, advice = OTHER_SERVER_ADVICE) {
  // With no wait at all, servers that start in the same instant can each turn the other away.
  const lock = new Database(path.join(dataDir, 'serve.lock'), { timeout: 500 });
  try {
    lock.pragma('journal_mode = MEMORY');
    lock.exec('begin exclusive');
  } catch (error) {
    lock.close();
    if (error.code !== 'SQLITE_BUSY') throw error;
    throw new OperatorError(`Another server is already using ${dataDir}. ${advice}`);
  }
  return () => lock.close();
}
