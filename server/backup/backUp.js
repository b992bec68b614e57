import { createWriteStream } from 'node:fs';
import { rename } from 'node:fs/promises';
import path from 'node:path';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { syncToDisk } from '../diskSync.js';
import { createFileStore } from '../media/files.js';
import { databaseOf, DUMP_NAMES } from './databases.js';
import {
  CHECKSUMS,
  checksumOf,
  COPIES_AT_ONCE,
  fillEmptyFolder,
  mediaNames,
  readMedia,
  syncFolders,
  writeMedia,
} from './folders.js';
import { backUpMap } from './map.js';

/** The hash of each file that a proof, task or message holds, by its path. */
async function attachedMedia(database, dataDir) {
  const { pathOf } = createFileStore(dataDir);
  const attached = await database.rows('select sha256, format from media where "unattachedSince" is null');
  return new Map(attached.map((upload) => [pathOf(upload), upload.sha256]));
}

/**
 * The database goes first. A file is on disk before its key is given out and never changes, so copying the
 * media afterwards finds every file that the snapshot has acknowledged.
 * `lost` names the attached files that are missing or damaged. With PostgreSQL, a wrong DATA_DIR shows there.
 */
export async function backUp(config, folder) {
  const database = databaseOf(config);
  const notSeenWhole = await attachedMedia(database, config.dataDir);
  let copied = 0;

  async function copy(name) {
    // The sweep may have removed an abandoned upload since it was listed.
    const file = await readMedia(config.dataDir, name);
    if (!file) return '';
    const source = path.join(config.dataDir, name);
    if (notSeenWhole.get(source) === file.checksum) notSeenWhole.delete(source);
    // A damaged file is copied too: part of the picture may be left.
    await writeMedia(folder, name, file.bytes);
    copied += 1;
    return `${file.checksum}  ${name}\n`;
  }

  async function* checksumLines() {
    const name = DUMP_NAMES[database.kind];
    const dump = path.join(folder, name);
    await database.dump(dump);
    await syncToDisk(dump);
    yield `${await checksumOf(dump)}  ${name}\n`;
    yield* Readable.from(mediaNames(config.dataDir)).map(copy, COPIES_AT_ONCE);
    yield* backUpMap(config.dataDir, folder);
  }

  await fillEmptyFolder(folder, 'Give each backup a folder of its own.', async () => {
    const unfinished = path.join(folder, 'UNFINISHED');
    await pipeline(checksumLines, createWriteStream(unfinished, { flush: true }));
    await syncFolders(folder);
    await rename(unfinished, path.join(folder, CHECKSUMS));
    await syncToDisk(folder);
  });
  return { copied, lost: [...notSeenWhole.keys()].map((file) => path.relative(config.dataDir, file)) };
}
