import { createThreads } from '../../heavy/threads.js';
import { createTurns } from '../../heavy/turns.js';
import { openTiles } from '../../places/map/tiles/tileFile.js';
import { tilesUnder } from './frame.js';

/** Gives `streetsAround(place, zoom, caller)`: an SVG of the imported map, so that the page needs no map library. */
export async function createStreetPictures(app) {
  const tileFile = await app.maps.follow({ open: openTiles, close: (opened) => opened.close() });
  const inTurn = createTurns({ atOnce: 1, mostWaiting: 200 });
  const draw = createThreads(app, new URL('./drawStreets.js', import.meta.url), { count: 1, heapMb: 128 });

  return (place, zoom, caller) =>
    inTurn(caller, () => {
      const tiles = tilesUnder(place, zoom)
        .map((tile) => ({ ...tile, gzipped: tileFile()?.read(zoom, tile.x, tile.y) }))
        .filter(({ gzipped }) => gzipped);
      return draw({ tiles, zoom });
    });
}
