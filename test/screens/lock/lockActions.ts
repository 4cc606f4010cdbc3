import { act, screen } from 'expo-router/testing-library';

import type { AppLifecycleState } from '../../../src/device/deviceServices';
import type { FakeDeviceServices } from '../../fakes/fakeDeviceServices';
import { createDevice, launchOnDevice, type StoredData } from '../launchApp';
import { advanceTime, spendTimeInBackground, tap } from '../userActions';

export function createLockedDevice(storedData: StoredData = {}) {
  return createDevice({ ...storedData, settings: { appLockEnabled: true } });
}

/** Launches with the lock on, and passes the automatic prompt. */
export async function launchUnlocked(storedData?: StoredData) {
  return launchOnDevice(await createLockedDevice(storedData));
}

/** Lets the timeout elapse, and cancels the automatic prompt. */
export async function lockApp(device: FakeDeviceServices) {
  device.authenticator.result = 'cancelled';
  await spendTimeInBackground(device, 60_000);
}

export async function unlockApp(device: FakeDeviceServices) {
  device.authenticator.result = 'success';
  await tap('Unlock');
}

export async function setLifecycleState(device: FakeDeviceServices, state: AppLifecycleState) {
  act(() => device.appLifecycle.setState(state));
  await advanceTime();
}

/** Returns the headings of every mounted screen and overlay, hidden ones included. */
export function getMountedHeadings() {
  return screen
    .queryAllByRole('heading', { includeHiddenElements: true })
    .filter((heading) => heading.props['aria-level'] === 1 || heading.type === 'View')
    .map((heading) => heading.findByType('Text').props.children);
}

/** Returns the text and the props of every native view, hidden ones included. */
export function serializeTree() {
  // A React element in a prop refers to its owner, which is the whole fiber tree.
  return JSON.stringify(screen.toJSON(), (key, value) => (key === '_owner' ? undefined : value));
}
