// DejaVu has Latin, Greek, Cyrillic and Hebrew. Noto's packages have the other scripts, cut into small files.
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { codePointsOf, openFace } from './face.js';

const require = createRequire(import.meta.url);
const bytesOf = (file) => readFileSync(require.resolve(file));

const dejaVu = (name) => openFace(bytesOf(`dejavu-fonts-ttf/ttf/${name}.ttf`));
const USUAL = {
  regular: dejaVu('DejaVuSansCondensed'),
  bold: dejaVu('DejaVuSansCondensed-Bold'),
  mono: dejaVu('DejaVuSansMono'),
};

// DejaVu's Arabic lacks letters of Urdu, and a word joins up only within one font.
const isUsual = (letter, weight) => !/\p{sc=Arabic}|\u0640/u.test(letter) && USUAL[weight].covers(letter);

const ONE_FONT_SCRIPTS =
  'arabic devanagari bengali oriya tamil telugu kannada sinhala thai khmer ethiopic'.split(' ');

/** Chinese, Japanese and Korean draw the characters that they share differently, so the text's own comes first. */
const familiesFor = (text) =>
  [
    ...ONE_FONT_SCRIPTS.map((script) => `sans-${script}`),
    /[\p{sc=Hiragana}\p{sc=Katakana}]/u.test(text) && 'sans-jp',
    /\p{sc=Hangul}/u.test(text) && 'sans-kr',
    ...['sans-sc', 'sans-tc', 'sans-jp', 'sans-kr', 'emoji'],
  ].filter(Boolean);

export function remembered(make) {
  const made = new Map();
  return (...args) => made.get(String(args)) ?? made.set(String(args), make(...args)).get(String(args));
}

/** A family's files, each with the `[first, last]` code points that it may hold. */
const filesOf = remembered((family) => {
  const folder = `@fontsource-variable/noto-${family}`;
  return Object.entries(require(`${folder}/unicode.json`)).map(([subset, ranges]) => ({
    file: `${folder}/files/noto-${family}-${subset.replace(/[[\]]/g, '')}-wght-normal.woff2`,
    ranges: ranges.split(',').map((range) => range.match(/[\da-f]+/gi).map((hex) => parseInt(hex, 16))),
  }));
});

// A PDF can hold neither WOFF2 nor a variable font.
const weightsOf = remembered(async (file) => {
  const { default: subsetFont } = await import('subset-font');
  const options = { targetFormat: 'sfnt', keepAllGlyphs: true };
  const at = async (wght) =>
    openFace(await subsetFont(bytesOf(file), '', { ...options, variationAxes: { wght } }));
  return { regular: await at(400), bold: await at(700) };
});

async function firstWith(character, families) {
  const [code] = codePointsOf(character);
  for (const family of families) {
    for (const { file, ranges } of filesOf(family)) {
      const weights =
        ranges.some(([first, last = first]) => first <= code && code <= last) && (await weightsOf(file));
      if (weights && weights.regular.covers(character)) return weights;
    }
  }
}

/** Loads what `text` needs, and gives `faceOf(letter, weight)`: the face for a character with its marks, if any has it. */
export async function loadFonts(text) {
  const families = familiesFor(text);
  const loaded = new Map();
  for (const character of new Set(text.normalize())) {
    if (isUsual(character, 'regular') && isUsual(character, 'bold')) continue;
    loaded.set(character, await firstWith(character, families));
  }
  return (letter, weight) =>
    isUsual(letter, weight)
      ? USUAL[weight]
      : [...letter].map((each) => loaded.get(each)?.[weight]).find((face) => face?.covers(letter));
}
