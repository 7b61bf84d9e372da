import type { KeyValueStorage } from '../../../apps/mobile/src/services/types';

/** Stores each value in localStorage under `keyPrefix` plus its key. */
export function createBrowserStorage(keyPrefix: string): KeyValueStorage {
  return {
    getItem: async (key) => localStorage.getItem(keyPrefix + key),
    setItem: async (key, value) => localStorage.setItem(keyPrefix + key, value),
    removeItem: async (key) => localStorage.removeItem(keyPrefix + key),
  };
}
