import type { Transaction } from '../storage/transaction';
import { haveSameItems } from '../utilities/haveSameItems';
import { getNotePartitionName, getPatientPartitionName } from './partitions';
import type { Patient } from './patient';
import { createEntry, type PatientEntry, summarizeNotes, toStoredPatient } from './patientEntry';
import { findEntry, updateIndex } from './patientIndex';
import { cacheNotes, type RecordCache } from './recordCache';
import type { VisitNote } from './visitNote';

/** Collects the changes of one commit, and writes only the partitions that they touch. */
export function createRecordEditor(transaction: Transaction, cache: RecordCache) {
  const index = cache.index.getSnapshot();
  const changedEntries = new Map<string, PatientEntry | null>();
  const changedNotePartitions = new Map<string, VisitNote[]>();

  function findCurrentEntry(patientId: string) {
    const changedEntry = changedEntries.get(patientId);
    return changedEntry === undefined ? findEntry(index, patientId) : changedEntry;
  }

  function getEntry(patientId: string): PatientEntry {
    const entry = findCurrentEntry(patientId);
    if (!entry) throw new Error(`Patient "${patientId}" does not exist`);
    return entry;
  }

  return {
    index,

    findPatient: (patientId: string) => findCurrentEntry(patientId)?.patient,

    getPatient: (patientId: string) => getEntry(patientId).patient,

    putPatient(patient: Patient) {
      const entry = findCurrentEntry(patient.id);
      if (entry?.patient === patient) return;
      changedEntries.set(patient.id, createEntry({ ...(entry ?? summarizeNotes([])), patient }));
    },

    removePatient(patientId: string) {
      changedEntries.set(patientId, null);
    },

    /** Replaces the patient's notes with the result of `update`. */
    async updateNotes(patientId: string, update: (notes: VisitNote[]) => VisitNote[]) {
      const entry = getEntry(patientId);
      const partitionName = getNotePartitionName(patientId);
      const partition =
        changedNotePartitions.get(partitionName) ??
        (await transaction.readPartition<VisitNote>(partitionName));
      const oldNotes = partition.filter((note) => note.patientId === patientId);
      const newNotes = update(oldNotes);
      if (haveSameItems(oldNotes, newNotes)) return;

      const otherNotes = partition.filter((note) => note.patientId !== patientId);
      changedNotePartitions.set(partitionName, [...otherNotes, ...newNotes]);
      changedEntries.set(patientId, { ...entry, ...summarizeNotes(newNotes) });
      transaction.onCommit(() => cacheNotes(cache, patientId, newNotes));
    },

    async writeChanges() {
      if (changedEntries.size === 0) return;

      for (const [name, notes] of changedNotePartitions) {
        await transaction.writePartition(name, notes);
      }

      const nextIndex = updateIndex(index, changedEntries, transaction.markDataChanged());
      for (const name of new Set([...changedEntries.keys()].map(getPatientPartitionName))) {
        const entries = nextIndex.partitions.get(name) ?? [];
        await transaction.writePartition(name, entries.map(toStoredPatient));
      }
      transaction.onCommit(() => cache.index.setSnapshot(nextIndex));
    },
  };
}

export type RecordEditor = ReturnType<typeof createRecordEditor>;
