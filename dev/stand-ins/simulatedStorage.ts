import type { Storage } from '../../src/device/deviceServices';
import { indexedDbStorage } from './indexedDbStorage';
import { getSimulation, isAppRunning } from './simulation';
import { sleep } from './sleep';

async function runCall<Result>(call: () => Promise<Result>): Promise<Result> {
  const { storageDelay } = getSimulation();
  if (storageDelay > 0) await sleep(storageDelay);
  // A killed process makes no further call, and handles no error either.
  return isAppRunning.getSnapshot() ? call() : new Promise(() => {});
}

function runWrite(write: () => Promise<void>): Promise<void> {
  return runCall(async () => {
    if (getSimulation().rejectsWrites) throw new Error('Write rejected: rejectsWrites is true');
    await write();
  });
}

/** IndexedDB with the delay, write failures and process kill that the controls select. */
export const simulatedStorage: Storage = {
  get: (key) => runCall(() => indexedDbStorage.get(key)),
  getMany: (keys) => runCall(() => indexedDbStorage.getMany(keys)),
  getAllKeys: () => runCall(() => indexedDbStorage.getAllKeys()),
  set: (key, value) => runWrite(() => indexedDbStorage.set(key, value)),
  setMany: (entries) => runWrite(() => indexedDbStorage.setMany(entries)),
  remove: (keys) => runCall(() => indexedDbStorage.remove(keys)),
};
