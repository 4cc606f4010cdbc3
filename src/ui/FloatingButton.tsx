import type { LucideIcon } from 'lucide-react-native';
import { Pressable, View } from 'react-native';

import { Icon } from './Icon';
import { floatingShadow } from './tokens';
import { useBottomPadding } from './useBottomPadding';

interface FloatingButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
}

export function FloatingButton({ icon, label, onPress }: FloatingButtonProps) {
  const bottom = useBottomPadding();

  return (
    <View
      className="absolute right-5 rounded-full bg-background"
      style={{ bottom, boxShadow: floatingShadow }}
    >
      <Pressable
        role="button"
        aria-label={label}
        onPress={onPress}
        className="size-[60px] items-center justify-center rounded-full bg-primary active:opacity-70"
      >
        <Icon icon={icon} color="textInverse" size={26} />
      </Pressable>
    </View>
  );
}
