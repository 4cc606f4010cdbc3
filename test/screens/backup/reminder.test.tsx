import { screen } from 'expo-router/testing-library';

import { MILLISECONDS_PER_DAY } from '../../../src/dates/calendarDate';
import { createPatient } from '../../factories';
import { launchApp, restartApp } from '../launchApp';
import { advanceTimeInBackground, tap } from '../userActions';
import { exportBackup } from './backupActions';

let device;

const queryReminder = () => screen.queryByText(/^Some changes have had no backup/);
const advanceDays = (dayCount) => advanceTimeInBackground(device, dayCount * MILLISECONDS_PER_DAY);

beforeEach(async () => {
  device = await launchApp({ patients: [createPatient()] });
});

test('the reminder is absent after 6 days without a backup', async () => {
  await advanceDays(6);

  expect(queryReminder()).toBeNull();
});

describe('after 7 days without a backup', () => {
  beforeEach(() => advanceDays(7));

  test('the reminder appears', () => {
    expect(queryReminder()).toBeVisible();
  });

  test('Later hides it for 6 days, across a restart', async () => {
    await tap('Later');

    device = await restartApp(device);
    await advanceDays(6);

    expect(queryReminder()).toBeNull();
  });

  test('it returns 7 days after Later', async () => {
    await tap('Later');

    await advanceDays(7);

    expect(queryReminder()).toBeVisible();
  });

  test('a confirmed export ends it for as long as nothing changes', async () => {
    await tap('Back up');
    await exportBackup();
    await tap('Yes, it is saved');
    await tap('Back');

    await advanceDays(30);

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
