import { copyFile, mkdir, readdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { currentMapId, makeCurrent, mapsFolder, syncTree } from '../places/map/folders.js';
import { checksumOf, ifMissing } from './folders.js';

async function copyWithChecksum(from, to, name) {
  await mkdir(path.dirname(path.join(to, name)), { recursive: true });
  await copyFile(path.join(from, name), path.join(to, name));
  return checksumOf(path.join(to, name));
}

/** Copies the current map, and yields each file's line for the list of checksums. */
export async function* backUpMap(dataDir, folder) {
  const id = await currentMapId(dataDir);
  if (!id) return;
  const everything = { recursive: true, withFileTypes: true };
  const entries = await readdir(path.join(mapsFolder(dataDir), id), everything).catch(ifMissing([]));
  for (const entry of entries.filter((each) => each.isFile())) {
    const name = path.relative(dataDir, path.join(entry.parentPath, entry.name)).replaceAll(path.sep, '/');
    yield `${await copyWithChecksum(dataDir, folder, name)}  ${name}\n`;
  }
  if (entries.length > 0) await syncTree(mapsFolder(folder));
}

/** Restores the map whole or not at all. False when it is damaged. */
export async function restoreMap(folder, dataDir, files) {
  if (files.length === 0) return true;
  for (const { name, checksum } of files) {
    if ((await copyWithChecksum(folder, dataDir, name).catch(ifMissing(null))) === checksum) continue;
    await rm(mapsFolder(dataDir), { recursive: true });
    return false;
  }
  await syncTree(mapsFolder(dataDir));
  await makeCurrent(dataDir, files[0].name.split('/')[1]);
  return true;
}
