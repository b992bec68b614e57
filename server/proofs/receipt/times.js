import { dayIn } from '../../../domain/days.js';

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

  /** "2030-01-31 09:05:00", which a spreadsheet reads as a time in any language. */
  function forSpreadsheet(iso) {
    const { time, second } = split(iso);
    return `${dayIn(timeZone, iso)} ${time}:${second}`;
  }

  return {
    timeZone,
    forSpreadsheet,
    /** A Date whose UTC time is what the clock showed, as a ZIP has no zones. */
    onTheClock: (iso) => new Date(`${forSpreadsheet(iso)}Z`),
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
