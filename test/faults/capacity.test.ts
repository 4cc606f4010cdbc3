import { createNote, createNoteFields, createPatient } from '../factories';
import { openSeededStores, readRecords, restartStores } from '../testStores';

function createRecords(patientCount, text) {
  const patients = Array.from({ length: patientCount }, () => createPatient());
  const notes = Array.from({ length: 7000 }, (_, index) =>
    createNote({ patientId: patients[index % patientCount].id, text }),
  );
  return { patients, notes };
}

test.each([
  ['ASCII', 600, 'a'],
  ['ASCII', 1, 'a'],
  ['three-byte', 1, '患'],
  ['four-byte', 1, '😀'],
])(
  "7,000 notes of 600 %s characters for %i patients survive a restart under Android's read limit",
  async (_name, patientCount, character) => {
    const records = createRecords(patientCount, character.repeat(600));

    const stores = await openSeededStores(records);

    expect(await readRecords(stores)).toEqual(records);
  },
);

test('a note with an unpaired surrogate and control characters is stored unchanged', async () => {
  const patient = createPatient();
  const stores = await openSeededStores({ patients: [patient] });
  const text = '\uFEFF\uD83D \u0000\r\n\u2028"\\';

  await stores.recordStore.saveNote(createNoteFields({ patientId: patient.id, text }));

  expect((await readRecords(await restartStores(stores))).notes[0].text).toBe(text);
});

describe('among 600 patients with notes', () => {
  const records = createRecords(600, 'Stable.');
  const patientId = records.patients[0].id;

  async function countTouchedPartitions(action) {
    const { recordStore, storage } = await openSeededStores(records);
    await action(recordStore);
    const names = new Set(storage.operations.map(({ key }) => key?.split('/', 2).join('/')));
    const countTable = (prefix) => [...names].filter((name) => name?.startsWith(prefix)).length;
    return { notes: countTable('notes/'), patients: countTable('patients/') };
  }

  test('opening a patient touches one notes partition', async () => {
    const counts = await countTouchedPartitions((recordStore) => recordStore.loadNotes(patientId));

    expect(counts).toEqual({ notes: 1, patients: 0 });
  });

  test('saving a note with a date touches one partition of each table', async () => {
    const counts = await countTouchedPartitions((recordStore) =>
      recordStore.saveNote(createNoteFields({ patientId }), { nextFollowUp: '2027-02-01' }),
    );

    expect(counts).toEqual({ notes: 1, patients: 1 });
  });

  test('editing a patient touches no notes', async () => {
    const counts = await countTouchedPartitions((recordStore) =>
      recordStore.editPatient(patientId, { name: 'Bell' }),
    );

    expect(counts).toEqual({ notes: 0, patients: 1 });
  });
});
