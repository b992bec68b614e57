const known = (value) => (typeof value === 'number' && value >= 0 ? value : null);
const rounded = (value, digits) => (value === null ? null : Number(value.toFixed(digits)));

/** A receiver's reading in our units, timed by the device's own clock. Unknown speed is negative or null. */
export function toReading({ coords, timestamp }) {
  const metresPerSecond = known(coords.speed);
  return {
    lat: rounded(coords.latitude, 6),
    lng: rounded(coords.longitude, 6),
    accuracyM: rounded(known(coords.accuracy), 1),
    speedKmh: rounded(metresPerSecond && metresPerSecond * 3.6, 1),
    deviceTime: timestamp,
  };
}
