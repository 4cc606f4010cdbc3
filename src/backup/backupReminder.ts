import { MILLISECONDS_PER_DAY } from '../dates/calendarDate';
import { toTimestamp } from '../dates/timestamp';
import type { Clock } from '../device/deviceServices';
import type { RecordStore } from '../records/recordStore';
import type { Preferences } from '../settings-store/settings';
import type { SettingsStore } from '../settings-store/settingsStore';
import { ignoreError } from '../utilities/ignoreError';

const REMINDER_INTERVAL_MS = 7 * MILLISECONDS_PER_DAY;

type ReminderState = Pick<Preferences, 'firstChangeSinceBackupAt' | 'backupReminderSnoozedAt'>;

export function isBackupReminderDue(state: ReminderState, now: number): boolean {
  const { firstChangeSinceBackupAt, backupReminderSnoozedAt } = state;
  // The absolute value keeps a timestamp from a wrong clock from silencing the reminder for good.
  const hasIntervalElapsed = (instant: number) => Math.abs(now - instant) >= REMINDER_INTERVAL_MS;

  return (
    firstChangeSinceBackupAt !== null &&
    hasIntervalElapsed(firstChangeSinceBackupAt) &&
    (backupReminderSnoozedAt === null || hasIntervalElapsed(backupReminderSnoozedAt))
  );
}

/** Keeps `firstChangeSinceBackupAt` current. Returns a function that stops doing so. */
export function trackChangesSinceBackup(
  recordStore: RecordStore,
  { preferences }: SettingsStore,
  clock: Pick<Clock, 'now'>,
): () => void {
  function recordFirstChange() {
    const { backedUpDataVersion, firstChangeSinceBackupAt } = preferences.getSnapshot();
    const isBackedUp = recordStore.index.getSnapshot().dataVersion === backedUpDataVersion;
    if (isBackedUp || firstChangeSinceBackupAt !== null) return;
    // After a failure, the next change or launch tries again.
    preferences.update({ firstChangeSinceBackupAt: clock.now() }).catch(ignoreError);
  }

  recordFirstChange();
  const subscriptions = [recordStore.index, preferences].map((observable) =>
    observable.subscribe(recordFirstChange),
  );
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}

/** Records an export, which counts as a backup only after `confirmExport`. */
export async function recordExport(
  { settings, preferences }: SettingsStore,
  exportedDataVersion: string | null,
  now: number,
) {
  await settings.update({ lastExportAt: toTimestamp(now) });
  await preferences.update({ exportedDataVersion, isExportUnconfirmed: true });
}

/** Records the user's answer to whether the last export was saved somewhere safe. */
export function confirmExport({ preferences }: SettingsStore, isSavedSafely: boolean) {
  const { exportedDataVersion } = preferences.getSnapshot();
  return preferences.update({
    isExportUnconfirmed: false,
    ...(isSavedSafely && {
      backedUpDataVersion: exportedDataVersion,
      firstChangeSinceBackupAt: null,
    }),
  });
}
