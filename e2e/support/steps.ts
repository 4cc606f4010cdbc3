import { expect } from '@playwright/test';

import type { ImportMode } from '../../src/backup/importPlan';
import type { CalendarDate } from '../../src/dates/calendarDate';
import type { Patient } from '../../src/records/patient';
import { routes } from '../../src/ui/routes';
import type { AppDriver, AppOptions } from './appDriver';
import { patients } from './clinic';

export function openPatient(app: AppDriver, patient = patients.overdue, options?: AppOptions) {
  return app.launch(routes.patient(patient.id), options);
}

export function openNewNote(app: AppDriver, patient = patients.overdue, options?: AppOptions) {
  return app.launch(routes.newNote(patient.id), options);
}

export async function openFollowUpSheet(app: AppDriver, patient?: Patient, options?: AppOptions) {
  await openPatient(app, patient, options);
  await app.tap(app.strings.followUp.setNext);
}

export function writeNote(app: AppDriver) {
  return app.fill(app.strings.note.fields.text, 'HbA1c 7.6%. Renal panel normal. Same dose.');
}

/** Taps an interval of a form. */
export function tapWeekChip(app: AppDriver, count: number) {
  return app.tap(app.strings.followUp.formatShortInterval({ count, unit: 'week' }), 'radio');
}

/** Taps an interval of the follow-up sheet. */
export function tapWeekTile(app: AppDriver, count: number) {
  return app.tap(app.strings.followUp.formatInterval({ count, unit: 'week' }));
}

/** Taps a day of the schedule other than today. */
export function tapDay(app: AppDriver, date: CalendarDate) {
  return app.tap(app.formatDate(date, 'long'), 'radio');
}

/** Taps the button `label` of the dialog `title`, where the screen has a button of the same name. */
export function tapInDialog(app: AppDriver, title: string, label: string) {
  return app.getDialog(title).getByRole('button', { name: label, exact: true }).click();
}

/** Locks an app whose lock is on, and waits at the Lock screen. */
export async function lockApp(app: AppDriver) {
  await app.preview.setAuthenticationResult('failed');
  await app.preview.goToBackground();
  await expect(app.getText(app.strings.lock.failedText)).toBeVisible();
}

export async function unlockApp(app: AppDriver) {
  await app.preview.setAuthenticationResult('success');
  await app.tap(app.strings.lock.unlock);
}

/** Launches with the lock on, and waits at the Lock screen after a failed attempt. */
export async function launchLocked(app: AppDriver, options?: AppOptions) {
  await app.launch(routes.list, {
    settings: { appLockEnabled: true },
    simulation: { authenticationResult: 'failed' },
    ...options,
  });
  await expect(app.getText(app.strings.lock.failedText)).toBeVisible();
}

/** Launches with the lock on, and waits until the automatic prompt has opened the list. */
export async function launchUnlocked(app: AppDriver) {
  await app.launch(routes.list, { settings: { appLockEnabled: true } });
  await expect(app.getControl(app.strings.list.addPatient)).toBeVisible();
}

/** Longer than the interval at which the app reports progress. */
const SLOW_STORAGE_DELAY_MS = 60;

/** Stops the storage during the task that `startTask` starts, and returns its progress bar. */
export async function suspendDuringProgress(
  app: AppDriver,
  title: string,
  startTask: () => Promise<void>,
) {
  await app.preview.setStorageDelay(SLOW_STORAGE_DELAY_MS);
  await app.preview.suspendStorage(1);
  await startTask();
  const progressBar = app.getControl(title, 'progressbar');
  await expect(progressBar).toHaveAttribute('aria-valuenow', /^[1-9]/);
  return progressBar;
}

export function tapImportMode(app: AppDriver, mode: ImportMode) {
  return app.page.getByRole('radio', { name: app.strings.import.modeTexts[mode] }).click();
}
