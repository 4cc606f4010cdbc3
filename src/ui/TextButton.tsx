import { Pressable } from 'react-native';

import { Text } from './Text';

interface TextButtonProps {
  label: string;
  onPress: () => void;
  textVariant?: 'label' | 'subheading';
  maxFontScale?: number;
  /** False keeps the touch when a parent's gesture asks for it. */
  isCancelable?: boolean;
}

export function TextButton({
  label,
  onPress,
  textVariant = 'label',
  maxFontScale,
  isCancelable = true,
}: TextButtonProps) {
  return (
    <Pressable
      role="button"
      cancelable={isCancelable}
      onPress={onPress}
      className="min-h-11 min-w-11 shrink justify-center active:opacity-60"
    >
      <Text variant={textVariant} color="primary" maxFontSizeMultiplier={maxFontScale}>
        {label}
      </Text>
    </Pressable>
  );
}
