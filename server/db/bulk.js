// Statements over many rows whose text does not depend on how many, so that each is compiled once.
import { sql } from 'kysely';
import { isPostgres, prepared } from './queries.js';

const ROW_COUNTS = [256, 128, 64, 32, 16, 8, 4, 2, 1];
const BATCH_ROWS = 500;

/** The right side of an `in`, from one parameter that holds a JSON array of ids. */
export const idList = (db, json) =>
  isPostgres(db)
    ? sql`(select json_array_elements_text(${json}::json))`
    : sql`(select value from json_each(${json}))`;

/** A test that an expression is one of many whole numbers. */
export const isAmong = (db, expression, numbers) =>
  isPostgres(db)
    ? sql`${expression} = any(${`{${numbers}}`})`
    : sql`${expression} in (select value from json_each(${JSON.stringify(numbers)}))`;

/** Gives `insert(trx, values)`, which takes the columns of each row in turn and resolves to the rows written. */
export function bulkInsert(table, columns, onConflict) {
  const statements = ROW_COUNTS.map((count) => ({
    length: count * columns.length,
    run: prepared((db, $) => {
      const rows = Array.from({ length: count }, (_, row) =>
        Object.fromEntries(columns.map((column, index) => [column, $[row * columns.length + index]])),
      );
      const insert = db.insertInto(table).values(rows);
      return onConflict ? insert.onConflict(onConflict) : insert;
    }),
  }));

  return async (trx, values) => {
    let written = 0;
    let start = 0;
    for (const { length, run } of statements) {
      for (; start + length <= values.length; start += length) {
        written += Number((await run(trx, values.slice(start, start + length))).numAffectedRows);
      }
    }
    return written;
  };
}

/** The rows of a select that has an `id`, in arrays of a few. */
export async function* batchesOf(query) {
  let rows = [];
  do {
    rows = await query
      .where('id', '>', rows.at(-1)?.id ?? '')
      .orderBy('id')
      .limit(BATCH_ROWS)
      .execute();
    if (rows.length > 0) yield rows;
  } while (rows.length === BATCH_ROWS);
}

/** The same, row by row. */
export async function* inBatches(query) {
  for await (const rows of batchesOf(query)) yield* rows;
}
