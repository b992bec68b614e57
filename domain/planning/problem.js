/*
 * A problem, as the solver takes it. Times are milliseconds.
 *
 *   stops      [{opensAt, closesAt, serviceMs, load, priority}]. A higher `priority` goes first. Stop i is at place i.
 *   vehicles   [{start, end, startAt, endAt, capacity}]. `start` and `end` are places. `capacity` may be Infinity.
 *   drives     {size, ms}: `ms[from * size + to]`, a Float32Array with Infinity where no road leads.
 *   mostStops  For one vehicle; optional.
 *   balance    Whether to share the work in proportion to the vehicles' hours.
 *
 * A solution is `{routes, unplaced}`: each vehicle's stops in order, and `{stop, reason}` for each of the rest.
 */
import { distancesAmong } from '../places/distance.js';
import { legOfLength } from '../places/legs.js';
import { PRIORITIES } from '../tasks/statuses.js';

const MINUTE_MS = 60_000;
// A 32-bit float holds every whole number up to here, and may round a larger one down.
const LARGEST_EXACT = 2 ** 24;

/** Never less than the true time, so that a plan which keeps a window keeps it in exact arithmetic too. */
export function toDriveMs(minutes) {
  const ms = Math.ceil(minutes * MINUTE_MS);
  return ms <= LARGEST_EXACT ? ms : ms * (1 + 2 / LARGEST_EXACT);
}

/** So that loads of 0.1 and 0.2 fit a capacity of 0.3. */
export const withRounding = (capacity) => capacity * (1 + 1e-12);

/**
 * The `stops`, `vehicles` and `places` for tasks, or a round's stops, and shifts of `{startAt, endAt, capacity?,
 * start?, end?}`. A missing start or end is the place null.
 */
export function problemOf(tasks, shifts) {
  const places = tasks.map(({ lat, lng }) => ({ lat, lng }));
  const bases = new Map();
  function indexOf(base) {
    const key = base && `${base.lat},${base.lng}`;
    if (!bases.has(key)) bases.set(key, places.push(base ? { lat: base.lat, lng: base.lng } : null) - 1);
    return bases.get(key);
  }
  const stops = tasks.map((task) => ({
    opensAt: Date.parse(task.windowStart),
    closesAt: Date.parse(task.windowEnd),
    serviceMs: Math.round(task.serviceMinutes * MINUTE_MS),
    load: task.load,
    priority: PRIORITIES.indexOf(task.priority),
  }));
  const vehicles = shifts.map((shift) => ({
    start: indexOf(shift.start),
    end: indexOf(shift.end),
    startAt: Date.parse(shift.startAt),
    endAt: Date.parse(shift.endAt),
    capacity: shift.capacity ?? Infinity,
  }));
  return { stops, vehicles, places };
}

/** The `drives`, by the straight-line rule wherever `roadMs` has NaN. The place null is no time from anywhere. */
export function drivesBetween(places, roadMs) {
  const size = places.length;
  const ms = roadMs ?? new Float32Array(size * size).fill(NaN);
  const kmBetween = distancesAmong(places.map((place) => place ?? { lat: 0, lng: 0 }));
  const minutesPerKm = legOfLength(1).minutes;
  for (let from = 0; from < size; from++) {
    for (let to = 0; to < size; to++) {
      if (!Number.isNaN(ms[from * size + to])) continue;
      ms[from * size + to] = places[from] && places[to] ? toDriveMs(kmBetween(from, to) * minutesPerKm) : 0;
    }
  }
  return { size, ms, sameBothWays: !roadMs };
}
