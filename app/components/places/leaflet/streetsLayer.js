import {
  CenteredTextSymbolizer,
  exp,
  leafletLayer,
  LineSymbolizer,
  OffsetTextSymbolizer,
  Padding,
  PolygonSymbolizer,
  TextPlacements,
} from 'protomaps-leaflet';
import { palette, streetPalette } from '../../../../domain/places/palette.js';
import { fonts } from '../../../constants/theme';
import { MAX_ZOOM } from '../geometry';
import { lineLabel, stepsAlong } from './lineLabels';

// Layers and kinds are those of server/places/map/tiles/layers.js.
const { ground, roads: roadColors, names } = streetPalette;

// Pixels at each of these zooms, with the least road first.
const WIDTH_ZOOMS = [7, 11, 14, 17, 19];
const ROAD_WIDTHS = {
  lane: [0.5, 0.5, 0.7, 4, 12],
  street: [0.5, 0.5, 1.7, 8, 22],
  tertiary: [0.5, 0.8, 2.4, 9, 25],
  secondary: [0.5, 1.3, 3, 11, 28],
  primary: [0.7, 1.7, 3.6, 12, 31],
  motorway: [1, 2.2, 4.2, 13, 34],
};
const RETRY_MS = 5000;
const ARROW_EVERY = 130;
// The library forgets the names of all but 16 tiles, and a wall screen shows more.
const LABELLED_TILES = 64;

const widthOf = (widths, extra = 0) =>
  exp(
    1.5,
    widths.map((width, index) => [WIDTH_ZOOMS[index], width + extra]),
  );
const ofKind =
  (...kinds) =>
  (_zoom, { props }) =>
    kinds.includes(props.kind);
const font = (size, family = fonts.medium) => `${size}px ${family}, sans-serif`;

const area = (dataLayer, look, rule) => ({ dataLayer, symbolizer: new PolygonSymbolizer(look), ...rule });
const line = (dataLayer, look, rule) => ({
  dataLayer,
  symbolizer: new LineSymbolizer({ lineCap: look.dash ? 'butt' : 'round', lineJoin: 'round', ...look }),
  ...rule,
});

const eachRoad = (lookOf, { tunnel, ...rule } = {}) =>
  Object.entries(ROAD_WIDTHS).map(([kind, widths]) =>
    line('roads', lookOf(kind, widths), {
      filter: (_zoom, { props }) => props.kind === kind && props.tunnel === tunnel,
      ...rule,
    }),
  );

const oneWayArrows = {
  draw(pen, lines) {
    pen.beginPath();
    for (const { at, direction } of lines.flatMap((each) => stepsAlong(each, ARROW_EVERY, ARROW_EVERY / 4))) {
      for (const [length, turn] of [
        [10, 0],
        [4, 0.7],
        [4, -0.7],
      ]) {
        const tail = at.sub(direction.rotate(turn).mult(length));
        pen.moveTo(at.x, at.y);
        pen.lineTo(tail.x, tail.y);
      }
    }
    Object.assign(pen, { strokeStyle: streetPalette.arrow, lineWidth: 1.2 }).stroke();
  },
};

const paintRules = (seaFromZoom) => [
  ...['built', 'wood', 'green', 'paved'].map((kind) =>
    area('ground', { fill: ground[kind] }, { filter: ofKind(kind) }),
  ),
  area('sea', { fill: palette.water }, { minzoom: seaFromZoom }),
  area('ground', { fill: palette.water }, { filter: ofKind('water') }),
  line(
    'waterways',
    { color: palette.water, width: widthOf([1, 2, 4, 8, 20]) },
    { filter: ofKind('river', 'canal') },
  ),
  line(
    'waterways',
    { color: palette.water, width: widthOf([1, 1, 1.2, 3, 6]) },
    { filter: ofKind('stream') },
  ),
  area('ground', { fill: ground.paved }, { filter: ofKind('pier') }),
  ...eachRoad(
    (kind, widths) => ({ color: roadColors[kind], width: widthOf(widths), opacity: 0.35, lineCap: 'butt' }),
    { tunnel: true },
  ),
  area('buildings', { fill: streetPalette.building }, { maxzoom: 16 }),
  area('buildings', { fill: streetPalette.building, stroke: streetPalette.wall, width: 1 }, { minzoom: 17 }),
  line('roads', { color: roadColors.path, width: 1, dash: [2, 3] }, { filter: ofKind('path'), minzoom: 16 }),
  line(
    'roads',
    { color: roadColors.lane, width: widthOf([1, 1, 0.8, 2, 4]), dash: [6, 3] },
    { filter: ofKind('track') },
  ),
  line('railways', { color: streetPalette.railway, width: widthOf([1, 1, 1.2, 2, 3]), dash: [8, 4] }),
  ...eachRoad((_kind, widths) => ({ color: palette.streetEdge, width: widthOf(widths, 2) }), { minzoom: 15 }),
  ...eachRoad((kind, widths) => ({ color: roadColors[kind], width: widthOf(widths) })),
  {
    dataLayer: 'roads',
    symbolizer: oneWayArrows,
    minzoom: 17,
    filter: (_zoom, { props }) => props.oneway && !props.tunnel && props.kind in ROAD_WIDTHS,
  },
];

