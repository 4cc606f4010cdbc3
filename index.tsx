import { registerRootComponent } from 'expo';

import { App } from './src/App';
import { nativeDeviceServices } from './src/native/nativeDeviceServices';

function NativeApp() {
  return <App deviceServices={nativeDeviceServices} />;
}

registerRootComponent(NativeApp);
