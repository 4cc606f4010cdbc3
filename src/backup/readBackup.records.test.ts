import { getRejectionCause, readValue } from '../../test/backup/backupFiles';
import { createNote, createPatient } from '../../test/factories';

const patient = createPatient();
const note = createNote({ patientId: patient.id });

const readPatient = (changes, today?) =>
  readValue({ patients: [{ ...patient, ...changes }] }, today);
const readNote = (changes, today?) => readValue({ notes: [{ ...note, ...changes }] }, today);

function createCause(recordType, field, recordNumber = 1) {
  return { type: 'invalidRecord', recordType, recordNumber, field };
}

describe('patient fields', () => {
  test.each([
    ['id', 'c232ab00-9414-11ec-b3c8-9f6bdeced846'],
    ['id', '017f22e2-79b0-7cc3-98c4-dc0c0c07398f'],
    ['id', '3F6C1D52-8A4E-4B17-9C2D-5E7A90B1C301'],
    ['name', '  Bell  '],
    ['name', 'Ame\u0301lie'],
    ['fileNumber', ' 007'],
    ['clinicalSummary', 'First line\r\nSecond line\n'],
    ['birthYear', 1890],
    ['birthYear', 2027],
    ['ageYears', 0],
    ['ageYears', 130],
    ['sex', 'Other'],
    ['nextFollowUp', '2024-02-29'],
    ['updatedAt', '2026-12-01T09:00:00Z'],
    ['updatedAt', '2026-12-01T14:30:00.000+05:30'],
    ['updatedAt', '2026-12-01T09:00:00.123456+00:00'],
    ['updatedAt', '2026-12-01T04:00:00.1234567-05:00'],
  ])('%s %j is imported unchanged', async (field, value) => {
    const backup = await readPatient({ [field]: value });

    expect(backup.patients[0][field]).toBe(value);
  });

  test.each([
    ['id', 'patient-1'],
    ['name', ''],
    ['name', ' \n'],
    ['name', null],
    ['fileNumber', 42],
    ['birthYear', 1889],
    ['birthYear', 2028],
    ['birthYear', '1968'],
    ['ageYears', -1],
    ['ageYears', 131],
    ['ageYears', 1.5],
    ['sex', 'f'],
    ['status', 'overdue'],
    ['nextFollowUp', '2027-02-29'],
    ['nextFollowUp', '12/01/2027'],
    ['nextFollowUp', '2027-01-12T00:00:00Z'],
    ['completedAt', ''],
    ['createdAt', '2026-11-31T09:00:00Z'],
    ['updatedAt', '2026-12-01T09:00:00'],
    ['updatedAt', 'yesterday'],
    ['updatedAt', 1796115600000],
  ])('%s %j is rejected by name', async (field, value) => {
    const cause = await getRejectionCause(readPatient({ [field]: value }));

    expect(cause).toEqual(createCause('patient', field));
  });

  test.each(Object.keys(patient))('a missing %s is rejected by name', async (field) => {
    const cause = await getRejectionCause(readPatient({ [field]: undefined }));

    expect(cause).toEqual(createCause('patient', field));
  });
});

describe('note fields', () => {
  test('a visit dated tomorrow is accepted', async () => {
    expect(await getRejectionCause(readNote({ visitDate: '2027-01-13' }))).toBeNull();
  });

  test.each([
    ['id', 'note-1'],
    ['patientId', null],
    ['visitDate', '2026-02-30'],
    ['visitDate', '2027-01-15'],
    ['text', ''],
    ['text', '\t '],
    ['updatedAt', 'yesterday'],
  ])('%s %j is rejected by name', async (field, value) => {
    const cause = await getRejectionCause(readNote({ [field]: value }));

    expect(cause).toEqual(createCause('note', field));
  });

  test.each(Object.keys(note))('a missing %s is rejected by name', async (field) => {
    const cause = await getRejectionCause(readNote({ [field]: undefined }));

    expect(cause).toEqual(createCause('note', field));
  });
});

