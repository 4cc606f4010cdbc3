import type { Storage, StorageMarker } from '../../src/device/deviceServices';

const ANDROID_READ_LIMIT_BYTES = 2 * 1024 * 1024;

export interface StorageOperation {
  type: 'read' | 'list' | 'write' | 'remove';
  key?: string;
}

/** In-memory storage in which every key of a batch is one operation, so batches are not atomic. */
export class FakeStorage implements Storage {
  readonly operations: StorageOperation[] = [];
  rejectsWrites = false;
  /** Fails each operation for which it returns true. */
  shouldFail: (operation: StorageOperation) => boolean = () => false;
  /** Called before each operation. */
  onOperation: (operation: StorageOperation) => void = () => {};
  private remainingOperationCount = Infinity;

  constructor(readonly values = new Map<string, string>()) {}

  /** Simulates a process kill: `operationCount` more operations succeed, and all later ones fail. */
  stopAfter(operationCount: number) {
    this.remainingOperationCount = operationCount;
  }

  /** Returns the storage that the next process would see. */
  restart(): FakeStorage {
    return new FakeStorage(new Map(this.values));
  }

  async get(key: string) {
    this.beginOperation({ type: 'read', key });
    const value = this.values.get(key) ?? null;
    if (value !== null && Buffer.byteLength(value) > ANDROID_READ_LIMIT_BYTES) {
      throw new Error(`Row "${key}" is too big to fit into CursorWindow`);
    }
    return value;
  }

  getMany(keys: readonly string[]) {
    return Promise.all(keys.map((key) => this.get(key)));
  }

  async getAllKeys() {
    this.beginOperation({ type: 'list' });
    return [...this.values.keys()];
  }

  async set(key: string, value: string) {
    this.beginOperation({ type: 'write', key });
    // Both platforms store UTF-8, which replaces an unpaired surrogate.
    this.values.set(key, Buffer.from(value).toString());
  }

  async setMany(entries: readonly (readonly [string, string])[]) {
    for (const [key, value] of entries) await this.set(key, value);
  }

  async remove(keys: readonly string[]) {
    for (const key of keys) {
      this.beginOperation({ type: 'remove', key });
      this.values.delete(key);
    }
  }

  protected beginOperation(operation: StorageOperation) {
    if (this.remainingOperationCount-- <= 0) throw new Error('The process has stopped');
    if (this.rejectsWrites && operation.type === 'write') throw new Error('The disk is full');
    this.onOperation(operation);
    if (this.shouldFail(operation)) throw new Error(`Injected ${operation.type} failure`);
    this.operations.push(operation);
  }
}

export class FakeStorageMarker implements StorageMarker {
  isCreated = false;

  async exists() {
    return this.isCreated;
  }

  async create() {
    this.isCreated = true;
  }
}
