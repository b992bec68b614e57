import { mkdir, rm, utimes } from 'node:fs/promises';
import path from 'node:path';
import { forkAtLowPriority } from '../../../heavy/processes.js';
import { OperatorError } from '../../../operatorError.js';
import { ABANDONED_AFTER_MS, publishMap, removeUnusedMaps, unfinishedFolder } from '../folders.js';

const STOPPED = 'The import was stopped, most likely for lack of memory. Try a smaller region.';
const DISK_FULL = 'The server’s disk is full. Make room, or try a smaller region.';

function buildInChild(file, folder, { onProgress, signal }) {
  return new Promise((resolve, reject) => {
    const child = forkAtLowPriority(new URL('./child.js', import.meta.url), [file, folder], {
      // Nearly all that an import allocates is short-lived, and V8 would otherwise let it pile up.
      execArgv: ['--max-semi-space-size=64', '--heap-growing-percent=50'],
      // glibc would keep the outgrown arrays of nodes for reuse, though nothing as small is wanted again.
      env: { ...process.env, MALLOC_MMAP_THRESHOLD_: '131072' },
      stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
      signal,
    });
    let outcome;
    child.on('message', (message) =>
      message.progress ? onProgress?.(message.progress) : (outcome = message),
    );
    child.on('error', (failure) => (outcome = { failure }));
    child.on('close', (_code, endedBy) => {
      // A service manager that restarts the server stops this process too, and then it is worth another try.
      outcome ??= ['SIGKILL', 'SIGABRT'].includes(endedBy)
        ? { refusal: STOPPED }
        : { failure: { message: 'The import was interrupted.' } };
      const { found, refusal, failure } = outcome;
      if (found) resolve(found);
      else if (['ENOSPC', 'SQLITE_FULL'].includes(failure?.code)) reject(new OperatorError(DISK_FULL));
      else reject(refusal ? new OperatorError(refusal) : Object.assign(new Error(failure.message), failure));
    });
  });
}

/**
 * Makes an `.osm.pbf` the current map, and resolves to it. The work is done by another process, at low
 * priority, and until it is whole nothing changes. `onProgress` gets `{step, fraction}`.
 */
export async function importMap({ dataDir }, file, { name = path.basename(file), ...options } = {}) {
  await removeUnusedMaps(dataDir);
  const folder = unfinishedFolder(dataDir);
  await mkdir(folder, { recursive: true, mode: 0o700 });
  const touch = () => utimes(folder, new Date(), new Date()).catch(() => {});
  const touching = setInterval(touch, ABANDONED_AFTER_MS / 10);
  try {
    const found = await buildInChild(path.resolve(file), folder, options);
    const map = await publishMap(dataDir, folder, { ...found, name, importedAt: new Date().toISOString() });
    await removeUnusedMaps(dataDir);
    return map;
  } finally {
    clearInterval(touching);
    await rm(folder, { recursive: true, force: true });
  }
}
