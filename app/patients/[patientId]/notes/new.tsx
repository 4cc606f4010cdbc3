export { NewNoteScreen as default } from '../../../../src/notes/NewNoteScreen';
