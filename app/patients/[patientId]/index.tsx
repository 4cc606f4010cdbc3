export { PatientScreen as default } from '../../../src/patients/PatientScreen';
