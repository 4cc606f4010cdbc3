import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { useTheme } from './theme';
import { type ColorName, textStyles } from './tokens';

/** Large text grows less than body text, as it does in the system's own styles. */
const MAX_FONT_SCALES: Partial<Record<keyof typeof textStyles, number>> = {
  title: 1.4,
  heading: 1.6,
};
const DEFAULT_MAX_FONT_SCALE = 2;

interface TextProps extends Omit<NativeTextProps, 'style'> {
  variant?: keyof typeof textStyles;
  color?: ColorName;
}

export function Text({
  variant = 'body',
  color = 'textPrimary',
  maxFontSizeMultiplier,
  ...props
}: TextProps) {
  const { palette } = useTheme();

  return (
    <NativeText
      maxFontSizeMultiplier={
        maxFontSizeMultiplier ?? MAX_FONT_SCALES[variant] ?? DEFAULT_MAX_FONT_SCALE
      }
      style={{ ...textStyles[variant], color: palette[color] }}
      {...props}
    />
  );
}
