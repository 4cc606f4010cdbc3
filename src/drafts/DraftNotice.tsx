import { router } from 'expo-router';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';

import { describePatient } from '../i18n/formatting';
import { useStrings } from '../i18n/I18nContext';
import { usePatientEntry } from '../records/RecordStoreContext';
import { Notice } from '../ui/Notice';
import { routes } from '../ui/routes';
import { type Draft, isNewPatientDraft } from './draft';
import { useConfirmDiscard } from './useConfirmDiscard';

function getEditorRoute({ kind, isNewRecord, patientId, recordId }: Draft): string {
  if (kind === 'patient') return isNewRecord ? routes.newPatient : routes.editPatient(patientId);
  return isNewRecord ? routes.newNote(patientId) : routes.editNote(patientId, recordId);
}

/** Offers to resume or discard `draft`. */
export function DraftNotice({ draft }: { draft: Draft }) {
  const strings = useStrings().drafts;
  const confirmDiscard = useConfirmDiscard();
  const patient = usePatientEntry(draft.patientId)?.patient ?? {
    name: String(draft.values.name ?? '').trim(),
    fileNumber: String(draft.values.fileNumber ?? '').trim(),
  };
  const { name } = patient;

  const describePatientDraft = isNewPatientDraft(draft)
    ? strings.unfinishedPatient
    : strings.unfinishedEdit;
  const text = draft.kind === 'note' ? strings.unfinishedNote(name) : describePatientDraft(name);

  return (
    <Notice
      icon={FilePenLine}
      tone="primary"
      text={text}
      actions={[
        { label: strings.resume, onPress: () => router.navigate(getEditorRoute(draft)) },
        {
          label: strings.discard,
          onPress: () => confirmDiscard(draft.recordId, describePatient(patient)),
        },
      ]}
    />
  );
}
