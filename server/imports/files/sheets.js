// Every kind of file becomes sheets: `{name, hidden?, delimiter?, width?, lines: [{line, cells, hidden?}]}`.
import { fieldRefusal, Refusal } from '../../../domain/errors.js';
import { cleanCell, isFilled } from '../../../domain/imports/cells/text.js';
import { LINES_ABOVE_HEADER } from '../../../domain/imports/columns/layout.js';
import { MAX_COLUMNS, MAX_FILE_BYTES, MAX_ROWS, TOO_MANY_ROWS } from '../../../domain/imports/fields.js';

// Excel saves a million empty lines if a whole column has a colour.
const BLANK_LINES_KEPT = 1000;

export const MAX_LINES = MAX_ROWS + LINES_ABOVE_HEADER;

export const tooMuchInside = () =>
  new Refusal(
    'too_large',
    'The file holds far more than its orders. Save only those, as CSV or a new workbook.',
  );

/** Collects one sheet's `lines`, cleaned, and refuses as soon as they are too many. */
export function lineCollector() {
  const lines = [];
  let [filled, size] = [0, 0];
  function add(line, rawCells, hidden) {
    const cleaned = Array.from(rawCells, cleanCell);
    const cells = cleaned.slice(0, cleaned.findLastIndex(isFilled) + 1);
    if (cells.length > MAX_COLUMNS)
      throw new Refusal('too_large', `Line ${line} has over ${MAX_COLUMNS} columns.`);
    if (cells.length > 0 && ++filled > MAX_LINES) throw new Refusal('too_large', TOO_MANY_ROWS);
    // A workbook stores a text once, however many cells show it.
    size += cells.reduce((sum, cell) => sum + (cell.length ?? 0) + 1, 0);
    if (size > MAX_FILE_BYTES) throw tooMuchInside();
    if (cells.length > 0 || lines.length - filled < BLANK_LINES_KEPT)
      lines.push({ line, cells, ...(hidden && { hidden }) });
  }
  return { lines, add };
}

export function sheetOfRows(rows) {
  const { lines, add } = lineCollector();
  rows.forEach((cells, at) => add(at + 1, cells));
  return { name: null, lines };
}

export function withCells(sheets, field) {
  const filled = sheets.filter(({ lines }) => lines.some(({ cells }) => cells.length > 0));
  if (filled.length === 0) throw fieldRefusal(field, 'There is nothing to import: every cell is empty.');
  return filled;
}
