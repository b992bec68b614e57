// A term is a fact about a History entry, as a number: a run of its letters, its driver, a cell of the map.
// A clause has `terms`, of which every entry that matches a query has at least one. In a block, only those count
// that its `countsIn(block)` accepts.
// Terms are stored, so a change to them needs a migration that puts every block back in the backlog.
import { distanceKm } from '../../../domain/places/distance.js';
import { DAY, HOUR, MINUTE, toMs } from '../../clock.js';
import { boundingBox } from '../area.js';
import { runsOfSearch } from '../searchIndex.js';
import { isSampled, minutesOfDay, offsetsOf } from '../zones.js';
import { blockStart } from './slots.js';

const KINDS = [
  'entry',
  'driver',
  'status',
  'priority',
  'day',
  'long',
  'hour',
  'fiveMinutes',
  'unsampled',
  'cell',
];

// Negative, since runs are not. Two facts that share a number only let too much through.
const term = (kind, value = 0) => -1 - (KINDS.indexOf(kind) * 2 ** 27 + modulo(value, 2 ** 27));

function namedTerm(kind, name) {
  let hash = 0;
  for (let at = 0; at < name.length; at++) hash = (hash * 131 + name.charCodeAt(at)) % 134_217_689;
  return term(kind, hash);
}

const modulo = (number, divisor) => ((number % divisor) + divisor) % divisor;
const upTo = (first, last) => Array.from({ length: last - first + 1 }, (_, index) => first + index);

export const EVERY_ENTRY = term('entry');

const MOST_DAYS_OF_A_WINDOW = 8;
const MOST_TERMS = 100;
const dayOf = (ms) => Math.floor(ms / DAY);
const dayTerms = (from, to) => upTo(dayOf(from), dayOf(to)).map((day) => term('day', day));

// An entry that finished near its window's start had one of the zone's offsets of that block; a far one, any.
const NEAR_MS = 2 * DAY;
const clockTerm = (kind, stepMs, cycleMs) => (ms, isFar) =>
  term(kind, 2 * Math.floor(modulo(ms, cycleMs) / stepMs) + Number(isFar));
const hourOfWeekTerm = clockTerm('hour', HOUR, 7 * DAY);
const fiveMinutesTerm = clockTerm('fiveMinutes', 5 * MINUTE, DAY);

function clockTerms(windowStart, finishedAt) {
  if (!isSampled(windowStart)) return [term('unsampled')];
  const isFar = Math.abs(finishedAt - windowStart) > NEAR_MS;
  return [hourOfWeekTerm(windowStart, isFar), fiveMinutesTerm(windowStart, isFar)];
}

const CELL_DEGREES = [1 / 128, 1 / 32, 1 / 8, 1 / 2, 2, 8];
const cellTerm = (level, row, column) => {
  const columns = 360 / CELL_DEGREES[level];
  return term('cell', (row * columns + modulo(column, columns)) * CELL_DEGREES.length + level);
};

export const TERM_COLUMNS = [
  'searchText',
  'driverId',
  'status',
  'priority',
  'windowStart',
  'windowEnd',
  'finishedAt',
  'lat',
  'lng',
];

/** An entry's terms, but for the runs of its `searchText`. */
export const termsOf = ({ driverId, status, priority, windowStart, windowEnd, finishedAt, lat, lng }) => [
  EVERY_ENTRY,
  namedTerm('driver', driverId ?? ''),
  namedTerm('status', status),
  namedTerm('priority', priority),
  ...(windowEnd - windowStart > MOST_DAYS_OF_A_WINDOW * DAY
    ? [term('long')]
    : dayTerms(windowStart, windowEnd)),
  ...clockTerms(windowStart, finishedAt),
  ...CELL_DEGREES.map((degrees, level) =>
    cellTerm(level, Math.floor(lat / degrees), Math.floor(lng / degrees)),
  ),
];

