import { formatCoordinates } from '../../../domain/coordinates.js';

/** Times in the organisation's zone, each with the offset in force at that moment. */
export function timeFormats(timeZone) {
  const format = new Intl.DateTimeFormat('en-US', {
    timeZone,
    day: 'numeric',
    month: 'short',
    year: 'numeric',
    hour: '2-digit',
    minute: '2-digit',
    second: '2-digit',
    hourCycle: 'h23',
    timeZoneName: 'longOffset',
  });

  function split(iso) {
    const part = Object.fromEntries(
      format.formatToParts(new Date(iso)).map(({ type, value }) => [type, value]),
    );
    return {
      date: `${part.day} ${part.month} ${part.year}`,
      time: `${part.hour}:${part.minute}`,
      second: part.second,
      offset: `UTC${part.timeZoneName.slice(3) || '+00:00'}`,
    };
  }

  return {
    moment(iso) {
      const { date, time, second, offset } = split(iso);
      return `${date}, ${time}:${second} ${offset}`;
    },
    span(fromIso, toIso) {
      const [from, to] = [split(fromIso), split(toIso)];
      if (from.date === to.date && from.offset === to.offset) {
        return `${from.date}, ${from.time}–${to.time} ${to.offset}`;
      }
      return `${from.date}, ${from.time} ${from.offset} to ${to.date}, ${to.time} ${to.offset}`;
    },
  };
}

export function describePlace({ lat, lng, accuracyM }) {
  if (lat == null) return 'No location recorded';
  const accuracy = accuracyM == null ? '' : ` (±${Math.round(accuracyM)} m)`;
  return `${formatCoordinates({ lat, lng })}${accuracy}`;
}

export function describeDistance(metres) {
  if (metres == null) return null;
  return `${metres < 1000 ? `${metres} m` : `${(metres / 1000).toFixed(1)} km`} from the address`;
}

/** Event types are written to be read: `proof_set_aside` is "Proof set aside". */
export const describeEvent = (type) =>
  type === 'proof_review'
    ? 'Proof received for review'
    : type[0].toUpperCase() + type.slice(1).replaceAll('_', ' ');
