import { act, screen } from 'expo-router/testing-library';

import { MILLISECONDS_PER_DAY } from '../../../src/dates/calendarDate';
import { getStoredText } from '../../testStores';
import { restartApp } from '../launchApp';
import { openAddForm, openEditForm, openNewNote } from '../openScreens';
import { readFirstPatient, readStoredRecords } from '../storedData';
import {
  advanceTime,
  advanceTimeInBackground,
  enterText,
  openPatient,
  searchFor,
  tap,
} from '../userActions';
import { EDITORS } from './editors';

const THREE_MINUTES_MS = 180_000;
const WITH_LOCK = { settings: { appLockEnabled: true } };

/** Kills the process once the typed text has been stored, and launches again. */
async function interruptEditing(device) {
  await advanceTime(500);
  return restartApp(device);
}

describe('the lock', () => {
  test('three minutes away cost one tap on Resume and no character', async () => {
    const { device } = await openNewNote({}, WITH_LOCK);
    const text = ' Long note 🙂\n'.repeat(300);
    await enterText('Note', text);
    await advanceTimeInBackground(device, THREE_MINUTES_MS);

    await tap('Resume');

    expect(screen.getByLabelText('Note').props.value).toBe(text);
  });

  test('a draft that cannot be stored still survives it', async () => {
    const { device } = await openEditForm({}, WITH_LOCK);
    device.storage.rejectsWrites = true;
    await enterText('Diagnosis', 'Typed');
    await advanceTimeInBackground(device, THREE_MINUTES_MS);

    await tap('Resume');

    expect(screen.getByLabelText('Diagnosis')).toHaveDisplayValue('Typed');
  });
});

describe('a process kill', () => {
  test.each(EDITORS)(
    'the list offers the draft of $editor, and Resume restores it',
    async ({ openEditor, label, noticeText }) => {
      const { device } = await openEditor();
      await enterText(label, 'Typed');

      await interruptEditing(device);
      expect(screen.getByText(noticeText)).toBeVisible();

      await tap('Resume');
      expect(screen.getByLabelText(label)).toHaveDisplayValue('Typed');
    },
  );

  test('leaving the foreground stores the last keystroke at once', async () => {
    const { device } = await openNewNote();
    await enterText('Note', 'Typed');
    act(() => device.appLifecycle.setState('background'));
    await advanceTime();
    await restartApp(device);

    await tap('Resume');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Typed');
  });

  test('an editor that was only opened leaves no draft', async () => {
    const { device } = await openNewNote();

    await interruptEditing(device);

    expect(screen.queryByRole('button', { name: 'Resume' })).toBeNull();
  });

  test('the editor says when its draft cannot be stored', async () => {
    const { device } = await openNewNote();
    device.storage.rejectsWrites = true;

    await enterText('Note', 'Typed');
    await advanceTime(500);

    expect(screen.getByText('The draft could not be stored. Keep the app open.')).toBeVisible();
  });
});

describe('midnight', () => {
  test('a note that stays open keeps its visit date', async () => {
    const { device } = await openNewNote();
    await enterText('Note', 'Typed');
    await advanceTimeInBackground(device, MILLISECONDS_PER_DAY);

    await tap('Save');

    expect(screen.getByRole('button', { name: 'Tue 12 Jan, Typed' })).toBeVisible();
  });

  test('a note resumed the next day keeps its visit date and follow-up date', async () => {
    const { device } = await openNewNote({}, WITH_LOCK);
    await enterText('Note', 'Typed');
    await tap('1 wk', 'radio');
    await advanceTimeInBackground(device, MILLISECONDS_PER_DAY);

    await tap('Resume');
    await tap('Save');

    expect(await readStoredRecords(device)).toMatchObject({
      patients: [{ nextFollowUp: '2027-01-19' }],
      notes: [{ visitDate: '2027-01-12' }],
    });
  });
});

describe('an unfinished note', () => {
  let device;

  beforeEach(async () => {
    const launch = await openNewNote({}, { otherPatients: [{ name: 'Chen' }] });
    await enterText('Note', 'Typed');
    device = await interruptEditing(launch.device);
  });

  test('opening the same editor restores it', async () => {
    await openPatient('Bell');

    await tap('Add visit note');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Typed');
  });

  test('the editor of another patient starts empty', async () => {
    await openPatient('Chen');

    await tap('Add visit note');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('');
  });

  test('Cancel after Resume asks before discarding it', async () => {
    await tap('Resume');

    await tap('Cancel');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  test('saving it opens the patient', async () => {
    await tap('Resume');

    await tap('Save');

    expect(screen.getByRole('button', { name: 'Tue 12 Jan, Typed' })).toBeVisible();
  });

  test('saving it removes the notice from the list', async () => {
    await tap('Resume');
    await tap('Save');

    await tap('Back');

    expect(screen.getByRole('heading', { name: 'Patients' })).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Resume' })).toBeNull();
  });

  test('Discard on the list removes its text after a confirmation', async () => {
    await tap('Discard');
    expect(getStoredText(device.storage)).toContain('Typed');

    await tap('Discard');
    expect(getStoredText(device.storage)).not.toContain('Typed');
  });

  test('deleting the patient removes its text', async () => {
    await openPatient('Bell');
    await tap('Edit');
    await tap('Delete patient');

    await tap('Delete');

    expect(getStoredText(device.storage)).not.toContain('Typed');
  });

  test('it is offered again after a later draft is discarded', async () => {
    await openPatient('Chen');
    await tap('Add visit note');
    await enterText('Note', 'Later');
    await interruptEditing(device);
    expect(screen.getByText('Unfinished note for Chen')).toBeVisible();

    await tap('Discard');
    await tap('Discard');

    expect(screen.getByText('Unfinished note for Bell')).toBeVisible();
  });
});

describe('unfinished changes to a patient', () => {
  test('resuming applies only the fields that were edited', async () => {
    const launch = await openEditForm({ nextFollowUp: '2027-01-11' });
    await enterText('Diagnosis', 'Typed');
    const device = await interruptEditing(launch.device);
    await openPatient('Bell');
    await tap('Set next follow-up');
    await tap(/^1 week,/);
    await tap('Back');

    await tap('Resume');
    await tap('Save');

    expect(await readFirstPatient(device)).toMatchObject({
      diagnosis: 'Typed',
      nextFollowUp: '2027-01-19',
    });
  });

  test('a draft that no longer differs from the record is removed when it is resumed', async () => {
    const { device } = await openEditForm();
    await tap('Completed', 'radio');
    await interruptEditing(device);
    await openPatient('Bell');
    await tap('Mark completed');
    await tap('Back');

    await tap('Resume');
    await tap('Cancel');

    expect(screen.queryByRole('button', { name: 'Resume' })).toBeNull();
  });
});

test('adding a name from the search leaves an unfinished patient as it is', async () => {
  const { device } = await openAddForm({ name: 'Bell' });
  await enterText('Name (required)', 'Typed');
  await interruptEditing(device);
  await searchFor('Chen');

  await tap('Add “Chen”');
  await tap('Save');
  await tap('Back');
  await tap('Clear search');

  expect(screen.getByText('Unfinished new patient Typed')).toBeVisible();
});
