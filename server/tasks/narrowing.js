// SQL that narrows a list before domain/tasks/filters.js decides. Each test may let too much through, never too little.
import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';
import { searchWords } from '../../domain/text.js';
import { DAY, MINUTE } from '../clock.js';

const SHORTEST_DEGREE_KM = 110;

const likePattern = (word) => `%${word.replace(/[%\\]/g, '_')}%`;

// Shown a bare `like`, PostgreSQL guesses that nothing matches, and reads the whole table instead of the list's index.
const contains = (word) => sql`coalesce("searchText" like ${likePattern(word)}, false)`;

function boundingBox(eb, { lat, lng }, maxKm) {
  const degrees = maxKm / SHORTEST_DEGREE_KM;
  const across = degrees / Math.cos((Math.min(90, Math.abs(lat) + degrees) * Math.PI) / 180);
  const tests = [eb.between('lat', lat - degrees, lat + degrees)];
  if (Math.abs(lng) + across < 180) tests.push(eb.between('lng', lng - across, lng + across));
  return eb.and(tests);
}

const SAMPLED = { from: Date.UTC(2015, 0), to: Date.UTC(2045, 0), stepMs: 14 * DAY };

/** Every offset from UTC, in milliseconds, that a zone uses over the sampled years. */
const zoneOffsets = new LRUCache({
  max: 100,
  memoMethod(timeZone) {
    const format = new Intl.DateTimeFormat('en', { timeZone, timeZoneName: 'longOffset' });
    const offsets = new Set();
    for (let at = SAMPLED.from; at <= SAMPLED.to; at += SAMPLED.stepMs) {
      const [, sign = '+', hours = 0, minutes = 0] = /GMT(?:([+-])(\d+):(\d+))?/.exec(format.format(at));
      offsets.add(Number(`${sign}1`) * (hours * 60 + Number(minutes)) * MINUTE);
    }
    return [...offsets];
  },
});

const minuteOfDay = (time) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

function wallClockTest(eb, { weekdays, timeFrom = '00:00', timeTo = '23:59', timeZone }) {
  const atOffset = (offset) => {
    const local = sql`("windowStart" + ${sql.lit(offset)})`;
    const minute = sql`(${local} / ${sql.lit(MINUTE)} % 1440)`;
    const ends = [eb(minute, '>=', minuteOfDay(timeFrom)), eb(minute, '<=', minuteOfDay(timeTo))];
    const inTime = timeFrom <= timeTo ? eb.and(ends) : eb.or(ends);
    // Day 0 of the epoch was a Thursday.
    return weekdays
      ? eb.and([eb(sql`((${local} / ${sql.lit(DAY)} + 3) % 7 + 1)`, 'in', weekdays), inTime])
      : inTime;
  };
  const unsampled = eb.not(eb.between(sql`("windowStart" + 0)`, SAMPLED.from, SAMPLED.to));
  return eb.or([...zoneOffsets.memo(timeZone).map(atOffset), unsampled]);
}

/** The filters that `tasks` and `assignments` answer alike. */
export const commonFilters = (query) => (eb) => {
  const { priority, q = '', near, maxKm, weekdays, timeFrom, timeTo } = query;
  const tests = searchWords(q).map(contains);
  if (weekdays || timeFrom || timeTo) tests.unshift(wallClockTest(eb, query));
  if (priority) tests.push(eb('priority', 'in', priority));
  if (maxKm) tests.push(boundingBox(eb, near, maxKm));
  return eb.and(tests);
};
