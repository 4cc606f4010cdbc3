import { BACKUP_FORMAT, BACKUP_SCHEMA_VERSION } from '../../src/backup/backupFormat';
import { createNote, createPatient, generateId } from '../../test/factories';
import { clinic, notes, patients } from '../support/clinic';

/** Returns a backup of `clinic`, with `overrides` in place of its top-level values. */
export function createBackupFile(overrides: object = {}): Buffer {
  return Buffer.from(
    JSON.stringify({
      format: BACKUP_FORMAT,
      schemaVersion: BACKUP_SCHEMA_VERSION,
      exportedAt: '2027-01-03T18:42:00.000Z',
      ...clinic,
      ...overrides,
    }),
  );
}

const addedPatient = createPatient({ name: 'Margot Delacroix', fileNumber: 'F-0250' });

/** Differs from `clinic` in every way that the preview reports. */
export const divergentBackupFile = createBackupFile({
  patients: [
    addedPatient,
    addedPatient,
    patients.overdue,
    patients.dueToday,
    { ...patients.upcoming, diagnosis: 'Anaemia', updatedAt: '2027-01-02T09:00:00.000Z' },
    { ...patients.later, diagnosis: 'Asthma', updatedAt: '2026-06-01T09:00:00.000Z' },
  ],
  notes: [
    notes.first,
    createNote({ patientId: addedPatient.id }),
    createNote({ patientId: patients.dueToday.id }),
    createNote({ patientId: generateId() }),
  ],
});
