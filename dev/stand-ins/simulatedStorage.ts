import type { Storage } from '../../src/device/deviceServices';
import { indexedDbStorage } from './indexedDbStorage';
import { getSimulation, isAppRunning } from './simulation';
import { sleep } from './sleep';

let remainingCallCount = Infinity;

/** Lets `allowedCallCount` more calls run. Later calls never settle, until the page loads again. */
export function suspendStorage(allowedCallCount: number): void {
  remainingCallCount = allowedCallCount;
}

async function runCall<Result>(call: () => Promise<Result>): Promise<Result> {
  const isSuspended = remainingCallCount-- <= 0;
  const { storageDelay } = getSimulation();
  if (storageDelay > 0) await sleep(storageDelay);
  // A killed process makes no further call, and handles no error either.
  return isAppRunning.getSnapshot() && !isSuspended ? call() : new Promise(() => {});
}

function runRead<Result>(read: () => Promise<Result>): Promise<Result> {
  return runCall(() => {
    if (getSimulation().rejectsReads) throw new Error('Read rejected: rejectsReads is true');
    return read();
  });
}

function runWrite(write: () => Promise<void>): Promise<void> {
  return runCall(async () => {
    if (getSimulation().rejectsWrites) throw new Error('Write rejected: rejectsWrites is true');
    await write();
  });
}

/** IndexedDB with the delay, failures and process kill that the controls select. */
export const simulatedStorage: Storage = {
  get: (key) => runRead(() => indexedDbStorage.get(key)),
  getMany: (keys) => runRead(() => indexedDbStorage.getMany(keys)),
  getAllKeys: () => runRead(() => indexedDbStorage.getAllKeys()),
  set: (key, value) => runWrite(() => indexedDbStorage.set(key, value)),
  setMany: (entries) => runWrite(() => indexedDbStorage.setMany(entries)),
  remove: (keys) => runCall(() => indexedDbStorage.remove(keys)),
};
