import { Directory, File, Paths } from 'expo-file-system';

const FETCHED = 'fetched';
// Where expo-image-picker leaves its copy of each picture chosen for a message.
const PICKED = 'ImagePicker';

/** The place on a phone for a download that must not outlast the sign-in. */
export function cachedFile(name) {
  const folder = new Directory(Paths.cache, FETCHED);
  folder.create({ idempotent: true });
  return new File(folder, name);
}

export async function deleteCachedFiles() {
  for (const name of [FETCHED, PICKED]) {
    const folder = new Directory(Paths.cache, name);
    if (folder.exists) folder.delete();
  }
}
