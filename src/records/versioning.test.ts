import { applyChanges, keepNewestById } from './versioning';

const record = { id: 'a', text: 'Old', updatedAt: '2027-01-12T10:00:00.000Z' };
const NEXT_DAY = Date.parse('2027-01-13T10:00:00Z');

test('a change sets updatedAt to the current time', () => {
  expect(applyChanges(record, { text: 'New' }, NEXT_DAY)).toEqual({
    id: 'a',
    text: 'New',
    updatedAt: '2027-01-13T10:00:00.000Z',
  });
});

test('a change advances updatedAt when the clock was set back', () => {
  expect(applyChanges(record, { text: 'New' }, 0).updatedAt).toBe('2027-01-12T10:00:00.001Z');
});

test.each(['Old', undefined])('setting a field to %s leaves the record unchanged', (text) => {
  expect(applyChanges(record, { text }, NEXT_DAY)).toBe(record);
});

test.each([
  ['a later instant wins, although its string is lower', '2027-01-12T06:00:00-05:00', 'New'],
  ['an earlier instant loses, although its string is higher', '2027-01-12T11:00:00+02:00', 'Old'],
  ['the first record wins a tie', '2027-01-12T11:00:00+01:00', 'Old'],
])('within one id, %s', (_title, updatedAt, expectedText) => {
  const records = keepNewestById([record, { id: 'a', text: 'New', updatedAt }]);

  expect(records.map(({ text }) => text)).toEqual([expectedText]);
});
