import { router } from 'expo-router';
import { screen } from 'expo-router/testing-library';

import { createNote, createPatient } from '../../factories';
import {
  chooseBackup,
  confirmImport,
  createBackupFile,
  exportBackup,
  openBackup,
} from '../backup/backupActions';
import { pauseStorage, readStoredRecords } from '../storedData';
import { getMountedHeadings, serializeTree } from '../treeQueries';
import {
  advanceTime,
  enterText,
  getListedNames,
  openPatient,
  setLifecycleState,
  tap,
} from '../userActions';
import { launchUnlocked, lockApp, unlockApp } from './lockActions';

const patient = createPatient({ name: 'Bell' });
const note = createNote({ patientId: patient.id, text: 'Old text' });
const importedPatient = createPatient({ name: 'Chen' });
let device;
let resumeStorage;

beforeEach(async () => {
  device = await launchUnlocked({ patients: [patient], notes: [note] });
});

describe('a lock during the save of a note', () => {
  beforeEach(async () => {
    await openPatient('Bell');
    await tap('Add visit note');
    await enterText('Note', 'New text');
    resumeStorage = pauseStorage(device, 'set');
    await tap('Save');
    await lockApp(device);
  });

  test('stores the note', async () => {
    await resumeStorage();

    const { notes } = await readStoredRecords(device);
    expect(notes.map(({ text }) => text)).toEqual(['Old text', 'New text']);
  });

  test('leaves no draft', async () => {
    await resumeStorage();
    await unlockApp(device);

    expect(screen.queryByText('Unfinished note for Bell')).toBeNull();
  });

  test('stays on the list when the save ends after the unlock', async () => {
    await unlockApp(device);
    await resumeStorage();

    expect(getMountedHeadings()).toEqual(['Patients']);
  });

  test('offers the draft when the save fails', async () => {
    device.storage.rejectsWrites = true;
    await resumeStorage();
    await unlockApp(device);

    expect(screen.getByText('Unfinished note for Bell')).toBeVisible();
  });
});

describe('an export', () => {
  beforeEach(async () => {
    await openBackup();
    resumeStorage = pauseStorage(device, 'get');
    await exportBackup();
  });

  test('that ends while locked is deleted and not shared', async () => {
    await lockApp(device);
    await resumeStorage();

    expect(device.backupFiles.sharedFiles).toEqual([]);
    expect(device.backupFiles.cachedFiles.size).toBe(0);
  });

  test('that ends after a lock and an unlock is not shared', async () => {
    await lockApp(device);
    await unlockApp(device);
    await resumeStorage();

    expect(device.backupFiles.sharedFiles).toEqual([]);
  });

  test('that ends in the background is deleted and not shared when the return locks', async () => {
    await setLifecycleState(device, 'background');
    await resumeStorage();
    await lockApp(device);

    expect(device.backupFiles.sharedFiles).toEqual([]);
    expect(device.backupFiles.cachedFiles.size).toBe(0);
  });

  test('that ends in the background is shared after a short absence', async () => {
    await setLifecycleState(device, 'background');
    await resumeStorage();
    await setLifecycleState(device, 'active');

    expect(device.backupFiles.sharedFiles).toHaveLength(1);
  });

  test('whose share sheet closes while locked is still asked about', async () => {
    const closeShareSheet = device.backupFiles.deferShareSheet();
    await resumeStorage();
    await lockApp(device);
    closeShareSheet();
    await advanceTime();

    await unlockApp(device);
    await openBackup();

    expect(screen.getByText('Did you save the file somewhere safe?')).toBeVisible();
  });
});

describe('a lock behind the file chooser', () => {
  let chooseFile;

  beforeEach(async () => {
    const closeChooser = device.backupFiles.deferChooser();
    chooseFile = () => {
      closeChooser(createBackupFile({ patients: [importedPatient] }));
      return advanceTime();
    };
    await openBackup();
    await tap(/^Import,/);
  });

  test('offers a file that arrives after the lock', async () => {
    await lockApp(device);
    await chooseFile();
    await unlockApp(device);

    expect(screen.getByText('Unfinished import of a backup')).toBeVisible();
  });

  test('offers a file that arrives before the return to the foreground', async () => {
    await setLifecycleState(device, 'background');
    await chooseFile();
    await lockApp(device);
    await unlockApp(device);

    expect(screen.getByText('Unfinished import of a backup')).toBeVisible();
  });
});

describe('a lock over the import preview', () => {
  beforeEach(async () => {
    await chooseBackup(device, { patients: [importedPatient] });
    await lockApp(device);
    await unlockApp(device);
  });

  test('lets Resume finish the import', async () => {
    await tap('Resume');
    await confirmImport('Merge');

    expect(getListedNames()).toEqual(['Bell', 'Chen']);
    expect(router.canGoBack()).toBe(false);
  });

  test('lets Discard end the import', async () => {
    await tap('Discard');

    expect(screen.queryByText('Unfinished import of a backup')).toBeNull();
  });
});

describe('a lock during an import', () => {
  beforeEach(async () => {
    await chooseBackup(device, { patients: [importedPatient] });
    resumeStorage = pauseStorage(device, 'set');
    await confirmImport('Merge');
    await lockApp(device);
  });

  test('shows no toast when the import ends', async () => {
    await resumeStorage();

    expect(serializeTree()).not.toContain('Backup imported');
  });

  test('lists the imported patients after the unlock', async () => {
    await resumeStorage();
    await unlockApp(device);

    expect(getListedNames()).toEqual(['Bell', 'Chen']);
  });

  test('offers the import again after a failed write', async () => {
    device.storage.rejectsWrites = true;
    await resumeStorage();
    await unlockApp(device);

    expect(screen.getByText('Unfinished import of a backup')).toBeVisible();
  });

  test('says after the unlock that the import is running, and offers no action', async () => {
    await unlockApp(device);

    expect(screen.getByText('Importing')).toBeVisible();
    expect(screen.queryByRole('button', { name: /Resume|Discard/ })).toBeNull();
  });

  test('keeps a second file that is chosen before the import ends', async () => {
    await unlockApp(device);
    await chooseBackup(device, { patients: [createPatient({ name: 'Diaz' })] });
    await resumeStorage();

    await lockApp(device);
    await unlockApp(device);

    expect(screen.getByText('Unfinished import of a backup')).toBeVisible();
  });
});
