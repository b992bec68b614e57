import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { createSketch } from '../map/osm/sketch.js';
import { writeExtract } from '../map/osm/writeExtract.js';
import { at } from '../map/town.fixture.js';
import { findBuilder } from './buildRoads.js';

export const NEEDS_VALHALLA = { skip: !(await findBuilder()) && 'Valhalla does not run on this machine' };

/** A `{lat, lng}` in steps of about 100 m east and north. */
export function spot(east, north) {
  const [lng, lat] = at(east, north);
  return { lat, lng };
}

/**
 * Fictional Bridgeford. Its two banks lie 300 m apart and meet only at a bridge 1 km east, past a roundabout with a
 * road off to the south. Weir Lane is a short cut that runs one way, southward. Nothing leads to Island Road.
 */
function bridgeford({ keepsLeft = false } = {}) {
  const { node, way, objects } = createSketch();
  const road = (name, points, tags) =>
    way(
      points.map((point) => at(...point)),
      { highway: 'tertiary', maxspeed: '20', ...(name && { name }), ...tags },
    );
  const ring = [
    [4.8, 0],
    [4.86, -0.14],
    [5, -0.2],
    [5.14, -0.14],
    [5.2, 0],
    [5.14, 0.14],
    [5, 0.2],
    [4.86, 0.14],
    [4.8, 0],
  ];
  road('South Bank', [
    [0, 0],
    [1, 0],
    [4.8, 0],
  ]);
  road(null, keepsLeft ? ring.reverse() : ring, { junction: 'roundabout' });
  road('Farm Road', [
    [5, -0.2],
    [5, -8],
  ]);
  road('Bridge Approach', [
    [5.2, 0],
    [10, 0],
  ]);
  road('Long Bridge', [
    [10, -1],
    [10, 0],
    [10, 3],
    [10, 4],
  ]);
  road('North Bank', [
    [10, 3],
    [1, 3],
    [0, 3],
  ]);
  road(
    'Weir Lane',
    [
      [1, 3],
      [1, 0],
    ],
    { oneway: 'yes' },
  );
  road('Island Road', [
    [30, 20],
    [34, 20],
  ]);
  node(at(5, 1.5), { place: 'town', name: 'Bridgeford' });
  node(at(2, 3.15), { 'addr:housenumber': '7', 'addr:street': 'North Bank' });
  return objects();
}

/** Writes Bridgeford's extract, under a name that says nothing of its format, and gives its path. */
export async function writeBridgeford(folder, options) {
  const file = path.join(folder, `dispatch map, ${randomUUID()}`);
  await writeExtract(file, bridgeford(options));
  return file;
}
