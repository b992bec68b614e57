import {
  contains,
  gap,
  isClosed,
  joinLines,
  pointAlong,
  signedArea,
  stretchesOf,
  withHoles,
} from '../shapes.js';

// OpenStreetMap has no seas, only coastlines with the water on their right, and an extract cuts those off.
// So the sea is made by closing them clockwise round a frame a little larger than the map.
const MARGIN_DEGREES = 0.25;
const SMALL_GAP_DEGREES = 0.002;
const MOST_STREETS_AT_SEA = 0.2;

function frameAround([left, bottom, right, top]) {
  const [west, east] = [Math.max(-180, left - MARGIN_DEGREES), Math.min(180, right + MARGIN_DEGREES)];
  const [south, north] = [bottom - MARGIN_DEGREES, top + MARGIN_DEGREES];
  const corners = [
    [west, north],
    [east, north],
    [east, south],
    [west, south],
  ];
  return {
    corners,
    holds: ([x, y]) => x >= west && x <= east && y >= south && y <= north,
    /**
     * The way from a loose end to the frame: straight out of the map, then away from its middle.
     * The `place` where it arrives runs clockwise from 0 to 4, and is whole at a corner.
     */
    wayOut([x, y]) {
      const depths = [top - y, right - x, y - bottom, x - left];
      const side = depths.indexOf(Math.min(...depths));
      const [across, up] = [share(x, left, right), share(y, bottom, top)];
      const along = [across, 1 - up, 1 - across, up][side];
      const foot = [
        [x, top],
        [right, y],
        [x, bottom],
        [left, y],
      ][side];
      const arrival = pointAlong([corners[side], corners[(side + 1) % 4]], along);
      return {
        points: depths[side] > 0 ? [foot, arrival] : [arrival],
        place: side + along,
        depth: depths[side],
      };
    },
  };
}

const share = (value, from, to) => Math.min(1, Math.max(0, (value - from) / (to - from) || 0));

const least = (items, measure) => items.reduce((best, item) => (measure(item) < measure(best) ? item : best));

/** Which shore comes after a loose end, and the points that lead there: across a gap, or along the frame. */
function wayOn(end, shores, frame) {
  const exit = frame.wayOut(end);
  const nearest = least(shores, (shore) => gap(shore[0], end));
  // An end that is nearer to the map's edge than to more coast is where the extract was cut.
  if (gap(nearest[0], end) < Math.max(exit.depth, SMALL_GAP_DEGREES)) return { next: nearest, via: [] };

  const ahead = (shore) => (frame.wayOut(shore[0]).place - exit.place + 4) % 4;
  const next = least(shores, ahead);
  const via = exit.points;
  for (let corner = Math.floor(exit.place) + 1; corner <= exit.place + ahead(next); corner++) {
    via.push(frame.corners[corner % 4]);
  }
  return { next, via: [...via, ...frame.wayOut(next[0]).points.reverse()] };
}

function closeShores(shores, frame) {
  const unused = new Set(shores);
  const rings = [];
  for (const first of unused) {
    const parts = [];
    let shore = first;
    do {
      const { next, via } = wayOn(shore.at(-1), [...unused], frame);
      parts.push(shore, via);
      unused.delete(next);
      shore = next;
    } while (shore !== first);
    rings.push([...parts.flat(), first[0]]);
  }
  return rings;
}

/** The sea as MultiPolygon coordinates. A broken coast that would flood the `sample` of streets is left out. */
export function seaOf(coastlines, { bounds, sample }) {
  const frame = frameAround(bounds);
  const inside = coastlines.flatMap((line) => stretchesOf(line, frame.holds));
  const shores = joinLines(inside, { directed: true });
  const loose = shores.filter((shore) => !isClosed(shore));
  const rings = [...shores.filter(isClosed), ...closeShores(loose, frame)];
  const islands = rings.filter((ring) => signedArea(ring) > 0);
  const waters = rings.filter((ring) => signedArea(ring) < 0);
  if (waters.length === 0 && islands.length > 0) waters.push([...frame.corners, frame.corners[0]]);
  return withHoles(waters, islands).filter(
    (sea) => sample.filter((point) => contains(sea, point)).length <= MOST_STREETS_AT_SEA * sample.length,
  );
}
