import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { TextButton } from './TextButton';
import { type Tone, TONES } from './tones';

interface NoticeProps {
  icon: LucideIcon;
  tone: Tone;
  text: string;
  detail?: string;
  /** Makes the whole notice a button. */
  onPress?: () => void;
  /** Text buttons in a row below the text. */
  actions?: { label: string; onPress: () => void }[];
  /** A control beside the text. */
  accessory?: ReactNode;
}

export function Notice({ icon, tone, text, detail, onPress, actions, accessory }: NoticeProps) {
  const { color, backgroundClass } = TONES[tone];
  const containerClass = `rounded-tile pl-3.5 ${accessory ? 'pr-1' : 'pr-3.5'} ${backgroundClass}`;

  const message = (
    <View className="min-h-11 flex-row items-center gap-2.5">
      <Icon icon={icon} color={color} size={18} />
      <View className="flex-1 py-2.5">
        <Text
          variant={accessory && detail ? 'subheading' : 'label'}
          color={color}
          className="text-left"
        >
          {text}
        </Text>
        {detail && (
          <Text variant="caption" color={color}>
            {detail}
          </Text>
        )}
      </View>
      {onPress && <Icon icon={ChevronRight} color={color} size={18} />}
      {accessory}
    </View>
  );

  if (onPress) {
    return (
      <Pressable role="button" onPress={onPress} className={`${containerClass} active:opacity-70`}>
        {message}
      </Pressable>
    );
  }

  return (
    <View className={containerClass}>
      {message}
      {actions && (
        <View className="-mt-2.5 flex-row flex-wrap gap-x-6 pl-7">
          {actions.map((action) => (
            <TextButton key={action.label} color="textPrimary" {...action} />
          ))}
        </View>
      )}
    </View>
  );
}
