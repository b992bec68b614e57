import { statSync } from 'node:fs';
import { sql } from 'kysely';

export const WAL_LIMIT_BYTES = 64 * 2 ** 20;

/** SQLite starts its log afresh only at a moment when nothing reads it, and long reads that overlap leave none. */
export async function trimWal(db, readers, file) {
  const wal = statSync(`${file}-wal`, { throwIfNoEntry: false });
  if (wal?.size > WAL_LIMIT_BYTES)
    await readers.whilePaused(() => sql`pragma wal_checkpoint(truncate)`.execute(db));
}
