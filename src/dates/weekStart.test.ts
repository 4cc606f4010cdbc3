import { getFirstWeekdayIndex } from './weekStart';

test.each([
  ['en-GB', 1],
  ['en-US', 0],
  ['fr-CA', 0],
  ['ar-EG', 6],
  ['dv-MV', 5],
  ['zh-Hant-TW', 0],
  ['ar-SA-u-ca-islamic', 0],
])('the week in %s starts on weekday %d', (locale, expectedIndex) => {
  expect(getFirstWeekdayIndex(locale)).toBe(expectedIndex);
});

test.each(['fr', 'es-419'])(
  'the week in %s, which names no country, starts on Monday',
  (locale) => {
    expect(getFirstWeekdayIndex(locale)).toBe(1);
  },
);

test.each([
  ['en-US-u-rg-gbzzzz', 1],
  ['en-GB-u-rg-uszzzz', 0],
])('the region override of %s gives weekday %d', (locale, expectedIndex) => {
  expect(getFirstWeekdayIndex(locale)).toBe(expectedIndex);
});

test('the user’s own first weekday overrides the region', () => {
  expect(getFirstWeekdayIndex('en-US-u-fw-wed-mu-celsius')).toBe(3);
});
