import { toTimestamp } from '../dates/timestamp';
import { useDeviceServices } from '../device/DeviceServicesContext';
import { useStrings } from '../i18n/I18nContext';
import { useAppLock } from '../lock/AppLockContext';
import { type RecordSet, type RecordSource, toRecordSource } from '../records/recordSet';
import { useRecordStore } from '../records/RecordStoreContext';
import { useSettingsStore } from '../settings-store/SettingsStoreContext';
import { useExclusiveTask } from '../state/useExclusiveTask';
import { useIsMounted } from '../state/useIsMounted';
import { showToast } from '../ui/toast';
import { useConfirm } from '../ui/useConfirm';
import { useProgressDialog } from '../ui/useProgressDialog';
import { ignoreError } from '../utilities/ignoreError';
import { getBackupFileName, MAX_BACKUP_BYTES, MAX_BACKUP_MEGABYTES } from './backupFormat';
import { recordExport } from './backupReminder';
import { writeBackup } from './writeBackup';

/** Returns the two exports. Each warns, writes the file, opens the share sheet and reports. */
export function useExport() {
  const { backup: strings, common } = useStrings();
  const { backupFiles, clock } = useDeviceServices();
  const recordStore = useRecordStore();
  const settingsStore = useSettingsStore();
  const appLock = useAppLock();
  const confirm = useConfirm();
  const runWithProgress = useProgressDialog();
  const isMounted = useIsMounted();
  const { runTask } = useExclusiveTask();

  function warnTooLarge() {
    return confirm({
      title: strings.tooLargeTitle,
      text: strings.tooLargeText(MAX_BACKUP_MEGABYTES),
      confirmLabel: common.continue,
      cancelLabel: null,
    });
  }

  /** Resolves null when the app locked first, because the share sheet would show above the lock. */
  async function writeAndShare(readRecords: typeof recordStore.readAll, isPartial: boolean) {
    const now = clock.now();
    const file = backupFiles.createExport(getBackupFileName(clock.toLocalTime(now), isPartial));
    try {
      const result = await runWithProgress(strings.exporting, (onProgress) =>
        readRecords(async (source: RecordSource, dataVersion) => ({
          summary: await writeBackup(source, toTimestamp(now), file, onProgress),
          dataVersion,
        })),
      );
      // Before the share sheet, because the app can lock while that is open.
      if (result.summary.byteCount > MAX_BACKUP_BYTES && isMounted()) await warnTooLarge();
      await appLock.waitForForeground();
      if (appLock.state.getSnapshot().isLocked || !isMounted()) {
        file.discard();
        return null;
      }
      await file.share(strings.export);
      return result;
    } catch (error) {
      file.discard();
      throw error;
    }
  }

  async function runExport(readRecords: typeof recordStore.readAll, isPartial: boolean) {
    const isConfirmed = await confirm({
      title: strings.warningTitle,
      text: strings.warningText,
      confirmLabel: strings.createFile,
    });
    if (!isConfirmed) return;

    const result = await writeAndShare(readRecords, isPartial).catch(() => {
      showToast({ title: strings.exportFailed, detail: common.nothingChanged, tone: 'danger' });
      return null;
    });
    if (!result) return;

    // After a failed write the export does not count as a backup, and the reminder stays.
    if (!isPartial)
      await recordExport(settingsStore, result.dataVersion, clock.now()).catch(ignoreError);
    showToast({
      title: isPartial ? strings.exportedPartial : strings.exported,
      detail: common.formatRecordCounts(result.summary.patientCount, result.summary.noteCount),
    });
  }

  return {
    exportAll: () => runTask(() => runExport(recordStore.readAll, false)),
    /** For the readable records of a damaged database. It does not count as a backup. */
    exportPartial: (records: RecordSet) =>
      runTask(() => runExport((task) => task(toRecordSource(records), null), true)),
  };
}
