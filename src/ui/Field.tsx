import CircleAlert from 'lucide-react-native/icons/circle-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export interface FieldProps {
  label: string;
  /** Shown below the control, which is near the caret in a long text. */
  counter?: string;
  error?: string;
  /** Shown when there is no error. It does not block saving. */
  warning?: string;
  onLayout?: ViewProps['onLayout'];
  children: ReactNode;
}

/** A form control with its label above and its error or warning below. */
export function Field({ label, counter, error, warning, onLayout, children }: FieldProps) {
  const message = error ?? warning;

  return (
    <View className="gap-1.5" onLayout={onLayout}>
      <Text variant="label" color="textSecondary">
        {label}
      </Text>
      {children}
      {counter && (
        <Text variant="caption" color={error ? 'danger' : 'textSecondary'} className="text-right">
          {counter}
        </Text>
      )}
      {message && <FieldMessage text={message} tone={error ? 'danger' : 'warning'} />}
    </View>
  );
}

export function FieldMessage({ text, tone }: { text: string; tone: 'danger' | 'warning' }) {
  useAnnouncement(text);

  return (
    <View className="flex-row gap-1.5">
      <View className="pt-px">
        <Icon icon={tone === 'danger' ? CircleAlert : TriangleAlert} color={tone} size={16} />
      </View>
      <Text variant="label" color={tone} className="min-w-0 flex-1 text-left">
        {text}
      </Text>
    </View>
  );
}
