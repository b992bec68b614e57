import AsyncStorage from '@react-native-async-storage/async-storage';
import { keptFiles, removeFile } from '../../device/files/files';
import { deviceStorage } from './storage';
import { keyName } from './uploads';

const STRAYS = 'strayFiles';
export const GRACE_MS = 24 * 60 * 60 * 1000;

/**
 * Deletes the kept files that nothing stored by any account names: those of an app killed between two steps.
 * Another tab may be between those steps now, and a file passes from draft to queue in two writes,
 * so a file goes only when two sweeps a day apart have both found it unnamed.
 */
export async function sweepStrayFiles() {
  const files = await keptFiles();
  if (files.length === 0) return deviceStorage.remove(STRAYS);

  const keys = (await AsyncStorage.getAllKeys()).filter((key) => !key.endsWith(STRAYS));
  const stored = (await AsyncStorage.multiGet(keys)).map(([, text]) => text).join();
  const earlier = await deviceStorage.get(STRAYS);
  const unnamedSince = {};

  for (const file of files.filter((name) => !stored.includes(name))) {
    const since = earlier?.[file] ?? Date.now();
    if (Date.now() - since < GRACE_MS) {
      unnamedSince[file] = since;
    } else {
      await removeFile(file);
      const uploadMark = keys.find((key) => key.endsWith(keyName(file)));
      if (uploadMark) await AsyncStorage.removeItem(uploadMark);
    }
  }
  await deviceStorage.set(STRAYS, unnamedSince);
}
