import * as SecureStore from 'expo-secure-store';
import type { StateStorage } from 'zustand/middleware';

// iOS can launch the app while the phone is locked, when the default class is unreadable.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Reads synchronously, so that a store on it is hydrated before the first render. */
export const secureStorage: StateStorage = {
  getItem: (key) => SecureStore.getItem(key, options),
  setItem: (key, value) => SecureStore.setItem(key, value, options),
  removeItem: (key) => SecureStore.deleteItemAsync(key, options),
};
