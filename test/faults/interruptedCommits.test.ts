import {
  createNote,
  createNoteDraft,
  createNoteFields,
  createPatient,
  createPatientFields,
  generateId,
} from '../factories';
import { FakeIosStorage } from '../fakes/fakeIosStorage';
import { createPatientInSamePartitions } from '../partitionCollision';
import { openSeededStores, openTestStores, readRecords, restartStores } from '../testStores';
import { PLATFORMS } from './platforms';

const patients = [1, 2, 3].map(() => createPatient({ nextFollowUp: '2027-01-12' }));
const patientId = patients[0].id;
// Deleting the first patient then rewrites both partitions instead of dropping them.
const samePartitionPatient = createPatientInSamePartitions(patients[0]);
// These fill two chunks.
const notes = Array.from({ length: 60 }, () => createNote({ patientId, text: 'a'.repeat(5000) }));
const draft = createNoteDraft({ patientId });
const newNote = createNoteFields({ id: draft.recordId, patientId });
const newPatient = createPatient();
const backup = { patients: [newPatient], notes: [createNote({ patientId: newPatient.id })] };

async function openPopulatedStores(storage) {
  const stores = await openSeededStores(
    {
      patients: [...patients, samePartitionPatient],
      notes: [...notes, createNote({ patientId: samePartitionPatient.id })],
    },
    storage,
  );
  stores.draftStore.putDraft(draft);
  await stores.draftStore.flush();
  return stores;
}

const COMMITS = [
  [
    'the first commit',
    (storage) => openTestStores({ storage }),
    (recordStore) => recordStore.addPatient(newPatient.id, createPatientFields()),
  ],
  [
    'a note with a date',
    openPopulatedStores,
    (recordStore) => recordStore.saveNote(newNote, { nextFollowUp: '2027-02-01' }),
  ],
  ['a delete', openPopulatedStores, (recordStore) => recordStore.deletePatient(patientId)],
  [
    'a moved day',
    openPopulatedStores,
    (recordStore) => recordStore.rescheduleDay('2027-01-12', '2027-02-01'),
  ],
  ['Replace all', openPopulatedStores, (recordStore) => recordStore.replaceAll(backup)],
];

async function readState(stores) {
  return {
    records: await readRecords(stores),
    entries: stores.recordStore.index.getSnapshot().entries,
    drafts: stores.draftStore.drafts.getSnapshot(),
  };
}

describe.each(PLATFORMS)('on %s', (_platform, Storage) => {
  describe.each(COMMITS)('%s', (_name, openInitialStores, commit) => {
    let initialStorage;
    let oldState;
    let newState;
    let operations;

    const launchStores = () => openTestStores({ storage: initialStorage.restart() });

    beforeAll(async () => {
      initialStorage = (await openInitialStores(new Storage())).storage;
      const stores = await launchStores();
      oldState = await readState(stores);
      stores.storage.operations.length = 0;
      await commit(stores.recordStore);
      operations = [...stores.storage.operations];
      newState = await readState(stores);
      expect(newState).not.toEqual(oldState);
    });

    test('stopped after each storage operation, leaves the old data or the new', async () => {
      for (let operationCount = 0; operationCount <= operations.length; operationCount++) {
        const stores = await launchStores();
        stores.storage.stopAfter(operationCount);

        const [{ status }] = await Promise.allSettled([commit(stores.recordStore)]);

        const expectedState = status === 'fulfilled' ? newState : oldState;
        expect(await readState(await restartStores(stores))).toEqual(expectedState);
      }
    });

    /** Returns one launch for each write up to the commit point, in which that write failed. */
    async function failEachWrite() {
      const writes = operations.filter(({ type }) => type === 'write');
      const lastWriteIndex = writes.findLastIndex(({ key }) => key === 'manifest');
      const failedLaunches = [];
      for (let failedIndex = 0; failedIndex <= lastWriteIndex; failedIndex++) {
        const stores = await launchStores();
        let writeIndex = 0;
        stores.storage.shouldFail = ({ type }) => type === 'write' && writeIndex++ === failedIndex;
        await expect(commit(stores.recordStore)).rejects.toThrow('Injected write failure');
        failedLaunches.push(stores);
      }
      expect(failedLaunches.length).toBeGreaterThan(1);
      return failedLaunches;
    }

    test('changes neither memory nor stored data when a write fails', async () => {
      for (const stores of await failEachWrite()) {
        expect(await readState(stores)).toEqual(oldState);
        expect(await readState(await restartStores(stores))).toEqual(oldState);
      }
    });

    test('succeeds on a retry after a failed write', async () => {
      for (const stores of await failEachWrite()) {
        await commit(stores.recordStore);

        expect(await readState(await restartStores(stores))).toEqual(newState);
      }
    });
  });

  test('a save succeeds after an import that filled the disk', async () => {
    const stores = await openSeededStores({ patients }, new Storage());
    const { storage, recordStore } = stores;
    const keyLimit = storage.values.size + 5;
    storage.shouldFail = ({ type, key }) =>
      type === 'write' && key?.includes('/') && storage.values.size >= keyLimit;
    const clinicalSummary = 'a'.repeat(2000);
    const largeBackup = {
      patients: Array.from({ length: 20 }, () => createPatient({ clinicalSummary })),
      notes: [],
    };
    await expect(recordStore.replaceAll(largeBackup)).rejects.toThrow();

    await recordStore.addPatient(generateId(), createPatientFields());

    expect((await readRecords(stores)).patients).toHaveLength(4);
  });

  test('a settings write stopped after each operation keeps the settings readable', async () => {
    const { storage, settingsStore } = await openTestStores({ storage: new Storage() });
    await settingsStore.settings.update({ disclaimerAccepted: true });

    for (const operationCount of [0, 1, 2]) {
      const stores = await openTestStores({ storage: storage.restart() });
      stores.storage.stopAfter(operationCount);
      await Promise.allSettled([stores.settingsStore.settings.update({ appLockEnabled: true })]);

      const { settings } = (await restartStores(stores)).settingsStore;
      expect(settings.getSnapshot().disclaimerAccepted).toBe(true);
    }
  });
});

test('when iOS returns a manifest whose write failed, its chunks are still stored', async () => {
  const stores = await openSeededStores({ patients, notes }, new FakeIosStorage());
  stores.storage.shouldFail = ({ type, key }) => type === 'write' && key === 'manifest';
  await expect(stores.recordStore.replaceAll(backup)).rejects.toThrow();

  expect(await readRecords(await openTestStores(stores))).toEqual(backup);
});

describe('on iOS, after a first write that stored the file but not the key index', () => {
  async function retryAfterIndexFailure(failedKey, write) {
    const stores = await openTestStores({ storage: new FakeIosStorage() });
    const { storage } = stores;
    storage.shouldFail = ({ key }) => !key && storage.operations.at(-1).key === failedKey;
    await expect(write(stores)).rejects.toThrow();
    storage.shouldFail = () => false;
    await write(stores);
    return restartStores(stores);
  }

  test('a retry stores the settings', async () => {
    const stores = await retryAfterIndexFailure('settings', ({ settingsStore }) =>
      settingsStore.settings.update({ appLockEnabled: true }),
    );

    expect(stores.settingsStore.settings.getSnapshot().appLockEnabled).toBe(true);
  });

  test('a retry stores the manifest', async () => {
    const stores = await retryAfterIndexFailure('manifest', ({ recordStore }) =>
      recordStore.replaceAll({ patients: [], notes: [] }),
    );

    expect(stores.database.status.getSnapshot()).toBe('ready');
  });
});
