import {
  createNote,
  createNoteDraft,
  createNoteFields,
  createPatient,
  createPatientDraft,
  createPatientFields,
  generateId,
} from '../../test/factories';
import {
  getStoredKeys,
  openSeededStores,
  openTestStores,
  restartStores,
} from '../../test/testStores';

const patient = createPatient();
const patientId = patient.id;
let stores;

beforeEach(async () => {
  stores = await openSeededStores({ patients: [patient], notes: [createNote({ patientId })] });
});

test('a fresh install is ready', async () => {
  const { database } = await openTestStores();

  expect(database.status.getSnapshot()).toBe('ready');
});

test('a fresh install writes nothing', async () => {
  const { storage, storageMarker } = await openTestStores();

  expect([storage.values.size, storageMarker.isCreated]).toEqual([0, false]);
});

test('launch reads no notes, even with a note draft', async () => {
  stores.draftStore.putDraft(createNoteDraft({ patientId }));
  await stores.draftStore.flush();

  const { storage } = await restartStores(stores);

  expect(storage.operations.flatMap(({ key }) => key?.split('/')[0] ?? [])).toEqual([
    'manifest',
    'settings',
    'preferences',
    'drafts',
    'patients',
  ]);
});

test('launch leaves a chunk that the manifest does not list', async () => {
  stores.storage.values.set('notes/1/unlisted/0', '[]');

  expect((await restartStores(stores)).storage.values.get('notes/1/unlisted/0')).toBe('[]');
});

test('launch resolves as damaged when every storage operation fails', async () => {
  stores.storage.stopAfter(0);

  expect((await openTestStores(stores)).database.status.getSnapshot()).toBe('damaged');
});

test.each([
  ['whose patient is gone', createNoteDraft({ patientId: generateId() })],
  ['of a new patient who was saved', createPatientDraft({ patientId })],
])('launch removes a stored draft %s', async (_name, draft) => {
  await stores.database.commit((transaction) => transaction.writePartition('drafts/0', [draft]));

  expect(getStoredKeys((await restartStores(stores)).storage, 'drafts/')).toEqual([]);
});

describe('a late draft is ignored', () => {
  const newId = generateId();

  test.each([
    [
      'after its new patient was saved',
      () => stores.recordStore.addPatient(newId, createPatientFields()),
      createPatientDraft({ patientId: newId }),
    ],
    [
      'after its new note was saved',
      () => stores.recordStore.saveNote(createNoteFields({ id: newId, patientId })),
      createNoteDraft({ recordId: newId, patientId }),
    ],
    [
      'after its patient was deleted',
      () => stores.recordStore.deletePatient(patientId),
      createNoteDraft({ patientId }),
    ],
  ])('%s', async (_name, change, draft) => {
    await change();

    stores.draftStore.putDraft(draft);

    expect(stores.draftStore.drafts.getSnapshot()).toEqual([]);
  });
});
