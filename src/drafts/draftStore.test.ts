import {
  createNote,
  createNoteDraft,
  createNoteFields,
  createPatient,
  createPatientDraft,
  createPatientFields,
  generateId,
} from '../../test/factories';
import { openSeededStores, restartStores } from '../../test/testStores';

const patient = createPatient();
const patientId = patient.id;
const note = createNote({ patientId });
const draft = createNoteDraft({ patientId });
let stores;
let draftStore;
let recordStore;

beforeEach(async () => {
  jest.useFakeTimers();
  stores = await openSeededStores({ patients: [patient], notes: [note] });
  ({ draftStore, recordStore } = stores);
});

afterEach(() => jest.useRealTimers());

const readStoredDrafts = async () => (await restartStores(stores)).draftStore.drafts.getSnapshot();

async function storeDraft(storedDraft) {
  draftStore.putDraft(storedDraft);
  await draftStore.flush();
}

describe('writing', () => {
  test('a draft is stored 500 ms after the first keystroke, while typing continues', async () => {
    draftStore.putDraft(draft);
    await jest.advanceTimersByTimeAsync(400);
    draftStore.putDraft({ ...draft, values: { text: 'More text' } });
    await jest.advanceTimersByTimeAsync(100);

    expect(await readStoredDrafts()).toEqual([{ ...draft, values: { text: 'More text' } }]);
  });

  test('flush stores a draft at once', async () => {
    await storeDraft(draft);

    expect(await readStoredDrafts()).toEqual([draft]);
  });

  test('flush without changes writes nothing', async () => {
    await draftStore.flush();

    expect(stores.storage.operations).toEqual([]);
  });

  test('the most recently edited draft comes first', () => {
    const otherDraft = createNoteDraft({ patientId });

    [draft, otherDraft, draft].forEach(draftStore.putDraft);

    expect(draftStore.drafts.getSnapshot()).toEqual([draft, otherDraft]);
  });

  test('text typed during a write is stored by the next one', async () => {
    stores.storage.onOperation = ({ key }) => {
      if (key === 'manifest') draftStore.putDraft({ ...draft, values: { text: 'More text' } });
    };
    await storeDraft(draft);
    stores.storage.onOperation = () => {};

    await draftStore.flush();

    expect(await readStoredDrafts()).toEqual([{ ...draft, values: { text: 'More text' } }]);
  });

  test('a draft does not change dataVersion', async () => {
    const { dataVersion } = recordStore.index.getSnapshot();

    await storeDraft(draft);

    const restarted = await restartStores(stores);
    expect(restarted.recordStore.index.getSnapshot().dataVersion).toBe(dataVersion);
  });
});

describe('after a failed write', () => {
  beforeEach(async () => {
    stores.storage.rejectsWrites = true;
    await storeDraft(draft);
    stores.storage.rejectsWrites = false;
  });

  test('the draft stays in memory', () => {
    expect(draftStore.drafts.getSnapshot()).toEqual([draft]);
  });

  test('the write status is failed', () => {
    expect(draftStore.writeStatus.getSnapshot()).toBe('failed');
  });

  test('the next flush stores the draft', async () => {
    await draftStore.flush();

    expect(await readStoredDrafts()).toEqual([draft]);
  });

  test('saving the record clears the failed status', async () => {
    await recordStore.saveNote(createNoteFields({ id: draft.recordId, patientId }));

    expect(draftStore.writeStatus.getSnapshot()).toBe('written');
  });
});

describe('removal', () => {
  const newPatientDraft = createPatientDraft({ patientId: generateId() });
  const patientDraft = createPatientDraft({ patientId, isNewRecord: false });
  const editedNoteDraft = createNoteDraft({ patientId, recordId: note.id, isNewRecord: false });
  const saveDraftNote = () =>
    recordStore.saveNote(createNoteFields({ id: draft.recordId, patientId }));

  test.each([
    ['discarding', draft, () => draftStore.discardDraft(draft.recordId)],
    ['saving the note', draft, saveDraftNote],
    ['deleting the note', editedNoteDraft, () => recordStore.deleteNote(patientId, note.id)],
    [
      'adding the patient',
      newPatientDraft,
      () => recordStore.addPatient(newPatientDraft.recordId, createPatientFields()),
    ],
    ['saving the patient unchanged', patientDraft, () => recordStore.editPatient(patientId, {})],
    ['deleting the patient', draft, () => recordStore.deletePatient(patientId)],
    ['Replace all', draft, () => recordStore.replaceAll({ patients: [patient], notes: [] })],
  ])('%s removes the draft from memory and storage', async (_name, storedDraft, change) => {
    await storeDraft(storedDraft);

    await change();

    expect(draftStore.drafts.getSnapshot()).toEqual([]);
    expect(await readStoredDrafts()).toEqual([]);
  });

  test.each([
    [
      'a quick action',
      patientDraft,
      () => recordStore.setFollowUp(patientId, { status: 'completed' }),
    ],
    ['editing the patient', draft, () => recordStore.editPatient(patientId, { name: 'Bell' })],
    ['saving another note', editedNoteDraft, saveDraftNote],
  ])('%s keeps the draft', async (_name, storedDraft, change) => {
    await storeDraft(storedDraft);

    await change();

    expect(await readStoredDrafts()).toEqual([storedDraft]);
  });

  test('a failed save keeps the draft', async () => {
    await storeDraft(draft);
    stores.storage.shouldFail = ({ key }) => key === 'manifest';

    await expect(saveDraftNote()).rejects.toThrow();

    expect(draftStore.drafts.getSnapshot()).toEqual([draft]);
    expect(await readStoredDrafts()).toEqual([draft]);
  });
});
