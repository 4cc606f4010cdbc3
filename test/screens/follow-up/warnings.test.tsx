import { screen, within } from 'expo-router/testing-library';

import { palettes } from '../../../src/ui/tokens';
import { restartApp } from '../launchApp';
import {
  launchWithPatient,
  openEditForm,
  openFollowUpSheet,
  openNewNote,
  openPatientScreen,
} from '../openScreens';
import { readFirstPatient } from '../storedData';
import { advanceTime, enterText, getListedNames, openPatient, tap } from '../userActions';

const NO_DATE_NOTICE = '1 active patient has no follow-up date';

describe('no date', () => {
  beforeEach(() => {
    const otherPatients = [
      { name: 'Chen', nextFollowUp: '2027-01-19' },
      { name: 'Diaz', status: 'completed' },
    ];
    return launchWithPatient({}, { otherPatients });
  });

  test.each([
    ['an active patient is amber', /^Bell,/, palettes.light.warning],
    ['a completed patient is grey', /^Diaz,/, palettes.light.textSecondary],
  ])('"No follow-up date" on %s', (_, name, color) => {
    const row = screen.getByRole('button', { name });

    expect(within(row).getByText('No follow-up date')).toHaveStyle({ color });
  });

  test('the count of active patients leads to them', async () => {
    await tap(NO_DATE_NOTICE);

    expect(getListedNames()).toEqual(['Bell']);
  });

  test('closing the notice shows all active patients', async () => {
    await tap(NO_DATE_NOTICE);

    await tap('Show all active patients');

    expect(getListedNames()).toEqual(['Chen', 'Bell']);
  });

  test('giving the last of them a date shows all active patients', async () => {
    await tap(NO_DATE_NOTICE);
    await openPatient('Bell');
    await tap('Set next follow-up');
    await tap(/^2 weeks,/);

    await tap('Back');

    expect(getListedNames()).toEqual(['Chen', 'Bell']);
  });
});

describe('one notice at a time', () => {
  const BACKUP_REMINDER = 'Some changes have had no backup for a week or more';
  const withBackupReminder = {
    preferences: { firstChangeSinceBackupAt: Date.parse('2027-01-01T10:00:00Z') },
  };

  test('the backup reminder comes before patients without a date', async () => {
    await launchWithPatient({}, withBackupReminder);

    expect(screen.getByText(BACKUP_REMINDER)).toBeVisible();
    expect(screen.queryByText(NO_DATE_NOTICE)).toBeNull();
  });

  test('unfinished work comes before the backup reminder', async () => {
    const { device } = await openNewNote({}, withBackupReminder);
    await enterText('Note', 'Typed');
    await advanceTime(500);

    await restartApp(device);

    expect(screen.getByText('Unfinished note for Bell')).toBeVisible();
    expect(screen.queryByText(BACKUP_REMINDER)).toBeNull();
  });
});

describe('seen, not rebooked', () => {
  const WARNING = 'Not rebooked: Tue 12 Jan is still the follow-up date.';
  const dueToday = { nextFollowUp: '2027-01-12' };

  test('the note editor warns until a later date is chosen', async () => {
    await openNewNote(dueToday);
    expect(screen.getByText(WARNING)).toBeVisible();

    await tap('1 wk', 'radio');

    expect(screen.queryByText(/^Not rebooked/)).toBeNull();
  });

  test('the note saves, and the patient’s screen then says so', async () => {
    await openNewNote(dueToday);
    await enterText('Note', 'Stable');

    await tap('Save');

    expect(screen.getByText('Seen 12 Jan, no new date')).toBeVisible();
  });

  test('the row says so, and keeps the Overdue badge', async () => {
    await launchWithPatient(
      { nextFollowUp: '2027-01-08' },
      { notes: [{ visitDate: '2027-01-11' }] },
    );

    expect(screen.getByRole('button', { name: /^Bell,/ })).toHaveTextContent(
      /BellOverdue.*Seen 11 Jan, no new date$/,
    );
  });

  test('a completed patient has no warning', async () => {
    await openPatientScreen(
      { ...dueToday, status: 'completed' },
      { notes: [{ visitDate: '2027-01-12' }] },
    );

    expect(screen.queryByText(/no new date/)).toBeNull();
  });
});

describe('a returning patient', () => {
  const WARNING = 'Treatment is completed, so this date will be ignored unless you reopen.';
  const completed = { status: 'completed' };

  async function chooseDateInNote() {
    const launch = await openNewNote(completed);
    await enterText('Note', 'Relapse');
    await tap('1 wk', 'radio');
    return launch;
  }

  async function chooseDateInForm() {
    const launch = await openEditForm(completed);
    await tap('1 wk', 'radio');
    return launch;
  }

  describe.each([
    ['the note editor', chooseDateInNote, 'Save'],
    ['the patient form', chooseDateInForm, 'Save'],
    ['the follow-up sheet', () => openFollowUpSheet(completed), /^1 week,/],
  ])('in %s', (_, prepareDate, saveButtonName) => {
    test('a date is saved with a warning, and does not reopen by itself', async () => {
      const { device } = await prepareDate();
      expect(screen.getByText(WARNING)).toBeVisible();

      await tap(saveButtonName);

      expect(await readFirstPatient(device)).toMatchObject({
        status: 'completed',
        nextFollowUp: '2027-01-19',
      });
    });

    test('the same save can reopen the patient', async () => {
      const { device } = await prepareDate();
      await tap('Reopen this patient', 'checkbox');

      await tap(saveButtonName);

      expect(await readFirstPatient(device)).toMatchObject({
        status: 'active',
        completedAt: null,
        nextFollowUp: '2027-01-19',
      });
    });
  });

  test('clearing the date of a note withdraws the choice to reopen', async () => {
    const { device } = await chooseDateInNote();
    await tap('Reopen this patient', 'checkbox');
    await tap('Clear date');

    await tap('Save');

    expect((await readFirstPatient(device)).status).toBe('completed');
  });
});
