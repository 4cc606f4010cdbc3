import { ActivityIndicator, View } from 'react-native';

import { useStrings } from '../i18n/I18nContext';
import { Text } from './Text';
import { useTheme } from './theme';
import { useAnnouncement } from './useAnnouncement';

/** The platform's spinner, which keeps turning while JavaScript is busy. */
export function Spinner({ size = 'small' }: { size?: 'small' | 'large' }) {
  const { palette } = useTheme();
  const strings = useStrings();
  return (
    <ActivityIndicator aria-label={strings.common.loading} color={palette.primary} size={size} />
  );
}

export function ProgressBar({ label, fraction }: { label: string; fraction: number }) {
  const percent = Math.round(fraction * 100);
  useAnnouncement(label);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="w-full gap-2"
    >
      <View className="h-2 overflow-hidden rounded-full bg-border">
        <View className="h-2 rounded-full bg-primary" style={{ width: `${percent}%` }} />
      </View>
      <Text variant="label" color="textSecondary" className="text-center">
        {percent}%
      </Text>
    </View>
  );
}

export function CenteredSpinner() {
  return (
    <View className="grow items-center justify-center py-6">
      <Spinner />
    </View>
  );
}
