import { open } from 'node:fs/promises';
import path from 'node:path';
import { OperatorError } from '../../operatorError.js';
import { countryOutlines } from './countries.js';

export const SHAPES_URL = '/basemap/shapes.json';
export const PMTILES_URL = '/basemap/streets.pmtiles';

export const OPENSTREETMAP = '© OpenStreetMap contributors';
const HEADER = { length: 127, magic: 'PMTiles\x03', tileType: 99, maxZoom: 101, bounds: 102 };
const VECTOR_TILES = 1;

async function readHeader(file) {
  const header = Buffer.alloc(HEADER.length);
  try {
    const handle = await open(file);
    await handle.read(header, 0, HEADER.length, 0).finally(() => handle.close());
  } catch (error) {
    throw new OperatorError(`BASEMAP: ${file} cannot be read (${error.code}).`);
  }
  if (!header.toString('latin1').startsWith(HEADER.magic) || header[HEADER.tileType] !== VECTOR_TILES) {
    throw new OperatorError(`BASEMAP: ${file} is not a PMTiles version 3 file of vector tiles.`);
  }
  return {
    maxZoom: header[HEADER.maxZoom],
    bounds: [0, 4, 8, 12].map((offset) => header.readInt32LE(HEADER.bounds + offset) / 1e7),
  };
}

/**
 * Reads the BASEMAP setting. Gives the `description` that the browser gets, and what this server has to
 * serve for it: a `file`, or a function that makes `shapes`.
 */
export async function resolveBasemap({ basemap, basemapAttribution }) {
  if (!basemap) {
    const description = { kind: 'geojson', url: SHAPES_URL, streets: false, attribution: 'Natural Earth' };
    return { description, shapes: countryOutlines };
  }
  const streets = { streets: true, attribution: basemapAttribution ?? OPENSTREETMAP };
  if (/^https?:\/\//.test(basemap)) {
    if (!['{z}', '{x}', '{y}'].every((part) => basemap.includes(part))) {
      throw new OperatorError(
        'BASEMAP must be the path of a PMTiles file, or a tile URL with {z}, {x} and {y}.',
      );
    }
    return { description: { kind: 'tiles', url: basemap, ...streets } };
  }
  const file = path.resolve(basemap);
  return {
    description: { kind: 'pmtiles', url: PMTILES_URL, ...streets, ...(await readHeader(file)) },
    file,
  };
}
