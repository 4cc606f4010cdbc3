import { patients } from '../support/clinic';
import { launchUnlocked, openNewNote, writeNote } from '../support/steps';
import type { ScreenStates } from './screenState';

// The lock closes an editor, and the automatic prompt then opens the list with its notice.
export const draftStates: ScreenStates = {
  async 'draft-discard-dialog'(app) {
    await openNewNote(app);
    await writeNote(app);
    await app.tap(app.strings.common.cancel);
    return app.getDialog(app.strings.drafts.discardTitle);
  },
  async 'draft-note-notice'(app) {
    await launchUnlocked(app);
    await app.tap(patients.overdue.name);
    await app.tap(app.strings.detail.addNote);
    await writeNote(app);
    await app.preview.goToBackground();
    return app.getText(app.strings.drafts.unfinishedNote(patients.overdue.name));
  },
  async 'draft-new-patient-notice'(app) {
    await launchUnlocked(app);
    await app.tap(app.strings.list.addPatient);
    await app.fill(app.strings.patientForm.name, 'Margot Delacroix');
    await app.preview.goToBackground();
    return app.getText(app.strings.drafts.unfinishedPatient('Margot Delacroix'));
  },
  async 'draft-patient-changes-notice'(app) {
    await launchUnlocked(app);
    await app.tap(patients.overdue.name);
    await app.tap(app.strings.common.edit);
    await app.fill(app.strings.patient.fields.diagnosis, 'Type 1 diabetes');
    await app.preview.goToBackground();
    return app.getText(app.strings.drafts.unfinishedEdit(patients.overdue.name));
  },
};
