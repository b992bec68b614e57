const TILE_SIZE = 256;
const MAX_LATITUDE = 85.05;
const FIT_MARGIN = 44;

export const MIN_ZOOM = 2;
export const MAX_ZOOM = 19;
export const STREET_ZOOM = 16;
export const WHOLE_WORLD = { lat: 25, lng: 10, zoom: MIN_ZOOM };

export const clamp = (value, low, high) => Math.min(high, Math.max(low, value));

export const worldSize = (zoom) => TILE_SIZE * 2 ** zoom;

/** Web Mercator, with the world as a unit square. */
export function project({ lat, lng }) {
  const sine = Math.sin((clamp(lat, -MAX_LATITUDE, MAX_LATITUDE) * Math.PI) / 180);
  return { x: lng / 360 + 0.5, y: 0.5 - Math.log((1 + sine) / (1 - sine)) / (4 * Math.PI) };
}

export function unproject({ x, y }) {
  return { lat: (Math.atan(Math.sinh(Math.PI * (1 - 2 * y))) * 180) / Math.PI, lng: (x - 0.5) * 360 };
}

export function extentOf(points) {
  const extent = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (const { x, y } of points) {
    extent.left = Math.min(extent.left, x);
    extent.right = Math.max(extent.right, x);
    extent.top = Math.min(extent.top, y);
    extent.bottom = Math.max(extent.bottom, y);
  }
  return extent;
}

/** The closest view of a map of this size that shows every place. */
export function viewOf(places, { width, height }, maxZoom = STREET_ZOOM) {
  const { left, top, right, bottom } = extentOf(places.map(project));
  const room = (length) => Math.max(length - 2 * FIT_MARGIN, length / 3, 1);
  const scale = Math.min(room(width) / (right - left), room(height) / (bottom - top));
  return {
    ...unproject({ x: (left + right) / 2, y: (top + bottom) / 2 }),
    zoom: clamp(Math.floor(Math.log2(scale / TILE_SIZE)), MIN_ZOOM, maxZoom),
  };
}

/** `[west, south, east, north]` of a view, grown on every side by `margin` pixels. */
export function boundsOf(view, { width, height }, margin = 0) {
  const { x, y } = project(view);
  const reachX = (width / 2 + margin) / worldSize(view.zoom);
  const reachY = (height / 2 + margin) / worldSize(view.zoom);
  const southWest = unproject({ x: x - reachX, y: y + reachY });
  const northEast = unproject({ x: x + reachX, y: y - reachY });
  return [southWest.lng, southWest.lat, northEast.lng, northEast.lat];
}

export function isWellInside(place, view, size) {
  const [west, south, east, north] = boundsOf(view, size, -FIT_MARGIN + 1);
  return place.lng >= west && place.lng <= east && place.lat >= south && place.lat <= north;
}

export const zoomOfSpan = (longitudeSpan, width) => Math.log2((360 * width) / (TILE_SIZE * longitudeSpan));

export const between = (from, to, share) => ({
  lat: from.lat + (to.lat - from.lat) * share,
  lng: from.lng + (to.lng - from.lng) * share,
});
