import { clear, createStore, delMany, get, getMany, keys, set, setMany } from 'idb-keyval';

import type { Storage, StorageMarker } from '../../src/device/deviceServices';

const store = createStore('revisit', 'values');

export const indexedDbStorage: Storage = {
  get: async (key) => (await get<string>(key, store)) ?? null,
  async getMany(requestedKeys) {
    const values = await getMany<string | undefined>([...requestedKeys], store);
    return values.map((value) => value ?? null);
  },
  getAllKeys: () => keys<string>(store),
  set: (key, value) => set(key, value, store),
  setMany: (entries) =>
    setMany(
      entries.map(([key, value]) => [key, value]),
      store,
    ),
  remove: (removedKeys) => delMany([...removedKeys], store),
};

// Like the phone's marker file, this is outside the store whose loss it detects.
const MARKER_KEY = 'storageMarker';

export const storageMarker: StorageMarker = {
  exists: async () => localStorage.getItem(MARKER_KEY) !== null,
  create: async () => localStorage.setItem(MARKER_KEY, ''),
};

/** Leaves the state of a fresh install. */
export async function eraseStorage(): Promise<void> {
  await clear(store);
  localStorage.removeItem(MARKER_KEY);
}
