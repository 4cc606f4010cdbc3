import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/**
 * Returns how much of the window's bottom the keyboard covers. Unlike `KeyboardAvoidingView`, it
 * also sees a keyboard that was already open when the screen mounted.
 */
export function useKeyboardHeight(): number {
  const { bottom: bottomInset } = useSafeAreaInsets();
  const [height, setHeight] = useState(() =>
    Keyboard.isVisible() ? (Keyboard.metrics()?.height ?? 0) : 0,
  );

  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', (event) => setHeight(event.endCoordinates.height)),
      Keyboard.addListener('keyboardDidHide', () => setHeight(0)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  // Android's height leaves out the navigation bar, which an edge-to-edge window extends under.
  return Platform.OS === 'android' && height > 0 ? height + bottomInset : height;
}
