export { ImportScreen as default } from '../src/backup/ImportScreen';
