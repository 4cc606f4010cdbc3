import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Storage } from '../device/deviceServices';

async function readValue(key: string): Promise<string | null> {
  const value = await AsyncStorage.getItem(key);
  if (value !== null) {
    return value;
  }
  // getItem also returns null for an empty string, such as a truncated file. multiGet does not.
  const [entry] = await AsyncStorage.multiGet([key]);
  return entry?.[1] ?? null;
}

function isErrorForKey(error: unknown, key: string): boolean {
  return error instanceof Error && 'key' in error && error.key === key;
}

export function createStorage(): Storage {
  // iOS reports an unreadable value once, then returns null for its key until the app restarts.
  const unreadableKeys = new Set<string>();

  async function get(key: string): Promise<string | null> {
    const value = await readValue(key).catch((error: unknown) => {
      if (isErrorForKey(error, key)) {
        unreadableKeys.add(key);
      }
      throw error;
    });
    if (value === null && unreadableKeys.has(key)) {
      throw new Error(`An earlier read of key "${key}" failed`);
    }
    return value;
  }

  return {
    get,
    // One read per key: multiGet is quadratic in its key count, and reports only its first error.
    getMany: (keys) => Promise.all(keys.map(get)),
    getAllKeys: () => AsyncStorage.getAllKeys(),
    set: (key, value) => AsyncStorage.setItem(key, value),

    async setMany(entries) {
      // multiSet throws on an empty array.
      if (entries.length > 0) {
        await AsyncStorage.multiSet(entries);
      }
    },

    async remove(keys) {
      if (keys.length > 0) {
        await AsyncStorage.multiRemove(keys);
        keys.forEach((key) => unreadableKeys.delete(key));
      }
    },
  };
}
