const SHORTEST_DEGREE_KM = 110;

/** `[south, north, west, east]` around a circle, or null if it takes in a pole. West and east may pass ±180. */
export function boundingBox({ lat, lng }, maxKm) {
  const degrees = maxKm / SHORTEST_DEGREE_KM;
  if (Math.abs(lat) + degrees >= 90) return null;
  const across = degrees / Math.cos(((Math.abs(lat) + degrees) * Math.PI) / 180);
  return [lat - degrees, lat + degrees, lng - across, lng + across];
}
