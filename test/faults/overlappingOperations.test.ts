import { importBackup } from '../../src/backup/importBackup';
import { readRecordSet } from '../../src/records/recordSet';
import { yieldToEventLoop } from '../../src/utilities/progress';
import { createNote, createNoteDraft, createNoteFields, createPatient } from '../factories';
import { createPatientInSamePartitions } from '../partitionCollision';
import {
  getStoredText,
  openSeededStores,
  readRecords,
  restartStores,
  sortRecordsById,
} from '../testStores';

const patient = createPatient();
const patientId = patient.id;
const samePartitionPatient = createPatientInSamePartitions(patient);
const patients = [patient, samePartitionPatient, createPatient(), createPatient()];
const notes = patients.map(({ id }) => createNote({ patientId: id }));
const newNote = createNoteFields({ patientId, text: 'Saved meanwhile' });
const importedNote = createNote({ patientId, text: 'Imported' });

const records = { patients, notes };

const readStoredTexts = async (stores) =>
  (await readRecords(await restartStores(stores))).notes.map(({ text }) => text);

/** Runs `action` once for each of its storage operations, starting `interruption` during that one. */
async function overlapAtEachOperation(action, interruption) {
  const referenceStores = await openSeededStores(records);
  await action(referenceStores);

  const runs = [];
  for (const interruptedIndex of referenceStores.storage.operations.keys()) {
    const stores = await openSeededStores(records);
    let operationIndex = 0;
    let pendingInterruption;
    stores.storage.onOperation = () => {
      if (operationIndex++ === interruptedIndex) pendingInterruption = interruption(stores);
    };
    const result = await action(stores);
    await pendingInterruption;
    runs.push({ stores, result });
  }
  expect(runs.length).toBeGreaterThan(1);
  return runs;
}

const saveNewNote = ({ recordStore }) => recordStore.saveNote(newNote);

test('an export does not contain a save that started during it', async () => {
  const runs = await overlapAtEachOperation(
    ({ recordStore }) => recordStore.readAll((source) => readRecordSet(source, yieldToEventLoop)),
    saveNewNote,
  );

  for (const { stores, result } of runs) {
    expect(sortRecordsById(result)).toEqual(records);
    expect(await readStoredTexts(stores)).toContain('Saved meanwhile');
  }
});

test.each(['merge', 'replace'])('a save during a %s import is stored after it', async (mode) => {
  const backup = { patients: [patient], notes: [importedNote] };

  const runs = await overlapAtEachOperation(
    ({ recordStore }) => importBackup(recordStore, backup, mode, yieldToEventLoop),
    saveNewNote,
  );

  for (const { stores } of runs) {
    expect((await readStoredTexts(stores)).slice(-2)).toEqual(['Saved meanwhile', 'Imported']);
  }
});

test('two overlapping saves to one partition are both stored', async () => {
  const neighborNote = createNoteFields({ patientId: samePartitionPatient.id, text: 'Neighbor' });

  const runs = await overlapAtEachOperation(saveNewNote, ({ recordStore }) =>
    recordStore.saveNote(neighborNote),
  );

  for (const { stores } of runs) {
    expect((await readStoredTexts(stores)).slice(-2)).toEqual(['Saved meanwhile', 'Neighbor']);
  }
});

test('notes that load during a save include the saved note', async () => {
  const runs = await overlapAtEachOperation(saveNewNote, ({ recordStore }) =>
    recordStore.loadNotes(patientId),
  );

  for (const { stores } of runs) {
    expect(stores.recordStore.loadedNotes.getSnapshot().get(patientId)).toHaveLength(2);
  }
});

test('the writes of a lock during a save keep the note and leave no draft', async () => {
  const runs = await overlapAtEachOperation(saveNewNote, ({ draftStore, settingsStore }) => {
    draftStore.putDraft(createNoteDraft({ patientId, recordId: newNote.id }));
    return Promise.all([
      draftStore.flush(),
      settingsStore.settings.update({ lastBackgroundAt: 5 }),
    ]);
  });

  for (const { stores } of runs) {
    const { draftStore, settingsStore } = await restartStores(stores);
    expect(await readStoredTexts(stores)).toContain('Saved meanwhile');
    expect(draftStore.drafts.getSnapshot()).toEqual([]);
    expect(settingsStore.settings.getSnapshot().lastBackgroundAt).toBe(5);
  }
});

test('a draft written during the delete of its patient is not stored', async () => {
  const runs = await overlapAtEachOperation(
    ({ recordStore }) => recordStore.deletePatient(patientId),
    ({ draftStore }) => {
      draftStore.putDraft(createNoteDraft({ patientId }));
      return draftStore.flush();
    },
  );

  for (const { stores } of runs) expect(getStoredText(stores.storage)).not.toContain(patientId);
});

test("a draft written during another patient's delete is stored", async () => {
  const draft = createNoteDraft({ patientId: samePartitionPatient.id });

  const runs = await overlapAtEachOperation(
    ({ recordStore }) => recordStore.deletePatient(patientId),
    ({ draftStore }) => {
      draftStore.putDraft(draft);
      return draftStore.flush();
    },
  );

  for (const { stores } of runs) {
    expect((await restartStores(stores)).draftStore.drafts.getSnapshot()).toEqual([draft]);
  }
});
