import * as fc from 'fast-check';

import { importBackup, previewImport } from '../../src/backup/importBackup';
import { openSeededStores, readRecords } from '../testStores';
import { recordSetArbitrary } from './arbitraries';

/** Runs `check` on generated backups, each with stores that hold generated `deviceRecords`. */
function assertForAnyRecords(check) {
  return fc.assert(
    fc.asyncProperty(recordSetArbitrary, recordSetArbitrary, async (deviceRecords, backup) => {
      await check({ stores: await openSeededStores(deviceRecords), deviceRecords, backup });
    }),
  );
}

test('a second merge of the same backup leaves storage unchanged', () =>
  assertForAnyRecords(async ({ stores, backup }) => {
    await importBackup(stores.recordStore, backup, 'merge');
    const storedValues = new Map(stores.storage.values);

    await importBackup(stores.recordStore, backup, 'merge');

    expect(stores.storage.values).toEqual(storedValues);
  }));

test('a merge keeps each record on the device, or replaces it with a strictly newer one', () =>
  assertForAnyRecords(async ({ stores, deviceRecords, backup }) => {
    await importBackup(stores.recordStore, backup, 'merge');

    const mergedRecords = await readRecords(stores);
    for (const arrayKey of ['patients', 'notes']) {
      for (const record of deviceRecords[arrayKey]) {
        const newerVersions = backup[arrayKey].filter(
          ({ id, updatedAt }) =>
            id === record.id && Date.parse(updatedAt) > Date.parse(record.updatedAt),
        );
        const mergedRecord = mergedRecords[arrayKey].find(({ id }) => id === record.id);
        expect([record, ...newerVersions]).toContainEqual(mergedRecord);
      }
    }
  }));

test('a merge stores every id of the backup, except those of the counted orphan notes', () =>
  assertForAnyRecords(async ({ stores, backup }) => {
    const { orphanNoteCount } = await importBackup(stores.recordStore, backup, 'merge');

    const { patients, notes } = await readRecords(stores);
    const getIds = (records) => records.map(({ id }) => id);
    const linkedNotes = backup.notes.filter((note) => getIds(patients).includes(note.patientId));
    expect(getIds(patients)).toEqual(expect.arrayContaining(getIds(backup.patients)));
    expect(getIds(notes)).toEqual(expect.arrayContaining(getIds(linkedNotes)));
    expect(orphanNoteCount).toBe(backup.notes.length - linkedNotes.length);
  }));

test('the preview of a merge equals its result', () =>
  assertForAnyRecords(async ({ stores, backup }) => {
    const preview = await previewImport(stores.recordStore, backup);

    expect(await importBackup(stores.recordStore, backup, 'merge')).toEqual(preview.merge);
  }));
