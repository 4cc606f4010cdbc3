import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { type Tone, TONES } from './tones';

interface CenteredMessageProps {
  illustration: ReactNode;
  title: string;
  text?: string;
  /** Actions, shown below the text. */
  children?: ReactNode;
}

export function CenteredMessage({ illustration, title, text, children }: CenteredMessageProps) {
  return (
    <View className="grow items-center justify-center gap-2.5 pb-16 pt-6">
      {illustration}
      <Text
        role="heading"
        aria-level={1}
        variant="heading"
        className="mt-2 max-w-[270px] text-center"
      >
        {title}
      </Text>
      {text && (
        <Text color="textSecondary" className="max-w-[284px] text-center">
          {text}
        </Text>
      )}
      {children && <View className="mt-1 max-w-full items-center gap-2">{children}</View>}
    </View>
  );
}

interface EmptyStateProps extends Omit<CenteredMessageProps, 'illustration'> {
  icon: LucideIcon;
  tone?: Tone;
}

export function EmptyState({ icon, tone = 'primary', ...messageProps }: EmptyStateProps) {
  const { color, backgroundClass } = TONES[tone];

  return (
    <CenteredMessage
      illustration={
        <View className={`size-24 items-center justify-center rounded-full ${backgroundClass}`}>
          <Icon icon={icon} color={color} size={42} />
        </View>
      }
      {...messageProps}
    />
  );
}
