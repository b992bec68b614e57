import { format } from 'date-fns/format';
import { formatCoordinates } from '../../../domain/coordinates';
import { formatDistance } from '../task/formatting';

/** To the second and with the year: a proof may be read out in a dispute. */
export const formatExactly = (time) => format(time, 'd MMM yyyy, HH:mm:ss');

export const formatMetres = (metres) =>
  Math.round(metres) < 1000 ? `${Math.round(metres)} m` : formatDistance(metres / 1000);

export function describePlace(fix) {
  if (fix.lat == null) return 'No location recorded';
  return `${formatCoordinates(fix)}${fix.accuracyM ? ` (±${formatMetres(fix.accuracyM)})` : ''}`;
}
