import type { Storage } from '../device/deviceServices';
import { getChunkKey, readPartitionRows, splitIntoChunks } from './chunks';
import type { Manifest } from './manifest';

/** Reads the last committed state. A partition is a named array of rows, such as `notes/17`. */
export interface PartitionReader {
  dataVersion: string | null;
  /** Returns the names of the non-empty partitions of `tableName`. */
  getPartitionNames(tableName: string): string[];
  /** `Row` is the type that was written; rows are not validated one by one. */
  readPartition<Row>(partitionName: string): Promise<Row[]>;
  /** Reads every non-empty partition of `tableName`, and converts each row with `decodeRow`. */
  readTable<Row, Value>(
    tableName: string,
    decodeRow: (row: Row) => Value,
  ): Promise<Map<string, Value[]>>;
}

export interface Transaction extends PartitionReader {
  /** Stores `rows` under new keys. Reads return them only after the commit succeeds. */
  writePartition(partitionName: string, rows: readonly unknown[]): Promise<void>;
  /** Gives the commit a new `dataVersion`, and returns it. */
  markDataChanged(): string;
  /** Registers an in-memory update that runs once the manifest is written. */
  onCommit(callback: () => void): void;
}

/** Runs a read, and blocks writes when it fails. */
export type ReadGuard = <Result>(read: () => Promise<Result>) => Promise<Result>;

export function createPartitionReader(
  storage: Storage,
  manifest: Manifest,
  guardRead: ReadGuard,
): PartitionReader {
  function getPartitionNames(tableName: string) {
    return Object.keys(manifest.partitions).filter((name) => name.startsWith(`${tableName}/`));
  }

  async function readRows<Row>(partitionName: string): Promise<Row[]> {
    const version = manifest.partitions[partitionName];
    if (!version) return [];
    return (await readPartitionRows(storage, { partitionName, ...version })) as Row[];
  }

  // Each partition is decoded as it arrives, while the storage thread reads the next ones.
  async function readTable<Row, Value>(tableName: string, decodeRow: (row: Row) => Value) {
    const pendingPartitions = getPartitionNames(tableName).map(
      async (name) => [name, (await readRows<Row>(name)).map(decodeRow)] as const,
    );
    return new Map(await Promise.all(pendingPartitions));
  }

  return {
    dataVersion: manifest.dataVersion,
    getPartitionNames,
    readPartition: (partitionName) => guardRead(() => readRows(partitionName)),
    readTable: (tableName, decodeRow) => guardRead(() => readTable(tableName, decodeRow)),
  };
}

/** Returns a transaction over `manifest`, and the pending state that it builds up. */
export function beginTransaction(
  storage: Storage,
  manifest: Manifest,
  commitId: string,
  guardRead: ReadGuard,
) {
  const nextManifest: Manifest = { ...manifest, partitions: { ...manifest.partitions } };
  const writtenKeys: string[] = [];
  const commitCallbacks: (() => void)[] = [];

  const transaction: Transaction = {
    ...createPartitionReader(storage, manifest, guardRead),

    async writePartition(partitionName, rows) {
      if (rows.length === 0) {
        delete nextManifest.partitions[partitionName];
        return;
      }

      const text = JSON.stringify(rows);
      const entries = splitIntoChunks(text).map(
        (chunk, chunkIndex) => [getChunkKey(partitionName, commitId, chunkIndex), chunk] as const,
      );
      writtenKeys.push(...entries.map(([key]) => key));
      await storage.setMany(entries);
      nextManifest.partitions[partitionName] = {
        commitId,
        chunkCount: entries.length,
        length: text.length,
      };
    },

    markDataChanged() {
      nextManifest.dataVersion = commitId;
      return commitId;
    },

    onCommit(callback) {
      commitCallbacks.push(callback);
    },
  };

  return { transaction, nextManifest, writtenKeys, commitCallbacks };
}