function dateTerms({ from, to }) {
  if (!from || !to) return null;
  const [first, last] = [toMs(from), toMs(to)].sort((a, b) => a - b);
  return last - first < MOST_TERMS * DAY && [term('long'), ...dayTerms(first, last)];
}

/** The clause for windows that start at some `times` of a zone's clock. */
function clockClause(termAt, times, timeZone) {
  const termsAt = (offset, isFar) => times.map((time) => termAt(time - offset, isFar));
  const offsets = offsetsOf(timeZone);
  const always = new Set([term('unsampled'), ...offsets.flatMap((offset) => termsAt(offset, true))]);
  const near = new Map(offsets.map((offset) => [offset, new Set(termsAt(offset, false))]));
  return {
    terms: [...always, ...new Set([...near.values()].flatMap((terms) => [...terms]))],
    countsIn(block) {
      const span = { from: blockStart(block) - NEAR_MS, to: blockStart(block + 1) + NEAR_MS };
      const inForce = offsetsOf(timeZone, span);
      return (each) => always.has(each) || inForce.some((offset) => near.get(offset)?.has(each));
    },
  };
}

// The first Monday of the epoch.
const MONDAY = 4 * DAY;
const MOST_FIVE_MINUTES = 40;

function wallClockClauses({ weekdays, timeFrom, timeTo, timeZone }) {
  if (!weekdays && !timeFrom && !timeTo) return [];
  const [first, last] = minutesOfDay({ timeFrom, timeTo });
  const spans =
    first <= last
      ? [[first, last]]
      : [
          [first, 1439],
          [0, last],
        ];
  const every = (step) =>
    spans
      .flatMap(([start, end]) => [
        ...upTo(0, Math.floor((end - start) / step)).map((steps) => start + step * steps),
        end,
      ])
      .map((minute) => minute * MINUTE);
  const hours = (weekdays ?? upTo(1, 7)).flatMap((day) =>
    every(60).map((time) => MONDAY + (day - 1) * DAY + time),
  );
  const isShort = every(5).length <= MOST_FIVE_MINUTES;
  return [
    (weekdays || !isShort) && clockClause(hourOfWeekTerm, hours, timeZone),
    isShort && clockClause(fiveMinutesTerm, every(5), timeZone),
  ];
}

const LONGEST_DEGREE_KM = 112;

/** The cells that the circle touches, of the smallest size at which they are not too many. */
function cellTerms({ near, maxKm }) {
  const box = maxKm && boundingBox(near, maxKm);
  if (!box) return null;
  for (const [level, degrees] of CELL_DEGREES.entries()) {
    const [south, north, west, east] = box.map((edge) => Math.floor(edge / degrees));
    if ((north - south + 1) * (east - west + 1) > MOST_TERMS) continue;
    const touches = (row, column) =>
      distanceKm(near, { lat: (row + 0.5) * degrees, lng: (column + 0.5) * degrees }) <=
      maxKm + degrees * Math.SQRT1_2 * LONGEST_DEGREE_KM;
    return upTo(south, north).flatMap((row) =>
      upTo(west, east)
        .filter((column) => touches(row, column))
        .map((column) => cellTerm(level, row, column)),
    );
  }
  return null;
}

const anyOf = (terms) => terms && { terms, countsIn: () => () => true };

/** The clauses of a query, or none if History's own indexes answer all of it. */
export function clausesOf(query, driverId) {
  const named = (kind, names) => anyOf(names?.map((name) => namedTerm(kind, name)));
  const beyondIndexes = [
    ...runsOfSearch(query.q).map((run) => anyOf([run])),
    named('priority', query.priority),
    anyOf(dateTerms(query)),
    anyOf(cellTerms(query)),
    ...wallClockClauses(query),
  ].filter(Boolean);
  if (beyondIndexes.length === 0) return [];
  return [...beyondIndexes, named('status', query.status), named('driver', driverId && [driverId])].filter(
    Boolean,
  );
}
