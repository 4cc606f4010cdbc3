import { screen } from 'expo-router/testing-library';

import { createPatient } from '../../factories';
import { launchApp, restartApp } from '../launchApp';
import { spendTimeInBackground, tap } from '../userActions';
import { exportBackup } from './backupActions';

const DAY_MS = 86_400_000;
let device;

const queryReminder = () => screen.queryByText(/^Some changes have had no backup/);
const spendDays = (dayCount) => spendTimeInBackground(device, dayCount * DAY_MS);

beforeEach(async () => {
  device = await launchApp({ patients: [createPatient()] });
});

test('the reminder is absent after 6 days without a backup', async () => {
  await spendDays(6);

  expect(queryReminder()).toBeNull();
});

describe('after 7 days without a backup', () => {
  beforeEach(() => spendDays(7));

  test('the reminder appears', () => {
    expect(queryReminder()).toBeVisible();
  });

  test('Later hides it for 6 days, across a restart', async () => {
    await tap('Later');

    device = await restartApp(device);
    await spendDays(6);

    expect(queryReminder()).toBeNull();
  });

  test('it returns 7 days after Later', async () => {
    await tap('Later');

    await spendDays(7);

    expect(queryReminder()).toBeVisible();
  });

  test('a confirmed export ends it for as long as nothing changes', async () => {
    await tap('Back up');
    await exportBackup();
    await tap('Yes, it is saved');
    await tap('Back');

    await spendDays(30);

    expect(queryReminder()).toBeNull();
  });

  test('an unconfirmed export leaves it', async () => {
    await tap('Back up');
    await exportBackup();
    await tap('Not yet');
    await tap('Back');

    expect(queryReminder()).toBeVisible();
  });
});
