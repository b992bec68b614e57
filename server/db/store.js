import { Kysely, sql } from 'kysely';
import { createClock } from '../clock.js';
import { OperatorError } from '../operatorError.js';
import { createBus } from '../realtime/bus.js';
import { prepareDataFolder } from './dataFolder.js';
import { migrate } from './migrate.js';
import { assertUtf8 } from './postgresChecks.js';
import { rowsFrom } from './queries.js';
import { sqliteDialect, sqliteFile } from './sqlite.js';
import { sqliteReaders } from './sqliteReaders.js';
import { trimWal } from './walLimit.js';
import { createWriter } from './writer.js';

/**
 * Opens and migrates the database: `db` for reads, `write` for changes and `bus` for their events.
 * A read that may walk years of rows uses `longReads`, where it holds up nothing else.
 * On both databases times are epoch milliseconds, booleans 0 or 1, and JSON text.
 */
export async function openStore(config, log = console) {
  let db;
  try {
    await prepareDataFolder(config.dataDir, log);
    const dialect = config.databaseUrl ? (await import('./postgres.js')).postgresDialect : sqliteDialect;
    db = new Kysely({ dialect: await dialect(config) });
    if (config.databaseUrl) await assertUtf8(rowsFrom(db));
    await migrate(db);
    // From here on the writer does the waiting.
    if (!config.databaseUrl) await sql`pragma busy_timeout = 0`.execute(db);
  } catch (error) {
    await db?.destroy();
    if (error instanceof OperatorError) throw error;
    const place = config.databaseUrl ? 'at DATABASE_URL' : `in ${config.dataDir}`;
    throw new OperatorError(`Cannot open the database ${place}: ${error.message || error.code}`, {
      cause: error,
    });
  }
  const bus = await createBus(config, log);
  const clock = config.clock ?? createClock();
  const { idle, ...writer } = createWriter(db, bus, clock, config);
  const file = config.databaseUrl || config.inMemory ? null : sqliteFile(config.dataDir);
  const longReads = file ? sqliteReaders(file) : db;
  return {
    db,
    longReads,
    bus,
    clock,
    ...writer,
    trimWal: async () => file && trimWal(db, longReads, file),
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
