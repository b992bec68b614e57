import L from 'leaflet';
import { project } from '../../../../domain/places/mercator.js';
import { palette } from '../../../../domain/places/palette.js';
import { extentOf, worldSize } from '../geometry';

const TILE = 256;
const GRID = 64;
const BLEED = 120;
// Outlines are a few kilometres out: any closer, and a harbour town would lie in the sea.
const COASTS_UP_TO_ZOOM = 10;

function shapeOf({ geometry }) {
  const rings = geometry.coordinates.map((ring) => ring.map(([lng, lat]) => project({ lat, lng })));
  return { rings, ...extentOf(rings[0]) };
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

/** The countries as canvas tiles, each drawn once. */
export function shapesLayer(shapes) {
  function paint(pen, { x, y, z: zoom }) {
    const scale = worldSize(zoom);
    const [left, top] = [x * TILE, y * TILE];
    const near = (from, to, edge) => to >= edge - BLEED && from <= edge + TILE + BLEED;
    const shown = shapes.filter(
      (shape) =>
        near(shape.left * scale, shape.right * scale, left) &&
        near(shape.top * scale, shape.bottom * scale, top),
    );
    if (zoom <= COASTS_UP_TO_ZOOM) {
      const land = new Path2D();
      for (const ring of shown.flatMap(({ rings }) => rings)) {
        ring.forEach((point, i) =>
          land[i ? 'lineTo' : 'moveTo'](point.x * scale - left, point.y * scale - top),
        );
      }
      Object.assign(pen, { fillStyle: palette.water }).fillRect(0, 0, TILE, TILE);
      Object.assign(pen, { fillStyle: palette.land }).fill(land);
      Object.assign(pen, { strokeStyle: palette.border, lineWidth: 1, lineJoin: 'round' }).stroke(land);
    }
    // With no streets, the grid is what shows that the map has moved.
    paintGrid(pen);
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
