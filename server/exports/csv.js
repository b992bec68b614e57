const OPTIONS = {
  record_delimiter: 'windows',
  quoted_match: /[;\t\r\n]/,
  escape_formulas: true,
  cast: {
    // Where Excel expects semicolons between cells, one in a text begins a cell of its own.
    string: (text) => text.replace(/;(?=[=+\-@])/g, ";'"),
    number: (number) => ({ value: String(number), escape_formulas: false }),
    boolean: (value) => (value ? 'Yes' : 'No'),
  },
};

/**
 * Rows of cells as CSV for a spreadsheet. Text that would be read as a formula gets an apostrophe before it, and
 * numbers stay numbers. A long file can be written in parts: each but the first is `continued`.
 */
export async function toCsv(rows, { continued = false } = {}) {
  const { stringify } = await import('csv-stringify/sync');
  // Without the byte order mark, Excel reads UTF-8 as the local code page.
  return stringify(rows, { ...OPTIONS, bom: !continued });
}
