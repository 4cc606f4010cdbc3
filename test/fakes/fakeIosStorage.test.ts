import { FakeIosStorage } from './fakeIosStorage';

const OLD_VALUE = 'old'.padEnd(1025);
const NEW_VALUE = 'new'.padEnd(1025);

const createStorage = () => new FakeIosStorage(new Map([['key', OLD_VALUE]]));

test('a value whose write failed is returned until the next process', async () => {
  const storage = createStorage();
  storage.rejectsWrites = true;

  await expect(storage.set('key', NEW_VALUE)).rejects.toThrow();

  expect(await storage.get('key')).toBe(NEW_VALUE);
  expect(await storage.restart().get('key')).toBe(OLD_VALUE);
});

test('a batch stores the entries after one that failed', async () => {
  const storage = new FakeIosStorage();
  storage.shouldFail = ({ key }) => key === 'first';

  const batch = storage.setMany(['first', 'second'].map((key) => [key, NEW_VALUE]));

  await expect(batch).rejects.toThrow();
  expect(await storage.restart().getAllKeys()).toEqual(['second']);
});

test('a process kill while a value shrinks to the inline size loses its key', async () => {
  const storage = createStorage();
  storage.stopAfter(1);

  await expect(storage.set('key', 'short')).rejects.toThrow();

  expect(await storage.restart().get('key')).toBeNull();
});

describe('after a read error', () => {
  let storage;

  beforeEach(async () => {
    storage = createStorage();
    storage.failNextRead('key');
    await expect(storage.get('key')).rejects.toThrow();
  });

  test('the key reads as null', async () => {
    expect(await storage.get('key')).toBeNull();
  });

  test('the next process reads the value', async () => {
    expect(await storage.restart().get('key')).toBe(OLD_VALUE);
  });

  test('a write of another key loses the value', async () => {
    await storage.set('otherKey', 'value');

    expect(await storage.restart().get('key')).toBeNull();
  });
});
