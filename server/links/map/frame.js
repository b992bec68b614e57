// The customer's map has their address in its middle, so its streets change only with the zoom.
import { distanceM, wrapLongitude } from '../../../domain/places/distance.js';
import { project } from '../../../domain/places/mercator.js';

export const FRAME = { width: 360, height: 300 };
export const TILE_PIXELS = 512;
export const CLOSEST_ZOOM = 15;

// Room for the van's marker, as a share of the frame.
const EDGE = 0.09;

/** The closest zoom that holds the van, and its place in the frame, from 0 to 1 each way. */
export function frameAround(task, fix) {
  const east = wrapLongitude(fix.lng - task.lng) / 360 / FRAME.width;
  const south = (project(fix).y - project(task).y) / FRAME.height;
  const fitting = Math.log2((0.5 - EDGE) / TILE_PIXELS / Math.max(Math.abs(east), Math.abs(south)));
  const zoom = Math.max(0, Math.min(CLOSEST_ZOOM, Math.floor(fitting)));
  const scale = TILE_PIXELS * 2 ** zoom;
  return {
    zoom,
    van: { x: 0.5 + east * scale, y: 0.5 + south * scale },
    distanceKm: task.approximate ? null : Math.round(distanceM(task, fix) / 100) / 10,
  };
}

/** The tiles under the frame, as `{x, y}` with the `left` and `top` at which each lies in it. */
export function tilesUnder(centre, zoom) {
  const across = 2 ** zoom;
  const { x, y } = project(centre);
  function along(middle, length) {
    const start = middle * across * TILE_PIXELS - length / 2;
    const indexes = new Set([start, start + length].map((pixel) => Math.floor(pixel / TILE_PIXELS)));
    return [...indexes].map((index) => [(index + across) % across, index * TILE_PIXELS - start]);
  }
  return along(x, FRAME.width).flatMap(([column, left]) =>
    along(y, FRAME.height).map(([row, top]) => ({ x: column, y: row, left, top })),
  );
}
