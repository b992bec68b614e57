import { PostgresAdapter, sql } from 'kysely';

export const isPostgres = (db) => db.getExecutor().adapter instanceof PostgresAdapter;

/** Locks the rows that a select reads until the commit. SQLite has one writer, so it needs no row locks. */
export const locked = (db, query) => (isPostgres(db) ? query.forNoKeyUpdate() : query);

/** The column type for ids and words: bytewise order on both databases, so that ranges and cursors agree. */
export const keyText = (db) => (isPostgres(db) ? sql`text collate "C"` : 'text');

/** Gives `rows(text)`, for statements with no parameters. */
export const rowsFrom = (db) => async (text) => (await sql.raw(text).execute(db)).rows;

class Placeholder {
  constructor(name) {
    this.name = name;
  }
}

const placeholders = new Proxy({}, { get: (_, name) => new Placeholder(name) });

/** PostgreSQL plans a statement once for each connection only when it has a name. */
export const statementNames = new Map();

/**
 * Compiles a hot query once for each dialect.
 *
 *     const byId = prepared((db, $) => db.selectFrom('tasks').selectAll().where('id', '=', $.id));
 *     const { rows } = await byId(trx, { id });
 */
export function prepared(build) {
  const byDialect = new Map();
  return (db, values) => {
    const dialect = isPostgres(db);
    let query = byDialect.get(dialect);
    if (!query) {
      query = build(db, placeholders).compile();
      byDialect.set(dialect, query);
      if (!statementNames.has(query.sql)) statementNames.set(query.sql, `hot${statementNames.size}`);
    }
    const parameters = query.parameters.map((value) =>
      value instanceof Placeholder ? (values[value.name] ?? null) : value,
    );
    return db.executeQuery({ ...query, parameters });
  };
}

/** `{column: $.column}` for the values of a prepared insert or update. */
export const placeholdersFor = (columns) =>
  Object.fromEntries(columns.map((column) => [column, placeholders[column]]));
