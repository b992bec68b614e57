import { distanceM, wrapLongitude } from './distance.js';

export const between = (from, to, share) => ({
  lat: from.lat + (to.lat - from.lat) * share,
  lng: wrapLongitude(from.lng + wrapLongitude(to.lng - from.lng) * share),
});

/** The length of a line through `{lat, lng}` points. */
export const lengthM = (points) =>
  points.slice(1).reduce((sum, point, index) => sum + distanceM(points[index], point), 0);

/** Moves `metres` from a place through the points of a route. Gives the place reached and the route that is left. */
export function moveAlong(from, route, metres) {
  let [place, left] = [from, metres];
  for (const [index, next] of route.entries()) {
    const step = distanceM(place, next);
    if (step > left) return { place: between(place, next, left / step), route: route.slice(index) };
    [place, left] = [next, left - step];
  }
  return { place, route: [] };
}

/** A `line` of the API, as points. */
export const pointsOf = (line) => line.map(([lat, lng]) => ({ lat, lng }));

/** Where a line passes nearest to a place: the `point`, the index that it comes `after`, and how far `offM`. */
export function nearestPart(points, place) {
  const squeeze = Math.cos((place.lat * Math.PI) / 180);
  const offset = (from, to) => [wrapLongitude(to.lng - from.lng) * squeeze, to.lat - from.lat];
  let nearest = { point: points[0], after: 0, offM: Infinity };
  for (let after = 0; after + 1 < points.length; after += 1) {
    const [from, to] = [points[after], points[after + 1]];
    const [[x, y], [east, north]] = [offset(from, to), offset(from, place)];
    const share = Math.min(1, Math.max(0, (x * east + y * north) / (x * x + y * y) || 0));
    const point = between(from, to, share);
    const offM = distanceM(place, point);
    if (offM < nearest.offM) nearest = { point, after, offM };
  }
  return nearest;
}
