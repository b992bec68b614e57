// pdfkit draws a missing letter as an empty box and right-to-left words in the wrong order, and says nothing.
import { createRequire } from 'node:module';
import { openSync } from 'fontkit';

const font = (name) => createRequire(import.meta.url).resolve(`dejavu-fonts-ttf/ttf/${name}.ttf`);
export const REGULAR = font('DejaVuSansCondensed');
export const BOLD = font('DejaVuSansCondensed-Bold');
export const MONO = font('DejaVuSansMono');

export const LEFT_OUT = '[…]';

const FACES = [REGULAR, BOLD].map((file) => openSync(file));
const UNSEEN = /[\s\p{Default_Ignorable_Code_Point}]/u;
const RIGHT_TO_LEFT = /[\p{sc=Arabic}\p{sc=Hebrew}\p{sc=Nko}]/u;
const IN_ONE_DIRECTION =
  /^(?!.*\p{N})([\p{scx=Arabic}\p{M}\p{Cf}\s.,!?:;/'"’-]+|[\p{scx=Hebrew}\p{M}\p{Cf}\s.,!?:;/'"’-]+)$/su;
const HOLES = /\0(\s*\0|[\p{M}\p{Cf}])*/gu;

const hasGlyph = (character) =>
  UNSEEN.test(character) || FACES.every((face) => face.hasGlyphForCodePoint(character.codePointAt(0)));

/** Gives `shown`, the text with LEFT_OUT for whatever would be drawn wrongly, and pdfkit's `options` for it. */
export function printable(text) {
  const characters = [...text];
  // With `features`, fontkit lays out a whole line at once, and so turns it round.
  if (RIGHT_TO_LEFT.test(text) && IN_ONE_DIRECTION.test(text) && characters.every(hasGlyph)) {
    return { shown: text, options: { features: [] } };
  }
  const kept = characters.map((each) => (hasGlyph(each) && !RIGHT_TO_LEFT.test(each) ? each : '\0'));
  return { shown: kept.join('').replace(HOLES, LEFT_OUT), options: {} };
}
