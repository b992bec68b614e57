import { groupBy } from '../lists.js';
import { stockName } from '../proofs/quantities.js';
import { linesWithCode } from '../proofs/scans.js';

const sum = (lines, field) => lines.reduce((total, line) => total + line[field], 0);

/** A task that lists no stock is one parcel, and a parcel with no code of its own is known by the order's reference. */
function linesOf(stop, loaded) {
  const { id: taskId, attempt, title, reference, stock } = stop.task;
  const lines = stock.length > 0 ? stock : [{ id: '', sku: '', description: title, expectedQty: 1 }];
  return lines
    .filter(({ expectedQty }) => expectedQty > 0)
    .map((line) => {
      const article = line.sku ? `sku ${line.sku.toUpperCase()}` : `name ${line.description}`;
      const key = [taskId, attempt, line.id, article].join(' ');
      const barcode = line.barcode || line.sku || reference;
      return { ...line, key, article, barcode, stop, counted: Math.min(loaded[key] ?? 0, line.expectedQty) };
    });
}

/**
 * What these `driversStops` need in the van, summed by SKU: `{id, sku, name, expected, counted, lines}`.
 * `loaded` holds counts by each line's `key`, so that they follow a stop to another round, and an added one shows.
 */
export function loadingList(stops, loaded) {
  const all = stops.flatMap((stop) => linesOf(stop, loaded));
  return [...groupBy(all, ({ article }) => article)]
    .map(([id, lines]) => ({
      id,
      sku: lines[0].sku,
      name: stockName(lines[0]),
      expected: sum(lines, 'expectedQty'),
      counted: sum(lines, 'counted'),
      lines,
    }))
    .sort((a, b) => a.name.localeCompare(b.name));
}

export const loadingTotals = (list) => ({ expected: sum(list, 'expected'), counted: sum(list, 'counted') });

/** The `{item, line}` that a code counts for: the first line that is short, or else a full one. */
export function findParcel(list, code) {
  const found = list.flatMap((item) => linesWithCode(item.lines, code).map((line) => ({ item, line })));
  return found.find(({ line }) => line.counted < line.expectedQty) ?? found[0];
}
