// A write of many tasks would spend most of its time on round trips, one for each row that it adds.
import { bulkInsert } from './bulk.js';

const waitingByWrite = new WeakMap();

/** Gives `insert(trx, row)`. Within `gatherInserts` the row waits, to be written with the table's others. */
export function gatheredInsert(table, columns) {
  const insertAll = bulkInsert(table, columns);
  return async (trx, row) => {
    const values = columns.map((column) => row[column]);
    const waiting = waitingByWrite.get(trx);
    if (!waiting) await insertAll(trx, values);
    else if (waiting.has(insertAll)) waiting.get(insertAll).push(...values);
    else waiting.set(insertAll, values);
  };
}

/** Call before reading a table for which rows may be waiting. */
export async function writeGathered(trx) {
  for (const [insertAll, values] of waitingByWrite.get(trx) ?? []) await insertAll(trx, values.splice(0));
}

export async function gatherInserts(trx, work) {
  waitingByWrite.set(trx, new Map());
  try {
    const result = await work();
    await writeGathered(trx);
    return result;
  } finally {
    waitingByWrite.delete(trx);
  }
}
