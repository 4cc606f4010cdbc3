import { generateRecords } from '../../dev/sample-data/generateRecords';
import { routes } from '../../src/ui/routes';
import { createNote, createPatient } from '../../test/factories';
import { noRecords } from '../support/clinic';
import { openFollowUpSheet, openNewNote, openPatient } from '../support/steps';
import { createBackupFile } from './backupFiles';
import type { ScreenStates } from './screenState';

function createText(sentence: string, length: number): string {
  return `${''.padEnd(length - 1, sentence)}.`;
}

const longText = createText('Blood pressure and renal function reviewed, dose unchanged. ', 5000);

const longPatient = createPatient({
  name: createText('Maria-Magdalena Wolfeschlegelsteinhausenbergerdorff de la Santísima ', 120),
  fileNumber: '2027CARDIOLOGYOUTPATIENT0000000000012345',
  ageYears: 130,
  birthYear: 1897,
  sex: 'Other',
  diagnosis: createText('Heart failure with reduced ejection fraction and kidney disease, ', 200),
  clinicalSummary: longText,
  managementPlan: longText,
  nextFollowUp: '2026-09-30',
});

const arabicPatient = createPatient({
  name: 'عبد الرحمن بن محمد الهاشمي',
  fileNumber: 'F-0318',
  ageYears: 52,
  birthYear: 1975,
  sex: 'M',
  diagnosis: 'داء السكري من النوع الثاني',
  clinicalSummary: 'تم التشخيص عام 2019. لا يوجد اعتلال في الشبكية، ووظائف الكلى طبيعية.',
  nextFollowUp: '2027-01-12',
});

const longNote = createNote({ patientId: longPatient.id, visitDate: '2026-09-30', text: longText });

const longRecords = { records: { patients: [longPatient, arabicPatient], notes: [longNote] } };

/** Enough for five digits under both All and Active. */
const largeClinic = { patientCount: 13_500, notesPerPatient: 0 };

export const longestContentStates: ScreenStates = {
  async 'longest-list'(app) {
    await app.launch(routes.list, longRecords);
    return app.getControl(longPatient.name);
  },
  async 'longest-patient'(app) {
    await openPatient(app, longPatient, longRecords);
    return app.getHeading(longPatient.name);
  },
  async 'longest-patient-notes'(app) {
    await openPatient(app, longPatient, longRecords);
    return app.getControl(app.formatDate(longNote.visitDate, 'weekday'));
  },
  async 'longest-patient-form'(app) {
    await app.launch(routes.editPatient(longPatient.id), longRecords);
    return app.getField(app.strings.patientForm.name);
  },
  async 'longest-delete-dialog'(app) {
    await app.launch(routes.editPatient(longPatient.id), longRecords);
    await app.tap(app.strings.patientForm.deletePatient);
    return app.getDialog(app.strings.patientForm.deleteTitle);
  },
  async 'longest-follow-up-sheet'(app) {
    await openFollowUpSheet(app, longPatient, longRecords);
    return app.getDialog(app.strings.followUp.setNext);
  },
  async 'longest-toast'(app) {
    await openPatient(app, longPatient, longRecords);
    await app.tap(app.strings.detail.markCompleted);
    return app.getToast(app.strings.followUp.markedCompleted);
  },
  async 'longest-note-reader'(app) {
    await app.launch(routes.note(longPatient.id, longNote.id), longRecords);
    return app.getHeading(app.formatDate(longNote.visitDate, 'medium'));
  },
  async 'longest-note-too-long'(app) {
    await openNewNote(app, longPatient, longRecords);
    await app.fill(app.strings.note.fields.text, `${longText} Review soon.`);
    return app.getText(app.strings.common.tooLong(13));
  },
  async 'longest-search-no-results'(app) {
    await app.launch();
    await app.getControl(app.strings.list.search, 'searchbox').fill(longPatient.name);
    return app.getControl(app.strings.list.addNamed(longPatient.name));
  },
  async 'arabic-patient'(app) {
    await openPatient(app, arabicPatient, longRecords);
    return app.getHeading(arabicPatient.name);
  },
  async 'arabic-follow-up-sheet'(app) {
    await openFollowUpSheet(app, arabicPatient, longRecords);
    return app.getDialog(app.strings.followUp.setNext);
  },
  async 'five-digit-list'(app) {
    await app.launch(routes.list, { records: largeClinic });
    return app.getText(app.strings.common.formatCount(largeClinic.patientCount));
  },
  async 'five-digit-schedule'(app) {
    await app.launch(routes.schedule, { records: largeClinic });
    return app.getControl(app.strings.schedule.moveDay);
  },
  async 'five-digit-import-preview'(app) {
    const records = generateRecords({ ...largeClinic, notesPerPatient: 1, today: '2027-01-12' });
    await app.launch(routes.backup, { records: noRecords });
    await app.chooseFile(app.strings.backup.import, createBackupFile(records));
    return app.getHeading(app.strings.import.title);
  },
};
