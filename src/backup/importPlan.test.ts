import { createNote, createPatient } from '../../test/factories';
import { planImport } from './importPlan';

const OLDER = '2026-11-01T09:00:00.000Z';
const NEWER = '2027-01-01T09:00:00.000Z';
const NO_CHANGES = { added: 0, updated: 0, removed: 0, skipped: 0 };

const patient = createPatient({ name: 'Bell' });
const otherPatient = createPatient({ name: 'Okafor' });
const note = createNote({ patientId: patient.id });

function getPlan(mode, deviceRecords, fileRecords) {
  const current = { patients: [], notes: [], ...deviceRecords };
  const backup = { patients: [], notes: [], ...fileRecords };
  const { records: imported, summary } = planImport(mode, current, backup);
  const affectedNames = summary.affectedPatients.map(
    ({ patient, changeType }) => `${patient.name}: ${changeType}`,
  );
  return { imported, summary, affectedNames };
}

describe('Merge', () => {
  test('the records of both sides are kept', () => {
    const { imported } = getPlan('merge', { patients: [patient] }, { patients: [otherPatient] });

    expect(imported.patients).toEqual([patient, otherPatient]);
  });

  // The device's version has updatedAt 2026-12-01T09:00:00.000Z.
  test.each([
    ['file', 'is 1 ms newer', '2026-12-01T09:00:00.001Z'],
    ['file', 'is a newer instant with a lower string', '2026-12-01T05:00:00-05:00'],
    ['device', 'is 1 ms older', '2026-12-01T08:59:59.999Z'],
    ['device', 'is an older instant with a higher string', '2026-12-01T12:00:00+05:30'],
    ['device', 'is equal', '2026-12-01T09:00:00.000Z'],
    ['device', 'is the same instant with an offset', '2026-12-01T10:00:00+01:00'],
  ])("the %s wins when the file's updatedAt %s", (expectedSource, _, updatedAt) => {
    const { imported } = getPlan(
      'merge',
      { patients: [{ ...patient, name: 'device' }], notes: [{ ...note, text: 'device' }] },
      {
        patients: [{ ...patient, name: 'file', updatedAt }],
        notes: [{ ...note, text: 'file', updatedAt }],
      },
    );

    expect(imported).toMatchObject({
      patients: [{ name: expectedSource }],
      notes: [{ text: expectedSource }],
    });
  });

  test('a newer note wins although its patient is older', () => {
    const newerNote = { ...note, updatedAt: NEWER };

    const { imported } = getPlan(
      'merge',
      { patients: [patient], notes: [note] },
      { patients: [{ ...patient, updatedAt: OLDER }], notes: [newerNote] },
    );

    expect(imported).toEqual({ patients: [patient], notes: [newerNote] });
  });

  test('a note whose patient exists only on the device is added', () => {
    const { imported } = getPlan('merge', { patients: [patient] }, { notes: [note] });

    expect(imported.notes).toEqual([note]);
  });

  test('an orphan note on the device is kept', () => {
    const { imported } = getPlan('merge', { notes: [note] }, { patients: [otherPatient] });

    expect(imported.notes).toEqual([note]);
  });

  test("a newer orphan in the file does not replace the device's note", () => {
    const orphanNote = { ...note, patientId: 'unknown', updatedAt: NEWER };

    const { imported } = getPlan(
      'merge',
      { patients: [patient], notes: [note] },
      { notes: [orphanNote] },
    );

    expect(imported.notes).toEqual([note]);
  });
});

describe('Replace all', () => {
  test("only the file's records remain, older ones included", () => {
    const olderPatient = { ...patient, updatedAt: OLDER };

    const { imported } = getPlan(
      'replace',
      { patients: [patient, otherPatient], notes: [note] },
      { patients: [olderPatient] },
    );

    expect(imported).toEqual({ patients: [olderPatient], notes: [] });
  });

  test('a note whose patient exists only on the device is an orphan', () => {
    const { summary } = getPlan('replace', { patients: [patient] }, { notes: [note] });

    expect(summary.orphanNoteCount).toBe(1);
  });
});

