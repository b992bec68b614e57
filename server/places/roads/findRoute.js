import { distanceM } from '../../../domain/places/distance.js';
import { straightLeg } from '../../../domain/places/legs.js';
import { readShape } from './shape.js';

// A fix can be this far out, so the nearest road may be the opposite carriageway.
const START_RADIUS_M = 12;
// Further from the road than this, the rest of the way counts too.
const ROADSIDE_M = 100;

export const asStart = ({ lat, lng }) => ({ lat, lon: lng, radius: START_RADIUS_M });
export const asEnd = ({ lat, lng }) => ({ lat, lon: lng });
export const offRoad = (from, to) => (distanceM(from, to) > ROADSIDE_M ? [straightLeg(from, to)] : []);

/** The quickest drive: `{distanceKm, minutes}`, and `withTurns` also its `line` and `steps`. */
export async function findRoute(actor, { from, to, withTurns }) {
  const { trip } = await actor.route({
    locations: [asStart(from), asEnd(to)],
    costing: 'auto',
    directions_type: withTurns ? 'instructions' : 'none',
  });
  const [{ shape, maneuvers, summary }] = trip.legs;
  const road = readShape(shape);
  const parts = [
    { distanceKm: summary.length, minutes: summary.time / 60 },
    ...offRoad(from, road[0]),
    ...offRoad(road.at(-1), to),
  ];
  const total = (name) => parts.reduce((sum, part) => sum + part[name], 0);
  return {
    distanceKm: total('distanceKm'),
    minutes: total('minutes'),
    basis: 'roads',
    ...(withTurns && {
      line: road.map(({ lat, lng }) => [lat, lng]),
      steps: maneuvers.map(({ instruction, length }) => ({ text: instruction, distanceKm: length })),
    }),
  };
}
