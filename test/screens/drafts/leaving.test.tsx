import { screen } from 'expo-router/testing-library';

import { performBackGesture, performEscapeGesture, tapTwice } from '../gestures';
import { restartApp } from '../launchApp';
import { openAddForm, openEditForm, openNewNote } from '../openScreens';
import { readStoredRecords } from '../storedData';
import { advanceTime, enterText, tap } from '../userActions';
import { EDITORS, NEW_RECORD_EDITORS } from './editors';

const WAYS_TO_LEAVE = [
  ['Cancel', () => tap('Cancel')],
  ['the back gesture', performBackGesture],
];

describe.each(EDITORS)('in $editor', ({ openEditor, label }) => {
  test.each(WAYS_TO_LEAVE)('%s asks before discarding changes', async (_, leaveEditor) => {
    await openEditor();
    await enterText(label, 'Typed');

    await leaveEditor();
    await tap('Keep editing');

    expect(screen.getByLabelText(label)).toHaveDisplayValue('Typed');
  });
});

describe.each(NEW_RECORD_EDITORS)('in $editor', ({ openEditor, label, table }) => {
  test.each(WAYS_TO_LEAVE)('%s leaves at once without changes', async (_, leaveEditor) => {
    await openEditor();

    await leaveEditor();

    expect(screen.queryByText('Discard changes?')).toBeNull();
    expect(screen.queryByLabelText(label)).toBeNull();
  });

  test.each(WAYS_TO_LEAVE)('Discard after %s leaves and saves nothing', async (_, leaveEditor) => {
    const { device } = await openEditor();
    await enterText(label, 'Typed');
    await leaveEditor();

    await tap('Discard');

    expect(screen.queryByLabelText(label)).toBeNull();
    expect((await readStoredRecords(device))[table]).toEqual([]);
  });
});

test('Discard removes the stored draft', async () => {
  const { device } = await openNewNote();
  await enterText('Note', 'Typed');
  await advanceTime(1000);
  await tap('Cancel');
  await tap('Discard');

  await restartApp(device);

  expect(screen.queryByRole('button', { name: 'Resume' })).toBeNull();
});

test('a change that was typed back needs no confirmation', async () => {
  await openEditForm({ diagnosis: 'Gout' });
  await enterText('Diagnosis', 'Gou');
  await enterText('Diagnosis', 'Gout');

  await tap('Cancel');

  expect(screen.getByRole('heading', { name: 'Bell' })).toBeVisible();
});

test('the confirmation names the patient and file number', async () => {
  await openNewNote();
  await enterText('Note', 'Typed');

  await tap('Cancel');

  expect(screen.getByRole('heading', { name: 'Discard changes?' })).toBeOnTheScreen();
  expect(screen.getByText('Bell · F-1')).toBeOnTheScreen();
});

test('the confirmation names a new patient as typed', async () => {
  await openAddForm();
  await enterText('Name (required)', 'Chen');
  await enterText('File number', 'F-2');

  await tap('Cancel');

  expect(screen.getByText('Chen · F-2')).toBeOnTheScreen();
});

test('two quick taps on Cancel ask once', async () => {
  await openNewNote();
  await enterText('Note', 'Typed');
  await tapTwice('Cancel');

  await tap('Keep editing');

  expect(screen.queryByText('Discard changes?')).toBeNull();
});

test('two quick taps on Cancel leave only the editor', async () => {
  await openNewNote();

  await tapTwice('Cancel');

  expect(screen.getByRole('heading', { name: 'Bell' })).toBeVisible();
});

test('the escape gesture closes the confirmation and keeps the editor', async () => {
  await openNewNote();
  await enterText('Note', 'Typed');
  await tap('Cancel');

  await performEscapeGesture();

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Typed');
});

test('deleting a patient with unsaved changes asks nothing more', async () => {
  await openEditForm();
  await enterText('Diagnosis', 'Typed');
  await tap('Delete patient');

  await tap('Delete');

  expect(screen.getByText('No patients yet — add your first case')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Resume' })).toBeNull();
});
