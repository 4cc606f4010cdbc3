import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useStrings } from '../i18n/I18nContext';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { useBottomPadding } from './useBottomPadding';
import { useGoBack } from './useGoBack';

/** The root of every screen: the background, and the top and side safe areas. */
export function Screen({ children }: { children: ReactNode }) {
  const { top, left, right } = useSafeAreaInsets();

  return (
    <View
      role="main"
      className="flex-1 bg-background"
      style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}
    >
      {children}
    </View>
  );
}

/** The row at the top of a pushed screen: Back, then an optional title and action. */
export function ScreenHeader({ title, action }: { title?: string; action?: ReactNode }) {
  const strings = useStrings();
  const goBack = useGoBack();

  return (
    <View className="flex-row items-center gap-3 px-5 py-2">
      <IconButton icon={ChevronLeft} label={strings.common.back} onPress={goBack} />
      <View className="flex-1">
        {title && (
          <Text
            variant="subheading"
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
            className="text-left"
          >
            {title}
          </Text>
        )}
      </View>
      {action}
    </View>
  );
}

const MAX_LARGE_TITLE_LENGTH = 48;

export function ScreenTitle({ children }: { children: string }) {
  const variant = children.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title';

  return (
    <Text role="heading" aria-level={1} variant={variant} className="text-left">
      {children}
    </Text>
  );
}

/** Scrolling content. It is focusable, so that a hardware keyboard can scroll text without controls. */
export function ScreenBody({ children }: { children: ReactNode }) {
  const paddingBottom = useBottomPadding();

  return (
    <ScrollView tabIndex={0} contentContainerClassName="grow px-5 pt-1">
      <View className="grow gap-3" style={{ paddingBottom }}>
        {children}
      </View>
    </ScrollView>
  );
}

/** Actions that stay below the scrolling content. */
export function ScreenFooter({
  children,
  hasDivider = true,
}: {
  children: ReactNode;
  hasDivider?: boolean;
}) {
  const paddingBottom = useBottomPadding();

  return (
    <View
      className={`gap-2 px-5 pt-3 ${hasDivider ? 'border-t border-border' : ''}`}
      style={{ paddingBottom }}
    >
      {children}
    </View>
  );
}
