// From a line's cells to its values: one cell for each field, joined from the columns that share it.
import { groupBy } from '../../lists.js';
import { gistOf, isFilled, isFormulaFault, isYes, onOneLine, textOf, wordingOf } from '../cells/text.js';
import { TIME_FIELDS } from '../fields.js';
import { readHeader } from './headers.js';
import { IF_NONE_OTHER } from './recognise.js';

const ITEM_FIELDS = ['sku', 'description', 'quantity', 'barcode'];
const PLACE_IN_ADDRESS = { number: 0, detail: 1, postcode: 2, city: 2, state: 3, country: 4 };

const isHouseNumber = (text) => /^\d{1,4} ?([a-z]|bis|ter|[-/]\d+)?$/i.test(text);
const holds = (whole, piece) => ` ${wordingOf(whole)} `.includes(` ${wordingOf(piece)} `);

/** A code without what a spreadsheet adds to a number: 1001 for "1,001" and "1001.0". */
const asCode = (cell) =>
  /^[1-9]\d{0,2}([ ,.'’])\d{3}(\1\d{3})*$/.test(cell)
    ? textOf(cell).replace(/\D/g, '')
    : textOf(cell).replace(/^(\d+)[.,]00?$/, '$1');

/** The pieces in the order of an envelope: "9490 Vaduz", but "Leeds LS1 4AP" and "Austin, TX 78701". */
function inEnvelopeOrder(cells) {
  const pieces = cells.map((cell) => ({ ...cell, text: onOneLine(asCode(cell.cell), ', ') }));
  const hasState = pieces.some(({ part }) => part === 'state');
  pieces.forEach((piece, at) => {
    const { part, isKnown, text } = piece;
    // A column whose header says nothing stays behind its neighbour.
    piece.place =
      PLACE_IN_ADDRESS[part === 'postcode' && hasState ? 'state' : part] ??
      ((!isKnown && pieces[at - 1]?.place) || 0);
    piece.shift = part !== 'postcode' ? 0 : hasState || /^[A-Z]{1,2}\d/i.test(text) ? 1 : -1;
  });
  return pieces.sort((a, b) => a.place - b.place || a.shift - b.shift);
}

function joinAddress(cells) {
  const pieces = inEnvelopeOrder(cells);
  if (pieces.every(({ part }) => part === 'state' || part === 'country')) return '';
  return pieces.reduce((address, piece, at) => {
    if (at === 0) return piece.text;
    const [street, ...rest] = address.split(',');
    if (gistOf(street) === gistOf(piece.text) || holds(rest.join(), piece.text)) return address;
    const before = pieces[at - 1];
    const isDoor = at === 1 && (isHouseNumber(address) || (isHouseNumber(piece.text) && !/\d/.test(address)));
    const isPostcode = piece.shift !== before.shift || /^\d{4,5}$/.test(before.text);
    return `${address}${before.place === piece.place && (isDoor || isPostcode) ? ' ' : ', '}${piece.text}`;
  }, '');
}

function joinName(cells) {
  const texts = (fits) => cells.filter(fits).map(({ cell }) => onOneLine(cell));
  const [first, last, other] = ['first', 'last', 'other'].map((name) => texts(({ part }) => part === name));
  const plain = texts(({ part }) => !part);
  // Beside "Vorname", "Name" is the last name. Beside "Apellidos", "Nombre" is the first.
  const names =
    first.length > 0 && last.length > 0 ? [plain, [...first, ...last]] : [[...first, ...plain, ...last]];
  return [...names.map((words) => [...new Set(words)].join(' ')), ...other]
    .filter(Boolean)
    .reduce((all, name) => (holds(all, name) ? all : `${all}, ${name}`));
}

const distinct = (between) => (cells) => [...new Set(cells.map(({ cell }) => cell))].join(between);
const dayFirst = (cells) =>
  cells.length === 1 ? cells[0].cell : distinct(' ')(cells.toSorted((a, b) => !a.part - !b.part));

/** Onfleet ticks a column for a pick-up, and route planners call a stop at the depot a store. */
function statusOf({ cell, part }) {
  if (part === 'pickup' && isYes(cell)) return 'pickup';
  return part === 'stop' && /^(store|magasin)$/i.test(cell) ? 'depot' : cell;
}

const JOINS = {
  address: joinAddress,
  billingAddress: joinAddress,
  customerName: joinName,
  billingName: joinName,
  reference: (cells) => asCode(distinct(' ')(cells)),
  title: distinct(' '),
  description: distinct(' '),
  driver: distinct(' '),
  secondWindow: distinct(' - '),
  instructions: distinct('\n'),
  items: (cells) => cells.map(({ cell }) => cell).join(';'),
  windowStart: dayFirst,
  windowEnd: dayFirst,
  status: (cells) => cells.map(statusOf).join('\n'),
};

/** The day and times among a shop's "Delivery date: 2030-01-31" lines. */
function timesAmong(attributes) {
  const pairs = [...textOf(attributes).matchAll(/^([^:\n]+): ?(.+)$/gm)];
  const named = pairs.map(([, name, value]) => [readHeader(name).field, value]);
  return Object.fromEntries(named.filter(([field]) => TIME_FIELDS.includes(field)));
}

/**
 * Gives `valuesOf(cells)` for these `{header, field}` columns. Beside the fields, values have `country`,
 * `isBilled` if the address is the payer's, and `moreItems` from numbered sets of stock columns.
 */
export function valuesReader(columns) {
  const described = columns.map(({ header, field }, at) => {
    const meaning = readHeader(header);
    const isKnown = meaning.field === field || IF_NONE_OTHER[meaning.field] === field;
    return { at, field, isKnown, part: isKnown ? meaning.part : undefined };
  });
  const byField = groupBy(described, ({ field }) => field);
  byField.delete(null);
  const itemSets = Math.max(...['sku', 'quantity'].map((field) => byField.get(field)?.length ?? 1));
  const laterItems = Array.from({ length: itemSets - 1 }, () =>
    ITEM_FIELDS.map((field) => [field, byField.get(field)?.splice(1, 1)[0]?.at]),
  );
  const country = described.find(({ field, part }) => field === 'address' && part === 'country');

  return (cells) => {
    const values = {};
    for (const [field, sharing] of byField) {
      const filled = sharing
        .filter(({ at }) => isFilled(cells[at]))
        .map((each) => ({ ...each, cell: cells[each.at] }));
      if (filled.length === 0) continue;
      const fault = filled.find(({ cell }) => isFormulaFault(cell));
      values[field] = fault || !JOINS[field] ? (fault ?? filled[0]).cell : JOINS[field](filled);
    }
    const isBilled = !values.address && Boolean(values.billingAddress);
    for (const [field, fallback] of Object.entries(IF_NONE_OTHER)) values[field] ||= values[fallback];
    const moreItems = laterItems.map((set) =>
      Object.fromEntries(set.map(([field, at]) => [field, cells[at]])),
    );
    return { ...timesAmong(values.attributes), ...values, country: cells[country?.at], isBilled, moreItems };
  };
}
