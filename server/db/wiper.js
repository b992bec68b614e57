// SQLite zeroes a row that it deletes, but its log keeps earlier pages, and a page that was split keeps stray copies
// of the rows that left it. Only rewriting the file removes those, and other writes wait for that.
import { statSync } from 'node:fs';
import { createThreads } from '../heavy/threads.js';
import { sqliteFile } from './sqlite.js';

const QUICK_TO_REWRITE_BYTES = 64 * 2 ** 20;

/** `wipe({rewrite})` empties SQLite's log, after rewriting its file if asked. PostgreSQL's files are its own. */
export function createWiper(app) {
  const { databaseUrl, inMemory, dataDir, quickToRewriteBytes = QUICK_TO_REWRITE_BYTES } = app.config;
  if (databaseUrl || inMemory) return { isQuickToRewrite: () => true, wipe: async () => {} };
  const file = sqliteFile(dataDir);
  const onThread = createThreads(app, new URL('./wiperThread.js', import.meta.url), { count: 1, heapMb: 32 });
  return {
    isQuickToRewrite: () => statSync(file).size <= quickToRewriteBytes,
    wipe: ({ rewrite }) => onThread({ file, rewrite }),
  };
}
