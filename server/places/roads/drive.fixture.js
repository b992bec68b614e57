import { lengthM, moveAlong, pointsOf } from '../../../domain/places/lines.js';
import { sample } from '../../../domain/tracking/sampler.js';
import { SECOND } from '../../clock.js';

const METRES_PER_DEGREE = 111_195;
// A receiver's error drifts: this much of it is left a second later.
const DRIFT = 0.97;

function createReceiver(chance, noiseM) {
  const jolt = () => (chance.between(-1000, 1000) / 1000) * Math.sqrt(3 * (1 - DRIFT ** 2)) * noiseM;
  let [east, north] = [0, 0];
  return ({ lat, lng }) => {
    [east, north] = [east * DRIFT + jolt(), north * DRIFT + jolt()];
    return {
      lat: lat + north / METRES_PER_DEGREE,
      lng: lng + east / METRES_PER_DEGREE / Math.cos((lat * Math.PI) / 180),
      accuracyM: noiseM * 1.5,
    };
  };
}

const JAMS = { oneSecondIn: 150, seconds: [10, 70] };
/** How much longer the waits in traffic make a drive, on average. */
export const TRAFFIC_FACTOR = 1 + (JAMS.seconds[0] + JAMS.seconds[1]) / 2 / JAMS.oneSecondIn;

/**
 * A van's round from door to door by `directions(from, to)`, each drive at `speedFactor()` times the map's speed and
 * with waits in traffic. Gives the `fixes` that the app would record, with an error of `noiseM` on each axis, the true
 * `distanceKm`, and the `visits`: `{door, setOffAt, arrivedAt, leftAt}`.
 */
export async function simulateRound({
  directions,
  doors,
  chance,
  startMs,
  noiseM = 5,
  speedFactor = () => 1,
  doorSeconds = [60, 480],
}) {
  const read = createReceiver(chance, noiseM);
  const [readings, visits] = [[], []];
  const now = () => startMs + readings.length * SECOND;
  let [place, metres] = [doors[0], 0];
  const note = (speedKmh) => readings.push({ ...read(place), speedKmh, at: now() });
  const wait = (seconds) => Array.from({ length: seconds }, () => note(0));

  for (const door of doors.slice(1)) {
    const { basis, line, distanceKm, minutes } = await directions(place, door);
    if (basis !== 'roads' || distanceKm === 0) continue;
    let route = pointsOf(line);
    if (readings.length === 0) [place] = route;
    metres += lengthM([place, ...route]);
    const [setOffAt, usualKmh] = [now(), (distanceKm / minutes) * 60 * speedFactor()];
    while (route.length > 0) {
      const speedKmh = (usualKmh * chance.between(70, 130)) / 100;
      ({ place, route } = moveAlong(place, route, speedKmh / 3.6));
      note(speedKmh);
      if (chance.oneIn(JAMS.oneSecondIn)) wait(chance.between(...JAMS.seconds));
    }
    const arrivedAt = now();
    wait(chance.between(...doorSeconds));
    visits.push({ door, setOffAt, arrivedAt, leftAt: now() });
  }
  return { fixes: sample(readings), distanceKm: metres / 1000, visits };
}
