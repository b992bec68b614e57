import { DummyDriver, Kysely, SqliteDialect } from 'kysely';

export const READER_THREADS = 3;

/** Runs each query on one of a few threads, which start with the first. */
class ThreadDriver extends DummyDriver {
  constructor(file) {
    super();
    this.file = file;
  }

  async init() {
    const { Piscina } = await import('piscina');
    this.pool = new Piscina({
      filename: new URL('./sqliteReaderThread.js', import.meta.url).href,
      workerData: this.file,
      minThreads: READER_THREADS,
      maxThreads: READER_THREADS,
      recordTiming: false,
      resourceLimits: { maxYoungGenerationSizeMb: 8 },
    });
  }

  async acquireConnection() {
    return {
      executeQuery: async ({ sql, parameters }) => {
        const { rows, failure } = await this.pool.run({ sql, parameters });
        if (failure) throw Object.assign(new Error(), failure);
        return { rows };
      },
    };
  }

  destroy() {
    return this.pool.close();
  }
}

/** A read-only handle on a database file. SQLite works in the caller's thread, where a long read would stop everything. */
export const sqliteReaders = (file) =>
  new Kysely({
    dialect: Object.assign(new SqliteDialect({}), { createDriver: () => new ThreadDriver(file) }),
  });
