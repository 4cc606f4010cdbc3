import {
  createBackupValue,
  createPickedFile,
  getRejectionCause,
  readContent,
  readValue,
  SAMPLE_BYTES,
  TODAY,
} from '../../test/backup/backupFiles';
import { createNote, createPatient } from '../../test/factories';
import { readBackup } from './readBackup';

const patient = createPatient();
const note = createNote({ patientId: patient.id });
const cleanValue = createBackupValue({ patients: [patient], notes: [note] });
const cleanText = JSON.stringify(cleanValue, null, 2);

const reverseKeys = (value) => Object.fromEntries(Object.entries(value).reverse());

describe('accepted forms', () => {
  test.each([
    ['indentation', cleanText],
    ['no whitespace', JSON.stringify(cleanValue)],
    ['tabs and surrounding blank lines', `\n\n${JSON.stringify(cleanValue, null, '\t')}\n\n`],
    ['CRLF line ends', cleanText.replaceAll('\n', '\r\n')],
    ['CR line ends', cleanText.replaceAll('\n', '\r')],
    ['a byte-order mark', `\uFEFF${cleanText}`],
    ['Unicode escapes', cleanText.replace('é', '\\u00e9')],
    ['schemaVersion 0', JSON.stringify({ ...cleanValue, schemaVersion: 0 })],
    ['schemaVersion 1.0', cleanText.replace('"schemaVersion": 1', '"schemaVersion": 1.0')],
    ['unknown keys', cleanText.replaceAll('{', '{"comment": {"author": "me"},')],
    ['a __proto__ key', cleanText.replaceAll('{', '{"__proto__": {"name": "Other"},')],
    [
      'reversed keys',
      JSON.stringify(
        reverseKeys({
          ...cleanValue,
          patients: [reverseKeys(patient)],
          notes: [reverseKeys(note)],
        }),
      ),
    ],
  ])('a file with %s gives the records of the clean file', async (_, text) => {
    expect(await readContent(text)).toStrictEqual({
      exportedAt: '2027-01-12T10:00:00.000Z',
      patients: [patient],
      notes: [note],
      duplicateCount: 0,
    });
  });

  test('a backup without records is accepted', async () => {
    expect(await readValue({})).toMatchObject({ patients: [], notes: [] });
  });
});

describe('rejected files', () => {
  const JPEG_HEADER = Buffer.from('ffd8ffe000104a46494600010100000100010000', 'hex');
  const NESTED_ARRAYS = '['.repeat(100_000) + ']'.repeat(100_000);

  test.each([
    ['an empty file', 'empty', ''],
    ['only a byte-order mark', 'empty', '\uFEFF'],
    ['only whitespace', 'empty', ' \r\n'],
    ['a photo', 'notUtf8', JPEG_HEADER],
    ['UTF-16 LE', 'notUtf8', Buffer.from(`\uFEFF${cleanText}`, 'utf16le')],
    ['UTF-16 BE', 'notUtf8', Buffer.from(`\uFEFF${cleanText}`, 'utf16le').swap16()],
    ['Latin-1', 'notUtf8', Buffer.from(cleanText, 'latin1')],
    ['a truncated backup', 'notJson', cleanText.slice(0, -40)],
    ['two concatenated backups', 'notJson', cleanText + cleanText],
    ['a trailing comma', 'notJson', cleanText.replace(/\n}$/, ',\n}')],
    ['CSV', 'notJson', 'name,fileNumber\nBell,F-001\n'],
    ['unclosed deeply nested JSON', 'notJson', '['.repeat(100_000)],
    ['deeply nested JSON', 'notBackup', NESTED_ARRAYS],
    ['another JSON object', 'notBackup', '{"name":"revisit","version":"1.0.0"}'],
    ['a JSON array', 'notBackup', JSON.stringify([patient])],
    ['JSON null', 'notBackup', 'null'],
  ])('%s is rejected as %s', async (_, type, content) => {
    expect(await getRejectionCause(readContent(content))).toEqual({ type });
  });

  test('a backup cut at any byte is rejected', async () => {
    const causeTypes = new Set();
    // The last byte is a line feed, without which the file is still whole.
    for (let byteCount = 1; byteCount < SAMPLE_BYTES.length - 1; byteCount++) {
      const cause = await getRejectionCause(readContent(SAMPLE_BYTES.subarray(0, byteCount)));
      causeTypes.add(cause?.type);
    }

    expect(causeTypes).toEqual(new Set(['notJson', 'notUtf8']));
  });
});

describe('header', () => {
  test.each([undefined, null, 'other-backup', 'FOLLOWUP-BACKUP'])(
    'format %p is not a backup',
    async (format) => {
      expect(await getRejectionCause(readValue({ format }))).toEqual({ type: 'notBackup' });
    },
  );

  test('schemaVersion 2 was made by a newer version, whatever its other fields', async () => {
    const cause = await getRejectionCause(readValue({ schemaVersion: 2, patients: undefined }));

    expect(cause).toEqual({ type: 'newerVersion' });
  });

  test.each([
    ['schemaVersion', undefined],
    ['schemaVersion', '1'],
    ['schemaVersion', 0.5],
    ['exportedAt', undefined],
    ['exportedAt', '2027-01-12'],
    ['patients', undefined],
    ['patients', {}],
    ['notes', undefined],
    ['notes', null],
  ])('%s with the value %p is rejected by name', async (field, value) => {
    expect(await getRejectionCause(readValue({ [field]: value }))).toEqual({
      type: 'invalidHeader',
      field,
    });
  });
});

describe('the picked file', () => {
  const failRead = () => Promise.reject(new Error('EIO'));
  const createFile = (overrides) => ({ ...createPickedFile(cleanText), ...overrides });

  test('a file of exactly 200 MB is accepted', async () => {
    const file = createFile({ byteCount: 200_000_000 });

    expect(await getRejectionCause(readBackup(file, TODAY))).toBeNull();
  });

  test('a file over 200 MB is rejected without being read', async () => {
    const file = createFile({ byteCount: 200_000_001, readBytes: jest.fn() });

    expect(await getRejectionCause(readBackup(file, TODAY))).toEqual({ type: 'tooLarge' });
    expect(file.readBytes).not.toHaveBeenCalled();
  });

  test('a read failure is reported as unreadable', async () => {
    const file = createFile({ readBytes: failRead });

    expect(await getRejectionCause(readBackup(file, TODAY))).toEqual({ type: 'unreadable' });
  });

  test.each([
    ['valid', {}],
    ['invalid', createPickedFile('{}')],
    ['too large', { byteCount: 200_000_001 }],
    ['unreadable', { readBytes: failRead }],
  ])('the copy of a file that is %s is discarded', async (_, overrides) => {
    const file = createFile({ ...overrides, discard: jest.fn() });

    await getRejectionCause(readBackup(file, TODAY));

    expect(file.discard).toHaveBeenCalledTimes(1);
  });
});

test('progress is reported after each batch of patients and notes', async () => {
  const patients = Array.from({ length: 250 }, () => createPatient());
  const notes = Array.from({ length: 750 }, () => createNote({ patientId: patients[0].id }));
  const file = createPickedFile(JSON.stringify(createBackupValue({ patients, notes })));
  const onProgress = jest.fn();

  await readBackup(file, TODAY, onProgress);

  expect(onProgress.mock.calls.flat()).toEqual([0.25, 0.5, 0.75, 1]);
});
