import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useStrings } from '../i18n/I18nContext';
import { Text } from './Text';

interface SectionHeadingProps {
  title: string;
  count?: number;
  action?: ReactNode;
}

export function SectionHeading({ title, count, action }: SectionHeadingProps) {
  const strings = useStrings();

  return (
    <View
      className={`flex-row items-center justify-between gap-3 px-1 ${action ? '' : 'pb-2 pt-4'}`}
    >
      <Text role="heading" aria-level={2} variant="label" color="textSecondary" className="shrink">
        {title}
      </Text>
      {count !== undefined && (
        <Text variant="label" color="textSecondary">
          {strings.common.formatCount(count)}
        </Text>
      )}
      {action}
    </View>
  );
}
