import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';

import { LockGate } from '../lock/LockGate';
import { LockOffToast } from '../lock/LockOffToast';
import { FirstRunScreen } from '../onboarding/FirstRunScreen';
import { NewerFormatScreen } from '../recovery/NewerFormatScreen';
import { RecoveryScreen } from '../recovery/RecoveryScreen';
import { useSetting } from '../settings-store/SettingsStoreContext';
import { OverlayProvider } from '../ui/OverlayContext';
import { useTheme } from '../ui/theme';
import { ToastHost } from '../ui/toast';
import { useDatabaseStatus } from './DatabaseStatusContext';

/** The lock gates here, above the navigator, because a link could bypass a lock that is a route. */
export function RootLayout() {
  return (
    <GestureHandlerRootView>
      <LockGate>
        <OverlayProvider>
          <UnlockedContent />
        </OverlayProvider>
        <ToastHost />
        <LockOffToast />
      </LockGate>
    </GestureHandlerRootView>
  );
}

function UnlockedContent() {
  const databaseStatus = useDatabaseStatus();
  const isDisclaimerAccepted = useSetting('disclaimerAccepted');

  if (databaseStatus === 'newerFormat') return <NewerFormatScreen />;
  if (databaseStatus === 'damaged') return <RecoveryScreen />;
  return isDisclaimerAccepted ? <Navigator /> : <FirstRunScreen />;
}

function Navigator() {
  const { colorScheme, palette } = useTheme();
  const animation = useReducedMotion() ? 'fade' : 'default';
  const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;

  return (
    <ThemeProvider
      value={{ ...baseTheme, colors: { ...baseTheme.colors, background: palette.background } }}
    >
      <Stack screenOptions={{ headerShown: false, animation }} />
    </ThemeProvider>
  );
}
