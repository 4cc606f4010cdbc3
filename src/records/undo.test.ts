import { createNoteFields, createPatient } from '../../test/factories';
import { createPatientInSamePartitions } from '../../test/partitionCollision';
import { getPatient, openSeededStores, readRecords } from '../../test/testStores';

const DUE_DATE = '2027-01-12';

const patient = createPatient({ nextFollowUp: DUE_DATE });
const otherPatient = createPatientInSamePartitions(patient, { nextFollowUp: DUE_DATE });
let stores;
let recordStore;

beforeEach(async () => {
  stores = await openSeededStores({ patients: [patient, otherPatient] });
  recordStore = stores.recordStore;
});

const getDates = () => [patient, otherPatient].map(({ id }) => getPatient(stores, id).nextFollowUp);

test.each([
  ['a completion', { status: 'completed' }],
  ['a changed date', { nextFollowUp: '2027-02-01' }],
  ['a cleared date', { nextFollowUp: null }],
])('undoing %s restores the patient with a newer updatedAt', async (_name, followUp) => {
  await recordStore.undo(await recordStore.setFollowUp(patient.id, followUp));

  expect(getPatient(stores, patient.id)).toEqual({
    ...patient,
    updatedAt: '2027-01-12T10:00:00.001Z',
  });
});

test('undoing a reopening restores the original completedAt', async () => {
  await recordStore.setFollowUp(patient.id, { status: 'completed' });
  stores.clock.advance(60_000);

  await recordStore.undo(await recordStore.setFollowUp(patient.id, { status: 'active' }));

  expect(getPatient(stores, patient.id).completedAt).toBe('2027-01-12T10:00:00.000Z');
});

test('undo keeps later edits of other fields', async () => {
  const changes = await recordStore.setFollowUp(patient.id, { status: 'completed' });
  await recordStore.editPatient(patient.id, { name: 'Bell', nextFollowUp: '2027-03-01' });

  await recordStore.undo(changes);

  expect(getPatient(stores, patient.id)).toMatchObject({
    status: 'active',
    name: 'Bell',
    nextFollowUp: '2027-03-01',
  });
});

test('undo does not revert a newer completion', async () => {
  const changes = await recordStore.setFollowUp(patient.id, { status: 'completed' });
  await recordStore.setFollowUp(patient.id, { status: 'active' });
  await recordStore.setFollowUp(patient.id, { status: 'completed' });

  await recordStore.undo(changes);

  expect(getPatient(stores, patient.id).status).toBe('completed');
});

test('undo does not restore a deleted patient', async () => {
  const changes = await recordStore.setFollowUp(patient.id, { status: 'completed' });
  await recordStore.deletePatient(patient.id);

  await recordStore.undo(changes);

  expect(getPatient(stores, patient.id)).toBeUndefined();
});

describe('a moved day', () => {
  let changes;

  beforeEach(async () => {
    changes = await recordStore.rescheduleDay(DUE_DATE, '2027-01-19');
  });

  test('undo moves every patient back', async () => {
    await recordStore.undo(changes);

    expect(getDates()).toEqual([DUE_DATE, DUE_DATE]);
  });

  test('undo keeps a newer date', async () => {
    await recordStore.setFollowUp(patient.id, { nextFollowUp: '2027-03-01' });

    await recordStore.undo(changes);

    expect(getDates()).toEqual(['2027-03-01', DUE_DATE]);
  });

  test('undo counts only the patients that it reverted', async () => {
    await recordStore.deletePatient(patient.id);

    expect(await recordStore.undo(changes)).toBe(1);
  });
});

describe('a missed visit', () => {
  const createMissedNote = ({ id }) => createNoteFields({ patientId: id, text: 'Did not attend.' });
  const rebook = (note) => recordStore.rebookMissedVisit(note, { nextFollowUp: '2027-01-19' });
  const readTexts = async () => (await readRecords(stores)).notes.map(({ text }) => text);

  test('rebooking adds the note and sets the date', async () => {
    await rebook(createMissedNote(patient));

    expect(await readTexts()).toEqual(['Did not attend.']);
    expect(getDates()).toEqual(['2027-01-19', DUE_DATE]);
  });

  test('undo removes the note', async () => {
    await recordStore.undo(await rebook(createMissedNote(patient)));

    expect(await readTexts()).toEqual([]);
  });

  test('undo keeps a note that was edited since', async () => {
    const note = createMissedNote(patient);
    const changes = await rebook(note);
    await recordStore.saveNote({ ...note, text: 'Did not attend. In hospital.' });

    await recordStore.undo(changes);

    expect(await readTexts()).toEqual(['Did not attend. In hospital.']);
  });

  test('one undo removes the notes of two patients in the same partition', async () => {
    const changes = await rebook(createMissedNote(patient));
    const otherChanges = await rebook(createMissedNote(otherPatient));

    await recordStore.undo([...changes, ...otherChanges]);

    expect(await readTexts()).toEqual([]);
  });
});
