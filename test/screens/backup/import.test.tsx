import { router } from 'expo-router';
import { fireEvent, screen } from 'expo-router/testing-library';

import { createNote, createPatient, generateId } from '../../factories';
import { launchApp, restartApp } from '../launchApp';
import { launchUnlocked } from '../lock/lockActions';
import { pauseStorage, readStoredRecords } from '../storedData';
import { advanceTime, getListedNames, searchFor, selectChip, tap } from '../userActions';
import { chooseBackup, confirmImport } from './backupActions';

const deviceOnlyPatient = createPatient({ name: 'Abe' });
const sharedPatient = createPatient({ name: 'Bell' });
const fileOnlyPatient = createPatient({ name: 'Chen', fileNumber: 'F-3' });
const storedRecords = {
  patients: [deviceOnlyPatient, sharedPatient],
  notes: [createNote({ patientId: deviceOnlyPatient.id })],
};
const backup = {
  exportedAt: '2027-01-05T14:30:00.000Z',
  patients: [
    { ...sharedPatient, name: 'Bell-Diaz', updatedAt: '2027-01-01T09:00:00.000Z' },
    fileOnlyPatient,
  ],
  notes: [createNote({ patientId: fileOnlyPatient.id }), createNote({ patientId: generateId() })],
};
let device;

const getModeCard = (label) => screen.getByRole('radio', { name: new RegExp(`^${label}`) });

describe('with records on the device', () => {
  beforeEach(async () => {
    device = await launchApp(storedRecords);
    await chooseBackup(device, backup);
  });

  describe('the preview', () => {
    test('shows the export date and the counts of the file', () => {
      expect(screen.root).toHaveTextContent(
        /Exported Tue,? 5 Jan 2027, 14:302patients2visit notes/,
      );
    });

    test('preselects no mode', () => {
      expect(screen.queryByRole('radio', { checked: true })).toBeNull();
      expect(screen.getByRole('button', { name: 'Choose how to import' })).toBeDisabled();
    });

    test.each([
      ['Merge', /\.Adds 1 patient and 1 noteUpdates 1 patientSkips 1 note without a patient$/],
      ['Replace all', /\.Removes 1 patient and 1 noteAdds 1 patient and 1 noteUpdates 1 patient/],
    ])('lists what %s would change', (label, expectedText) => {
      expect(getModeCard(label)).toHaveTextContent(expectedText);
    });

    test.each([
      ['Merge', /Records deleted since the export come back/],
      ['Replace all', /Unfinished drafts are removed/],
    ])('warns of the side effect of %s', (label, expectedText) => {
      expect(getModeCard(label)).toHaveTextContent(expectedText);
    });

    test.each([
      ['Merge', 0, /MergeBellUpdatedChenF-3Added$/],
      ['Replace all', 1, /Replace allAbeRemovedBellUpdatedChenF-3Added$/],
    ])('names the patients that %s changes', async (_label, cardIndex, expectedText) => {
      fireEvent.press(screen.getAllByRole('button', { name: 'See who changes' })[cardIndex]);
      await advanceTime();

      expect(screen.getByLabelText('Who changes')).toHaveTextContent(expectedText);
    });

    test('exports the current records first, and stays open', async () => {
      await tap('Export current data first');
      await tap('Create backup file');

      expect(JSON.parse(device.backupFiles.sharedFiles[0].text)).toMatchObject(storedRecords);
      expect(getModeCard('Merge')).toBeVisible();
    });
  });

  test('cancelling the confirmation changes nothing', async () => {
    await tap(/^Replace all/, 'radio');
    await tap('Replace all');
    await tap('Cancel');

    expect(await readStoredRecords(device)).toEqual(storedRecords);
  });

  test.each([
    ['Merge', ['Abe', 'Bell-Diaz', 'Chen']],
    ['Replace all', ['Bell-Diaz', 'Chen']],
  ])('%s returns to the list with its result', async (label, expectedNames) => {
    await confirmImport(label);

    expect(getListedNames()).toEqual(expectedNames);
    expect(router.canGoBack()).toBe(false);
  });

  test.each([
    ['Merge', '1 patient and 1 note added · 1 patient updated · 1 note skipped'],
    ['Replace all', '2 patients and 1 note added · 1 note skipped'],
  ])('%s shows a toast with the counts', async (label, expectedText) => {
    await confirmImport(label);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('a second Merge of the file is previewed as changing nothing', async () => {
    await confirmImport('Merge');

    await chooseBackup(device, backup);

    expect(getModeCard('Merge')).toHaveTextContent(/Changes nothing/);
  });

  test('a progress bar shows while the records are written', async () => {
    pauseStorage(device, 'set');

    await confirmImport('Merge');

    expect(screen.getByRole('progressbar', { name: 'Importing' })).toBeOnTheScreen();
  });

  test.each(['Merge', 'Replace all'])(
    '%s on a full disk shows "Could not save" and changes nothing',
    async (label) => {
      device.storage.rejectsWrites = true;

      await confirmImport(label);

      expect(screen.getByText('Could not save')).toBeOnTheScreen();
      expect(await readStoredRecords(device)).toEqual(storedRecords);
    },
  );

  test('a failed import can be retried from the preview', async () => {
    device.storage.rejectsWrites = true;
    await confirmImport('Merge');
    device.storage.rejectsWrites = false;

    await confirmImport('Merge');

    expect(getListedNames()).toEqual(['Abe', 'Bell-Diaz', 'Chen']);
  });
});

test('an empty app offers no export before the import', async () => {
  await chooseBackup(await launchApp(), backup);

  expect(getModeCard('Merge')).toBeVisible();
  expect(screen.queryByText('Export current data first')).toBeNull();
});

test('the preview reports repeated ids', async () => {
  await chooseBackup(await launchApp(), { patients: [sharedPatient, sharedPatient] });

  expect(screen.getByText(/^1 record is repeated in the file/)).toBeVisible();
});

test('the list is on All with an empty search after an import', async () => {
  device = await launchApp(storedRecords);
  await selectChip('Active');
  await searchFor('Abe');
  await chooseBackup(device, backup);

  await confirmImport('Merge');

  expect(screen.getByRole('radio', { name: /^All,/ })).toBeChecked();
  expect(screen.getByLabelText('Search patients')).toHaveDisplayValue('');
});

test('Replace all keeps the settings', async () => {
  device = await launchUnlocked(storedRecords);
  await chooseBackup(device, backup);
  await confirmImport('Replace all');

  await restartApp(device);
  await tap('Settings');

  expect(screen.getByRole('switch', { name: /^App lock/ })).toBeChecked();
});

describe('the offer of the lock', () => {
  async function importInto(launchedDevice) {
    await chooseBackup(launchedDevice, backup);
    await confirmImport('Merge');
    return launchedDevice;
  }

  test('turns the lock on after an authentication', async () => {
    device = await importInto(await launchApp());

    await tap('Turn on app lock');

    expect(device.authenticator.promptCount).toBe(1);
    expect(screen.getByTestId('screen-protection')).toBeOnTheScreen();
  });

  test('is not repeated after "Not now", a restart and another import', async () => {
    device = await importInto(await launchApp());
    await tap('Not now');

    await importInto(await restartApp(device));

    expect(screen.queryByText('Lock Revisit?')).toBeNull();
  });

  test('is absent when the lock is on', async () => {
    await importInto(await launchUnlocked());

    expect(screen.queryByText('Lock Revisit?')).toBeNull();
  });
});
