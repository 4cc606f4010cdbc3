import { useLocalSearchParams } from 'expo-router';

import { useNewRecordId } from '../editor/useNewRecordId';
import { usePatientEntry } from '../records/RecordStoreContext';
import { MissingRecordScreen } from '../ui/MissingRecordScreen';
import { NoteEditor } from './NoteEditor';

export function NewNoteScreen() {
  const { patientId } = useLocalSearchParams<{ patientId: string }>();
  const entry = usePatientEntry(patientId);
  const noteId = useNewRecordId((draft) => draft.kind === 'note' && draft.patientId === patientId);

  return entry ? <NoteEditor patient={entry.patient} noteId={noteId} /> : <MissingRecordScreen />;
}
