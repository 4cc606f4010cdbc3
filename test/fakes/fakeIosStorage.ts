import { FakeStorage } from './fakeStorage';

const INLINE_VALUE_LIMIT = 1024;

/**
 * AsyncStorage 2.2.0 on iOS. `values` is what a new process finds. The running process also has a
 * native key index, which it persists separately from the value files, and a cache of those files.
 *
 * - A failed write still updates the cache or the index.
 * - A batch goes on after a failed entry, so it stores any subset.
 * - A value that shrinks to the inline size loses its file before the index is persisted.
 * - An unreadable file is reported once and leaves the index, which the next write persists.
 */
export class FakeIosStorage extends FakeStorage {
  /** The inline value of each key, or null when the value is in a file. */
  private readonly index = new Map<string, string | null>();
  private readonly files = new Map<string, string>();
  private readonly cache = new Map<string, string>();
  private readonly unreadableKeys = new Set<string>();

  constructor(values = new Map<string, string>()) {
    super(values);
    for (const [key, value] of values) {
      const isInline = value.length <= INLINE_VALUE_LIMIT;
      this.index.set(key, isInline ? value : null);
      if (!isInline) this.files.set(key, value);
    }
  }

  override restart() {
    return new FakeIosStorage(new Map(this.values));
  }

  /** Makes the next read of `key` fail, although its stored value is intact. */
  failNextRead(key: string) {
    this.unreadableKeys.add(key);
  }

  override async get(key: string) {
    this.beginOperation({ type: 'read', key });
    if (this.unreadableKeys.delete(key)) {
      this.index.delete(key);
      throw new Error(`Failed to read the file of key "${key}"`);
    }
    if (!this.index.has(key)) return null;
    return this.index.get(key) ?? this.cache.get(key) ?? this.files.get(key) ?? null;
  }

  override async getAllKeys() {
    this.beginOperation({ type: 'list' });
    return [...this.index.keys()];
  }

  override set(key: string, value: string) {
    return this.setMany([[key, value]]);
  }

  override async setMany(entries: readonly (readonly [string, string])[]) {
    const errors = [];
    let isIndexChanged = false;
    for (const [key, value] of entries) {
      try {
        isIndexChanged = this.writeEntry(key, Buffer.from(value).toString()) || isIndexChanged;
      } catch (error) {
        errors.push(error);
      }
    }
    if (isIndexChanged) this.persistIndex();
    if (errors.length > 0) throw errors[0];
  }

  override async remove(keys: readonly string[]) {
    let isIndexChanged = false;
    for (const key of keys) {
      this.beginOperation({ type: 'remove', key });
      this.removeFile(key);
      isIndexChanged = this.index.delete(key) || isIndexChanged;
    }
    if (isIndexChanged) this.persistIndex();
  }

  /** Returns true when the index changed. */
  private writeEntry(key: string, value: string) {
    if (value.length <= INLINE_VALUE_LIMIT) {
      this.beginOperation({ type: 'remove', key });
      this.removeFile(key);
      this.index.set(key, value);
      return true;
    }

    this.cache.set(key, value);
    this.beginOperation({ type: 'write', key });
    this.files.set(key, value);
    if (this.values.has(key)) this.values.set(key, value);
    const isIndexChanged = this.index.get(key) !== null;
    this.index.set(key, null);
    return isIndexChanged;
  }

  private removeFile(key: string) {
    this.cache.delete(key);
    if (this.files.delete(key)) this.values.delete(key);
  }

  private persistIndex() {
    this.beginOperation({ type: 'write' });
    this.values.clear();
    for (const [key, inlineValue] of this.index) {
      const value = inlineValue ?? this.files.get(key);
      if (value !== undefined) this.values.set(key, value);
    }
  }
}
