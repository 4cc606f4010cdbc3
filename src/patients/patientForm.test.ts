import { createPatient } from '../../test/factories';
import {
  createPatientFormSchema,
  getNewPatientFormValues,
  getPatientFormValues,
  parseAge,
  switchAgeMode,
  toPatientChanges,
  toPatientFields,
} from './patientForm';

const TODAY = '2027-01-12';

const createValues = (overrides) => ({ ...getNewPatientFormValues('Bell'), ...overrides });

describe('parseAge', () => {
  test.each([
    ['age', '', { birthYear: null, ageYears: null }],
    ['age', '0', { birthYear: 2027, ageYears: 0 }],
    ['age', ' 130 ', { birthYear: 1897, ageYears: 130 }],
    ['age', '५८', { birthYear: 1969, ageYears: 58 }],
    ['birthYear', '1890', { birthYear: 1890, ageYears: null }],
    ['birthYear', '２０２７', { birthYear: 2027, ageYears: null }],
  ])('accepts %s "%s"', (ageMode, ageText, expectedFields) => {
    expect(parseAge({ ageMode, ageText }, TODAY)).toEqual(expectedFields);
  });

  test.each([
    ['age', '131'],
    ['age', '-1'],
    ['age', '2.5'],
    ['age', '1e2'],
    ['age', '5 8'],
    ['birthYear', '1889'],
    ['birthYear', '2028'],
    ['birthYear', '68'],
  ])('rejects %s "%s"', (ageMode, ageText) => {
    expect(parseAge({ ageMode, ageText }, TODAY)).toBeNull();
  });
});

describe('switchAgeMode', () => {
  test.each([
    ['an age becomes a birth year', 'age', '58', '1969'],
    ['a birth year becomes an age', 'birthYear', '2027', '0'],
    ['blank text stays blank', 'age', '', ''],
    ['a year typed as an age stays', 'age', '1968', '1968'],
    ['a birth year that gives no valid age stays', 'birthYear', '1890', '1890'],
  ])('%s', (_, ageMode, ageText, expectedText) => {
    expect(switchAgeMode({ ageMode, ageText }, TODAY).ageText).toBe(expectedText);
  });
});

describe('getPatientFormValues', () => {
  test.each([
    ['no age', {}, { ageMode: 'age', ageText: '' }],
    ['an age of 0', { ageYears: 0, birthYear: 2027 }, { ageMode: 'age', ageText: '0' }],
    ['only an age', { ageYears: 58 }, { ageMode: 'age', ageText: '58' }],
    ['last year’s age', { ageYears: 58, birthYear: 1968 }, { ageMode: 'age', ageText: '59' }],
    ['only a birth year', { birthYear: 1968 }, { ageMode: 'birthYear', ageText: '1968' }],
  ])('fills the age control for %s', (_, fields, expectedInput) => {
    expect(getPatientFormValues(createPatient(fields), TODAY)).toMatchObject(expectedInput);
  });
});

describe('createPatientFormSchema', () => {
  test('reports an invalid age together with an invalid name', () => {
    const schema = createPatientFormSchema(TODAY, createValues());

    const { error } = schema.safeParse(createValues({ name: '', ageText: '131' }));

    expect(error.issues.map((issue) => issue.path[0])).toEqual(['name', 'ageText']);
  });

  test('accepts an unchanged age that has advanced past the limit', () => {
    const values = createValues({ ageText: '131' });

    expect(createPatientFormSchema(TODAY, values).safeParse(values).success).toBe(true);
  });
});

test('toPatientFields trims a single-line field', () => {
  expect(toPatientFields(createValues({ fileNumber: ' F-1 ' }), TODAY).fileNumber).toBe('F-1');
});

test('toPatientFields keeps a multiline field as typed', () => {
  const values = createValues({ managementPlan: ' - Inhaler\n' });

  expect(toPatientFields(values, TODAY).managementPlan).toBe(' - Inhaler\n');
});

describe('toPatientChanges', () => {
  test('leaves out the fields that were not edited', () => {
    const values = createValues({ ageText: '59', diagnosis: 'Gout' });

    expect(toPatientChanges(values, { diagnosis: 'Gout' }, TODAY)).toEqual({ diagnosis: 'Gout' });
  });

  test('clears both age fields when the age was emptied', () => {
    expect(toPatientChanges(createValues(), { ageText: '' }, TODAY)).toEqual({
      birthYear: null,
      ageYears: null,
    });
  });
});
