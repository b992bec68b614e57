const { compare } = new Intl.Collator(undefined, { numeric: true });

export const isHeading = (line) => line.heading !== undefined;
export const typeOfLine = (line) => (isHeading(line) ? 'heading' : 'row');

/** By what `sortBy` reads from each, text or numbers. Blanks come last either way, and equals keep their order. */
export function sorted(items, sortBy, descending) {
  if (!sortBy) return items;
  const sign = descending ? -1 : 1;
  function byValue([a], [b]) {
    if (a == null || b == null) return (a == null) - (b == null);
    return sign * (typeof a === 'string' ? compare(a, b) : a - b);
  }
  return items
    .map((item) => [sortBy(item), item])
    .sort(byValue)
    .map(([, item]) => item);
}

/** Pressing a column's head sorts up, then down, and then gives the table its own order back. */
export function nextSort(sort, key) {
  if (sort?.key !== key) return { key, descending: false };
  return sort.descending ? null : { key, descending: true };
}

/** The rows from one to the other, in either direction; only the second if the first is not shown. */
export function rowsBetween(lines, fromId, toId) {
  const [from, to] = [fromId, toId].map((sought) => lines.findIndex(({ id }) => id === sought));
  const range = from < 0 ? [lines[to]] : lines.slice(Math.min(from, to), Math.max(from, to) + 1);
  return range.filter((line) => !isHeading(line));
}

/** True, false or 'mixed', as a tick box for all of `ids` shows it. */
export function tickStateOf(ids, ticked) {
  const count = ids.filter((id) => ticked.has(id)).length;
  return count > 0 && (count === ids.length || 'mixed');
}
