import { openAddForm, openEditForm, openNewNote, openNote } from '../openScreens';
import { tap } from '../userActions';

async function openNoteEditor() {
  const launch = await openNote();
  await tap('Edit');
  return launch;
}

/** Each editor, with one of its text fields and the notice of a draft that has "Typed" there. */
export const EDITORS = [
  {
    editor: 'Add patient',
    openEditor: () => openAddForm(),
    label: 'Name (required)',
    noticeText: 'Unfinished new patient Typed',
  },
  {
    editor: 'Edit patient',
    openEditor: () => openEditForm(),
    label: 'Clinical summary',
    noticeText: 'Unfinished changes to Bell',
  },
  {
    editor: 'a new note',
    openEditor: () => openNewNote(),
    label: 'Note',
    noticeText: 'Unfinished note for Bell',
  },
  {
    editor: 'an existing note',
    openEditor: openNoteEditor,
    label: 'Note',
    noticeText: 'Unfinished note for Bell',
  },
];

/** The two editors that make a record, with the table that it goes to. */
export const NEW_RECORD_EDITORS = [
  { ...EDITORS[0], table: 'patients' },
  { ...EDITORS[2], table: 'notes' },
];
