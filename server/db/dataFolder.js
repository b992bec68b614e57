import { chmod, mkdir, readdir, stat } from 'node:fs/promises';
import path from 'node:path';

// The folder may be shared with other programs. Its mode and their files are then left alone.
const OWN_ENTRY = /^(dispatch\.sqlite.*|serve\.lock|media|incoming|map|towns\.cache)$/;

async function closeToOthers(entry) {
  const { mode } = await stat(entry);
  if (mode & 0o077) await chmod(entry, mode & 0o700);
}

/** Makes the folder if need be. Only its owner can read the data in it, or any file that this process goes on to write. */
export async function prepareDataFolder(dataDir, log = console) {
  process.umask(0o077);
  await mkdir(dataDir, { recursive: true });
  const names = (await readdir(dataDir)).filter((name) => name !== 'lost+found');
  const own = names.filter((name) => OWN_ENTRY.test(name));
  // A mounted volume may belong to another user. What is in it is closed all the same.
  if (own.length === names.length) await closeToOthers(dataDir).catch(() => {});
  for (const name of own) {
    await closeToOthers(path.join(dataDir, name)).catch(({ code }) => {
      if (code !== 'ENOENT') log.warn(`Other users may be able to read ${name} in ${dataDir} (${code}).`);
    });
  }
}
