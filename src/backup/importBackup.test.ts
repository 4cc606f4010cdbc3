import { createNote, createNoteDraft, createPatient } from '../../test/factories';
import { openSeededStores, readRecords, restartStores } from '../../test/testStores';
import { importBackup, previewImport } from './importBackup';

const devicePatient = createPatient({ name: 'Bell' });
const deviceNote = createNote({ patientId: devicePatient.id });
const filePatient = createPatient({ name: 'Okafor' });
const fileNote = createNote({ patientId: filePatient.id, visitDate: '2026-11-20' });

const deviceRecords = { patients: [devicePatient], notes: [deviceNote] };
const backup = { patients: [filePatient], notes: [fileNote] };
const mergedRecords = { patients: [devicePatient, filePatient], notes: [deviceNote, fileNote] };

describe('previewImport', () => {
  test('it summarizes both modes', async () => {
    const { recordStore } = await openSeededStores(deviceRecords);

    expect(await previewImport(recordStore, backup)).toMatchObject({
      merge: { patients: { added: 1, removed: 0 }, notes: { added: 1, removed: 0 } },
      replace: { patients: { added: 1, removed: 1 }, notes: { added: 1, removed: 1 } },
    });
  });

  test('it leaves storage unchanged', async () => {
    const { recordStore, storage } = await openSeededStores(deviceRecords);
    const storedValues = new Map(storage.values);

    await previewImport(recordStore, backup);

    expect(storage.values).toEqual(storedValues);
  });
});

describe.each([
  ['merge', mergedRecords],
  ['replace', backup],
])('importBackup in %s mode', (mode, expectedRecords) => {
  test('the result survives a restart', async () => {
    const stores = await openSeededStores(deviceRecords);

    await importBackup(stores.recordStore, backup, mode);

    expect(await readRecords(await restartStores(stores))).toEqual(expectedRecords);
  });

  test('it returns the counts, orphans included', async () => {
    const { recordStore } = await openSeededStores(deviceRecords);
    const notes = [fileNote, createNote({ patientId: 'unknown' })];

    expect(await importBackup(recordStore, { ...backup, notes }, mode)).toMatchObject({
      patients: { added: 1, updated: 0, removed: 0, skipped: 0 },
      notes: { added: 1, updated: 0, removed: 0, skipped: 0 },
      orphanNoteCount: 1,
    });
  });

  test('the settings are kept', async () => {
    const stores = await openSeededStores(deviceRecords);
    await stores.settingsStore.settings.update({ appLockEnabled: true, disclaimerAccepted: true });

    await importBackup(stores.recordStore, backup, mode);

    expect((await restartStores(stores)).settingsStore.settings.getSnapshot()).toEqual({
      appLockEnabled: true,
      disclaimerAccepted: true,
      lastBackgroundAt: null,
      lastExportAt: null,
    });
  });

  test('a failed write rejects and leaves the records unchanged', async () => {
    const stores = await openSeededStores(deviceRecords);
    stores.storage.rejectsWrites = true;

    await expect(importBackup(stores.recordStore, backup, mode)).rejects.toThrow('disk is full');

    expect(await readRecords(stores)).toEqual(deviceRecords);
  });

  test('a process kill at any storage operation leaves the old or the new records', async () => {
    let isComplete = false;
    for (let operationCount = 0; !isComplete; operationCount++) {
      const stores = await openSeededStores(deviceRecords);
      stores.storage.stopAfter(operationCount);

      isComplete = await importBackup(stores.recordStore, backup, mode).then(
        () => true,
        () => false,
      );

      expect(await readRecords(await restartStores(stores))).toEqual(
        isComplete ? expectedRecords : deviceRecords,
      );
    }
  });

  test('progress rises to 1', async () => {
    const { recordStore } = await openSeededStores(deviceRecords);
    const onProgress = jest.fn();

    await importBackup(recordStore, backup, mode, onProgress);

    const fractions = onProgress.mock.calls.flat();
    expect(fractions).toEqual([...fractions].sort((fraction, other) => fraction - other));
    expect(fractions.at(-1)).toBe(1);
  });
});

test('a second merge of the same file leaves the data version unchanged', async () => {
  const { recordStore } = await openSeededStores(deviceRecords);
  await importBackup(recordStore, backup, 'merge');
  const { dataVersion } = recordStore.index.getSnapshot();

  await importBackup(recordStore, backup, 'merge');

  expect(recordStore.index.getSnapshot().dataVersion).toBe(dataVersion);
});

test('Merge keeps a change that was saved just before it', async () => {
  const stores = await openSeededStores(deviceRecords);

  await Promise.all([
    stores.recordStore.editPatient(devicePatient.id, { name: 'Bell-Hart' }),
    importBackup(stores.recordStore, mergedRecords, 'merge'),
  ]);

  expect((await readRecords(stores)).patients).toMatchObject([
    { name: 'Bell-Hart' },
    { name: 'Okafor' },
  ]);
});

test('Merge brings back records deleted since the export', async () => {
  const stores = await openSeededStores(backup);
  await stores.recordStore.deletePatient(filePatient.id);

  await importBackup(stores.recordStore, backup, 'merge');

  expect(await readRecords(stores)).toEqual(backup);
});

test('Merge reunites notes on the device with their lost patient', async () => {
  const { recordStore } = await openSeededStores({ notes: [fileNote] });

  await importBackup(recordStore, { patients: [filePatient], notes: [] }, 'merge');

  expect(recordStore.index.getSnapshot().entries).toMatchObject([
    { noteCount: 1, lastVisitDate: '2026-11-20' },
  ]);
});

test.each([
  ['merge', 1],
  ['replace', 0],
])('%s mode leaves %i of 1 drafts', async (mode, expectedDraftCount) => {
  const stores = await openSeededStores(deviceRecords);
  stores.draftStore.putDraft(createNoteDraft({ patientId: devicePatient.id }));
  await stores.draftStore.flush();

  await importBackup(stores.recordStore, mergedRecords, mode);

  expect(stores.draftStore.drafts.getSnapshot()).toHaveLength(expectedDraftCount);
});
