import {
  addDays,
  addMonths,
  createCalendarDate,
  getDayOfMonth,
  getDaysBetween,
  getMonthStart,
  getWeekdayIndex,
  getYear,
  toUtcMidnight,
} from './calendarDate';

describe.each([
  ['a year end', '2026-12-25', 14, '2027-01-08'],
  ['a leap day', '2028-02-28', 2, '2028-03-01'],
  ['the start of daylight saving in Europe', '2027-03-27', 2, '2027-03-29'],
  ['the end of daylight saving in the United States', '2027-11-06', 2, '2027-11-08'],
  ['the end of daylight saving in New Zealand', '2027-04-05', -2, '2027-04-03'],
])('across %s', (_name, startDate, dayCount, endDate) => {
  test('addDays reaches the end date', () => {
    expect(addDays(startDate, dayCount)).toBe(endDate);
  });

  test('getDaysBetween counts whole days', () => {
    expect(getDaysBetween(startDate, endDate)).toBe(dayCount);
  });
});

test.each([
  ['2027-01-15', 3, '2027-04-15'],
  ['2026-08-31', 6, '2027-02-28'],
  ['2027-08-31', 6, '2028-02-29'],
  ['2028-02-29', 12, '2029-02-28'],
  ['2027-03-31', -1, '2027-02-28'],
])('%s plus %i months is %s', (startDate, monthCount, endDate) => {
  expect(addMonths(startDate, monthCount)).toBe(endDate);
});

test('a date is built with padded parts', () => {
  expect(createCalendarDate(2027, 1, 2)).toBe('2027-01-02');
});

test('a date converts to midnight UTC', () => {
  expect(toUtcMidnight('1970-01-02')).toBe(86_400_000);
});

test.each([
  ['year', getYear, 2027],
  ['day of the month', getDayOfMonth, 31],
  ['weekday index', getWeekdayIndex, 0],
  ['month start', getMonthStart, '2027-01-01'],
])('the %s is read from a date', (_name, getPart, expectedPart) => {
  expect(getPart('2027-01-31')).toBe(expectedPart);
});
