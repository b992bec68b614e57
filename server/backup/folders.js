import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { mkdir, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { syncToDisk } from '../diskSync.js';
import { sha256Of } from '../media/files.js';
import { OperatorError } from '../operatorError.js';

/** Lists every file of a backup, as `sha256sum -c` reads it. It is written last: a backup without it is not one. */
export const CHECKSUMS = 'SHA256SUMS';

export const COPIES_AT_ONCE = { concurrency: 16 };

export const ifMissing = (fallback) => (error) => {
  if (error.code !== 'ENOENT') throw error;
  return fallback;
};

export async function checksumOf(file) {
  const hash = createHash('sha256');
  for await (const chunk of createReadStream(file)) hash.update(chunk);
  return hash.digest('hex');
}

/** The names of the media files under a data or backup folder, such as `media/ab/ab12….jpeg`. */
export async function* mediaNames(folder) {
  for (const part of await readdir(path.join(folder, 'media')).catch(ifMissing([]))) {
    if (!/^[0-9a-f]{2}$/.test(part)) continue;
    for (const name of await readdir(path.join(folder, 'media', part))) yield `media/${part}/${name}`;
  }
}

/** Gives `{bytes, checksum}`, or null for a file that is not there. */
export async function readMedia(folder, name) {
  const bytes = await readFile(path.join(folder, name)).catch(ifMissing(null));
  return bytes && { bytes, checksum: sha256Of(bytes) };
}

export async function writeMedia(folder, name, bytes) {
  await mkdir(path.dirname(path.join(folder, name)), { recursive: true });
  await writeFile(path.join(folder, name), bytes, { flush: true });
}

/** Makes the names of the files written so far survive a power cut. */
export async function syncFolders(folder) {
  const media = path.join(folder, 'media');
  const parts = (await readdir(media)).map((part) => path.join(media, part));
  for (const each of [...parts, media, folder]) await syncToDisk(each);
}

// A freshly formatted disk holds this one folder.
const contents = async (folder) => (await readdir(folder)).filter((name) => name !== 'lost+found');

/** Runs `fill` on a new or empty folder, and empties it again if that fails. */
export async function fillEmptyFolder(folder, advice, fill) {
  await mkdir(folder, { recursive: true, mode: 0o700 });
  if ((await contents(folder)).length > 0) throw new OperatorError(`${folder} is not empty. ${advice}`);
  // The database holds the signing secret, and an existing folder may be open to all.
  process.umask(0o077);
  // Only one of two commands that start together gets to create this, so neither removes the other's work.
  await mkdir(path.join(folder, 'media'));
  try {
    return await fill();
  } catch (error) {
    for (const name of await contents(folder)) await rm(path.join(folder, name), { recursive: true });
    throw error;
  }
}
