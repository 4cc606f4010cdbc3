import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import type { Patient } from '../records/patient';
import { useNotes, usePatientEntry } from '../records/RecordStoreContext';
import type { VisitNote } from '../records/visitNote';
import { useLastDefined } from '../state/useLastDefined';
import { CenteredSpinner } from '../ui/Progress';
import { MissingRecordScreen } from '../ui/MissingRecordScreen';
import { Screen, ScreenHeader } from '../ui/Screen';

/** Renders `children` with the patient and the note that the route names, once they are loaded. */
export function NoteLoader({
  children,
}: {
  children: (patient: Patient, note: VisitNote) => ReactNode;
}) {
  const { patientId, noteId } = useLocalSearchParams<{ patientId: string; noteId: string }>();
  const entry = usePatientEntry(patientId);
  const notes = useNotes(patientId);
  const note = useLastDefined(notes?.find(({ id }) => id === noteId));

  if (entry && note) return children(entry.patient, note);
  if (!entry || notes) return <MissingRecordScreen />;
  return (
    <Screen>
      <ScreenHeader />
      <CenteredSpinner />
    </Screen>
  );
}
