import { screen } from 'expo-router/testing-library';

import { createPatient } from '../../factories';
import { launchOnDevice } from '../launchApp';
import { createLockedDevice, lockApp } from '../lock/lockActions';
import { getMountedHeadings, serializeTree } from '../treeQueries';
import { getListedNames, openPatient, tap } from '../userActions';

let device;

beforeEach(async () => {
  device = await createLockedDevice({ patients: [createPatient({ name: 'Bell' })] });
  device.DatePicker = () => {
    throw new Error('Cannot render the date of Bell');
  };
  await launchOnDevice(device);
  await openPatient('Bell');
  await tap('Add visit note');

  // React reports the caught error on the console.
  jest.mocked(console.error).mockImplementation(() => {});
  await tap(/^Visit date/);
  jest.mocked(console.error).mockClear();
});

test('a rendering error shows a screen that quotes nothing of the error', () => {
  expect(screen.getByText('Something went wrong')).toBeVisible();
  expect(serializeTree()).not.toContain('Bell');
});

test('Try again opens the list', async () => {
  await tap('Try again');

  expect(getMountedHeadings()).toEqual(['Patients']);
  expect(getListedNames()).toEqual(['Bell']);
});

test('Try again does not get past a lock that began on the error screen', async () => {
  await lockApp(device);

  await tap('Try again');

  expect(getMountedHeadings()).toEqual(['Revisit is locked']);
});
