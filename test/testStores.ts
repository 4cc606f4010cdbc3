import type { Draft } from '../src/drafts/draft';
import type { Patient, PatientFields } from '../src/records/patient';
import { createEntry, sortEntries } from '../src/records/patientEntry';
import { findEntry } from '../src/records/patientIndex';
import { readRecordSet, type RecordSet } from '../src/records/recordSet';
import type { VisitNoteFields } from '../src/records/visitNote';
import { openStores, type Stores } from '../src/shell/openStores';
import { createNote, createPatient, generateId } from './factories';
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

/** Returns one entry for each of `overrides`, in list order. */
export function createEntries(...overrides: Partial<Patient>[]) {
  return sortEntries(
    overrides.map((fields) =>
      createEntry({ patient: createPatient(fields), lastVisitDate: null, noteCount: 0 }),
    ),
  );
}

export function createPatientFields(overrides: Partial<PatientFields> = {}): PatientFields {
  const { id, completedAt, createdAt, updatedAt, ...fields } = createPatient(overrides);
  return fields;
}

export function createNoteFields(
  overrides: Partial<VisitNoteFields> & { patientId: string },
): VisitNoteFields {
  const { createdAt, updatedAt, ...fields } = createNote(overrides);
  return fields;
}

export function createNoteDraft(overrides: Partial<Draft> & { patientId: string }): Draft {
  return {
    kind: 'note',
    recordId: generateId(),
    isNewRecord: true,
    values: { text: 'Unfinished text' },
    editedAt: 0,
    ...overrides,
  };
}

export function createPatientDraft(overrides: Partial<Draft> & { patientId: string }): Draft {
  return createNoteDraft({
    kind: 'patient',
    recordId: overrides.patientId,
    values: { name: 'Unfinished name' },
    ...overrides,
  });
}
