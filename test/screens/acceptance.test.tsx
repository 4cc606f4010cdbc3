import { screen } from 'expo-router/testing-library';

import { palettes } from '../../src/ui/tokens';
import { createPickedFile } from '../backup/backupFiles';
import { createNote, createPatient } from '../factories';
import { launchApp, launchOnDevice } from './launchApp';
import { readStoredRecords } from './storedData';
import {
  enterText,
  getListedNames,
  openPatient,
  pickDate,
  searchFor,
  selectChip,
  advanceTimeInBackground,
  tap,
} from './userActions';

async function getNamesUnderChip(label) {
  await selectChip(label);
  return getListedNames();
}

async function deletePatient(name) {
  await openPatient(name);
  await tap('Edit');
  await tap('Delete patient');
  await tap('Delete');
}

async function openBackupFromSettings() {
  await tap('Settings');
  await tap(/^Backup,/);
}

async function exportBackupFromSettings(device) {
  await openBackupFromSettings();
  await tap(/^Export,/);
  await tap('Create backup file');
  await tap('Back');
  await tap('Back');
  return device.backupFiles.sharedFiles[0].text;
}

async function chooseBackupFromSettings(device, text) {
  device.backupFiles.fileToPick = createPickedFile(text);
  await openBackupFromSettings();
  await tap(/^Import,/);
}

test('1. the first run leads to the empty list', async () => {
  await launchOnDevice();

  await tap('I understand');

  expect(screen.getByText('No patients yet — add your first case')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Add patient' })).toBeVisible();
});

test('2. a patient due in 3 days is in All, Active and Upcoming, and not in Overdue', async () => {
  await launchApp();

  await tap('Add patient');
  await enterText('Name (required)', 'Test Patient A');
  await enterText('File number', 'F-001');
  await tap('Date', 'radio');
  await pickDate('2027-01-15');
  await tap('Save');
  await tap('Back');

  expect(await getNamesUnderChip('All')).toEqual(['Test Patient A']);
  expect(await getNamesUnderChip('Active')).toEqual(['Test Patient A']);
  expect(await getNamesUnderChip('Upcoming')).toEqual(['Test Patient A']);
  expect(await getNamesUnderChip('Overdue')).toEqual([]);
});

test('3. a patient due yesterday is in Overdue, with a red date and the Overdue badge', async () => {
  await launchApp({ patients: [createPatient({ name: 'Bell', nextFollowUp: '2027-01-11' })] });

  await selectChip('Overdue');

  expect(screen.getByRole('button', { name: /^Bell,/ })).toHaveTextContent(/BellOverdue/);
  expect(screen.getByText('Mon 11 Jan · 1 day ago')).toHaveStyle({ color: palettes.light.danger });
});

test('4. Mark completed moves an overdue patient to Completed, and Reopen moves them back', async () => {
  await launchApp({ patients: [createPatient({ name: 'Bell', nextFollowUp: '2027-01-11' })] });

  await openPatient('Bell');
  await tap('Mark completed');
  await tap('Back');
  expect(await getNamesUnderChip('Overdue')).toEqual([]);
  expect(await getNamesUnderChip('Completed')).toEqual(['Bell']);

  await openPatient('Bell');
  await tap('Reopen');
  await tap('Back');
  expect(await getNamesUnderChip('Overdue')).toEqual(['Bell']);
});

test('5. a blank name shows an inline error and saves nothing', async () => {
  const device = await launchApp();

  await tap('Add patient');
  await tap('Save');

  expect(screen.getByText('Enter the patient’s name.')).toBeVisible();
  expect((await readStoredRecords(device)).patients).toEqual([]);
});

test('6. the patient’s screen follows a note as it is added, edited and deleted', async () => {
  await launchApp({ patients: [createPatient({ name: 'Bell' })] });
  await openPatient('Bell');

  await tap('Add visit note');
  await enterText('Note', 'First text');
  await tap('Save');
  await tap('Tue 12 Jan, First text');

  await tap('Edit');
  await enterText('Note', 'Second text');
  await tap('Save');
  await tap('Tue 12 Jan, Second text');

  await tap('Delete note');
  await tap('Delete');
  expect(screen.getByText('No visit notes yet')).toBeVisible();
});

test('7. a note with a follow-up in 7 days updates the header and lists the patient as Upcoming', async () => {
  await launchApp({ patients: [createPatient({ name: 'Bell' })] });

  await openPatient('Bell');
  await tap('Add visit note');
  await enterText('Note', 'Stable');
  await tap('1 wk', 'radio');
  await tap('Save');

  expect(screen.getByText('Tue 19 January')).toBeVisible();
  await tap('Back');
  expect(await getNamesUnderChip('Upcoming')).toEqual(['Bell']);
});

test('8. "angs" finds Ångström, and clearing the search shows everyone', async () => {
  await launchApp({
    patients: [createPatient({ name: 'Ångström' }), createPatient({ name: 'Bell' })],
  });

  await searchFor('angs');
  expect(getListedNames()).toEqual(['Ångström']);

  await tap('Clear search');
  expect(getListedNames()).toEqual(['Ångström', 'Bell']);
});

test('9. a deleted patient leaves the list, and their notes leave the next export', async () => {
  const patient = createPatient({ name: 'Bell' });
  const notes = [createNote({ patientId: patient.id }), createNote({ patientId: patient.id })];
  const device = await launchApp({ patients: [patient, createPatient({ name: 'Chen' })], notes });

  await deletePatient('Bell');

  expect(getListedNames()).toEqual(['Chen']);
  expect(JSON.parse(await exportBackupFromSettings(device)).notes).toEqual([]);
});

test('10. Replace all restores exported patients and notes with identical fields', async () => {
  const patients = ['Abe', 'Bell', 'Chen'].map((name) => createPatient({ name }));
  const notes = patients.map((patient) => createNote({ patientId: patient.id }));
  const device = await launchApp({ patients, notes });
  const backupText = await exportBackupFromSettings(device);
  for (const { name } of patients) await deletePatient(name);

  await chooseBackupFromSettings(device, backupText);
  await tap(/^Replace all/, 'radio');
  await tap('Replace all');
  await tap('Replace all');

  expect(getListedNames()).toEqual(['Abe', 'Bell', 'Chen']);
  expect(await readStoredRecords(device)).toEqual({ patients, notes });
});

test('11. a JSON file without a format is rejected and changes nothing', async () => {
  const patients = [createPatient()];
  const device = await launchApp({ patients });

  await chooseBackupFromSettings(device, '{"schemaVersion":1,"patients":[],"notes":[]}');

  expect(screen.getByText('Backup file is not valid')).toBeVisible();
  expect(await readStoredRecords(device)).toEqual({ patients, notes: [] });
});

test('12. the lock appears after 60 s away, survives a cancel, and opens the list on success', async () => {
  const device = await launchApp({ patients: [createPatient({ name: 'Bell' })] });
  await tap('Settings');
  await tap(/^App lock/, 'switch');

  device.authenticator.result = 'cancelled';
  await advanceTimeInBackground(device, 61_000);
  expect(screen.getByText('Revisit is locked')).toBeVisible();

  device.authenticator.result = 'success';
  await tap('Unlock');
  expect(getListedNames()).toEqual(['Bell']);
});
