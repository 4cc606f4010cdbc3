import { createExportFile, EXPORTED_AT, readContent } from '../../test/backup/backupFiles';
import { exportBytes } from '../../test/backup/exportBytes';
import { createNote, createPatient, createPatientDraft } from '../../test/factories';
import { openSeededStores, openTestStores } from '../../test/testStores';
import { toRecordSource } from '../records/recordSet';
import { writeBackup } from './writeBackup';

const patient = createPatient({ name: 'Ångström' });
const note = createNote({ patientId: patient.id });
const records = { patients: [patient], notes: [note] };

async function exportValue(stores) {
  return JSON.parse((await exportBytes(stores)).toString());
}

test('the file holds the header and the records, and no setting, draft or derived field', async () => {
  const stores = await openSeededStores(records);
  stores.draftStore.putDraft(createPatientDraft({ patientId: patient.id }));
  await stores.draftStore.flush();

  expect(await exportValue(stores)).toEqual({
    format: 'followup-backup',
    schemaVersion: 1,
    exportedAt: '2027-01-12T10:00:00.000Z',
    patients: [patient],
    notes: [note],
  });
});

test('the export of an empty app passes import validation', async () => {
  const backup = await readContent(await exportBytes(await openTestStores()));

  expect(backup).toMatchObject({ patients: [], notes: [] });
});

test("a deleted patient's notes are not exported", async () => {
  const stores = await openSeededStores(records);
  await stores.recordStore.deletePatient(patient.id);

  expect(await exportValue(stores)).toMatchObject({ patients: [], notes: [] });
});

test('a change requested during the export is not in the file', async () => {
  const { recordStore } = await openSeededStores(records);
  const file = createExportFile();
  let pendingDeletion;

  await recordStore.readAll((source) =>
    writeBackup(source, EXPORTED_AT, file, async () => {
      pendingDeletion ??= recordStore.deletePatient(patient.id);
      await new Promise((resolve) => setTimeout(resolve));
    }),
  );
  await pendingDeletion;

  expect(await readContent(file.getBytes())).toMatchObject(records);
});

test('empty note batches leave the JSON valid', async () => {
  const otherNote = createNote({ patientId: patient.id });
  const batches = [[], [note], [], [otherNote], []];
  const source = {
    patients: [patient],
    noteBatchCount: batches.length,
    readNoteBatch: async (batchIndex) => batches[batchIndex],
  };
  const file = createExportFile();

  await writeBackup(source, EXPORTED_AT, file);

  expect((await readContent(file.getBytes())).notes).toEqual([note, otherNote]);
});

test('a failed append rejects the export', async () => {
  const file = {
    append() {
      throw new Error('ENOSPC');
    },
  };

  await expect(writeBackup(toRecordSource(records), EXPORTED_AT, file)).rejects.toThrow('ENOSPC');
});

describe('an export of several batches', () => {
  const patients = Array.from({ length: 251 }, () => createPatient());
  const notes = Array.from({ length: 501 }, () => createNote({ patientId: patients[0].id }));

  async function writeBatches(onProgress?) {
    const file = createExportFile();
    const source = toRecordSource({ patients, notes });
    const summary = await writeBackup(source, EXPORTED_AT, file, onProgress);
    return { summary, bytes: file.getBytes() };
  }

  test('every record is written once', async () => {
    const { bytes } = await writeBatches();

    expect(await readContent(bytes)).toMatchObject({ patients, notes, duplicateCount: 0 });
  });

  test('the summary counts records and UTF-8 bytes', async () => {
    const { summary, bytes } = await writeBatches();

    expect(summary).toEqual({ patientCount: 251, noteCount: 501, byteCount: bytes.length });
  });

  test('progress is reported after each batch', async () => {
    const onProgress = jest.fn();

    await writeBatches(onProgress);

    expect(onProgress.mock.calls.flat()).toEqual([0.25, 0.5, 0.75, 1]);
  });
});
