import { distanceM } from '../../../domain/places/distance.js';
import { nearestPart } from '../../../domain/places/lines.js';
import { readShape } from './shape.js';

const ATTRIBUTES = [
  'shape',
  'edge.begin_shape_index',
  'edge.end_shape_index',
  'matched.point',
  'matched.type',
  'matched.edge_index',
  'matched.begin_route_discontinuity',
  'matched.end_route_discontinuity',
];

/** A fix's place on the matched shape: the point, and the index of the corner that it comes `after`. */
function placeOn(shape, edges, match) {
  const edge = match.type === 'matched' && edges[match.edge_index];
  if (!edge) return null;
  const point = { lat: match.lat, lng: match.lon };
  const { after } = nearestPart(shape.slice(edge.begin_shape_index, edge.end_shape_index + 1), point);
  return { point, after: edge.begin_shape_index + after };
}

const SAME_PLACE_M = 0.2;
const turnsBack = (from, via, to) =>
  distanceM(from, to) <= Math.abs(distanceM(from, via) - distanceM(via, to)) + SAME_PLACE_M;

/** Valhalla turns round only at a junction, so it sends a van that turned at a door on to the next one and back. */
function withoutSpurs(points) {
  const kept = [];
  for (const point of points) {
    while (kept.length > 1 && turnsBack(kept.at(-2), kept.at(-1), point)) kept.pop();
    kept.push(point);
  }
  return kept;
}

/** For each two neighbouring fixes, the likeliest road between them as points, or null where there is none. */
export async function matchDrive(actor, fixes) {
  const found = await actor.traceAttributes({
    shape: fixes.map(({ lat, lng }) => ({ lat, lon: lng })),
    shape_match: 'map_snap',
    costing: 'auto',
    filters: { action: 'include', attributes: ATTRIBUTES },
  });
  const matches = found.matched_points;
  const shape = readShape(found.shape);
  const places = matches.map((match) => placeOn(shape, found.edges, match));
  return places.slice(1).map((to, index) => {
    const from = places[index];
    const broken = matches[index].begin_route_discontinuity || matches[index + 1].end_route_discontinuity;
    if (!from || !to || broken || to.after < from.after) return null;
    return withoutSpurs([from.point, ...shape.slice(from.after + 1, to.after + 1), to.point]);
  });
}
