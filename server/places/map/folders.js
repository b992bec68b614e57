import { readdir, readFile, rename, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { validate as isId } from 'uuid';
import { ifMissing } from '../../backup/folders.js';
import { MINUTE } from '../../clock.js';
import { newId } from '../../db/ids.js';
import { syncToDisk } from '../../diskSync.js';

// DATA_DIR/map/<id>/ holds one whole map and never changes. The file `current` names the one in use.
const POINTER = 'current';
const SUMMARY = 'map.json';
const UNFINISHED = 'unfinished-';

/** An import touches its folder more often than this. */
export const ABANDONED_AFTER_MS = 10 * MINUTE;

export const mapsFolder = (dataDir) => path.join(dataDir, 'map');
export const unfinishedFolder = (dataDir) => path.join(mapsFolder(dataDir), UNFINISHED + newId());

export const currentMapId = (dataDir) =>
  readFile(path.join(mapsFolder(dataDir), POINTER), 'utf8').catch(ifMissing(null));

/** Gives `{id, folder}` with what the import found. */
export async function readMap(dataDir, id) {
  const folder = path.join(mapsFolder(dataDir), id);
  return { ...JSON.parse(await readFile(path.join(folder, SUMMARY), 'utf8')), id, folder };
}

export async function syncTree(folder) {
  for (const name of [...(await readdir(folder, { recursive: true })), '.']) {
    await syncToDisk(path.join(folder, name));
  }
}

/** One step that a power cut cannot split. */
export async function makeCurrent(dataDir, id) {
  const maps = mapsFolder(dataDir);
  await writeFile(path.join(maps, id, POINTER), id, { flush: true });
  await rename(path.join(maps, id, POINTER), path.join(maps, POINTER));
  await syncToDisk(maps);
}

/** Makes a finished folder the current map. */
export async function publishMap(dataDir, folder, found) {
  const id = newId();
  await writeFile(path.join(folder, SUMMARY), JSON.stringify(found));
  await syncTree(folder);
  await rename(folder, path.join(mapsFolder(dataDir), id));
  await makeCurrent(dataDir, id);
  return readMap(dataDir, id);
}

/** The map before the current one stays: a server or a backup may still be reading it. */
export async function removeUnusedMaps(dataDir) {
  const maps = mapsFolder(dataDir);
  const names = await readdir(maps).catch(ifMissing([]));
  const current = await currentMapId(dataDir);
  const remove = (name) => rm(path.join(maps, name), { recursive: true, force: true });
  const replaced = names.filter((name) => isId(name) && name !== current).sort();
  for (const name of replaced.slice(0, -1)) await remove(name);
  for (const name of names.filter((each) => each.startsWith(UNFINISHED))) {
    const folder = await stat(path.join(maps, name)).catch(ifMissing(null));
    if (folder && Date.now() - folder.mtimeMs > ABANDONED_AFTER_MS) await remove(name);
  }
}
