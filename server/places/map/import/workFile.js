import Database from 'better-sqlite3';

/** A SQLite file for an import to fill. It needs no journal: an import that fails is thrown away whole. */
export function createWorkFile(file, schema) {
  const db = new Database(file).unsafeMode();
  db.exec(`pragma journal_mode = off; pragma synchronous = off; pragma cache_size = -32000; ${schema}`);
  return db;
}
