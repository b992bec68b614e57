/** Every stock line with what was handed over. A line that `delivered` leaves out was delivered in full. */
export function deliveredLines(stock, delivered = []) {
  const entries = new Map(delivered.map((entry) => [entry.stockLineId, entry]));
  return stock.map(({ id, sku, description, expectedQty }) => ({
    stockLineId: id,
    sku,
    description,
    expectedQty,
    deliveredQty: entries.get(id)?.deliveredQty ?? expectedQty,
    reason: entries.get(id)?.reason?.trim() || null,
  }));
}

/** The lines, from `deliveredLines` or a Pod's `delivered`, whose quantity is not the expected one. */
export function quantityDifferences(lines) {
  return lines
    .map((line) => ({ ...line, difference: line.deliveredQty - line.expectedQty }))
    .filter((line) => line.difference !== 0);
}

export function describeDifference(difference) {
  return `${Math.abs(difference)} ${difference < 0 ? 'short' : 'extra'}`;
}
