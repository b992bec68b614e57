// Looks for a customer in everything that a server stores.
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { brotliDecompressSync } from 'node:zlib';
import { isPostgres, rowsFrom } from '../db/queries.js';
import { toPod } from '../proofs/queries.js';

// Fictional. The last letter is so rare that it also shows in a trigram index.
export const NAME = 'Quillfeather𠮷';
export const PHONE = '0870009911223';
export const PINS = [
  { lat: 53.3417291, lng: -6.2917283 },
  { lat: 53.3528317, lng: -6.2739146 },
];

const DEGREES = PINS.flatMap(Object.values);
const WORDS = ['uillfeather', '𠮷', PHONE, ...DEGREES.map(String)];

const UNPACKED = { pods: toPod, reply_packs: ({ replies }) => String(brotliDecompressSync(replies)) };

export async function tablesOf(db) {
  const rows = await rowsFrom(db)(
    isPostgres(db)
      ? 'select relname as name from pg_stat_user_tables'
      : "select name from pragma_table_list where type = 'table' and name not glob 'sqlite_*'",
  );
  return rows.map(({ name }) => name).sort();
}

export const tellsOfCustomer = (data, more = []) =>
  [...WORDS, ...more].some((word) => JSON.stringify(data).includes(word));

export async function tablesWithTraces({ app: { db } }, more) {
  const tables = [];
  for (const table of await tablesOf(db)) {
    const rows = await db.selectFrom(table).selectAll().execute();
    if (tellsOfCustomer([rows, rows.map((row) => UNPACKED[table]?.(row))], more)) tables.push(table);
  }
  return tables;
}

// As SQLite stores a number.
const asDouble = (number) => Buffer.from(Float64Array.of(number).buffer).reverse();

/** The files of the data folder with a trace in their name or their bytes. */
export async function filesWithTraces({ config: { dataDir } }, more = []) {
  const needles = [...WORDS, ...more, ...DEGREES.map(asDouble)];
  const files = [];
  for (const entry of await readdir(dataDir, { recursive: true, withFileTypes: true })) {
    if (!entry.isFile()) continue;
    const bytes = Buffer.concat([
      Buffer.from(entry.name),
      await readFile(path.join(entry.parentPath, entry.name)),
    ]);
    if (needles.some((needle) => bytes.includes(needle))) files.push(entry.name);
  }
  return files;
}
