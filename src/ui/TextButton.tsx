import { Pressable } from 'react-native';

import { Text } from './Text';
import type { ColorName } from './tokens';

interface TextButtonProps {
  label: string;
  onPress: () => void;
  color?: ColorName;
  textVariant?: 'label' | 'subheading';
}

export function TextButton({
  label,
  onPress,
  color = 'primary',
  textVariant = 'label',
}: TextButtonProps) {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className="min-h-11 min-w-11 shrink justify-center active:opacity-60"
    >
      <Text variant={textVariant} color={color}>
        {label}
      </Text>
    </Pressable>
  );
}
