import { createEntries } from '../../test/factories';
import { countGroupRows, getDateGroup } from './dateGroups';

const TODAY = '2027-01-12';

const entries = createEntries(
  ...['2026-11-03', '2027-01-11', '2027-01-12', '2027-01-13', '2027-01-13', null].map(
    (nextFollowUp) => ({ nextFollowUp }),
  ),
);

test('past dates share one group, and each later date has its own', () => {
  expect(entries.map((entry) => getDateGroup(entry, TODAY))).toEqual([
    'beforeToday',
    'beforeToday',
    '2027-01-12',
    '2027-01-13',
    '2027-01-13',
    'noDate',
  ]);
});

test.each([
  ['beforeToday', 0, 2],
  ['2027-01-12', 2, 1],
  ['2027-01-13', 3, 2],
  ['noDate', 5, 1],
])('the group %s, from index %d, has %d rows', (group, startIndex, expectedRowCount) => {
  expect(countGroupRows(entries, startIndex, group, TODAY)).toBe(expectedRowCount);
});
