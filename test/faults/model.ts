import type { Draft } from '../../src/drafts/draft';
import type { Patient, PatientFields } from '../../src/records/patient';
import type { RecordSet } from '../../src/records/recordSet';
import type { VisitNote, VisitNoteFields } from '../../src/records/visitNote';

/** The data layer as plain arrays. It shares only types with the code under test. */
export interface Model {
  patients: Patient[];
  notes: VisitNote[];
  drafts: Draft[];
  storedDrafts: Draft[];
}

export interface UndoRecord {
  before: Patient;
  after: Patient;
  missedNote?: VisitNote;
}

export const EMPTY_MODEL: Model = { patients: [], notes: [], drafts: [], storedDrafts: [] };

type StoredRecord = Patient | VisitNote;

export const findById = <Item extends StoredRecord>(items: readonly Item[], id: string) =>
  items.find((item) => item.id === id);

const putById = <Item extends StoredRecord>(items: Item[], item: Item) => [
  ...items.filter(({ id }) => id !== item.id),
  item,
];

function createStamps(now: number) {
  const timestamp = new Date(now).toISOString();
  return { createdAt: timestamp, updatedAt: timestamp };
}

function editRecord<Item extends StoredRecord>(record: Item, fields: object, now: number): Item {
  if (Object.entries(fields).every(([field, value]) => record[field] === value)) return record;
  const instant = now > Date.parse(record.updatedAt) ? now : Date.parse(record.updatedAt) + 1;
  return { ...record, ...fields, updatedAt: new Date(instant).toISOString() };
}

export function putPatient(model: Model, id: string, fields: Partial<PatientFields>, now: number) {
  const oldPatient = findById(model.patients, id);
  let patient = oldPatient
    ? editRecord(oldPatient, fields, now)
    : ({ id, ...fields, ...createStamps(now) } as Patient);
  if (patient.status !== oldPatient?.status) {
    patient = { ...patient, completedAt: patient.status === 'active' ? null : patient.updatedAt };
  }
  return { ...model, patients: putById(model.patients, patient) };
}

export function putNote(model: Model, fields: VisitNoteFields, now: number): Model {
  const oldNote = findById(model.notes, fields.id);
  const note = oldNote ? editRecord(oldNote, fields, now) : { ...fields, ...createStamps(now) };
  return { ...model, notes: putById(model.notes, note) };
}

export function removeDrafts(model: Model, isRemoved: (draft: Draft) => boolean): Model {
  return {
    ...model,
    drafts: model.drafts.filter((draft) => !isRemoved(draft)),
    storedDrafts: model.storedDrafts.filter((draft) => !isRemoved(draft)),
  };
}

export function removeRecordDraft(model: Model, id: string): Model {
  return removeDrafts(model, ({ recordId }) => recordId === id);
}

export function deletePatient(model: Model, patientId: string): Model {
  return {
    ...removeDrafts(model, (draft) => draft.patientId === patientId),
    patients: model.patients.filter(({ id }) => id !== patientId),
    notes: model.notes.filter((note) => note.patientId !== patientId),
  };
}

export function deleteNote(model: Model, noteId: string): Model {
  const notes = model.notes.filter(({ id }) => id !== noteId);
  return { ...removeRecordDraft(model, noteId), notes };
}

export function moveDay(model: Model, sourceDate: string, targetDate: string, now: number): Model {
  const patients = model.patients.map((patient) =>
    patient.status === 'active' && patient.nextFollowUp === sourceDate
      ? editRecord(patient, { nextFollowUp: targetDate }, now)
      : patient,
  );
  return { ...model, patients };
}

export function getUndoRecords(oldModel: Model, newModel: Model): UndoRecord[] {
  return oldModel.patients
    .map((before) => ({ before, after: findById(newModel.patients, before.id) }))
    .filter(({ before, after }) => before !== after);
}

export function undoChange(model: Model, { before, after, missedNote }: UndoRecord, now: number) {
  const patient = findById(model.patients, after.id);
  if (!patient) return model;

  const fields: Partial<Patient> = {};
  if (patient.nextFollowUp === after.nextFollowUp) fields.nextFollowUp = before.nextFollowUp;
  if (patient.status === after.status && patient.completedAt === after.completedAt) {
    fields.status = before.status;
    fields.completedAt = before.completedAt;
  }
  const revertedPatient = editRecord(patient, fields, now);
  if (revertedPatient === patient) return model;

  const notes = model.notes.filter(
    ({ id, updatedAt }) => id !== missedNote?.id || updatedAt !== missedNote.updatedAt,
  );
  return { ...model, patients: putById(model.patients, revertedPatient), notes };
}

function mergeRecords<Item extends StoredRecord>(items: Item[], importedItems: readonly Item[]) {
  return importedItems.reduce((merged, item) => {
    const oldItem = findById(merged, item.id);
    const isNewer = !oldItem || Date.parse(item.updatedAt) > Date.parse(oldItem.updatedAt);
    return isNewer ? putById(merged, item) : merged;
  }, items);
}

export function mergeBackup(model: Model, backup: RecordSet): Model {
  const patients = mergeRecords(model.patients, backup.patients);
  const notes = backup.notes.filter((note) => findById(patients, note.patientId));
  return { ...model, patients, notes: mergeRecords(model.notes, notes) };
}

/** Returns the model that a new launch sees. */
export function launchModel(model: Model): Model {
  return removeDrafts(
    { ...model, drafts: model.storedDrafts },
    ({ kind, isNewRecord, patientId }) =>
      kind === 'patient' && isNewRecord && findById(model.patients, patientId) !== undefined,
  );
}

/** Returns the list rows. Generated names are lowercase ASCII words, and have no file number. */
export function getListRows({ patients, notes }: Model) {
  const getSortKey = ({ nextFollowUp, name, id }: Patient) =>
    `${nextFollowUp ?? 'z'} ${name} ${id}`;

  return [...patients]
    .sort((patient, otherPatient) => (getSortKey(patient) < getSortKey(otherPatient) ? -1 : 1))
    .map((patient) => {
      const ownNotes = notes.filter(({ patientId }) => patientId === patient.id);
      const visits = ownNotes.filter(({ text }) => !text.startsWith('Did not attend.'));
      const visitDates = visits.map(({ visitDate }) => visitDate).sort();
      return { patient, lastVisitDate: visitDates.at(-1) ?? null, noteCount: ownNotes.length };
    });
}
