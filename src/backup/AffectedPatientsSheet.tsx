import { FlatList, View } from 'react-native';

import { useStrings } from '../i18n/I18nContext';
import { Badge } from '../ui/Badge';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { useListProps } from '../ui/useListProps';
import type { AffectedPatient, ImportMode } from './importPlan';

const CHANGE_TONES = {
  removed: 'danger',
  updated: 'warning',
  notesChanged: 'warning',
  added: 'primary',
  skipped: 'neutral',
} as const;

interface AffectedPatientsSheetProps {
  mode: ImportMode;
  affectedPatients: readonly AffectedPatient[];
  onClose: () => void;
}

export function AffectedPatientsSheet({
  mode,
  affectedPatients,
  onClose,
}: AffectedPatientsSheetProps) {
  const strings = useStrings().import;
  const listProps = useListProps();

  return (
    <Sheet
      title={strings.affectedPatientsTitle}
      subtitle={strings.modes[mode]}
      onClose={onClose}
      hasList
    >
      <FlatList
        {...listProps}
        tabIndex={0}
        data={affectedPatients}
        keyExtractor={({ patient }) => patient.id}
        renderItem={({ item: { patient, changeType } }) => (
          <View
            accessible
            className="min-h-14 flex-row items-center gap-3 border-t border-border py-2"
          >
            <View className="flex-1">
              <Text variant="subheading" className="text-left">
                {patient.name}
              </Text>
              {patient.fileNumber !== '' && (
                <Text variant="caption" color="textSecondary">
                  {patient.fileNumber}
                </Text>
              )}
            </View>
            <Badge label={strings.changeTypes[changeType]} tone={CHANGE_TONES[changeType]} />
          </View>
        )}
      />
    </Sheet>
  );
}
