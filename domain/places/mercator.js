import { wrapLongitude } from './distance.js';

const MAX_LATITUDE = 85.05;

/** Web Mercator, with the world as a unit square. */
export function project({ lat, lng }) {
  const sine = Math.sin((Math.min(MAX_LATITUDE, Math.max(-MAX_LATITUDE, lat)) * Math.PI) / 180);
  return { x: lng / 360 + 0.5, y: 0.5 - Math.log((1 + sine) / (1 - sine)) / (4 * Math.PI) };
}

export function unproject({ x, y }) {
  return {
    lat: (Math.atan(Math.sinh(Math.PI * (1 - 2 * y))) * 180) / Math.PI,
    lng: wrapLongitude((x - 0.5) * 360),
  };
}
