import { pointAlong } from '../shapes.js';

const MOST_BETWEEN = 500;

/** The house numbers strictly between two, by an `addr:interpolation` rule. None when they do not fit it. */
function numbersBetween(first, last, rule) {
  const lettered = rule === 'alphabetic';
  const [from, to] = [first, last].map((number) =>
    (lettered ? /^(\d+ ?)([a-z])$/i : /^()(\d+)$/).exec(number),
  );
  if (!from || !to || from[1] !== to[1]) return [];
  const [start, end] = [from, to].map((match) => (lettered ? match[2].charCodeAt(0) : Number(match[2])));
  const stride = ['odd', 'even'].includes(rule) ? 2 : parseInt(rule, 10) || 1;
  const steps = Math.abs(end - start) / stride;
  if (!Number.isInteger(steps) || steps > (lettered ? 25 : MOST_BETWEEN)) return [];
  return Array.from({ length: steps - 1 }, (_, index) => {
    const value = start + Math.sign(end - start) * stride * (index + 1);
    return lettered ? from[1] + String.fromCharCode(value) : String(value);
  });
}

/** The doors that a line implies between its numbered nodes. `doorAt(nodeId)` gives a node's own, if it has one. */
export function* interpolatedDoors({ rule, street, refs, line }, doorAt) {
  const known = refs.map((ref, index) => ({ door: doorAt(ref), index })).filter(({ door }) => door);
  for (let next = 1; next < known.length; next++) {
    const [from, to] = [known[next - 1], known[next]];
    const numbers = numbersBetween(from.door.number, to.door.number, rule);
    for (const [index, number] of numbers.entries()) {
      const [lng, lat] = pointAlong(line.slice(from.index, to.index + 1), (index + 1) / (numbers.length + 1));
      yield {
        ...from.door,
        street: from.door.street || street,
        number,
        lng,
        lat,
        source: '',
        approximate: 1,
      };
    }
  }
}
