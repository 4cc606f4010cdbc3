import { MILLISECONDS_PER_DAY } from '../../src/dates/calendarDate';
import { routes } from '../../src/ui/routes';
import type { AppDriver } from '../support/appDriver';
import { notes, patients } from '../support/clinic';
import { openNewNote, tapWeekChip, writeNote } from '../support/steps';
import type { ScreenStates } from './screenState';

function openNote(app: AppDriver, note = notes.latest) {
  return app.launch(routes.note(note.patientId, note.id));
}

export const noteStates: ScreenStates = {
  async 'note-reader'(app) {
    await openNote(app);
    return app.getText(notes.latest.text);
  },
  async 'note-reader-missed'(app) {
    await openNote(app, notes.missed);
    return app.getText(notes.missed.text);
  },
  async 'note-delete-dialog'(app) {
    await openNote(app);
    await app.tap(app.strings.note.deleteNote);
    return app.getDialog(app.strings.note.deleteTitle);
  },
  async 'note-deleted-toast'(app) {
    await openNote(app);
    await app.tap(app.strings.note.deleteNote);
    await app.tap(app.strings.common.delete);
    await app.getControl(app.strings.detail.addNote).waitFor();
    return app.getToast(app.strings.note.deleted);
  },
  async 'note-editor-not-rebooked'(app) {
    await openNewNote(app);
    return app.getText(app.strings.note.notRebooked(app.formatDate('2027-01-05', 'weekday')));
  },
  async 'note-editor-interval'(app) {
    await openNewNote(app);
    await writeNote(app);
    await tapWeekChip(app, 6);
    return app.getText(app.strings.followUp.othersDue(1));
  },
  async 'note-editor-existing-note'(app) {
    await app.launch(routes.editNote(notes.latest.patientId, notes.latest.id));
    return app.getField(app.strings.note.fields.text);
  },
  async 'note-editor-context'(app) {
    await openNewNote(app);
    await app.tap(app.strings.note.context);
    return app.getText(notes.latest.text);
  },
  async 'note-editor-date-picker'(app) {
    await openNewNote(app);
    await app.tap(app.strings.note.fields.visitDate);
    return app.getDialog(app.strings.note.fields.visitDate);
  },
  async 'note-editor-returning-patient'(app) {
    await openNewNote(app, patients.completed);
    await tapWeekChip(app, 2);
    return app.getControl(app.strings.followUp.reopenPatient, 'checkbox');
  },
  async 'note-editor-text-required'(app) {
    await openNewNote(app);
    await app.tap(app.strings.common.save);
    return app.getText(app.strings.note.textRequired);
  },
  // The picker offers no later date, so only a clock that was set back leads to this error.
  async 'note-editor-visit-date-too-late'(app) {
    await openNewNote(app);
    await writeNote(app);
    await app.preview.goToBackground(-3 * MILLISECONDS_PER_DAY);
    await app.tap(app.strings.common.save);
    return app.getText(app.strings.note.visitDateTooLate);
  },
  async 'note-editor-could-not-save'(app) {
    await openNewNote(app);
    await app.preview.setRejectsWrites(true);
    await writeNote(app);
    await app.tap(app.strings.common.save);
    await app.getText(app.strings.common.couldNotSave).waitFor();
    return app.getText(app.strings.drafts.notKept);
  },
};
