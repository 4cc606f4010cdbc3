import type { DeviceServices } from '../../src/device/deviceServices';
import { appLifecycle } from './appLifecycle';
import { authenticator } from './authenticator';
import { backupFiles } from './backupFiles';
import { clock } from './clock';
import { DatePicker } from './DatePicker';
import { storageMarker } from './indexedDbStorage';
import { simulatedStorage } from './simulatedStorage';

/** In a browser, the ref of a view is its element, and a screen reader follows the input focus. */
function moveAccessibilityFocus(view: unknown): void {
  if (!(view instanceof HTMLElement)) return;
  view.tabIndex = -1;
  view.focus({ preventScroll: true });
}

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
  // The phone frame's status bar follows this attribute.
  setAppearance: (appearance) => window.frameElement?.setAttribute('data-appearance', appearance),
  // In a browser, the alert and status roles announce errors and toasts.
  announce() {},
  moveAccessibilityFocus,
  getLocale: () => navigator.language,
  generateId: () => crypto.randomUUID(),
};
