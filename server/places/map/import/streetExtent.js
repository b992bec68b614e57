import { boxOf } from '../shapes.js';

const STRAY_SHARE = 0.002;
const SAMPLE_SIZE = 200;

/** Learns where the streets are. An extract may hold a few a continent away, which must not stretch its bounds. */
export function createStreetExtent() {
  const squares = new Map();
  let sample = [];
  let [count, sampleEvery] = [0, 1];

  return {
    add(line) {
      const [x, y] = line[0].map(Math.floor);
      const key = `${x} ${y}`;
      if (!squares.has(key)) squares.set(key, { x, y, streets: 0, box: boxOf([]) });
      const square = squares.get(key);
      square.streets += 1;
      const nearby = line.filter(([lng, lat]) => Math.abs(lng - x) < 2 && Math.abs(lat - y) < 2);
      boxOf(nearby, square.box);

      if (count++ % sampleEvery === 0) sample.push(line[0]);
      if (sample.length < SAMPLE_SIZE) return;
      sample = sample.filter((_point, index) => index % 2 === 0);
      sampleEvery *= 2;
    },
    count: () => count,
    /** Points spread evenly over the streets. */
    sample: () => sample,
    bounds() {
      const all = [...squares.values()];
      const most = Math.max(...all.map(({ streets }) => streets));
      const busy = all.filter(({ streets }) => streets === most || streets > 1 + most * STRAY_SHARE);
      const kept = all.filter(({ x, y }) => busy.some((other) => Math.hypot(other.x - x, other.y - y) < 2));
      return boxOf(kept.flatMap(({ box }) => [box.slice(0, 2), box.slice(2)]));
    },
  };
}
