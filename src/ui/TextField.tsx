import { useState } from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';

import { useStrings } from '../i18n/I18nContext';
import { countCharacters } from '../records/fields';
import { Field, type FieldProps } from './Field';
import { Input, type InputProps } from './Input';

const COUNTER_THRESHOLD = 0.9;

const HEIGHT_CLASSES = {
  line: 'min-h-12',
  paragraph: 'min-h-24 leading-6',
  page: 'min-h-40 leading-6',
};

interface TextFieldProps<Values extends FieldValues>
  extends
    Pick<FieldProps, 'label' | 'warning' | 'onLayout'>,
    Omit<InputProps, 'aria-label' | 'ref' | 'onLayout' | 'maxLength'> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  /** Longer text is never cut: it shows an error. */
  characterLimit: number;
  /** Shown when validation fails for text within the limit. */
  requiredMessage?: string;
  height?: keyof typeof HEIGHT_CLASSES;
}

export function TextField<Values extends FieldValues>({
  control,
  name,
  label,
  warning,
  onLayout,
  characterLimit,
  requiredMessage,
  height = 'line',
  ...inputProps
}: TextFieldProps<Values>) {
  const { formatCount, tooLong } = useStrings().common;
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const characterCount = countCharacters(value);
  // Restored text continues at its end. After the first selection event, the input owns the caret.
  const [initialSelection, setInitialSelection] = useState(
    inputProps.autoFocus && value !== '' ? { start: value.length, end: value.length } : undefined,
  );

  const validationError = fieldState.invalid ? requiredMessage : undefined;
  const error =
    characterCount > characterLimit ? tooLong(characterCount - characterLimit) : validationError;
  const counter =
    characterCount >= characterLimit * COUNTER_THRESHOLD
      ? `${formatCount(characterCount)} / ${formatCount(characterLimit)}`
      : undefined;

  return (
    <Field label={label} counter={counter} error={error} warning={warning} onLayout={onLayout}>
      <Input
        ref={ref}
        aria-label={label}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        selection={initialSelection}
        onSelectionChange={() => setInitialSelection(undefined)}
        isInvalid={error !== undefined}
        multiline={height !== 'line'}
        // The input grows instead, and the form scrolls to keep the caret above the keyboard.
        scrollEnabled={height === 'line' ? undefined : false}
        className={HEIGHT_CLASSES[height]}
        {...inputProps}
      />
    </Field>
  );
}
