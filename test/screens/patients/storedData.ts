import type { FakeDeviceServices } from '../../fakes/fakeDeviceServices';
import { openTestStores, readRecords } from '../../testStores';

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

/** Makes every write wait until the returned function is called. */
export function suspendWrites({ storage }: FakeDeviceServices): () => void {
  const writeValue = storage.set.bind(storage);
  let resumeWrites = () => {};
  const suspension = new Promise<void>((resolve) => {
    resumeWrites = resolve;
  });
  storage.set = (key, value) => suspension.then(() => writeValue(key, value));
  return resumeWrites;
}
