import { yesOrNo } from './cells.js';

export const CSV_TYPE = 'text/csv; charset=utf-8';

// As a number, 00123 would lose its zeros, a long barcode its last digits, and 12E3 its shape.
const FRAGILE_CODE = /^(?=0\d+$|\d{12,}$|\d+e\d+$)/i;
// Where Excel expects semicolons between cells it ignores our quotes, so a semicolon or a line break begins a cell.
const INNER_FORMULA = /[;\r\n]"*(?=[=+\-@])/g;

const LIKE_A_DATE = /^\d{1,4}[-/]\d{1,2}([-/]\d{1,4})?$|^\d{1,2}[-/]\d{4}$/;
const WITH_OUTER_ZEROS = /^(0\d+\.\d+|\d+\.\d*0)$/;

/** For a file whose texts are never dates or amounts: a spreadsheet would make a date of the SKU 3-12, and 1.1 of 1.10. */
export const keptAsText = (cell) =>
  typeof cell === 'string' && (LIKE_A_DATE.test(cell) || WITH_OUTER_ZEROS.test(cell)) ? `'${cell}` : cell;

const OPTIONS = {
  record_delimiter: 'windows',
  quoted_match: /[;\t\r\n]/,
  escape_formulas: true,
  cast: {
    string: (text) => text.replace(INNER_FORMULA, "$&'").replace(FRAGILE_CODE, "'"),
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
