// What the database needs in order to narrow by weekday and time of day, since it knows no time zones.
import { LRUCache } from 'lru-cache';
import { DAY, MINUTE } from '../clock.js';

/** Outside these years nothing is narrowed. `task_search.startMinute` is defined with the same ones. */
export const SAMPLED = { from: Date.UTC(2015, 0), to: Date.UTC(2045, 0) };
const STEP_MS = 14 * DAY;

const zoneOffsets = new LRUCache({
  max: 100,
  memoMethod(timeZone) {
    const format = new Intl.DateTimeFormat('en', { timeZone, timeZoneName: 'longOffset' });
    const offsets = new Set();
    for (let at = SAMPLED.from; at < SAMPLED.to + STEP_MS; at += STEP_MS) {
      const [, sign = '+', hours = 0, minutes = 0] = /GMT(?:([+-])(\d+):(\d+))?/.exec(format.format(at));
      offsets.add(Number(`${sign}1`) * (hours * 60 + Number(minutes)) * MINUTE);
    }
    return [...offsets];
  },
});

/** Every offset from UTC, in milliseconds, that a zone uses in those years. */
export const offsetsOf = (timeZone) => zoneOffsets.memo(timeZone);

/** A query's first and last minute of the day. The first is the later when they span midnight. */
export const minutesOfDay = ({ timeFrom = '00:00', timeTo = '23:59' }) =>
  [timeFrom, timeTo].map((time) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3)));

/** The minutes of the UTC day that fall in a query's times of day, at any of its zone's offsets. */
export function utcMinutesOf(query) {
  const [first, last] = minutesOfDay(query);
  const length = ((last - first + 1440) % 1440) + 1;
  return offsetsOf(query.timeZone).flatMap((offset) =>
    Array.from({ length }, (_, step) => (first + step - offset / MINUTE + 1440) % 1440),
  );
}
