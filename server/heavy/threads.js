import { MINUTE } from '../clock.js';

/**
 * Gives `run(input, signal?)`, which calls the default export of the module at `url` on one of `count` threads.
 * They start when needed and end when idle. An abort ends the thread, and so does a heap past `heapMb`.
 * Call it inside a turn, of which there are no more at once than threads.
 */
export function createThreads(app, url, { count, heapMb }) {
  let starting;
  app.addHook('onClose', async () => (await starting)?.destroy());

  async function startPool() {
    const { Piscina } = await import('piscina');
    const pool = new Piscina({
      filename: url.href,
      minThreads: 0,
      maxThreads: count,
      idleTimeout: MINUTE,
      recordTiming: false,
      resourceLimits: { maxOldGenerationSizeMb: heapMb, maxYoungGenerationSizeMb: 16 },
    });
    return pool.on('error', (err) => app.log.error({ err }, 'An idle thread failed'));
  }

  return async function run(input, signal) {
    const pool = await (starting ??= startPool());
    return pool.run(input, { signal }).catch((error) => {
      signal?.throwIfAborted();
      throw error;
    });
  };
}

/** A Buffer comes back from a thread as a plain Uint8Array. */
export const asBuffer = (bytes) => Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength);
