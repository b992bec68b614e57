/** `{lat, lng}`, or null off the globe and at 0,0, which is how links and files say that they have no coordinates. */
export const pinAt = (lat, lng) =>
  Math.abs(lat) <= 90 && Math.abs(lng) <= 180 && (lat || lng) ? { lat, lng } : null;

export function formatCoordinates({ lat, lng }) {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}
