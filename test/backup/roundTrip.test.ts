import * as fc from 'fast-check';

import { importBackup } from '../../src/backup/importBackup';
import { generateId } from '../factories';
import { openTestStores, readRecords, restartStores } from '../testStores';
import { noteFieldsArbitrary, patientFieldsArbitrary } from './arbitraries';
import { readContent } from './backupFiles';
import { exportBytes } from './exportBytes';

const formEntriesArbitrary = fc.array(
  fc.tuple(patientFieldsArbitrary, fc.array(noteFieldsArbitrary, { maxLength: 3 })),
  { maxLength: 4 },
);

/** Saves `formEntries` as the forms do, and returns the entered values in id order. */
async function saveEntries({ recordStore }, formEntries) {
  const patients = [];
  const notes = [];
  for (const [patientFields, noteFieldsList] of formEntries) {
    const patientId = generateId();
    await recordStore.addPatient(patientId, patientFields);
    patients.push({ id: patientId, ...patientFields });
    for (const noteFields of noteFieldsList) {
      const note = { id: generateId(), patientId, ...noteFields };
      await recordStore.saveNote(note);
      notes.push(note);
    }
  }
  return { patients, notes };
}

test.each(['merge', 'replace'])(
  'any data the forms accept reaches another device with identical fields in %s mode',
  (mode) =>
    fc.assert(
      fc.asyncProperty(formEntriesArbitrary, async (formEntries) => {
        const sourceStores = await openTestStores();
        const targetStores = await openTestStores();
        const enteredValues = await saveEntries(sourceStores, formEntries);

        const backup = await readContent(await exportBytes(sourceStores));
        await importBackup(targetStores.recordStore, backup, mode);

        const importedRecords = await readRecords(await restartStores(targetStores));
        expect(importedRecords).toMatchObject(enteredValues);
        expect(importedRecords).toEqual(await readRecords(sourceStores));
      }),
      { numRuns: 50 },
    ),
);
