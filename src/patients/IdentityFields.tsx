import { useMemo } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';

import { describePatient, isolateDirection } from '../i18n/formatting';
import { useStrings } from '../i18n/I18nContext';
import { findSameFileNumber, findSameName } from '../records/duplicates';
import { PATIENT_TEXT_LIMITS } from '../records/patient';
import { usePatientIndex } from '../records/RecordStoreContext';
import { useDebouncedValue } from '../state/useDebouncedValue';
import type { FieldProps } from '../ui/Field';
import { TextField } from '../ui/TextField';
import type { PatientFormValues } from './patientForm';

const DUPLICATE_CHECK_DELAY_MS = 200;

interface IdentityFieldProps extends Pick<FieldProps, 'onLayout'> {
  form: UseFormReturn<PatientFormValues>;
  patientId: string;
}

/** Returns the other patient that `findDuplicate` finds for the field, once typing pauses. */
function useDuplicate(
  { form, patientId }: IdentityFieldProps,
  name: 'name' | 'fileNumber',
  findDuplicate: typeof findSameName,
) {
  const { entries } = usePatientIndex();
  const text = useDebouncedValue(
    useWatch({ control: form.control, name }),
    DUPLICATE_CHECK_DELAY_MS,
  );
  return useMemo(
    () => findDuplicate(entries, text, patientId),
    [findDuplicate, entries, text, patientId],
  );
}

export function NameField(props: IdentityFieldProps & { isNewPatient: boolean }) {
  const { form, isNewPatient, onLayout } = props;
  const strings = useStrings().patientForm;
  const duplicate = useDuplicate(props, 'name', findSameName);

  return (
    <TextField
      control={form.control}
      name="name"
      label={strings.name}
      characterLimit={PATIENT_TEXT_LIMITS.name}
      requiredMessage={strings.nameRequired}
      warning={isNewPatient && duplicate ? strings.sameName(describePatient(duplicate)) : undefined}
      autoFocus={isNewPatient}
      autoCapitalize="words"
      autoCorrect={false}
      enterKeyHint="next"
      submitBehavior="submit"
      onSubmitEditing={() => form.setFocus('fileNumber')}
      onLayout={onLayout}
    />
  );
}

export function FileNumberField(props: IdentityFieldProps) {
  const { form, onLayout } = props;
  const strings = useStrings();
  const duplicate = useDuplicate(props, 'fileNumber', findSameFileNumber);

  return (
    <TextField
      control={form.control}
      name="fileNumber"
      label={strings.patient.fields.fileNumber}
      characterLimit={PATIENT_TEXT_LIMITS.fileNumber}
      warning={duplicate && strings.patientForm.sameFileNumber(isolateDirection(duplicate.name))}
      autoCapitalize="characters"
      autoCorrect={false}
      enterKeyHint="next"
      submitBehavior="submit"
      onSubmitEditing={() => form.setFocus('ageText')}
      onLayout={onLayout}
    />
  );
}
