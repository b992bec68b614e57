import { PostgresDialect } from 'kysely';
import pg from 'pg';
import { statementNames } from './queries.js';

// Times and counts are bigint, and all of them fit a JavaScript number.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

const clients = new Set();

/** Fails every query of this process that waits on PostgreSQL. The pool opens new connections as it needs them. */
export const cutConnections = () => clients.forEach((client) => client.connection.stream.destroy());

export class Client extends pg.Client {
  constructor(options) {
    super({
      ...options,
      keepAlive: true,
      keepAliveInitialDelayMillis: 10_000,
      connectionTimeoutMillis: 5000,
      // Frees the locks of a server that has frozen or dropped off the network.
      idle_in_transaction_session_timeout: 30_000,
    });
    // A broken connection also rejects its queries, which is where it is handled.
    this.on('error', () => {});
    this.once('connect', () => clients.add(this)).once('end', () => clients.delete(this));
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
