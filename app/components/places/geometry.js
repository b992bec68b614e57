import { wrapLongitude } from '../../../domain/places/distance.js';
import { between } from '../../../domain/places/lines.js';
import { project, unproject } from '../../../domain/places/mercator.js';

const TILE_SIZE = 256;
const EQUATOR_M = 40_075_017;
// The room that a marker needs around its place. A pin stands above it, and a map's credit lies below.
const REACH = { sideways: 24, upAndDown: 44 };

export const MIN_ZOOM = 2;
export const MAX_ZOOM = 19;
export const STREET_ZOOM = 16;
export const WHOLE_WORLD = { lat: 25, lng: 10, zoom: MIN_ZOOM };

export const clamp = (value, low, high) => Math.min(high, Math.max(low, value));

export const worldSize = (zoom) => TILE_SIZE * 2 ** zoom;

export const metresPerPixel = ({ lat, zoom }) =>
  (EQUATOR_M * Math.cos((lat * Math.PI) / 180)) / worldSize(zoom);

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

/** The world repeats sideways. This is `point` in the copy that lies nearest to `x`. */
export const nearestCopy = (point, x) => ({ x: point.x - Math.round(point.x - x), y: point.y });

/** Places projected side by side, also where the 180th meridian runs between them. */
export function projectTogether(places) {
  const points = places.map(project);
  const aroundMeridian = points.map((point) => nearestCopy(point, 1));
  const width = ({ left, right }) => right - left;
  const plainWidth = width(extentOf(points));
  return plainWidth > 0.5 && width(extentOf(aroundMeridian)) < plainWidth ? aroundMeridian : points;
}

/** A line in pieces that end on the 180th meridian and never cross it. */
export function splitAtMeridian(places) {
  const pieces = [[]];
  places.forEach((place, index) => {
    const from = places[index - 1];
    if (from && Math.abs(place.lng - from.lng) > 180) {
      const lng = 180 * Math.sign(from.lng);
      const { lat } = between(from, place, (lng - from.lng) / wrapLongitude(place.lng - from.lng) || 0);
      pieces.at(-1).push({ lat, lng });
      pieces.push([{ lat, lng: -lng }]);
    }
    pieces.at(-1).push(place);
  });
  return pieces;
}

export function middleOf(places) {
  if (places.length === 0) return null;
  const { left, right, top, bottom } = extentOf(projectTogether(places));
  return unproject({ x: (left + right) / 2, y: (top + bottom) / 2 });
}

export function pixelOf(place, view, { width, height }) {
  const centre = project(view);
  const point = nearestCopy(project(place), centre.x);
  const scale = worldSize(view.zoom);
  return { x: width / 2 + (point.x - centre.x) * scale, y: height / 2 + (point.y - centre.y) * scale };
}

const isUnderButtons = ({ x, y }, { width, buttons }) =>
  Boolean(buttons) &&
  x > width - buttons.width - REACH.sideways + 1 &&
  y < buttons.height + REACH.upAndDown - 1;

/** The closest view that shows every place on a map of this `size`, whose `buttons` may cover its top right corner. */
export function viewOf(places, size, maxZoom = STREET_ZOOM) {
  const { left, top, right, bottom } = extentOf(projectTogether(places));
  const room = (length, reach) => Math.max(length - 2 * reach, length / 3, 1);

  // Of an area in the map's bottom left corner.
  function viewWithin(width, height) {
    const scale = Math.min(
      room(width, REACH.sideways) / (right - left),
      room(height, REACH.upAndDown) / (bottom - top),
    );
    const zoom = clamp(Math.floor(Math.log2(scale / TILE_SIZE)), MIN_ZOOM, maxZoom);
    const shift = (spare) => spare / 2 / worldSize(zoom);
    const x = (left + right) / 2 + shift(size.width - width);
    return { ...unproject({ x, y: (top + bottom) / 2 - shift(size.height - height) }), zoom };
  }

  const { width, height, buttons } = size;
  const whole = viewWithin(width, height);
  if (!places.some((place) => isUnderButtons(pixelOf(place, whole, size), size))) return whole;
  const beside = viewWithin(width - buttons.width, height);
  const below = viewWithin(width, height - buttons.height);
  return below.zoom > beside.zoom && places.every((place) => isWellInside(place, below, size))
    ? below
    : beside;
}

/** `[west, south, east, north]` of a view, grown on every side by `margin` pixels. */
export function boundsOf(view, { width, height }, margin = 0) {
  const { x, y } = project(view);
  const reachX = (width / 2 + margin) / worldSize(view.zoom);
  const reachY = (height / 2 + margin) / worldSize(view.zoom);
  const [south, north] = [y + reachY, y - reachY].map((edge) => unproject({ x, y: edge }).lat);
  return [view.lng - 360 * reachX, south, view.lng + 360 * reachX, north];
}

export function isWellInside(place, view, size) {
  const pixel = pixelOf(place, view, size);
  const within = (at, length, reach) => Math.min(at, length - at) > reach - 1;
  return (
    within(pixel.x, size.width, REACH.sideways) &&
    within(pixel.y, size.height, REACH.upAndDown) &&
    !isUnderButtons(pixel, size)
  );
}

export const zoomOfSpan = (longitudeSpan, width) => Math.log2((360 * width) / (TILE_SIZE * longitudeSpan));
