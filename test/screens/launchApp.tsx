import { renderRouter, screen } from 'expo-router/testing-library';

import type { RecordSet } from '../../src/records/recordSet';
import type { Preferences, Settings } from '../../src/settings-store/settings';
import { AppProviders } from '../../src/shell/AppProviders';
import { createFakeDeviceServices, type FakeDeviceServices } from '../fakes/fakeDeviceServices';
import { openTestStores } from '../testStores';
import { advanceTime } from './userActions';

/** Renders the real routes on `device`, and waits for the first screen. */
export async function launchOnDevice(device = createFakeDeviceServices(), initialUrl = '/') {
  renderRouter('./app', {
    initialUrl,
    wrapper: ({ children }) => <AppProviders deviceServices={device}>{children}</AppProviders>,
  });
  await advanceTime();
  return device;
}

export interface StoredData extends Partial<RecordSet> {
  settings?: Partial<Settings>;
  preferences?: Partial<Preferences>;
}

/** Returns a device that holds `storedData`, and on which the first-run notice was accepted. */
export async function createDevice(
  { patients = [], notes = [], settings, preferences = {} }: StoredData = {},
  device = createFakeDeviceServices(),
) {
  const { recordStore, settingsStore } = await openTestStores(device);
  await settingsStore.settings.update({ disclaimerAccepted: true, ...settings });
  await settingsStore.preferences.update(preferences);
  if (patients.length > 0) await recordStore.replaceAll({ patients, notes });
  device.storage.operations.length = 0;
  return device;
}

/** Launches the app at 10:00 on Tuesday 12 January 2027. */
export async function launchApp(storedData?: StoredData) {
  return launchOnDevice(await createDevice(storedData));
}

/** Simulates a process kill and a new launch. */
export function restartApp({ storage, storageMarker, clock, getLocale }: FakeDeviceServices) {
  const device = createFakeDeviceServices({
    storage: storage.restart(),
    storageMarker,
    clock,
    locale: getLocale(),
  });
  screen.unmount();
  return launchOnDevice(device);
}
