import type { z } from 'zod';

import type { Storage } from '../device/deviceServices';
import { StorageReadError } from './errors';

// iOS stores values of up to 1,024 characters inline and longer ones in a file each. A crash while
// a value shrinks across that size loses its key, so a value that is overwritten stays above it.
const MIN_VALUE_LENGTH = 1025;

/** Written and never read. */
const INDEX_FLUSH_KEY = 'indexFlush';

/** Writes one small value under a fixed key. */
export type ValueWriter = (key: string, value: unknown) => Promise<void>;

/**
 * When the first write of a key fails, iOS can keep the key in its in-memory index only. A retry
 * then succeeds without storing the index, and the next process does not find the key. Writing an
 * inline value always stores the index, so the writer does that unless its last write succeeded.
 */
export function createValueWriter(storage: Storage): ValueWriter {
  let isIndexStored = false;

  return async function writeValue(key, value) {
    if (!isIndexStored) await storage.set(INDEX_FLUSH_KEY, '0');
    isIndexStored = false;
    await storage.set(key, JSON.stringify(value).padEnd(MIN_VALUE_LENGTH));
    isIndexStored = true;
  };
}

/** Resolves null when `key` has no value, and rejects when the value does not match `schema`. */
export async function readJsonValue<Value>(
  storage: Storage,
  key: string,
  schema: z.ZodType<Value>,
): Promise<Value | null> {
  const text = await storage.get(key);
  if (text === null) return null;

  const result = schema.safeParse(parseStoredJson(text, key));
  if (!result.success) throw new StorageReadError(`Value "${key}" does not match its schema`);
  return result.data;
}

export function parseStoredJson(text: string, valueName: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    // The parser's own message can quote the text, which may be patient data.
    throw new StorageReadError(`Value "${valueName}" is not valid JSON`);
  }
}
