import { useEffect, useSyncExternalStore } from 'react';

import { createRequiredContext } from '../state/createRequiredContext';
import { useObservable } from '../state/useObservable';
import { ignoreError } from '../utilities/ignoreError';
import type { PatientEntry } from './patientEntry';
import { findEntry, type PatientIndex } from './patientIndex';
import type { RecordStore } from './recordStore';
import type { VisitNote } from './visitNote';

export const [RecordStoreContext, useRecordStore] =
  createRequiredContext<RecordStore>('RecordStoreContext');

export function usePatientIndex(): PatientIndex {
  return useObservable(useRecordStore().index);
}

export function usePatientEntry(patientId: string): PatientEntry | undefined {
  const { index } = useRecordStore();
  return useSyncExternalStore(index.subscribe, () => findEntry(index.getSnapshot(), patientId));
}

/** Returns the patient's notes, newest first, or undefined while they load. */
export function useNotes(patientId: string): readonly VisitNote[] | undefined {
  const recordStore = useRecordStore();
  const notes = useObservable(recordStore.loadedNotes).get(patientId);
  const isLoaded = notes !== undefined;

  useEffect(() => {
    // A read failure sets the database's status, which replaces the screen with Recovery.
    if (!isLoaded) recordStore.loadNotes(patientId).catch(ignoreError);
  }, [recordStore, patientId, isLoaded]);

  return notes;
}
