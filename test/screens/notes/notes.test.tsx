import { screen } from 'expo-router/testing-library';
import { TextInput } from 'react-native';

import { openNewNote, openNote, openPatientScreen } from '../openScreens';
import { getAccessedKeys, readFirstPatient, readStoredRecords } from '../storedData';
import { enterText, pickDate, tap } from '../userActions';

async function setVisitDate(date) {
  await tap(/^Visit date,/);
  await pickDate(date);
}

test('notes are listed by visit date, then by creation, newest first', async () => {
  const notes = [
    { text: 'Note B', visitDate: '2027-01-05', createdAt: '2027-01-05T09:00:00.000Z' },
    { text: 'Note C', visitDate: '2027-01-04', createdAt: '2027-01-11T09:00:00.000Z' },
    { text: 'Note A', visitDate: '2027-01-05', createdAt: '2027-01-05T15:00:00.000Z' },
  ];

  await openPatientScreen({}, { notes });

  expect(screen.getAllByText(/^Note /).map((text) => text.props.children)).toEqual([
    'Note A',
    'Note B',
    'Note C',
  ]);
});

describe('a new note', () => {
  test('the editor names the patient and file number', async () => {
    await openNewNote();

    expect(screen.getByText('Bell · F-1')).toBeVisible();
  });

  test('the visit date defaults to today', async () => {
    const { device } = await openNewNote();
    await enterText('Note', 'Stable');

    await tap('Save');

    expect((await readStoredRecords(device)).notes).toMatchObject([
      { visitDate: '2027-01-12', text: 'Stable' },
    ]);
  });

  test('blank text shows an inline error and saves nothing', async () => {
    const { device } = await openNewNote();
    await enterText('Note', ' \n');

    await tap('Save');

    expect(screen.getByText('Write the note before saving.')).toBeVisible();
    expect((await readStoredRecords(device)).notes).toEqual([]);
  });

  test('Save with blank text focuses the text', async () => {
    await openNewNote();
    const { focus } = TextInput.prototype;
    focus.mockClear();

    await tap('Save');

    expect(focus.mock.contexts.at(-1).props['aria-label']).toBe('Note');
  });

  test('text over 5,000 characters is kept whole, and blocks Save', async () => {
    const { device } = await openNewNote();
    await enterText('Note', 'x'.repeat(5001));

    await tap('Save');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('x'.repeat(5001));
    expect(screen.getByText('Too long by 1 character.')).toBeVisible();
    expect((await readStoredRecords(device)).notes).toEqual([]);
  });

  test('a visit dated tomorrow saves', async () => {
    await openNewNote();
    await enterText('Note', 'Stable');
    await setVisitDate('2027-01-13');

    await tap('Save');

    expect(screen.getByRole('button', { name: 'Wed 13 Jan, Stable' })).toBeVisible();
  });

  test('a visit dated after tomorrow shows an inline error and saves nothing', async () => {
    const { device } = await openNewNote();
    await enterText('Note', 'Stable');
    await setVisitDate('2027-01-14');

    await tap('Save');

    expect(screen.getByText('The visit date cannot be later than tomorrow.')).toBeVisible();
    expect((await readStoredRecords(device)).notes).toEqual([]);
  });

  test('the date picker offers no day after tomorrow', async () => {
    const { device } = await openNewNote();

    await tap(/^Visit date,/);

    expect(screen.UNSAFE_getByType(device.DatePicker).props.maximumDate).toBe('2027-01-13');
  });

  test('the list shows its visit date as the last visit', async () => {
    await openNewNote({}, { notes: [{ visitDate: '2027-01-05' }] });
    await enterText('Note', 'Stable');
    await tap('Save');

    await tap('Back');

    expect(screen.getByText('Last visit 12 Jan')).toBeVisible();
  });
});

describe('"Set next follow-up to"', () => {
  test('starts empty, and then leaves the patient unchanged', async () => {
    const { device, patient } = await openNewNote({ nextFollowUp: '2027-01-19' });
    expect(screen.queryByRole('radio', { checked: true })).toBeNull();
    await enterText('Note', 'Stable');

    await tap('Save');

    expect(await readFirstPatient(device)).toEqual(patient);
  });

  test('updates the patient’s date and updatedAt', async () => {
    const { device } = await openNewNote();
    await enterText('Note', 'Stable');
    await tap('4 wk', 'radio');

    await tap('Save');

    expect(await readFirstPatient(device)).toMatchObject({
      nextFollowUp: '2027-02-09',
      updatedAt: '2027-01-12T10:00:00.000Z',
    });
  });

  test('is saved with the note in one commit', async () => {
    const { device } = await openNewNote();
    await enterText('Note', 'Stable');
    await tap('4 wk', 'radio');

    await tap('Save');

    expect(getAccessedKeys(device, 'write', 'manifest')).toHaveLength(1);
  });

  test('counts an interval from the visit date', async () => {
    await openNewNote();
    await setVisitDate('2027-01-08');

    await tap('2 wk', 'radio');

    expect(screen.getByText('Friday 22 January')).toBeVisible();
  });

  test('moves a chosen interval with the visit date', async () => {
    await openNewNote();
    await tap('2 wk', 'radio');

    await setVisitDate('2027-01-08');

    expect(screen.getByText('Friday 22 January')).toBeVisible();
  });
});

describe('an existing note', () => {
  test('opens for reading, with selectable text', async () => {
    await openNote();

    expect(screen.getByText('Saved text')).toHaveProp('selectable', true);
  });

  test('an edit updates the same note', async () => {
    const { device, notes } = await openNote();
    await tap('Edit');
    await enterText('Note', 'New text');

    await tap('Save');

    expect((await readStoredRecords(device)).notes).toEqual([
      { ...notes[0], text: 'New text', updatedAt: '2027-01-12T10:00:00.000Z' },
    ]);
  });

  test('Save without changes leaves the note unchanged', async () => {
    const { device, notes } = await openNote();
    await tap('Edit');

    await tap('Save');

    expect((await readStoredRecords(device)).notes).toEqual(notes);
  });

  test('the delete confirmation names the patient and file number', async () => {
    await openNote();

    await tap('Delete note');

    expect(screen.getByRole('heading', { name: 'Delete this note?' })).toBeOnTheScreen();
    expect(screen.getByText('Bell · F-1')).toBeOnTheScreen();
  });

  test('cancelling the confirmation keeps the note', async () => {
    const { device, notes } = await openNote();
    await tap('Delete note');

    await tap('Cancel');

    expect((await readStoredRecords(device)).notes).toEqual(notes);
  });

  test('deleting it leaves the patient’s dates unchanged', async () => {
    const { device, patient } = await openNote({}, { nextFollowUp: '2027-01-19' });
    await tap('Delete note');

    await tap('Delete');

    expect(await readStoredRecords(device)).toEqual({ patients: [patient], notes: [] });
  });

  test('a failed delete shows "Could not save" and keeps the note', async () => {
    const { device, notes } = await openNote();
    device.storage.rejectsWrites = true;
    await tap('Delete note');

    await tap('Delete');

    expect(screen.getByText('Could not save')).toBeOnTheScreen();
    expect((await readStoredRecords(device)).notes).toEqual(notes);
  });
});
