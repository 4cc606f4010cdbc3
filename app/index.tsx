export { PatientListScreen as default } from '../src/patients/PatientListScreen';
