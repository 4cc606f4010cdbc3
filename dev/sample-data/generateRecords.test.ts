import { getFollowUpStatus, getFollowUpWarnings } from '../../src/records/followUp';
import { patientSchema } from '../../src/records/patient';
import { getLastVisitDate, isMissedVisitNote, visitNoteSchema } from '../../src/records/visitNote';
import { generateRecords } from './generateRecords';

const today = '2027-01-12';
const clinic = generateRecords({ today });
const benchmarkData = generateRecords({
  today,
  patientCount: 200,
  notesPerPatient: 10,
  firstPatientNoteCount: 1000,
});

describe.each([
  ['the sample clinic', clinic],
  ['benchmark data', benchmarkData],
])('%s', (_name, { patients, notes }) => {
  test('has only valid patients', () => {
    expect(patients.filter((patient) => !patientSchema.safeParse(patient).success)).toEqual([]);
  });

  test('has only valid notes', () => {
    expect(notes.filter((note) => !visitNoteSchema.safeParse(note).success)).toEqual([]);
  });

  test('has notes only before today', () => {
    expect(notes.filter((note) => note.visitDate >= today)).toEqual([]);
  });
});

test('the same options give the same records', () => {
  expect(generateRecords({ today })).toEqual(clinic);
});

test.each([
  ['overdue', 5],
  ['upcoming', 27],
  ['later', 55],
  ['noDate', 3],
  ['completed', 30],
])('the count of %s sample patients is %i', (status, expectedCount) => {
  const patients = clinic.patients.filter(
    (patient) => getFollowUpStatus(patient, today) === status,
  );

  expect(patients).toHaveLength(expectedCount);
});

test('one sample patient was seen and not rebooked', () => {
  const patients = clinic.patients.filter((patient) => {
    const notes = clinic.notes.filter((note) => note.patientId === patient.id);
    return getFollowUpWarnings(patient, getLastVisitDate(notes)).seenWithoutRebookingOn;
  });

  expect(patients).toHaveLength(1);
});

test('four sample notes record a missed visit', () => {
  expect(clinic.notes.filter(isMissedVisitNote)).toHaveLength(4);
});

test('no sample name repeats', () => {
  expect(new Set(clinic.patients.map((patient) => patient.name)).size).toBe(120);
});

test('benchmark data has the requested number of distinct notes', () => {
  expect(new Set(benchmarkData.notes.map((note) => note.id)).size).toBe(2990);
});
