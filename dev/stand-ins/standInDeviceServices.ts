import type { DeviceServices } from '../../src/device/deviceServices';
import { appLifecycle } from './appLifecycle';
import { authenticator } from './authenticator';
import { backupFiles } from './backupFiles';
import { clock } from './clock';
import { DatePicker } from './DatePicker';
import { storageMarker } from './indexedDbStorage';
import { simulatedStorage } from './simulatedStorage';

export const standInDeviceServices: DeviceServices = {
  storage: simulatedStorage,
  storageMarker,
  authenticator,
  // A page cannot block screen capture.
  ScreenProtection: () => null,
  backupFiles,
  DatePicker,
  appLifecycle,
  clock,
  // The browser has no system interface for the app to restyle.
  setAppearance() {},
  getLocale: () => navigator.language,
  generateId: () => crypto.randomUUID(),
};
