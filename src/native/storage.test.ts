import AsyncStorage from '@react-native-async-storage/async-storage';

import { createStorage } from './storage';

const mockValues = new Map<string, string>();
const mockUnreadableKeys = new Set<string>();

jest.mock('@react-native-async-storage/async-storage', () => {
  // As on iOS, a read error carries its key and is reported once; the key is then absent.
  function readValue(key: string) {
    if (mockUnreadableKeys.delete(key)) {
      mockValues.delete(key);
      throw Object.assign(new Error('Failed to read storage file.'), { key });
    }
    return mockValues.get(key) ?? null;
  }

  return {
    getItem: jest.fn(async (key: string) => readValue(key) || null),
    multiGet: async (keys: string[]) => keys.map((key) => [key, readValue(key)]),
    getAllKeys: async () => [...mockValues.keys()],
    setItem: jest.fn(async (key: string, value: string) => void mockValues.set(key, value)),
    multiSet: jest.fn(async (entries: [string, string][]) => {
      if (entries.length === 0) {
        throw new Error('Expected array of key-value pairs as first argument to multiSet');
      }
      entries.forEach(([key, value]) => mockValues.set(key, value));
    }),
    multiRemove: async (keys: string[]) => keys.forEach((key) => mockValues.delete(key)),
  };
});

beforeEach(() => {
  mockValues.clear();
  mockUnreadableKeys.clear();
});

test('get returns the value that was set', async () => {
  const storage = createStorage();
  await storage.set('manifest', '{}');

  expect(await storage.get('manifest')).toBe('{}');
});

test('get returns null for an absent key', async () => {
  expect(await createStorage().get('manifest')).toBeNull();
});

test('an empty value is not reported as absent', async () => {
  mockValues.set('manifest', '');

  expect(await createStorage().get('manifest')).toBe('');
});

test('getMany returns values in the order of its keys', async () => {
  const storage = createStorage();
  await storage.setMany([
    ['a', '1'],
    ['b', '2'],
  ]);

  expect(await storage.getMany(['b', 'absent', 'a'])).toEqual(['2', null, '1']);
});

test('remove deletes only the given keys', async () => {
  const storage = createStorage();
  mockValues.set('a', '1').set('b', '2');
  await storage.remove(['a']);

  expect(await storage.getAllKeys()).toEqual(['b']);
});

test('getMany accepts an empty array', async () => {
  expect(await createStorage().getMany([])).toEqual([]);
});

test.each(['setMany', 'remove'] as const)('%s accepts an empty array', async (methodName) => {
  await expect(createStorage()[methodName]([])).resolves.toBeUndefined();
});

test('set rejects when the disk is full', async () => {
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('database or disk is full'));

  await expect(createStorage().set('a', '1')).rejects.toThrow('database or disk is full');
});

test('setMany rejects when the disk is full', async () => {
  jest.mocked(AsyncStorage.multiSet).mockRejectedValueOnce(new Error('database or disk is full'));

  await expect(createStorage().setMany([['a', '1']])).rejects.toThrow('database or disk is full');
});

test('getMany rejects when one of its values is unreadable', async () => {
  mockValues.set('a', '1');
  mockUnreadableKeys.add('b');

  await expect(createStorage().getMany(['a', 'b'])).rejects.toThrow('Failed to read storage file.');
});

describe('after a failed read of two unreadable values', () => {
  async function createStorageAfterFailedRead() {
    const storage = createStorage();
    mockValues.set('readable', '1');
    mockUnreadableKeys.add('a').add('b');
    await Promise.allSettled([storage.getMany(['a', 'readable', 'absent', 'b'])]);
    return storage;
  }

  test.each(['a', 'b'])('a second read of key %s rejects', async (key) => {
    const storage = await createStorageAfterFailedRead();

    await expect(storage.get(key)).rejects.toThrow(`An earlier read of key "${key}" failed`);
  });

  test('the other keys of that read are unaffected', async () => {
    const storage = await createStorageAfterFailedRead();

    expect(await storage.getMany(['readable', 'absent'])).toEqual(['1', null]);
  });

  test('a rewritten key is readable', async () => {
    const storage = await createStorageAfterFailedRead();
    await storage.set('a', '2');

    expect(await storage.get('a')).toBe('2');
  });

  test('a removed key is absent', async () => {
    const storage = await createStorageAfterFailedRead();
    await storage.remove(['a']);

    expect(await storage.get('a')).toBeNull();
  });
});

test('a transient database error does not mark an absent key as unreadable', async () => {
  const storage = createStorage();
  jest.mocked(AsyncStorage.getItem).mockRejectedValueOnce(new Error('Database Error'));
  await Promise.allSettled([storage.get('absent')]);

  expect(await storage.get('absent')).toBeNull();
});
