/** A driver is a white capsule with a van on it, and a task is always a pin, so neither is taken for the other. */
export const CAPSULE = { width: 46, height: 22 };

/** How far sideways the heading's arrow is moved, so that it stays on the capsule's edge. */
export const arrowShift = (headingDeg) =>
  ((CAPSULE.width - CAPSULE.height) / 2) * Math.sin((headingDeg * Math.PI) / 180);

/** Tasks and drivers outside the selected round step back this far. */
export const FADED = 0.5;

export const lineWidthOf = ({ width, dashed }) => width ?? (dashed ? 3 : 4);

const countLabel = (count) => (count < 1000 ? String(count) : `${(count / 1000).toFixed(1)}k`);

/** Stops that overlap read "3–5", or "3 +2" when they do not follow each other. */
function numbersLabel(stops) {
  const numbers = stops.map(({ number }) => number);
  const [first, last] = [Math.min(...numbers), Math.max(...numbers)];
  return last - first === stops.length - 1 ? `${first}–${last}` : `${first} +${stops.length - 1}`;
}

export const clusterLabel = ({ of, members }) =>
  of === 'numbered' ? numbersLabel(members) : countLabel(members.length);
