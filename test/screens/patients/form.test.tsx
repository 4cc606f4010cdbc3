import { screen } from 'expo-router/testing-library';

import { openAddForm, openEditForm } from '../openScreens';
import { readFirstPatient, readStoredRecords } from '../storedData';
import { advanceTime, enterText, getListedNames, pickDate, tap } from '../userActions';

describe('adding a patient', () => {
  test('the form shows its fields in order', async () => {
    await openAddForm();

    const labels = screen.getAllByText(
      /^(Name.*|File number|Age or.*|Sex|Diagnosis|Clinical summary|Management plan|Status|Next follow-up)$/,
    );
    expect(labels.map((label) => label.props.children)).toEqual([
      'Name (required)',
      'File number',
      'Age or birth year',
      'Sex',
      'Diagnosis',
      'Clinical summary',
      'Management plan',
      'Status',
      'Next follow-up',
    ]);
  });

  test('Save stores every field', async () => {
    const { device } = await openAddForm();
    await enterText('Name (required)', ' Ann Bell ');
    await enterText('File number', 'F-1');
    await enterText('Age', '58');
    await tap('Female', 'radio');
    await enterText('Diagnosis', 'Asthma');
    await enterText('Clinical summary', 'Wheeze\nat night');
    await enterText('Management plan', 'Inhaler');
    await tap('2 wk', 'radio');

    await tap('Save');

    expect(await readFirstPatient(device)).toEqual({
      id: expect.any(String),
      name: 'Ann Bell',
      fileNumber: 'F-1',
      birthYear: 1969,
      ageYears: 58,
      sex: 'F',
      diagnosis: 'Asthma',
      clinicalSummary: 'Wheeze\nat night',
      managementPlan: 'Inhaler',
      status: 'active',
      nextFollowUp: '2027-01-26',
      completedAt: null,
      createdAt: '2027-01-12T10:00:00.000Z',
      updatedAt: '2027-01-12T10:00:00.000Z',
    });
  });

  test('Save replaces the form with the patient’s screen', async () => {
    await openAddForm();
    await enterText('Name (required)', 'Bell');

    await tap('Save');
    expect(screen.getByRole('heading', { name: 'Bell' })).toBeVisible();

    await tap('Back');
    expect(getListedNames()).toEqual(['Bell']);
  });

  test('a follow-up date in the past saves, and makes the patient overdue', async () => {
    await openAddForm();
    await enterText('Name (required)', 'Bell');
    await tap('Date', 'radio');
    await pickDate('2027-01-04');

    await tap('Save');

    expect(screen.getByText('8 days overdue')).toBeVisible();
  });
});

describe('editing a patient', () => {
  test('the form names the patient and file number', async () => {
    await openEditForm();

    expect(screen.getByText('Bell · F-1')).toBeVisible();
  });

  test('Save returns to the patient’s screen, which shows the change', async () => {
    await openEditForm();
    await enterText('Name (required)', 'Bell-Chen');

    await tap('Save');

    expect(screen.getByRole('heading', { name: 'Bell-Chen' })).toBeVisible();
  });

  test('Save without changes leaves the record unchanged', async () => {
    const { device, patient } = await openEditForm({ diagnosis: ' Gout ', ageYears: 58 });

    await tap('Save');

    expect(await readFirstPatient(device)).toEqual(patient);
  });

  test('a change advances updatedAt when the clock was set back', async () => {
    const { device } = await openEditForm({ updatedAt: '2027-06-01T00:00:00.000Z' });
    await enterText('Diagnosis', 'Gout');

    await tap('Save');

    expect((await readFirstPatient(device)).updatedAt).toBe('2027-06-01T00:00:00.001Z');
  });

  test('tapping the selected sex clears it', async () => {
    const { device } = await openEditForm({ sex: 'F' });
    await tap('Female', 'radio');

    await tap('Save');

    expect((await readFirstPatient(device)).sex).toBeNull();
  });

  test('the clear button removes the follow-up date', async () => {
    const { device } = await openEditForm({ nextFollowUp: '2027-01-20' });
    await tap('Clear date');

    await tap('Save');

    expect((await readFirstPatient(device)).nextFollowUp).toBeNull();
  });

  test('the change to Completed stamps completedAt and keeps the date', async () => {
    const { device } = await openEditForm({ nextFollowUp: '2027-01-20' });
    await tap('Completed', 'radio');

    await tap('Save');

    expect(await readFirstPatient(device)).toMatchObject({
      completedAt: '2027-01-12T10:00:00.000Z',
      nextFollowUp: '2027-01-20',
    });
  });

  test('another change to a completed patient keeps completedAt', async () => {
    const { device } = await openEditForm({ status: 'completed' });
    await enterText('Diagnosis', 'Gout');

    await tap('Save');

    expect((await readFirstPatient(device)).completedAt).toBe('2026-12-01T09:00:00.000Z');
  });
});

describe('age', () => {
  test('a birth year is stored without an age', async () => {
    const { device } = await openEditForm();
    await tap('Birth year', 'radio');
    await enterText('Birth year', '1968');

    await tap('Save');

    expect(await readFirstPatient(device)).toMatchObject({ birthYear: 1968, ageYears: null });
  });

  test('a typed age shows as typed in the same year', async () => {
    await openEditForm();
    await enterText('Age', '٥٨');

    await tap('Save');

    expect(screen.getByText('F-1 · age 58')).toBeVisible();
  });

  test('an age typed last year is not derived again by another change', async () => {
    await openEditForm({ ageYears: 58, birthYear: 1968 });
    await enterText('Diagnosis', 'Gout');

    await tap('Save');

    expect(screen.getByText('F-1 · age ~59')).toBeVisible();
  });
});

describe('duplicate warnings', () => {
  const existingPatient = { name: 'Ann Bell', fileNumber: 'F-1' };

  test('a duplicate file number names the other patient', async () => {
    await openAddForm(existingPatient);

    await enterText('File number', ' f-1 ');
    await advanceTime(200);

    expect(screen.getByText('Ann Bell already has this file number.')).toBeVisible();
  });

  test('an existing name warns with that patient’s file number', async () => {
    await openAddForm(existingPatient);

    await enterText('Name (required)', 'bell ann');
    await advanceTime(200);

    expect(
      screen.getByText('You already have a patient with this name: Ann Bell · F-1.'),
    ).toBeVisible();
  });

  test('the warnings do not block Save', async () => {
    const { device } = await openAddForm(existingPatient);
    await enterText('Name (required)', 'Ann Bell');
    await enterText('File number', 'F-1');
    await advanceTime(200);

    await tap('Save');

    expect((await readStoredRecords(device)).patients).toHaveLength(2);
  });

  test('the edited patient’s own file number is not a duplicate', async () => {
    await openEditForm();

    await advanceTime(200);

    expect(screen.queryByText(/already has this file number/)).toBeNull();
  });
});
