import L from 'leaflet';
import { fonts } from '../../../constants/theme';
import { clamp, extentOf, project, worldSize } from '../geometry';
import { palette } from '../palette';
import { placeStreetNames } from './streetNames';

const TILE = 256;
const GRID = 64;
const BLEED = 120;
const NAMES_FROM_ZOOM = 14;
// Outlines are a few kilometres out: any closer, and a harbour town would lie in the sea.
const COASTS_UP_TO_ZOOM = 10;
const NAME_FONT = `11px ${fonts.medium}, sans-serif`;

function shapeOf({ geometry, properties }) {
  const isStreet = geometry.type === 'LineString';
  const rings = (isStreet ? [geometry.coordinates] : geometry.coordinates).map((ring) =>
    ring.map(([lng, lat]) => project({ lat, lng })),
  );
  return { kind: isStreet ? 'street' : properties.kind, name: properties.name, rings, ...extentOf(rings[0]) };
}

// Every task and editor has a map of its own, and reading the shapes again would be felt at each.
const shapesByUrl = new Map();

export function loadShapes(url) {
  if (!shapesByUrl.has(url)) {
    const loading = fetch(url)
      .then((reply) => reply.json())
      .then(({ features }) => features.map(shapeOf));
    loading.catch(() => shapesByUrl.delete(url));
    shapesByUrl.set(url, loading);
  }
  return shapesByUrl.get(url);
}

function paintGrid(pen) {
  pen.fillStyle = palette.grid;
  for (let at = 0; at < TILE; at += GRID) {
    pen.fillRect(at, 0, 1, TILE);
    pen.fillRect(0, at, TILE, 1);
  }
}

function paintName(pen, { name, x, y, angle }) {
  pen.save();
  pen.translate(x, y);
  pen.rotate(angle);
  Object.assign(pen, { font: NAME_FONT, textAlign: 'center', textBaseline: 'middle' });
  Object.assign(pen, { strokeStyle: palette.land, lineWidth: 3 }).strokeText(name, 0, 0);
  Object.assign(pen, { fillStyle: palette.name }).fillText(name, 0, 0);
  pen.restore();
}

/** Shapes as canvas tiles, each drawn once: countries (`kind: land`), or a town's streets, parks and water. */
export function shapesLayer(shapes) {
  const isWorld = shapes.some(({ kind }) => kind === 'land');
  const namedStreets = shapes.filter(({ kind, name }) => kind === 'street' && name);
  const namesByZoom = new Map();

  function namesAt(zoom, pen) {
    pen.font = NAME_FONT;
    if (!namesByZoom.has(zoom)) {
      namesByZoom.set(
        zoom,
        placeStreetNames(namedStreets, zoom, (name) => pen.measureText(name).width),
      );
    }
    return namesByZoom.get(zoom);
  }

  function paint(pen, { x, y, z: zoom }) {
    const scale = worldSize(zoom);
    const [left, top] = [x * TILE, y * TILE];
    const near = (from, to, edge) => to >= edge - BLEED && from <= edge + TILE + BLEED;
    const shown = shapes.filter(
      (shape) =>
        near(shape.left * scale, shape.right * scale, left) &&
        near(shape.top * scale, shape.bottom * scale, top),
    );
    const outline = (kind) => {
      const path = new Path2D();
      for (const ring of shown.flatMap((shape) => (shape.kind === kind ? shape.rings : []))) {
        ring.forEach((point, i) =>
          path[i ? 'lineTo' : 'moveTo'](point.x * scale - left, point.y * scale - top),
        );
      }
      return path;
    };
    const fill = (path, fillStyle) => Object.assign(pen, { fillStyle }).fill(path);
    const stroke = (path, strokeStyle, lineWidth) =>
      Object.assign(pen, { strokeStyle, lineWidth }).stroke(path);
    Object.assign(pen, { lineCap: 'round', lineJoin: 'round' });

    if (isWorld) {
      if (zoom <= COASTS_UP_TO_ZOOM) {
        const land = outline('land');
        Object.assign(pen, { fillStyle: palette.water }).fillRect(0, 0, TILE, TILE);
        fill(land, palette.land);
        stroke(land, palette.border, 1);
      }
      // With no streets, the grid is what shows that the map has moved.
      return paintGrid(pen);
    }
    fill(outline('park'), palette.park);
    fill(outline('water'), palette.water);
    const streets = outline('street');
    const width = clamp(1.7 ** (zoom - 11.6), 0.5, 30);
    stroke(streets, palette.streetEdge, width + 2);
    stroke(streets, palette.street, width);
    if (zoom < NAMES_FROM_ZOOM) return;
    for (const name of namesAt(zoom, pen)) {
      if (near(name.x, name.x, left) && near(name.y, name.y, top)) {
        paintName(pen, { ...name, x: name.x - left, y: name.y - top });
      }
    }
  }

  const layer = L.gridLayer({ updateWhenIdle: false });
  layer.createTile = (coords) => {
    const tile = document.createElement('canvas');
    tile.width = tile.height = Math.round(TILE * devicePixelRatio);
    const pen = tile.getContext('2d');
    pen.scale(tile.width / TILE, tile.width / TILE);
    paint(pen, coords);
    return tile;
  };
  return layer;
}

/** Shapes that show only far out, and are not fetched until then. */
export function distantShapesLayer(url, maxZoom) {
  const layer = L.gridLayer({ maxZoom, updateWhenIdle: false });
  layer.createTile = (coords, done) => {
    const tile = document.createElement('div');
    loadShapes(url).then((shapes) => {
      tile.appendChild(shapesLayer(shapes).createTile(coords)).style.width = '100%';
      done();
    }, done);
    return tile;
  };
  return layer;
}
