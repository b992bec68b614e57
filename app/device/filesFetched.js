import { Directory, File, Paths } from 'expo-file-system';

const folder = () => new Directory(Paths.cache, 'fetched');

/** An address that an Image can show, for bytes that need a signed-in request. */
export async function showableUri(name, fetchBytes) {
  const file = new File(folder(), name);
  if (!file.exists) {
    const bytes = new Uint8Array(await fetchBytes());
    folder().create({ idempotent: true });
    // Under another name first, or a full disk would leave half a picture to be shown for ever.
    const partial = new File(folder(), `${name}.part`);
    partial.write(bytes);
    await partial.move(file, { overwrite: true });
  }
  return file.uri;
}

export function forgetFetched() {
  if (folder().exists) folder().delete();
}
