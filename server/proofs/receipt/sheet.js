import { TypesetDocument } from './text/document.js';
import { LEFT_OUT } from './text/typeset.js';

export const COLOURS = {
  ink: '#14181C',
  muted: '#5C6670',
  rule: '#D9DEE3',
  panel: '#F3F5F7',
  navy: '#04223A',
  amber: '#FFC107',
  good: '#23702A',
  warning: '#8A5200',
  bad: '#B3261E',
};

const STYLES = {
  title: ['bold', 16, COLOURS.ink],
  heading: ['bold', 10.5, COLOURS.navy],
  body: ['regular', 9.5, COLOURS.ink],
  strong: ['bold', 9.5, COLOURS.ink],
  small: ['regular', 8, COLOURS.muted],
  label: ['bold', 7, COLOURS.muted],
  hash: ['mono', 7.5, COLOURS.ink],
};

export const MARGIN = 46;
export const GUTTER = 14;
const CELL_PADDING = 5;
const ROW_PADDING = 3;
const HEADING_GAP = 9;
const HEADING_HEIGHT = 26;
// In ems.
const LINE_HEIGHT = 1.36;
const BASELINE = 1;
const UNBROKEN_TABLE_HEIGHT = 240;
const SHARE_BEFORE = { left: 0, center: 0.5, right: 1 };
const ATTACHMENT = 'full-text.txt';
const LEFT_OUT_WARNING = `${LEFT_OUT} marks characters that this receipt cannot print. The proof in the app has them, and so has the attached ${ATTACHMENT}.`;

/** A run of text in one style. Line breaks are dropped, so that no cell can outgrow a page. */
export const line = (text, style = 'body', options = {}) =>
  text == null || text === '' ? null : { text: String(text).replace(/\s+/g, ' '), style, ...options };

export const label = (text) => line(text?.toUpperCase(), 'label');

export const warning = (text) => line(text, 'small', { colour: COLOURS.warning });

/** A4 pages filled from the top, which break only between rows. A cell is a list of lines. */
export class Sheet {
  #heading = null;
  #incomplete = new Set();
  #typeset;
  #left = MARGIN;

  /** `typeset` is from `createTypesetter`. A `trial` only finds out how many `pages` its content takes. */
  constructor(typeset, { info, trial = false }) {
    this.doc = new TypesetDocument({
      size: 'A4',
      margins: { top: MARGIN, left: MARGIN, right: MARGIN, bottom: MARGIN + 10 },
      bufferPages: true,
      displayTitle: true,
      font: null,
      info,
    });
    this.#typeset = typeset;
    this.trial = trial;
    this.width = this.doc.page.width - 2 * MARGIN;
    this.y = MARGIN;
  }

  get pages() {
    return this.doc.bufferedPageRange().count;
  }

