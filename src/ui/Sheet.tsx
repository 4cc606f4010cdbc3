import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { OverlayFrame, OverlayTitle, useOverlayVisibility } from './OverlayFrame';
import { OVERLAY_ANIMATION_MS } from './tokens';
import { useBottomPadding } from './useBottomPadding';

const PANEL_STYLE = { maxHeight: '88%' } as const;
const CLOSE_DISTANCE = 90;
const CLOSE_VELOCITY = 800;

interface SheetProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** True when `children` is a list, which scrolls and clears the bottom inset by itself. */
  hasList?: boolean;
  children: ReactNode;
}

/** A bottom sheet. Dragging its header down closes it. */
export function Sheet({ title, subtitle, onClose, hasList = false, children }: SheetProps) {
  const paddingBottom = useBottomPadding();
  const { height: windowHeight } = useWindowDimensions();
  const visibility = useOverlayVisibility();
  const dragDistance = useSharedValue(0);

  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - visibility.get()) * windowHeight + dragDistance.get() }],
  }));

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .onUpdate(({ translationY }) => dragDistance.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > CLOSE_DISTANCE || velocityY > CLOSE_VELOCITY) onClose();
      else dragDistance.set(withTiming(0, { duration: OVERLAY_ANIMATION_MS }));
    });

  return (
    <OverlayFrame
      title={title}
      visibility={visibility}
      onClose={onClose}
      className="justify-end overflow-hidden"
    >
      <Animated.View style={[PANEL_STYLE, slideStyle]}>
        <View className="shrink rounded-t-sheet bg-surfaceRaised">
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false} className="gap-3 px-5 pb-3 pt-2.5">
              <View className="h-1 w-10 self-center rounded-full bg-inputBorder opacity-40" />
              <OverlayTitle title={title} subtitle={subtitle} />
            </View>
          </GestureDetector>
          {hasList ? (
            children
          ) : (
            <ScrollView alwaysBounceVertical={false}>
              <View className="gap-3 px-5" style={{ paddingBottom }}>
                {children}
              </View>
            </ScrollView>
          )}
        </View>
      </Animated.View>
    </OverlayFrame>
  );
}
