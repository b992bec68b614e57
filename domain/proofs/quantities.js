import { parseWholeNumber } from '../numbers.js';
import { MAX_QUANTITY } from '../tasks/schemas.js';

export const parseQuantity = (typed) => parseWholeNumber(typed, MAX_QUANTITY);

/** Why what a driver typed for a stock line is no quantity, if it is none. */
export const typingError = ({ typed }) => (typed === undefined ? undefined : parseQuantity(typed).error);

/**
 * Every stock line with what was handed over. A line that `delivered` leaves out was delivered in full.
 * It has `signedQty` only if the signer saw another figure.
 */
export function deliveredLines(stock, delivered = []) {
  const entries = new Map(delivered.map((entry) => [entry.stockLineId, entry]));
  return stock.map(({ id, sku, barcode, description, expectedQty }) => {
    const { deliveredQty = expectedQty, signedQty, reason } = entries.get(id) ?? {};
    return {
      stockLineId: id,
      sku,
      ...(barcode && { barcode }),
      description,
      expectedQty,
      deliveredQty,
      ...(signedQty != null && signedQty !== deliveredQty && { signedQty }),
      reason: reason?.trim() || null,
    };
  });
}

export const changedAfterSigning = (line) => line.signedQty !== undefined;

/** How much of the goods arrived: `all`, `part` or `none`. */
export function shareDelivered(lines) {
  if (lines.every((line) => line.deliveredQty >= line.expectedQty)) return 'all';
  return lines.some((line) => line.deliveredQty > 0) ? 'part' : 'none';
}

export const stockName = (line) => line.description || line.sku;

/** What an edit did to a task's stock lines, a sentence each. */
export function stockChanges(before, after) {
  const twin = (lines, line) =>
    lines.find(
      ({ id, sku, description }) => id === line.id && sku === line.sku && description === line.description,
    );
  const removed = before.filter((line) => !twin(after, line)).map((line) => `${stockName(line)}: removed`);
  const others = after.flatMap((line) => {
    const was = twin(before, line)?.expectedQty;
    if (was === line.expectedQty) return [];
    return `${stockName(line)}: ${line.expectedQty} expected, ${was === undefined ? 'new' : `was ${was}`}`;
  });
  return [...removed, ...others];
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

/** What is wrong with the `quantities` entered for some stock lines; both are by stock line id. */
export function quantityErrors(stock, quantities) {
  const unexplained = quantityDifferences(deliveredLines(stock, Object.values(quantities)))
    .filter(({ reason }) => !reason)
    .map(({ stockLineId }) => [stockLineId, 'Say why the quantity differs']);
  const unreadable = stock
    .map(({ id }) => [id, typingError(quantities[id] ?? {})])
    .filter(([, error]) => error);
  return Object.fromEntries([...unexplained, ...unreadable]);
}
