import { Readable } from 'node:stream';
import { Refusal } from '../../domain/errors.js';
import { sendAttachment } from './attachment.js';
import { CSV_TYPE, keptAsText, toCsv } from './csv.js';
import { MOST_ROWS, XLSX_TYPE, xlsxStream } from './xlsx.js';

async function* csvParts(columns, batches) {
  yield await toCsv([columns.map(({ title }) => title)]);
  for await (const rows of batches) {
    const kept = rows.map((cells) => cells.map(keptAsText));
    yield await toCsv(kept, { continued: true });
  }
}

/**
 * Replies with a spreadsheet, in the `format` csv or xlsx. `columns` are `{title, width, cell(item)}`. `batches` gives
 * arrays of items, `most` in all, and is read only as fast as the download goes.
 */
export async function sendSheet(reply, signal, { name, title, format, columns, batches, most }) {
  async function* rows() {
    for await (const items of batches) yield items.map((item) => columns.map(({ cell }) => cell(item)));
  }
  if (format === 'csv') {
    const csv = Readable.from(csvParts(columns, rows()), { objectMode: false });
    return sendAttachment(reply, { name, type: CSV_TYPE }, csv);
  }
  if (most >= MOST_ROWS)
    throw new Refusal('too_large', 'A workbook holds about a million lines. Choose a shorter time, or CSV.');
  return sendAttachment(
    reply,
    { name, type: XLSX_TYPE },
    await xlsxStream({ title, columns }, rows(), signal),
  );
}
