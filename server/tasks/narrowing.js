// SQL that narrows a list before domain/tasks/filters.js decides. Each test may let too much through, never too little.
import { expressionBuilder, sql } from 'kysely';
import { ROUNDING_KM } from '../../domain/places/distance.js';
import { indexedWords } from '../../domain/tasks/search.js';
import { DAY, MINUTE } from '../clock.js';
import { boundingBox } from './area.js';
import { minutesOfDay, offsetsOf, SAMPLED } from './zones.js';

const likePattern = (word) => `%${word.replace(/[%\\]/g, '_')}%`;

const SHORTEST_RADIAN_KM = 6370;

/** The box is quick to test, and the law of cosines cuts off its corners. */
function distanceTest(eb, near, maxKm) {
  const [south = -90, north = 90, west = -180, east = 180] = boundingBox(near, maxKm) ?? [];
  // A turn more keeps each product clear of the tiny numbers that PostgreSQL refuses.
  const angle = (degrees) => sql`radians(cast(${degrees} as double precision) + 360)`;
  const [here, there] = [angle(near.lat), angle(sql`lat`)];
  const cosine = sql`sin(${here}) * sin(${there}) + cos(${here}) * cos(${there}) * cos(${angle(sql`lng - ${near.lng}`)})`;
  return eb.and([
    eb.between('lat', south, north),
    ...(west > -180 && east < 180 ? [eb.between('lng', west, east)] : []),
    eb(cosine, '>=', Math.cos(Math.min(Math.PI, maxKm / SHORTEST_RADIAN_KM)) - 1e-12),
  ]);
}

function wallClockTest(eb, query) {
  const { weekdays, timeZone } = query;
  const [first, last] = minutesOfDay(query);
  const atOffset = (offset) => {
    const local = sql`("windowStart" + ${sql.lit(offset)})`;
    const minute = sql`(${local} / ${sql.lit(MINUTE)} % 1440)`;
    const ends = [eb(minute, '>=', first), eb(minute, '<=', last)];
    const inTime = first <= last ? eb.and(ends) : eb.or(ends);
    // Day 0 of the epoch was a Thursday.
    return weekdays
      ? eb.and([eb(sql`((${local} / ${sql.lit(DAY)} + 3) % 7 + 1)`, 'in', weekdays), inTime])
      : inTime;
  };
  const unsampled = eb.not(eb.between(sql`("windowStart" + 0)`, SAMPLED.from, SAMPLED.to));
  return eb.or([...offsetsOf(timeZone).map(atOffset), unsampled]);
}

/** The filters that `tasks`, `assignments` and `task_search` answer alike, the quickest first. */
export function detailFilters(table, query) {
  const { priority, near, maxKm, weekdays, timeFrom, timeTo } = query;
  const eb = expressionBuilder();
  const tests = [
    priority && eb('priority', 'in', priority),
    ...indexedWords(query).map((word) => eb(`${table}.searchText`, 'like', likePattern(word))),
    maxKm && distanceTest(eb, near, maxKm + ROUNDING_KM),
    (weekdays || timeFrom || timeTo) && wallClockTest(eb, query),
  ];
  return eb.and(tests.filter(Boolean));
}
