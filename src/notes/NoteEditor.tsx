import { useToday } from '../device/TodayContext';
import { EditorScreen } from '../editor/EditorScreen';
import { useEditorForm } from '../editor/useEditorForm';
import { useFieldScroll } from '../editor/useFieldScroll';
import { useUndoToast } from '../follow-up/useUndoToast';
import { describePatient } from '../i18n/formatting';
import { useStrings } from '../i18n/I18nContext';
import type { Patient } from '../records/patient';
import { useRecordStore } from '../records/RecordStoreContext';
import { NOTE_TEXT_LIMIT, type VisitNote } from '../records/visitNote';
import { TextField } from '../ui/TextField';
import { NoteFollowUpFields } from './NoteFollowUpFields';
import { createNoteFormSchema, getFollowUpFields, getNoteFormValues } from './noteForm';
import { PlanAndLastNote } from './PlanAndLastNote';
import { VisitDateField } from './VisitDateField';

interface NoteEditorProps {
  patient: Patient;
  noteId: string;
  /** Absent for a new note. */
  note?: VisitNote;
}

export function NoteEditor({ patient, noteId, note }: NoteEditorProps) {
  const strings = useStrings().note;
  const today = useToday();
  const recordStore = useRecordStore();
  const showUndoToast = useUndoToast();
  const { scrollRef, trackField, scrollToFirstError } = useFieldScroll();

  const { form, screenProps } = useEditorForm({
    target: { kind: 'note', recordId: noteId, patientId: patient.id, isNewRecord: !note },
    initialValues: getNoteFormValues(note, today),
    schema: createNoteFormSchema(today, note?.visitDate),
    getPatientDescription: () => describePatient(patient),
    onInvalid: scrollToFirstError,
    async save(values) {
      const fields = {
        id: noteId,
        patientId: patient.id,
        visitDate: values.visitDate,
        text: values.text,
      };
      showUndoToast(await recordStore.saveNote(fields, getFollowUpFields(values)));
    },
  });

  return (
    <EditorScreen
      title={strings.title}
      subtitle={describePatient(patient)}
      scrollRef={scrollRef}
      {...screenProps}
    >
      <PlanAndLastNote patient={patient} noteId={noteId} />
      <VisitDateField form={form} />
      <TextField
        control={form.control}
        name="text"
        label={strings.fields.text}
        placeholder={strings.textPlaceholder}
        characterLimit={NOTE_TEXT_LIMIT}
        requiredMessage={strings.textRequired}
        height="page"
        autoFocus={!note}
        onLayout={trackField('text')}
      />
      <NoteFollowUpFields control={form.control} patient={patient} />
    </EditorScreen>
  );
}
