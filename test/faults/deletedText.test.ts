import {
  createNote,
  createNoteDraft,
  createNoteFields,
  createPatient,
  createPatientDraft,
} from '../factories';
import { createPatientInSamePartitions } from '../partitionCollision';
import { getStoredText, openSeededStores, restartStores } from '../testStores';
import { PLATFORMS } from './platforms';

const patient = createPatient({ name: 'SECRET name', clinicalSummary: 'SECRET summary' });
const patientId = patient.id;
const samePartitionPatient = createPatientInSamePartitions(patient);
const notes = [
  createNote({ patientId, text: 'SECRET note' }),
  createNote({ patientId: samePartitionPatient.id }),
];

describe.each(PLATFORMS)('on %s', (_platform, Storage) => {
  let stores;

  beforeEach(async () => {
    stores = await openSeededStores(
      { patients: [patient, samePartitionPatient], notes },
      new Storage(),
    );
    const { draftStore, recordStore } = stores;
    await recordStore.editPatient(patientId, { diagnosis: 'SECRET diagnosis' });
    draftStore.putDraft(createNoteDraft({ patientId, values: { text: 'SECRET draft' } }));
    await draftStore.flush();
  });

  test('no stored value contains the text of a deleted patient', async () => {
    await stores.recordStore.deletePatient(patientId);

    expect(getStoredText(stores.storage)).not.toContain('SECRET');
  });

  test('no draft or loaded note contains the text of a deleted patient', async () => {
    const { draftStore, recordStore } = stores;
    await recordStore.loadNotes(patientId);
    draftStore.putDraft(
      createPatientDraft({ patientId, isNewRecord: false, values: { name: 'SECRET edit' } }),
    );

    await recordStore.deletePatient(patientId);

    expect(draftStore.drafts.getSnapshot()).toEqual([]);
    expect(recordStore.loadedNotes.getSnapshot().get(patientId)).toEqual([]);
    await draftStore.flush();
  });

  test('a delete also removes the text that a failed save left behind', async () => {
    stores.storage.shouldFail = ({ key }) => key === 'manifest';
    const failedNote = createNoteFields({ patientId, text: 'SECRET failed note' });
    await expect(stores.recordStore.saveNote(failedNote)).rejects.toThrow();
    stores.storage.shouldFail = () => false;

    await stores.recordStore.deletePatient(patientId);

    expect(getStoredText(stores.storage)).not.toContain('SECRET');
  });

  test('the next commit removes the text that an interrupted delete left behind', async () => {
    stores.storage.shouldFail = ({ type }) => type === 'list';
    await stores.recordStore.deletePatient(patientId);
    const { recordStore, storage } = await restartStores(stores);

    await recordStore.editPatient(samePartitionPatient.id, { name: 'Bell' });

    expect(getStoredText(storage)).not.toContain('SECRET');
  });
});
