import { createDateFormatter } from './dateFormatter';

const formatter = createDateFormatter('en-US', 2027);

test.each([
  ['short', 'Jan 5'],
  ['weekday', 'Tue, Jan 5'],
  ['medium', 'Tue, January 5'],
  ['long', 'Tuesday, January 5'],
])('the %s style of a date in the current year is "%s"', (style, expectedText) => {
  expect(formatter.formatDate('2027-01-05', style)).toBe(expectedText);
});

test('a date in another year shows its year', () => {
  expect(formatter.formatDate('2026-12-31', 'short')).toBe('Dec 31, 2026');
});

test('a date follows the locale', () => {
  expect(createDateFormatter('fr-FR', 2027).formatDate('2027-01-05', 'long')).toBe(
    'mardi 5 janvier',
  );
});

test('a locale with another calendar still shows the Gregorian date', () => {
  expect(createDateFormatter('en-US-u-ca-persian', 2027).formatMonth('2027-01-05')).toBe(
    'January 2027',
  );
});

test('a time that daylight saving skips in some zones shows as given', () => {
  expect(formatter.formatDateTime({ date: '2027-03-14', hour: 2, minute: 30 })).toMatch(
    /^Sun, Mar 14, 2027,? (at )?2:30\sAM$/,
  );
});

test('a weekday initial is one letter', () => {
  expect(formatter.formatWeekdayInitial('2027-01-06')).toBe('W');
});
