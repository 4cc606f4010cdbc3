import { router } from 'expo-router';
import { screen } from 'expo-router/testing-library';

import { getNotePartitionName, getPatientPartitionName } from '../../../src/records/partitions';
import { createNote, createPatient } from '../../factories';
import { getStoredKeys } from '../../testStores';
import { confirmImport, createBackupFile, exportBackup, openBackup } from '../backup/backupActions';
import { createDevice, launchOnDevice, restartApp } from '../launchApp';
import { lockApp, unlockApp } from '../lock/lockActions';
import { pauseStorage, readStoredRecords } from '../storedData';
import { getMountedHeadings, serializeTree } from '../treeQueries';
import { advanceTimeInBackground, getListedNames, openPatient, tap } from '../userActions';

const RECOVERY_TITLE = 'Some data cannot be read';
const IMPORT_OFFER_TITLE = 'Restore the rest from a backup?';
const bell = createPatient({ name: 'Bell', nextFollowUp: '2027-01-11' });
const chen = createPatient({ name: 'Chen', nextFollowUp: '2027-01-12' });
const records = {
  patients: [bell, chen],
  notes: [createNote({ patientId: bell.id }), createNote({ patientId: chen.id })],
};
const BELL_PATIENT_KEY = `${getPatientPartitionName(bell.id)}/`;
const BELL_NOTES_KEY = `${getNotePartitionName(bell.id)}/`;
let device;

beforeEach(async () => {
  device = await createDevice(records);
});

function corruptValues(keyPrefix) {
  getStoredKeys(device.storage, keyPrefix).forEach((key) => device.storage.values.set(key, '{"'));
}

function removeValues(keyPrefix) {
  getStoredKeys(device.storage, keyPrefix).forEach((key) => device.storage.values.delete(key));
}

async function keepRecords() {
  await tap('Keep readable records');
  await tap('Keep records');
}

test.each([
  ['a corrupt patient chunk', corruptValues, BELL_PATIENT_KEY, '1patient2visit notes'],
  ['a missing note chunk', removeValues, BELL_NOTES_KEY, '2patients1visit note'],
  ['a corrupt manifest', corruptValues, 'manifest', '2patients2visit notes'],
  ['a missing manifest', removeValues, 'manifest', '2patients2visit notes'],
  ['corrupt settings', corruptValues, 'settings', '2patients2visit notes'],
  ['missing settings', removeValues, 'settings', '2patients2visit notes'],
  ['corrupt preferences', corruptValues, 'preferences', '2patients2visit notes'],
  ['a store of which only the marker is left', removeValues, '', '0patients0visit notes'],
])('%s leads to Recovery with the readable counts', async (_title, damage, keyPrefix, counts) => {
  damage(keyPrefix);

  await launchOnDevice(device);

  expect(getMountedHeadings()).toEqual([RECOVERY_TITLE]);
  expect(screen.root).toHaveTextContent(new RegExp(`Can still be read${counts}`));
});

test('a restart clears a transient read error, as the screen advises', async () => {
  device.storage.shouldFail = ({ key }) => key === 'manifest';
  await launchOnDevice(device);
  expect(screen.getByText(/^First close Revisit completely and open it again/)).toBeVisible();

  await restartApp(device);

  expect(getListedNames()).toEqual(['Bell', 'Chen']);
});

test('storage that fails every operation offers nothing that removes data', async () => {
  device.storage.shouldFail = () => true;

  await launchOnDevice(device);

  expect(screen.getByText('The phone’s storage is not responding.')).toBeVisible();
  expect(screen.queryByRole('button')).toBeNull();
});

