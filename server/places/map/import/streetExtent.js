import { boxOf } from '../shapes.js';

const SAMPLE_SIZE = 200;

function regionOf(squares) {
  const points = squares.flatMap(({ sample }) => sample);
  const every = Math.ceil(points.length / SAMPLE_SIZE);
  return {
    streets: squares.reduce((sum, { streets }) => sum + streets, 0),
    bounds: boxOf(squares.flatMap(({ box }) => [box.slice(0, 2), box.slice(2)])),
    sample: points.filter((_point, index) => index % every === 0),
  };
}

/** Learns where the streets are, by squares of one degree. An extract may hold some a continent away. */
export function createStreetExtent() {
  const squares = new Map();
  return {
    add(line) {
      const [x, y] = line[0].map(Math.floor);
      const key = `${x} ${y}`;
      if (!squares.has(key)) squares.set(key, { x, y, streets: 0, box: boxOf([]), sample: [] });
      const square = squares.get(key);
      square.streets += 1;
      const nearby = line.filter(([lng, lat]) => Math.abs(lng - x) < 2 && Math.abs(lat - y) < 2);
      boxOf(nearby, square.box);
      if (square.sample.length ** 2 < square.streets) square.sample.push(line[0]);
    },
    /** Each group of squares that touch, the one with most streets first: `{bounds, sample}`. */
    regions() {
      const left = new Set(squares.values());
      const regions = [];
      for (const first of left) {
        const group = new Set([first]);
        for (const square of group) {
          left.delete(square);
          for (const other of left)
            if (Math.hypot(other.x - square.x, other.y - square.y) < 2) group.add(other);
        }
        regions.push(regionOf([...group]));
      }
      return regions.sort((a, b) => b.streets - a.streets);
    },
  };
}
