import { chmod, mkdir, readdir, stat } from 'node:fs/promises';
import path from 'node:path';

// The folder itself may be shared with other programs, so its mode and their files are left alone.
const OWN_ENTRY = /^(dispatch\.sqlite.*|serve\.lock|media|incoming)$/;

async function closeToOthers(entry) {
  const { mode } = await stat(entry);
  if (mode & 0o077) await chmod(entry, mode & 0o700);
}

/** Makes the folder if need be. Only its owner can read the data in it, or any file that this process goes on to write. */
export async function prepareDataFolder(dataDir, log = console) {
  process.umask(0o077);
  await mkdir(dataDir, { recursive: true });
  for (const name of (await readdir(dataDir)).filter((each) => OWN_ENTRY.test(each))) {
    await closeToOthers(path.join(dataDir, name)).catch(({ code }) => {
      if (code !== 'ENOENT') log.warn(`Other users may be able to read ${name} in ${dataDir} (${code}).`);
    });
  }
}
