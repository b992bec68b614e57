import Database from 'better-sqlite3';
import { LRUCache } from 'lru-cache';
import Piscina from 'piscina';

let sqlite;
const statements = new LRUCache({ max: 200, memoMethod: (text) => sqlite.prepare(text) });

export default function read({ sql, parameters }) {
  try {
    sqlite ??= new Database(Piscina.workerData, { readonly: true, timeout: 10_000 });
    return { rows: statements.memo(sql).all(parameters) };
  } catch ({ message, code }) {
    // An Error loses its code between threads.
    return { failure: { message, code } };
  }
}
