import { groundKind, isBusiness, placeKind, roadKind } from '../osm/tags.js';
import { centreOf, sizeOf } from '../shapes.js';
import { MAX_ZOOM } from './tileFile.js';

// The first tile zoom that holds each kind. A tile is 512 pixels wide, so it shows at a map zoom one higher.
const ROAD_ZOOMS = {
  motorway: 5,
  primary: 7,
  secondary: 8,
  tertiary: 10,
  street: 11,
  lane: 13,
  track: 13,
  path: 14,
};
const PLACE_ZOOMS = { city: 4, town: 8, village: 10, suburb: 12, hamlet: 13 };
const WATERWAY_ZOOMS = new Map(Object.entries({ river: 8, canal: 11, stream: 13 }));
const RAILWAYS = ['rail', 'light_rail', 'narrow_gauge'];
const RAILWAY_ZOOM = 10;
const BUILDING_ZOOM = 14;
const FIRST_GROUND_ZOOM = 6;
const SMALLEST_PATCH_PIXELS = 4;

const isSet = (value) => Boolean(value) && value !== 'no';

function zoomForSize({ coordinates }) {
  const degrees = Math.sqrt(coordinates.reduce((sum, polygon) => sum + sizeOf(polygon), 0));
  const zoom = Math.ceil(Math.log2((SMALLEST_PATCH_PIXELS * 360) / (512 * degrees)));
  return Math.min(MAX_ZOOM, Math.max(FIRST_GROUND_ZOOM, zoom));
}

function addRoad(add, { tags, geometry }) {
  const kind = roadKind(tags);
  const oneway = ['yes', '-1'].includes(tags.oneway);
  const properties = {
    kind,
    ...(tags.name && { name: tags.name }),
    ...(oneway && { oneway }),
    ...(tags.tunnel === 'yes' && { tunnel: true }),
  };
  const coordinates = geometry.coordinates.map((line) => (tags.oneway === '-1' ? line.toReversed() : line));
  add('roads', ROAD_ZOOMS[kind], properties, { ...geometry, coordinates });
}

function addLine(add, feature) {
  const { tags } = feature;
  if (roadKind(tags)) return addRoad(add, feature);
  if (isSet(tags.tunnel)) return;
  if (RAILWAYS.includes(tags.railway)) add('railways', tags.service ? BUILDING_ZOOM : RAILWAY_ZOOM, {});
  else if (WATERWAY_ZOOMS.has(tags.waterway)) {
    const properties = { kind: tags.waterway, ...(tags.name && { name: tags.name }) };
    add('waterways', WATERWAY_ZOOMS.get(tags.waterway), properties);
  }
}

function addArea(add, { tags, geometry }) {
  if (tags.location === 'underground' || tags.parking === 'underground') return;
  if (isSet(tags.building)) add('buildings', BUILDING_ZOOM, {});
  else if (groundKind(tags)) add('ground', zoomForSize(geometry), { kind: groundKind(tags) });
}

/** What the map shows of a feature, as `{layer, fromZoom, tags, geometry}`. */
export function drawingsOf(feature) {
  const { tags, geometry } = feature;
  const drawings = [];
  const add = (layer, fromZoom, properties, shape = geometry) =>
    drawings.push({ layer, fromZoom, tags: properties, geometry: shape });
  const centre = () => ({ type: 'Point', coordinates: centreOf(geometry) });

  if (geometry.type === 'MultiLineString') {
    addLine(add, feature);
    return drawings;
  }
  if (geometry.type === 'MultiPolygon') addArea(add, feature);
  else if (placeKind(tags)) {
    const [kind, population] = [placeKind(tags), parseInt(tags.population, 10) || 0];
    add('places', PLACE_ZOOMS[kind], { kind, name: tags.name, population });
  }
  if (tags['addr:housenumber']) add('doors', MAX_ZOOM, { name: tags['addr:housenumber'] }, centre());
  if (isBusiness(tags)) add('businesses', MAX_ZOOM, { name: tags.name }, centre());
  return drawings;
}
