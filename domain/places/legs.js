import { distanceKm } from './distance.js';

// Where the roads are not known, they are taken to be this much longer than the straight line.
const ROAD_FACTOR = 1.3;
const TOWN_SPEED_KMH = 30;

/** A guess at the drive between places that lie this far apart: `{distanceKm, minutes, basis}`. */
export function legOfLength(straightKm) {
  const km = straightKm * ROAD_FACTOR;
  return { distanceKm: km, minutes: (km / TOWN_SPEED_KMH) * 60, basis: 'straight' };
}

export const straightLeg = (from, to) => legOfLength(distanceKm(from, to));

/** A drive is by `roads` only if all its legs are. */
export const basisOf = (legs) =>
  legs.length > 0 && legs.every(({ basis }) => basis === 'roads') ? 'roads' : 'straight';

// A map's bounds are those of its streets, and the outermost doors stand beyond them.
const MARGIN_DEGREES = 0.002;

/** A map's `regions` are the bounds of its separate parts, such as a mainland and its islands. */
export const isOnMap = ({ regions }, { lat, lng }) =>
  regions.some(
    ([west, south, east, north]) =>
      Math.max(west - lng, lng - east, south - lat, lat - north) <= MARGIN_DEGREES,
  );

const asParam = ({ lat, lng }) => `${lat.toFixed(6)},${lng.toFixed(6)}`;

export const MOST_LEGS = 100;

export const legName = (from, to) => `${asParam(from)};${asParam(to)}`;

export const legsPath = (places) => `/legs?through=${places.map(asParam).join(';')}`;

export const directionsPath = (from, to) => `/directions?from=${asParam(from)}&to=${asParam(to)}`;