const pointName = (dataLayer, { padding = 2, ...look }, rule) => ({
  dataLayer,
  symbolizer: new Padding(
    padding,
    new CenteredTextSymbolizer({ stroke: palette.land, width: 1.5, lineHeight: 1.3, ...look }),
  ),
  ...rule,
});
const placeName = (kind, look, maxzoom) =>
  pointName(
    'places',
    { padding: 6, ...look },
    { filter: ofKind(kind), sort: (a, b) => b.population - a.population, maxzoom },
  );

const lineName = (dataLayer, kinds, minzoom, color = names.street) => ({
  dataLayer,
  minzoom,
  filter: (_zoom, { props }) => kinds.includes(props.kind) && !props.tunnel,
  symbolizer: lineLabel({
    font: (zoom) => font(zoom < 17 ? 12 : 13.5, fonts.semibold),
    color,
    halo: palette.land,
    repeatEvery: 340,
  }),
});

// The first has the right of way.
const LABEL_RULES = [
  placeName('city', { font: (zoom) => font(zoom < 10 ? 13 : 18, fonts.bold), fill: names.town }, 14),
  placeName('town', { font: (zoom) => font(zoom < 12 ? 13 : 16, fonts.bold), fill: names.town }, 15),
  placeName('village', { font: (zoom) => font(zoom < 13 ? 12 : 14, fonts.semibold), fill: names.town }, 15),
  placeName('suburb', { font: font(11, fonts.bold), fill: names.district, textTransform: 'uppercase' }, 16),
  lineName('roads', ['motorway', 'primary', 'secondary'], 13),
  placeName('hamlet', { font: font(12), fill: names.district }, 17),
  lineName('roads', ['tertiary'], 14),
  lineName('roads', ['street'], 15),
  lineName('waterways', ['river', 'canal'], 13, names.water),
  pointName(
    'doors',
    { font: (zoom) => font(zoom < 19 ? 11 : 13, fonts.semibold), fill: names.door, width: 0 },
    { minzoom: 18 },
  ),
  lineName('roads', ['lane', 'track', 'path'], 17),
  {
    dataLayer: 'businesses',
    minzoom: 18,
    symbolizer: new OffsetTextSymbolizer({
      font: font(11),
      fill: names.business,
      stroke: palette.land,
      width: 1.5,
      lineHeight: 1.3,
      offsetY: 10,
      placements: [TextPlacements.S],
    }),
  },
];

/** The library would leave a tile blank for good that it could not fetch while the connection was down. */
function retryFailedTiles(layer) {
  const view = layer.views.get('');
  const fetchTile = view.getDisplayTile.bind(view);
  let timer;
  view.getDisplayTile = (coords) =>
    fetchTile(coords).catch((error) => {
      if (error.name === 'AbortError') throw error;
      clearTimeout(timer);
      timer = setTimeout(() => layer.rerenderTiles(), RETRY_MS);
      throw error;
    });
}

/** The imported map's vector tiles, in our dark style. Further out than `seaFromZoom` the world's coasts show through. */
export function streetsLayer({ url, maxZoom }, seaFromZoom) {
  const layer = leafletLayer({
    url,
    maxDataZoom: maxZoom,
    maxZoom: MAX_ZOOM,
    zIndex: 2,
    paintRules: paintRules(seaFromZoom),
    labelRules: LABEL_RULES,
    tasks: Object.values(fonts).map((family) => document.fonts.load(font(12, family))),
  });
  layer.labelers.maxLabeledTiles = LABELLED_TILES;
  retryFailedTiles(layer);
  return layer;
}

/** A Protomaps basemap file, in the library's own dark style. */
export const pmtilesLayer = ({ url, maxZoom }) => leafletLayer({ url, flavor: 'dark', maxDataZoom: maxZoom });
