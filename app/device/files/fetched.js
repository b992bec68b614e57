import { cachedFile, deleteCachedFiles } from './cached';

/** An address that an Image can show, for bytes that need a signed-in request. */
export async function showableUri(name, fetchBytes) {
  const file = cachedFile(name);
  if (!file.exists) {
    const bytes = new Uint8Array(await fetchBytes());
    // Under another name first, or a full disk would leave half a picture to be shown for ever.
    const partial = cachedFile(`${name}.part`);
    partial.write(bytes);
    await partial.move(file, { overwrite: true });
  }
  return file.uri;
}

export const forgetFetched = deleteCachedFiles;
