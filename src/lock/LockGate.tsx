import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useDeviceServices } from '../device/DeviceServicesContext';
import { useSetting } from '../settings-store/SettingsStoreContext';
import { useObservable } from '../state/useObservable';
import { useAppLock } from './AppLockContext';
import { LockScreen } from './LockScreen';

/** Unmounts `children` while the app is locked, and covers them in the app switcher. */
export function LockGate({ children }: { children: ReactNode }) {
  const { ScreenProtection } = useDeviceServices();
  const isLockEnabled = useSetting('appLockEnabled');
  const { isLocked, isInForeground, isAuthenticating } = useObservable(useAppLock().state);

  // The unlock prompt makes the app inactive, and shows over the Lock screen.
  const isCovered = isLockEnabled && !isInForeground && !isAuthenticating;

  return (
    <>
      {isLocked ? <LockScreen /> : children}
      {isLockEnabled && <ScreenProtection />}
      {isCovered && <View testID="app-switcher-cover" className="absolute inset-0 bg-background" />}
    </>
  );
}
