import { getMonthWeeks } from './monthGrid';

test.each([
  ['2027-01-01', 1, 5, '2026-12-28', '2027-01-31'],
  ['2027-01-01', 0, 6, '2026-12-27', '2027-02-06'],
  ['2027-01-01', 6, 6, '2026-12-26', '2027-02-05'],
  ['2027-02-01', 1, 4, '2027-02-01', '2027-02-28'],
  ['2028-02-01', 1, 5, '2028-01-31', '2028-03-05'],
])(
  'the month of %s, from weekday %d, has %d weeks from %s to %s',
  (monthStart, firstWeekdayIndex, expectedWeekCount, expectedFirstDate, expectedLastDate) => {
    const weeks = getMonthWeeks(monthStart, firstWeekdayIndex);

    expect(weeks).toHaveLength(expectedWeekCount);
    expect(weeks[0][0]).toBe(expectedFirstDate);
    expect(weeks.at(-1).at(-1)).toBe(expectedLastDate);
  },
);

test('a week holds seven consecutive days, also across a year’s end', () => {
  expect(getMonthWeeks('2027-01-01', 1)[0]).toEqual([
    '2026-12-28',
    '2026-12-29',
    '2026-12-30',
    '2026-12-31',
    '2027-01-01',
    '2027-01-02',
    '2027-01-03',
  ]);
});
