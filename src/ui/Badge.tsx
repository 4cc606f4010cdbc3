import { View } from 'react-native';

import { Text } from './Text';
import { type Tone, TONES } from './tones';

export function Badge({ label, tone }: { label: string; tone: Tone }) {
  return (
    <View className={`rounded-full px-2.5 py-[3px] ${TONES[tone].backgroundClass}`}>
      <Text variant="smallLabel" color={TONES[tone].color} maxFontSizeMultiplier={1.5}>
        {label}
      </Text>
    </View>
  );
}
