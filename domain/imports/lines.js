// Which lines of a file are orders, and which of them belong together.
import { groupBy } from '../lists.js';
import { foldText } from '../text.js';
import { isAmount } from './cells/amounts.js';
import { resolveDay } from './cells/dates.js';
import { hasLostDigits } from './cells/phones.js';
import { isFilled, isFormulaFault, isNo, oneOf, textOf, wordingOf } from './cells/text.js';
import { MENDABLE, PIN_FIELDS, PLACE_FIELDS, STOCK_FIELDS } from './fields.js';

const TOTAL =
  /^((grand|sub|sous)[ -]?)?(totals?|totaux|totale?s|sum|somme|suma|(zwischen|gesamt)?summe|gesamt(ergebnis)?|insgesamt)\b/;
const isDepot = oneOf('depot warehouse entrepot lager almacen deposito');
const isBreak = oneOf('break rest pause repos descanso');
const isCancelled =
  oneOf(`cancelled canceled refunded voided failed trash checkoutdraft annule annulee rembourse
  remboursee storniert erstattet cancelado cancelada anulado reembolsado`);
const isDelivered =
  oneOf(`fulfilled completed delivered livre livree terminee geliefert abgeschlossen erledigt
  entregado completado`);

const statusesOf = ({ status }) => textOf(status).replace(/^wc-/gm, '').split('\n');
export const isDone = (values) => statusesOf(values).some(isDelivered);
export const isPickUp = ({ status }) => /pick[ _-]?up|collection|retrait|abholung|recogida/i.test(status);

const hasAny = (values, fields) => fields.some((field) => isFilled(values[field]));

const NEVER_ADDED_UP = MENDABLE.filter((field) => !['quantity', 'load', 'serviceMinutes'].includes(field));
const hasWords = (cell) => /\p{L}/u.test(foldText(textOf(cell)).replace(TOTAL, ''));

function isTotal(filled, values) {
  if (filled.every(isAmount)) return !hasAny(values, NEVER_ADDED_UP);
  const label = filled.find((cell) => /\p{L}/u.test(cell));
  if (!TOTAL.test(foldText(textOf(label))) || hasWords(values.address)) return false;
  // "Total weight" heads a line of sums, and "Total Fitness" is a customer.
  return (
    !hasWords(label) ||
    (label === filled[0] && filled.slice(1).every(isAmount) && !hasAny(values, PLACE_FIELDS))
  );
}

/** A sentence if the line is no order. */
function whyNoOrder({ cells, values }, headers) {
  const filled = cells.filter((cell) => /[\p{L}\d]/u.test(cell));
  if (filled.length === 0) return 'A blank line.';
  const repeated = cells.filter((cell, at) => isFilled(cell) && cell === headers[at]);
  if (repeated.length * 2 > filled.length) return 'The header again.';
  if (isTotal(filled, values)) return 'A line of totals.';
  const kinds = statusesOf(values);
  if ([values.reference, values.title, values.customerName, ...kinds].some(isDepot) || kinds.some(isBreak))
    return 'A depot or a break, not an order.';
  return null;
}

const whyCancelled = ({ values }) =>
  statusesOf(values).some(isCancelled) || (isFilled(values.leaveOut) && !isNo(values.leaveOut))
    ? 'The file marks it as cancelled, or as no order.'
    : null;

/** The first of these fields in which a later line contradicts the first. It may give less of the address. */
export const differIn = (first, later, fields) =>
  fields.find((field) => {
    if (first[field] === later[field] || !isFilled(first[field]) || !isFilled(later[field])) return false;
    const [one, other] = [first, later].map((values) => `${wordingOf(values[field])} `);
    return field === 'address' ? !one.startsWith(other) : one !== other;
  });

const IDENTITY = ['customerName', 'address', 'date', 'windowStart', 'windowEnd', 'window'];

function keyOf({ line, values }) {
  const { reference } = values;
  if (hasLostDigits(reference) || isFormulaFault(reference)) return line;
  if (isFilled(reference)) return `reference ${foldText(reference)}`;
  if (!hasAny(values, PLACE_FIELDS)) return line;
  return [...IDENTITY, ...(values.address ? [] : PIN_FIELDS)].map((field) => wordingOf(values[field])).join();
}

const continues = (order, { values }) =>
  !hasAny(values, ['reference', ...PLACE_FIELDS]) &&
  hasAny(values, STOCK_FIELDS) &&
  ['customerName', 'title'].every(
    (field) => !values[field] || values[field] === order.lines[0].values[field],
  );

// A reference that repeats more often than this is something else, such as a route's name.
const ORDERS_COMPARED = 50;

/**
 * Gathers lines, each with its `values` and written `days`, into rows: `{lines, leftOut?, twin?}`. `leftOut` says why it
 * is no order. `twin` is the line of another row that has its reference and day, or its customer, address and window.
 */
export function gatherRows(lines, reading) {
  const headers = reading.columns.map(({ header }) => header);
  const rows = [];
  const byKey = new Map();
  let latest;
  for (const line of lines) {
    const leftOut = whyNoOrder(line, headers);
    if (leftOut) {
      rows.push({ lines: [line], leftOut });
      continue;
    }
    const key = keyOf(line);
    const day = line.days[0] && resolveDay(line.days[0], reading);
    const apart = isFilled(line.values.reference) ? PLACE_FIELDS : ['title', ...PIN_FIELDS];
    const isIts = (order) =>
      (!day || !order.day || day === order.day) && !differIn(order.lines[0].values, line.values, apart);
    if (!byKey.has(key)) byKey.set(key, []);
    if (!latest || !continues(latest, line)) latest = byKey.get(key).slice(-ORDERS_COMPARED).findLast(isIts);
    if (latest) latest.lines.push(line);
    else {
      latest = { lines: [line], day, leftOut: whyCancelled(line) };
      byKey.get(key).push(latest);
      rows.push(latest);
    }
  }

  for (const orders of byKey.values())
    for (const [first, ...others] of groupBy(orders, ({ day }) => day ?? reading.date).values()) {
      first.twin = others[0]?.lines[0].line;
      for (const other of others) other.twin = first.lines[0].line;
    }
  return rows;
}
