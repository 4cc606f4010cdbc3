import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { useTheme } from './theme';
import type { ColorName } from './tokens';

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
}

/** A decorative icon. The control or text beside it carries the accessible name. */
export function Icon({ icon: Glyph, color = 'textPrimary', size = 20 }: IconProps) {
  const { palette } = useTheme();

  return (
    <View aria-hidden>
      <Glyph color={palette[color]} size={size} />
    </View>
  );
}
