import FileText from 'lucide-react-native/icons/file-text';
import { useEffect, useState } from 'react';
import { View } from 'react-native';

import { useDeviceServices } from '../device/DeviceServicesContext';
import { useDateFormatter, useStrings } from '../i18n/I18nContext';
import { usePatientIndex, useRecordStore } from '../records/RecordStoreContext';
import { createObservable } from '../state/observable';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { ScreenBody, ScreenFooter, ScreenTitle } from '../ui/Screen';
import { SectionHeading } from '../ui/SectionHeading';
import { Text } from '../ui/Text';
import { getKeys } from '../utilities/getKeys';
import { ignoreError } from '../utilities/ignoreError';
import { createYieldingListener } from '../utilities/progress';
import { previewImport } from './importBackup';
import { ImportModeCard } from './ImportModeCard';
import type { ImportMode, ImportSummary } from './importPlan';
import { ImportProgress } from './ImportProgress';
import type { Backup } from './readBackup';
import { RecordCounts } from './RecordCounts';
import { useApplyImport } from './useApplyImport';
import { useExport } from './useExport';

/** Shows what each mode would change. Neither is preselected. */
export function ImportPreview({ backup, isImporting }: { backup: Backup; isImporting: boolean }) {
  const strings = useStrings().import;
  const hasPatients = usePatientIndex().entries.length > 0;
  const { summaries, progress } = useImportSummaries(backup);
  const applyImport = useApplyImport(backup);
  const { exportAll } = useExport();
  const [selectedMode, setSelectedMode] = useState<ImportMode | null>(null);

  if (!summaries) return <ImportProgress title={strings.comparing} progress={progress} />;

  return (
    <>
      <ScreenBody>
        <ScreenTitle>{strings.title}</ScreenTitle>
        <View>
          <BackupCard backup={backup} />
          <SectionHeading title={strings.chooseMode} />
          <View className="gap-3">
            {getKeys(summaries).map((mode) => (
              <ImportModeCard
                key={mode}
                mode={mode}
                summary={summaries[mode]}
                isSelected={mode === selectedMode}
                onSelect={() => setSelectedMode(mode)}
              />
            ))}
          </View>
        </View>
      </ScreenBody>
      <ScreenFooter>
        {hasPatients && (
          <Button
            label={strings.exportFirst}
            variant="secondary"
            size="small"
            maxFontScale={1.5}
            onPress={exportAll}
          />
        )}
        <Button
          label={selectedMode ? strings.modes[selectedMode] : strings.chooseFirst}
          variant={selectedMode === 'replace' ? 'danger' : 'primary'}
          maxFontScale={1.5}
          isDisabled={selectedMode === null}
          isBusy={isImporting}
          onPress={() => selectedMode && applyImport(selectedMode, summaries[selectedMode])}
        />
      </ScreenFooter>
    </>
  );
}

function useImportSummaries(backup: Backup) {
  const recordStore = useRecordStore();
  const [progress] = useState(() => createObservable(0));
  const [summaries, setSummaries] = useState<Record<ImportMode, ImportSummary>>();

  useEffect(() => {
    // A read failure sets the database's status, which replaces the screen with Recovery.
    previewImport(recordStore, backup, createYieldingListener(progress.setSnapshot)).then(
      setSummaries,
      ignoreError,
    );
  }, [recordStore, backup, progress]);

  return { summaries, progress };
}

function BackupCard({ backup }: { backup: Backup }) {
  const strings = useStrings().import;
  const { formatDateTime } = useDateFormatter();
  const { clock } = useDeviceServices();

  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-2.5">
        <Icon icon={FileText} size={18} />
        <Text variant="label" className="flex-1">
          {strings.exportedAt(formatDateTime(clock.toLocalTime(Date.parse(backup.exportedAt))))}
        </Text>
      </View>
      <RecordCounts patientCount={backup.patients.length} noteCount={backup.notes.length} />
      {backup.duplicateCount > 0 && (
        <Text variant="caption" color="textSecondary">
          {strings.duplicates(backup.duplicateCount)}
        </Text>
      )}
    </Card>
  );
}
