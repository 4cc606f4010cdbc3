import type { z } from 'zod';

import type { Storage } from '../device/deviceServices';
import { StorageReadError } from './errors';

// iOS stores values of up to 1,024 characters inline and longer ones in a file each. A crash while
// a value shrinks across that size loses its key, so a value that is overwritten stays above it.
const MIN_VALUE_LENGTH = 1025;

export function writeJsonValue(storage: Storage, key: string, value: unknown): Promise<void> {
  return storage.set(key, JSON.stringify(value).padEnd(MIN_VALUE_LENGTH));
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
