import { act } from 'expo-router/testing-library';

import type { FakeDeviceServices } from '../fakes/fakeDeviceServices';
import { openTestStores, readRecords } from '../testStores';
import { advanceTime } from './userActions';

/** Returns the records that the next launch would find, sorted by id. */
export async function readStoredRecords({ storage }: FakeDeviceServices) {
  return readRecords(await openTestStores({ storage: storage.restart() }));
}

export async function readFirstPatient(device: FakeDeviceServices) {
  return (await readStoredRecords(device)).patients[0];
}

/** Returns the keys of the logged operations of `type` that start with `prefix`. */
export function getAccessedKeys(
  { storage }: FakeDeviceServices,
  type: 'read' | 'write',
  prefix: string,
) {
  return storage.operations
    .filter((operation) => operation.type === type && operation.key?.startsWith(prefix))
    .map((operation) => operation.key);
}

/** Blocks every call of the storage method until the returned function is called. */
export function pauseStorage({ storage }: FakeDeviceServices, methodName: 'get' | 'set') {
  const method = storage[methodName].bind(storage);
  let resolveResumed;
  const resumed = new Promise((resolve) => (resolveResumed = resolve));
  jest.spyOn(storage, methodName).mockImplementation(async (...args) => {
    await resumed;
    return method(...args);
  });

  return async function resumeStorage() {
    await act(async () => resolveResumed());
    await advanceTime();
  };
}
