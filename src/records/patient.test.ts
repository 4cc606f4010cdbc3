import { createPatient, createPatientFields } from '../../test/factories';
import { applyPatientChanges, buildPatient, isBirthYearAllowed, patientSchema } from './patient';

const TIMESTAMP = '2027-01-12T10:00:00.000Z';
const NOW = Date.parse(TIMESTAMP);

const isValid = (overrides) => patientSchema.safeParse(createPatient(overrides)).success;

describe('field rules', () => {
  test.each([
    ['name', 120],
    ['fileNumber', 40],
    ['diagnosis', 200],
    ['clinicalSummary', 5000],
    ['managementPlan', 5000],
  ])('%s holds %i characters and no more', (field, limit) => {
    expect(isValid({ [field]: 'a'.repeat(limit) })).toBe(true);
    expect(isValid({ [field]: 'a'.repeat(limit + 1) })).toBe(false);
  });

  test('a surrogate pair counts as one character', () => {
    expect(isValid({ name: '𠮷'.repeat(120) })).toBe(true);
  });

  test.each([{ ageYears: 0 }, { ageYears: 130 }, { birthYear: 1890 }])('%j is valid', (fields) => {
    expect(isValid(fields)).toBe(true);
  });

  test.each([
    { name: ' \n' },
    { ageYears: -1 },
    { ageYears: 131 },
    { ageYears: 1.5 },
    { birthYear: 1889 },
    { nextFollowUp: '2027-02-30' },
  ])('%j is invalid', (fields) => {
    expect(isValid(fields)).toBe(false);
  });

  test.each([
    [2027, true],
    [2028, false],
    [null, true],
  ])('in 2027, birth year %s is allowed: %s', (birthYear, isAllowed) => {
    expect(isBirthYearAllowed(birthYear, '2027-12-31')).toBe(isAllowed);
  });
});

describe('completedAt', () => {
  test.each([
    ['active', null],
    ['completed', TIMESTAMP],
  ])('a new %s patient has %s', (status, completedAt) => {
    expect(buildPatient('id', createPatientFields({ status }), NOW).completedAt).toBe(completedAt);
  });

  test('completing stamps it and keeps the follow-up date', () => {
    const patient = createPatient({ nextFollowUp: '2027-01-05' });

    expect(applyPatientChanges(patient, { status: 'completed' }, NOW)).toMatchObject({
      completedAt: TIMESTAMP,
      nextFollowUp: '2027-01-05',
    });
  });

  test('editing a completed patient keeps it', () => {
    const patient = createPatient({ status: 'completed' });

    const edited = applyPatientChanges(patient, { status: 'completed', name: 'Bell' }, NOW);

    expect(edited.completedAt).toBe('2026-12-01T09:00:00.000Z');
  });

  test('reopening clears it', () => {
    const patient = createPatient({ status: 'completed' });

    expect(applyPatientChanges(patient, { status: 'active' }, NOW).completedAt).toBeNull();
  });
});
