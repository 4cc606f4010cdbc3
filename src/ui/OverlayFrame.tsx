import { type ReactNode, useContext, useEffect, useRef } from 'react';
import { BackHandler, Platform, Pressable, StyleSheet, View } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { useDeviceServices } from '../device/DeviceServicesContext';
import { useStrings } from '../i18n/I18nContext';
import { OverlayClosingContext } from './OverlayContext';
import { Text } from './Text';
import { OVERLAY_ANIMATION_MS } from './tokens';

/** Runs from 0 to 1 as the overlay opens, and back as it closes. It jumps under Reduce Motion. */
export function useOverlayVisibility(): SharedValue<number> {
  const isClosing = useContext(OverlayClosingContext);
  const visibility = useSharedValue(0);

  useEffect(() => {
    visibility.set(withTiming(isClosing ? 0 : 1, { duration: OVERLAY_ANIMATION_MS }));
  }, [visibility, isClosing]);

  return visibility;
}

interface OverlayFrameProps {
  title: string;
  visibility: SharedValue<number>;
  /** Called by a tap on the scrim, Android's Back and VoiceOver's escape. Absent: cannot be closed. */
  onClose?: () => void;
  className: string;
  children: ReactNode;
}

/** What a dialog and a sheet share: the scrim, the ways to close, and the modal semantics. */
export function OverlayFrame({
  title,
  visibility,
  onClose,
  className,
  children,
}: OverlayFrameProps) {
  const strings = useStrings();
  const isClosing = useContext(OverlayClosingContext);
  const scrimStyle = useAnimatedStyle(() => ({ opacity: visibility.get() }));

  useEffect(() => {
    if (Platform.OS !== 'android' || isClosing) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose?.();
      return true;
    });
    return () => subscription.remove();
  }, [onClose, isClosing]);

  return (
    <View
      role="dialog"
      aria-modal
      // `View` does not pass `aria-modal` on to iOS.
      accessibilityViewIsModal
      aria-label={title}
      onAccessibilityEscape={onClose}
      className={`absolute inset-0 ${className} ${isClosing ? 'pointer-events-none' : ''}`}
    >
      <Animated.View style={[StyleSheet.absoluteFill, scrimStyle]}>
        <Pressable
          role="button"
          aria-label={strings.common.close}
          disabled={!onClose}
          onPress={onClose}
          className="flex-1 bg-scrim"
        />
      </Animated.View>
      {children}
    </View>
  );
}

/** The heading of an overlay. It takes the screen reader's focus once the overlay has opened. */
export function OverlayTitle({ title, subtitle }: { title: string; subtitle?: string }) {
  const { moveAccessibilityFocus } = useDeviceServices();
  const viewRef = useRef<View>(null);

  useEffect(() => {
    const timer = setTimeout(() => {
      if (viewRef.current) moveAccessibilityFocus(viewRef.current);
    }, OVERLAY_ANIMATION_MS);
    return () => clearTimeout(timer);
  }, [moveAccessibilityFocus]);

  return (
    <View ref={viewRef} accessible role="heading" aria-level={2} className="gap-0.5">
      <Text variant="heading">{title}</Text>
      {subtitle && (
        <Text variant="caption" color="textSecondary" numberOfLines={4} className="text-left">
          {subtitle}
        </Text>
      )}
    </View>
  );
}
