import type { LucideIcon } from 'lucide-react-native';
import { Pressable } from 'react-native';

import { Icon } from './Icon';
import type { ColorName } from './tokens';

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  color?: ColorName;
  /** Omits the circle, for a button inside a field or a card. */
  isBorderless?: boolean;
}

export function IconButton({ icon, label, onPress, color, isBorderless = false }: IconButtonProps) {
  const circleClass = isBorderless ? '' : 'border border-border bg-surface';

  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className={`size-11 items-center justify-center rounded-full active:opacity-60 ${circleClass}`}
    >
      <Icon icon={icon} color={color} />
    </Pressable>
  );
}
