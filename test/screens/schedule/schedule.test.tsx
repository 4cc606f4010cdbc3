import { screen } from 'expo-router/testing-library';

import { createFakeDeviceServices } from '../../fakes/fakeDeviceServices';
import { createDevice, launchOnDevice } from '../launchApp';
import { launchWithPatients } from '../openScreens';
import { getAccessedKeys, readStoredRecords } from '../storedData';
import { getListedNames, openPatient, tap } from '../userActions';

const PATIENTS = [
  { name: 'Abe', nextFollowUp: '2027-01-12' },
  { name: 'Bell', nextFollowUp: '2027-01-12' },
  { name: 'Chen', nextFollowUp: '2027-01-12', status: 'completed' },
  { name: 'Diaz', nextFollowUp: '2027-01-19' },
];
const ORIGINAL_DATES = ['2027-01-12', '2027-01-12', '2027-01-12', '2027-01-19'];

async function openSchedule() {
  const device = await launchWithPatients(...PATIENTS);
  await tap('Schedule');
  return device;
}

const tapDay = (dateText) => tap(new RegExp(`^(Today, )?${dateText}`), 'radio');

async function readStoredDates(device) {
  return (await readStoredRecords(device)).patients.map((patient) => patient.nextFollowUp);
}

describe('the month grid', () => {
  test('shows the number of active patients due each day', async () => {
    await openSchedule();

    const busyDays = screen.getAllByRole('radio', { name: / due$/ });
    expect(busyDays.map((day) => day.props.accessibilityLabel)).toEqual([
      'Today, Tuesday 12 January, 2 due',
      'Tuesday 19 January, 1 due',
    ]);
  });

  test('opens on today’s active patients', async () => {
    await openSchedule();

    expect(getListedNames()).toEqual(['Abe', 'Bell']);
  });

  test('a tap on a day lists its patients', async () => {
    await openSchedule();

    await tapDay('Tuesday 19 January');

    expect(getListedNames()).toEqual(['Diaz']);
  });

  test('a day without patients says so', async () => {
    await openSchedule();

    await tapDay('Wednesday 13 January');

    expect(screen.getByText('Nobody is due on this day.')).toBeVisible();
  });

  test('a day without patients cannot be moved', async () => {
    await openSchedule();

    await tapDay('Wednesday 13 January');

    expect(screen.queryByRole('button', { name: 'Move this day' })).toBeNull();
  });

  test.each([
    ['Previous month', 'December 2026'],
    ['Next month', 'February 2027'],
  ])('%s shows %s', async (buttonName, expectedMonth) => {
    await openSchedule();

    await tap(buttonName);

    expect(screen.getByRole('heading', { name: expectedMonth })).toBeVisible();
  });

  test('Today returns to the current day', async () => {
    await openSchedule();
    await tap('Next month');
    await tapDay('Monday 1 February');

    await tap('Today');

    expect(screen.getByRole('radio', { name: /^Today,/ })).toBeChecked();
  });

  test('follows a change made on a patient’s screen', async () => {
    await openSchedule();
    await openPatient('Abe');
    await tap('Mark completed');

    await tap('Back');

    expect(screen.getByRole('radio', { name: /^Today,/ })).toHaveAccessibleName(/, 1 due$/);
  });

  test.each([
    ['en-GB', 'MTWTFSS'],
    ['en-US', 'SMTWTFS'],
  ])('in %s the week reads %s', async (locale, expectedInitials) => {
    await launchOnDevice(await createDevice({}, createFakeDeviceServices({ locale })));

    await tap('Schedule');

    const initials = screen.getAllByText(/^[MTWFS]$/, { includeHiddenElements: true });
    expect(initials.map((initial) => initial.props.children).join('')).toBe(expectedInitials);
  });
});

describe('Move this day', () => {
  let device;

  beforeEach(async () => {
    device = await openSchedule();
    await tap('Move this day');
  });

  test('the confirmation gives the count, both days and the others due', async () => {
    await tapDay('Tuesday 19 January');

    expect(screen.getByRole('heading', { name: 'Move 2 patients?' })).toBeOnTheScreen();
    expect(
      screen.getByText('From Tuesday 12 January to Tuesday 19 January. 1 other due that day.'),
    ).toBeOnTheScreen();
  });

  test('the confirmation warns of a day that has passed', async () => {
    await tapDay('Monday 11 January');

    expect(screen.getByText(/That day has passed, so they will be overdue\.$/)).toBeOnTheScreen();
  });

  test('the move is one commit', async () => {
    await tap('Next month');
    await tapDay('Monday 1 February');

    await tap('Move');

    expect(getAccessedKeys(device, 'write', 'manifest')).toHaveLength(1);
  });

  test('only the day’s active patients move', async () => {
    await tap('Next month');
    await tapDay('Monday 1 February');

    await tap('Move');

    expect(await readStoredDates(device)).toEqual([
      '2027-02-01',
      '2027-02-01',
      '2027-01-12',
      '2027-01-19',
    ]);
  });

  test('the new day is shown afterwards', async () => {
    await tapDay('Tuesday 19 January');

    await tap('Move');

    expect(getListedNames()).toEqual(['Abe', 'Bell', 'Diaz']);
  });

  test('cancelling the confirmation moves nobody', async () => {
    await tapDay('Tuesday 19 January');

    await tap('Cancel');

    expect(await readStoredDates(device)).toEqual(ORIGINAL_DATES);
  });

  test('after Cancel, a tap on a day only selects it', async () => {
    await tap('Cancel');

    await tapDay('Tuesday 19 January');

    expect(getListedNames()).toEqual(['Diaz']);
  });

  test('a failed write shows "Could not save" and moves nobody', async () => {
    device.storage.shouldFail = ({ type, key }) => type === 'write' && key === 'manifest';
    await tapDay('Tuesday 19 January');

    await tap('Move');

    expect(screen.getByText('Could not save')).toBeOnTheScreen();
    expect(getListedNames()).toEqual(['Abe', 'Bell']);
    expect(await readStoredDates(device)).toEqual(ORIGINAL_DATES);
  });

  test('Undo moves back only the patients who were moved', async () => {
    await tapDay('Tuesday 19 January');
    await tap('Move');
    expect(screen.getByText('2 patients moved to Tue 19 Jan')).toBeOnTheScreen();

    await tap('Undo');

    expect(await readStoredDates(device)).toEqual(ORIGINAL_DATES);
  });

  test('a failed Undo shows "Could not save" and moves nobody back', async () => {
    await tapDay('Tuesday 19 January');
    await tap('Move');
    device.storage.rejectsWrites = true;

    await tap('Undo');

    expect(screen.getByText('Could not save')).toBeOnTheScreen();
    expect(getListedNames()).toEqual(['Abe', 'Bell', 'Diaz']);
  });
});
