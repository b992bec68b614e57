import AsyncStorage from '@react-native-async-storage/async-storage';
import { onStoredElsewhere } from '../../device/storage/tabs';

/** Starts every key. A release that changes a stored shape raises it and moves the older keys over. */
const FORMAT_VERSION = 1;

/** JSON values by name, kept apart from every other `scope`. */
export function createStorage(scope) {
  const prefix = `v${FORMAT_VERSION}|${scope}|`;
  return {
    scope,
    get: async (name) => JSON.parse(await AsyncStorage.getItem(prefix + name)),
    set: (name, value) => AsyncStorage.setItem(prefix + name, JSON.stringify(value)),
    remove: (name) => AsyncStorage.removeItem(prefix + name),

    /** `[name, value]` for each name that begins with `start`. */
    async entries(start) {
      const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix + start));
      const pairs = keys.length > 0 ? await AsyncStorage.multiGet(keys) : [];
      return pairs
        .filter(([, text]) => text !== null)
        .map(([key, text]) => [key.slice(prefix.length), JSON.parse(text)]);
    },

    /** Calls `listener(name, value)` when another browser tab changes a name that begins with `start`. */
    watch: (start, listener) =>
      onStoredElsewhere((key, text) => {
        if (key.startsWith(prefix + start)) listener(key.slice(prefix.length), JSON.parse(text));
      }),
  };
}

/** For what belongs to the device and to no account. */
export const deviceStorage = createStorage('device');