describe('with one patient unreadable', () => {
  beforeEach(async () => {
    corruptValues(BELL_PATIENT_KEY);
    await launchOnDevice(device);
  });

  async function exportRecords() {
    await tap('Export readable records');
    await tap('Create backup file');
  }

  test('nothing is written or removed before the user keeps the records', async () => {
    await exportRecords();
    await advanceTimeInBackground(device, 1000);
    await tap('Keep readable records');
    await tap('Cancel');

    expect(device.storage.operations.filter(({ type }) => /write|remove/.test(type))).toEqual([]);
  });

  test('the export holds the readable records', async () => {
    await exportRecords();

    const { patients, notes } = JSON.parse(device.backupFiles.sharedFiles[0].text);
    expect(patients).toEqual([chen]);
    expect(notes).toHaveLength(2);
  });

  test('the export is labelled partial', async () => {
    await exportRecords();

    expect(device.backupFiles.sharedFiles[0].fileName).toBe(
      'followup-backup-20270112-1000-partial.json',
    );
    expect(screen.getByText('Partial backup file created')).toBeOnTheScreen();
  });

  test('the export does not count as a backup', async () => {
    await exportRecords();
    await keepRecords();
    await tap('Not now');

    await openBackup();

    expect(screen.getByText('No export yet')).toBeVisible();
  });

  test('the kept records are listed, also after a restart', async () => {
    await keepRecords();
    await tap('Not now');
    expect(getListedNames()).toEqual(['Chen']);

    await restartApp(device);

    expect(getListedNames()).toEqual(['Chen']);
  });

  test('a failed write stays on Recovery with "Could not save"', async () => {
    device.storage.rejectsWrites = true;

    await keepRecords();

    expect(screen.getByText('Could not save')).toBeOnTheScreen();
    expect(screen.getByText(RECOVERY_TITLE)).toBeVisible();
  });

  test('a Merge from the offer reunites the lost patient with the kept notes', async () => {
    device.backupFiles.fileToPick = createBackupFile({ patients: [bell] });
    await keepRecords();

    await tap('Import a backup');
    await confirmImport('Merge');

    expect(await readStoredRecords(device)).toEqual(records);
  });
});

describe('with the settings lost', () => {
  beforeEach(() => removeValues('settings'));

  test('Recovery is behind the lock', async () => {
    device.authenticator.result = 'cancelled';

    await launchOnDevice(device);

    expect(getMountedHeadings()).toEqual(['Revisit is locked']);
  });

  test('a device without a credential still reaches Recovery', async () => {
    device.authenticator.credential = 'none';
    await launchOnDevice(device);

    await tap('Continue');

    expect(screen.getByText(RECOVERY_TITLE)).toBeVisible();
  });

  test('the lock is on after the records are kept', async () => {
    await launchOnDevice(device);
    await keepRecords();

    device = await restartApp(device);

    expect(device.authenticator.promptCount).toBe(1);
  });

  test('the Import offer survives a lock while the records are written', async () => {
    await launchOnDevice(device);
    const resumeStorage = pauseStorage(device, 'set');
    await keepRecords();
    await lockApp(device);
    await resumeStorage();

    await unlockApp(device);

    expect(screen.getByText(IMPORT_OFFER_TITLE)).toBeOnTheScreen();
  });

  test('the Import offer is not repeated after the next unlock', async () => {
    await launchOnDevice(device);
    await keepRecords();
    await tap('Not now');

    await lockApp(device);
    await unlockApp(device);

    expect(screen.queryByText(IMPORT_OFFER_TITLE)).toBeNull();
  });
});

test('a lost store is restored through the Import offer', async () => {
  removeValues('');
  device.backupFiles.fileToPick = createBackupFile(records);
  await launchOnDevice(device);

  await tap('Continue without records');
  await tap('Continue');
  await tap('Import a backup');
  await confirmImport('Merge');

  expect(getListedNames()).toEqual(['Bell', 'Chen']);
  expect(router.canGoBack()).toBe(false);
});

describe('damage found after launch', () => {
  beforeEach(() => launchOnDevice(device));

  test('replaces a patient that is being opened with Recovery', async () => {
    corruptValues(BELL_NOTES_KEY);

    await openPatient('Bell');

    expect(getMountedHeadings()).toEqual([RECOVERY_TITLE]);
  });

  test('ends on the list once the records are kept', async () => {
    corruptValues(BELL_NOTES_KEY);
    await openPatient('Bell');

    await keepRecords();
    await tap('Not now');

    expect(getListedNames()).toEqual(['Bell', 'Chen']);
    expect(router.canGoBack()).toBe(false);
  });

  test('closes a sheet that was open', async () => {
    const resumeStorage = pauseStorage(device, 'get');
    await openPatient('Bell');
    await tap('Set next follow-up');
    corruptValues(BELL_NOTES_KEY);

    await resumeStorage();

    expect(getMountedHeadings()).toEqual([RECOVERY_TITLE]);
    expect(serializeTree()).not.toContain('Bell');
  });

  test('stops an export, and leaves no file', async () => {
    corruptValues(BELL_NOTES_KEY);
    await openBackup();

    await exportBackup();

    expect(screen.getByText(RECOVERY_TITLE)).toBeVisible();
    expect(device.backupFiles.cachedFiles.size).toBe(0);
  });
});

test('a newer format asks for an update, and offers and changes nothing', async () => {
  device.storage.values.set('manifest', '{"formatVersion":2}');
  const storedValues = new Map(device.storage.values);

  await launchOnDevice(device);

  expect(screen.getByText('Update Revisit to continue')).toBeVisible();
  expect(screen.queryByRole('button')).toBeNull();
  expect(device.storage.values).toEqual(storedValues);
});
