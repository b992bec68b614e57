import { Directory, File, Paths } from 'expo-file-system';
import { newId } from '../storage/ids';

// Callers keep names only: the path of the iOS container changes with each update.
const folder = () => new Directory(Paths.document, 'unsent');
const stored = (name) => new File(folder(), name);

/** Moves a picture out of the cache, which the system may purge, and returns its lasting name. */
export async function keepFile(uri, extension) {
  const name = `${newId()}.${extension}`;
  folder().create({ idempotent: true });
  await new File(uri).move(stored(name));
  return name;
}

export async function fileUri(name) {
  return stored(name).uri;
}

/** The file as a multipart part, or null if it is gone: sending it would look like a network error. */
export async function filePart(name) {
  const file = stored(name);
  return file.exists ? { uri: file.uri, name, type: file.type } : null;
}

export const keptFiles = async () =>
  folder().exists
    ? folder()
        .list()
        .map(({ name }) => name)
    : [];

export async function removeFile(name) {
  const file = stored(name);
  if (file.exists) file.delete();
}
