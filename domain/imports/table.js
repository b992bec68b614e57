// What only a whole file can settle: its layout, the order of its dates, and its decimal marks.
import { Refusal } from '../errors.js';
import { shorten } from '../text.js';
import { decimalMarkOf } from './cells/amounts.js';
import { dayInWords, isAmbiguous, orderOf, resolveDay } from './cells/dates.js';
import { onOneLine } from './cells/text.js';
import { daysIn, ORDER_IN_WORDS } from './cells/window.js';
import { findLayout, hasPlaces } from './columns/layout.js';
import { valuesReader } from './columns/values.js';
import { MAX_ROWS, TOO_MANY_ROWS } from './fields.js';
import { differIn, gatherRows, isDone } from './lines.js';

const SHOWN_SAMPLES = 3;

/** The layout of a file that may be imported with these settings. */
export function checkedLayout(sheets, settings, recall) {
  const layout = findLayout(sheets, settings, recall);
  if (layout.size > MAX_ROWS) throw new Refusal('too_large', TOO_MANY_ROWS);
  return layout;
}

function* questionsOf(layout, settings, reading, days) {
  if (layout.rivals) {
    const choices = layout.rivals.map((name) => ({ value: name, label: name }));
    yield {
      about: 'sheet',
      message: `Which sheet holds the orders: ${layout.rivals.join(' or ')}?`,
      choices,
    };
  }
  if (!hasPlaces(layout))
    yield { about: 'fields', message: 'Which column holds the address, or the coordinates?' };
  else if (layout.headerLine === 0 && !settings.fields)
    yield { about: 'fields', message: 'The file has no header. Do the columns hold what is shown?' };

  const open = !reading.dateOrder && days.find(isAmbiguous);
  const choices = Object.entries(open ? ORDER_IN_WORDS : {}).flatMap(([value, words]) => {
    const day = resolveDay(open, { ...reading, dateOrder: value });
    return day ? { value, label: `${dayInWords(day)} (${words})` } : [];
  });
  if (choices.length > 0) {
    const message = `Does “${open.pair.join('/')}” mean ${choices.map(({ label }) => label).join(' or ')}?`;
    yield { about: 'dateOrder', message, choices };
  }
}

function marksOf(lines, { delimiter }) {
  const markOf = (...fields) =>
    decimalMarkOf(lines.flatMap(({ values }) => fields.map((field) => values[field])));
  // Coordinates keep their point in many a file whose other numbers have commas, so they only speak for a comma.
  const usesCommas = markOf('lat', 'lng', 'load', 'quantity') === ',' || delimiter === ';';
  const hasPoints = (field) =>
    lines.some(({ values }) => typeof values[field] === 'string' && values[field].includes('.'));
  const of = (field) => markOf(field) ?? (usesCommas && !hasPoints(field) ? ',' : null);
  return { load: of('load'), quantity: of('quantity') };
}

/**
 * Reads sheets with an import's `settings`, for an organisation's `{timeZone, worksIn?, today, nowMs}`. Gives the `rows`, the
 * `reading` that `orderReader` needs for them, and a `summary` for the dispatcher.
 */
export function readTable(sheets, settings, calendar, recall) {
  const layout = checkedLayout(sheets, settings, recall);
  const { sheet, headerLine, signature, remembered } = layout;
  const columns = layout.columns.map(({ header, field }) => ({ header, field }));
  const valuesOf = valuesReader(columns);
  const lines = layout.lines.map((line) => {
    const values = valuesOf(line.cells);
    return { ...line, values, days: daysIn(values) };
  });

  const days = lines.flatMap((line) => line.days);
  const lastNamed = columns.findLastIndex(({ header, field }) => header || field);
  const reading = {
    ...calendar,
    columns,
    date: settings.date,
    dateOrder: settings.dateOrder ?? orderOf(days),
    marks: marksOf(lines, sheet),
    // Only in text can a stray separator push cells along.
    widest: sheet.delimiter && headerLine > 0 ? Math.max(lastNamed + 1, sheet.width) : columns.length,
  };
  const dated = days.find(({ year }) => year);
  reading.datedDay = dated && resolveDay(dated, reading);

  const rows = gatherRows(lines, reading);
  const orders = rows.filter(({ leftOut }) => !leftOut).map((row) => row.lines.map(({ values }) => values));
  reading.hasOpenOrders = orders.some(([first]) => !isDone(first));
  reading.loadIsByLine = orders.some((order) => order.some((values) => differIn(order[0], values, ['load'])));

  const summary = {
    sheet: sheet.name,
    headerLine,
    signature,
    remembered,
    samples: layout.columns.map(({ samples }) =>
      samples.slice(0, SHOWN_SAMPLES).map((cell) => shorten(onOneLine(cell), 60)),
    ),
    questions: [...questionsOf(layout, settings, reading, days)],
  };
  return { rows, reading, summary };
}
