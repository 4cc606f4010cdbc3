export { EditNoteScreen as default } from '../../../../../src/notes/EditNoteScreen';
