// Reads a row, which is one order on one or more lines, as a task.
import { formatCoordinates } from '../places/pin.js';
import { isLongOverdue } from '../rounds/skips.js';
import { defaultDetails, MAX_STOCK_LINES, taskDetailsSchema, windowProblem } from '../tasks/schemas.js';
import { shorten } from '../text.js';
import { readAmount, readDuration } from './cells/amounts.js';
import { driverReader, readPriority, readSignatureRule } from './cells/choices.js';
import { dayInWords } from './cells/dates.js';
import { hasLostDigits, lostDigits, readPhone } from './cells/phones.js';
import { readPin } from './cells/pins.js';
import { readStock } from './cells/stock.js';
import { isFilled, isFormulaFault, NOT_CALCULATED, onOneLine, quoted, textOf } from './cells/text.js';
import { readWindow } from './cells/window.js';
import { readHeader } from './columns/headers.js';
import { valuesReader } from './columns/values.js';
import { countryOf } from './country.js';
import { FIELD_LABELS, MENDABLE, ORDER_FIELDS, PIN_FIELDS, STOCK_FIELDS, TIME_FIELDS } from './fields.js';
import { differIn, isDone, isPickUp } from './lines.js';
import { sayingTo } from './problems.js';

const ONE_FOR_AN_ORDER = ['customerName', 'customerPhone', 'driver', 'windowStart', 'windowEnd', 'window'];
const partialTask = taskDetailsSchema.partial();

const withoutBlanks = (object) =>
  Object.fromEntries(Object.entries(object).filter(([, value]) => (value ?? '') !== ''));

function withoutFaults({ line, values }, say) {
  const faulty = MENDABLE.filter((field) => isFormulaFault(values[field]));
  for (const field of faulty) {
    const message =
      values[field] === NOT_CALCULATED
        ? 'has a formula with no result. Open the workbook, and save it again.'
        : `has a formula that failed with ${values[field]}`;
    (STOCK_FIELDS.includes(field) ? say.onLine(line) : say).error(field, `${FIELD_LABELS[field]} ${message}`);
  }
  return { line, values: { ...values, ...Object.fromEntries(faulty.map((field) => [field, ''])) } };
}

/** The order's own values: the first that its lines give of each, and all their instructions. */
function mergeValues(lines) {
  const merged = { ...lines[0].values };
  if (lines.length === 1) return merged;
  const all = (field) => lines.map(({ values }) => values[field]).filter(isFilled);
  for (const field of ORDER_FIELDS) merged[field] = all(field)[0];
  return { ...merged, instructions: [...new Set(all('instructions'))].join('\n') };
}

/** A mend of the order's own field stands for all its lines. */
function withMends(lines, { cells = [], pin }) {
  return lines.map(({ line, values }, at) => {
    const mended = { ...values };
    for (const { field, value, line: its } of cells) {
      if (ORDER_FIELDS.includes(field)) mended[field] = at === 0 ? value : '';
      else if (its === line) mended[field] = value;
    }
    for (const field of pin ? PIN_FIELDS : []) mended[field] &&= pin[field] ?? formatCoordinates(pin);
    return { line, values: mended };
  });
}

function doubtLines(row, lines, values, reading, say) {
  const seen = new Map();
  row.lines.forEach(({ line, cells, hidden }, at) => {
    const field = differIn(values, lines[at].values, ONE_FOR_AN_ORDER);
    if (field)
      say.check(field, `Line ${line} has ${quoted(lines[at].values[field])} instead. The first is used.`);
    if (hidden) say.check(undefined, `Line ${line} is hidden in the workbook.`);
    if (cells.length > reading.widest)
      say.check(
        undefined,
        `Line ${line} has more cells than the header, so some may be in the wrong column.`,
      );
    const same = seen.get(cells.join('\t'));
    if (same && STOCK_FIELDS.some((name) => isFilled(lines[at].values[name])))
      say.onLine(line).check('quantity', `Line ${line} repeats line ${same}. Confirm to deliver both.`);
    seen.set(cells.join('\t'), line);
  });
  if (row.twin && values.reference === row.lines[0].values.reference && isFilled(values.reference))
    say.check(
      'reference',
      `Line ${row.twin} has this reference too, at another address. Confirm to keep them apart.`,
    );
  if (isDone(values) && reading.hasOpenOrders)
    say.check(undefined, 'The file marks it as already delivered.');
  else if (isDone(values)) say.note('The file marks every order as fulfilled.');
  if (isPickUp(values)) say.note('The file marks it as a pick-up.');
  if (values.isBilled) say.note('It has no shipping address, so the billing address is used.');
}

function readLoad(lines, reading, say) {
  const loads = lines
    .filter(({ values }) => isFilled(values.load))
    .map(({ values }) => readAmount('load', values.load, reading.marks.load, say));
  if (loads.length <= 1 || loads.includes(null)) return loads.includes(null) ? null : loads[0];
  say.note(
    reading.loadIsByLine
      ? 'The loads of its lines are added up.'
      : 'Its lines repeat one load, which counts once.',
  );
  return reading.loadIsByLine ? loads.reduce((sum, load) => sum + load) : loads[0];
}

