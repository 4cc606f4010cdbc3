import { screen } from 'expo-router/testing-library';

import { createPatient } from '../../factories';
import { createFakeDeviceServices } from '../../fakes/fakeDeviceServices';
import { createDevice, launchOnDevice } from '../launchApp';
import { advanceTime, advanceTimeInBackground } from '../userActions';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;

async function launchAt(timestamp, timeZone, nextFollowUp, locale = 'en-GB') {
  const device = createFakeDeviceServices({ locale });
  device.clock.wallTime = Date.parse(timestamp);
  device.clock.timeZone = timeZone;
  const patients = [createPatient({ name: 'Bell', nextFollowUp })];
  return launchOnDevice(await createDevice({ patients }, device));
}

/** Advances the device's clock in step with the timers. */
async function spendTimeInForeground({ clock }, milliseconds) {
  const timerOffset = clock.wallTime - jest.now();
  clock.now = () => jest.now() + timerOffset;
  await advanceTime(milliseconds);
  clock.wallTime = clock.now();
}

const getRow = () => screen.getByRole('button', { name: /^Bell,/ });

test.each([
  ['west of UTC', 'America/Los_Angeles', '2027-01-12T23:30:00-08:00', 30],
  ['east of UTC', 'Pacific/Auckland', '2027-01-12T23:30:00+13:00', 30],
  ['at a 45-minute offset', 'Asia/Kathmandu', '2027-01-12T22:10:00+05:45', 110],
  ['on a 23-hour day', 'America/New_York', '2027-03-14T00:30:00-05:00', 22.5 * 60],
  ['on a 25-hour day', 'Europe/Paris', '2027-10-31T00:30:00+02:00', 24.5 * 60],
])(
  'a patient due today becomes overdue exactly at local midnight %s',
  async (_, timeZone, timestamp, minutesToMidnight) => {
    const device = await launchAt(timestamp, timeZone, timestamp.slice(0, 10));

    await spendTimeInForeground(device, minutesToMidnight * MINUTE_MS - 1000);
    expect(getRow()).toHaveAccessibleName(/^Bell, Due soon,/);

    await spendTimeInForeground(device, 2000);
    expect(getRow()).toHaveAccessibleName(/^Bell, Overdue,/);
  },
);

test('today is recomputed on return to the foreground', async () => {
  const device = await launchAt('2027-01-12T10:00:00Z', 'Europe/London', '2027-01-12');

  await advanceTimeInBackground(device, 24 * HOUR_MS);

  expect(screen.getByRole('radio', { name: 'Overdue, 1' })).toBeVisible();
});

test('today follows a time zone that changed in the background', async () => {
  const device = await launchAt('2027-01-12T20:00:00Z', 'Europe/London', null);
  device.clock.timeZone = 'Asia/Tokyo';

  await advanceTimeInBackground(device, 0);

  expect(screen.getByText('Wednesday 13 January')).toBeVisible();
});

test.each(['Pacific/Pago_Pago', 'Pacific/Kiritimati'])(
  'a stored date shows as the same day in %s',
  async (timeZone) => {
    await launchAt('2027-01-12T10:00:00Z', timeZone, '2027-01-20');

    expect(screen.getByText('Wed 20 Jan')).toBeVisible();
  },
);

test('a date loses its year when that year begins', async () => {
  const device = await launchAt('2026-12-31T23:00:00Z', 'Europe/London', '2027-01-20');
  expect(screen.getByText(/^Wed,? 20 Jan 2027$/)).toBeVisible();

  await advanceTimeInBackground(device, 2 * HOUR_MS);

  expect(screen.getByText('Wed 20 Jan')).toBeVisible();
});

test('dates follow the device locale', async () => {
  await launchAt('2027-01-12T10:00:00Z', 'Europe/London', '2027-01-20', 'en-US');

  expect(screen.getByText('Wed, Jan 20')).toBeVisible();
});
