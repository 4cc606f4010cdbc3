import { z } from 'zod';

import type { Storage } from '../device/deviceServices';
import { NewerFormatError, StorageReadError } from './errors';
import { readJsonValue, type ValueWriter } from './jsonValues';

const MANIFEST_KEY = 'manifest';
const FORMAT_VERSION = 1;

const partitionVersionSchema = z.object({
  commitId: z.string(),
  chunkCount: z.int().positive(),
  /** Total length of the chunks, in UTF-16 units. */
  length: z.int().positive(),
});

const manifestSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  /** The id of the last commit that called `markDataChanged`. */
  dataVersion: z.string().nullable(),
  partitions: z.record(z.string(), partitionVersionSchema),
});

export type PartitionVersion = z.infer<typeof partitionVersionSchema>;
export type Manifest = z.infer<typeof manifestSchema>;

export const EMPTY_MANIFEST: Manifest = {
  formatVersion: FORMAT_VERSION,
  dataVersion: null,
  partitions: {},
};

export async function readManifest(storage: Storage): Promise<Manifest | null> {
  const anyVersionSchema = z.looseObject({ formatVersion: z.int() });
  const value = await readJsonValue(storage, MANIFEST_KEY, anyVersionSchema);
  if (value === null) return null;
  if (value.formatVersion > FORMAT_VERSION) {
    throw new NewerFormatError(`formatVersion ${value.formatVersion} is above ${FORMAT_VERSION}`);
  }

  const result = manifestSchema.safeParse(value);
  if (!result.success) throw new StorageReadError('The manifest does not match its schema');
  return result.data;
}

export function writeManifest(writeValue: ValueWriter, manifest: Manifest): Promise<void> {
  return writeValue(MANIFEST_KEY, manifest);
}
