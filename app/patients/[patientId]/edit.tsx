export { EditPatientScreen as default } from '../../../src/patients/EditPatientScreen';
