import inPolygon from 'point-in-polygon-hao';

// Plane geometry on `[x, y]` points, be they degrees or a tile's units.

export const isClosed = (line) =>
  line.length > 3 && line[0][0] === line.at(-1)[0] && line[0][1] === line.at(-1)[1];

export const contains = (rings, point) => inPolygon(point, rings) !== false;

export const gap = (a, b) => Math.hypot(a[0] - b[0], a[1] - b[1]);

export const lengthOf = (line) => line.reduce((sum, point, i) => sum + (i && gap(line[i - 1], point)), 0);

/** Positive for a ring that runs anticlockwise when y points up. */
export function signedArea(ring) {
  let twice = 0;
  for (let i = 1; i < ring.length; i++) {
    twice += (ring[i - 1][0] - ring[i][0]) * (ring[i - 1][1] + ring[i][1]);
  }
  return twice / 2;
}

/** `[west, south, east, north]`; a given box is widened. */
export function boxOf(points, box = [Infinity, Infinity, -Infinity, -Infinity]) {
  for (const [x, y] of points) {
    box[0] = Math.min(box[0], x);
    box[1] = Math.min(box[1], y);
    box[2] = Math.max(box[2], x);
    box[3] = Math.max(box[3], y);
  }
  return box;
}

export function pointAlong(line, fraction) {
  let left = lengthOf(line) * fraction;
  for (let i = 1; i < line.length; i++) {
    const [from, to] = [line[i - 1], line[i]];
    const step = gap(from, to);
    if (left < step) return from.map((start, axis) => start + ((to[axis] - start) * left) / step);
    left -= step;
  }
  return line.at(-1);
}

/** The middle of the widest stretch across a polygon's waist: inside it, also when it is an L or has a yard. */
function pointInside(rings) {
  const [, south, , north] = boxOf(rings[0]);
  const y = (south + north) / 2;
  const crossings = [];
  for (const ring of rings) {
    for (let i = 1; i < ring.length; i++) {
      const [a, b] = [ring[i - 1], ring[i]];
      if (a[1] > y !== b[1] > y) crossings.push(a[0] + ((y - a[1]) * (b[0] - a[0])) / (b[1] - a[1]));
    }
  }
  if (crossings.length === 0) return rings[0][0];
  crossings.sort((a, b) => a - b);
  let widest = 0;
  for (let i = 2; i < crossings.length; i += 2) {
    if (crossings[i + 1] - crossings[i] > crossings[widest + 1] - crossings[widest]) widest = i;
  }
  return [(crossings[widest] + crossings[widest + 1]) / 2, y];
}

export const sizeOf = ([outer]) => Math.abs(signedArea(outer));

/** A point on a Point, MultiLineString or MultiPolygon, for its label or its pin. */
export function centreOf({ type, coordinates }) {
  if (type === 'Point') return coordinates;
  if (type === 'MultiLineString') return pointAlong(coordinates[0], 0.5);
  return pointInside(
    coordinates.reduce((largest, next) => (sizeOf(next) > sizeOf(largest) ? next : largest)),
  );
}

/** Joins lines whose ends meet. With `directed`, none is turned round to fit. */
export function joinLines(lines, { directed = false } = {}) {
  if (lines.length < 2) return lines;
  const unused = new Set(lines);
  const [starting, ending] = [0, -1].map((end) => {
    const byPoint = new Map();
    for (const line of lines) {
      const key = String(line.at(end));
      byPoint.set(key, [...(byPoint.get(key) ?? []), line]);
    }
    return (point) => byPoint.get(String(point))?.find((line) => unused.delete(line));
  });

  function extend(chain, next) {
    while (!isClosed(chain)) {
      const line = next(chain.at(-1));
      if (!line) break;
      for (const point of line.slice(1)) chain.push(point);
    }
    return chain;
  }
  const backwards = (point) => ending(point)?.toReversed();
  const eitherWay = (point) => starting(point) ?? backwards(point);

  const chains = [];
  for (const line of unused) {
    unused.delete(line);
    const onwards = extend([...line], directed ? starting : eitherWay);
    chains.push(extend(onwards.reverse(), directed ? backwards : eitherWay).reverse());
  }
  return chains;
}

/** MultiPolygon coordinates: each outer ring with the holes that lie in it. */
export const withHoles = (outers, holes) =>
  outers.map((outer) => [outer, ...holes.filter((hole) => contains([outer], hole[0]))]);

/** Splits a line at the points that are not `kept`. */
export function stretchesOf(line, kept) {
  const stretches = [[]];
  for (const point of line) {
    if (kept(point)) stretches.at(-1).push(point);
    else stretches.push([]);
  }
  return stretches.filter((stretch) => stretch.length > 1);
}
