import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { View } from 'react-native';

import { describePatient } from '../i18n/formatting';
import { useDateFormatter, useStrings } from '../i18n/I18nContext';
import type { Patient } from '../records/patient';
import { useRecordStore } from '../records/RecordStoreContext';
import { isMissedVisitNote, type VisitNote } from '../records/visitNote';
import { useExclusiveTask } from '../state/useExclusiveTask';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { routes } from '../ui/routes';
import { Screen, ScreenBody, ScreenHeader, ScreenTitle } from '../ui/Screen';
import { Text } from '../ui/Text';
import { showToast } from '../ui/toast';
import { useConfirm } from '../ui/useConfirm';
import { useTrySave } from '../ui/useTrySave';
import { NoteLoader } from './NoteLoader';

export function NoteScreen() {
  return <NoteLoader>{(patient, note) => <NoteReader patient={patient} note={note} />}</NoteLoader>;
}

function NoteReader({ patient, note }: { patient: Patient; note: VisitNote }) {
  const { note: strings, common } = useStrings();
  const { formatDate } = useDateFormatter();
  const recordStore = useRecordStore();
  const confirm = useConfirm();
  const trySave = useTrySave();
  const { runTask } = useExclusiveTask();

  async function deleteNote() {
    const isConfirmed = await confirm({
      title: strings.deleteTitle,
      subtitle: describePatient(patient),
      text: strings.deleteText(formatDate(note.visitDate, 'weekday')),
      confirmLabel: common.delete,
      isDestructive: true,
    });
    if (isConfirmed && (await trySave(() => recordStore.deleteNote(patient.id, note.id)))) {
      showToast({ title: strings.deleted });
      router.dismissTo(routes.patient(patient.id));
    }
  }

  return (
    <Screen>
      <ScreenHeader
        action={
          <Button
            label={common.edit}
            icon={Pencil}
            variant="secondary"
            size="small"
            onPress={() => router.navigate(routes.editNote(patient.id, note.id))}
          />
        }
      />
      <ScreenBody>
        <View className="gap-1">
          <Text variant="label" color="primary">
            {strings.title}
          </Text>
          <ScreenTitle>{formatDate(note.visitDate, 'medium')}</ScreenTitle>
          <View className="flex-row flex-wrap items-center gap-x-2.5 gap-y-1">
            <Text color="textSecondary" className="min-w-0 shrink text-left">
              {describePatient(patient)}
            </Text>
            {isMissedVisitNote(note) && <Badge label={strings.missed} tone="warning" />}
          </View>
        </View>
        <Card>
          <Text selectable>{note.text}</Text>
        </Card>
        <Button
          label={strings.deleteNote}
          icon={Trash}
          variant="dangerOutline"
          size="small"
          className="mt-2 self-center"
          onPress={() => runTask(deleteNote)}
        />
      </ScreenBody>
    </Screen>
  );
}
