import {
  DarkTheme,
  DefaultTheme,
  Stack,
  ThemeProvider as NavigationThemeProvider,
} from 'expo-router';
import { useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';

import { useAppLock } from '../lock/AppLockContext';
import { LockGate } from '../lock/LockGate';
import { LockOffToast } from '../lock/LockOffToast';
import { FirstRunScreen } from '../onboarding/FirstRunScreen';
import { ImportOffer } from '../recovery/ImportOffer';
import { NewerFormatScreen } from '../recovery/NewerFormatScreen';
import { RecoveryScreen } from '../recovery/RecoveryScreen';
import { useSetting } from '../settings-store/SettingsStoreContext';
import { useObservable } from '../state/useObservable';
import { OverlayProvider } from '../ui/OverlayContext';
import { useTheme } from '../ui/theme';
import { ToastHost } from '../ui/toast';
import { useDatabaseStatus } from './DatabaseStatusContext';
import { NavigationBlocker } from './NavigationBlocker';

/** The lock gates here, above the navigator, because a link could bypass a lock that is a route. */
export function RootLayout() {
  const databaseStatus = useDatabaseStatus();
  const isDisclaimerAccepted = useSetting('disclaimerAccepted');
  const { isLocked } = useObservable(useAppLock().state);
  const [isImportOfferPending, setIsImportOfferPending] = useState(false);
  const canNavigate = !isLocked && databaseStatus === 'ready' && isDisclaimerAccepted;

  return (
    <GestureHandlerRootView>
      {!canNavigate && <NavigationBlocker />}
      <LockGate>
        {/* The key closes the dialogs and sheets of a screen that Recovery replaces. */}
        <OverlayProvider key={databaseStatus}>
          {databaseStatus === 'newerFormat' && <NewerFormatScreen />}
          {databaseStatus === 'damaged' && (
            <RecoveryScreen onRecovered={() => setIsImportOfferPending(true)} />
          )}
          {databaseStatus === 'ready' && !isDisclaimerAccepted && <FirstRunScreen />}
          {canNavigate && <Navigator />}
          {canNavigate && isImportOfferPending && (
            <ImportOffer onShown={() => setIsImportOfferPending(false)} />
          )}
        </OverlayProvider>
        <ToastHost />
        <LockOffToast />
      </LockGate>
    </GestureHandlerRootView>
  );
}

function Navigator() {
  const { colorScheme, palette } = useTheme();
  const animation = useReducedMotion() ? 'fade' : 'default';
  const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;

  return (
    <NavigationThemeProvider
      value={{ ...baseTheme, colors: { ...baseTheme.colors, background: palette.background } }}
    >
      <Stack screenOptions={{ headerShown: false, animation }} />
    </NavigationThemeProvider>
  );
}
