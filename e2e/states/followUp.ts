import type { AppDriver } from '../support/appDriver';
import { patients } from '../support/clinic';
import { openFollowUpSheet, openPatient, tapWeekTile } from '../support/steps';
import type { ScreenStates } from './screenState';

function tapRecordMissed(app: AppDriver) {
  const label = app.strings.followUp.recordMissed(app.formatDate('2027-01-05', 'weekday'));
  return app.tap(label, 'checkbox');
}

export const followUpStates: ScreenStates = {
  async 'follow-up-sheet'(app) {
    await openFollowUpSheet(app);
    return app.getControl(app.strings.followUp.clearDate);
  },
  async 'follow-up-sheet-returning-patient'(app) {
    await openFollowUpSheet(app, patients.completed);
    return app.getControl(app.strings.followUp.reopenPatient, 'checkbox');
  },
  async 'follow-up-sheet-date-picker'(app) {
    await openFollowUpSheet(app, patients.noDate);
    await app.tap(app.strings.followUp.pickDate);
    return app.getControl(app.strings.common.done);
  },
  async 'follow-up-sheet-could-not-save'(app) {
    await openFollowUpSheet(app);
    await tapRecordMissed(app);
    await app.preview.setRejectsWrites(true);
    await tapWeekTile(app, 1);
    return app.getText(app.strings.common.couldNotSave);
  },
  async 'follow-up-rebooked-toast'(app) {
    await openFollowUpSheet(app);
    await tapRecordMissed(app);
    await tapWeekTile(app, 1);
    return app.getToast(app.strings.followUp.dateSet(app.formatDate('2027-01-19', 'weekday')));
  },
  async 'follow-up-cleared-toast'(app) {
    await openFollowUpSheet(app);
    await app.tap(app.strings.followUp.clearDate);
    return app.getToast(app.strings.followUp.dateCleared);
  },
  async 'follow-up-completed-toast'(app) {
    await openPatient(app);
    await app.tap(app.strings.detail.markCompleted);
    return app.getToast(app.strings.followUp.markedCompleted);
  },
  async 'follow-up-reopened-toast'(app) {
    await openPatient(app, patients.completed);
    await app.tap(app.strings.detail.reopen);
    return app.getToast(app.strings.followUp.reopened);
  },
  async 'follow-up-undone-toast'(app) {
    await openPatient(app);
    await app.tap(app.strings.detail.markCompleted);
    await app.tap(app.strings.followUp.undo);
    return app.getToast(app.strings.followUp.undone);
  },
};
