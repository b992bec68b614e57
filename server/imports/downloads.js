import { Readable } from 'node:stream';
import { FIELD_LABELS, PROBLEM_HEADER, STOCK_FIELDS } from '../../domain/imports/fields.js';
import { sendAttachment } from '../exports/attachment.js';
import { CSV_TYPE as type, toCsv } from '../exports/csv.js';
import { DISPATCHERS } from '../http/access.js';
import { findRecord, listRows } from './queries.js';

// A fictional order with two items. It has no date, so it falls on the chosen day.
const EXAMPLE = {
  reference: ['EXAMPLE-1', 'EXAMPLE-1'],
  customerName: ['Example Bakery'],
  customerPhone: [],
  address: ['1 Example Street, Exampleton'],
  date: [],
  window: ['09:00-12:00'],
  instructions: ['Use the side door'],
  priority: ['normal'],
  serviceMinutes: [10],
  load: [25],
  driver: [],
  sku: ['FLOUR-10', 'YEAST-1'],
  description: ['Flour, 10 kg', 'Yeast, 1 kg'],
  quantity: [2, 5],
};

const templateRows = () => [
  Object.keys(EXAMPLE).map((field) => FIELD_LABELS[field]),
  ...[0, 1].map((line) => Object.values(EXAMPLE).map((cells) => cells[line])),
];

/** A row's lines in the file's own columns, with what was mended in the first column of its field. */
function linesOf({ lines, mends, problems }, columns) {
  return lines.map(({ line, cells }, place) => {
    const mended = columns.map(({ field, at }) => {
      const mend = mends?.cells.find(
        (cell) => cell.field === field && (cell.line === line || !STOCK_FIELDS.includes(field)),
      );
      if (!mend) return cells[at];
      return columns.find((column) => column.field === field).at === at ? mend.value : '';
    });
    const its = problems.filter((problem) => (problem.line ? problem.line === line : place === 0));
    return [...mended, its.map(({ message }) => message).join(' ')];
  });
}

async function* rowsLeftBehind(db, { id, reading }) {
  const columns = (reading?.columns ?? [])
    .map((column, at) => ({ ...column, at }))
    .filter(({ header }) => header !== PROBLEM_HEADER);
  yield await toCsv([[...columns.map(({ header, field }) => header || FIELD_LABELS[field]), PROBLEM_HEADER]]);
  let cursor;
  do {
    const { items, next } = await listRows(db, id, { state: ['check', 'error'], cursor, limit: 200 }, (row) =>
      linesOf(row, columns),
    );
    yield await toCsv(items.flat(), { continued: true });
    cursor = next;
  } while (cursor);
}

export function addDownloads(app) {
  const download = (url, summary, handler) =>
    app.get(url, { config: DISPATCHERS, schema: { summary } }, handler);

  download('/exports/import-template', 'A CSV file to fill with orders', async (_request, reply) =>
    sendAttachment(reply, { name: 'Orders template.csv', type }, await toCsv(templateRows())),
  );

  download(
    '/exports/imports/:id',
    'An import’s wrong and unconfirmed rows as CSV, with their reasons',
    async ({ user, params }, reply) => {
      const record = await findRecord(app.db, user, params.id);
      return sendAttachment(
        reply,
        { name: 'Rows to mend.csv', type },
        Readable.from(rowsLeftBehind(app.db, record)),
      );
    },
  );
}
