import type { z } from 'zod';

import type { Storage } from '../device/deviceServices';
import { parseChunkKey, type PartitionLocation, readPartitionRows } from './chunks';
import type { Manifest } from './manifest';

/**
 * Returns the valid rows of every partition of `tableName` that can still be read. When
 * `manifest` is null it reads every stored version, so a row can appear more than once.
 */
export async function salvageRows<Row>(
  storage: Storage,
  manifest: Manifest | null,
  tableName: string,
  schema: z.ZodType<Row>,
): Promise<Row[]> {
  const partitions = [];
  for (const location of await findPartitions(storage, manifest)) {
    if (!location.partitionName.startsWith(`${tableName}/`)) continue;
    partitions.push(await readPartitionRows(storage, location).catch(() => []));
  }
  return partitions.flat().flatMap((row) => {
    const result = schema.safeParse(row);
    return result.success ? [result.data] : [];
  });
}

async function findPartitions(
  storage: Storage,
  manifest: Manifest | null,
): Promise<PartitionLocation[]> {
  if (manifest) {
    return Object.entries(manifest.partitions).map(([partitionName, version]) => ({
      partitionName,
      ...version,
    }));
  }

  const locations = new Map<string, PartitionLocation>();
  for (const key of await storage.getAllKeys()) {
    const chunk = parseChunkKey(key);
    if (!chunk) continue;
    const versionKey = `${chunk.partitionName}/${chunk.commitId}`;
    const chunkCount = (locations.get(versionKey)?.chunkCount ?? 0) + 1;
    locations.set(versionKey, { ...chunk, chunkCount });
  }
  return [...locations.values()];
}
