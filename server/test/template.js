import { randomBytes } from 'node:crypto';
import { Kysely } from 'kysely';
import { migrate } from '../db/migrate.js';
import { postgresDialect } from '../db/postgres.js';
import { rowsFrom } from '../db/queries.js';

function using(databaseUrl, work) {
  const db = new Kysely({ dialect: postgresDialect({ databaseUrl }) });
  return work(db).finally(() => db.destroy());
}

/** Runs `work(env)`. With `env`, suites copy one migrated database instead of each migrating its own. */
export async function withTemplate(url, work) {
  const name = `dispatch_test_${randomBytes(8).toString('hex')}`;
  await using(url, (db) => rowsFrom(db)(`create database ${name}`));
  try {
    await using(Object.assign(new URL(url), { pathname: name }).href, migrate);
    await work({ TEST_DATABASE_URL: url, TEST_DATABASE_TEMPLATE: name });
  } finally {
    await using(url, (db) => rowsFrom(db)(`drop database ${name}`));
  }
}
