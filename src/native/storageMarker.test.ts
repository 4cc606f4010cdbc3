import { storageMarker } from './storageMarker';
import { disk, File, Paths } from './test-support/fileSystemMock';

jest.mock('expo-file-system', () => jest.requireActual('./test-support/fileSystemMock'));

beforeEach(() => disk.reset());

test('the marker does not exist on a fresh install', async () => {
  expect(await storageMarker.exists()).toBe(false);
});

test('the marker exists after create', async () => {
  await storageMarker.create();

  expect(await storageMarker.exists()).toBe(true);
});

test('the marker is an empty file in the document directory', async () => {
  await storageMarker.create();

  expect(new File(Paths.document, 'storage-marker').size).toBe(0);
});

test('create rejects when the disk is full', async () => {
  disk.freeByteCount = 0;

  await expect(storageMarker.create()).rejects.toThrow('No space left on device');
});

test('create writes nothing when the marker exists', async () => {
  await storageMarker.create();
  disk.freeByteCount = 0;

  await expect(storageMarker.create()).resolves.toBeUndefined();
});
