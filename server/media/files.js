import { createHash, randomUUID } from 'node:crypto';
import { existsSync, readFileSync, rmSync } from 'node:fs';
import { mkdir, readdir, readFile, rename, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { DAY } from '../clock.js';
import { syncToDisk } from '../diskSync.js';
import { formatOf, withoutMetadata } from './container.js';

export const sha256Of = (bytes) => createHash('sha256').update(bytes).digest('hex');

function unreadable(error) {
  if (!['ENOENT', 'EIO'].includes(error.code)) throw error;
  return Buffer.alloc(0);
}

const ifWhole = (bytes, sha256) => (sha256Of(bytes) === sha256 ? bytes : null);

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

    /** The image's bytes, or null if its file is missing or damaged. */
    read: async (image) => ifWhole(await readFile(pathOf(image)).catch(unreadable), image.sha256),

    /** As `read`. An old thumbnail has no hash, and is judged by its structure. */
    async readThumb(image) {
      const bytes = await readFile(pathOf(image, 'thumb')).catch(unreadable);
      if (image.thumbSha256) return ifWhole(bytes, image.thumbSha256);
      return formatOf(bytes) && withoutMetadata(bytes, image.format) && bytes;
    },

    /** Synchronous, for use inside a write. */
    isWhole(image) {
      try {
        return sha256Of(readFileSync(pathOf(image))) === image.sha256;
      } catch (error) {
        unreadable(error);
        return false;
      }
    },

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

    /** Runs `work(path)` with the name for a file that is removed afterwards. */
    async withScratchFile(work) {
      await mkdir(incoming, { recursive: true });
      const file = path.join(incoming, randomUUID());
      return work(file).finally(() => rm(file, { force: true }));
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
