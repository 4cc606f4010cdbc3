import { screen } from 'expo-router/testing-library';

import { launchOnDevice, restartApp } from '../launchApp';
import { tap } from '../userActions';

let device;

beforeEach(async () => {
  device = await launchOnDevice();
});

test.each([
  'A personal tool',
  'Revisit is not a medical record or a source of medical advice.',
  'Data stays on this phone',
  'Follow your local privacy, documentation and data-protection rules.',
])('the notice states "%s"', (statement) => {
  expect(screen.getByText(statement)).toBeVisible();
});

test('the notice returns at the next launch until it is accepted', async () => {
  await restartApp(device);

  expect(screen.getByRole('button', { name: 'I understand' })).toBeVisible();
});

test('an accepted notice does not return', async () => {
  await tap('I understand');

  await restartApp(device);

  expect(screen.getByText('No patients yet — add your first case')).toBeVisible();
});

test('a failed write shows "Could not save" and keeps the notice', async () => {
  device.storage.rejectsWrites = true;

  await tap('I understand');

  expect(screen.getByText('Could not save')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'I understand' })).toBeVisible();
});
