import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';

import { backupFiles } from './backupFiles';
import { describeOnPlatform } from './test-support/describeOnPlatform';
import { disk, File, Paths } from './test-support/fileSystemMock';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => jest.requireActual('./test-support/fileSystemMock'));

const COPY_URI =
  Platform.OS === 'ios'
    ? 'file:///private/var/mobile/Containers/Data/Application/4F2A/tmp/app.revisit.followup-Inbox/backup.json'
    : 'file:///data/user/0/app.revisit.followup/cache/DocumentPicker/91C3.json';

/** The picker's result has no `size`, as with some Android providers. */
function mockPickerResult(uri: string): void {
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri, name: 'backup.json', lastModified: 0 }],
  });
}

async function pickFile(content: string | Uint8Array = '{}', uri = COPY_URI) {
  new File(uri).write(content);
  mockPickerResult(uri);
  return (await backupFiles.pickFile())!;
}

beforeEach(() => {
  disk.reset();
  jest.mocked(getDocumentAsync).mockReset();
});

test('a cancelled chooser resolves null', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await backupFiles.pickFile()).toBeNull();
});

test('byteCount is known when the picker reports no size', async () => {
  expect((await pickFile('"é"')).byteCount).toBe(4);
});

test('readBytes returns the undecoded bytes', async () => {
  const pickedFile = await pickFile(Uint8Array.of(0xef, 0xbb, 0xbf, 0xff));

  expect([...(await pickedFile.readBytes())]).toEqual([0xef, 0xbb, 0xbf, 0xff]);
});

test('readBytes returns no bytes for an empty file', async () => {
  const pickedFile = await pickFile('');

  expect(await pickedFile.readBytes()).toHaveLength(0);
});

test('readBytes joins the batches of a large file', async () => {
  const content = new Uint8Array(9_000_001).fill(1).fill(2, 4_194_304).fill(3, 9_000_000);
  const bytes = await (await pickFile(content)).readBytes();

  expect([bytes[4_194_303], bytes[4_194_304], bytes[9_000_000]]).toEqual([1, 2, 3]);
});

test('readBytes rejects when the file is shorter than byteCount', async () => {
  const pickedFile = await pickFile('1234');
  new File(COPY_URI).write('12');

  await expect(pickedFile.readBytes()).rejects.toThrow('ended at offset 2, expected 4 bytes');
});

test('the copy is closed and deleted once read', async () => {
  await (await pickFile()).readBytes();

  expect([disk.files.size, disk.openHandleCount]).toEqual([0, 0]);
});

test('discard deletes a copy that was not read', async () => {
  (await pickFile()).discard();

  expect(disk.files.size).toBe(0);
});

test('discard does not throw after the copy was read', async () => {
  const pickedFile = await pickFile();
  await pickedFile.readBytes();

  expect(() => pickedFile.discard()).not.toThrow();
});

test.each([
  'content://com.android.externalstorage.documents/app.revisit.followup/backup.json',
  'file:///private/var/mobile/Library/Mobile%20Documents/com~apple~CloudDocs/backup.json',
])('discard never deletes the original at %s', async (originalUri) => {
  (await pickFile('{}', originalUri)).discard();

  expect(new File(originalUri).exists).toBe(true);
});

test('pickFile rejects when the picked file does not exist', async () => {
  mockPickerResult(COPY_URI);

  await expect(backupFiles.pickFile()).rejects.toThrow('not a readable file');
});

test('a disk that fills while the picker copies leaves no partial copy', async () => {
  new File(COPY_URI).write('{"pat');
  jest.mocked(getDocumentAsync).mockRejectedValue(new Error('No space left on device'));

  await expect(backupFiles.pickFile()).rejects.toThrow('No space left on device');
  expect(disk.files.size).toBe(0);
});

test.each([
  ['launch', false],
  ['foreground', true],
  ['lock', true],
] as const)('after %s, an unread copy exists: %s', (event, expectedExists) => {
  new File(COPY_URI).write('{}');
  backupFiles.deleteTemporaryFiles(event);

  expect(new File(COPY_URI).exists).toBe(expectedExists);
});

test('launch keeps files that the picker did not create', () => {
  new File(Paths.cache, 'fonts/Manrope.ttf').write('font');
  new File(Paths.document.parentDirectory, 'tmp/other/file').write('other');
  backupFiles.deleteTemporaryFiles('launch');

  expect(disk.files.size).toBe(2);
});

describeOnPlatform('ios', () => {
  test('the chooser accepts any type and makes no second copy', async () => {
    await pickFile();

    expect(getDocumentAsync).toHaveBeenCalledWith({ type: '*/*', copyToCacheDirectory: false });
  });
});

describeOnPlatform('android', () => {
  test('the chooser accepts any type and copies the file', async () => {
    await pickFile();

    expect(getDocumentAsync).toHaveBeenCalledWith({ type: '*/*', copyToCacheDirectory: true });
  });
});
