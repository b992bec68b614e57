const EARTH_RADIUS_M = 6371008.8;
const RADIANS = Math.PI / 180;

/** Great-circle (haversine) distance between two `{lat, lng}` points. */
export function distanceM(from, to) {
  const north = Math.sin(((to.lat - from.lat) * RADIANS) / 2);
  const east = Math.sin(((to.lng - from.lng) * RADIANS) / 2);
  const chord = north * north + Math.cos(from.lat * RADIANS) * Math.cos(to.lat * RADIANS) * east * east;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, chord)));
}

export const distanceKm = (from, to) => distanceM(from, to) / 1000;

const square = (number) => number * number;

/** `distanceKm` by the indexes of two places, for millions of pairs: each place's sines are taken only once. */
export function distancesAmong(places) {
  const along = (axis) => Float64Array.from(places, ({ lat, lng }) => axis(lat * RADIANS, lng * RADIANS));
  const x = along((lat, lng) => Math.cos(lat) * Math.cos(lng));
  const y = along((lat, lng) => Math.cos(lat) * Math.sin(lng));
  const z = along((lat) => Math.sin(lat));
  return (from, to) => {
    const chord = Math.sqrt(square(x[from] - x[to]) + square(y[from] - y[to]) + square(z[from] - z[to]));
    return (2 * EARTH_RADIUS_M * Math.asin(Math.min(1, chord / 2))) / 1000;
  };
}

/** Distances are shown to 0.1 km, so one can be this much longer than it reads. */
export const ROUNDING_KM = 0.05;

/** Whether a distance is within a limit, or reads as if it were. */
export const isWithinKm = (km, maxKm) => km <= maxKm || Number(km.toFixed(1)) <= maxKm;

/** A longitude, or the difference of two, taken the short way round: from -180 to 180. */
export const wrapLongitude = (degrees) => degrees - 360 * Math.round(degrees / 360);
