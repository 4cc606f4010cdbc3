import { createPatient } from '../../test/factories';
import { formatAge, getInitials } from './patientText';

test.each([
  ['no age', {}, null],
  ['an age of 0', { ageYears: 0, birthYear: 2027 }, '0'],
  ['an age typed last year', { ageYears: 58, birthYear: 1968 }, '~59'],
  ['an age without a birth year', { ageYears: 58 }, '58'],
])('formatAge formats %s', (_, fields, expectedText) => {
  expect(formatAge(createPatient(fields), '2027-01-12')).toBe(expectedText);
});

test.each([
  ['Bell', 'B'],
  [' ann marie bell ', 'A\u200CB'],
  ['Bell, Ann', 'B\u200CA'],
  ['Ann (Annie)', 'A\u200CA'],
  ['𠮷田', '𠮷'],
  ['ليلى حسن', 'ل\u200Cح'],
  [',', ''],
])('the initials of "%s" are "%s"', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});
