import { storeMapAddresses } from '../../addresses/mapAddresses.js';
import { buildRoads } from '../../roads/buildRoads.js';
import { drawStreets } from './streets.js';

/**
 * What an import does, in order. `share` is a step's rough part of the time. `run(context)` writes into
 * `context.folder` and resolves to what it found, which goes into the map's summary.
 * The context also has `file`, a `scratch` folder, `progress(fraction)`, `found` so far and `addresses()`.
 */
export const STEPS = [
  { label: 'Drawing the streets', share: 6, run: drawStreets },
  { label: 'Indexing the addresses', share: 1, run: storeMapAddresses },
  { label: 'Working out the roads', share: 4, run: buildRoads },
];
