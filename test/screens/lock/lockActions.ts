import type { FakeDeviceServices } from '../../fakes/fakeDeviceServices';
import { createDevice, launchOnDevice, type StoredData } from '../launchApp';
import { advanceTimeInBackground, tap } from '../userActions';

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
  await advanceTimeInBackground(device, 60_000);
}

export async function unlockApp(device: FakeDeviceServices) {
  device.authenticator.result = 'success';
  await tap('Unlock');
}
