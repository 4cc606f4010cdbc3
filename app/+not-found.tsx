export { MissingRecordScreen as default } from '../src/ui/MissingRecordScreen';
