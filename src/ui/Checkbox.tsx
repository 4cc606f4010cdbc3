import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { Pressable } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function Checkbox({ label, isChecked, onChange }: CheckboxProps) {
  return (
    <Pressable
      role="checkbox"
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      className="min-h-11 shrink flex-row items-center gap-2.5 active:opacity-60"
    >
      <Icon
        icon={isChecked ? SquareCheck : Square}
        color={isChecked ? 'primary' : 'textSecondary'}
        size={24}
      />
      <Text className="shrink">{label}</Text>
    </Pressable>
  );
}
