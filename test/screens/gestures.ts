import { act, fireEvent, screen } from 'expo-router/testing-library';
import { DeviceEventEmitter, Platform } from 'react-native';

import { advanceTime } from './userActions';

/** Presses the button twice before React can render the result of the first press. */
export async function tapTwice(name: string | RegExp) {
  const button = screen.getByRole('button', { name });
  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await advanceTime();
}

/** Presses Back on Android, and swipes from the edge on iOS. */
export async function performBackGesture() {
  if (Platform.OS === 'android') {
    act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  } else {
    // UIKit removes the screen before JavaScript is told, unless `preventNativeDismiss` is set.
    const topScreen = screen.UNSAFE_root.findAll((node) => node.type === 'RNSScreen').at(-1);
    const eventName = topScreen.props.preventNativeDismiss ? 'nativeDismissCancelled' : 'dismissed';
    fireEvent(topScreen, eventName, { nativeEvent: { dismissCount: 1 } });
  }
  await advanceTime();
}

/** Closes the topmost sheet or dialog with Android's Back, or with VoiceOver's escape on iOS. */
export async function performEscapeGesture() {
  if (Platform.OS === 'android') return performBackGesture();
  fireEvent(screen.getByRole('button', { name: 'Close' }), 'accessibilityEscape');
  await advanceTime();
}
