import { sql } from 'kysely';
import { fieldRefusal } from '../../domain/errors.js';

// An order is `{keys: {column: 'number' | 'string'}, direction}`, and its keys together are unique.
export const BY_ID = { keys: { id: 'string' }, direction: 'asc' };

export const cursorOf = (row, { keys }) =>
  Buffer.from(JSON.stringify(Object.keys(keys).map((key) => row[key]))).toString('base64url');

const FITS = {
  number: Number.isSafeInteger,
  string: (value) => typeof value === 'string' && !value.includes('\0'),
};

export function readCursor(cursor, { keys }) {
  const kinds = Object.values(keys);
  try {
    const values = JSON.parse(Buffer.from(cursor, 'base64url'));
    if (values.length === kinds.length && values.every((value, at) => FITS[kinds[at]](value))) return values;
  } catch {
    // Refused below, like any other cursor that we did not issue.
  }
  throw fieldRefusal('cursor', 'Pass the “next” of an earlier page as the cursor.');
}

/** Adds conditions, each the arguments of a `where`. A false one is skipped. */
export const narrow = (query, conditions) =>
  conditions.filter(Boolean).reduce((narrowed, condition) => narrowed.where(...condition), query);

/** A text column's value, in a form that keeps the planner off the indexes that start with that column. */
export const unindexed = (column) => sql`(${sql.ref(column)} || '')`;

export const ordered = (query, { keys, direction }) =>
  Object.keys(keys).reduce((sorted, key) => sorted.orderBy(key, direction), query);

export function afterCursor(query, cursor, order) {
  if (!cursor) return query;
  const columns = sql.join(Object.keys(order.keys).map((key) => sql.ref(key)));
  const values = readCursor(cursor, order).map((value) =>
    typeof value === 'number' ? sql`cast(${value} as bigint)` : value,
  );
  return query.where(
    sql`(${columns}) ${sql.raw(order.direction === 'asc' ? '>' : '<')} (${sql.join(values)})`,
  );
}

/** A page ends before the row that would take it past this, whatever its `limit`. It always has its first. */
export const PAGE_BYTES = 2_000_000;

export const bytesOf = (row) =>
  Object.values(row).reduce(
    (sum, value) => sum + (typeof value === 'string' ? Buffer.byteLength(value) : 0),
    0,
  );

/** The API's `{items, next}`, from an async iterable of arrays of rows, which is read no further than needed. */
export async function fillPage(batches, limit, order, toItem, sizeOf = bytesOf) {
  const items = [];
  let bytes = 0;
  let last;
  for await (const rows of batches) {
    for (const row of rows) {
      bytes += sizeOf(row);
      if (items.length === limit || (last && bytes > PAGE_BYTES))
        return { items, next: cursorOf(last, order) };
      items.push(toItem(row));
      last = row;
    }
  }
  return { items, next: null };
}

/**
 * One page of a select. Where a row can be large, `rowsAtOnce` keeps far more than a page from being read.
 * `sizeOf(row)` gives the bytes of one that is stored compressed.
 */
export function page(query, { cursor, limit, rowsAtOnce = limit + 1, sizeOf }, order, toItem) {
  async function* batchesAfter(after) {
    const rows = await ordered(afterCursor(query, after, order), order)
      .limit(rowsAtOnce)
      .execute();
    yield rows;
    if (rows.length === rowsAtOnce) yield* batchesAfter(cursorOf(rows.at(-1), order));
  }
  return fillPage(batchesAfter(cursor), limit, order, toItem, sizeOf);
}
