import { readFile } from 'node:fs/promises';

import type { Download } from '@playwright/test';

import { routes } from '../../src/ui/routes';
import type { AppDriver } from '../support/appDriver';
import { notes, patients } from '../support/clinic';
import { expect, test } from '../support/fixtures';
import { tapImportMode, tapInDialog } from '../support/steps';

const records = {
  patients: [patients.overdue, patients.completed, patients.dueTodayWithoutDetails],
  notes: [notes.first, notes.missed, notes.latest, notes.discharge],
};

/** Starts and ends on the list. */
async function exportBackup(app: AppDriver): Promise<Download> {
  await app.tap('Settings');
  await app.tap('Backup');
  await app.tap('Export');
  const [download] = await Promise.all([
    app.page.waitForEvent('download'),
    app.tap('Create backup file'),
  ]);
  await app.tap('Yes, it is saved');
  await app.tap('Back');
  await expect(app.getHeading('Settings')).toBeVisible();
  await app.tap('Back');
  return download;
}

async function deletePatient(app: AppDriver, name: string) {
  await app.tap(name);
  await app.tap('Edit');
  await app.tap('Delete patient');
  await app.tap('Delete');
  await expect(app.getControl('Add patient')).toBeVisible();
}

test('an export is named after the local date and time', async ({ app }) => {
  await app.launch();

  const download = await exportBackup(app);

  expect(download.suggestedFilename()).toBe('followup-backup-20270112-1000.json');
});

test('a downloaded backup restores every deleted record with identical fields', async ({ app }) => {
  await app.launch(routes.list, { records });
  const backupPath = await (await exportBackup(app)).path();
  for (const { name } of records.patients) await deletePatient(app, name);

  await app.chooseFile('Restore a backup', backupPath);
  await tapImportMode(app, 'replace');
  await app.tap('Replace all');
  await tapInDialog(app, 'Replace everything on this phone?', 'Replace all');

  await expect(app.getToast('Backup imported')).toContainText('3 patients and 4 notes added');
  const restored = JSON.parse(await readFile(await (await exportBackup(app)).path(), 'utf8'));
  expect(new Set(restored.patients)).toEqual(new Set(records.patients));
  expect(new Set(restored.notes)).toEqual(new Set(records.notes));
});
