import { open } from 'node:fs/promises';

/** Makes a file's bytes, or the names in a folder, survive a power cut. */
export async function syncToDisk(fileOrFolder) {
  // Windows cannot open a folder, nor sync a file that was opened to be read.
  if (process.platform === 'win32') return;
  const handle = await open(fileOrFolder, 'r');
  await handle.sync().finally(() => handle.close());
}
