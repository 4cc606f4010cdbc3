import { act, screen } from 'expo-router/testing-library';

import * as storeModule from '../../../src/shell/openStores';
import { openEditForm, openFollowUpSheet, openNewNote, openPatientScreen } from '../openScreens';
import { readFirstPatient, readStoredRecords } from '../storedData';
import { enterText, tap } from '../userActions';

const duePatient = { nextFollowUp: '2027-01-14' };

test('Undo after Mark completed makes the patient active again', async () => {
  const { device } = await openPatientScreen();
  await tap('Mark completed');
  expect(screen.getByText('Marked completed')).toBeOnTheScreen();

  await tap('Undo');

  expect(await readFirstPatient(device)).toMatchObject({ status: 'active', completedAt: null });
});

test('Undo after Reopen restores the original completedAt', async () => {
  const { device } = await openPatientScreen({ status: 'completed' });
  await tap('Reopen');

  await tap('Undo');

  expect((await readFirstPatient(device)).completedAt).toBe('2026-12-01T09:00:00.000Z');
});

test.each([
  ['Follow-up set to Tue 19 Jan', /^1 week,/],
  ['Follow-up date cleared', 'Clear date'],
])('Undo after "%s" restores the date', async (expectedToast, buttonName) => {
  await openFollowUpSheet(duePatient);
  await tap(buttonName);
  expect(screen.getByText(expectedToast)).toBeOnTheScreen();

  await tap('Undo');

  expect(screen.getByText('Thu 14 January')).toBeVisible();
});

test('Undo after the patient form restores only the date', async () => {
  const { device } = await openEditForm(duePatient);
  await enterText('Diagnosis', 'Gout');
  await tap('1 wk', 'radio');
  await tap('Save');

  await tap('Undo');

  expect(await readFirstPatient(device)).toMatchObject({ ...duePatient, diagnosis: 'Gout' });
});

test('Undo after a note restores the date and keeps the note', async () => {
  const { device } = await openNewNote(duePatient);
  await enterText('Note', 'Stable');
  await tap('1 wk', 'radio');
  await tap('Save');

  await tap('Undo');

  expect(await readStoredRecords(device)).toMatchObject({
    patients: [duePatient],
    notes: [{ text: 'Stable' }],
  });
});

test('a save that changes neither the date nor the status offers no Undo', async () => {
  await openEditForm(duePatient);
  await enterText('Diagnosis', 'Gout');

  await tap('Save');

  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});

test('Undo still works after going back to the list', async () => {
  await openPatientScreen();
  await tap('Mark completed');
  await tap('Back');

  await tap('Undo');

  expect(screen.getByRole('radio', { name: 'Active, 1' })).toBeVisible();
});

test('opening an editor withdraws Undo, so it cannot change the record under the form', async () => {
  await openPatientScreen();
  await tap('Mark completed');

  await tap('Edit');

  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});

test('a failed Undo shows "Could not save" and changes nothing', async () => {
  const { device } = await openPatientScreen();
  await tap('Mark completed');
  device.storage.rejectsWrites = true;

  await tap('Undo');

  expect(screen.getByText('Could not save')).toBeOnTheScreen();
  expect((await readFirstPatient(device)).status).toBe('completed');
});

describe('after a change from elsewhere', () => {
  let launch;
  let recordStore;

  // The screens withdraw Undo before any other change, so these tests make it through the store.
  beforeEach(async () => {
    const openStoresSpy = jest.spyOn(storeModule, 'openStores');
    launch = await openFollowUpSheet(duePatient);
    ({ recordStore } = await openStoresSpy.mock.results.at(-1).value);
    await tap(/^1 week,/);
  });

  test('Undo keeps a newer date', async () => {
    const { device, patient } = launch;
    await act(() => recordStore.setFollowUp(patient.id, { nextFollowUp: '2027-03-03' }));

    await tap('Undo');

    expect(screen.getByText('Nothing to undo')).toBeOnTheScreen();
    expect((await readFirstPatient(device)).nextFollowUp).toBe('2027-03-03');
  });

  test('Undo does not bring a deleted patient back', async () => {
    const { device, patient } = launch;
    await act(() => recordStore.deletePatient(patient.id));

    await tap('Undo');

    expect((await readStoredRecords(device)).patients).toEqual([]);
  });
});
