import type { CalendarDate } from '../dates/calendarDate';
import { getDueEntries } from './followUp';
import { applyPatientChanges, buildPatient, type PatientFields } from './patient';
import type { RecordEditor } from './recordEditor';
import { type FollowUpChange, getFollowUpChanges, revertFollowUpChange } from './undo';
import { applyChanges } from './versioning';
import { buildNote, type VisitNote, type VisitNoteFields } from './visitNote';

/** A retry finds the patient of the first attempt and updates it, so it makes one record. */
export function addPatient(editor: RecordEditor, id: string, fields: PatientFields, now: number) {
  if (editor.findPatient(id)) updatePatient(editor, id, fields, now);
  else editor.putPatient(buildPatient(id, fields, now));
}

export function updatePatient(
  editor: RecordEditor,
  patientId: string,
  changes: Partial<PatientFields>,
  now: number,
): FollowUpChange[] {
  const before = editor.getPatient(patientId);
  const after = applyPatientChanges(before, changes, now);
  editor.putPatient(after);
  return getFollowUpChanges(before, after);
}

export async function deletePatient(editor: RecordEditor, patientId: string) {
  if (!editor.findPatient(patientId)) return;
  await editor.updateNotes(patientId, () => []);
  editor.removePatient(patientId);
}

/** Updates the note with the id of `fields`, or adds it. */
export function putNote(editor: RecordEditor, fields: VisitNoteFields, now: number) {
  return editor.updateNotes(fields.patientId, (notes) =>
    notes.some((note) => note.id === fields.id)
      ? notes.map((note) => (note.id === fields.id ? applyChanges(note, fields, now) : note))
      : [...notes, buildNote(fields, now)],
  );
}

export function deleteNote(editor: RecordEditor, patientId: string, noteId: string) {
  return editor.updateNotes(patientId, (notes) => notes.filter((note) => note.id !== noteId));
}

export function rescheduleDay(
  editor: RecordEditor,
  sourceDate: CalendarDate,
  targetDate: CalendarDate,
  now: number,
): FollowUpChange[] {
  return getDueEntries(editor.index.entries, sourceDate).flatMap(({ patient }) =>
    updatePatient(editor, patient.id, { nextFollowUp: targetDate }, now),
  );
}

/** Returns false, and keeps the newer state, when the patient was changed again or deleted. */
export async function undoChange(editor: RecordEditor, change: FollowUpChange, now: number) {
  const patient = editor.findPatient(change.after.id);
  if (!patient) return false;

  const revertedPatient = revertFollowUpChange(patient, change, now);
  if (revertedPatient === patient) return false;
  editor.putPatient(revertedPatient);

  const { missedVisitNote } = change;
  if (missedVisitNote) {
    const isUneditedMissedVisitNote = (note: VisitNote) =>
      note.id === missedVisitNote.id && note.updatedAt === missedVisitNote.updatedAt;
    await editor.updateNotes(patient.id, (notes) =>
      notes.filter((note) => !isUneditedMissedVisitNote(note)),
    );
  }
  return true;
}
