import * as fc from 'fast-check';

import { createImportSession } from '../../src/backup/importSession';
import { createNote, createPatient } from '../factories';
import { openSeededStores, readRecords } from '../testStores';
import { createPickedFile, TODAY } from './backupFiles';
import { mutatedFileArbitrary } from './mutations';

const FILE_COUNT = Number(process.env.MUTATED_FILE_COUNT ?? 2000);
const TIMEOUT_MS = 30_000 + FILE_COUNT * 10;

const devicePatient = createPatient();
const deviceNote = createNote({ patientId: devicePatient.id });

/** Returns what Replace all must store for a valid file, computed without the code under test. */
function getExpectedRecords(bytes) {
  const fileValue = JSON.parse(bytes.toString().replace(/^\uFEFF/, ''));

  function getNewestRecords(records, template) {
    const newestFirst = [...records].sort(
      (record, otherRecord) => Date.parse(otherRecord.updatedAt) - Date.parse(record.updatedAt),
    );
    return [...new Set(records.map(({ id }) => id))]
      .sort()
      .map((id) => newestFirst.find((record) => record.id === id))
      .map((record) => Object.fromEntries(Object.keys(template).map((key) => [key, record[key]])));
  }

  const patients = getNewestRecords(fileValue.patients, devicePatient);
  const notes = getNewestRecords(fileValue.notes, deviceNote);
  return {
    patients,
    notes: notes.filter((note) => patients.some(({ id }) => id === note.patientId)),
  };
}

test(
  `each of ${FILE_COUNT} mutated files is imported whole, or rejected with a cause and no change`,
  async () => {
    const stores = await openSeededStores({ patients: [devicePatient], notes: [deviceNote] });
    const importSession = createImportSession(stores.recordStore, stores.settingsStore);
    const outcomes = new Set();

    await fc.assert(
      fc.asyncProperty(mutatedFileArbitrary, async (bytes) => {
        stores.storage.operations.length = 0;
        await importSession.readFile(createPickedFile(bytes), TODAY);
        const state = importSession.state.getSnapshot();
        if (state.step === 'rejected') {
          outcomes.add(state.cause.type);
          // The session reports an unexpected exception as `unreadable`.
          expect(state.cause.type).not.toBe('unreadable');
          expect(stores.storage.operations).toHaveLength(0);
          return;
        }

        await importSession.applyBackup(state.backup, 'replace', () => {});
        outcomes.add('imported');
        expect(await readRecords(stores)).toEqual(getExpectedRecords(bytes));
      }),
      { numRuns: FILE_COUNT },
    );

    // Guards against a generator whose files all stop at the same validation step.
    expect([...outcomes]).toEqual(
      expect.arrayContaining([
        'imported',
        'notUtf8',
        'notJson',
        'notBackup',
        'invalidHeader',
        'invalidRecord',
      ]),
    );
  },
  TIMEOUT_MS,
);
