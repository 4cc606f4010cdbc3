import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { tapTwice } from '../gestures';
import { launchWithPatient, openEditForm, openNote, openPatientScreen } from '../openScreens';
import { readFirstPatient, readStoredRecords } from '../storedData';
import { advanceTime, getListedNames, tap } from '../userActions';

test('the header shows the name, file number, badge and follow-up date', async () => {
  await openPatientScreen({ nextFollowUp: '2027-01-15' });

  expect(screen.getByRole('heading', { name: 'Bell' })).toBeVisible();
  for (const text of ['F-1', 'Due soon', 'Fri 15 January', 'In 3 days']) {
    expect(screen.getByText(text)).toBeVisible();
  }
});

test('the diagnosis, summary and plan are shown', async () => {
  await openPatientScreen({
    diagnosis: 'Asthma',
    clinicalSummary: 'Wheeze at night',
    managementPlan: 'Inhaler',
  });

  for (const text of ['Asthma', 'Wheeze at night', 'Inhaler']) {
    expect(screen.getByText(text)).toBeVisible();
  }
});

describe('quick actions', () => {
  test('Mark completed stamps completedAt and keeps the date', async () => {
    const { device } = await openPatientScreen({ nextFollowUp: '2027-01-11' });

    await tap('Mark completed');

    expect(await readFirstPatient(device)).toMatchObject({
      status: 'completed',
      completedAt: '2027-01-12T10:00:00.000Z',
      nextFollowUp: '2027-01-11',
    });
  });

  test('the completion date is the local one', async () => {
    const { device } = await openPatientScreen();
    device.clock.timeZone = 'Pacific/Pago_Pago';

    await tap('Mark completed');

    expect(screen.getByText('Treatment completed 11 Jan')).toBeVisible();
  });

  test('Reopen clears completedAt', async () => {
    const { device } = await openPatientScreen({ status: 'completed' });

    await tap('Reopen');

    expect(await readFirstPatient(device)).toMatchObject({ status: 'active', completedAt: null });
  });

  test.each([
    ['Mark completed', 'active'],
    ['Reopen', 'completed'],
  ])('a failed %s shows "Could not save" and changes nothing', async (action, status) => {
    const { device, patient } = await openPatientScreen({ status });
    device.storage.rejectsWrites = true;

    await tap(action);

    expect(screen.getByText('Could not save')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: action })).toBeVisible();
    expect(await readFirstPatient(device)).toEqual(patient);
  });
});

describe('deleting a patient', () => {
  let launch;

  beforeEach(async () => {
    launch = await openEditForm({}, { notes: [{}, {}] });
    await tap('Delete patient');
  });

  test('the confirmation names the patient and counts the notes', () => {
    expect(screen.getByText('Bell · F-1')).toBeOnTheScreen();
    expect(screen.getByText(/^The patient and 2 visit notes will be removed/)).toBeOnTheScreen();
  });

  test('Cancel keeps the patient', async () => {
    await tap('Cancel');

    expect(await readFirstPatient(launch.device)).toEqual(launch.patient);
  });

  test('Delete removes the patient and the notes, and returns to the list', async () => {
    await tap('Delete');

    expect(screen.getByText('No patients yet — add your first case')).toBeVisible();
    expect(await readStoredRecords(launch.device)).toEqual({ patients: [], notes: [] });
  });

  test('a failed delete shows "Could not save" and changes nothing', async () => {
    const { device, patient, notes } = launch;
    device.storage.rejectsWrites = true;

    await tap('Delete');

    expect(screen.getByText('Could not save')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Edit patient' })).toBeVisible();
    expect(await readStoredRecords(device)).toEqual({ patients: [patient], notes });
  });
});

describe('a record that no longer exists', () => {
  const patientId = '11111111-1111-4111-8111-111111111111';

  async function openRoute(route) {
    await launchWithPatient({ id: patientId });
    act(() => router.navigate(route));
    await advanceTime();
  }

  test.each([
    '/patients/missing',
    '/patients/missing/edit',
    '/patients/missing/notes/new',
    '/patients/missing/notes/missing',
    `/patients/${patientId}/notes/missing`,
    `/patients/${patientId}/notes/missing/edit`,
  ])('%s says so', async (route) => {
    await openRoute(route);

    expect(screen.getByText('This record no longer exists')).toBeVisible();
  });

  test('its screen leads back to the list', async () => {
    await openRoute('/patients/missing');

    await tap('Back to patients');

    expect(getListedNames()).toEqual(['Bell']);
  });
});

describe('a long summary', () => {
  const clinicalSummary = 'Stable. '.repeat(100);

  test('starts collapsed', async () => {
    await openPatientScreen({ clinicalSummary });

    expect(screen.getByText(clinicalSummary)).toHaveProp('numberOfLines', 6);
  });

  test('shows whole after Show all', async () => {
    await openPatientScreen({ clinicalSummary });

    await tap('Show all');

    expect(screen.getByText(clinicalSummary).props.numberOfLines).toBeUndefined();
  });
});

test('the header names the patient once the title has scrolled away', async () => {
  await openPatientScreen();
  const layout = { width: 390, height: 800 };

  fireEvent.scroll(screen.getByText('Diagnosis'), {
    nativeEvent: { contentOffset: { y: 300 }, contentSize: layout, layoutMeasurement: layout },
  });

  expect(screen.getAllByText('Bell')).toHaveLength(2);
});

test('two quick taps on Back leave one screen', async () => {
  await openNote();

  await tapTwice('Back');

  expect(screen.getByRole('button', { name: 'Add visit note' })).toBeVisible();
});

test('an age without a sex is labelled', async () => {
  await openPatientScreen({ ageYears: 47 });

  expect(screen.getByText('F-1 · age 47')).toBeVisible();
});
