import { randomUUID } from 'expo-crypto';
import { AccessibilityInfo, Appearance, Platform } from 'react-native';

import type { DeviceServices } from '../device/deviceServices';
import { systemClock } from '../device/systemClock';
import { AndroidDatePicker } from './AndroidDatePicker';
import { appLifecycle } from './appLifecycle';
import { createAuthenticator } from './authenticator';
import { backupFiles } from './backupFiles';
import { IosDatePicker } from './IosDatePicker';
import { ScreenProtection } from './ScreenProtection';
import { createStorage } from './storage';
import { storageMarker } from './storageMarker';

export const nativeDeviceServices: DeviceServices = {
  storage: createStorage(),
  storageMarker,
  authenticator: createAuthenticator(),
  ScreenProtection,
  backupFiles,
  DatePicker: Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker,
  appLifecycle,
  clock: systemClock,
  setAppearance: (appearance) =>
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
  // Unqueued, VoiceOver cuts the message off at the focus change that follows it.
  announce: (message) =>
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true }),
  moveAccessibilityFocus: (view) => AccessibilityInfo.sendAccessibilityEvent(view, 'focus'),
  // A formatter that is given no locale resolves to the device's.
  getLocale: () => new Intl.DateTimeFormat().resolvedOptions().locale,
  generateId: randomUUID,
};
