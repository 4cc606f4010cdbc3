import { FakeClock } from '../../test/fakes/fakeClock';
import { getBackupFileName } from './backupFormat';

test('the file name holds the date and the 24-hour time', () => {
  expect(getBackupFileName({ date: '2027-11-23', hour: 17, minute: 45 }, false)).toBe(
    'followup-backup-20271123-1745.json',
  );
});

test('the hour and the minute have two digits each', () => {
  expect(getBackupFileName({ date: '2027-01-02', hour: 0, minute: 5 }, false)).toBe(
    'followup-backup-20270102-0005.json',
  );
});

test('the file name uses local time', () => {
  const clock = new FakeClock();
  clock.timeZone = 'Pacific/Kiritimati';

  expect(getBackupFileName(clock.toLocalTime(Date.parse('2027-01-12T10:30:00Z')), false)).toBe(
    'followup-backup-20270113-0030.json',
  );
});

test('a partial export is labelled in its file name', () => {
  expect(getBackupFileName({ date: '2027-01-12', hour: 10, minute: 0 }, true)).toBe(
    'followup-backup-20270112-1000-partial.json',
  );
});
