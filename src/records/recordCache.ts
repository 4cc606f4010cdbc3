import { createObservable, type WritableObservable } from '../state/observable';
import type { PatientIndex } from './patientIndex';
import { sortNotesNewestFirst, type VisitNote } from './visitNote';

/** The committed records that are in memory. */
export interface RecordCache {
  index: WritableObservable<PatientIndex>;
  /** The notes of the patients opened so far, newest first, by patient id. */
  notes: WritableObservable<ReadonlyMap<string, readonly VisitNote[]>>;
}

export function createRecordCache(index: PatientIndex): RecordCache {
  return {
    index: createObservable(index),
    notes: createObservable<ReadonlyMap<string, readonly VisitNote[]>>(new Map()),
  };
}

export function cacheNotes(cache: RecordCache, patientId: string, notes: readonly VisitNote[]) {
  cache.notes.setSnapshot(
    new Map(cache.notes.getSnapshot()).set(patientId, sortNotesNewestFirst(notes)),
  );
}
