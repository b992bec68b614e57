// pdfkit knows one font and one direction at a time. This makes lines of pieces that each have one of both.
import createBidi from 'bidi-js';
import { LineBreaker } from 'linebreak';
import { codePointsOf } from './face.js';
import { loadFonts, remembered } from './fonts.js';

export const LEFT_OUT = '[…]';

const bidi = createBidi();
const LETTERS = /.[\p{M}\p{Emoji_Modifier}\p{Join_Control}]*/gsu;
const HOLES = /\0( *\0)*/g;

/** Keeps a right-to-left name from drawing the digits and signs around it into its own order. */
export const isolated = (text) => `\u2068${text}\u2069`;

/** Every cluster of a paragraph, in reading order. */
function clustersOf(text, levels, faceOf) {
  const runs = [];
  for (const { 0: letter, index: start } of text.matchAll(LETTERS)) {
    const [face, level, run] = [faceOf(letter), levels[start], runs.at(-1)];
    if (run?.face === face && run.level === level) run.text += letter;
    else runs.push({ start, text: letter, face, level, rtl: level % 2 === 1 });
  }
  return runs.flatMap(({ start, text, face, rtl }) =>
    face.shape(text, rtl).map((cluster) => {
      // A mirrored bracket is its opposite's glyph, which must keep its own meaning elsewhere.
      const mirrored = rtl && bidi.getMirroredCharacter(cluster.text);
      if (mirrored) cluster.glyphs[0].codePoints = codePointsOf(mirrored);
      return { ...cluster, start: start + cluster.start, face, rtl };
    }),
  );
}

/** Where a line may begin. Thai has no spaces, and only a dictionary knows its words. */
function breaksIn(text) {
  const breaks = new Set();
  const breaker = new LineBreaker(text);
  for (let next; (next = breaker.nextBreak());) breaks.add(next.position);
  for (const { 0: phrase, index } of text.matchAll(/\p{sc=Thai}+/gu)) {
    for (const word of new Intl.Segmenter('th', { granularity: 'word' }).segment(phrase))
      breaks.add(index + word.index);
  }
  return breaks;
}

const emsOf = (clusters) => clusters.reduce((sum, { ems }) => sum + ems, 0);

/** A word that is wider than a line is cut. */
function wrap(clusters, breaks, mostEms) {
  const lines = [[]];
  for (const cluster of clusters) {
    const line = lines.at(-1);
    line.push(cluster);
    if (cluster.text === ' ' || line.length === 1 || emsOf(line) <= mostEms) continue;
    const lastBreak = line.findLastIndex(({ start }) => breaks.has(start));
    lines.push(line.splice(lastBreak > 0 ? lastBreak : -1));
  }
  return lines.map((line) => line.slice(0, line.findLastIndex(({ text }) => text !== ' ') + 1));
}

/** From left to right. Right-to-left clusters stay apart, which is how readers of a PDF get their text back in order. */
function piecesOf(line, place) {
  const pieces = [];
  for (const cluster of line.toSorted((a, b) => place[a.start] - place[b.start])) {
    const last = pieces.at(-1);
    if (last?.face === cluster.face && !last.rtl && !cluster.rtl) {
      last.text += cluster.text;
      last.ems += cluster.ems;
      last.glyphs.push(...cluster.glyphs);
    } else pieces.push(cluster);
  }
  return pieces;
}

function linesOf(paragraph, mostEms, faceOf) {
  const embedding = bidi.getEmbeddingLevels(paragraph);
  const place = [];
  bidi.getReorderedIndices(paragraph, embedding).forEach((index, at) => (place[index] = at));
  const lines = wrap(clustersOf(paragraph, embedding.levels, faceOf), breaksIn(paragraph), mostEms);
  const fromRight = lines.length > 1 && embedding.paragraphs[0].level === 1;
  return lines.map((line) => ({ ems: emsOf(line), fromRight, pieces: piecesOf(line, place) }));
}

/** Gives `lines` of `{ems, fromRight, pieces}`, and whether they are `whole`: what no font has becomes LEFT_OUT. */
function typeset(text, mostEms, faceOf) {
  const paragraphs = text
    .normalize()
    .split('\n')
    .map((paragraph) =>
      paragraph.replace(/[\s\p{Cc}]/gu, ' ').replace(LETTERS, (letter) => (faceOf(letter) ? letter : '\0')),
    );
  return {
    whole: !paragraphs.join('').includes('\0'),
    lines: paragraphs.flatMap((paragraph) => linesOf(paragraph.replace(HOLES, LEFT_OUT), mostEms, faceOf)),
  };
}

/** Gives `typeset(text, mostEms, weight)`, for any text made of the characters in `allText`. */
export async function createTypesetter(allText) {
  const faceOf = await loadFonts(allText);
  return remembered((text, mostEms, weight) => typeset(text, mostEms, (letter) => faceOf(letter, weight)));
}
