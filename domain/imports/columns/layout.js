// Where the orders are in a file. A sheet is `{name, hidden?, lines}`, and a line `{line, cells, hidden?}`.
import { fieldRefusal } from '../../errors.js';
import { gistOf, isFilled, textOf } from '../cells/text.js';
import { givesPlace, PROBLEM_HEADER } from '../fields.js';
import { guessFields, hasDigit, isValue, mostly } from './contents.js';
import { readHeader } from './headers.js';
import { recogniseFields } from './recognise.js';

export const LINES_ABOVE_HEADER = 50;
const SAMPLED_LINES = 200;
const SAMPLES = 20;

const filledIn = ({ cells }) => cells.filter(isFilled);
const hasCells = ({ cells }) => cells.length > 0;

/** What tells one layout from another. */
export function signatureOf(headers, hasHeader) {
  if (!hasHeader) return `${headers.length} columns`;
  return headers
    .filter((header) => header !== PROBLEM_HEADER)
    .map(gistOf)
    .join()
    .replace(/,+$/, '');
}

function scoreOf(cells) {
  const known = cells
    .filter(isFilled)
    .map(readHeader)
    .filter(({ field }) => field);
  const score = new Set(known.map(({ field, part }) => `${field} ${part}`)).size;
  return score > 0 ? score - 2 * cells.filter(isValue).length : 0;
}

/** Whether a line of unknown words stands out from those below it as a header does. */
function looksLikeHeader(line, below) {
  const filled = filledIn(line);
  if (filled.some(isValue)) return false;
  const isUnlike = (cell, at) => {
    const cells = below.map((other) => other.cells[at]).filter(isFilled);
    return isFilled(cell) && mostly(cells, isValue);
  };
  return !filled.some(hasDigit) || line.cells.some(isUnlike) || filled.every((cell) => /^\D+\d$/.test(cell));
}

/** A heading over two lines has some of its words in the upper one. */
function withWordsAbove(line, above) {
  if (above?.line !== line.line - 1 || scoreOf(above.cells) < 2 || line.cells.some(hasDigit)) return line;
  const width = Math.max(line.cells.length, above.cells.length);
  return {
    ...line,
    cells: Array.from({ length: width }, (_, at) => line.cells[at] || above.cells[at] || ''),
  };
}

function findHeader(lines, recall) {
  const top = lines.slice(0, LINES_ABOVE_HEADER);
  const candidates = top.map((line, at) => withWordsAbove(line, top[at - 1]));
  const remembered = candidates.find(({ cells }) => recall(signatureOf(cells, true)));
  if (remembered) return remembered;
  const scores = candidates.map(({ cells }) => scoreOf(cells));
  const best = Math.max(...scores);
  if (best >= 2) return candidates[scores.indexOf(best)];
  const widest = Math.max(...top.map((line) => filledIn(line).length));
  const at = top.findIndex((line) => filledIn(line).length * 2 > widest);
  return scores[at] > 0 || looksLikeHeader(top[at], top.slice(at + 1)) ? top[at] : null;
}

function layoutOf(sheet, { headerLine, fields }, recall) {
  const filled = sheet.lines.filter(hasCells);
  const header =
    headerLine === undefined ? findHeader(filled, recall) : filled.find(({ line }) => line === headerLine);
  if (headerLine && !header) throw fieldRefusal('headerLine', `Line ${headerLine} is empty.`);
  const lines = sheet.lines.filter(({ line }) => line > (header?.line ?? filled[0].line - 1));
  const width = lines.reduce((most, { cells }) => Math.max(most, cells.length), header?.cells.length ?? 0);
  const headers = Array.from({ length: width }, (_, at) => textOf(header?.cells[at]));
  const sampled = lines.filter(hasCells).slice(0, SAMPLED_LINES);
  const samples = headers.map((_, at) =>
    sampled
      .map(({ cells }) => cells[at])
      .filter(isFilled)
      .slice(0, SAMPLES),
  );

  const signature = signatureOf(headers, Boolean(header));
  const remembered = !fields && recall(signature);
  const chosen = fields || remembered || (header ? recogniseFields(headers, samples) : guessFields(samples));
  return {
    sheet,
    headerLine: header?.line ?? 0,
    signature,
    remembered: Boolean(remembered),
    columns: headers.map((text, at) => ({ header: text, field: chosen[at] ?? null, samples: samples[at] })),
    lines,
    size: lines.filter(hasCells).length,
  };
}

export const hasPlaces = ({ columns }) => columns.some(({ field }) => givesPlace(field));

/**
 * The layout that `settings` choose, or else the likeliest, with the names of its `rivals` if other sheets are as
 * likely. `recall(signature)` gives the fields that were once chosen for a layout.
 */
export function findLayout(sheets, settings, recall) {
  const named = sheets.find(({ name }) => name === settings.sheet);
  if (named || sheets.length === 1) return layoutOf(named ?? sheets[0], settings, recall);
  const known = ({ columns }) => columns.filter(({ field }) => field).length;
  const layouts = [({ sheet }) => !sheet.hidden, ({ size }) => size > 0, hasPlaces].reduce(
    (left, fits) => (left.some(fits) ? left.filter(fits) : left),
    sheets.map((sheet) => layoutOf(sheet, {}, recall)),
  );
  const headed = layouts.filter((layout) => layout.headerLine > 0 && hasPlaces(layout));
  const likely = headed.length > 0 ? headed : layouts;
  const [{ sheet }] = likely.toSorted((a, b) => known(b) - known(a) || b.size - a.size);
  return {
    ...layoutOf(sheet, settings, recall),
    rivals: likely.length > 1 ? likely.map((layout) => layout.sheet.name) : undefined,
  };
}
