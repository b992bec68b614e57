import { mkdir } from 'node:fs/promises';
import { Kysely } from 'kysely';
import { OperatorError } from '../operatorError.js';
import { createBus } from '../realtime/bus.js';
import { migrate } from './migrate.js';
import { sqliteReaders } from './sqliteReaders.js';
import { createWriter } from './writer.js';

async function openDialect(config) {
  if (config.databaseUrl) return (await import('./postgres.js')).postgresDialect(config);
  return (await import('./sqlite.js')).sqliteDialect(config);
}

async function openLongReads(db, { databaseUrl, inMemory, dataDir }) {
  if (databaseUrl || inMemory) return db;
  const { sqliteFile } = await import('./sqlite.js');
  return sqliteReaders(sqliteFile(dataDir));
}

/**
 * Opens and migrates the database: `db` for reads, `write` for changes and `bus` for their events.
 * A read that may walk years of rows uses `longReads`, where it holds up nothing else.
 * On both databases times are epoch milliseconds, booleans 0 or 1, and JSON text.
 */
export async function openStore(config, log = console) {
  let db;
  try {
    await mkdir(config.dataDir, { recursive: true, mode: 0o700 });
    db = new Kysely({ dialect: await openDialect(config) });
    await migrate(db);
  } catch (error) {
    await db?.destroy();
    if (error instanceof OperatorError) throw error;
    const place = config.databaseUrl ? 'at DATABASE_URL' : `in ${config.dataDir}`;
    throw new OperatorError(`Cannot open the database ${place}: ${error.message || error.code}`, {
      cause: error,
    });
  }
  const bus = await createBus(config, log);
  const { write, idle } = createWriter(db, bus);
  const longReads = await openLongReads(db, config);
  return {
    db,
    longReads,
    bus,
    write,
    async close() {
      await idle();
      await bus.close();
      await longReads.destroy();
      await db.destroy();
    },
  };
}

/** Runs one command's work on the store and closes it. */
export async function withStore(config, work) {
  const store = await openStore(config);
  try {
    return await work(store);
  } finally {
    await store.close();
  }
}
