/** A sortable column of what `read(item)` gives. */
export const textColumn = (title, read, more) => ({
  key: title,
  title,
  muted: true,
  cell: read,
  sortBy: (item) => read(item) || null,
  ...more,
});
