import { useLocalSearchParams } from 'expo-router';

import { useToday } from '../device/TodayContext';
import { usePatientEntry } from '../records/RecordStoreContext';
import { useLastDefined } from '../state/useLastDefined';
import { MissingRecordScreen } from '../ui/MissingRecordScreen';
import { PatientEditor } from './PatientEditor';
import { getPatientFormValues } from './patientForm';

export function EditPatientScreen() {
  const { patientId } = useLocalSearchParams<{ patientId: string }>();
  const entry = useLastDefined(usePatientEntry(patientId));
  const today = useToday();

  if (!entry) return <MissingRecordScreen />;
  return (
    <PatientEditor
      patientId={patientId}
      entry={entry}
      initialValues={getPatientFormValues(entry.patient, today)}
    />
  );
}
