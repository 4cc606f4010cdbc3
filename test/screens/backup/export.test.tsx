import { screen } from 'expo-router/testing-library';

import { MILLISECONDS_PER_DAY } from '../../../src/dates/calendarDate';
import { createNote, createPatient } from '../../factories';
import { launchApp, restartApp } from '../launchApp';
import { pauseStorage } from '../storedData';
import { advanceTime, advanceTimeInBackground, setLifecycleState, tap } from '../userActions';
import { exportBackup, openBackup } from './backupActions';

const SAVED_QUESTION = 'Did you save the file somewhere safe?';
const patients = [createPatient({ name: 'Bell' }), createPatient({ name: 'Chen' })];
const notes = [createNote({ patientId: patients[0].id })];
let device;

beforeEach(async () => {
  device = await launchApp({ patients, notes });
  await openBackup();
});

test('the Backup screen shows the record counts, and that nothing was exported', () => {
  expect(screen.root).toHaveTextContent(/2patients1visit noteNo export yet/);
});

test('the warning appears before any file is written', async () => {
  await tap(/^Export,/);

  expect(screen.getByText('This file is not encrypted')).toBeOnTheScreen();
  expect(device.backupFiles.cachedFiles.size).toBe(0);
});

test('cancelling the warning writes no file', async () => {
  await tap(/^Export,/);
  await tap('Cancel');

  expect(device.backupFiles.cachedFiles.size).toBe(0);
});

test('the shared file holds the records and no settings', async () => {
  await exportBackup();

  expect(JSON.parse(device.backupFiles.sharedFiles[0].text)).toEqual({
    format: 'followup-backup',
    schemaVersion: 1,
    exportedAt: '2027-01-12T10:00:00.000Z',
    patients,
    notes,
  });
});

test('the file name uses local time', async () => {
  device.clock.timeZone = 'Pacific/Kiritimati';

  await exportBackup();

  expect(device.backupFiles.sharedFiles[0].fileName).toBe('followup-backup-20270113-0000.json');
});

test('a toast gives the counts', async () => {
  await exportBackup();

  expect(screen.getByText('Backup file created')).toBeOnTheScreen();
  expect(screen.getByText('2 patients and 1 note')).toBeOnTheScreen();
});

test('a progress bar shows until the file is written', async () => {
  const resumeStorage = pauseStorage(device, 'get');

  await exportBackup();
  expect(screen.getByRole('progressbar', { name: 'Creating the backup file' })).toBeOnTheScreen();

  await resumeStorage();
  expect(screen.queryByRole('progressbar')).toBeNull();
});

test('temporary files are cleaned up at launch and on each return to the foreground', async () => {
  await setLifecycleState(device, 'background');
  await setLifecycleState(device, 'active');

  expect(device.backupFiles.cleanUpEvents).toEqual(['launch', 'foreground']);
});

describe('on a full disk', () => {
  beforeEach(async () => {
    device.backupFiles.isDiskFull = true;
    await exportBackup();
  });

  test('an error appears', () => {
    expect(screen.getByText('Could not create the backup file')).toBeOnTheScreen();
  });

  test('no partial file is shared or left', () => {
    expect(device.backupFiles.sharedFiles).toEqual([]);
    expect(device.backupFiles.cachedFiles.size).toBe(0);
  });

  test('no export is recorded', () => {
    expect(screen.getByText('No export yet')).toBeVisible();
  });

  test('a retry succeeds once there is space', async () => {
    device.backupFiles.isDiskFull = false;

    await exportBackup();

    expect(device.backupFiles.sharedFiles).toHaveLength(1);
  });
});

describe('over the import size limit', () => {
  beforeEach(async () => {
    device.backupFiles.extraByteCount = 200_000_000;
    device.backupFiles.deferShareSheet();
    await exportBackup();
  });

  test('a dialog says so before the share sheet opens', () => {
    expect(screen.getByText('This backup is too large to import')).toBeOnTheScreen();
    expect(device.backupFiles.sharedFiles).toEqual([]);
  });

  test('Continue shares the file', async () => {
    await tap('Continue');

    expect(device.backupFiles.sharedFiles).toHaveLength(1);
  });
});

describe('the question whether the file was saved', () => {
  test('waits until the share sheet closes', async () => {
    const closeShareSheet = device.backupFiles.deferShareSheet();
    await exportBackup();
    expect(screen.queryByText(SAVED_QUESTION)).toBeNull();

    closeShareSheet();
    await advanceTime();

    expect(screen.getByText(SAVED_QUESTION)).toBeVisible();
  });

  test.each([
    ['Yes, it is saved', 'Last export today. Nothing has changed since.'],
    ['Not yet', 'Last export today. You have not confirmed that it was saved.'],
  ])('is not asked again after "%s" and a restart', async (answer, expectedStatus) => {
    await exportBackup();
    await tap(answer);

    await restartApp(device);
    await openBackup();

    expect(screen.getByText(expectedStatus)).toBeVisible();
    expect(screen.queryByText(SAVED_QUESTION)).toBeNull();
  });

  test('stays when its answer cannot be written', async () => {
    await exportBackup();
    device.storage.rejectsWrites = true;

    await tap('Yes, it is saved');

    expect(screen.getByText('Could not save')).toBeOnTheScreen();
    expect(screen.getByText(SAVED_QUESTION)).toBeVisible();
  });
});

test('the status gives the age of the last export, and reports later changes', async () => {
  await exportBackup();
  await tap('Yes, it is saved');
  await tap('Back');
  await tap(/^Bell,/);
  await tap('Mark completed');

  await advanceTimeInBackground(device, 3 * MILLISECONDS_PER_DAY);
  await openBackup();

  expect(screen.getByText('Last export 3 days ago. You have made changes since.')).toBeVisible();
});
