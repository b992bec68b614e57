import { worldSize } from '../geometry';

const REPEAT_DISTANCE = 420;
const STRAIGHT_ENOUGH = 2.5;
const STEP = 24;
const CELL = 16;

/** Points a fixed number of pixels apart along a line. */
function sample(points, scale) {
  const samples = [];
  let ahead = 0;
  for (let i = 1; i < points.length; i++) {
    const [from, to] = [points[i - 1], points[i]];
    const length = Math.hypot(to.x - from.x, to.y - from.y) * scale;
    for (; ahead < length; ahead += STEP) {
      const share = ahead / length;
      samples.push({
        x: (from.x + (to.x - from.x) * share) * scale,
        y: (from.y + (to.y - from.y) * share) * scale,
      });
    }
    ahead -= length;
  }
  return samples;
}

function isStraight(run) {
  const [first, last] = [run[0], run.at(-1)];
  const [dx, dy] = [last.x - first.x, last.y - first.y];
  const length = Math.hypot(dx, dy);
  return run.every(
    ({ x, y }) => Math.abs((x - first.x) * dy - (y - first.y) * dx) / length < STRAIGHT_ENOUGH,
  );
}

const cellsAround = (run) =>
  run.flatMap(({ x, y }) =>
    [-1, 0, 1].flatMap((i) =>
      [-1, 0, 1].map((j) => `${Math.round(x / CELL) + i} ${Math.round(y / CELL) + j}`),
    ),
  );

/**
 * Puts names on straight runs of their streets, in world pixels, none across another. Placing them for
 * the whole town at once lets a name cross the edge of a tile.
 */
export function placeStreetNames(streets, zoom, widthOf) {
  const taken = new Set();
  const names = [];
  streets.forEach(({ name, rings: [points] }, index) => {
    const samples = sample(points, worldSize(zoom));
    const span = Math.ceil(widthOf(name) / STEP) + 1;
    const stagger = ((index * 5) % 8) / 8;
    let start = Math.floor(stagger * Math.max(0, Math.min(samples.length - span, REPEAT_DISTANCE / STEP)));
    for (; start + span <= samples.length; start++) {
      const run = samples.slice(start, start + span);
      const cells = isStraight(run) && cellsAround(run);
      if (!cells || cells.some((cell) => taken.has(cell))) continue;
      for (const cell of cells) taken.add(cell);
      const [first, last] = [run[0], run.at(-1)];
      const angle = Math.atan((last.y - first.y) / (last.x - first.x));
      names.push({ name, angle, x: (first.x + last.x) / 2, y: (first.y + last.y) / 2 });
      start += Math.round(REPEAT_DISTANCE / STEP);
    }
  });
  return names;
}
