import { Pressable, View } from 'react-native';

import { getKeys } from '../utilities/getKeys';
import { Text } from './Text';

interface SegmentedControlProps<Value extends string> {
  label: string;
  /** The label of each option, in display order. */
  options: Record<Value, string>;
  value: Value | null;
  onSelect: (value: Value) => void;
  className?: string;
}

export function SegmentedControl<Value extends string>(props: SegmentedControlProps<Value>) {
  const { label, options, value, onSelect, className = '' } = props;

  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={`flex-row rounded-input bg-neutralSubtle p-0.5 ${className}`}
    >
      {getKeys(options).map((option) => (
        <Pressable
          key={option}
          role="radio"
          aria-checked={option === value}
          onPress={() => onSelect(option)}
          className={`min-h-11 flex-1 items-center justify-center rounded-xl px-1 py-1 active:opacity-70 ${option === value ? 'bg-primary' : ''}`}
        >
          <Text
            variant="label"
            color={option === value ? 'textInverse' : 'textSecondary'}
            maxFontSizeMultiplier={1.6}
            className="text-center"
          >
            {options[option]}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}
