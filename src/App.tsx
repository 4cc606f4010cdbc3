import '../global.css';

import { ExpoRoot } from 'expo-router';

import type { DeviceServices } from './device/deviceServices';
import { DeviceServicesContext } from './device/DeviceServicesContext';

const routeContext = require.context('../app');

export function App({ deviceServices }: { deviceServices: DeviceServices }) {
  return (
    <DeviceServicesContext value={deviceServices}>
      <ExpoRoot context={routeContext} />
    </DeviceServicesContext>
  );
}
