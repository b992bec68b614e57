// A term is a fact about a History entry, as a number: a run of its letters, its driver, a cell of the map.
// A clause is a list of terms, of which every entry that matches a query has at least one.
// Terms are stored, so a change to them needs a migration that puts every block back in the backlog.
import { distanceKm } from '../../../domain/distance.js';
import { DAY, HOUR, MINUTE, toMs } from '../../clock.js';
import { boundingBox } from '../area.js';
import { runsOfSearch } from '../searchIndex.js';
import { isSampled, minutesOfDay, offsetsOf } from '../zones.js';

const KINDS = ['entry', 'driver', 'status', 'priority', 'day', 'long', 'hour', 'minute', 'unsampled', 'cell'];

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

const hourTerm = (ms) => term('hour', modulo(Math.floor(ms / HOUR), 7 * 24));
const minuteTerm = (ms) => term('minute', modulo(Math.floor(ms / MINUTE), 60));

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
  'lat',
  'lng',
];

/** An entry's terms, but for the runs of its `searchText`. */
export const termsOf = ({ driverId, status, priority, windowStart, windowEnd, lat, lng }) => [
  EVERY_ENTRY,
  namedTerm('driver', driverId ?? ''),
  namedTerm('status', status),
  namedTerm('priority', priority),
  ...(windowEnd - windowStart > MOST_DAYS_OF_A_WINDOW * DAY
    ? [term('long')]
    : dayTerms(windowStart, windowEnd)),
  isSampled(windowStart) ? hourTerm(windowStart) : term('unsampled'),
  minuteTerm(windowStart),
  ...CELL_DEGREES.map((degrees, level) =>
    cellTerm(level, Math.floor(lat / degrees), Math.floor(lng / degrees)),
  ),
];

function datesClause({ from, to }) {
  if (!from || !to) return null;
  const [first, last] = [toMs(from), toMs(to)].sort((a, b) => a - b);
  return last - first < MOST_TERMS * DAY && [term('long'), ...dayTerms(first, last)];
}

// The first Monday of the epoch.
const MONDAY = 4 * DAY;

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
  const times = (minutes) =>
    offsetsOf(timeZone).flatMap((offset) => minutes.map((minute) => minute * MINUTE - offset));
  const hourly = spans.flatMap(([start, end]) => [
    ...upTo(0, Math.floor((end - start) / 60)).map((hours) => start + 60 * hours),
    end,
  ]);
  const hours = (weekdays ?? upTo(1, 7)).flatMap((day) =>
    times(hourly).map((time) => hourTerm(MONDAY + (day - 1) * DAY + time)),
  );
  const minutes = spans.flatMap((span) => upTo(...span));
  return [hours, minutes.length < 30 && times(minutes).map(minuteTerm)].map(
    (terms) => terms && [term('unsampled'), ...terms],
  );
}

const LONGEST_DEGREE_KM = 112;

/** The cells that the circle touches, of the smallest size at which they are not too many. */
function distanceClause({ near, maxKm }) {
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

/** The clauses of a query, or none if History's own indexes answer all of it. */
export function clausesOf(query, driverId) {
  const named = (kind, names) => names?.map((name) => namedTerm(kind, name));
  const beyondIndexes = [
    ...runsOfSearch(query.q).map((run) => [run]),
    named('priority', query.priority),
    datesClause(query),
    ...wallClockClauses(query),
    distanceClause(query),
  ].filter(Boolean);
  if (beyondIndexes.length === 0) return [];
  return [...beyondIndexes, named('status', query.status), named('driver', driverId && [driverId])]
    .filter(Boolean)
    .map((terms) => [...new Set(terms)]);
}
