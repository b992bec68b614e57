import { basisOf } from '../places/legs.js';
import { visitTo, walkStops } from './schedule.js';

const NO_DRIVE = { distanceKm: 0, minutes: 0, basis: null };

const toIso = (ms) => new Date(ms).toISOString();
// Rounded, so that loads of 0.1 and 0.2 fit a capacity of 0.3.
export const sumOf = (items, field) => Number(items.reduce((sum, item) => sum + item[field], 0).toFixed(6));

export const loadOf = (stops) => sumOf(stops, 'load');

const isPlace = (place) => typeof place?.lat === 'number';
export const driveKey = ({ from, to }) => `${from.lat},${from.lng} ${to.lat},${to.lng}`;

/** The `{from, to}` of the drive to each stop and then to the end; null where a round has no start or no end. */
export function drivesOf({ start, stops, end }) {
  const places = [start, ...stops, stops.length > 0 ? end : null];
  return places
    .slice(1)
    .map((to, at) => (isPlace(places[at]) && isPlace(to) ? { from: places[at], to } : null));
}

const plannedLegs = (round) => [...round.stops.map((stop) => stop.leg), round.endLeg];

/** A drive to or from an erased stop cannot be measured again, so it stays as it was. */
function legWithoutPins(round, at) {
  const isErased = (stop) => stop?.lat === null;
  return ((isErased(round.stops[at - 1]) || isErased(round.stops[at])) && plannedLegs(round)[at]) || NO_DRIVE;
}

/** A planned round's legs, by `driveKey`. */
export function legsByDrive(round) {
  const legs = plannedLegs(round);
  return new Map(drivesOf(round).flatMap((drive, at) => (drive ? [[driveKey(drive), legs[at]]] : [])));
}

/** The round with its times and totals. `legOf(drive)` gives `{distanceKm, minutes, basis}`. */
export function planRound(round, legOf) {
  const legs = drivesOf(round).map((drive, at) => (drive ? legOf(drive) : legWithoutPins(round, at)));
  const endLeg = legs.at(-1);
  const times = walkStops(Date.parse(round.startAt), [
    ...round.stops.map((stop, at) => visitTo(stop, legs[at].minutes)),
    { driveMinutes: endLeg.minutes },
  ]);
  const stops = round.stops.map((stop, at) => ({
    ...stop,
    number: at + 1,
    leg: legs[at],
    arriveAt: toIso(times[at].arriveAt),
    beginAt: toIso(times[at].beginAt),
    leaveAt: toIso(times[at].leaveAt),
    missesWindow: times[at].arriveAt > Date.parse(stop.windowEnd),
  }));
  return {
    ...round,
    stops,
    endLeg,
    endAt: toIso(times.at(-1).arriveAt),
    distanceKm: sumOf(legs, 'distanceKm'),
    driveMinutes: sumOf(legs, 'minutes'),
    basis: basisOf(legs.filter((leg) => leg.distanceKm > 0)),
    load: loadOf(stops),
    missedWindows: stops.filter((stop) => stop.missesWindow).length,
  };
}
