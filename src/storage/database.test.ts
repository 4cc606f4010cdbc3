import { generateId } from '../../test/factories';
import { FakeStorage, FakeStorageMarker } from '../../test/fakes/fakeStorage';
import { getStoredKeys, getStoredText } from '../../test/testStores';
import { openDatabase } from './database';

let storage;
let storageMarker;
let database;

const writeRows = (rows) =>
  database.commit((transaction) => transaction.writePartition('rows/0', rows));
const readRows = () => database.read((reader) => reader.readPartition('rows/0'));

beforeEach(async () => {
  storage = new FakeStorage();
  storageMarker = new FakeStorageMarker();
  database = await openDatabase({ storage, storageMarker, generateId });
  await writeRows(['old']);
  storage.operations.length = 0;
});

test('a commit writes its chunks, then the manifest, then removes the old chunks', async () => {
  const [oldKey] = getStoredKeys(storage, 'rows/');

  await writeRows(['new']);

  const [newKey] = getStoredKeys(storage, 'rows/');
  expect(storage.operations).toEqual([
    { type: 'write', key: newKey },
    { type: 'write', key: 'manifest' },
    { type: 'list' },
    { type: 'remove', key: oldKey },
  ]);
});

test('a commit creates the marker', () => {
  expect(storageMarker.isCreated).toBe(true);
});

test('the manifest of an empty database is above 1,024 characters', async () => {
  await writeRows([]);

  expect(storage.values.get('manifest')).toHaveLength(1025);
});

test('a commit that fails before the manifest write removes its own chunks', async () => {
  const commit = database.commit(async (transaction) => {
    await transaction.writePartition('rows/0', ['new']);
    storage.rejectsWrites = true;
    await transaction.writePartition('rows/1', ['new']);
  });

  await expect(commit).rejects.toThrow('The disk is full');
  expect(getStoredText(storage)).not.toContain('new');
});

describe('after a failed manifest write', () => {
  beforeEach(async () => {
    storage.shouldFail = ({ key }) => key === 'manifest';
    await expect(writeRows(['failed'])).rejects.toThrow();
    storage.shouldFail = () => false;
  });

  test('reads return the old rows', async () => {
    expect(await readRows()).toEqual(['old']);
  });

  test('the chunks of both versions stay', () => {
    expect(getStoredKeys(storage, 'rows/')).toHaveLength(2);
  });

  test('the next commit removes the chunks of the failed one', async () => {
    await database.commit(async () => {});

    expect(getStoredText(storage)).not.toContain('failed');
  });
});

test.each([
  ['removal of old chunks', () => (storage.shouldFail = ({ type }) => type === 'remove')],
  ['marker write', () => (storageMarker.create = () => Promise.reject(new Error('Failed')))],
])('a failed %s does not fail the commit', async (_name, injectFailure) => {
  injectFailure();

  await writeRows(['new']);

  expect(await readRows()).toEqual(['new']);
});

test('a read error inside a commit leaves its new chunks in storage', async () => {
  storage.shouldFail = ({ type }) => type === 'read';

  const commit = database.commit(async (transaction) => {
    await transaction.writePartition('rows/1', ['new']);
    await transaction.readPartition('rows/0');
  });

  await expect(commit).rejects.toThrow();
  expect(getStoredKeys(storage, 'rows/')).toHaveLength(2);
});

test('the error for a malformed chunk does not quote it', async () => {
  storage.values.set(getStoredKeys(storage, 'rows/')[0], 'Laurent');

  await expect(readRows()).rejects.toThrow(/^Value "rows\/0" is not valid JSON$/);
});

test('a database that lost its manifest rejects reads instead of returning no rows', async () => {
  storage.values.delete('manifest');
  database = await openDatabase({ storage, storageMarker, generateId });

  await expect(readRows()).rejects.toThrow('Database status is "damaged"');
});

test('a database that is not damaged cannot be rebuilt', async () => {
  await expect(database.rebuild(async () => {})).rejects.toThrow('expected "damaged"');
});
