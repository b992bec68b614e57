import { readdir } from 'node:fs/promises';
import { sql } from 'kysely';
import { OperatorError } from '../operatorError.js';
import { isPostgres } from './queries.js';

const FOLDER = new URL('./migrations/', import.meta.url);

/**
 * Applies the files of `migrations/` that the database lacks, all or none, one process at a time.
 * `upTo` stops at that number, to make the database of an earlier release.
 */
export async function migrate(db, { upTo = Infinity } = {}) {
  const files = await readdir(FOLDER);
  const known = files.filter((name) => name.endsWith('.js') && parseInt(name, 10) <= upTo).sort();
  await db.transaction().execute(async (trx) => {
    if (isPostgres(trx)) await sql`select pg_advisory_xact_lock(hashtext('driver-dispatch'))`.execute(trx);
    await trx.schema
      .createTable('migrations')
      .ifNotExists()
      .addColumn('name', 'text', (column) => column.primaryKey())
      .execute();
    const applied = (await trx.selectFrom('migrations').select('name').execute()).map((row) => row.name);
    if (applied.some((name) => !known.includes(name))) {
      throw new OperatorError(
        'This database was written by a newer Driver Dispatch. Upgrade the program to use it.',
      );
    }
    for (const name of known.filter((file) => !applied.includes(file))) {
      const { up } = await import(new URL(name, FOLDER));
      await up(trx);
      await trx.insertInto('migrations').values({ name }).execute();
    }
  });
}
