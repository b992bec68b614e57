import path from 'node:path';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { gzipSync } from 'node:zlib';
import { fromGeojsonVt } from '@maplibre/vt-pbf';
import GeoJSONVT from 'geojson-vt';
import { createWorkFile } from '../import/workFile.js';
import { joinLines, signedArea } from '../shapes.js';
import { keysAround, MAX_ZOOM, OPEN_SEA_KEY, tileKey, tilesPath } from './tileFile.js';

const EXTENT = 8192;
const BUFFER = 256;
const CUTTING = { maxZoom: MAX_ZOOM, extent: EXTENT, buffer: BUFFER, tolerance: 6 };
const [LINE, POLYGON] = [2, 3];
const POINTS_IN_BATCH = 100_000;
// Further out, a small island is simplified away and its tile would pass for open sea.
const OPEN_SEA_FROM_ZOOM = 10;

const [NEAR, FAR] = [-BUFFER, EXTENT + BUFFER];
const ALL_SEA = {
  layer: 'sea',
  type: POLYGON,
  tags: {},
  geometry: [
    [
      [NEAR, NEAR],
      [FAR, NEAR],
      [FAR, FAR],
      [NEAR, FAR],
      [NEAR, NEAR],
    ],
  ],
};

const pointsIn = (nested) =>
  Array.isArray(nested[0]) ? nested.reduce((sum, part) => sum + pointsIn(part), 0) : 1;

/** A street is many short ways. Joined, it has room for its name. */
function withLinesJoined(pieces) {
  const lines = new Map();
  for (const piece of pieces.filter(({ type }) => type === LINE)) {
    const key = piece.layer + JSON.stringify(piece.tags);
    if (lines.has(key)) lines.get(key).geometry.push(...piece.geometry);
    else lines.set(key, piece);
  }
  for (const line of lines.values()) line.geometry = joinLines(line.geometry, { directed: line.tags.oneway });
  return [...pieces.filter(({ type }) => type !== LINE), ...lines.values()];
}

function encode(pieces) {
  const layers = {};
  for (const piece of withLinesJoined(pieces))
    (layers[piece.layer] ??= { features: [] }).features.push(piece);
  return gzipSync(fromGeojsonVt(layers, { version: 2, extent: EXTENT }));
}

/**
 * Cuts drawings into every tile of a map, so that serving one is a single read. They are cut in batches,
 * and the pieces wait on disk until `finish` gathers each tile's: memory does not grow with the region.
 */
export function createTileWriter({ folder, scratch }) {
  const waiting = createWorkFile(
    path.join(scratch, 'pieces.db'),
    'create table pieces (key integer, json text); create index pieces_key on pieces (key); begin',
  );
  const insert = waiting.prepare('insert into pieces values (?, ?)');
  const keep = (key, pieces) => pieces.length > 0 && insert.run(key, JSON.stringify(pieces));
  const openSea = new Set();
  const batch = [];
  let points = 0;

  function cutBatch() {
    const drawings = batch.splice(0);
    points = 0;
    const features = drawings.map(({ geometry }, id) => ({ type: 'Feature', id, geometry }));
    const everyTile = { ...CUTTING, indexMaxZoom: MAX_ZOOM, indexMaxPoints: 0 };
    const cut = new GeoJSONVT({ type: 'FeatureCollection', features }, everyTile);
    for (const { z, x, y } of cut.tileCoords) {
      const shown = ({ id }) => drawings[id].fromZoom <= z;
      if (!cut.getTileRaw(z, x, y).features.some(shown)) continue;
      const pieces = cut
        .getTile(z, x, y)
        .features.filter(shown)
        .map(({ id, type, geometry }) => ({
          layer: drawings[id].layer,
          type,
          tags: drawings[id].tags,
          geometry,
        }));
      keep(tileKey(z, x, y), pieces);
    }
  }

  /** Follows the coast down to the closest tiles, and stops over land and open water. */
  function cutSea(cut, z, x, y) {
    const tile = cut.getTile(z, x, y);
    if (!tile) return;
    const geometry = tile.features.flatMap((feature) => feature.geometry);
    const area = Math.abs(geometry.reduce((sum, ring) => sum + signedArea(ring), 0));
    if (z >= OPEN_SEA_FROM_ZOOM && area === 0) return;
    if (z >= OPEN_SEA_FROM_ZOOM && area === (FAR - NEAR) ** 2) return void openSea.add(tileKey(z, x, y));
    if (area > 0) keep(tileKey(z, x, y), [{ ...ALL_SEA, geometry }]);
    if (z === MAX_ZOOM) return;
    for (const quarter of [0, 1, 2, 3]) cutSea(cut, z + 1, 2 * x + (quarter & 1), 2 * y + (quarter >> 1));
  }

  return {
    add(drawing) {
      batch.push(drawing);
      points += pointsIn(drawing.geometry.coordinates);
      if (points >= POINTS_IN_BATCH) cutBatch();
    },
    addSea(coordinates) {
      cutSea(new GeoJSONVT({ type: 'MultiPolygon', coordinates }, CUTTING), 0, 0, 0);
    },
    async finish(progress) {
      cutBatch();
      const db = createWorkFile(
        tilesPath(folder),
        `create table tiles (key integer primary key, gzipped blob not null);
         create table open_sea (key integer primary key); begin`,
      );
      const store = db.prepare('insert into tiles values (?, ?)');
      const storeOpenSea = db.prepare('insert into open_sea values (?)');
      store.run(OPEN_SEA_KEY, encode([ALL_SEA]));
      for (const key of openSea) storeOpenSea.run(key);

      const keys = waiting.prepare('select distinct key from pieces order by key').pluck().all();
      const piecesOf = waiting.prepare('select json from pieces where key = ?').pluck();
      for (const [index, key] of keys.entries()) {
        const pieces = piecesOf.all(key).flatMap((json) => JSON.parse(json));
        if (keysAround(key).some((each) => openSea.has(each))) pieces.push(ALL_SEA);
        store.run(key, encode(pieces));
        progress(index / keys.length);
        // Lets the process hear that its parent has gone.
        await nextTurn();
      }
      for (const file of [db, waiting]) file.exec('commit').close();
    },
  };
}
