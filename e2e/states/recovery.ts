import { routes } from '../../src/ui/routes';
import { type AppDriver, SIMULATED_RENDER_ERROR } from '../support/appDriver';
import { patients } from '../support/clinic';
import { launchLocked, unlockApp } from '../support/steps';
import type { ScreenStates } from './screenState';

function launchDamaged(app: AppDriver) {
  return app.launch(routes.list, { damage: 'patients' });
}

/** Makes the next screen that shows a date throw while it renders. */
async function breakDateFormatting({ page }: AppDriver) {
  await page.evaluate((message) => {
    Object.defineProperty(Intl.DateTimeFormat.prototype, 'format', {
      value() {
        throw new Error(message);
      },
    });
  }, SIMULATED_RENDER_ERROR);
}

export const recoveryStates: ScreenStates = {
  // Recovery starts its search after the unlock, so the storage can be changed before it.
  async 'recovery-searching'(app) {
    await launchLocked(app, { damage: 'patients' });
    await app.preview.suspendStorage();
    await unlockApp(app);
    return app.getText(app.strings.recovery.searching);
  },
  async 'recovery-search-failed'(app) {
    await launchLocked(app, { damage: 'patients' });
    await app.preview.setRejectsReads(true);
    await unlockApp(app);
    return app.getText(app.strings.recovery.searchFailed);
  },
  async 'recovery-readable-records'(app) {
    await launchDamaged(app);
    return app.getText(app.strings.recovery.readable);
  },
  async 'recovery-nothing-readable'(app) {
    const records = { patients: [patients.noDate], notes: [] };
    await app.launch(routes.list, { records, damage: 'patients' });
    return app.getControl(app.strings.recovery.continueWithoutRecords);
  },
  async 'recovery-partial-export-toast'(app) {
    await launchDamaged(app);
    await app.tap(app.strings.recovery.exportReadable);
    await app.tap(app.strings.backup.createFile);
    return app.getToast(app.strings.backup.exportedPartial);
  },
  async 'recovery-keep-dialog'(app) {
    await launchDamaged(app);
    await app.tap(app.strings.recovery.keep);
    return app.getDialog(app.strings.recovery.keepTitle);
  },
  async 'recovery-import-dialog'(app) {
    await launchDamaged(app);
    await app.tap(app.strings.recovery.keep);
    await app.tap(app.strings.recovery.keepConfirm);
    return app.getDialog(app.strings.recovery.importTitle);
  },
  async 'recovery-newer-format'(app) {
    await app.launch(routes.list, { damage: 'newerFormat' });
    return app.getText(app.strings.recovery.newerText);
  },
  async 'recovery-rendering-error'(app) {
    await app.launch();
    await breakDateFormatting(app);
    await app.tap(app.strings.schedule.title);
    return app.getHeading(app.strings.recovery.errorTitle);
  },
};
