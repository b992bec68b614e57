// Sheets and rows cross to the server's thread as JSON text, which it can store as it is or parse a part at a time.
import { Refusal } from '../../domain/errors.js';
import { MAX_FILE_BYTES } from '../../domain/imports/fields.js';
import { checkedLayout, readTable } from '../../domain/imports/table.js';
import { digestIn } from './digests.js';
import { openSource } from './files/open.js';
import { tooMuchInside } from './files/sheets.js';
import { rowReader } from './orders.js';

const ROWS_IN_A_PART = 100;

const WORK = {
  async open({ source }) {
    const sheets = await openSource(source);
    if (checkedLayout(sheets, {}, () => null).size === 0)
      throw new Refusal('validation', 'There is a header, but no order below it.');
    const json = JSON.stringify(sheets);
    if (json.length > 3 * MAX_FILE_BYTES) throw tooMuchInside();
    return { sheets: json, names: sheets.map(({ name }) => name).filter((name) => name !== null) };
  },

  read({ orgId, sheets, settings, calendar, layouts, drivers, decisions }) {
    const recall = (signature) => layouts.get(digestIn(orgId, signature));
    const { rows, reading, summary } = readTable(JSON.parse(sheets), settings, calendar, recall);
    const orderOf = rowReader(orgId, reading, drivers);
    function withOrder({ lines, leftOut, twin }) {
      const row = { line: lines[0].line, lines, leftOut, twin, ...decisions.get(lines[0].line) };
      return { ...row, lines: lines.map(({ values, days, ...line }) => line), order: orderOf(row) };
    }
    const parts = [];
    for (let start = 0; start < rows.length; start += ROWS_IN_A_PART)
      parts.push(JSON.stringify(rows.slice(start, start + ROWS_IN_A_PART).map(withOrder)));
    const { signature, ...shown } = summary;
    return { parts, reading, summary: shown, layoutId: digestIn(orgId, signature) };
  },
};

export default async function work({ kind, ...input }) {
  try {
    return await WORK[kind](input);
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return { refusal: [error.code, error.message, error.details] };
  }
}
