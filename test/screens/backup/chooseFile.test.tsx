import { act, screen } from 'expo-router/testing-library';

import { createPickedFile } from '../../backup/backupFiles';
import { createNote, createPatient } from '../../factories';
import { launchApp } from '../launchApp';
import { pauseStorage } from '../storedData';
import { getMountedHeadings } from '../treeQueries';
import { advanceTime, tap } from '../userActions';
import { chooseBackup, createBackupFile, openBackup } from './backupActions';

let device;

async function chooseFile(file) {
  device.backupFiles.fileToPick = file;
  await openBackup();
  await tap(/^Import,/);
}

/** Chooses a valid file whose read lasts until the returned function is called. */
async function chooseSlowFile() {
  const file = createBackupFile({ patients: [createPatient()] });
  let resolveBytes;
  await chooseFile({
    ...file,
    readBytes: () => new Promise((resolve) => (resolveBytes = resolve)),
  });

  return async function finishRead() {
    await act(async () => resolveBytes(await file.readBytes()));
    await advanceTime();
  };
}

test('"Restore a backup" on the empty list opens the preview', async () => {
  device = await launchApp();
  device.backupFiles.fileToPick = createBackupFile({ patients: [createPatient()] });

  await tap('Restore a backup');

  expect(screen.getByRole('heading', { name: 'Import backup' })).toBeVisible();
});

describe('from the Backup screen', () => {
  beforeEach(async () => {
    const patient = createPatient();
    device = await launchApp({
      patients: [patient],
      notes: [createNote({ patientId: patient.id })],
    });
  });

  test('cancelling the chooser is silent', async () => {
    await chooseFile(null);

    expect(screen).toHavePathname('/backup');
    expect(screen.queryByText(/Could not|not valid/)).toBeNull();
  });

  test('a chooser error shows a toast', async () => {
    jest.spyOn(device.backupFiles, 'pickFile').mockRejectedValue(new Error('The copy failed'));

    await chooseFile(null);

    expect(screen.getByText('Could not open the file')).toBeOnTheScreen();
  });

  test('the copy of the file is deleted once read', async () => {
    const discard = jest.fn();

    await chooseFile({ ...createBackupFile({}), discard });

    expect(discard).toHaveBeenCalled();
  });

  test.each([
    ['The file is not JSON, or it was cut short.', createPickedFile('{"format":')],
    ['The file is over the 200 MB limit.', { ...createPickedFile(''), byteCount: 200_000_001 }],
    [
      'Patient 2: “name” is missing or not valid.',
      createBackupFile({ patients: [createPatient(), createPatient({ name: '' })] }),
    ],
  ])('a rejection gives its cause: %s', async (cause, file) => {
    await chooseFile(file);

    expect(screen.getByText('Backup file is not valid')).toBeVisible();
    expect(screen.getByText(`${cause} Nothing on this phone was changed.`)).toBeVisible();
  });

  test('"Choose another file" replaces the rejection with the preview', async () => {
    await chooseFile(createPickedFile('photo'));
    device.backupFiles.fileToPick = createBackupFile({});

    await tap('Choose another file');

    expect(getMountedHeadings()).toEqual(['Patients', 'Backup', 'Import backup']);
  });

  test('a progress bar shows while the file is checked', async () => {
    await chooseSlowFile();

    expect(screen.getByRole('progressbar', { name: 'Checking the file' })).toBeVisible();
  });

  test('a progress bar shows while the file is compared with the stored records', async () => {
    pauseStorage(device, 'get');

    await chooseBackup(device, {});

    expect(screen.getByRole('progressbar', { name: 'Comparing with this phone' })).toBeVisible();
  });

  test('leaving during the check ends the import', async () => {
    const finishRead = await chooseSlowFile();
    await tap('Back');
    await tap('Back');

    await finishRead();

    expect(screen.queryByText('Unfinished import of a backup')).toBeNull();
  });

  test('leaving the preview ends the import', async () => {
    await chooseBackup(device, {});

    await tap('Back');
    await tap('Back');

    expect(screen.queryByText('Unfinished import of a backup')).toBeNull();
  });
});
