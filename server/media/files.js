import { randomUUID } from 'node:crypto';
import { existsSync, rmSync } from 'node:fs';
import { mkdir, readdir, rename, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { DAY } from '../clock.js';
import { syncToDisk } from '../diskSync.js';

/** Images on disk, named by their SHA-256. A file appears under its name whole and synced, or not at all. */
export function createFileStore(dataDir) {
  const root = path.join(dataDir, 'media');
  // Beside the media folder, so that a backup copying that folder meets no half-written file.
  const incoming = path.join(dataDir, 'incoming');
  const madeFolders = new Set();

  const pathOf = ({ sha256, format }, size) =>
    path.join(root, sha256.slice(0, 2), `${sha256}${size === 'thumb' ? '.thumb' : ''}.${format}`);

  async function makeFolder(folder) {
    if (madeFolders.has(folder)) return;
    await Promise.all([folder, incoming].map((name) => mkdir(name, { recursive: true })));
    await Promise.all([root, dataDir].map(syncToDisk));
    madeFolders.add(folder);
  }

  async function writeWhole(file, bytes) {
    const partial = path.join(incoming, randomUUID());
    try {
      await writeFile(partial, bytes, { flush: true });
      await rename(partial, file);
    } catch (error) {
      await rm(partial, { force: true });
      throw error;
    }
  }

  return {
    pathOf,
    has: (image) => existsSync(pathOf(image)),

    async save(image) {
      const folder = path.dirname(pathOf(image));
      await makeFolder(folder);
      await Promise.all([
        writeWhole(pathOf(image), image.bytes),
        writeWhole(pathOf(image, 'thumb'), image.thumb),
      ]);
      await syncToDisk(folder);
    },

    /** Synchronous, because it runs inside the transaction that locks the file's row. */
    remove(image) {
      rmSync(pathOf(image), { force: true });
      rmSync(pathOf(image, 'thumb'), { force: true });
    },

    /** Clears what a killed server left half written. */
    async removePartials() {
      await mkdir(incoming, { recursive: true });
      for (const name of await readdir(incoming)) {
        const file = path.join(incoming, name);
        const left = await stat(file).catch(() => null);
        if (left && Date.now() - left.mtimeMs > DAY) await rm(file, { force: true });
      }
    },
  };
}