/** What a task has where the file gives nothing. */
function withDefaults({ reference, customerName, address, pin }, values) {
  const place = address ?? (pin && formatCoordinates(pin));
  const order = reference && (/^order\b/i.test(reference) ? reference : `Order ${reference}`);
  const name = order ?? customerName ?? place;
  const title = isPickUp(values) ? `Pick-up: ${name}` : name?.length < 3 ? `Delivery to ${name}` : name;
  return withoutBlanks({
    title: name && shorten(title, 80),
    customerName: order ?? (place && shorten(place, 120)),
    address: place,
  });
}

function checkTask(task, values, reading, say) {
  for (const { path, message } of partialTask.safeParse(task).error?.issues ?? []) {
    const [field, , ofStock = 'sku'] = path;
    say.error(field === 'stock' ? ofStock.replace('expectedQty', 'quantity') : field, message);
  }
  if (hasLostDigits(values.reference)) say.error('reference', lostDigits(values.reference));
  if (!task.windowEnd) return;
  const field = TIME_FIELDS.find((name) => isFilled(values[name])) ?? 'date';
  if (windowProblem(task)) say.error(field, windowProblem(task));
  else if (isLongOverdue(task, reading.nowMs)) say.check(field, `${dayInWords(task.day)} has passed.`);
}

/** The cells that a dispatcher may mend: those that the file has or a problem names, and the address. */
function cellsOf(lines, columns, problems) {
  const values = mergeValues(lines);
  const shown = new Set(['address', ...[...columns, ...problems].map(({ field }) => field)]);
  const cellsAt = (fields, line, from) =>
    fields
      .filter((field) => shown.has(field) || isFilled(from[field]))
      .map((field) => ({ field, line, value: textOf(from[field]) }));
  return [
    ...cellsAt(ORDER_FIELDS, lines[0].line, values),
    ...lines.flatMap((each) => cellsAt(STOCK_FIELDS, each.line, each.values)),
  ];
}

/**
 * Gives `readOrder(row, mends?)` for a file's `reading` and an organisation's drivers. `mends` is `{cells?, pin?}`.
 * The order has its `task`, still without a pin if the file has none; `given`, the part of it that the file states;
 * and its `day`, `driverId`, `cells`, `problems` and `notes`.
 */
export function orderReader(reading, drivers) {
  const valuesOf = valuesReader(reading.columns);
  const country = countryOf(reading);
  const readDriver = driverReader(drivers, country);
  const { unit } = readHeader(reading.columns.find(({ field }) => field === 'serviceMinutes')?.header);

  return (row, mends) => {
    const said = { problems: [], notes: [] };
    const say = sayingTo(said);
    if (row.lines.length > MAX_STOCK_LINES)
      say.error(
        'reference',
        `${row.lines.length} lines make this one order. It can have ${MAX_STOCK_LINES}.`,
      );
    const inFile = row.lines
      .slice(0, MAX_STOCK_LINES)
      .map((line) => ({ ...line, values: line.values ?? valuesOf(line.cells) }));
    const mended = withMends(inFile, mends ?? {});
    const lines = mended.map((line) => withoutFaults(line, say));
    const values = mergeValues(lines);
    doubtLines({ ...row, lines: inFile }, lines, values, reading, say);

    const ifFilled = (field, read) => (isFilled(values[field]) ? read(values[field], say) : null);
    const { day, stated, isUndated, ...window } = readWindow(values, reading, say);
    const goods = readStock(lines, reading.marks.quantity, say);
    const load = readLoad(lines, reading, say) ?? (goods?.load || null);
    const given = withoutBlanks({
      reference: onOneLine(values.reference),
      title: onOneLine(values.title),
      customerName: onOneLine(values.customerName),
      customerPhone: ifFilled('customerPhone', (cell) => readPhone(cell, [values.country, country], say)),
      address: onOneLine(values.address, ', '),
      pin: mends?.pin ?? readPin(values, say),
      ...stated,
      instructions: textOf(values.instructions),
      priority: ifFilled('priority', readPriority),
      serviceMinutes: ifFilled('serviceMinutes', (cell) => readDuration('serviceMinutes', cell, unit, say)),
      load: load && Number(load.toFixed(6)),
      requiresSignature: ifFilled('requiresSignature', readSignatureRule),
      stock: goods?.stock.length > 0 ? goods.stock : null,
      driver: ifFilled('driver', readDriver),
    });

    const { pin, driver, ...details } = given;
    const { steps, costs, ...defaults } = defaultDetails();
    const task = { ...defaults, ...withDefaults(given, values), ...details, ...pin, ...window };
    checkTask({ ...task, day }, values, reading, say);
    const cells = cellsOf(mended, reading.columns, said.problems);
    return { task, given, day, isUndated, driverId: driver, cells, ...said };
  };
}
