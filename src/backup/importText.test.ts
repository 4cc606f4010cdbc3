import { en } from '../i18n/en';
import { describeRejection, describeResult } from './importText';

test.each([
  [{ type: 'notUtf8' }, 'The file is not UTF-8 text, or it is damaged.'],
  [{ type: 'notBackup' }, 'The file is not a Revisit backup.'],
  [{ type: 'newerVersion' }, 'It was made by a newer version of Revisit. Update the app first.'],
  [{ type: 'invalidHeader', field: 'notes' }, '“notes” is missing or not valid.'],
  [
    { type: 'invalidRecord', recordType: 'note', recordNumber: 1200, field: null },
    'Note 1,200 is not a record.',
  ],
])('the rejection %j reads "%s"', (cause, expected) => {
  expect(describeRejection(cause, en)).toBe(expected);
});

test('an import without changes says that the file held nothing new', () => {
  const counts = { added: 0, updated: 0, removed: 0, skipped: 0 };

  expect(describeResult({ patients: counts, notes: counts, orphanNoteCount: 0 }, en)).toBe(
    'The file held nothing new.',
  );
});
