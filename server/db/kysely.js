// Node loads Kysely's many files in half the time as CommonJS, which is a tenth of the server's start.
import { createRequire } from 'node:module';

export const {
  CompiledQuery,
  DummyDriver,
  Kysely,
  PostgresAdapter,
  PostgresDialect,
  sql,
  SqliteDialect,
  SqliteDriver,
} = createRequire(import.meta.url)('kysely');
