import type { z } from 'zod';

import type { DeviceServices } from '../device/deviceServices';
import { createObservable, type Observable } from '../state/observable';
import { ignoreError } from '../utilities/ignoreError';
import { getListedChunkKeys, parseChunkKey, removeUnlistedChunks } from './chunks';
import { DatabaseStatusError, NewerFormatError, StorageReadError } from './errors';
import { createValueWriter, readJsonValue, type ValueWriter } from './jsonValues';
import { EMPTY_MANIFEST, type Manifest, readManifest, writeManifest } from './manifest';
import { salvageRows } from './salvage';
import { createSerialQueue } from './serialQueue';
import {
  beginTransaction,
  createPartitionReader,
  type PartitionReader,
  type ReadGuard,
  type Transaction,
} from './transaction';

/** Any status but `ready` blocks writes: on iOS, a write makes a transient read error permanent. */
export type DatabaseStatus = 'ready' | 'damaged' | 'newerFormat';

type ValueWriteTask = (writeValue: ValueWriter) => Promise<void>;

/**
 * Atomic commits over `Storage`. Every method runs in one serial queue, so a task that awaits
 * another method deadlocks.
 */
export interface Database {
  status: Observable<DatabaseStatus>;
  /** Runs `task` on one consistent state. Rejects unless the status is `ready`. */
  read<Result>(task: (reader: PartitionReader) => Promise<Result>): Promise<Result>;
  /** Stores everything that `task` writes, or nothing. */
  commit<Result>(task: (transaction: Transaction) => Promise<Result>): Promise<Result>;
  /** Resolves null when `key` has no value. */
  readValue<Value>(key: string, schema: z.ZodType<Value>): Promise<Value | null>;
  /** Like `readValue`, but a missing value is damage unless the app is freshly installed. */
  readRequiredValue<Value>(key: string, schema: z.ZodType<Value>): Promise<Value | null>;
  writeValues(task: ValueWriteTask): Promise<void>;
  /** Registers `task` to write required values before the first commit of a fresh install. */
  beforeFirstCommit(task: ValueWriteTask): void;
  /** Returns the rows of `tableName` that can still be read and match `schema`. Writes nothing. */
  salvageRows<Row>(tableName: string, schema: z.ZodType<Row>): Promise<Row[]>;
  /** Replaces a damaged database with what `task` writes, and ends the block on writes. */
  rebuild(
    task: (transaction: Transaction, writeValue: ValueWriter) => Promise<void>,
  ): Promise<void>;
}

export type DatabaseServices = Pick<DeviceServices, 'storage' | 'storageMarker' | 'generateId'>;

// The last 12 hexadecimal digits of a UUID are 48 random bits.
const COMMIT_ID_LENGTH = 12;

