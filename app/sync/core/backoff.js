/** The wait after `failures` in a row: doubling from `firstMs` to `longestMs`, spread so a fleet does not return at once. */
export function backoffMs(failures, { firstMs, longestMs }) {
  const step = firstMs * 2 ** (failures - 1);
  return Math.min(longestMs, step * (1 + Math.random() / 2));
}
