import * as SecureStore from 'expo-secure-store';

// The default keychain class cannot be read on a locked iPhone, which is when background tracking runs.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const readSecret = (name) => SecureStore.getItemAsync(name, options);
export const writeSecret = (name, value) => SecureStore.setItemAsync(name, value, options);
export const deleteSecret = (name) => SecureStore.deleteItemAsync(name, options);
