import { Manrope_500Medium } from '@expo-google-fonts/manrope/500Medium';
import { Manrope_700Bold } from '@expo-google-fonts/manrope/700Bold';
import { Manrope_800ExtraBold } from '@expo-google-fonts/manrope/800ExtraBold';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactNode, useEffect, useState } from 'react';

import type { DeviceServices } from '../device/deviceServices';
import { DeviceServicesContext } from '../device/DeviceServicesContext';
import { TodayProvider } from '../device/TodayContext';
import { I18nProvider } from '../i18n/I18nContext';
import { ThemeProvider } from '../ui/theme';
import { openStores, type Stores } from './openStores';
import { StoreProviders } from './StoreProviders';

// Android can mount the app again in the same process. A second set of stores would have its own
// queue and manifest, and its commits would remove the chunks of the first.
const openedStores = new WeakMap<DeviceServices, Promise<Stores>>();

function useStores(deviceServices: DeviceServices): Stores | undefined {
  const [stores, setStores] = useState<Stores>();

  useEffect(() => {
    const storesPromise = openedStores.get(deviceServices) ?? openStores(deviceServices);
    openedStores.set(deviceServices, storesPromise);
    storesPromise.then(setStores);
  }, [deviceServices]);

  return stores;
}

interface AppProvidersProps {
  deviceServices: DeviceServices;
  children: ReactNode;
}

/** Keeps the splash screen until the fonts, the theme and the lock state are ready. */
export function AppProviders({ deviceServices, children }: AppProvidersProps) {
  const stores = useStores(deviceServices);
  const [areFontsLoaded, fontError] = useFonts({
    Manrope_500Medium,
    Manrope_700Bold,
    Manrope_800ExtraBold,
  });
  const isReady = stores !== undefined && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;

  return (
    <DeviceServicesContext value={deviceServices}>
      <StoreProviders stores={stores}>
        <TodayProvider>
          <I18nProvider>
            <ThemeProvider>{children}</ThemeProvider>
          </I18nProvider>
        </TodayProvider>
      </StoreProviders>
    </DeviceServicesContext>
  );
}
