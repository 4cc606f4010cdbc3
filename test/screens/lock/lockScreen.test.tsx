import { screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { createPatient } from '../../factories';
import { launchApp, launchOnDevice, restartApp } from '../launchApp';
import {
  advanceTime,
  advanceTimeInBackground,
  getListedNames,
  setLifecycleState,
  tap,
} from '../userActions';
import { createLockedDevice, launchUnlocked, lockApp, unlockApp } from './lockActions';

const patients = [createPatient({ name: 'Bell' })];
const PROMPT_LIFECYCLE_STATE = Platform.OS === 'ios' ? 'inactive' : 'background';

async function launchWithAuthenticator(fields) {
  const device = await createLockedDevice({ patients });
  Object.assign(device.authenticator, fields);
  return launchOnDevice(device);
}

describe('at launch', () => {
  test('the list opens without a prompt while the lock is off', async () => {
    const device = await launchApp({ patients });

    expect(getListedNames()).toEqual(['Bell']);
    expect(device.authenticator.promptCount).toBe(0);
  });

  test('the automatic prompt opens the list on success', async () => {
    const device = await launchUnlocked({ patients });

    expect(getListedNames()).toEqual(['Bell']);
    expect(device.authenticator.promptCount).toBe(1);
  });

  test('a restart just after an unlock prompts again', async () => {
    const device = await restartApp(await launchUnlocked());

    expect(device.authenticator.promptCount).toBe(1);
  });

  test('the prompt waits until the app is in the foreground', async () => {
    const device = await createLockedDevice();
    device.appLifecycle.setState('inactive');
    await launchOnDevice(device);
    expect(device.authenticator.promptCount).toBe(0);

    await setLifecycleState(device, 'active');

    expect(device.authenticator.promptCount).toBe(1);
  });

  test('unreadable settings show the Lock screen', async () => {
    const device = await createLockedDevice({ patients });
    device.storage.values.set('settings', '{"appLockEnabled":fal');
    device.authenticator.result = 'cancelled';

    await launchOnDevice(device);

    expect(screen.getByText('Revisit is locked')).toBeVisible();
  });
});

describe('the timeout', () => {
  let device;

  beforeEach(async () => {
    device = await launchUnlocked({ patients });
    device.authenticator.result = 'cancelled';
    await tap('Settings');
  });

  test('59 s in the background keep the current screen', async () => {
    await advanceTimeInBackground(device, 59_000);

    expect(screen.getByRole('heading', { name: 'Settings' })).toBeVisible();
  });

  test('60 s in the background lock', async () => {
    await advanceTimeInBackground(device, 60_000);

    expect(screen.getByText('Revisit is locked')).toBeVisible();
  });

  test('a clock set back in the background locks', async () => {
    await setLifecycleState(device, 'background');
    device.clock.wallTime -= 1000;
    await setLifecycleState(device, 'active');

    expect(screen.getByText('Revisit is locked')).toBeVisible();
  });
});

describe('the prompt', () => {
  test.each(['cancelled', 'failed'])(
    'does not reopen after its own app-state changes and the result "%s"',
    async (result) => {
      const device = await createLockedDevice();
      const closePrompt = device.authenticator.deferPrompt();
      await launchOnDevice(device);

      await setLifecycleState(device, PROMPT_LIFECYCLE_STATE);
      closePrompt(result);
      await advanceTime();
      await setLifecycleState(device, 'active');

      expect(screen.getByText('Revisit is locked')).toBeVisible();
      expect(device.authenticator.promptCount).toBe(1);
    },
  );

  test('opens the list after it was open for 90 s', async () => {
    const device = await createLockedDevice({ patients });
    const closePrompt = device.authenticator.deferPrompt();
    await launchOnDevice(device);

    await setLifecycleState(device, PROMPT_LIFECYCLE_STATE);
    device.clock.advance(90_000);
    await setLifecycleState(device, 'active');
    closePrompt('success');
    await advanceTime();

    expect(getListedNames()).toEqual(['Bell']);
    expect(device.authenticator.promptCount).toBe(1);
  });

  test('opens once more for the next lock', async () => {
    const device = await launchUnlocked();

    await lockApp(device);

    expect(device.authenticator.promptCount).toBe(2);
  });

  test('says to try again after a failure', async () => {
    await launchWithAuthenticator({ result: 'failed' });

    expect(screen.getByText('That did not work. Try again, or use your passcode.')).toBeVisible();
  });

  test('is opened again by Unlock', async () => {
    const device = await launchWithAuthenticator({ result: 'failed' });

    await unlockApp(device);

    expect(getListedNames()).toEqual(['Bell']);
  });
});

describe('on a device without a credential', () => {
  test('the Lock screen says so', async () => {
    await launchWithAuthenticator({ credential: 'none' });

    expect(screen.getByRole('heading', { name: 'This phone has no screen lock' })).toBeVisible();
  });

  test('Continue opens the list with a notice', async () => {
    await launchWithAuthenticator({ credential: 'none' });

    await tap('Continue');

    expect(getListedNames()).toEqual(['Bell']);
    expect(screen.getByText('App lock was switched off')).toBeOnTheScreen();
  });

  test('the lock is still off at the next launch', async () => {
    const device = await restartApp(await launchWithAuthenticator({ credential: 'none' }));

    expect(device.authenticator.promptCount).toBe(0);
  });

  test('no notice says that the lock is off when the setting could not be written', async () => {
    const device = await createLockedDevice({ patients });
    device.authenticator.credential = 'none';
    device.storage.rejectsWrites = true;
    await launchOnDevice(device);

    await tap('Continue');

    expect(getListedNames()).toEqual(['Bell']);
    expect(screen.queryByText('App lock was switched off')).toBeNull();
  });
});

describe('the app switcher', () => {
  test.each(['inactive', 'background'])('shows a cover while the app is %s', async (state) => {
    const device = await launchUnlocked();

    await setLifecycleState(device, state);

    expect(screen.getByTestId('app-switcher-cover')).toBeOnTheScreen();
  });

  test('loses its cover on return', async () => {
    await advanceTimeInBackground(await launchUnlocked(), 1000);

    expect(screen.queryByTestId('app-switcher-cover')).toBeNull();
  });

  test('has no cover while the lock is off', async () => {
    await setLifecycleState(await launchApp(), 'background');

    expect(screen.queryByTestId('app-switcher-cover')).toBeNull();
  });

  test('shows a cover when the unlock succeeds outside the foreground', async () => {
    const device = await createLockedDevice();
    const closePrompt = device.authenticator.deferPrompt();
    await launchOnDevice(device);
    await setLifecycleState(device, PROMPT_LIFECYCLE_STATE);

    closePrompt('success');
    await advanceTime();

    expect(screen.getByTestId('app-switcher-cover')).toBeOnTheScreen();
  });
});
