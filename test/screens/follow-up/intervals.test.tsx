import { screen } from 'expo-router/testing-library';

import { performEscapeGesture, tapTwice } from '../gestures';
import { openAddForm, openEditForm, openFollowUpSheet, openNewNote } from '../openScreens';
import { readFirstPatient } from '../storedData';
import { pickDate, tap } from '../userActions';

const otherPatients = [
  { name: 'Chen', nextFollowUp: '2027-01-19' },
  { name: 'Diaz', nextFollowUp: '2027-01-19' },
  { name: 'Evans', nextFollowUp: '2027-01-19', status: 'completed' },
];

describe('in a form', () => {
  test.each([
    ['Add patient', () => openAddForm()],
    ['the note editor', () => openNewNote()],
  ])('%s offers every interval and the date picker, none selected', async (_, openForm) => {
    await openForm();

    for (const name of ['1 wk', '2 wk', '4 wk', '6 wk', '3 mo', '6 mo', '12 mo', 'Date']) {
      expect(screen.getByRole('radio', { name })).not.toBeChecked();
    }
  });

  test.each([
    ['Edit patient', openEditForm],
    ['the note editor', openNewNote],
  ])('%s shows the date, the others due and the replaced date', async (_, openForm) => {
    await openForm({ nextFollowUp: '2027-01-14' }, { otherPatients });

    await tap('1 wk', 'radio');

    expect(screen.getByText('Tuesday 19 January')).toBeVisible();
    expect(screen.getByText('2 others due that day · replaces 14 Jan')).toBeVisible();
  });

  test('the patient is not one of the others due', async () => {
    await openEditForm({ nextFollowUp: '2027-01-19' });

    expect(screen.getByText('No others due that day')).toBeVisible();
  });

  test('6 months from 31 August is the last day of February', async () => {
    await openNewNote();
    await tap(/^Visit date,/);
    await pickDate('2026-08-31');

    await tap('6 mo', 'radio');

    expect(screen.getByText('Sunday 28 February')).toBeVisible();
  });

  test('dismissing the date picker keeps the date', async () => {
    await openEditForm({ nextFollowUp: '2027-01-20' });
    await tap('Date', 'radio');

    await performEscapeGesture();

    expect(screen.getByText('Wednesday 20 January')).toBeVisible();
  });
});

describe('in the follow-up sheet', () => {
  test('each interval shows its date from today, and the number due', async () => {
    await openFollowUpSheet({ nextFollowUp: '2027-01-14' }, { otherPatients });

    const tiles = screen.getAllByRole('button', { name: /^\d+ (week|month)/ });
    expect(tiles.map((tile) => tile.props.accessibilityLabel)).toEqual([
      '1 week, Tue 19 Jan · 2 due',
      '2 weeks, Tue 26 Jan',
      '4 weeks, Tue 9 Feb',
      '6 weeks, Tue 23 Feb',
      '3 months, Mon 12 Apr',
      '6 months, Mon 12 Jul',
      expect.stringMatching(/^12 months, Wed,? 12 Jan 2028$/),
    ]);
  });

  test('the header names the patient and the date that is replaced', async () => {
    await openFollowUpSheet({ nextFollowUp: '2027-01-14' });

    expect(screen.getByText('Bell · F-1 · now Thu 14 Jan')).toBeVisible();
  });

  test('one tap on an interval sets the date and closes the sheet', async () => {
    await openFollowUpSheet();

    await tapTwice(/^6 weeks,/);

    expect(screen.getByText('Tue 23 February')).toBeVisible();
  });

  test('the date picker sets any date', async () => {
    await openFollowUpSheet();
    await tap(/^Pick a date,/);

    await pickDate('2027-03-03');

    expect(screen.getByText('Wed 3 March')).toBeVisible();
  });

  test('Clear date removes the date', async () => {
    const { device } = await openFollowUpSheet({ nextFollowUp: '2027-01-14' });

    await tap('Clear date');

    expect((await readFirstPatient(device)).nextFollowUp).toBeNull();
  });

  test('a failed write shows "Could not save", changes nothing and keeps the sheet', async () => {
    const { device, patient } = await openFollowUpSheet();
    device.storage.rejectsWrites = true;

    await tap(/^1 week,/);

    expect(screen.getByText('Could not save')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Set next follow-up' })).toBeVisible();
    expect(await readFirstPatient(device)).toEqual(patient);
  });

  test('the escape gesture closes the date picker first, then the sheet', async () => {
    await openFollowUpSheet();
    await tap(/^Pick a date,/);

    await performEscapeGesture();
    expect(screen.getByRole('heading', { name: 'Set next follow-up' })).toBeVisible();

    await performEscapeGesture();
    expect(screen.getByRole('heading', { name: 'Bell' })).toBeVisible();
  });
});
