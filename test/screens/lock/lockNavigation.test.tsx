import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';
import { BackHandler } from 'react-native';

import { routes } from '../../../src/ui/routes';
import { createPatient } from '../../factories';
import { launchOnDevice } from '../launchApp';
import { getMountedHeadings, serializeTree } from '../treeQueries';
import { advanceTime, openPatient, tap } from '../userActions';
import { createLockedDevice, launchUnlocked, lockApp, unlockApp } from './lockActions';

const patient = createPatient({ name: 'Bell' });
const patientPath = routes.patient(patient.id);

describe.each(['navigate', 'push', 'replace'])('router.%s while locked', (methodName) => {
  let device;

  beforeEach(async () => {
    device = await launchUnlocked({ patients: [patient] });
    await lockApp(device);
    act(() => router[methodName](patientPath));
    await advanceTime();
  });

  test('does not get past the lock', () => {
    expect(screen.getByText('Revisit is locked')).toBeVisible();
    expect(serializeTree()).not.toContain('Bell');
  });

  test('does not run after the unlock', async () => {
    await unlockApp(device);

    expect(getMountedHeadings()).toEqual(['Patients']);
    expect(router.canGoBack()).toBe(false);
  });
});

test('a launch at a patient’s URL opens the list after the unlock', async () => {
  await launchOnDevice(await createLockedDevice({ patients: [patient] }), patientPath);

  expect(getMountedHeadings()).toEqual(['Patients']);
});

test('a router call in the same tick as the lock does not run after the unlock', async () => {
  const device = await launchUnlocked({ patients: [patient] });
  act(() => device.appLifecycle.setState('background'));
  await advanceTime();
  device.clock.advance(60_000);

  act(() => {
    router.navigate(patientPath);
    device.appLifecycle.setState('active');
  });
  await advanceTime();

  expect(getMountedHeadings()).toEqual(['Patients']);
});

test('navigation works in both directions after an unlock', async () => {
  const device = await launchUnlocked({ patients: [patient] });
  await tap('Settings');
  await lockApp(device);
  await unlockApp(device);

  await openPatient('Bell');
  expect(screen).toHavePathname(patientPath);
  await tap('Back');
  expect(screen).toHavePathname('/');
});

test('no listener handles the system’s Back while locked, so it leaves the app', async () => {
  const listeners = new Set();
  const spy = jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_name, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  const device = await launchUnlocked({ patients: [patient] });
  await openPatient('Bell');
  await tap('Set next follow-up');
  await lockApp(device);
  spy.mockRestore();

  expect([...listeners].map((listener) => listener())).toEqual([false]);
});
