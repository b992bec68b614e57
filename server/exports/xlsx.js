// A workbook of one sheet, written only as fast as it is read. The libraries that stream one hold in memory whatever a
// slow download has not yet taken.
import { Readable } from 'node:stream';
import { NUMBER_FORMATS, yesOrNo } from './cells.js';
import { zipStream } from './zip.js';

export const MOST_ROWS = 1_048_576;
const LONGEST_TEXT = 32_767;
const FIRST_OWN_FORMAT = 164;
// Places in `cellXfs`. The number formats follow.
const [HEADING, TEXT, FIRST_NUMBER] = [1, 2, 3];

const SCHEMAS = 'http://schemas.openxmlformats.org';
const MAIN = `xmlns="${SCHEMAS}/spreadsheetml/2006/main"`;
const RELATIONS = `${SCHEMAS}/officeDocument/2006/relationships`;
const DECLARATION = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n';
const TYPES = 'application/vnd.openxmlformats-officedocument.spreadsheetml';
export const XLSX_TYPE = `${TYPES}.sheet`;

const ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;' };
// What XML cannot hold is written as _x0007_, and so is the first character of a text that looks like that.
const SPECIAL = /[&<>]|[^\t\n -\ufffd]|_(?=x[\da-f]{4}_)/gi;
const coded = (character) => `_x${character.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`;
const escaped = (text) => text.replace(SPECIAL, (character) => ENTITIES[character] ?? coded(character));

const relations = (targets) =>
  `<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${Object.entries(targets)
    .map(
      ([type, path], at) => `<Relationship Id="rId${at + 1}" Type="${RELATIONS}/${type}" Target="${path}"/>`,
    )
    .join('')}</Relationships>`;

const list = (tag, items) => `<${tag} count="${items.length}">${items.join('')}</${tag}>`;
const font = (weight) => `<font>${weight}<sz val="11"/><name val="Calibri"/></font>`;
const fill = (pattern) => `<fill><patternFill patternType="${pattern}"/></fill>`;
const style = (format, fontId, more = '') =>
  `<xf numFmtId="${format}" fontId="${fontId}" fillId="0" borderId="0" ${more}/>`;
const numberFormat = (code, at) => `<numFmt numFmtId="${FIRST_OWN_FORMAT + at}" formatCode="${code}"/>`;

const STYLES = [
  list('numFmts', NUMBER_FORMATS.map(numberFormat)),
  list('fonts', ['', '<b/>'].map(font)),
  list('fills', ['none', 'gray125'].map(fill)),
  list('borders', ['<border><left/><right/><top/><bottom/><diagonal/></border>']),
  list('cellStyleXfs', [style(0, 0)]),
  list('cellXfs', [
    style(0, 0, 'xfId="0"'),
    // With `quotePrefix` a text stays one even when its cell is edited.
    style(0, 1, 'xfId="0" quotePrefix="1" applyFont="1"'),
    style(0, 0, 'xfId="0" quotePrefix="1"'),
    ...NUMBER_FORMATS.map((_, at) => style(FIRST_OWN_FORMAT + at, 0, 'xfId="0" applyNumberFormat="1"')),
  ]),
  list('cellStyles', ['<cellStyle name="Normal" xfId="0" builtinId="0"/>']),
].join('');

const partsAround = (title) => ({
  '[Content_Types].xml': `<Types xmlns="${SCHEMAS}/package/2006/content-types">
    <Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>
    <Default Extension="xml" ContentType="application/xml"/>
    <Override PartName="/xl/workbook.xml" ContentType="${TYPES}.sheet.main+xml"/>
    <Override PartName="/xl/styles.xml" ContentType="${TYPES}.styles+xml"/>
    <Override PartName="/xl/worksheets/sheet1.xml" ContentType="${TYPES}.worksheet+xml"/></Types>`,
  '_rels/.rels': relations({ officeDocument: 'xl/workbook.xml' }),
  'xl/_rels/workbook.xml.rels': relations({ worksheet: 'worksheets/sheet1.xml', styles: 'styles.xml' }),
  'xl/workbook.xml': `<workbook ${MAIN} xmlns:r="${RELATIONS}"><bookViews><workbookView/></bookViews>
    <sheets><sheet name="${title}" sheetId="1" r:id="rId1"/></sheets></workbook>`,
  'xl/styles.xml': `<styleSheet ${MAIN}>${STYLES}</styleSheet>`,
});

const lettersOf = (index) =>
  (index < 26 ? '' : lettersOf(Math.floor(index / 26) - 1)) + String.fromCharCode(65 + (index % 26));

function cellXml(cell, place, textStyle) {
  if (cell == null || cell === '') return '';
  if (typeof cell === 'number') return `<c r="${place}"><v>${cell}</v></c>`;
  if (typeof cell === 'object')
    return `<c r="${place}" s="${FIRST_NUMBER + NUMBER_FORMATS.indexOf(cell.format)}"><v>${cell.value}</v></c>`;
  const text = typeof cell === 'boolean' ? yesOrNo(cell) : escaped(cell.slice(0, LONGEST_TEXT));
  return `<c r="${place}" s="${textStyle}" t="inlineStr"><is><t xml:space="preserve">${text}</t></is></c>`;
}

function columnXml({ title, width }, index) {
  const characters = Math.max(width, 10, Math.min(title.length + 3, 40));
  return `<col min="${index + 1}" max="${index + 1}" width="${characters}" customWidth="1"/>`;
}

async function* sheetXml(columns, batches) {
  const letters = columns.map((_, index) => lettersOf(index));
  let number = 0;
  function rowXml(cells, textStyle) {
    number += 1;
    return `<row r="${number}">${cells.map((cell, at) => cellXml(cell, letters[at] + number, textStyle)).join('')}</row>`;
  }
  const titles = columns.map(({ title }) => title);
  yield `${DECLARATION}<worksheet ${MAIN}><sheetViews><sheetView workbookViewId="0">
    <pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/></sheetView></sheetViews>
    <cols>${columns.map(columnXml).join('')}</cols><sheetData>${rowXml(titles, HEADING)}`;
  for await (const rows of batches) yield rows.map((cells) => rowXml(cells, TEXT)).join('');
  yield '</sheetData></worksheet>';
}

/** `batches` is an async iterable of arrays of rows of cells. */
export function xlsxStream({ title, columns }, batches, signal) {
  const parts = Object.entries(partsAround(title)).map(([name, xml]) => [
    name,
    Buffer.from(DECLARATION + xml),
  ]);
  const sheet = Readable.from(sheetXml(columns, batches), { objectMode: false });
  const files = [...parts, ['xl/worksheets/sheet1.xml', sheet]].map(([name, bytes]) => ({
    name,
    bytes,
    store: false,
  }));
  return zipStream(files, signal);
}
