import { View } from 'react-native';

import { useStrings } from '../i18n/I18nContext';
import { Text } from '../ui/Text';

export function RecordCounts({
  patientCount,
  noteCount,
}: {
  patientCount: number;
  noteCount: number;
}) {
  const { backup: strings, common } = useStrings();
  const columns = [
    { count: common.formatCount(patientCount), unit: strings.patientsUnit(patientCount) },
    { count: common.formatCount(noteCount), unit: strings.notesUnit(noteCount) },
  ];

  return (
    <View className="flex-row gap-3">
      {columns.map(({ count, unit }) => (
        <View key={unit} accessible className="flex-1">
          <Text variant="heading">{count}</Text>
          <Text variant="caption" color="textSecondary">
            {unit}
          </Text>
        </View>
      ))}
    </View>
  );
}
