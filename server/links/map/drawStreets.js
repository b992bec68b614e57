import { gunzipSync } from 'node:zlib';
import { VectorTile } from '@mapbox/vector-tile';
import Pbf from 'pbf';
import { palette, streetPalette } from '../../../domain/places/palette.js';
import { FRAME, TILE_PIXELS } from './frame.js';
import { drawNames } from './names.js';

// Layers and kinds are those of server/places/map/tiles/layers.js. Widths are in pixels at zoom 13.
const ROAD_WIDTHS = { lane: 1, street: 2, tertiary: 2.6, secondary: 3.2, primary: 3.8, motorway: 4.4 };
const GROUNDS = { ...streetPalette.ground, water: palette.water };

const reachesFrame = (line) =>
  line.some(({ x }) => x > 0) &&
  line.some(({ y }) => y > 0) &&
  line.some(({ x }) => x < FRAME.width) &&
  line.some(({ y }) => y < FRAME.height);

/** A layer's features, each with its properties and its `lines` of points in the frame's pixels. */
function featuresOf(tiles, name) {
  return tiles.flatMap(({ layers: { [name]: layer }, left, top }) =>
    Array.from({ length: layer?.length ?? 0 }, (_, index) => {
      const feature = layer.feature(index);
      const scale = TILE_PIXELS / layer.extent;
      const inFrame = ({ x, y }) => ({ x: left + x * scale, y: top + y * scale });
      const lines = feature.loadGeometry().map((line) => line.map(inFrame));
      return { ...feature.properties, lines: lines.filter(reachesFrame) };
    }),
  );
}

function path(features, look) {
  const corners = (line) => line.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join(' ');
  const outline = features.flatMap(({ lines }) => lines.map((line) => `M${corners(line)}`)).join('');
  return outline && `<path ${look} d="${outline}"/>`;
}

const filled = (features, colour) => path(features, `fill="${colour}"`);
const ofKind = (features, kind) => features.filter((feature) => feature.kind === kind);

/** The SVG of the frame, from the `gzipped` vector tiles under it. */
export default function drawStreets({ tiles, zoom }) {
  const opened = tiles.map((tile) => ({ ...tile, ...new VectorTile(new Pbf(gunzipSync(tile.gzipped))) }));
  const layer = (name) => featuresOf(opened, name);
  const [ground, roads] = [layer('ground'), layer('roads')];
  const widening = Math.max(0.4, 1.35 ** (zoom - 13));
  const stroked = (features, colour, width) =>
    path(features, `fill="none" stroke="${colour}" stroke-width="${(width * widening).toFixed(1)}"`);
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${FRAME.width} ${FRAME.height}" stroke-linecap="round" stroke-linejoin="round">`,
    filled(layer('sea'), palette.water),
    ...Object.entries(GROUNDS).map(([kind, colour]) => filled(ofKind(ground, kind), colour)),
    stroked(layer('waterways'), palette.water, 2.5),
    filled(layer('buildings'), streetPalette.building),
    stroked(layer('railways'), streetPalette.railway, 0.7),
    ...Object.entries(ROAD_WIDTHS).map(([kind, width]) =>
      stroked(ofKind(roads, kind), streetPalette.roads[kind], width),
    ),
    drawNames(layer('places'), roads),
    '</svg>',
  ].join('');
}
