import { NoteEditor } from './NoteEditor';
import { NoteLoader } from './NoteLoader';

export function EditNoteScreen() {
  return (
    <NoteLoader>
      {(patient, note) => <NoteEditor patient={patient} noteId={note.id} note={note} />}
    </NoteLoader>
  );
}
