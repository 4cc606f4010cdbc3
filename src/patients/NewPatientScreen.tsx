import { useLocalSearchParams } from 'expo-router';

import { useNewRecordId } from '../drafts/useNewRecordId';
import { PatientEditor } from './PatientEditor';
import { getNewPatientFormValues } from './patientForm';

export function NewPatientScreen() {
  const { name = '' } = useLocalSearchParams<{ name?: string }>();
  // A name from the search starts another patient, and leaves any unfinished one as it is.
  const patientId = useNewRecordId((draft) => draft.kind === 'patient' && name === '');

  return <PatientEditor patientId={patientId} initialValues={getNewPatientFormValues(name)} />;
}
