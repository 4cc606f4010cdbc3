export { NewPatientScreen as default } from '../../src/patients/NewPatientScreen';
