import type { Patient } from '../records/patient';
import type { RecordSet } from '../records/recordSet';
import { getChangedFields, keepNewestById } from '../records/versioning';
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

/** Returns the records that an import in `mode` leaves on the device. */
export function getImportedRecords(
  mode: ImportMode,
  current: RecordSet,
  backup: RecordSet,
): RecordSet {
  const kept = mode === 'merge' ? current : { patients: [], notes: [] };
  // The device's records come first, so they win a tie.
  const patients = keepNewestById([...kept.patients, ...backup.patients]);
  const notes = keepNewestById([...kept.notes, ...excludeOrphans(backup.notes, patients)]);
  return { patients, notes };
}

export function summarizeImport(
  current: RecordSet,
  backup: RecordSet,
  imported: RecordSet,
): ImportSummary {
  const backupNotes = excludeOrphans(backup.notes, imported.patients);
  const patients = compareRecords(current.patients, backup.patients, imported.patients);
  const notes = compareRecords(current.notes, backupNotes, imported.notes);

  return {
    patients: countChanges(patients),
    notes: countChanges(notes),
    orphanNoteCount: backup.notes.length - backupNotes.length,
    affectedPatients: listAffectedPatients(patients, notes, imported),
  };
}

export function hasChanges({ patients, notes }: ImportSummary): boolean {
  return [patients, notes].some(({ added, updated, removed }) => added + updated + removed > 0);
}

function excludeOrphans(notes: readonly VisitNote[], patients: readonly Patient[]): VisitNote[] {
  const patientIds = new Set(patients.map((patient) => patient.id));
  return notes.filter((note) => patientIds.has(note.patientId));
}

function compareRecords<Item extends Patient | VisitNote>(
  current: readonly Item[],
  backup: readonly Item[],
  imported: readonly Item[],
): RecordChanges<Item> {
  const currentIds = new Set(current.map((record) => record.id));
  const importedById = new Map<string, Item>();
  for (const record of imported) importedById.set(record.id, record);

  function isSuperseded(record: Item) {
    const importedRecord = importedById.get(record.id) ?? record;
    return importedRecord !== record && !haveSameContent(record, importedRecord);
  }

  return {
    added: imported.filter((record) => !currentIds.has(record.id)),
    updated: current.filter(isSuperseded),
    removed: current.filter((record) => !importedById.has(record.id)),
    skipped: backup.filter(isSuperseded),
  };
}

/** Ignores how a timestamp is written. Parses timestamps only when the plain comparison fails. */
function haveSameContent(record: Patient | VisitNote, otherRecord: Patient | VisitNote): boolean {
  return (
    haveSameFields(record, otherRecord) ||
    haveSameFields(parseTimestamps(record), parseTimestamps(otherRecord))
  );
}

function haveSameFields<Values extends object>(values: Values, otherValues: Values): boolean {
  return Object.keys(getChangedFields(values, otherValues)).length === 0;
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
  patients: RecordChanges<Patient>,
  notes: RecordChanges<VisitNote>,
  imported: RecordSet,
): AffectedPatient[] {
  function getPatientsOfNotes(patientNotes: readonly VisitNote[]) {
    const patientIds = new Set(patientNotes.map((note) => note.patientId));
    return imported.patients.filter(({ id }) => patientIds.has(id));
  }

  // The two versions of an updated note can belong to different patients.
  const updatedNoteIds = new Set(notes.updated.map((note) => note.id));
  const newNoteVersions = imported.notes.filter((note) => updatedNoteIds.has(note.id));
  const changedNotes = [...notes.added, ...notes.updated, ...newNoteVersions, ...notes.removed];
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
