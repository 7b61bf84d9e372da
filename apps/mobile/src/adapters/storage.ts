import { Storage } from '@op-engineering/op-sqlite';
import * as SecureStore from 'expo-secure-store';
import type { KeyValueStorage } from '../services/types';

// A session belongs to one device, so a backup must not carry it to another.
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureStorage: KeyValueStorage = {
  getItem: (key) => SecureStore.getItemAsync(key, KEYCHAIN_OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, KEYCHAIN_OPTIONS),
  removeItem: (key) => SecureStore.deleteItemAsync(key, KEYCHAIN_OPTIONS),
};

/** Opens its file on first use, so that a full disk rejects a call and does not stop the launch. */
export function createDeviceStorage(): KeyValueStorage {
  let storage: Storage | undefined;
  const getStorage = () => (storage ??= new Storage({ name: 'device.sqlite' }));
  return {
    getItem: async (key) => (await getStorage().getItem(key)) ?? null,
    setItem: async (key, value) => getStorage().setItem(key, value),
    removeItem: async (key) => getStorage().removeItem(key),
  };
}
