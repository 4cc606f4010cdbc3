import type { z } from 'zod';

import type { Storage } from '../device/deviceServices';
import { parseChunkKey, type PartitionLocation, readPartitionRows } from './chunks';
import { readManifest } from './manifest';

/**
 * Returns the valid rows of every partition of `tableName` that can still be read. Without a
 * readable manifest it reads every stored version, so a row can appear more than once.
 */
export async function salvageRows<Row>(
  storage: Storage,
  tableName: string,
  schema: z.ZodType<Row>,
): Promise<Row[]> {
  const partitions = [];
  for (const location of await findPartitions(storage)) {
    if (!location.partitionName.startsWith(`${tableName}/`)) continue;
    partitions.push(...(await readPartitionRows(storage, [location]).catch(() => [])));
  }
  return partitions.flat().flatMap((row) => {
    const result = schema.safeParse(row);
    return result.success ? [result.data] : [];
  });
}

async function findPartitions(storage: Storage): Promise<PartitionLocation[]> {
  const manifest = await readManifest(storage).catch(() => null);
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
