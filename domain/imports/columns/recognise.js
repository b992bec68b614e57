// A header alone may mislead, so each is weighed against its cells and the other columns.
import { groupBy } from '../../lists.js';
import { isAmount } from '../cells/amounts.js';
import { gistOf, isNo, isYes, oneOf } from '../cells/text.js';
import { STOCK_FIELDS } from '../fields.js';
import { hasDigit, isAddress, isDate, isDegrees, isPair, isTime, mostly } from './contents.js';
import { readHeader } from './headers.js';

export const IF_NONE_OTHER = {
  customerName: 'billingName',
  customerPhone: 'billingPhone',
  address: 'billingAddress',
};
const FROM_MANY_COLUMNS = [
  ...Object.entries(IF_NONE_OTHER).flat(),
  ...['instructions', 'secondWindow', 'status', 'leaveOut'],
];

const isFlag = (cell) => isYes(cell) || isNo(cell);
const isSalutation = oneOf('mr mrs ms miss dr prof m mme mlle herr frau sr sra');
const isPlainDescription = oneOf('description beschreibung descripcion');
const isDestination = oneOf('to a hasta');

const FITS = {
  title: (cell) => !isSalutation(cell),
  lat: isDegrees,
  lng: (cell) => /^-?\d{1,3}[.,]\d+$/.test(cell),
  coordinates: isPair,
  date: isDate,
  windowStart: isTime,
  windowEnd: isTime,
  window: isTime,
  serviceMinutes: hasDigit,
  load: isAmount,
  requiresSignature: isFlag,
  status: isFlag,
  leaveOut: isFlag,
};

const isCounter = (cells) => cells.length > 1 && cells.every((cell, at) => Number(cell) === at + 1);

function isBesideStreet(columns, at) {
  return [columns[at - 1], columns[at + 1]].some((column) => column?.field === 'address' && !column.part);
}

/** The field of a column whose header has several meanings. */
function settleDoubt({ header, field, part, cells }, at, columns) {
  const hasStreet = columns.some((other) => other.field === 'address' && !other.part && !other.isDoubtful);
  if (field === 'reference') {
    const isShort = mostly(cells, (cell) => /^\d{1,3}(\D|$)/.test(cell));
    if (isBesideStreet(columns, at) && isShort && (at > 0 || !isCounter(cells))) return 'address';
    return isCounter(cells) ? null : field;
  }
  if (field === 'address') {
    if (part) return part === 'state' || isBesideStreet(columns, at) ? field : null;
    if (mostly(cells, isPair)) return 'coordinates';
    return hasStreet ? null : field;
  }
  if (cells.length === 0 || cells.some(FITS[field])) return field;
  return isDestination(header) && !hasStreet && mostly(cells, isAddress) ? 'address' : null;
}

function settleByNeighbours(columns) {
  const withField = (...fields) => columns.filter((column) => fields.includes(column.field));
  const named = (gist) => columns.filter(({ header }) => gistOf(header) === gist);
  const set = (some, change) => some.forEach((column) => Object.assign(column, change));

  // Shopify's Name is the order's, and WooCommerce's order notes are its own log.
  if (['lineitemname', 'shippingname'].some((gist) => named(gist).length > 0))
    set(
      named('name').filter(({ cells }) => cells.every(hasDigit)),
      { field: 'reference', rank: -1 },
    );
  if (named('customernote').length > 0) set(named('ordernotes'), { field: null });
  // Detrack's Start Date is the day of a job's first attempt, and its Customer is who pays.
  if (named('dono').length > 0) {
    if (named('date').length > 0) set(named('startdate'), { field: null });
    if (['deliverto', 'collectfrom'].some((gist) => named(gist).length > 0))
      set(named('customer'), { field: 'billingName' });
  }

  set(
    withField('items').filter(({ cells }) => mostly(cells, (cell) => /^\d+$/.test(cell))),
    { field: 'quantity', rank: Infinity },
  );
  if (withField('sku', 'description').length > 0) set(withField('items'), { field: null });
  if (withField('sku', 'quantity').length === 0)
    set(
      withField('description').filter(({ header }) => isPlainDescription(header)),
      { field: 'instructions' },
    );

  set(
    withField('window', 'windowStart', 'windowEnd').filter(({ number }) => number > 1),
    { field: 'secondWindow' },
  );
  for (const [field, fallback] of Object.entries(IF_NONE_OTHER)) {
    const sides = new Set(withField(field).map(({ side }) => side));
    // Beside "Shipping address" a plain "Address" is the payer's, but a plain "City" belongs to it.
    const hasPlain = withField(field).some(({ side, part, number }) => !side && !part && number === 1);
    const hasShipping = withField(field).some(
      ({ side, part }) => side === 'shipping' && (!part || part === 'last'),
    );
    const isFallback = ({ side }) => side === 'billing' || (!side && hasPlain && hasShipping);
    if (sides.size > 1) set(withField(field).filter(isFallback), { field: fallback });
  }
}

/** A field or null for each header. `samples` has some filled cells of each column. */
export function recogniseFields(headers, samples) {
  const columns = headers
    .map((header, at) => ({ ...readHeader(header), header, cells: samples[at] }))
    .map((column, at, all) => {
      const isThePayers =
        column.side === 'billing' && !IF_NONE_OTHER[column.field] && column.field !== 'reference';
      if (isThePayers) return { ...column, field: null };
      return column.isDoubtful ? { ...column, field: settleDoubt(column, at, all) } : column;
    });
  settleByNeighbours(columns);

  const single = columns.filter(({ field }) => field && !FROM_MANY_COLUMNS.includes(field));
  const placeOf = ({ field, part, number }) => `${field} ${part} ${STOCK_FIELDS.includes(field) && number}`;
  const isEmpty = ({ cells }) => cells.length === 0;
  for (const rivals of groupBy(single, placeOf).values()) {
    const [, ...losers] = rivals.sort(
      (a, b) => (a.field !== 'sku' && isEmpty(a) - isEmpty(b)) || a.rank - b.rank,
    );
    for (const loser of losers) loser.field = null;
  }
  return columns.map(({ field }) => field ?? null);
}
