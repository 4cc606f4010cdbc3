import {
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
  usePreventScreenCapture,
} from 'expo-screen-capture';
import { useEffect } from 'react';
import { Platform } from 'react-native';

import { ignoreError } from '../utilities/ignoreError';
import { appLifecycle } from './appLifecycle';

const MAX_BLUR_INTENSITY = 1;

/** Blocks screenshots and recording, blanks Android's app switcher and blurs that of iOS. */
export function ScreenProtection() {
  usePreventScreenCapture();

  // The hook's single attempt fails when the app has no window yet, so every return to the
  // foreground retries. The call does nothing once an attempt has succeeded.
  useEffect(
    () =>
      appLifecycle.subscribe((state) => {
        if (state === 'active') {
          preventScreenCaptureAsync().catch(ignoreError);
        }
      }),
    [],
  );

  useEffect(() => {
    // Both functions reject on Android.
    if (Platform.OS !== 'ios') {
      return;
    }
    void enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY);
    return () => void disableAppSwitcherProtectionAsync();
  }, []);

  return null;
}