describe.each([
  ['name', 120, readPatient],
  ['fileNumber', 40, readPatient],
  ['diagnosis', 200, readPatient],
  ['clinicalSummary', 5000, readPatient],
  ['managementPlan', 5000, readPatient],
  ['text', 5000, readNote],
])('the length of %s', (field, maxLength, readRecord) => {
  test(`${maxLength} code points are accepted`, async () => {
    expect(await getRejectionCause(readRecord({ [field]: '👍'.repeat(maxLength) }))).toBeNull();
  });

  test(`${maxLength + 1} code points are rejected`, async () => {
    const cause = await getRejectionCause(readRecord({ [field]: 'a'.repeat(maxLength + 1) }));

    expect(cause).toMatchObject({ type: 'invalidRecord', field });
  });
});

describe('an invalid record', () => {
  test.each([[null], ['Bell'], [[]]])('%j is rejected without a field', async (record) => {
    const cause = await getRejectionCause(readValue({ patients: [patient, record] }));

    expect(cause).toEqual(createCause('patient', null, 2));
  });

  test('one among thousands rejects the file and is identified by its number', async () => {
    const notes = Array.from({ length: 5000 }, () => createNote({ patientId: patient.id }));
    notes[4320].text = '';

    const cause = await getRejectionCause(readValue({ patients: [patient], notes }));

    expect(cause).toEqual(createCause('note', 'text', 4321));
  });

  test('the error message holds no patient data', async () => {
    await expect(readPatient({ status: 'Amélie Laurent' })).rejects.toHaveProperty(
      'message',
      'Backup file rejected: {"type":"invalidRecord","recordType":"patient","recordNumber":1,"field":"status"}',
    );
  });
});

describe.each([
  ['visitDate', { notes: [{ ...note, visitDate: '2030-01-02' }] }, 'notes'],
  ['birthYear', { patients: [{ ...patient, birthYear: 2030 }] }, 'patients'],
])('the limit of %s under a wrong clock', (field, records, arrayKey) => {
  // 10:00 UTC on 31 December is already 1 January at UTC+14.
  const FIRST_ALLOWING_TIMESTAMP = '2029-12-31T10:00:00.000Z';
  const LAST_REJECTING_TIMESTAMP = '2029-12-31T09:59:59.999Z';

  const withUpdatedAt = (updatedAt) => ({ [arrayKey]: [{ ...records[arrayKey][0], updatedAt }] });

  test("the device's date can satisfy it", async () => {
    expect(await getRejectionCause(readValue(records, '2030-01-01'))).toBeNull();
  });

  test('exportedAt in the furthest time zone can satisfy it', async () => {
    const backup = readValue({ ...records, exportedAt: FIRST_ALLOWING_TIMESTAMP }, '1970-01-01');

    expect(await getRejectionCause(backup)).toBeNull();
  });

  test('updatedAt in the furthest time zone can satisfy it', async () => {
    const backup = readValue(withUpdatedAt(FIRST_ALLOWING_TIMESTAMP), '1970-01-01');

    expect(await getRejectionCause(backup)).toBeNull();
  });

  test('a timestamp at the end of year 9999 satisfies it', async () => {
    const backup = readValue(withUpdatedAt('9999-12-31T23:59:59Z'));

    expect(await getRejectionCause(backup)).toBeNull();
  });

  test('a value beyond all three dates is rejected', async () => {
    const backup = readValue(
      { ...withUpdatedAt(LAST_REJECTING_TIMESTAMP), exportedAt: LAST_REJECTING_TIMESTAMP },
      '2029-12-31',
    );

    expect(await getRejectionCause(backup)).toMatchObject({ type: 'invalidRecord', field });
  });
});

describe('duplicate ids', () => {
  const newerPatient = { ...patient, name: 'Newer', updatedAt: '2026-12-01T05:00:00-05:00' };

  test.each([
    ['first', [newerPatient, patient]],
    ['last', [patient, newerPatient]],
  ])('the newer record is kept when it comes %s', async (_, patients) => {
    expect((await readValue({ patients })).patients).toEqual([newerPatient]);
  });

  test('the first record wins a tie', async () => {
    const backup = await readValue({ notes: [note, { ...note, text: 'Second' }] });

    expect(backup.notes).toEqual([note]);
  });

  test('the count covers dropped patients and notes', async () => {
    const backup = await readValue({ patients: [patient, patient, patient], notes: [note, note] });

    expect(backup.duplicateCount).toBe(3);
  });

  test('an invalid older duplicate still rejects the file', async () => {
    const patients = [newerPatient, { ...patient, name: '' }];

    expect(await getRejectionCause(readValue({ patients }))).toEqual(
      createCause('patient', 'name', 2),
    );
  });
});
