import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { OverlayFrame, OverlayTitle, useOverlayVisibility } from './OverlayFrame';
import { Text } from './Text';

const PANEL_STYLE = { width: '100%', maxWidth: 360, maxHeight: '85%' } as const;

interface DialogProps {
  title: string;
  subtitle?: string;
  text?: string;
  onClose?: () => void;
  children: ReactNode;
}

export function Dialog({ title, subtitle, text, onClose, children }: DialogProps) {
  const visibility = useOverlayVisibility();
  const fadeStyle = useAnimatedStyle(() => ({ opacity: visibility.get() }));

  return (
    <OverlayFrame
      title={title}
      visibility={visibility}
      onClose={onClose}
      className="items-center justify-center px-5"
    >
      <Animated.View style={[PANEL_STYLE, fadeStyle]}>
        <View className="shrink overflow-hidden rounded-sheet bg-surfaceRaised">
          <ScrollView alwaysBounceVertical={false} contentContainerClassName="gap-2.5 px-6 pt-6">
            <OverlayTitle title={title} subtitle={subtitle} />
            {text && <Text color="textSecondary">{text}</Text>}
          </ScrollView>
          <View className="gap-2 px-6 pb-6 pt-5">{children}</View>
        </View>
      </Animated.View>
    </OverlayFrame>
  );
}
