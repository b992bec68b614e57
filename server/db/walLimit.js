import { stat } from 'node:fs/promises';
import { sql } from 'kysely';

export const WAL_LIMIT_BYTES = 64 * 2 ** 20;

/** SQLite starts its log afresh only at a moment when nothing reads it, and long reads that overlap leave none. */
export async function trimWal(db, readers, file) {
  const { size } = await stat(`${file}-wal`);
  if (size > WAL_LIMIT_BYTES)
    await readers.whilePaused(() => sql`pragma wal_checkpoint(truncate)`.execute(db));
}
