import { PostgresDialect } from 'kysely';
import pg from 'pg';
import { statementNames } from './queries.js';

// Times and counts are bigint, and all of them fit a JavaScript number.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

export class Client extends pg.Client {
  constructor(options) {
    super({
      ...options,
      keepAlive: true,
      keepAliveInitialDelayMillis: 10_000,
      connectionTimeoutMillis: 5000,
    });
    // A broken connection also rejects its queries, which is where it is handled.
    this.on('error', () => {});
  }

  query(text, values) {
    return super.query({ text, values, name: statementNames.get(text) });
  }
}

export function postgresDialect({ databaseUrl }) {
  const pool = new pg.Pool({ connectionString: databaseUrl, Client, connectionTimeoutMillis: 10_000 });
  // The pool drops an idle connection that breaks and opens another when it needs one.
  pool.on('error', () => {});
  return new PostgresDialect({ pool });
}