/** Never rejects: a failure to open is reported through `status`. */
export async function openDatabase(services: DatabaseServices): Promise<Database> {
  const { storage, storageMarker, generateId } = services;
  const status = createObservable<DatabaseStatus>('ready');
  const enqueue = createSerialQueue();
  const writeValue = createValueWriter(storage);
  const firstCommitTasks: ValueWriteTask[] = [];

  const guardRead: ReadGuard = async (read) => {
    try {
      return await read();
    } catch (error) {
      if (error instanceof NewerFormatError) status.setSnapshot('newerFormat');
      else if (status.getSnapshot() === 'ready') status.setSnapshot('damaged');
      throw error;
    }
  };

  let manifest = await guardRead(() => loadManifest(services)).catch(() => null);

  function assertStatus(expectedStatus: DatabaseStatus) {
    if (status.getSnapshot() !== expectedStatus) {
      throw new DatabaseStatusError(
        `Database status is "${status.getSnapshot()}", expected "${expectedStatus}"`,
      );
    }
  }

  async function runCommit<Result>(
    baseManifest: Manifest,
    task: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result> {
    const initialStatus = status.getSnapshot();
    const commitId = generateId().slice(-COMMIT_ID_LENGTH);
    const pending = beginTransaction(storage, baseManifest, commitId, guardRead);

    const result = await task(pending.transaction).catch(async (error: unknown) => {
      // No manifest can list these chunks yet. Left behind, those of an import that filled the
      // disk would make every later commit fail. After a read error, nothing may be removed.
      if (status.getSnapshot() === initialStatus) {
        await storage.remove(pending.writtenKeys).catch(ignoreError);
      }
      throw error;
    });

    // The commit point. After a failure here nothing is removed, because iOS can later return a
    // manifest whose write failed.
    await writeManifest(writeValue, pending.nextManifest);
    manifest = pending.nextManifest;
    pending.commitCallbacks.forEach((callback) => callback());

    // The next commit repeats both steps, so their failure does not fail this one.
    await removeUnlistedChunks(storage, manifest).catch(ignoreError);
    await storageMarker.create().catch(ignoreError);
    return result;
  }

  function readValue<Value>(key: string, schema: z.ZodType<Value>) {
    return guardRead(() => readJsonValue(storage, key, schema));
  }

  return {
    status,

    read: (task) =>
      enqueue(async () => {
        if (status.getSnapshot() !== 'ready') {
          throw new StorageReadError(`Database status is "${status.getSnapshot()}"`);
        }
        return task(createPartitionReader(storage, manifest ?? EMPTY_MANIFEST, guardRead));
      }),

    commit: (task) =>
      enqueue(async () => {
        assertStatus('ready');
        if (manifest === null) {
          for (const firstCommitTask of firstCommitTasks) await firstCommitTask(writeValue);
          // With a manifest stored before the first chunk, chunks without one always mean damage.
          await writeManifest(writeValue, EMPTY_MANIFEST);
          manifest = EMPTY_MANIFEST;
        }
        return runCommit(manifest, task);
      }),

    readValue: (key, schema) => enqueue(() => readValue(key, schema)),

    readRequiredValue: (key, schema) =>
      enqueue(() =>
        guardRead(async () => {
          const isFreshInstall = manifest === null && status.getSnapshot() === 'ready';
          const value = await readValue(key, schema);
          if (value === null && !isFreshInstall) {
            throw new StorageReadError(`Required key "${key}" has no value`);
          }
          return value;
        }),
      ),

    writeValues: (task) =>
      enqueue(async () => {
        assertStatus('ready');
        await task(writeValue);
      }),

    beforeFirstCommit(task) {
      firstCommitTasks.push(task);
    },

    salvageRows: (tableName, schema) =>
      enqueue(async () => {
        // The manifest in memory comes first, because iOS can return one whose write failed.
        const readableManifest =
          manifest ?? (await guardRead(() => readManifest(storage)).catch(() => null));
        if (status.getSnapshot() === 'newerFormat') return [];
        return salvageRows(storage, readableManifest, tableName, schema);
      }),

    rebuild: (task) =>
      enqueue(async () => {
        assertStatus('damaged');
        await runCommit(EMPTY_MANIFEST, (transaction) => task(transaction, writeValue));
        status.setSnapshot('ready');
      }),
  };
}

/** Resolves null on a fresh install, and rejects when the manifest or a listed chunk is lost. */
async function loadManifest({ storage, storageMarker }: DatabaseServices) {
  const manifest = await readManifest(storage);
  const storedKeys = await storage.getAllKeys();

  if (manifest === null) {
    if (storedKeys.some(parseChunkKey) || (await storageMarker.exists())) {
      throw new StorageReadError('The manifest is missing after an earlier commit');
    }
    return null;
  }

  const storedKeySet = new Set(storedKeys);
  const missingKey = getListedChunkKeys(manifest).find((key) => !storedKeySet.has(key));
  if (missingKey) {
    throw new StorageReadError(`Chunk "${missingKey}" is listed in the manifest but has no value`);
  }
  return manifest;
}
