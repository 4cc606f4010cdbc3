import CircleCheck from 'lucide-react-native/icons/circle-check';
import Download from 'lucide-react-native/icons/download';
import History from 'lucide-react-native/icons/history';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Share from 'lucide-react-native/icons/share';
import { View } from 'react-native';

import { useStrings } from '../i18n/I18nContext';
import { usePatientIndex } from '../records/RecordStoreContext';
import {
  usePreference,
  useSetting,
  useSettingsStore,
} from '../settings-store/SettingsStoreContext';
import { Card, CardGroup } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { MenuRow } from '../ui/MenuRow';
import { Notice } from '../ui/Notice';
import { Screen, ScreenBody, ScreenHeader, ScreenTitle } from '../ui/Screen';
import { Text } from '../ui/Text';
import { useTrySave } from '../ui/useTrySave';
import { confirmExport } from './backupReminder';
import { RecordCounts } from './RecordCounts';
import { useExport } from './useExport';
import { useLastExportText } from './useLastExportText';
import { useStartImport } from './useStartImport';

export function BackupScreen() {
  const strings = useStrings().backup;
  const { entries } = usePatientIndex();
  const isExportUnconfirmed = usePreference('isExportUnconfirmed');
  const { exportAll } = useExport();
  const startImport = useStartImport();
  const noteCount = entries.reduce((total, entry) => total + entry.noteCount, 0);

  return (
    <Screen>
      <ScreenHeader />
      <ScreenBody>
        <ScreenTitle>{strings.title}</ScreenTitle>
        <Text color="textSecondary">{strings.intro}</Text>
        <Card className="gap-3.5">
          <RecordCounts patientCount={entries.length} noteCount={noteCount} />
          {isExportUnconfirmed ? <ExportQuestion /> : <BackupStatus />}
        </Card>
        <CardGroup>
          <MenuRow
            icon={Share}
            title={strings.export}
            subtitle={strings.exportText}
            onPress={exportAll}
          />
          <MenuRow
            icon={Download}
            title={strings.import}
            subtitle={strings.importText}
            onPress={startImport}
          />
        </CardGroup>
        <View className="flex-row gap-2.5 px-1">
          <Icon icon={LockOpen} color="textSecondary" size={16} />
          <Text variant="caption" color="textSecondary" className="flex-1">
            {strings.notEncrypted}
          </Text>
        </View>
      </ScreenBody>
    </Screen>
  );
}

/** The share sheet does not report whether the file was saved, so only the user knows. */
function ExportQuestion() {
  const strings = useStrings().backup;
  const settingsStore = useSettingsStore();
  const trySave = useTrySave();
  const saveAnswer = (isSavedSafely: boolean) =>
    trySave(() => confirmExport(settingsStore, isSavedSafely));

  return (
    <Notice
      icon={Share}
      tone="primary"
      text={strings.savedQuestion}
      detail={strings.savedQuestionText}
      actions={[
        { label: strings.savedYes, onPress: () => saveAnswer(true) },
        { label: strings.savedNo, onPress: () => saveAnswer(false) },
      ]}
    />
  );
}

function BackupStatus() {
  const strings = useStrings().backup;
  const lastExportText = useLastExportText();
  const hasExported = useSetting('lastExportAt') !== null;
  const { dataVersion, entries } = usePatientIndex();
  const isExported = usePreference('exportedDataVersion') === dataVersion;
  const isBackedUp = usePreference('backedUpDataVersion') === dataVersion;

  if (!hasExported) {
    return (
      <Notice
        icon={History}
        tone={entries.length > 0 ? 'warning' : 'neutral'}
        text={lastExportText}
      />
    );
  }
  if (isBackedUp) {
    return (
      <Notice icon={CircleCheck} tone="primary" text={`${lastExportText}. ${strings.upToDate}`} />
    );
  }
  const reason = isExported ? strings.notConfirmed : strings.changedSince;
  return <Notice icon={History} tone="warning" text={`${lastExportText}. ${reason}`} />;
}
