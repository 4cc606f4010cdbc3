import { screen } from 'expo-router/testing-library';

import { fr } from '../../../src/i18n/fr';
import { launchWithPatient, openFollowUpSheet, openPatientScreen } from '../openScreens';
import { readStoredRecords } from '../storedData';
import { pickDate, tap } from '../userActions';

const overduePatient = { nextFollowUp: '2027-01-08' };

async function rebookAsMissed() {
  await tap('Record Fri 8 Jan as missed', 'checkbox');
  await tap(/^1 week,/);
}

test('a date of today can be recorded as missed', async () => {
  await openFollowUpSheet({ nextFollowUp: '2027-01-12' });

  expect(screen.getByRole('checkbox', { name: 'Record Tue 12 Jan as missed' })).not.toBeChecked();
});

test('a date of tomorrow cannot be recorded as missed', async () => {
  await openFollowUpSheet({ nextFollowUp: '2027-01-13' });

  expect(screen.queryByRole('checkbox')).toBeNull();
});

test('rebooking alone adds no note', async () => {
  const { device } = await openFollowUpSheet(overduePatient);

  await tap(/^1 week,/);

  expect((await readStoredRecords(device)).notes).toEqual([]);
});

test('rebooking as missed adds a note on the missed date', async () => {
  const { device } = await openFollowUpSheet(overduePatient);

  await rebookAsMissed();

  expect(await readStoredRecords(device)).toMatchObject({
    patients: [{ nextFollowUp: '2027-01-19' }],
    notes: [{ visitDate: '2027-01-08', text: 'Did not attend.' }],
  });
});

test('the note is written in the app’s language', async () => {
  const { device } = await launchWithPatient(overduePatient, { preferences: { language: 'fr' } });
  await tap(/^Bell,/);
  await tap(fr.followUp.setNext);
  await tap(fr.followUp.recordMissed('Fri 8 Jan'), 'checkbox');

  await tap(/^1\ssemaine,/);

  expect((await readStoredRecords(device)).notes).toMatchObject([
    { text: 'Rendez-vous non honoré.' },
  ]);
});

test('a retry after "Could not save" adds one note', async () => {
  const { device } = await openFollowUpSheet(overduePatient);
  device.storage.rejectsWrites = true;
  await rebookAsMissed();
  device.storage.rejectsWrites = false;

  await tap(/^1 week,/);

  expect((await readStoredRecords(device)).notes).toHaveLength(1);
});

test('a missed-visit note in another language is labelled Missed', async () => {
  await openPatientScreen({}, { notes: [{ text: 'Rendez-vous non honoré. Rappelé.' }] });

  expect(screen.getByText('Missed')).toBeVisible();
});

test('a missed visit does not count as the last visit', async () => {
  await openFollowUpSheet(overduePatient, { notes: [{ visitDate: '2027-01-02' }] });
  await rebookAsMissed();

  await tap('Back');

  expect(screen.getByText('Last visit 2 Jan')).toBeVisible();
});

test('Undo restores the date and removes the note', async () => {
  const { device } = await openFollowUpSheet(overduePatient);
  await rebookAsMissed();

  await tap('Undo');

  expect(await readStoredRecords(device)).toMatchObject({ patients: [overduePatient], notes: [] });
});

test('keeping the same date records no missed visit', async () => {
  const { device } = await openFollowUpSheet({ nextFollowUp: '2027-01-12' });
  await tap(/as missed$/, 'checkbox');

  await tap(/^Pick a date/);
  await pickDate('2027-01-12');

  expect((await readStoredRecords(device)).notes).toEqual([]);
});
