import { findEntry } from '../src/records/patientIndex';
import { readRecordSet, type RecordSet } from '../src/records/recordSet';
import { openStores, type Stores } from '../src/shell/openStores';
import { generateId } from './factories';
import { FakeClock } from './fakes/fakeClock';
import { FakeStorage, FakeStorageMarker } from './fakes/fakeStorage';

export interface TestStores extends Stores {
  storage: FakeStorage;
  storageMarker: FakeStorageMarker;
  clock: FakeClock;
}

/** Launches the data layer on fakes, by default as a fresh install. */
export async function openTestStores({
  storage = new FakeStorage(),
  storageMarker = new FakeStorageMarker(),
  clock = new FakeClock(),
} = {}): Promise<TestStores> {
  const stores = await openStores({ storage, storageMarker, clock, generateId });
  return { ...stores, storage, storageMarker, clock };
}

/** Launches a new process on what `stores` has left in storage. */
export function restartStores({ storage, storageMarker, clock }: TestStores) {
  return openTestStores({ storage: storage.restart(), storageMarker, clock });
}

/** Launches on storage that holds `patients` and `notes`, with an empty operation log. */
export async function openSeededStores(
  { patients = [], notes = [] }: Partial<RecordSet>,
  storage = new FakeStorage(),
) {
  const seedingStores = await openTestStores({ storage });
  await seedingStores.recordStore.replaceAll({ patients, notes });
  const stores = await restartStores(seedingStores);
  stores.storage.operations.length = 0;
  return stores;
}

export function sortRecordsById({ patients, notes }: RecordSet): RecordSet {
  const sortById = <Item extends { id: string }>(items: readonly Item[]) =>
    [...items].sort((item, otherItem) => (item.id < otherItem.id ? -1 : 1));
  return { patients: sortById(patients), notes: sortById(notes) };
}

/** Returns every record, sorted by id. */
export async function readRecords({ recordStore }: Stores) {
  return sortRecordsById(await recordStore.readAll((source) => readRecordSet(source)));
}

export function getEntry({ recordStore }: Stores, patientId: string) {
  return findEntry(recordStore.index.getSnapshot(), patientId);
}

export function getPatient(stores: Stores, patientId: string) {
  return getEntry(stores, patientId)?.patient;
}

export function getStoredText(storage: FakeStorage) {
  return [...storage.values.values()].join('');
}

export function getStoredKeys(storage: FakeStorage, prefix: string) {
  return [...storage.values.keys()].filter((key) => key.startsWith(prefix));
}
