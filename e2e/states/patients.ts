import { routes } from '../../src/ui/routes';
import { notes, patients } from '../support/clinic';
import { openPatient } from '../support/steps';
import type { ScreenStates } from './screenState';

export const patientStates: ScreenStates = {
  async 'patient-overdue'(app) {
    await openPatient(app);
    await app.getText(notes.latest.text).waitFor();
    return app.getHeading(patients.overdue.name);
  },
  async 'patient-visit-notes'(app) {
    await openPatient(app);
    return app.getControl(app.formatDate(notes.first.visitDate, 'weekday'));
  },
  async 'patient-notes-loading'(app) {
    await app.launch();
    await app.preview.suspendStorage();
    await app.tap(patients.overdue.name);
    return app.getControl(app.strings.common.loading, 'progressbar');
  },
  async 'patient-without-details'(app) {
    await openPatient(app, patients.dueTodayWithoutDetails);
    return app.getText(app.strings.detail.noNotes);
  },
  async 'patient-upcoming'(app) {
    await openPatient(app, patients.upcoming);
    return app.getText(app.strings.detail.dueIn({ count: 7, unit: 'day' }));
  },
  async 'patient-without-date'(app) {
    await openPatient(app, patients.noDate);
    return app.getText(app.strings.followUp.noDate);
  },
  async 'patient-seen-not-rebooked'(app) {
    await openPatient(app, patients.seenNotRebooked);
    await app.getText(notes.notRebooked.text).waitFor();
    const visitDate = app.formatDate(notes.notRebooked.visitDate, 'short');
    return app.getText(app.strings.followUp.seenWithoutRebooking(visitDate));
  },
  async 'patient-completed'(app) {
    await openPatient(app, patients.completed);
    await app.getText(notes.discharge.text).waitFor();
    return app.getControl(app.strings.detail.reopen);
  },
  async 'patient-missing'(app) {
    await app.launch(routes.patient('deleted'));
    return app.getHeading(app.strings.patient.missingTitle);
  },
};
