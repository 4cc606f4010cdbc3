import { type Ref, useState } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { useTheme } from './theme';
import { textStyles } from './tokens';

export interface InputProps extends Omit<TextInputProps, 'style'> {
  'aria-label': string;
  ref?: Ref<TextInput>;
}

/** A text input without a border. Autofill is off, so the system never stores patient data. */
export function BorderlessInput(props: InputProps) {
  const { palette } = useTheme();

  return (
    <TextInput
      autoComplete="off"
      importantForAutofill="no"
      maxFontSizeMultiplier={2}
      placeholderTextColor={palette.textSecondary}
      cursorColor={palette.primary}
      style={{ ...textStyles.input, color: palette.textPrimary }}
      {...props}
    />
  );
}

export function Input({
  isInvalid = false,
  className = '',
  onBlur,
  ...props
}: InputProps & { isInvalid?: boolean }) {
  const [isFocused, setIsFocused] = useState(false);

  // The padding shrinks as the border grows, so the text does not move.
  const widthClass = isFocused || isInvalid ? 'border-2 px-[13px] py-[11px]' : 'border px-3.5 py-3';
  const validColorClass = isFocused ? 'border-primary' : 'border-inputBorder';

  return (
    <BorderlessInput
      {...props}
      textAlignVertical={props.multiline ? 'top' : 'center'}
      onFocus={() => setIsFocused(true)}
      onBlur={(event) => {
        setIsFocused(false);
        onBlur?.(event);
      }}
      className={`rounded-input bg-surface ${widthClass} ${isInvalid ? 'border-danger' : validColorClass} ${className}`}
    />
  );
}
