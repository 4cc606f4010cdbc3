import {
  createNote,
  createNoteDraft,
  createNoteFields,
  createPatient,
  createPatientFields,
  generateId,
} from '../../test/factories';
import { FakeIosStorage } from '../../test/fakes/fakeIosStorage';
import {
  getEntry,
  getStoredKeys,
  openSeededStores,
  openTestStores,
  readRecords,
  restartStores,
} from '../../test/testStores';
import { importBackup } from '../backup/importBackup';
import { getNotePartitionName, getPatientPartitionName } from '../records/partitions';

const patient = createPatient({ name: 'Bell' });
const patientId = patient.id;
const otherPatient = createPatient({ name: 'Cole' });
const note = createNote({ patientId });
const records = { patients: [patient, otherPatient], notes: [note] };
let stores;

beforeEach(async () => {
  stores = await openSeededStores(records);
});

async function restartWithout(keyPrefix) {
  getStoredKeys(stores.storage, keyPrefix).forEach((key) => stores.storage.values.delete(key));
  stores = await restartStores(stores);
}

async function keepReadableRecords({ recovery } = stores) {
  await recovery.keepRecords(await recovery.findReadableRecords());
}

async function storeDraft(draft) {
  stores.draftStore.putDraft(draft);
  await stores.draftStore.flush();
}

test('keeping the records ends the block on writes', async () => {
  await restartWithout('manifest');
  await keepReadableRecords();

  await stores.recordStore.addPatient(generateId(), createPatientFields());

  expect((await readRecords(await restartStores(stores))).patients).toHaveLength(3);
});

test('a patient whose notes were lost has no last visit', async () => {
  await restartWithout('notes/');

  await keepReadableRecords();

  expect(getEntry(stores, patientId)).toMatchObject({ lastVisitDate: null, noteCount: 0 });
});

test('a draft that edits a lost note becomes the draft of a new note', async () => {
  await storeDraft(createNoteDraft({ patientId, recordId: note.id, isNewRecord: false }));
  await restartWithout('notes/');

  await keepReadableRecords();

  expect(stores.draftStore.drafts.getSnapshot()).toMatchObject([{ isNewRecord: true }]);
});

describe('notes whose patient was lost', () => {
  beforeEach(async () => {
    await restartWithout(`${getPatientPartitionName(patientId)}/`);
    await keepReadableRecords();
    stores = await restartStores(stores);
  });

  const mergePatient = (importedPatient) =>
    importBackup(stores.recordStore, { patients: [importedPatient], notes: [] }, 'merge');

  test('are kept through a Merge of other patients', async () => {
    await mergePatient(createPatient());

    expect((await readRecords(stores)).notes).toEqual([note]);
  });

  test('are reunited with the patient by a Merge', async () => {
    await mergePatient(patient);

    await stores.recordStore.loadNotes(patientId);
    expect(stores.recordStore.loadedNotes.getSnapshot().get(patientId)).toEqual([note]);
    expect(getEntry(stores, patientId).noteCount).toBe(1);
  });
});

describe('without a manifest, and with older chunks still stored', () => {
  beforeEach(() => {
    stores.storage.shouldFail = ({ type }) => type === 'remove';
  });

  test('the newest version of each record wins', async () => {
    await stores.recordStore.editPatient(patientId, { name: 'Belle' });
    await stores.recordStore.saveNote(createNoteFields({ ...note, text: 'Edited' }));
    await restartWithout('manifest');

    await keepReadableRecords();

    expect(await readRecords(stores)).toMatchObject({
      patients: [{ name: 'Belle' }, { name: 'Cole' }],
      notes: [{ text: 'Edited' }],
    });
  });

  test('the newest version of each draft wins', async () => {
    const draft = createNoteDraft({ patientId });
    await storeDraft(draft);
    await storeDraft({ ...draft, editedAt: 1 });
    await restartWithout('manifest');

    await keepReadableRecords();

    expect(stores.draftStore.drafts.getSnapshot()).toEqual([{ ...draft, editedAt: 1 }]);
  });

  test('the draft of a saved note does not return', async () => {
    const draft = createNoteDraft({ patientId });
    await storeDraft(draft);
    await stores.recordStore.saveNote(createNoteFields({ id: draft.recordId, patientId }));
    await restartWithout('manifest');

    await keepReadableRecords();

    expect(stores.draftStore.drafts.getSnapshot()).toEqual([]);
  });
});

describe('settings', () => {
  const readStoredSettings = async () =>
    (await restartStores(stores)).settingsStore.settings.getSnapshot();

  test('lost settings are reset with the lock on', async () => {
    await restartWithout('settings');

    await keepReadableRecords();

    expect((await readStoredSettings()).appLockEnabled).toBe(true);
  });

  test('readable settings are kept', async () => {
    await stores.settingsStore.settings.update({ disclaimerAccepted: true });
    await restartWithout('manifest');

    await keepReadableRecords();

    expect(await readStoredSettings()).toMatchObject({
      appLockEnabled: false,
      disclaimerAccepted: true,
    });
  });
});

describe('damage after launch', () => {
  async function loseAllValues() {
    stores.storage.values.clear();
    await expect(stores.recordStore.loadNotes(patientId)).rejects.toThrow();
  }

  test('keeps the patients that are in memory', async () => {
    await loseAllValues();

    await keepReadableRecords();

    expect((await readRecords(await restartStores(stores))).patients).toEqual(records.patients);
  });

  test('keeps the notes that are in memory', async () => {
    await stores.recordStore.loadNotes(patientId);
    await loseAllValues();

    await keepReadableRecords();

    expect((await readRecords(await restartStores(stores))).notes).toEqual([note]);
  });

  test('keeps a draft that could not be written', async () => {
    const draft = createNoteDraft({ patientId });
    await loseAllValues();
    await storeDraft(draft);

    await keepReadableRecords();

    expect((await restartStores(stores)).draftStore.drafts.getSnapshot()).toEqual([draft]);
  });

  test('does not apply a Replace all that failed on iOS', async () => {
    const otherNote = createNote({ patientId: otherPatient.id });
    stores = await openSeededStores({ ...records, notes: [note, otherNote] }, new FakeIosStorage());
    const { storage, recordStore, recovery } = stores;
    storage.shouldFail = ({ type, key }) => type === 'write' && key === 'manifest';
    await expect(recordStore.replaceAll({ patients: [], notes: [] })).rejects.toThrow();
    storage.failNextRead(getStoredKeys(storage, `${getNotePartitionName(patientId)}/`)[0]);
    await expect(recordStore.loadNotes(patientId)).rejects.toThrow();

    expect((await recovery.findReadableRecords()).notes).toEqual([otherNote]);
  });
});

test('a recovery stopped after each storage operation loses no readable record', async () => {
  await restartWithout('manifest');
  const launchStores = () => openTestStores({ storage: stores.storage.restart() });
  const referenceStores = await launchStores();
  await keepReadableRecords(referenceStores);

  for (const operationCount of referenceStores.storage.operations.keys()) {
    const stoppedStores = await launchStores();
    const readableRecords = await stoppedStores.recovery.findReadableRecords();
    stoppedStores.storage.stopAfter(operationCount);
    await Promise.allSettled([stoppedStores.recovery.keepRecords(readableRecords)]);

    const restartedStores = await restartStores(stoppedStores);
    if (restartedStores.database.status.getSnapshot() === 'damaged') {
      await keepReadableRecords(restartedStores);
    }
    expect(await readRecords(restartedStores)).toEqual(records);
  }
});
