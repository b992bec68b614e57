// A spreadsheet's cell is a text, a number, a boolean, nothing, or one of these: a `value` with the `format` that a
// workbook shows it in, and the `literal` that stands for it in CSV.
import { LRUCache } from 'lru-cache';
import { QUARTER_HOUR_MS } from '../../domain/days.js';
import { DAY, SECOND, toIso, toMs } from '../clock.js';
import { timeFormats } from '../proofs/receipt/times.js';

const DAY_FORMAT = 'yyyy\\-mm\\-dd';
const TIME_FORMAT = `${DAY_FORMAT}\\ hh:mm:ss`;
const DECIMAL_FORMATS = ['0', '0.0', '0.00', '0.000', '0.0000'];
export const NUMBER_FORMATS = [DAY_FORMAT, TIME_FORMAT, ...DECIMAL_FORMATS];

const SERIAL_OF_1970 = 25_569;
const serialOf = (ms) => SERIAL_OF_1970 + ms / DAY;

export const yesOrNo = (value) => (value ? 'Yes' : 'No');

export const decimalCell = (value, digits) => ({
  value,
  format: DECIMAL_FORMATS[digits],
  literal: value.toFixed(digits),
});

export const dayCell = (day) => ({ value: serialOf(toMs(day)), format: DAY_FORMAT, literal: day });

/** Gives `timeCell(iso)`: what a zone's clocks showed, since a spreadsheet has no zones. */
export function timeCells(timeZone) {
  const { onTheClock } = timeFormats(timeZone);
  // Intl is too slow to ask for every cell.
  const offsets = new LRUCache({ max: 1000, memoMethod: (at) => onTheClock(at) - at });
  return (iso) => {
    const down = (step) => Math.floor(toMs(iso) / step) * step;
    const shown = down(SECOND) + offsets.memo(down(QUARTER_HOUR_MS));
    // A spreadsheet's dates run from 1900 to 9999.
    if (!(serialOf(shown) > 61)) return iso;
    return {
      value: serialOf(shown),
      format: TIME_FORMAT,
      literal: toIso(shown).slice(0, 19).replace('T', ' '),
    };
  };
}
