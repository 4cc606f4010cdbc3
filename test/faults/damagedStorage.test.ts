import { writeBackup } from '../../src/backup/writeBackup';
import { getNotePartitionName, getPatientPartitionName } from '../../src/records/partitions';
import { toRecordSource } from '../../src/records/recordSet';
import {
  createNote,
  createNoteDraft,
  createPatient,
  createPatientDraft,
  createPatientFields,
  generateId,
} from '../factories';
import { FakeIosStorage } from '../fakes/fakeIosStorage';
import {
  getStoredKeys,
  openSeededStores,
  openTestStores,
  readRecords,
  restartStores,
  sortRecordsById,
} from '../testStores';
import { PLATFORMS } from './platforms';

const patients = [createPatient(), createPatient(), createPatient()];
const notes = [
  ...patients.map(({ id }) => createNote({ patientId: id })),
  // These give the first patient's partition a second chunk.
  ...Array.from({ length: 55 }, () =>
    createNote({ patientId: patients[0].id, text: 'a'.repeat(5000) }),
  ),
];

const DAMAGES = [
  ['removed', (values, key) => values.delete(key)],
  ['emptied', (values, key) => values.set(key, '')],
  ['truncated', (values, key) => values.set(key, values.get(key).slice(0, 40))],
  ['zero-filled', (values, key) => values.set(key, '\0'.repeat(values.get(key).length))],
  ['replaced by other JSON', (values, key) => values.set(key, '[]')],
];

async function createStorage(storage) {
  const stores = await openSeededStores({ patients, notes }, storage);
  stores.draftStore.putDraft(createNoteDraft({ patientId: patients[0].id }));
  await stores.draftStore.flush();
  return stores.storage;
}

/** Launches, reads every note, and attempts each type of write. */
async function launchAndAttemptWrites(storage) {
  const stores = await openTestStores({ storage });
  const { recordStore, settingsStore, draftStore } = stores;
  await Promise.allSettled([readRecords(stores)]);

  draftStore.putDraft(createPatientDraft({ patientId: generateId() }));
  await Promise.allSettled([
    draftStore.flush(),
    recordStore.addPatient(generateId(), createPatientFields()),
    recordStore.replaceAll({ patients: [], notes: [] }),
    settingsStore.settings.update({ lastBackgroundAt: 5 }),
    settingsStore.preferences.update({ language: 'fr' }),
  ]);
  return stores;
}

const getDataKeys = (values) => [...values.keys()].filter((key) => key !== 'indexFlush');

const getWrites = ({ operations }) =>
  operations.filter(({ type }) => type === 'write' || type === 'remove');

function getUndamagedRecords(damagedKey) {
  const isUndamaged = (partitionName) => !damagedKey.startsWith(`${partitionName}/`);
  return {
    patients: patients.filter(({ id }) => isUndamaged(getPatientPartitionName(id))),
    notes: notes.filter(({ patientId }) => isUndamaged(getNotePartitionName(patientId))),
  };
}

describe.each(PLATFORMS)('on %s', (_platform, Storage) => {
  describe.each(DAMAGES)('with each stored value %s in turn', (_name, damageValue) => {
    let launches;

    beforeEach(async () => {
      const intactValues = (await createStorage(new Storage())).values;
      launches = [];
      for (const key of getDataKeys(intactValues)) {
        const values = new Map(intactValues);
        damageValue(values, key);
        launches.push({ key, stores: await launchAndAttemptWrites(new Storage(values)) });
      }
      // Three chunks of patients, four of notes and one of drafts, the manifest and the settings.
      expect(launches).toHaveLength(10);
    });

    test('the status is damaged, and nothing is written or removed', async () => {
      for (const { key, stores } of launches) {
        await stores.recovery.findReadableRecords();

        expect([key, stores.database.status.getSnapshot()]).toEqual([key, 'damaged']);
        expect(getWrites(stores.storage)).toEqual([]);
      }
    });

    test('every record of the undamaged partitions can be exported', async () => {
      for (const { key, stores } of launches) {
        const parts = [];
        const source = toRecordSource(await stores.recovery.findReadableRecords());

        await writeBackup(source, '2027-01-12T10:00:00Z', { append: (text) => parts.push(text) });

        expect(sortRecordsById(JSON.parse(parts.join('')))).toEqual(getUndamagedRecords(key));
      }
    });

    test('every record of the undamaged partitions can be kept', async () => {
      for (const { key, stores } of launches) {
        await stores.recovery.keepRecords(await stores.recovery.findReadableRecords());

        expect(await readRecords(await restartStores(stores))).toEqual(getUndamagedRecords(key));
      }
    });
  });
});

test('on iOS, a restart clears a transient read error of any key and loses nothing', async () => {
  const intactStorage = await createStorage(new FakeIosStorage());

  for (const key of getDataKeys(intactStorage.values)) {
    const storage = intactStorage.restart();
    storage.failNextRead(key);
    const stores = await launchAndAttemptWrites(storage);

    expect(stores.database.status.getSnapshot()).toBe('damaged');
    expect(await readRecords(await restartStores(stores))).toEqual({ patients, notes });
  }
});

test('an empty store beside the marker file is damaged, not a fresh install', async () => {
  const stores = await openSeededStores({ patients });
  stores.storage.values.clear();

  expect((await restartStores(stores)).database.status.getSnapshot()).toBe('damaged');
});

test('a missing notes chunk is detected at launch', async () => {
  const stores = await openSeededStores({ patients, notes });
  stores.storage.values.delete(getStoredKeys(stores.storage, 'notes/')[0]);

  expect((await restartStores(stores)).database.status.getSnapshot()).toBe('damaged');
});

describe('data from a newer format version', () => {
  let storage;

  beforeEach(async () => {
    storage = await createStorage(new FakeIosStorage());
    storage.values.set('manifest', '{"formatVersion":2}').set('settings', '{"version":2}');
    storage = storage.restart();
  });

  test('is reported and left alone', async () => {
    const { database } = await launchAndAttemptWrites(storage);

    expect(database.status.getSnapshot()).toBe('newerFormat');
    expect(getWrites(storage)).toEqual([]);
  });

  test.each([
    ['was read', () => false],
    ['could not be read', ({ key }) => key === 'manifest'],
  ])('cannot be replaced by a recovery when its manifest %s at launch', async (_name, isFailed) => {
    storage.shouldFail = isFailed;
    const { recovery } = await openTestStores({ storage });
    storage.shouldFail = () => false;

    await expect(recovery.keepRecords(await recovery.findReadableRecords())).rejects.toThrow();

    expect(getWrites(storage)).toEqual([]);
  });
});
