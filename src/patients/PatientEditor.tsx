import { Controller } from 'react-hook-form';

import { useToday } from '../device/TodayContext';
import { EditorScreen } from '../editor/EditorScreen';
import { useEditorForm } from '../editor/useEditorForm';
import { useFieldScroll } from '../editor/useFieldScroll';
import { useUndoToast } from '../follow-up/useUndoToast';
import { describePatient } from '../i18n/formatting';
import { useStrings } from '../i18n/I18nContext';
import { PATIENT_TEXT_LIMITS } from '../records/patient';
import type { PatientEntry } from '../records/patientEntry';
import { useRecordStore } from '../records/RecordStoreContext';
import { Field } from '../ui/Field';
import { routes } from '../ui/routes';
import { SegmentedControl } from '../ui/SegmentedControl';
import { TextField } from '../ui/TextField';
import { AgeField } from './AgeField';
import { DeletePatientButton } from './DeletePatientButton';
import { FileNumberField, NameField } from './IdentityFields';
import {
  createPatientFormSchema,
  type PatientFormValues,
  toPatientChanges,
  toPatientFields,
} from './patientForm';
import { StatusFields } from './StatusFields';

interface PatientEditorProps {
  patientId: string;
  initialValues: PatientFormValues;
  /** Absent for a new patient. */
  entry?: PatientEntry;
}

export function PatientEditor({ patientId, initialValues, entry }: PatientEditorProps) {
  const { patientForm: strings, patient: patientStrings } = useStrings();
  const labels = patientStrings.fields;
  const today = useToday();
  const recordStore = useRecordStore();
  const showUndoToast = useUndoToast();
  const { scrollRef, trackField, scrollToFirstError } = useFieldScroll();

  const { form, exitTo, screenProps } = useEditorForm({
    target: { kind: 'patient', recordId: patientId, patientId, isNewRecord: !entry },
    initialValues,
    schema: createPatientFormSchema(today, initialValues),
    getPatientDescription: (values) => describePatient(entry?.patient ?? values),
    onInvalid: scrollToFirstError,
    async save(values, editedValues) {
      if (entry) {
        showUndoToast(
          await recordStore.editPatient(patientId, toPatientChanges(values, editedValues, today)),
        );
      } else {
        await recordStore.addPatient(patientId, toPatientFields(values, today));
      }
    },
  });
  const { control } = form;

  function getTextFieldProps(name: 'diagnosis' | 'clinicalSummary' | 'managementPlan') {
    return {
      control,
      name,
      label: labels[name],
      characterLimit: PATIENT_TEXT_LIMITS[name],
      onLayout: trackField(name),
    };
  }

  return (
    <EditorScreen
      title={entry ? strings.editTitle : strings.addTitle}
      subtitle={entry && describePatient(entry.patient)}
      scrollRef={scrollRef}
      {...screenProps}
    >
      <NameField
        form={form}
        patientId={patientId}
        isNewPatient={!entry}
        onLayout={trackField('name')}
      />
      <FileNumberField form={form} patientId={patientId} onLayout={trackField('fileNumber')} />
      <AgeField control={control} onLayout={trackField('ageText')} />
      <Field label={labels.sex}>
        <Controller
          control={control}
          name="sex"
          render={({ field }) => (
            <SegmentedControl
              label={labels.sex}
              options={patientStrings.sexes}
              value={field.value}
              onSelect={(sex) => field.onChange(sex === field.value ? null : sex)}
            />
          )}
        />
      </Field>
      <TextField
        {...getTextFieldProps('diagnosis')}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('clinicalSummary')}
      />
      <TextField
        {...getTextFieldProps('clinicalSummary')}
        placeholder={strings.summaryPlaceholder}
        height="paragraph"
      />
      <TextField
        {...getTextFieldProps('managementPlan')}
        placeholder={strings.planPlaceholder}
        height="paragraph"
      />
      <StatusFields
        control={control}
        patientId={patientId}
        savedDate={initialValues.nextFollowUp}
      />
      {entry && <DeletePatientButton entry={entry} onDeleted={() => exitTo(routes.list)} />}
    </EditorScreen>
  );
}
