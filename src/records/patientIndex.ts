import { getPatientPartitionName } from './partitions';
import { findSortIndex, type PatientEntry, sortEntries } from './patientEntry';

/** Every patient, in memory. Immutable: a commit makes a new index. */
export interface PatientIndex {
  /** In list order. */
  entries: readonly PatientEntry[];
  partitions: ReadonlyMap<string, readonly PatientEntry[]>;
  /** Changes with every commit that changes a patient or a note. Null before the first. */
  dataVersion: string | null;
}

/** The new entry of each changed patient id, or null for a deleted patient. */
export type EntryChanges = ReadonlyMap<string, PatientEntry | null>;

export function createIndex(
  partitions: PatientIndex['partitions'],
  dataVersion: string | null,
): PatientIndex {
  return { entries: sortEntries([...partitions.values()].flat()), partitions, dataVersion };
}

export function findEntry(index: PatientIndex, patientId: string): PatientEntry | undefined {
  const partition = index.partitions.get(getPatientPartitionName(patientId));
  return partition?.find((entry) => entry.patient.id === patientId);
}

/** Moves only the changed entries, so a save does not sort the list again. */
export function updateIndex(
  index: PatientIndex,
  changes: EntryChanges,
  dataVersion: string,
): PatientIndex {
  const partitions = new Map(index.partitions);
  const oldEntries = [];
  const newEntries = [];

  for (const [patientId, newEntry] of changes) {
    const oldEntry = findEntry(index, patientId);
    const partitionName = getPatientPartitionName(patientId);
    const partition = (partitions.get(partitionName) ?? []).filter((entry) => entry !== oldEntry);

    if (oldEntry) oldEntries.push(oldEntry);
    if (newEntry) {
      newEntries.push(newEntry);
      partition.push(newEntry);
    }
    partitions.set(partitionName, partition);
  }

  return {
    entries: replaceEntries(index.entries, oldEntries, newEntries),
    partitions,
    dataVersion,
  };
}

/** Copies `sortedEntries` once, however many entries change. */
function replaceEntries(
  sortedEntries: readonly PatientEntry[],
  oldEntries: readonly PatientEntry[],
  newEntries: readonly PatientEntry[],
): PatientEntry[] {
  const removedEntries = new Set(oldEntries);
  const segments = [];
  let startIndex = 0;

  for (const entry of sortEntries([...oldEntries, ...newEntries])) {
    const entryIndex = findSortIndex(sortedEntries, entry.sortKey);
    segments.push(sortedEntries.slice(startIndex, entryIndex));
    if (removedEntries.has(entry)) {
      startIndex = entryIndex + 1;
    } else {
      segments.push([entry]);
      startIndex = Math.max(startIndex, entryIndex);
    }
  }
  segments.push(sortedEntries.slice(startIndex));
  return segments.flat();
}
