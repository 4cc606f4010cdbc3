import { screen } from 'expo-router/testing-library';

import { palettes } from '../../../src/ui/tokens';
import { restartApp } from '../launchApp';
import { launchWithPatient, launchWithPatients } from '../openScreens';
import { pauseStorage } from '../storedData';
import { getListedNames, selectChip, tap } from '../userActions';

const PATIENTS = [
  { name: 'No date' },
  { name: 'Day 15', nextFollowUp: '2027-01-27' },
  { name: 'Day 14', nextFollowUp: '2027-01-26' },
  { name: 'Discharged', nextFollowUp: '2027-01-13', status: 'completed' },
  { name: 'Day 0', nextFollowUp: '2027-01-12' },
  { name: 'Yesterday', nextFollowUp: '2027-01-11' },
];

const getSelectedChip = () => screen.getByRole('radio', { checked: true });

describe('chips', () => {
  test.each([
    ['All', ['Yesterday', 'Day 0', 'Discharged', 'Day 14', 'Day 15', 'No date']],
    ['Active', ['Yesterday', 'Day 0', 'Day 14', 'Day 15', 'No date']],
    ['Upcoming', ['Day 0', 'Day 14']],
    ['Overdue', ['Yesterday']],
    ['Completed', ['Discharged']],
  ])('%s lists its patients by follow-up date', async (chip, expectedNames) => {
    await launchWithPatients(...PATIENTS);

    await selectChip(chip);

    expect(getListedNames()).toEqual(expectedNames);
  });

  test('each chip shows its count', async () => {
    await launchWithPatients(...PATIENTS);

    expect(screen.getAllByRole('radio').map((chip) => chip.props.accessibilityLabel)).toEqual([
      'All, 6',
      'Active, 5',
      'Upcoming, 2',
      'Overdue, 1',
      'Completed, 1',
    ]);
  });

  test('the list opens on All at first', async () => {
    await launchWithPatient();

    expect(getSelectedChip()).toHaveAccessibleName('All, 1');
  });

  test('the list opens on Active when Active was chosen after All', async () => {
    const { device } = await launchWithPatient();
    await selectChip('Active');
    await selectChip('Overdue');

    await restartApp(device);

    expect(getSelectedChip()).toHaveAccessibleName('Active, 1');
  });

  test('the list opens on All when All was chosen while Active was still being stored', async () => {
    const { device } = await launchWithPatient();
    const resumeStorage = pauseStorage(device, 'set');
    await selectChip('Active');
    await selectChip('All');
    await resumeStorage();

    await restartApp(device);

    expect(getSelectedChip()).toHaveAccessibleName('All, 1');
  });

  test('a chip works when its choice cannot be stored', async () => {
    const { device } = await launchWithPatient();
    device.storage.rejectsWrites = true;

    await selectChip('Active');

    expect(getSelectedChip()).toHaveAccessibleName('Active, 1');
  });

  test('a chip without patients shows "No matching patients"', async () => {
    await launchWithPatient();

    await selectChip('Overdue');

    expect(screen.getByText('No matching patients')).toBeVisible();
  });
});

describe('rows', () => {
  test('a row shows the name, badge, file number, follow-up date and last visit in that order', async () => {
    await launchWithPatient(
      { nextFollowUp: '2027-01-15' },
      { notes: [{ visitDate: '2027-01-05' }, { visitDate: '2027-01-02' }] },
    );

    expect(screen.getByRole('button', { name: /^Bell,/ })).toHaveTextContent(
      'BBellDue soonF-1Fri 15 JanLast visit 5 Jan',
    );
  });

  test('a row reads as one sentence', async () => {
    await launchWithPatient({
      ageYears: 58,
      sex: 'F',
      diagnosis: 'Asthma',
      nextFollowUp: '2027-02-16',
    });

    expect(screen.getByRole('button', { name: /^Bell,/ })).toHaveAccessibleName(
      'Bell, F-1, Active, age 58, Female, Asthma, Next follow-up Tuesday 16 February, No visits yet',
    );
  });

  test('the past date of a completed patient is grey', async () => {
    await launchWithPatient({ status: 'completed', nextFollowUp: '2027-01-11' });

    expect(screen.getByText('Mon 11 Jan')).toHaveStyle({ color: palettes.light.textSecondary });
  });

  test('the date of a patient due today is not red', async () => {
    await launchWithPatient({ nextFollowUp: '2027-01-12' });

    expect(screen.getByText('Tue 12 Jan')).toHaveStyle({ color: palettes.light.textPrimary });
  });

  test('patients due on the same day are ordered by name, ignoring case and accents', async () => {
    await launchWithPatients(
      ...['Zoe', 'Émile', 'de Vries'].map((name) => ({ name, nextFollowUp: '2027-01-15' })),
    );

    expect(getListedNames()).toEqual(['de Vries', 'Émile', 'Zoe']);
  });

  test('rows are grouped under date headings', async () => {
    await launchWithPatients(...PATIENTS);

    expect(screen.getAllByRole('heading').map((heading) => heading.props.children)).toEqual([
      'Patients',
      'Before today',
      'Today',
      'Wednesday 13 January',
      'Tuesday 26 January',
      'Wednesday 27 January',
      'No follow-up date',
    ]);
  });
});

test('the header button opens Settings', async () => {
  await launchWithPatient();

  await tap('Settings');

  expect(screen.getByRole('heading', { name: 'Settings' })).toBeVisible();
});
