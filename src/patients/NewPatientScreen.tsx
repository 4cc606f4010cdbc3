import { useRoute } from 'expo-router';

import { useNewRecordId } from '../editor/useNewRecordId';
import { PatientEditor } from './PatientEditor';
import { getNewPatientFormValues } from './patientForm';

export function NewPatientScreen() {
  // `useLocalSearchParams` decodes a second time, which would turn a typed "%41" into "A".
  const { params = {} } = useRoute();
  const name = 'name' in params ? String(params.name) : '';
  // A name from the search starts another patient, and leaves any unfinished one as it is.
  const patientId = useNewRecordId((draft) => draft.kind === 'patient' && name === '');

  return <PatientEditor patientId={patientId} initialValues={getNewPatientFormValues(name)} />;
}
