import Database from 'better-sqlite3';
import { Kysely } from 'kysely';
import { applyMigrations, lockSchema, pendingMigrations } from '../db/migrate.js';
import { postgresDialect } from '../db/postgres.js';
import { assertReadyToFill } from '../db/postgresChecks.js';
import { rowsFrom } from '../db/queries.js';
import { claimDataFolder, existingSqliteFile } from '../db/sqlite.js';
import { OperatorError } from '../operatorError.js';
import { copyTable, quoted } from './copyTable.js';

// Virtual tables, and the shadow tables that hold their data, are indexes. PostgreSQL has its own.
const SOURCE_TABLES = `select name from pragma_table_list
  where schema = 'main' and type = 'table' and name not glob 'sqlite_*' order by name`;

const FOREIGN_KEYS = `select format('alter table %s drop constraint %I', conrelid::regclass, conname) as remove,
    format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)) as add
  from pg_constraint where contype = 'f' and conrelid in (select relid from pg_stat_user_tables)`;

const INDEXES = `select format('drop index %s', indexrelid::regclass) as remove, pg_get_indexdef(indexrelid) as add
  from pg_stat_user_indexes where indexrelid not in (select conindid from pg_constraint)`;

/** Copies every table into its like. Without foreign keys any order will do, and an index is quicker built whole. */
export async function copyTables(source, trx, progress) {
  const run = rowsFrom(trx);
  const tables = source.prepare(SOURCE_TABLES).pluck().all();
  const postponed = [...(await run(FOREIGN_KEYS)), ...(await run(INDEXES))];
  for (const { remove } of postponed) await run(remove);
  let rows = 0;
  for (const table of tables) {
    try {
      // Migrations write rows of their own, such as a new signing secret.
      await run(`truncate ${quoted(table)}`);
      rows += await copyTable(source, trx, table, progress);
      await run(`analyze ${quoted(table)}`);
    } catch (cause) {
      throw new Error(`in the table ${table}, ${cause.message}`, { cause });
    }
  }
  progress.step('Building the indexes');
  for (const { add } of postponed.toReversed()) await run(add);
  return { tables: tables.length, rows };
}

/** An older release's rows go into that release's tables and are upgraded there, so the source is only read. */
async function fill(source, trx, progress) {
  const pending = await pendingMigrations(source.prepare('select name from migrations').pluck().all());
  await lockSchema(trx);
  await assertReadyToFill(rowsFrom(trx));
  await applyMigrations(trx, (name) => !pending.includes(name));
  const copied = await copyTables(source, trx, progress);
  if (pending.length > 0) progress.step('Upgrading the copy');
  await applyMigrations(trx);
  return copied;
}

/**
 * Copies DATA_DIR's SQLite database to DATABASE_URL in one transaction, and resolves to `{tables, rows}`.
 * `progress.step(line)` hears of each step, and `progress.during(line)` of each batch within one.
 */
export async function copyDatabase(config, progress) {
  if (!config.databaseUrl)
    throw new OperatorError('Set DATABASE_URL to the empty PostgreSQL database to fill.');
  const file = existingSqliteFile(config.dataDir);
  const releaseFolder = claimDataFolder(
    config.dataDir,
    'Stop it first, or the copy would miss its next writes.',
  );
  const target = new Kysely({ dialect: postgresDialect(config) });
  let source;
  try {
    source = new Database(file, { readonly: true }).exec('begin');
    return await target.transaction().execute((trx) => fill(source, trx, progress));
  } catch (cause) {
    if (cause instanceof OperatorError) throw cause;
    throw new OperatorError(`Cannot copy to DATABASE_URL: ${cause.message || cause.code}`, { cause });
  } finally {
    source?.close();
    await target.destroy();
    releaseFolder();
  }
}
