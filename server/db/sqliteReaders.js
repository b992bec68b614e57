import { DummyDriver, Kysely, SqliteDialect } from 'kysely';

export const READER_THREADS = 3;

/** Runs each query on one of a few threads, which start with the first. */
class ThreadDriver extends DummyDriver {
  running = new Set();
  paused = null;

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
        while (this.paused) await this.paused;
        const read = this.pool.run({ sql, parameters });
        this.running.add(read);
        const { rows, failure } = await read.finally(() => this.running.delete(read));
        if (failure) throw Object.assign(new Error(), failure);
        return { rows };
      },
    };
  }

  /** Runs `work` once the reads under way are over, and starts no other until it is done. */
  whilePaused(work) {
    const done = Promise.allSettled(this.running).then(work);
    this.paused = Promise.allSettled([done]).then(() => (this.paused = null));
    return done;
  }

  destroy() {
    return this.pool.close();
  }
}

/** A read-only handle on a database file. SQLite works in the caller's thread, where a long read would stop everything. */
export function sqliteReaders(file) {
  const driver = new ThreadDriver(file);
  const db = new Kysely({ dialect: Object.assign(new SqliteDialect({}), { createDriver: () => driver }) });
  return Object.assign(db, { whilePaused: (work) => driver.whilePaused(work) });
}
