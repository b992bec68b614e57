import { distanceKm } from '../../domain/places/distance.js';
import { toDriveMs } from '../../domain/planning/problem.js';
import { driveKey } from '../../domain/rounds/plan.js';

// Valhalla takes no table with two places over 400 km apart.
const REACH_KM = 195;
// An organisation has two routers at most, and whatever else it asks waits for one of these questions.
const LANES = 2;
const QUESTION_MS = 1500;
const FIRST_ROWS = 8;

/** Runs `work` in each lane at once. */
export const inLanes = (work) => Promise.all(Array.from({ length: LANES }, work));

/** The places that have a road near, each as `{lat, lng, index, offRoadMinutes}`. */
async function besideRoads(roads, caller, places) {
  const covered = places.flatMap((place, index) =>
    place && roads.covers(place) ? { lat: place.lat, lng: place.lng, index } : [],
  );
  const minutes = covered.length > 0 ? await roads.roadsides(caller, covered) : [];
  return covered
    .map((place, at) => ({ ...place, offRoadMinutes: minutes?.[at] }))
    .filter(({ offRoadMinutes }) => offRoadMinutes != null);
}

/** Valhalla rounds a table's seconds down, and a route's it does not. */
const roadMinutes = (from, to, seconds) =>
  (seconds + Number(from.lat !== to.lat || from.lng !== to.lng)) / 60 +
  from.offRoadMinutes +
  to.offRoadMinutes;

const isInReach = (from, to) => distanceKm(from, to) <= REACH_KM;

const bothWays = (roads, caller, hub, places) =>
  Promise.all([roads.times(caller, [hub], places), roads.times(caller, places, [hub])]);

/**
 * Splits places into networks, each `{members, cutOff}`. A search for a place that no road leads to goes through the
 * whole map, so it is made once here and not for every row of the table.
 */
async function networksOf(roads, caller, places) {
  const networks = [];
  for (let left = places; left.length > 1;) {
    const [hub] = left;
    const near = left.filter((place) => isInReach(hub, place));
    const [out, back] = await bothWays(roads, caller, hub, near);
    if (!out || !back) break;
    const members = new Set(
      near.filter((_, at) => at === 0 || (out[0][at] !== null && back[at][0] !== null)),
    );
    const isOutside = (place) => !members.has(place);
    networks.push({ members: [...members], cutOff: near.filter(isOutside) });
    left = left.filter(isOutside);
  }
  return networks;
}

/**
 * The `roadMs` that `drivesBetween` takes, in memory that a thread can share; or nothing if no two of the places are
 * on the map. `onProgress` gets the share that is done.
 */
export async function measureRoads(roads, caller, places, onProgress) {
  const locating = besideRoads(roads, caller, places);
  // The second lane's router starts while the first answers. What stops it stops the first too, and is thrown there.
  if (places.some((place) => place && roads.covers(place))) roads.prepare(caller).catch(() => {});
  const located = await locating;
  if (located.length < 2) return undefined;
  const size = places.length;
  const roadMs = new Float32Array(new SharedArrayBuffer(4 * size * size)).fill(NaN);
  const set = (from, to, ms) => (roadMs[from.index * size + to.index] = ms);

  let rowsDone = 0;
  // Starts and ends come last among the places, and make the best hubs.
  for (const { members, cutOff } of await networksOf(roads, caller, located.reverse())) {
    for (const member of members)
      for (const other of cutOff) set(member, other, set(other, member, Infinity));
    const waiting = [...members];
    await inLanes(async () => {
      for (let count = FIRST_ROWS; waiting.length > 0;) {
        const [sources, askedAt] = [waiting.splice(0, count), performance.now()];
        const rows = (await roads.times(caller, sources, members)) ?? [];
        rows.forEach((row, from) =>
          row.forEach((seconds, to) => {
            if (seconds !== null)
              set(sources[from], members[to], toDriveMs(roadMinutes(sources[from], members[to], seconds)));
          }),
        );
        onProgress?.((rowsDone += sources.length) / located.length);
        const affordable = Math.ceil((count * QUESTION_MS) / (performance.now() - askedAt));
        count = Math.min(affordable, Math.max(1, Math.ceil(members.length / LANES) - FIRST_ROWS));
      }
    });
  }
  return roadMs;
}

/** By `driveKey`, the `{minutes, basis}` from one place to each of the others and back, where the roads know them. */
export async function measureAround(roads, caller, place, others) {
  const [hub, ...near] = await besideRoads(roads, caller, [
    place,
    ...others.filter((other) => isInReach(place, other)),
  ]);
  if (hub?.index !== 0 || near.length === 0) return new Map();
  const [out, back] = await bothWays(roads, caller, hub, near);
  const drives = near.flatMap((other, at) => [
    { from: hub, to: other, seconds: out?.[0][at] },
    { from: other, to: hub, seconds: back?.[at][0] },
  ]);
  const legOf = ({ from, to, seconds }) => ({ minutes: roadMinutes(from, to, seconds), basis: 'roads' });
  return new Map(
    drives.filter(({ seconds }) => seconds != null).map((drive) => [driveKey(drive), legOf(drive)]),
  );
}
