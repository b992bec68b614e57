import { yesOrNo } from './cells.js';

export const CSV_TYPE = 'text/csv; charset=utf-8';

// As a number, 00123 would lose its zeros, a long barcode its last digits, and 12E3 its shape.
const FRAGILE_CODE = /^(?=0\d+$|\d{12,}$|\d+e\d+$)/i;

const OPTIONS = {
  record_delimiter: 'windows',
  quoted_match: /[;\t\r\n]/,
  escape_formulas: true,
  cast: {
    // Where Excel expects semicolons between cells, one in a text begins a cell of its own.
    string: (text) => text.replace(/;(?=[=+\-@])/g, ";'").replace(FRAGILE_CODE, "'"),
    number: (number) => ({ value: String(number), escape_formulas: false }),
    object: ({ literal }) => ({ value: literal, escape_formulas: false }),
    boolean: yesOrNo,
  },
};

/**
 * Rows of cells as CSV for a spreadsheet. Text that would be run as a formula or spoiled as a number gets an apostrophe
 * before it, and numbers stay numbers. A long file can be written in parts: each but the first is `continued`.
 */
export async function toCsv(rows, { continued = false } = {}) {
  const { stringify } = await import('csv-stringify/sync');
  // Without the byte order mark, Excel reads UTF-8 as the local code page.
  return stringify(rows, { ...OPTIONS, bom: !continued });
}
