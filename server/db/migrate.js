import { readdir } from 'node:fs/promises';
import { sql } from 'kysely';
import { OperatorError } from '../operatorError.js';
import { isPostgres } from './queries.js';

const FOLDER = new URL('./migrations/', import.meta.url);

/** Keeps every other process from migrating until the commit. SQLite's write lock does that already. */
export async function lockSchema(trx) {
  if (isPostgres(trx)) await sql`select pg_advisory_xact_lock(hashtext('driver-dispatch'))`.execute(trx);
}

/** The files of `migrations/` that are not among those `applied`, in order. Refuses a newer database. */
export async function pendingMigrations(applied) {
  const known = (await readdir(FOLDER)).filter((name) => name.endsWith('.js')).sort();
  if (applied.some((name) => !known.includes(name))) {
    throw new OperatorError(
      'This database was written by a newer Driver Dispatch. Upgrade the program to use it.',
    );
  }
  return known.filter((name) => !applied.includes(name));
}

/** Applies those of the pending migrations whose name is `wanted`, inside the caller's transaction. */
export async function applyMigrations(trx, wanted = () => true) {
  await lockSchema(trx);
  await trx.schema
    .createTable('migrations')
    .ifNotExists()
    .addColumn('name', 'text', (column) => column.primaryKey())
    .execute();
  const applied = (await trx.selectFrom('migrations').select('name').execute()).map((row) => row.name);
  for (const name of (await pendingMigrations(applied)).filter(wanted)) {
    const { up } = await import(new URL(name, FOLDER));
    await up(trx);
    await trx.insertInto('migrations').values({ name }).execute();
  }
}

/**
 * Applies the migrations that the database lacks, all or none, one process at a time.
 * `upTo` stops at that number, to make the database of an earlier release.
 */
export const migrate = (db, { upTo = Infinity } = {}) =>
  db.transaction().execute((trx) => applyMigrations(trx, (name) => parseInt(name, 10) <= upTo));
