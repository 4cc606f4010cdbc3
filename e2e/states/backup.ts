import { routes } from '../../src/ui/routes';
import type { AppDriver, AppOptions } from '../support/appDriver';
import { noRecords } from '../support/clinic';
import { suspendDuringProgress } from '../support/steps';
import type { ScreenStates } from './screenState';

async function openExportWarning(app: AppDriver, options?: AppOptions) {
  await app.launch(routes.backup, options);
  await app.tap(app.strings.backup.export);
}

async function exportBackup(app: AppDriver, options?: AppOptions) {
  await openExportWarning(app, options);
  await app.tap(app.strings.backup.createFile);
}

export const backupStates: ScreenStates = {
  async 'backup-empty'(app) {
    await app.launch(routes.backup, { records: noRecords });
    return app.getText(app.strings.backup.neverExported);
  },
  async 'backup-never-exported'(app) {
    await app.launch(routes.backup);
    return app.getText(app.strings.backup.neverExported);
  },
  async 'backup-changed-since-export'(app) {
    await app.launch(routes.backup, { settings: { lastExportAt: '2027-01-03T18:42:00.000Z' } });
    return app.getText(app.strings.backup.changedSince);
  },
  async 'backup-up-to-date'(app) {
    await exportBackup(app);
    await app.tap(app.strings.backup.savedYes);
    return app.getText(app.strings.backup.upToDate);
  },
  async 'backup-not-confirmed'(app) {
    await exportBackup(app);
    await app.tap(app.strings.backup.savedNo);
    return app.getText(app.strings.backup.notConfirmed);
  },
  async 'export-warning-dialog'(app) {
    await openExportWarning(app);
    return app.getDialog(app.strings.backup.warningTitle);
  },
  async 'export-progress'(app) {
    await openExportWarning(app, { records: {} });
    return suspendDuringProgress(app, app.strings.backup.exporting, () =>
      app.tap(app.strings.backup.createFile),
    );
  },
  async 'export-created'(app) {
    await exportBackup(app);
    await app.getToast(app.strings.backup.exported).waitFor();
    return app.getText(app.strings.backup.savedQuestion);
  },
  async 'export-failed-toast'(app) {
    await exportBackup(app, { simulation: { fileFault: 'writeError' } });
    return app.getToast(app.strings.backup.exportFailed);
  },
  async 'export-too-large-dialog'(app) {
    await exportBackup(app, { simulation: { fileFault: 'oversized' } });
    return app.getDialog(app.strings.backup.tooLargeTitle);
  },
};
