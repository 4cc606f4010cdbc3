import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { Pressable, View } from 'react-native';

import { useStrings } from '../i18n/I18nContext';
import { Icon } from '../ui/Icon';
import { usePresentOverlay } from '../ui/OverlayContext';
import { Text } from '../ui/Text';
import { TextButton } from '../ui/TextButton';
import { AffectedPatientsSheet } from './AffectedPatientsSheet';
import type { ImportMode, ImportSummary } from './importPlan';
import { describePreview } from './importText';

interface ImportModeCardProps {
  mode: ImportMode;
  summary: ImportSummary;
  isSelected: boolean;
  onSelect: () => void;
}

export function ImportModeCard({ mode, summary, isSelected, onSelect }: ImportModeCardProps) {
  const strings = useStrings();
  const presentOverlay = usePresentOverlay();
  const { affectedPatients } = summary;

  function showAffectedPatients() {
    presentOverlay((close) => (
      <AffectedPatientsSheet
        mode={mode}
        affectedPatients={affectedPatients}
        onClose={() => close()}
      />
    ));
  }

  return (
    <View
      className={`rounded-card bg-surface ${isSelected ? 'border-2 border-primary' : 'border border-border p-px'}`}
    >
      <Pressable
        role="radio"
        aria-checked={isSelected}
        onPress={onSelect}
        className="flex-row gap-3 p-[15px] active:opacity-70"
      >
        <Icon
          icon={isSelected ? CircleCheck : Circle}
          color={isSelected ? 'primary' : 'textSecondary'}
          size={22}
        />
        <View className="flex-1 gap-1">
          <Text variant="subheading">{strings.import.modes[mode]}</Text>
          <Text variant="caption" color="textSecondary">
            {strings.import.modeTexts[mode]}
          </Text>
          <View className="pt-0.5">
            {describePreview(summary, strings).map(({ text, isRemoval }) => (
              <Text key={text} variant="label" color={isRemoval ? 'danger' : 'textPrimary'}>
                {text}
              </Text>
            ))}
          </View>
        </View>
      </Pressable>
      {affectedPatients.length > 0 && (
        <View className="-mt-[18px] flex-row pb-0.5 pl-[49px] pr-4">
          <TextButton label={strings.import.showAffectedPatients} onPress={showAffectedPatients} />
        </View>
      )}
    </View>
  );
}
