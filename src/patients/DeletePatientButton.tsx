import Trash from 'lucide-react-native/icons/trash';

import { describePatient } from '../i18n/formatting';
import { useStrings } from '../i18n/I18nContext';
import type { PatientEntry } from '../records/patientEntry';
import { useRecordStore } from '../records/RecordStoreContext';
import { useExclusiveTask } from '../state/useExclusiveTask';
import { Button } from '../ui/Button';
import { showToast } from '../ui/toast';
import { useConfirm } from '../ui/useConfirm';
import { useTrySave } from '../ui/useTrySave';

export function DeletePatientButton({
  entry,
  onDeleted,
}: {
  entry: PatientEntry;
  onDeleted: () => void;
}) {
  const { patientForm: strings, common } = useStrings();
  const recordStore = useRecordStore();
  const confirm = useConfirm();
  const trySave = useTrySave();
  const { runTask } = useExclusiveTask();

  async function deletePatient() {
    const isConfirmed = await confirm({
      title: strings.deleteTitle,
      subtitle: describePatient(entry.patient),
      text: strings.deleteText(entry.noteCount),
      confirmLabel: common.delete,
      isDestructive: true,
    });
    if (isConfirmed && (await trySave(() => recordStore.deletePatient(entry.patient.id)))) {
      showToast({ title: strings.deleted });
      onDeleted();
    }
  }

  return (
    <Button
      label={strings.deletePatient}
      icon={Trash}
      variant="dangerOutline"
      size="small"
      className="mt-4 self-center"
      onPress={() => runTask(deletePatient)}
    />
  );
}
