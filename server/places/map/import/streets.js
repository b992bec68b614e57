import { OperatorError } from '../../../operatorError.js';
import { createDrivingSide } from '../../roads/drivingSide.js';
import { readFeatures } from '../osm/features.js';
import { isStreet } from '../osm/tags.js';
import { drawingsOf } from '../tiles/layers.js';
import { seaOf } from '../tiles/sea.js';
import { createTileWriter } from '../tiles/tileWriter.js';
import { createStreetExtent } from './streetExtent.js';

const NO_STREETS =
  'The file holds no streets. It may be cut off: download it again, or choose a larger area.';
const READING_SHARE = 0.75;

function countNames(entries) {
  const counts = { street: 0, place: 0, business: 0, door: 0 };
  for (const { kind } of entries) counts[kind] += 1;
  return { streets: counts.street, places: counts.place, businesses: counts.business };
}

/** The one reading of the extract: it draws the tiles, and gathers the addresses for a later step. */
export async function drawStreets({ file, folder, scratch, progress, addressCollector }) {
  const tiles = createTileWriter({ folder, scratch });
  const extent = createStreetExtent();
  const side = createDrivingSide();
  const coastlines = [];

  await readFeatures(file, {
    onFeature(feature) {
      const { tags, geometry } = feature;
      drawingsOf(feature).forEach(tiles.add);
      addressCollector.add(feature);
      if (geometry.type !== 'MultiLineString') return;
      if (isStreet(tags)) geometry.coordinates.forEach(extent.add);
      side.add(feature);
      if (tags.natural === 'coastline') coastlines.push(...geometry.coordinates);
    },
    onRelation: addressCollector.addRelation,
    progress: (fraction) => progress(READING_SHARE * fraction),
  });
  const regions = extent.regions();
  if (regions.length === 0) throw new OperatorError(NO_STREETS);

  for (const region of regions) tiles.addSea(seaOf(coastlines, region));
  await tiles.finish((fraction) => progress(READING_SHARE + (1 - READING_SHARE) * fraction));
  addressCollector.finish();
  return {
    bounds: regions[0].bounds,
    regions: regions.map(({ bounds }) => bounds),
    drivesOnLeft: side.isLeft(),
    ...countNames(addressCollector.list()),
  };
}
