import PDFDocument from 'pdfkit';
import { BOLD, LEFT_OUT, MONO, printable, REGULAR } from './fonts.js';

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
  title: [BOLD, 17, COLOURS.ink],
  heading: [BOLD, 11, COLOURS.navy],
  body: [REGULAR, 9.5, COLOURS.ink],
  strong: [BOLD, 9.5, COLOURS.ink],
  small: [REGULAR, 8, COLOURS.muted],
  label: [BOLD, 7, COLOURS.muted],
  hash: [MONO, 7.5, COLOURS.ink],
};

export const MARGIN = 46;
export const GUTTER = 18;
const CELL_PADDING = 5;
const HEADING_HEIGHT = 38;
const UNBROKEN_TABLE_HEIGHT = 240;
const ATTACHMENT = 'full-text.txt';
const LEFT_OUT_WARNING = `${LEFT_OUT} marks characters that this receipt cannot print. The proof in the app has them, and so has the attached ${ATTACHMENT}.`;

/** A run of text in one style. Line breaks are dropped, so that no cell can outgrow a page. */
export const line = (text, style = 'body', options = {}) =>
  text == null || text === '' ? null : { text: String(text).replace(/\s+/g, ' '), style, ...options };

export const warning = (text) => line(text, 'small', { colour: COLOURS.warning });

/** A4 pages filled from the top, which break only between rows. A cell is a list of lines. */
export class Sheet {
  #heading = null;
  #incomplete = new Set();

  constructor(info) {
    this.doc = new PDFDocument({
      size: 'A4',
      margins: { top: MARGIN, left: MARGIN, right: MARGIN, bottom: MARGIN + 14 },
      bufferPages: true,
      displayTitle: true,
      font: REGULAR,
      info,
    });
    this.width = this.doc.page.width - 2 * MARGIN;
    this.y = MARGIN;
  }

  use(style, colour) {
    const [face, size, usual] = STYLES[style];
    return this.doc
      .font(face)
      .fontSize(size)
      .fillColor(colour ?? usual)
      .lineGap(size * 0.2);
  }

  heightOf(cell, width) {
    return cell.filter(Boolean).reduce((sum, { text, style }) => {
      const { shown, options } = printable(text);
      return sum + this.use(style).heightOfString(shown, { width, ...options }) + 1;
    }, 0);
  }

  /** Writes in the style in use, and gives the y beneath. */
  #write(text, x, y, layout) {
    const { shown, options } = printable(text);
    if (shown !== text) this.#incomplete.add(text);
    return this.doc.text(shown, x, y, { ...layout, ...options }).y;
  }

  /** Draws a cell and gives the y beneath it. */
  draw(cell, x, top, width, align) {
    let y = top;
    for (const { text, style, colour } of cell.filter(Boolean)) {
      this.use(style, colour);
      y = this.#write(text, x, y, { width, align, height: Infinity }) + 1;
    }
    return y;
  }

  rule(y, colour = COLOURS.rule) {
    this.doc
      .moveTo(MARGIN, y)
      .lineTo(MARGIN + this.width, y)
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
      this.y = MARGIN - (this.#heading ? 18 : 0);
    }
    if (!this.#heading) return;
    this.draw([line(this.#heading, 'heading')], MARGIN, this.y + 18, this.width);
    this.y += HEADING_HEIGHT;
    this.#heading = null;
  }

  /** Text of any length, with its own line breaks, flowing over pages. */
  paragraph(text) {
    this.makeRoom(28);
    const tidy = text
      .replace(/\r\n?/g, '\n')
      .replace(/\n\s*\n/g, '\n\n')
      .replace(/\t/g, ' ');
    this.use('body');
    this.y = this.#write(tidy, MARGIN, this.y, { width: this.width });
  }

  /** Items side by side, `perRow` at a time. An item is `{cell, picture?: {height, draw(x, y, width)}}`. */
  grid(items, perRow, gap) {
    const width = (this.width - GUTTER * (perRow - 1)) / perRow;
    for (let first = 0; first < items.length; first += perRow) {
      const row = items.slice(first, first + perRow);
      const above = Math.max(...row.map(({ picture }) => (picture ? picture.height + 6 : 0)));
      const height = above + Math.max(...row.map(({ cell }) => this.heightOf(cell, width)));
      if (first > 0) this.y += gap;
      this.makeRoom(height);
      row.forEach(({ cell, picture }, column) => {
        const x = MARGIN + column * (width + GUTTER);
        picture?.draw(x, this.y, width, above - 6);
        this.draw(cell, x, this.y + above, width);
      });
      this.y += height;
    }
  }

  /** `columns` are `{title?, width?, align?}`; those without a width share the rest. Titles repeat on each page. */
  table(columns, rows) {
    const fixed = columns.reduce((sum, { width = 0 }) => sum + width, 0);
    const share = (this.width - fixed) / columns.filter(({ width }) => !width).length;
    const widths = columns.map(({ width = share }) => width);
    const inner = widths.map((width) => width - 2 * CELL_PADDING);
    const heightOf = (row) =>
      Math.max(...row.map((cell, i) => this.heightOf(cell, inner[i]))) + 2 * CELL_PADDING - 2;
    const put = (row, height) => {
      let x = MARGIN;
      row.forEach((cell, i) => {
        this.draw(cell, x + CELL_PADDING, this.y + CELL_PADDING, inner[i], columns[i].align);
        x += widths[i];
      });
      this.y += height;
    };
    const titles = columns.map(({ title }) => [line(title?.toUpperCase(), 'label')]);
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
  finish(footer) {
    const { count } = this.doc.bufferedPageRange();
    const fullText = [...this.#incomplete].join('\n');
    if (fullText) this.doc.file(Buffer.from(fullText), { name: ATTACHMENT, type: 'text/plain' });
    for (let page = 0; page < count; page += 1) {
      this.doc.switchToPage(page);
      const y = this.doc.page.height - MARGIN + 4;
      if (fullText) this.draw([warning(LEFT_OUT_WARNING)], MARGIN, y - 12, this.width);
      this.draw([line(footer, 'small')], MARGIN, y, this.width - 70);
      this.draw([line(`Page ${page + 1} of ${count}`, 'small')], MARGIN, y, this.width, 'right');
    }
    this.doc.end();
    return this.doc;
  }
}
