import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { type Tone, TONES } from './tones';

interface NoticeProps {
  icon: LucideIcon;
  tone: Tone;
  text: string;
  detail?: string;
  /** Shows `text` in a larger style. */
  isProminent?: boolean;
  /** Makes the whole notice a button. */
  onPress?: () => void;
  /** Buttons in a row below the text. The first is the main one. */
  actions?: { label: string; onPress: () => void }[];
  /** A control beside the text. */
  accessory?: ReactNode;
}

export function Notice(props: NoticeProps) {
  const { icon, tone, text, detail, isProminent, onPress, actions, accessory } = props;
  const { color, backgroundClass } = TONES[tone];
  const containerClass = `rounded-tile pl-3.5 ${accessory ? 'pr-1' : 'pr-3.5'} ${backgroundClass}`;

  const message = (
    <View className="min-h-11 flex-row items-center gap-2.5">
      <Icon icon={icon} color={color} size={18} />
      <View className="flex-1 py-2.5">
        <Text variant={isProminent ? 'subheading' : 'label'} color={color} className="text-left">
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
        <View className="flex-row flex-wrap gap-2 pb-3.5">
          {actions.map((action, index) => (
            <Button
              key={action.label}
              size="small"
              variant={index === 0 ? 'primary' : 'secondary'}
              className="max-w-full grow"
              {...action}
            />
          ))}
        </View>
      )}
    </View>
  );
}
