import type { ImportMode } from '../../src/backup/importPlan';
import { routes } from '../../src/ui/routes';
import type { AppDriver, AppOptions } from '../support/appDriver';
import { noRecords, patients } from '../support/clinic';
import {
  suspendDuringProgress,
  launchUnlocked,
  tapImportMode,
  tapInDialog,
} from '../support/steps';
import { createBackupFile, divergentBackupFile } from './backupFiles';
import type { ScreenState, ScreenStates } from './screenState';

async function openFile(app: AppDriver, file = divergentBackupFile, options?: AppOptions) {
  await app.launch(routes.backup, options);
  await app.chooseFile(app.strings.backup.import, file);
}

async function requestImport(app: AppDriver, mode: ImportMode) {
  await openFile(app);
  await tapImportMode(app, mode);
  await app.tap(app.strings.import.modes[mode]);
}

function confirmMerge(app: AppDriver) {
  const { confirmTitles, modes } = app.strings.import;
  return tapInDialog(app, confirmTitles.merge, modes.merge);
}

function createRejectionState(
  file: Buffer,
  getCause: (strings: AppDriver['strings']['import']) => string,
  options?: AppOptions,
): ScreenState {
  return async (app) => {
    await openFile(app, file, options);
    return app.getText(getCause(app.strings.import));
  };
}

export const importStates: ScreenStates = {
  async 'import-no-file'(app) {
    await app.launch(routes.import);
    return app.getHeading(app.strings.import.noFileTitle);
  },
  async 'import-chooser-failed-toast'(app) {
    await app.launch(routes.backup, { simulation: { fileFault: 'chooserError' } });
    await app.tap(app.strings.backup.import);
    return app.getToast(app.strings.import.couldNotOpen);
  },
  async 'import-checking'(app) {
    await openFile(app, divergentBackupFile, { simulation: { fileFault: 'readPending' } });
    return app.getControl(app.strings.import.checking, 'progressbar');
  },
  async 'import-comparing'(app) {
    await app.launch(routes.backup, { records: {} });
    return suspendDuringProgress(app, app.strings.import.comparing, () =>
      app.chooseFile(app.strings.backup.import, divergentBackupFile),
    );
  },
  async 'import-preview'(app) {
    await openFile(app);
    return app.getText(app.strings.import.duplicates(1));
  },
  async 'import-preview-empty-app'(app) {
    await openFile(app, createBackupFile(), { records: noRecords });
    await tapImportMode(app, 'merge');
    return app.getControl(app.strings.import.modes.merge);
  },
  async 'import-preview-no-changes'(app) {
    await openFile(app, createBackupFile());
    return app.getText(app.strings.import.noChanges);
  },
  async 'import-preview-replace'(app) {
    await openFile(app);
    await tapImportMode(app, 'replace');
    return app.getControl(app.strings.import.showAffectedPatients).last();
  },
  async 'import-who-changes-sheet'(app) {
    await openFile(app);
    await app.getControl(app.strings.import.showAffectedPatients).last().click();
    return app.getDialog(app.strings.import.affectedPatientsTitle);
  },
  async 'import-merge-dialog'(app) {
    await requestImport(app, 'merge');
    return app.getDialog(app.strings.import.confirmTitles.merge);
  },
  async 'import-replace-dialog'(app) {
    await requestImport(app, 'replace');
    return app.getDialog(app.strings.import.confirmTitles.replace);
  },
  async 'import-progress'(app) {
    await requestImport(app, 'merge');
    return suspendDuringProgress(app, app.strings.import.importing, () => confirmMerge(app));
  },
  async 'import-could-not-save'(app) {
    await requestImport(app, 'merge');
    await app.preview.setRejectsWrites(true);
    await confirmMerge(app);
    return app.getToast(app.strings.common.couldNotSave);
  },
  async 'import-done-lock-offer'(app) {
    await requestImport(app, 'merge');
    await confirmMerge(app);
    await app.getToast(app.strings.import.imported).waitFor();
    return app.getText(app.strings.lock.offerTitle);
  },
  async 'import-unfinished-notice'(app) {
    await launchUnlocked(app);
    await app.tap(app.strings.settings.title);
    await app.tap(app.strings.backup.title);
    await app.chooseFile(app.strings.backup.import, divergentBackupFile);
    await app.getHeading(app.strings.import.title).waitFor();
    await app.preview.goToBackground();
    return app.getText(app.strings.import.unfinished);
  },

  'import-rejected-empty': createRejectionState(Buffer.from(''), ({ causes }) => causes.empty),
  'import-rejected-not-utf8': createRejectionState(
    Buffer.from([0xff, 0xd8, 0xff]),
    ({ causes }) => causes.notUtf8,
  ),
  'import-rejected-not-json': createRejectionState(
    createBackupFile().subarray(0, 40),
    ({ causes }) => causes.notJson,
  ),
  'import-rejected-not-backup': createRejectionState(
    createBackupFile({ format: undefined }),
    ({ causes }) => causes.notBackup,
  ),
  'import-rejected-newer-version': createRejectionState(
    createBackupFile({ schemaVersion: 2 }),
    ({ causes }) => causes.newerVersion,
  ),
  'import-rejected-header': createRejectionState(
    createBackupFile({ exportedAt: undefined }),
    ({ invalidField }) => invalidField('exportedAt'),
  ),
  'import-rejected-record': createRejectionState(
    createBackupFile({ patients: [{ ...patients.overdue, nextFollowUp: '2027-02-30' }] }),
    ({ invalidRecord, recordNames }) => invalidRecord(recordNames.patient(1), 'nextFollowUp'),
  ),
  'import-rejected-unreadable': createRejectionState(
    createBackupFile(),
    ({ causes }) => causes.unreadable,
    { simulation: { fileFault: 'readError' } },
  ),
  'import-rejected-too-large': createRejectionState(
    createBackupFile(),
    ({ tooLarge }) => tooLarge(200),
    { simulation: { fileFault: 'oversized' } },
  ),
};
