import type { Patient } from '../records/patient';
import type { RecordSet } from '../records/recordSet';
import { isNewer } from '../records/versioning';
import type { VisitNote } from '../records/visitNote';

export type ImportMode = 'merge' | 'replace';

interface RecordChanges<Item> {
  added: Item[];
  /** The device's version of each record that the file's version replaces. */
  updated: Item[];
  removed: Item[];
  /** Records of the file that lose to a different version on the device. */
  skipped: Item[];
}

export type ChangeType = keyof RecordChanges<unknown>;
export type ChangeCounts = Record<ChangeType, number>;

export interface AffectedPatient {
  patient: Patient;
  /**
   * `notesChanged` is a patient whose own record stays the same. `skipped` is a patient for whom
   * nothing changes, although the file holds a different version of their record or of a note.
   */
  changeType: ChangeType | 'notesChanged';
}

export interface ImportSummary {
  patients: ChangeCounts;
  notes: ChangeCounts;
  /** Notes of the file that are skipped because their patient does not exist. */
  orphanNoteCount: number;
  /** Removals first. */
  affectedPatients: AffectedPatient[];
}

export interface ImportPlan {
  /** The records that the import leaves on the device. */
  records: RecordSet;
  summary: ImportSummary;
}

/** The part of an `ImportPlan` for one type of record. */
interface RecordPlan<Item> extends RecordChanges<Item> {
  records: readonly Item[];
  /** The file's version of each record in `updated`. */
  replacements: Item[];
}

export function planImport(mode: ImportMode, current: RecordSet, backup: RecordSet): ImportPlan {
  const planRecords = mode === 'merge' ? planMerge : planReplace;
  const patients = planRecords(current.patients, backup.patients);
  const backupNotes = excludeOrphans(backup.notes, patients.records);
  const notes = planRecords(current.notes, backupNotes);

  return {
    records: { patients: patients.records, notes: notes.records },
    summary: {
      patients: countChanges(patients),
      notes: countChanges(notes),
      orphanNoteCount: backup.notes.length - backupNotes.length,
      affectedPatients: listAffectedPatients(patients, notes),
    },
  };
}

export function hasChanges({ patients, notes }: ImportSummary): boolean {
  return [patients, notes].some(({ added, updated, removed }) => added + updated + removed > 0);
}

function excludeOrphans(notes: readonly VisitNote[], patients: readonly Patient[]): VisitNote[] {
  const patientIds = new Set(patients.map((patient) => patient.id));
  return notes.filter((note) => patientIds.has(note.patientId));
}

/** The newer version of each record wins, and the device wins a tie. */
function planMerge<Item extends Patient | VisitNote>(
  current: readonly Item[],
  backup: readonly Item[],
): RecordPlan<Item> {
  const plan = createEmptyPlan<Item>();
  const mergedById = mapById(current);

  for (const record of backup) {
    const currentRecord = mergedById.get(record.id);
    if (!currentRecord) {
      plan.added.push(record);
    } else if (isNewer(record, currentRecord)) {
      plan.updated.push(currentRecord);
      plan.replacements.push(record);
      mergedById.set(record.id, record);
    } else if (!haveSameContent(record, currentRecord)) {
      plan.skipped.push(record);
    }
  }
  return { ...plan, records: [...mergedById.values(), ...plan.added] };
}

function planReplace<Item extends Patient | VisitNote>(
  current: readonly Item[],
  backup: readonly Item[],
): RecordPlan<Item> {
  const plan = createEmptyPlan<Item>();
  const removedById = mapById(current);

  for (const record of backup) {
    const currentRecord = removedById.get(record.id);
    removedById.delete(record.id);
    if (!currentRecord) {
      plan.added.push(record);
    } else if (!haveSameContent(record, currentRecord)) {
      plan.updated.push(currentRecord);
      plan.replacements.push(record);
    }
  }
  return { ...plan, records: backup, removed: [...removedById.values()] };
}

function createEmptyPlan<Item>(): RecordPlan<Item> {
  return { records: [], added: [], updated: [], replacements: [], removed: [], skipped: [] };
}

function mapById<Item extends Patient | VisitNote>(records: readonly Item[]): Map<string, Item> {
  const recordsById = new Map<string, Item>();
  for (const record of records) recordsById.set(record.id, record);
  return recordsById;
}

/** Ignores how a timestamp is written. Parses timestamps only when the plain comparison fails. */
function haveSameContent(record: Patient | VisitNote, otherRecord: Patient | VisitNote): boolean {
  return (
    haveSameFields(record, otherRecord) ||
    haveSameFields(parseTimestamps(record), parseTimestamps(otherRecord))
  );
}

function haveSameFields<Values extends object>(values: Values, otherValues: Values): boolean {
  for (const field in values) {
    if (values[field] !== otherValues[field]) return false;
  }
  return true;
}

function parseTimestamps(record: Patient | VisitNote) {
  const completedAt = 'completedAt' in record ? record.completedAt : null;
  return {
    ...record,
    completedAt: completedAt === null ? null : Date.parse(completedAt),
    createdAt: Date.parse(record.createdAt),
    updatedAt: Date.parse(record.updatedAt),
  };
}

function countChanges({ added, updated, removed, skipped }: RecordChanges<unknown>): ChangeCounts {
  return {
    added: added.length,
    updated: updated.length,
    removed: removed.length,
    skipped: skipped.length,
  };
}

function listAffectedPatients(
  patients: RecordPlan<Patient>,
  notes: RecordPlan<VisitNote>,
): AffectedPatient[] {
  function getPatientsOfNotes(patientNotes: readonly VisitNote[]) {
    const patientIds = new Set(patientNotes.map((note) => note.patientId));
    return patients.records.filter(({ id }) => patientIds.has(id));
  }

  // The two versions of an updated note can belong to different patients.
  const changedNotes = [...notes.added, ...notes.updated, ...notes.replacements, ...notes.removed];
  const patientsByChangeType = [
    ['removed', patients.removed],
    ['updated', patients.updated],
    ['added', patients.added],
    ['notesChanged', getPatientsOfNotes(changedNotes)],
    ['skipped', [...patients.skipped, ...getPatientsOfNotes(notes.skipped)]],
  ] as const;

  const affectedById = new Map<string, AffectedPatient>();
  for (const [changeType, changedPatients] of patientsByChangeType) {
    for (const patient of changedPatients) {
      if (!affectedById.has(patient.id)) affectedById.set(patient.id, { patient, changeType });
    }
  }
  return [...affectedById.values()];
}
