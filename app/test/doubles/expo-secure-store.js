export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 'afterFirstUnlockThisDeviceOnly';

/** `locked` is an iPhone with its screen off, where only items of the after-first-unlock class can be read. */
export const keychain = { items: new Map(), locked: false };

export async function getItemAsync(name) {
  const item = keychain.items.get(name);
  if (item && keychain.locked && item.keychainAccessible !== AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY) {
    throw new Error('User interaction is not allowed.');
  }
  return item?.value ?? null;
}

export async function setItemAsync(name, value, { keychainAccessible } = {}) {
  if (!/^[\w.-]+$/.test(name)) throw new Error('Invalid key provided to SecureStore.');
  keychain.items.set(name, { value, keychainAccessible });
}

export async function deleteItemAsync(name) {
  keychain.items.delete(name);
}

export function resetDouble() {
  keychain.items.clear();
  keychain.locked = false;
}
