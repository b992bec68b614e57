import PDFDocument from 'pdfkit';

// In these, one glyph serves several letters, or stands out of their order. The range runs from Devanagari to Thai.
const NEEDS_SPELLING = /[\p{sc=Arabic}\u0900-\u0e7f\p{sc=Khmer}]/u;

/** A PDF that draws the pieces of `typeset`. */
export class TypesetDocument extends PDFDocument {
  piece({ text, face, glyphs }, x, baseline, size) {
    this.spelling = NEEDS_SPELLING.test(text) && text;
    // A dot drawn ahead of its letter would be read as a gap in the word.
    const features = this.spelling && glyphs[0].position.xAdvance === 0 ? [face.blank, ...glyphs] : glyphs;
    this.font(face.font, size).text(text, x, baseline, {
      lineBreak: false,
      baseline: 'alphabetic',
      features,
    });
  }

  // The letters, for searching and copying. Readers misplace them unless they stand inside the text object.
  addContent(operator) {
    if (this.spelling && operator === 'ET') this.endMarkedContent();
    super.addContent(operator);
    if (this.spelling && operator === 'BT') this.markContent('Span', { actual: this.spelling });
    return this;
  }
}
