import { createStore } from 'zustand/vanilla';
import { filePart, removeFile } from '../../device/files/files';
import { ApiError } from './api';

const STALLED_MS = 30_000;
// Progress counts what the system has taken, and its buffer can hold a whole photo for a slow link to drain.
const DRAINED_WITHIN_MS = 120_000;
// Android stops timers in the background, so the request has a deadline of its own.
const LONGEST_MS = 5 * 60_000;

/** By file name: the share sent, 1 once the server has it, and nothing while it waits. */
export const uploadProgress = createStore(() => ({}));

const underWay = new Map();
const lastInLine = new WeakMap();
export const keyName = (file) => `upload:${file}`;
const report = (file, share) => uploadProgress.setState({ [file]: share });

async function post(account, file) {
  const part = await filePart(file);
  if (!part) throw new ApiError({ code: 'file_lost', message: 'A photo is no longer on this device.' }, 410);
  const form = new FormData();
  form.append('file', part);

  // A weak signal may take minutes over one photo: give up on silence, not on slowness.
  const stalled = new AbortController();
  let watchdog;
  function onUploadProgress({ progress = 0 }) {
    if (stalled.signal.aborted) return;
    clearTimeout(watchdog);
    watchdog = setTimeout(() => stalled.abort(), progress < 1 ? STALLED_MS : DRAINED_WITHIN_MS);
    report(file, Math.min(progress, 0.99));
  }

  onUploadProgress({});
  try {
    const options = { onUploadProgress, signal: stalled.signal, timeout: LONGEST_MS };
    return (await account.api.post('/media', form, options)).key;
  } finally {
    clearTimeout(watchdog);
    stalled.abort();
  }
}

// One at a time: photos that share a weak signal would all be half sent when it drops.
function postInTurn(account, file) {
  const turn = Promise.allSettled([lastInLine.get(account)]).then(() => post(account, file));
  lastInLine.set(account, turn);
  return turn;
}

async function findOrUpload(account, file) {
  try {
    let key = await account.storage.get(keyName(file));
    if (!key) {
      key = await postInTurn(account, file);
      // A key that cannot be stored costs a second upload at worst.
      await account.storage.set(keyName(file), key).catch(() => {});
    }
    report(file, 1);
    return key;
  } catch (error) {
    report(file, undefined);
    throw error;
  } finally {
    underWay.delete(file);
  }
}

/** The server's key for a kept file. The file is sent once, however often this is called, across restarts too. */
export function uploadFile(account, file) {
  if (!underWay.has(file)) underWay.set(file, findOrUpload(account, file));
  return underWay.get(file);
}

const UNUSABLE_FILE = ['file_lost', 'unsupported_media', 'too_large', 'validation'];

/** Null for a spoilt file, which must not hold back what it belongs to for ever. */
export const uploadIfUsable = (account, file) =>
  uploadFile(account, file).catch((error) =>
    UNUSABLE_FILE.includes(error.code) ? null : Promise.reject(error),
  );

/** A head start. Whatever fails here is sent again by the action that needs it. */
export function uploadAhead(account, file) {
  uploadFile(account, file).catch(() => {});
}

/** Gives `send` the keys of `files`. Those that the server has cleared meanwhile are uploaded again. */
export async function sendWithFiles(account, files, send, upload = uploadFile) {
  async function keysOfFiles() {
    const keys = [];
    for (const file of files) keys.push(await upload(account, file));
    return keys;
  }

  const keys = await keysOfFiles();
  try {
    return await send(keys);
  } catch (error) {
    if (error.code !== 'media_missing') throw error;
    const gone = files.filter((_, index) => !error.fields || keys[index] in error.fields);
    await Promise.all(gone.map((file) => account.storage.remove(keyName(file))));
    return send(await keysOfFiles());
  }
}

/** Deletes kept files. Call it only when nothing stored refers to them any more. */
export async function discardFiles(account, files) {
  await Promise.allSettled(
    files.map(async (file) => {
      await Promise.allSettled([underWay.get(file)]);
      await Promise.all([removeFile(file), account.storage.remove(keyName(file))]);
    }),
  );
}
