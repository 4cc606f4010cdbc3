import { router } from 'expo-router';
import { act } from 'expo-router/testing-library';

import { routes } from '../../../src/ui/routes';
import { createBackupValue, createPickedFile } from '../../backup/backupFiles';
import type { FakeDeviceServices } from '../../fakes/fakeDeviceServices';
import { advanceTime, tap } from '../userActions';

export function createBackupFile(fields: object) {
  return createPickedFile(JSON.stringify(createBackupValue(fields)));
}

export async function openBackup() {
  act(() => router.navigate(routes.backup));
  await advanceTime();
}

/** Exports from the Backup screen. */
export async function exportBackup() {
  await tap(/^Export,/);
  await tap('Create backup file');
}

/** Opens the Backup screen, and chooses a valid file with `fields`. */
export async function chooseBackup(device: FakeDeviceServices, fields: object) {
  device.backupFiles.fileToPick = createBackupFile(fields);
  await openBackup();
  await tap(/^Import,/);
}

/** Selects the mode in the preview, and confirms it. */
export async function confirmImport(modeLabel: 'Merge' | 'Replace all') {
  await tap(new RegExp(`^${modeLabel}`), 'radio');
  await tap(modeLabel);
  await tap(modeLabel);
}
