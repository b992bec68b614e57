// What the database needs in order to narrow by weekday and time of day, since it knows no time zones.
import { LRUCache } from 'lru-cache';
import { DAY, MINUTE } from '../clock.js';

/** Outside these years nothing is narrowed. History's stored terms depend on them. */
export const SAMPLED = { from: Date.UTC(2015, 0), to: Date.UTC(2045, 0) };
const STEP_MS = 14 * DAY;

export const isSampled = (ms) => ms >= SAMPLED.from && ms <= SAMPLED.to;

const formats = new LRUCache({
  max: 100,
  memoMethod: (timeZone) => new Intl.DateTimeFormat('en', { timeZone, timeZoneName: 'longOffset' }),
});

const zoneOffsets = new LRUCache({
  max: 10_000,
  memoMethod(_key, _stale, { context: { timeZone, from, to } }) {
    const offsets = new Set();
    for (let at = from; at < to + STEP_MS; at += STEP_MS) {
      const shown = formats.memo(timeZone).format(Math.min(at, to));
      const [, sign = '+', hours = 0, minutes = 0] = /GMT(?:([+-])(\d+):(\d+))?/.exec(shown);
      offsets.add(Number(`${sign}1`) * (hours * 60 + Number(minutes)) * MINUTE);
    }
    return [...offsets];
  },
});

/** Every offset from UTC, in milliseconds, that a zone uses between two times. */
export const offsetsOf = (timeZone, { from, to } = SAMPLED) =>
  zoneOffsets.memo(`${timeZone} ${from} ${to}`, { context: { timeZone, from, to } });

/** A query's first and last minute of the day. The first is the later when they span midnight. */
export const minutesOfDay = ({ timeFrom = '00:00', timeTo = '23:59' }) =>
  [timeFrom, timeTo].map((time) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3)));
