import { getNotePartitionName, getPatientPartitionName } from '../src/records/partitions';
import { createNoteFields } from './factories';
import { FakeStorage } from './fakes/fakeStorage';
import { getEntry, openTestStores, readRecords, restartStores } from './testStores';
import storedValues from './samples/storage-format-1.json';

// The sample is what installed apps hold. Never regenerate it: add a new one for a new format.

const AMELIE_ID = '3f2b8c1e-7a4d-4e9b-a1c6-5d8e2f0b7c34';
const YAMADA_ID = 'c91d4a70-2e6f-4b38-9d15-8a7b3c6e0f52';

let stores;

beforeEach(async () => {
  stores = await openTestStores({
    storage: new FakeStorage(new Map(Object.entries(storedValues))),
  });
});

test('format 1 opens without a write', () => {
  expect(stores.database.status.getSnapshot()).toBe('ready');
  expect(Object.fromEntries(stores.storage.values)).toEqual(storedValues);
});

test('a patient is found by id, with every field and the note summary', () => {
  expect(getEntry(stores, AMELIE_ID)).toMatchObject({
    patient: {
      id: AMELIE_ID,
      name: 'Amélie Laurent',
      fileNumber: 'F-001',
      birthYear: 1969,
      ageYears: 58,
      sex: 'F',
      diagnosis: 'Hypertension',
      clinicalSummary: 'Line one\nLine two',
      managementPlan: 'Review in 2 weeks',
      status: 'active',
      nextFollowUp: '2027-01-26',
      completedAt: null,
      createdAt: '2027-01-12T10:00:00.000Z',
      updatedAt: '2027-01-12T10:00:00.000Z',
    },
    lastVisitDate: '2027-01-05',
    noteCount: 2,
  });
});

test.each([
  [AMELIE_ID, ['Did not attend.', 'BP 150/95 😀']],
  [YAMADA_ID, ['経過良好']],
])('the notes of patient %s are found by id', async (patientId, expectedTexts) => {
  await stores.recordStore.loadNotes(patientId);

  const notes = stores.recordStore.loadedNotes.getSnapshot().get(patientId);
  expect(notes.map(({ text }) => text)).toEqual(expectedTexts);
});

test('the draft is read', () => {
  expect(stores.draftStore.drafts.getSnapshot()).toMatchObject([
    { kind: 'note', patientId: AMELIE_ID, isNewRecord: true, values: { text: 'Unfinished' } },
  ]);
});

test('the settings and the preferences are read', () => {
  const { settings, preferences } = stores.settingsStore;

  expect(settings.getSnapshot()).toMatchObject({ appLockEnabled: true, disclaimerAccepted: true });
  expect(preferences.getSnapshot()).toMatchObject({ language: 'fr' });
});

test('a save keeps the records of the sample', async () => {
  await stores.recordStore.saveNote(createNoteFields({ patientId: AMELIE_ID }));

  const { patients, notes } = await readRecords(await restartStores(stores));
  expect([patients.length, notes.length]).toEqual([2, 4]);
});

test('a patient id maps to the partitions of format 1', () => {
  const patientId = '7e5a9c20-41bd-4f63-8c07-2d9e6b1a3f40';

  expect(getPatientPartitionName(patientId)).toBe('patients/112');
  expect(getNotePartitionName(patientId)).toBe('notes/240');
});
