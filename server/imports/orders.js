import { keyOf, statementsOf } from '../../domain/imports/matching.js';
import { orderReader } from '../../domain/imports/order.js';
import { digestIn } from './digests.js';

/**
 * Gives `orderOf(row)`: its order with its mends. The `key` and `digests` are of its cells as the file has them, so
 * that the same file finds the same task again, unchanged, whatever was mended.
 */
export function rowReader(orgId, reading, drivers) {
  const readOrder = orderReader(reading, drivers);
  return (row) => {
    const inFile = readOrder(row);
    const { given, ...order } = row.mends ? readOrder(row, row.mends) : inFile;
    const known = !given.reference && inFile.task.address && inFile.day ? inFile : order;
    const digests = Object.entries(statementsOf(inFile)).map(([name, text]) => [name, digestIn(orgId, text)]);
    return {
      ...order,
      hasOwnPin: Boolean(given.pin),
      hasOwnAddress: Boolean(given.address),
      key: order.day
        ? digestIn(orgId, keyOf({ ...known.task, reference: given.reference }, known.day))
        : null,
      digests: Object.fromEntries(digests),
    };
  };
}
