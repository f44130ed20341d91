import * as SecureStore from 'expo-secure-store';

import type { KeyValueStore } from '../keyValueStore';

// The default, WHEN_UNLOCKED, would fail an upload that finishes after the screen locks.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const keychain: KeyValueStore = {
  getItem: (key) => SecureStore.getItemAsync(key, options),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, options),
  removeItem: (key) => SecureStore.deleteItemAsync(key, options),
};
