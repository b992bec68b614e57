import path from 'node:path';
import Database from 'better-sqlite3';

/** The closest tiles. The browser enlarges them for the zooms beyond. */
export const MAX_ZOOM = 15;

export const tilesPath = (folder) => path.join(folder, 'tiles.db');
export const tileKey = (z, x, y) => (2 ** z * x + y) * 32 + z;

/** The key of a tile, and of each larger one that it lies in. */
export function keysAround(key) {
  const z = key % 32;
  const place = (key - z) / 32;
  const [x, y] = [Math.floor(place / 2 ** z), place % 2 ** z];
  return Array.from({ length: z + 1 }, (_, up) => tileKey(z - up, x >> up, y >> up));
}

/** One tile stands for all that show nothing but sea. The table `open_sea` says where they are. */
export const OPEN_SEA_KEY = -1;

export function openTiles({ folder }) {
  const db = new Database(tilesPath(folder), { readonly: true });
  const stored = db.prepare('select gzipped from tiles where key = ?').pluck();
  const openSea = db.prepare('select 1 from open_sea where key = ?').pluck();
  return {
    /** A gzipped vector tile, or null where there is nothing to draw. */
    read(z, x, y) {
      const key = tileKey(z, x, y);
      const atSea = () => keysAround(key).some((each) => openSea.get(each));
      return stored.get(key) ?? (atSea() ? stored.get(OPEN_SEA_KEY) : null);
    },
    close: () => db.close(),
  };
}
