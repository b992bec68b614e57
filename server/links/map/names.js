import { palette, streetPalette } from '../../../domain/places/palette.js';
import { asHtml } from '../../http/errorPage.js';
import { FRAME } from './frame.js';

const LETTER_PIXELS = 6.2;
const CLEARANCE = 18;
const MOST_BEND = 1.005;

const apart = (a, b) => Math.hypot(a.x - b.x, a.y - b.y);
const isInFrame = ({ x, y }) => x > 4 && y > 10 && x < FRAME.width - 4 && y < FRAME.height - 24;

/** A line cut wherever it bends, as `[from, to]` pairs. */
function straightStretches(line) {
  const stretches = [];
  let [first, length] = [0, 0];
  for (let last = 1; last < line.length; last++) {
    length += apart(line[last - 1], line[last]);
    const next = line[last + 1];
    if (next && length + apart(line[last], next) < MOST_BEND * apart(line[first], next)) continue;
    stretches.push([line[first], line[last]]);
    [first, length] = [last, 0];
  }
  return stretches;
}

const placeNames = (places) =>
  places
    .toSorted((a, b) => b.population - a.population)
    .flatMap(({ name, lines }) => lines.map(([at]) => ({ name, ...at, angle: 0, weight: 700 })));

const streetNames = (roads) =>
  roads
    .filter(({ name }) => name)
    .flatMap(({ name, lines }) => lines.flatMap(straightStretches).map(([from, to]) => ({ name, from, to })))
    .filter(({ name, from, to }) => apart(from, to) > name.length * LETTER_PIXELS)
    .map(({ name, from, to }) => ({
      name,
      x: (from.x + to.x) / 2,
      y: (from.y + to.y) / 2,
      angle: Math.atan((to.y - from.y) / (to.x - from.x)),
      weight: 400,
    }));

const lettersOf = ({ name, x, y, angle }) =>
  Array.from({ length: name.length + 1 }, (_, index) => {
    const offset = (index - name.length / 2) * LETTER_PIXELS;
    return { x: x + offset * Math.cos(angle), y: y + offset * Math.sin(angle) };
  });

const textOf = ({ name, x, y, angle, weight }) =>
  `<text dy="4" font-weight="${weight}" transform="translate(${x.toFixed(1)} ${y.toFixed(1)}) rotate(${((angle * 180) / Math.PI).toFixed(1)})">${asHtml(name)}</text>`;

/** The names that fit, each once, clear of each other and of the pin in the middle. Places have the right of way. */
export function drawNames(places, roads) {
  const taken = [{ x: FRAME.width / 2, y: FRAME.height / 2 }];
  const drawn = new Map();
  const isFree = (letter) => isInFrame(letter) && taken.every((other) => apart(letter, other) > CLEARANCE);
  for (const label of [...placeNames(places), ...streetNames(roads)]) {
    const letters = lettersOf(label);
    if (drawn.has(label.name) || !letters.every(isFree)) continue;
    taken.push(...letters);
    drawn.set(label.name, textOf(label));
  }
  return `<g font-family="sans-serif" font-size="12" text-anchor="middle" fill="${streetPalette.names.street}" stroke="${palette.land}" stroke-width="3" paint-order="stroke">${[...drawn.values()].join('')}</g>`;
}
