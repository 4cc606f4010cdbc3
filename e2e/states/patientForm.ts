import { describePatient } from '../../src/i18n/formatting';
import { routes } from '../../src/ui/routes';
import type { AppDriver } from '../support/appDriver';
import { patients } from '../support/clinic';
import { tapWeekChip } from '../support/steps';
import type { ScreenStates } from './screenState';

async function startNewPatient(app: AppDriver, name = 'Margot Delacroix') {
  await app.launch(routes.newPatient);
  await app.fill(app.strings.patientForm.name, name);
}

function openEditForm(app: AppDriver, patient = patients.overdue) {
  return app.launch(routes.editPatient(patient.id));
}

export const patientFormStates: ScreenStates = {
  async 'patient-form-empty'(app) {
    await app.launch(routes.newPatient);
    return app.getHeading(app.strings.patientForm.addTitle);
  },
  async 'patient-form-edit'(app) {
    await openEditForm(app);
    return app.getHeading(app.strings.patientForm.editTitle);
  },
  async 'patient-form-edit-end'(app) {
    await openEditForm(app);
    return app.getControl(app.strings.patientForm.deletePatient);
  },
  async 'patient-form-name-required'(app) {
    await app.launch(routes.newPatient);
    await app.tap(app.strings.common.save);
    return app.getText(app.strings.patientForm.nameRequired);
  },
  async 'patient-form-name-too-long'(app) {
    await startNewPatient(app, 'Margot Delacroix-Smith '.repeat(6).trim());
    return app.getText(app.strings.common.tooLong(17));
  },
  async 'patient-form-invalid-age'(app) {
    await startNewPatient(app);
    await app.fill(app.strings.patient.fields.ageYears, '131');
    await app.tap(app.strings.common.save);
    return app.getText(app.strings.patientForm.invalidAge(130));
  },
  async 'patient-form-invalid-birth-year'(app) {
    await startNewPatient(app);
    await app.tap(app.strings.patient.fields.birthYear, 'radio');
    await app.fill(app.strings.patient.fields.birthYear, '1889');
    await app.tap(app.strings.common.save);
    return app.getText(app.strings.patientForm.invalidBirthYear(1890, 2027));
  },
  async 'patient-form-duplicate-warnings'(app) {
    const { sameName, sameFileNumber } = app.strings.patientForm;
    await startNewPatient(app, patients.noDate.name);
    await app.fill(app.strings.patient.fields.fileNumber, patients.overdue.fileNumber);
    await app.getText(sameName(describePatient(patients.noDate))).waitFor();
    return app.getText(sameFileNumber(patients.overdue.name));
  },
  async 'patient-form-interval'(app) {
    await startNewPatient(app);
    await tapWeekChip(app, 6);
    return app.getText(app.strings.drafts.kept);
  },
  async 'patient-form-date-cleared'(app) {
    await openEditForm(app);
    await app.tap(app.strings.followUp.clearDate);
    return app.getText(
      app.strings.followUp.clearDateWarning(app.formatDate('2027-01-05', 'weekday')),
    );
  },
  async 'patient-form-returning-patient'(app) {
    await openEditForm(app, patients.completed);
    await tapWeekChip(app, 2);
    return app.getControl(app.strings.followUp.reopenPatient, 'checkbox');
  },
  async 'patient-form-saving'(app) {
    await startNewPatient(app);
    await app.preview.suspendStorage();
    await app.tap(app.strings.common.save);
    return app.getControl(app.strings.common.save).and(app.page.locator('[aria-busy="true"]'));
  },
  async 'patient-form-could-not-save'(app) {
    await app.launch(routes.newPatient);
    await app.preview.setRejectsWrites(true);
    await app.fill(app.strings.patientForm.name, 'Margot Delacroix');
    await app.tap(app.strings.common.save);
    return app.getText(app.strings.common.couldNotSave);
  },
  async 'patient-delete-dialog'(app) {
    await openEditForm(app);
    await app.tap(app.strings.patientForm.deletePatient);
    return app.getDialog(app.strings.patientForm.deleteTitle);
  },
  async 'patient-deleted-toast'(app) {
    await openEditForm(app);
    await app.tap(app.strings.patientForm.deletePatient);
    await app.tap(app.strings.common.delete);
    await app.getControl(app.strings.list.addPatient).waitFor();
    return app.getToast(app.strings.patientForm.deleted);
  },
};
