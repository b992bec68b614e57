import { layOnRoads } from '../../../domain/tracking/drives.js';

// Each piece is one turn, so that a day's trail holds up nobody's directions.
const PIECE = 50;
// A fix is matched by its neighbours too, so a piece sees a few beyond each of its ends.
const OVERLAP = 4;

async function roadsBetween(roads, caller, waypoints) {
  const found = [];
  for (let start = 0; start + 1 < waypoints.length; start += PIECE) {
    const before = Math.min(start, OVERLAP);
    const piece = await roads.match(caller, waypoints.slice(start - before, start + PIECE + 1 + OVERLAP));
    piece.slice(before, before + PIECE).forEach((road, index) => (found[start + index] = road));
  }
  return found;
}

/** Where a trail's drives, given as waypoints, follow the roads: `{stretches, addedM}` as from `layOnRoads`. */
export async function followRoads(roads, caller, drives) {
  const laid = [];
  for (const waypoints of drives)
    laid.push(layOnRoads(waypoints, await roadsBetween(roads, caller, waypoints)));
  return {
    stretches: laid.flatMap(({ stretches }) => stretches),
    addedM: laid.reduce((sum, { addedM }) => sum + addedM, 0),
  };
}
