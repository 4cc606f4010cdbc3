import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Pressable, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';

interface MenuRowProps {
  icon: LucideIcon;
  title: string;
  subtitle: string;
  onPress: () => void;
  /** When given, the whole row is a switch in this state. */
  isOn?: boolean;
}

export function MenuRow({ icon, title, subtitle, onPress, isOn }: MenuRowProps) {
  const isSwitch = isOn !== undefined;

  return (
    <Pressable
      role={isSwitch ? 'switch' : 'button'}
      aria-checked={isOn}
      aria-label={`${title}, ${subtitle}`}
      onPress={onPress}
      className="min-h-16 flex-row items-center gap-3.5 px-4 py-3 active:bg-neutralSubtle"
    >
      <Icon icon={icon} color="primary" size={22} />
      <View className="flex-1">
        <Text variant="subheading">{title}</Text>
        <Text variant="caption" color="textSecondary">
          {subtitle}
        </Text>
      </View>
      {isSwitch ? (
        <View
          className={`h-[30px] w-[50px] justify-center rounded-full px-[3px] ${isOn ? 'items-end bg-primary' : 'items-start bg-inputBorder'}`}
        >
          <View className="size-6 rounded-full bg-switchThumb" />
        </View>
      ) : (
        <Icon icon={ChevronRight} color="textSecondary" size={18} />
      )}
    </Pressable>
  );
}
