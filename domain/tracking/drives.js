// A drive is a part of a trail with no stop, gap or break in it. Only drives are laid on roads.
import { distanceM } from '../places/distance.js';
import { lengthM } from '../places/lines.js';
import { SAMPLE_EVERY_MS } from './sampler.js';

// A shorter step may be a receiver's wander, which on a road would read as driving to and fro.
const LEAST_STEP_M = { standing: 40, moving: 12 };
const MOVING_KMH = 8;
// A client may send far more fixes than matching needs.
const DENSE = { ms: 10_000, metres: 150 };
// A road that is longer than this, against the straight line, is believed only if there was time to drive it.
const USUAL_DETOUR = 1.5;
const MOST_EXTRA_M = 400;
// How fast a driver may have gone between two fixes, from the speeds that those report.
const UNSEEN_SPEED = { factor: 1.5, leastKmh: 30 };

const fasterOf = (from, to) => Math.max(from.speedKmh ?? 0, to.speedKmh ?? 0);

function leastStepM(from, to) {
  if (to.at - from.at < DENSE.ms) return DENSE.metres;
  return fasterOf(from, to) >= MOVING_KMH ? LEAST_STEP_M.moving : LEAST_STEP_M.standing;
}

/** The fixes that show a drive's progress, each with the `metres` that the trail counts since the one before. */
export function waypointsOf(fixes) {
  const waypoints = [];
  let metres = 0;
  fixes.forEach((fix, index) => {
    const last = waypoints.at(-1);
    if (last) metres += distanceM(fixes[index - 1], fix);
    if (last && distanceM(last, fix) < leastStepM(last, fix)) return;
    const { lat, lng, at, speedKmh } = fix;
    waypoints.push({ lat, lng, at, speedKmh, metres, previousAt: fixes[index - 1]?.at });
    metres = 0;
  });
  return waypoints;
}

/** Fixes that were left out between two waypoints show a wait at the first. */
const departure = (from, to) => Math.max(from.at, Math.min(to.previousAt, to.at - SAMPLE_EVERY_MS));

function wasDriven(from, to, roadM) {
  const kmh = Math.max(UNSEEN_SPEED.leastKmh, fasterOf(from, to) * UNSEEN_SPEED.factor);
  const reachM = ((to.at - departure(from, to)) / 3600) * kmh;
  const usualM = distanceM(from, to) * USUAL_DETOUR;
  return roadM > 0 && roadM <= Math.max(usualM, Math.min(usualM + MOST_EXTRA_M, reachM));
}

function timed(road, roadM, fromMs, toMs) {
  let metres = 0;
  return road.map((point, index) => {
    if (index > 0) metres += distanceM(road[index - 1], point);
    return [point.lat, point.lng, Math.round(fromMs + ((toMs - fromMs) * metres) / roadM)];
  });
}

/**
 * Lays waypoints on `roads`, which holds the road from each to the next where one was found. Gives the unbroken
 * `stretches` that can be believed, as `{from, to, line: [[lat, lng, ms after from]]}`, and how much they add to
 * the trail's length.
 */
export function layOnRoads(waypoints, roads) {
  const stretches = [];
  let addedM = 0;
  roads.forEach((road, index) => {
    const [from, to] = [waypoints[index], waypoints[index + 1]];
    const roadM = road ? lengthM(road) : 0;
    if (!wasDriven(from, to, roadM)) return;
    if (stretches.at(-1)?.to !== from.at) {
      stretches.push({ from: from.at, line: [[road[0].lat, road[0].lng, 0]] });
    }
    const stretch = stretches.at(-1);
    const leftAt = departure(from, to);
    const line = timed(road, roadM, leftAt - stretch.from, to.at - stretch.from);
    stretch.line.push(...line.slice(leftAt > from.at ? 0 : 1));
    stretch.to = to.at;
    addedM += roadM - to.metres;
  });
  return { stretches, addedM };
}
