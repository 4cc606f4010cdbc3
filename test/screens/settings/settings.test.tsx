import { screen } from 'expo-router/testing-library';

import { launchApp } from '../launchApp';
import { launchUnlocked } from '../lock/lockActions';
import { advanceTime, tap } from '../userActions';

jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { expoConfig: { version: '7.8.9' } },
}));

let device;

const getLockSwitch = () => screen.getByRole('switch', { name: /^App lock/ });
const toggleLock = () => tap(/^App lock/, 'switch');

test('Settings shows the version from the app configuration', async () => {
  await launchApp();

  await tap('Settings');

  expect(screen.getByText('Revisit 7.8.9')).toBeVisible();
});

test('the Backup row gives the age of the last export', async () => {
  await launchApp({ settings: { lastExportAt: '2027-01-11T23:59:00.000Z' } });

  await tap('Settings');

  expect(screen.getByRole('button', { name: 'Backup, Last export yesterday' })).toBeVisible();
});

describe('with the lock off', () => {
  beforeEach(async () => {
    device = await launchApp();
    await tap('Settings');
  });

  test('Settings repeats the disclaimer', () => {
    expect(screen.getByText(/It does not replace an official medical record/)).toBeVisible();
  });

  test('the switch turns on only when the authentication succeeds', async () => {
    const closePrompt = device.authenticator.deferPrompt();
    await toggleLock();
    expect(getLockSwitch()).not.toBeChecked();

    closePrompt('success');
    await advanceTime();

    expect(getLockSwitch()).toBeChecked();
  });

  test('screen protection starts when the lock is turned on', async () => {
    expect(screen.queryByTestId('screen-protection')).toBeNull();

    await toggleLock();

    expect(screen.getByTestId('screen-protection')).toBeOnTheScreen();
  });

  test('two quick taps show one prompt', async () => {
    device.authenticator.deferPrompt();

    await toggleLock();
    await toggleLock();

    expect(device.authenticator.promptCount).toBe(1);
  });

  test('a cancelled prompt leaves the lock off without a message', async () => {
    device.authenticator.result = 'cancelled';

    await toggleLock();

    expect(getLockSwitch()).not.toBeChecked();
    expect(screen.queryByText('App lock was not changed')).toBeNull();
  });

  test('a device without a credential leaves the lock off and says why', async () => {
    device.authenticator.credential = 'none';

    await toggleLock();
    expect(screen.getByText('This phone has no screen lock')).toBeOnTheScreen();

    await tap('Done');
    expect(getLockSwitch()).not.toBeChecked();
  });

  test('a failed write leaves the lock off with "Could not save"', async () => {
    device.storage.rejectsWrites = true;

    await toggleLock();

    expect(getLockSwitch()).not.toBeChecked();
    expect(screen.getByText('Could not save')).toBeOnTheScreen();
  });
});

describe('with the lock on', () => {
  beforeEach(async () => {
    device = await launchUnlocked();
    await tap('Settings');
  });

  test('a successful authentication turns off the lock and screen protection', async () => {
    await toggleLock();

    expect(getLockSwitch()).not.toBeChecked();
    expect(screen.queryByTestId('screen-protection')).toBeNull();
  });

  test('a failed authentication leaves the lock on and says so', async () => {
    device.authenticator.result = 'failed';

    await toggleLock();

    expect(getLockSwitch()).toBeChecked();
    expect(screen.getByText('App lock was not changed')).toBeOnTheScreen();
  });
});
