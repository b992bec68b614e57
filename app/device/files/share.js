import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { cachedFile } from './cached';

export const HAND_OVER = { verb: 'Share', icon: 'share-outline' };

// Both systems take a shared file's type from its name.
export async function handOverBytes(bytes, name) {
  const file = cachedFile(name);
  file.write(new Uint8Array(bytes));
  await shareAsync(file.uri);
}

/** Saves straight to disk. `options` are `signal` and `onProgress({bytesWritten})`. */
export async function handOverUrl(url, name, options) {
  const file = cachedFile(name);
  try {
    await File.downloadFileAsync(url, file, { ...options, idempotent: true });
  } catch (cause) {
    // Android leaves what it had written.
    if (file.exists) file.delete();
    throw new Error('The download stopped. Check your connection and free space, and try again.', { cause });
  }
  await shareAsync(file.uri);
}
