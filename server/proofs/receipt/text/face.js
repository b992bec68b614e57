import { create } from 'fontkit';
import * as hb from 'harfbuzzjs';

const UNSEEN = /\p{Default_Ignorable_Code_Point}/u;
const buffer = new hb.Buffer();

export const codePointsOf = (text) => [...text].map((character) => character.codePointAt(0));

/** Tells each glyph of a cluster its letters, by which a PDF is searched. The first that is no plain letter gets the rest. */
function nameGlyphs(shaper, { text, glyphs }) {
  const unnamed = codePointsOf(text);
  for (const glyph of glyphs) {
    const at = unnamed.findIndex((codePoint) => shaper.nominalGlyph(codePoint) === glyph.id);
    glyph.codePoints = at < 0 ? [] : unnamed.splice(at, 1);
  }
  (glyphs.find(({ codePoints }) => codePoints.length === 0) ?? glyphs[0]).codePoints.push(...unnamed);
}

/** One font file, shaped by HarfBuzz: pdfkit's own shaping cannot be told a direction. */
export function openFace(bytes) {
  const font = create(bytes);
  const shaper = new hb.Font(new hb.Face(new hb.Blob(bytes)));
  // pdfkit hands its `features` option straight to this, so that is where document.js puts the shaped glyphs.
  font.layout = (_text, glyphs) => ({ glyphs, positions: glyphs.map(({ position }) => ({ ...position })) });
  const glyphAt = (id, position) => ({ id, position, advanceWidth: shaper.glyphHAdvance(id) });

  return {
    font,
    /** A space that takes no room. */
    blank: { ...glyphAt(shaper.nominalGlyph(0x20), { xAdvance: 0 }), codePoints: [0x20] },
    covers: (letter) =>
      [...letter].every((each) => font.hasGlyphForCodePoint(each.codePointAt(0)) || UNSEEN.test(each)),

    /** The clusters of a text in one direction, in reading order: `{start, text, glyphs, ems}`. */
    shape(text, rtl) {
      buffer.reset();
      buffer.addText(text);
      buffer.setDirection(rtl ? hb.Direction.RTL : hb.Direction.LTR);
      buffer.setFlags(hb.BufferFlag.REMOVE_DEFAULT_IGNORABLES);
      buffer.guessSegmentProperties();
      hb.shape(shaper, buffer);

      const positions = buffer.getGlyphPositions();
      const clusters = [];
      buffer.getGlyphInfos().forEach(({ codepoint: id, cluster: start }, index) => {
        if (clusters.at(-1)?.start !== start) clusters.push({ start, glyphs: [], ems: 0 });
        clusters.at(-1).glyphs.push(glyphAt(id, positions[index]));
        clusters.at(-1).ems += positions[index].xAdvance / font.unitsPerEm;
      });
      if (rtl) clusters.reverse();
      clusters.forEach((cluster, index) => {
        cluster.text = text
          .slice(cluster.start, clusters[index + 1]?.start)
          .replace(/\p{Bidi_Control}/gu, '');
        nameGlyphs(shaper, { ...cluster, text: cluster.text.split(UNSEEN).join('') });
      });
      return clusters;
    },
  };
}
