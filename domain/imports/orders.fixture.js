import { cleanCell, isFilled } from './cells/text.js';
import { orderReader } from './order.js';
import { stateOf } from './problems.js';
import { readTable } from './table.js';

const TODAY = '2030-01-31';
const DRIVERS = [
  { id: 'ada', displayName: 'Ada Muster', phone: '06 10 00 00 01', registration: 'VAN 1' },
  { id: 'bo', displayName: 'Bo Muster' },
];

/** What an import makes of these sheets before any address is looked up. By default it is in Paris. */
export function readSheets(sheets, { timeZone = 'Europe/Paris', ...settings } = {}) {
  const calendar = { timeZone, today: TODAY, nowMs: Date.parse(TODAY) };
  const { rows, reading, summary } = readTable(sheets, { date: TODAY, ...settings }, calendar, () => null);
  const readOrder = orderReader(reading, DRIVERS);
  const orders = rows.filter(({ leftOut }) => !leftOut).map((row) => readOrder(row));
  return {
    ...summary,
    asks: summary.questions.map(({ about }) => about),
    fields: reading.columns.map(({ field }) => field),
    skipped: rows.length - orders.length,
    orders: orders.map((order) => ({ ...order.task, ...order, state: stateOf(order) })),
  };
}

/** The same for lines, each a list of cells or a text with semicolons between them. */
export function readLines(lines, settings) {
  function lineOf(written, at) {
    const cells = (typeof written === 'string' ? written.split(';') : written).map(cleanCell);
    return { line: at + 1, cells: cells.some(isFilled) ? cells : [] };
  }
  return readSheets([{ name: null, lines: lines.map(lineOf) }], settings);
}
