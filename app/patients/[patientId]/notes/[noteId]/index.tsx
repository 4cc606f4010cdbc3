export { NoteScreen as default } from '../../../../../src/notes/NoteScreen';
