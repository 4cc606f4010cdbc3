import { View } from 'react-native';

import { useStrings } from '../i18n/I18nContext';
import { Text } from './Text';

/** A read-only field of a record. */
export function LabeledText({ label, text }: { label: string; text: string }) {
  const strings = useStrings();

  return (
    <View className="gap-0.5 px-4 py-3">
      <Text variant="label" color="textSecondary">
        {label}
      </Text>
      {text === '' ? (
        <Text color="textSecondary">{strings.detail.notRecorded}</Text>
      ) : (
        <Text selectable>{text}</Text>
      )}
    </View>
  );
}
