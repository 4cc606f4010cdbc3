import { describePatient, toDuration } from './formatting';

test.each([
  [13, 13, 'day'],
  [14, 2, 'week'],
  [91, 13, 'week'],
  [92, 3, 'month'],
  [730, 24, 'month'],
  [731, 2, 'year'],
])('%d days round down to %d × %s', (dayCount, count, unit) => {
  expect(toDuration(dayCount)).toEqual({ count, unit });
});

test.each([
  ['F-1', 'Bell · F-1'],
  ['', 'Bell'],
])('a patient with the file number "%s" is described as "%s"', (fileNumber, expected) => {
  expect(describePatient({ name: 'Bell', fileNumber })).toBe(expected);
});

test('an Arabic name is isolated, so the file number stays after it', () => {
  expect(describePatient({ name: 'ليلى', fileNumber: '12' })).toBe('\u200E\u2068ليلى\u2069 · 12');
});
