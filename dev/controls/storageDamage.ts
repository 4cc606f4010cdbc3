import type { Storage } from '../../src/device/deviceServices';

/** What becomes unreadable. `newerFormat` is a manifest that a later app version wrote. */
export type StorageDamage = 'patients' | 'notes' | 'manifest' | 'settings' | 'newerFormat';

const INVALID_JSON = '{';
const NEWER_MANIFEST = JSON.stringify({ formatVersion: 999 });

/** For `patients` and `notes`, removes one chunk, so that the other records stay readable. */
export async function damageStorage(storage: Storage, damage: StorageDamage): Promise<void> {
  if (damage === 'newerFormat') return storage.set('manifest', NEWER_MANIFEST);
  if (damage === 'manifest' || damage === 'settings') return storage.set(damage, INVALID_JSON);

  const chunkKey = (await storage.getAllKeys()).find((key) => key.startsWith(`${damage}/`));
  // Without a chunk to remove, an unreadable manifest has the same effect: no record is readable.
  return chunkKey ? storage.remove([chunkKey]) : damageStorage(storage, 'manifest');
}
