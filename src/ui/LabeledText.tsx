import { useState } from 'react';
import { View } from 'react-native';

import { useStrings } from '../i18n/I18nContext';
import { Text } from './Text';
import { TextButton } from './TextButton';

const COLLAPSED_LINE_COUNT = 6;
const MAX_SHORT_TEXT_LENGTH = 500;

/** A read-only field of a record. Long text starts collapsed, so what follows it stays in reach. */
export function LabeledText({ label, text }: { label: string; text: string }) {
  const strings = useStrings().detail;
  const [isExpanded, setIsExpanded] = useState(false);
  const isLong = text.length > MAX_SHORT_TEXT_LENGTH;
  const isCollapsed = isLong && !isExpanded;

  return (
    <View className={`gap-0.5 px-4 pt-3 ${isLong ? '' : 'pb-3'}`}>
      <Text variant="label" color="textSecondary">
        {label}
      </Text>
      <Text
        selectable={text !== '' && !isCollapsed}
        color={text === '' ? 'textSecondary' : 'textPrimary'}
        numberOfLines={isCollapsed ? COLLAPSED_LINE_COUNT : undefined}
      >
        {text || strings.notRecorded}
      </Text>
      {isLong && (
        <TextButton
          label={isExpanded ? strings.showLess : strings.showAll}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </View>
  );
}