describe.each(['merge', 'replace'])('%s', (mode) => {
  test('an orphan note in the file is skipped and counted', () => {
    const notes = [note, createNote({ patientId: otherPatient.id })];

    expect(getPlan(mode, {}, { patients: [patient], notes })).toMatchObject({
      imported: { notes: [note] },
      summary: { notes: { ...NO_CHANGES, added: 1 }, orphanNoteCount: 1 },
    });
  });

  test.each([
    ['identical timestamps', '2026-12-01T09:00:00.000Z'],
    ['the same instants without milliseconds', '2026-12-01T09:00:00Z'],
    ['the same instants with an offset', '2026-12-01T14:30:00.000+05:30'],
  ])("the device's records with %s count as no change", (_, timestamp) => {
    const completedPatient = createPatient({ id: patient.id, status: 'completed' });
    const timestamps = { createdAt: timestamp, updatedAt: timestamp };

    const { summary } = getPlan(
      mode,
      { patients: [completedPatient], notes: [note] },
      {
        patients: [{ ...completedPatient, ...timestamps, completedAt: timestamp }],
        notes: [{ ...note, ...timestamps }],
      },
    );

    expect(summary).toEqual({
      patients: NO_CHANGES,
      notes: NO_CHANGES,
      orphanNoteCount: 0,
      affectedPatients: [],
    });
  });

  test('a note that moves to another patient affects both patients', () => {
    const patients = [patient, otherPatient];
    const movedNote = { ...note, patientId: otherPatient.id, updatedAt: NEWER };

    const { affectedNames } = getPlan(
      mode,
      { patients, notes: [note] },
      { patients, notes: [movedNote] },
    );

    expect(affectedNames).toEqual(['Bell: notesChanged', 'Okafor: notesChanged']);
  });
});

describe('summary', () => {
  const deviceOnly = createPatient({ name: 'Device only' });
  const fileOnly = createPatient({ name: 'File only' });
  const newerInFile = createPatient({ name: 'Newer in file' });
  const olderInFile = createPatient({ name: 'Older in file' });
  const noteAdded = createPatient({ name: 'Note added' });
  const noteOlderInFile = createPatient({ name: 'Note older in file' });
  const unchanged = createPatient({ name: 'Unchanged' });
  const newerNote = createNote({ patientId: newerInFile.id });
  const olderNote = createNote({ patientId: noteOlderInFile.id });

  const current = {
    patients: [unchanged, noteAdded, noteOlderInFile, newerInFile, olderInFile, deviceOnly],
    notes: [newerNote, olderNote, createNote({ patientId: deviceOnly.id })],
  };
  const backup = {
    patients: [
      unchanged,
      noteAdded,
      noteOlderInFile,
      { ...newerInFile, updatedAt: NEWER },
      { ...olderInFile, updatedAt: OLDER },
      fileOnly,
    ],
    notes: [
      { ...newerNote, updatedAt: NEWER },
      { ...olderNote, updatedAt: OLDER },
      createNote({ patientId: noteAdded.id }),
      createNote({ patientId: fileOnly.id }),
    ],
  };

  test('Merge counts added, updated and skipped records', () => {
    expect(getPlan('merge', current, backup).summary).toMatchObject({
      patients: { added: 1, updated: 1, removed: 0, skipped: 1 },
      notes: { added: 2, updated: 1, removed: 0, skipped: 1 },
    });
  });

  test('Replace all counts added, updated and removed records', () => {
    expect(getPlan('replace', current, backup).summary).toMatchObject({
      patients: { added: 1, updated: 2, removed: 1, skipped: 0 },
      notes: { added: 2, updated: 2, removed: 1, skipped: 0 },
    });
  });

  test('Merge lists each affected patient once', () => {
    expect(getPlan('merge', current, backup).affectedNames).toEqual([
      'Newer in file: updated',
      'File only: added',
      'Note added: notesChanged',
      'Older in file: skipped',
      'Note older in file: skipped',
    ]);
  });

  test('Replace all lists removed patients first', () => {
    expect(getPlan('replace', current, backup).affectedNames).toEqual([
      'Device only: removed',
      'Newer in file: updated',
      'Older in file: updated',
      'File only: added',
      'Note added: notesChanged',
      'Note older in file: notesChanged',
    ]);
  });

  test('a different record that loses a tie counts as skipped', () => {
    const { summary } = getPlan(
      'merge',
      { patients: [patient] },
      { patients: [{ ...patient, diagnosis: 'Asthma' }] },
    );

    expect(summary.patients).toEqual({ ...NO_CHANGES, skipped: 1 });
  });
});