  #linesOf({ text, style, colour }, width) {
    const [weight, size, usual] = STYLES[style];
    const { lines, whole } = this.#typeset(text, width / size, weight);
    if (!whole) this.#incomplete.add(text);
    return lines.map((each) => ({ ...each, size, colour: colour ?? usual, height: size * LINE_HEIGHT }));
  }

  #linesIn(cell, width) {
    return cell.filter(Boolean).flatMap((run) => this.#linesOf(run, width));
  }

  heightOf(cell, width) {
    return this.#linesIn(cell, width).reduce((sum, { height }) => sum + height, 0);
  }

  /** Draws one typeset line and gives the y beneath it. */
  #write({ pieces, ems, fromRight, size, colour, height }, left, top, width, align) {
    let x = left + (width - ems * size) * SHARE_BEFORE[align ?? (fromRight ? 'right' : 'left')];
    for (const piece of this.trial ? [] : pieces) {
      this.doc.fillColor(colour).piece(piece, x, top + size * BASELINE, size);
      x += piece.ems * size;
    }
    return top + height;
  }

  /** Draws a cell and gives the y beneath it. */
  draw(cell, x, top, width, align) {
    return this.#linesIn(cell, width).reduce((y, each) => this.#write(each, x, y, width, align), top);
  }

  /** Draws a JPEG or PNG as large as fits the box. */
  image(file, x, y, width, height, align = 'center') {
    if (!this.trial) this.doc.image(file, x, y, { fit: [width, height], align, valign: 'center' });
  }

  rule(y, colour = COLOURS.rule) {
    this.doc
      .moveTo(this.#left, y)
      .lineTo(this.#left + this.width, y)
      .lineWidth(0.6)
      .stroke(colour);
  }

  /** The heading waits for what follows it, so that it never ends a page. */
  section(heading) {
    this.#heading = heading;
  }

  #fits(height) {
    return this.y + height + (this.#heading ? HEADING_HEIGHT : 0) <= this.doc.page.maxY();
  }

  /** Moves to where `height` points fit. */
  makeRoom(height) {
    if (!this.#fits(height)) {
      this.doc.addPage();
      this.y = MARGIN - (this.#heading ? HEADING_GAP : 0);
    }
    if (!this.#heading) return;
    this.draw([line(this.#heading, 'heading')], this.#left, this.y + HEADING_GAP, this.width);
    this.y += HEADING_HEIGHT;
    this.#heading = null;
  }

  /** Text of any length, with its own line breaks, flowing over pages. */
  paragraph(text) {
    const tidy = text.replace(/\r\n?/g, '\n').replace(/\n\s*\n/g, '\n\n');
    for (const each of this.#linesOf({ text: tidy, style: 'body' }, this.width)) {
      this.makeRoom(each.height);
      this.y = this.#write(each, this.#left, this.y, this.width);
    }
  }

  columnWidth(perRow) {
    return (this.width - GUTTER * (perRow - 1)) / perRow;
  }

  /** Runs each of `parts` in the shorter of two columns. Only for what is known to stay on one page. */
  inTwoColumns(parts) {
    const [whole, half] = [this.width, this.columnWidth(2)];
    const ends = [this.y, this.y];
    for (const part of parts) {
      const column = ends.indexOf(Math.min(...ends));
      [this.#left, this.y, this.width] = [MARGIN + column * (half + GUTTER), ends[column], half];
      part();
      ends[column] = this.y;
    }
    [this.#left, this.y, this.width] = [MARGIN, Math.max(...ends), whole];
  }

  /** Items side by side, `perRow` at a time. An item is `{cell, picture?: {height, draw(x, y, width)}}`. */
  grid(items, perRow, gap) {
    const width = this.columnWidth(perRow);
    for (let first = 0; first < items.length; first += perRow) {
      const row = items.slice(first, first + perRow);
      const above = Math.max(...row.map(({ picture }) => (picture ? picture.height + 6 : 0)));
      const height = Math.max(
        ...row.map(({ cell, picture }) => (picture ? above : 0) + this.heightOf(cell, width)),
      );
      if (first > 0) this.y += gap;
      this.makeRoom(height);
      row.forEach(({ cell, picture }, column) => {
        const x = this.#left + column * (width + GUTTER);
        picture?.draw(x, this.y, width, above - 6);
        this.draw(cell, x, this.y + (picture ? above : 0), width);
      });
      this.y += height;
    }
  }

  /** `columns` are `{title?, width?, align?}`; those without a width share the rest. Titles repeat on each page. */
  table(columns, rows, padding = ROW_PADDING) {
    const fixed = columns.reduce((sum, { width = 0 }) => sum + width, 0);
    const share = (this.width - fixed) / columns.filter(({ width }) => !width).length;
    const widths = columns.map(({ width = share }) => width);
    const inner = widths.map((width) => width - 2 * CELL_PADDING);
    const heightOf = (row) => Math.max(...row.map((cell, i) => this.heightOf(cell, inner[i]))) + 2 * padding;
    const put = (row, height) => {
      let x = this.#left;
      row.forEach((cell, i) => {
        this.draw(cell, x + CELL_PADDING, this.y + padding, inner[i], columns[i].align);
        x += widths[i];
      });
      this.y += height;
    };
    const titles = columns.map(({ title }) => [label(title)]);
    const titlesHeight = columns.some(({ title }) => title) ? heightOf(titles) : 0;

    const heights = rows.map(heightOf);
    const whole = heights.reduce((sum, height) => sum + height, 0);

    rows.forEach((row, index) => {
      const height = heights[index];
      if (index === 0 || !this.#fits(height)) {
        this.makeRoom(titlesHeight + (whole <= UNBROKEN_TABLE_HEIGHT ? whole : height));
        if (titlesHeight) this.doc.rect(MARGIN, this.y, this.width, titlesHeight).fill(COLOURS.panel);
        else this.rule(this.y);
        put(titles, titlesHeight);
      }
      put(row, height);
      this.rule(this.y);
    });
  }

  /** Prints the footer on every page and ends the document. */
  finish(...footer) {
    const { count } = this.doc.bufferedPageRange();
    const fullText = [...this.#incomplete].join('\n');
    if (fullText) this.doc.file(Buffer.from(fullText), { name: ATTACHMENT, type: 'text/plain' });
    for (let page = 0; page < count; page += 1) {
      this.doc.switchToPage(page);
      const y = this.doc.page.height - MARGIN + 4;
      if (fullText) this.draw([warning(LEFT_OUT_WARNING)], MARGIN, y - 12, this.width);
      this.draw(
        footer.map((text) => line(text, 'small')),
        MARGIN,
        y,
        this.width - 70,
      );
      this.draw([line(`Page ${page + 1} of ${count}`, 'small')], MARGIN, y, this.width, 'right');
    }
    this.doc.end();
    return this.doc;
  }
}
