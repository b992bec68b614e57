// The screen and the receipt say these alike.
import { formatCoordinates } from '../places/pin.js';

const formatMetres = (metres) =>
  Math.round(metres) < 1000 ? `${Math.round(metres)} m` : `${(metres / 1000).toFixed(1)} km`;

export function describePlace(fix) {
  if (fix.lat == null) return 'No location recorded';
  return `${formatCoordinates(fix)}${fix.accuracyM ? ` (±${formatMetres(fix.accuracyM)})` : ''}`;
}

export const describeDistance = (metres) =>
  metres == null ? null : `${formatMetres(metres)} from the address`;
