import '../global.css';

import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';

import type { DeviceServices } from './device/deviceServices';
import { AppProviders } from './shell/AppProviders';

SplashScreen.preventAutoHideAsync();

const routeContext = require.context('../app');

export function App({ deviceServices }: { deviceServices: DeviceServices }) {
  return (
    <AppProviders deviceServices={deviceServices}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
