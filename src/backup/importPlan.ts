import type { Patient } from '../records/patient';
import type { RecordSet } from '../records/recordSet';
import { getChangedFields, keepNewestById } from '../records/versioning';
import type { VisitNote } from '../records/visitNote';

export type ImportMode = 'merge' | 'replace';

interface RecordChanges<Item> {
  added: Item[];
  updated: Item[];
  removed: Item[];
  /** Records of the file that lose to a different version on the device. */
  skipped: Item[];
}

export type ChangeType = keyof RecordChanges<unknown>;
export type ChangeCounts = Record<ChangeType, number>;

export interface AffectedPatient {
  patient: Patient;
  /** `notesChanged` is a patient whose own record stays the same. */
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
    affectedPatients: listAffectedPatients(patients, notes, imported.patients),
  };
}

export function hasChanges({ patients, notes }: ImportSummary): boolean {
  return [patients, notes].some(({ added, updated, removed }) => added + updated + removed > 0);
}

function excludeOrphans(notes: readonly VisitNote[], patients: readonly Patient[]): VisitNote[] {
  const patientIds = new Set(patients.map((patient) => patient.id));
  return notes.filter((note) => patientIds.has(note.patientId));
}

function compareRecords<Item extends { id: string }>(
  current: readonly Item[],
  backup: readonly Item[],
  imported: readonly Item[],
): RecordChanges<Item> {
  const currentIds = new Set(current.map((record) => record.id));
  const importedById = new Map<string, Item>();
  for (const record of imported) importedById.set(record.id, record);

  function isSuperseded(record: Item) {
    const importedRecord = importedById.get(record.id) ?? record;
    return (
      importedRecord !== record && Object.keys(getChangedFields(record, importedRecord)).length > 0
    );
  }

  return {
    added: imported.filter((record) => !currentIds.has(record.id)),
    updated: current.filter(isSuperseded),
    removed: current.filter((record) => !importedById.has(record.id)),
    skipped: backup.filter(isSuperseded),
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
  importedPatients: readonly Patient[],
): AffectedPatient[] {
  const changedNotes = [...notes.added, ...notes.updated, ...notes.removed];
  const idsWithChangedNotes = new Set(changedNotes.map((note) => note.patientId));
  const patientsByChangeType = [
    ['removed', patients.removed],
    ['updated', patients.updated],
    ['added', patients.added],
    ['notesChanged', importedPatients.filter(({ id }) => idsWithChangedNotes.has(id))],
    ['skipped', patients.skipped],
  ] as const;

  const affectedById = new Map<string, AffectedPatient>();
  for (const [changeType, changedPatients] of patientsByChangeType) {
    for (const patient of changedPatients) {
      if (!affectedById.has(patient.id)) affectedById.set(patient.id, { patient, changeType });
    }
  }
  return [...affectedById.values()];
}
