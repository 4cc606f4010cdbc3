import CircleAlert from 'lucide-react-native/icons/circle-alert';
import DatabaseZap from 'lucide-react-native/icons/database-zap';
import Share from 'lucide-react-native/icons/share';
import { useEffect, useState } from 'react';
import { View } from 'react-native';

import { RecordCounts } from '../backup/RecordCounts';
import { useExport } from '../backup/useExport';
import { useStrings } from '../i18n/I18nContext';
import type { RecordSet } from '../records/recordSet';
import { useExclusiveTask } from '../state/useExclusiveTask';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Notice } from '../ui/Notice';
import { Spinner } from '../ui/Progress';
import { Screen, ScreenBody, ScreenTitle } from '../ui/Screen';
import { Text } from '../ui/Text';
import { useConfirm } from '../ui/useConfirm';
import { useTrySave } from '../ui/useTrySave';
import { useRecovery } from './RecoveryContext';

interface RecoveryScreenProps {
  /** Called after the readable records were committed. */
  onRecovered: () => void;
}

/** Replaces every screen while stored data cannot be read. */
export function RecoveryScreen({ onRecovered }: RecoveryScreenProps) {
  const strings = useStrings().recovery;
  const recovery = useRecovery();
  const [records, setRecords] = useState<RecordSet | 'searching' | 'failed'>('searching');

  useEffect(() => {
    recovery.findReadableRecords().then(setRecords, () => setRecords('failed'));
  }, [recovery]);

  return (
    <Screen>
      <ScreenBody>
        <View className="mb-2 mt-7 size-[88px] items-center justify-center rounded-full bg-warningSubtle">
          <Icon icon={DatabaseZap} color="warning" size={40} />
        </View>
        <ScreenTitle>{strings.title}</ScreenTitle>
        <Text color="textSecondary">{strings.restartAdvice}</Text>
        {records === 'searching' && (
          <Card className="flex-row items-center gap-3">
            <Spinner />
            <Text className="flex-1">{strings.searching}</Text>
          </Card>
        )}
        {records === 'failed' && (
          <Notice icon={CircleAlert} tone="danger" text={strings.searchFailed} />
        )}
        {typeof records === 'object' && (
          <ReadableRecords records={records} onRecovered={onRecovered} />
        )}
      </ScreenBody>
    </Screen>
  );
}

function ReadableRecords({ records, onRecovered }: RecoveryScreenProps & { records: RecordSet }) {
  const { recovery: strings, common } = useStrings();
  const recovery = useRecovery();
  const confirm = useConfirm();
  const trySave = useTrySave();
  const { exportPartial } = useExport();
  const { runTask, isRunning } = useExclusiveTask();

  const patientCount = records.patients.length;
  const noteCount = records.notes.length;
  const hasRecords = patientCount + noteCount > 0;

  async function keepRecords() {
    const isConfirmed = await confirm({
      title: strings.keepTitle,
      text: strings.keepText(common.formatRecordCounts(patientCount, noteCount)),
      confirmLabel: hasRecords ? strings.keepConfirm : common.continue,
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await runTask(async () => {
      if (await trySave(() => recovery.keepRecords(records))) onRecovered();
    });
  }

  return (
    <>
      <Card className="gap-2">
        <Text variant="label" color="textSecondary">
          {strings.readable}
        </Text>
        <RecordCounts patientCount={patientCount} noteCount={noteCount} />
      </Card>
      <Text variant="caption" color="textSecondary" className="px-1">
        {hasRecords ? strings.partialNote : strings.nothingReadable}
      </Text>
      {hasRecords && (
        <Button
          label={strings.exportReadable}
          icon={Share}
          onPress={() => exportPartial(records)}
        />
      )}
      <View className="grow justify-end">
        <Button
          label={hasRecords ? strings.keep : strings.continueWithoutRecords}
          variant="secondary"
          isBusy={isRunning}
          onPress={keepRecords}
        />
      </View>
    </>
  );
}
