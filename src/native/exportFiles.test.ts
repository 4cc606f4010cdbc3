import { shareAsync } from 'expo-sharing';

import { backupFiles } from './backupFiles';
import { describeOnPlatform } from './test-support/describeOnPlatform';
import { disk } from './test-support/fileSystemMock';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-file-system', () => jest.requireActual('./test-support/fileSystemMock'));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const FILE_NAME = 'followup-backup-20270112-0900.json';

function readStoredTexts(): string[] {
  return [...disk.files.values()].map((file) => new TextDecoder().decode(file.bytes));
}

function writeExport(text = '{}') {
  const writer = backupFiles.createExport(FILE_NAME);
  writer.append(text);
  return writer;
}

beforeEach(() => {
  disk.reset();
  jest.mocked(shareAsync).mockReset();
  jest.useFakeTimers({ now: new Date('2027-01-12T09:00:00Z') });
});

test('appended batches are stored in order as UTF-8', () => {
  writeExport('["Ångström",').append('"علي"]');

  expect(readStoredTexts()).toEqual(['["Ångström","علي"]']);
});

test('append returns the UTF-8 byte count', () => {
  expect(backupFiles.createExport(FILE_NAME).append('aé😀')).toBe(7);
});

test('the share sheet receives the named file from the cache directory, as JSON', async () => {
  await writeExport().share('Save backup');

  expect(shareAsync).toHaveBeenCalledWith(
    expect.stringMatching(/\/(Caches|cache)\/exports\/[^/]+\/followup-backup-20270112-0900\.json$/),
    { dialogTitle: 'Save backup', mimeType: 'application/json' },
  );
});

test('the file is complete and closed while the share sheet is open', () => {
  void writeExport().share('Save backup');

  expect([readStoredTexts(), disk.openHandleCount]).toEqual([['{}'], 0]);
});

test('two exports with the same name do not overwrite each other', () => {
  writeExport('1');
  writeExport('2');

  expect(readStoredTexts()).toEqual(['1', '2']);
});

test('createExport throws when the disk is full', () => {
  disk.freeByteCount = 0;

  expect(() => backupFiles.createExport(FILE_NAME)).toThrow(/No space left|No such file/);
});

test('a disk that fills during append leaves no partial file', () => {
  disk.freeByteCount = 3;

  expect(() => writeExport('{"patients":[]}')).toThrow('No space left on device');
  expect(readStoredTexts()).toEqual([]);
});

test('a share sheet that fails to open leaves no file', async () => {
  jest.mocked(shareAsync).mockRejectedValue(new Error('Another share request is in progress'));

  await expect(writeExport().share('Save backup')).rejects.toThrow('Another share request');
  expect(readStoredTexts()).toEqual([]);
});

test('a file that the system evicted from the cache is not shared', async () => {
  const writer = writeExport();
  disk.files.clear();

  await expect(writer.share('Save backup')).rejects.toThrow('size is null, expected 2 bytes');
  expect(shareAsync).not.toHaveBeenCalled();
});

test('discard closes and deletes the file', () => {
  writeExport().discard();

  expect([readStoredTexts(), disk.openHandleCount]).toEqual([[], 0]);
});

test('a second discard does not throw', () => {
  const writer = writeExport();
  writer.discard();

  expect(() => writer.discard()).not.toThrow();
});

test.each(['launch', 'foreground', 'lock'] as const)(
  'cleanup at %s does not throw when no temporary directory exists',
  (event) => {
    expect(() => backupFiles.deleteTemporaryFiles(event)).not.toThrow();
  },
);

test('cleanup does not throw when a file cannot be deleted', () => {
  writeExport();
  jest.setSystemTime(new Date('2027-01-13T09:00:00Z'));
  disk.isDeleteFailing = true;

  expect(() => backupFiles.deleteTemporaryFiles('launch')).not.toThrow();
});

describeOnPlatform('ios', () => {
  test('the file is deleted when the share sheet closes, completed or cancelled', async () => {
    await writeExport().share('Save backup');

    expect(readStoredTexts()).toEqual([]);
  });

  test.each([
    ['lock', []],
    ['launch', []],
    ['foreground', ['{}']],
  ] as const)('with the share sheet open, %s leaves %j', (event, expectedTexts) => {
    jest.mocked(shareAsync).mockReturnValue(new Promise(() => undefined));
    void writeExport().share('Save backup');
    backupFiles.deleteTemporaryFiles(event);

    expect(readStoredTexts()).toEqual(expectedTexts);
  });
});

describeOnPlatform('android', () => {
  test('the file remains after the share sheet closes, completed or cancelled', async () => {
    await writeExport().share('Save backup');

    expect(readStoredTexts()).toEqual(['{}']);
  });

  test.each([
    ['launch', '09:59:59', ['{}']],
    ['launch', '10:00:00', []],
    ['foreground', '09:59:59', ['{}']],
    ['foreground', '10:00:00', []],
    ['lock', '10:00:00', ['{}']],
  ] as const)('after an export at 09:00, %s at %s leaves %j', (event, time, expectedTexts) => {
    writeExport();
    jest.setSystemTime(new Date(`2027-01-12T${time}Z`));
    backupFiles.deleteTemporaryFiles(event);

    expect(readStoredTexts()).toEqual(expectedTexts);
  });

  test('a recent export remains when an older one expires', () => {
    writeExport('old');
    jest.setSystemTime(new Date('2027-01-12T10:30:00Z'));
    writeExport('recent');
    backupFiles.deleteTemporaryFiles('foreground');

    expect(readStoredTexts()).toEqual(['recent']);
  });

  test('an export expires when the clock is set back by a day', () => {
    writeExport();
    jest.setSystemTime(new Date('2027-01-11T09:00:00Z'));
    backupFiles.deleteTemporaryFiles('foreground');

    expect(readStoredTexts()).toEqual([]);
  });
});
