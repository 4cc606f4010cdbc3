export const PATIENTS_TABLE = 'patients';
export const NOTES_TABLE = 'notes';

// The counts and the hash are part of the storage format. Changing one needs a migration.
const PATIENT_PARTITION_COUNT = 128;
const NOTE_PARTITION_COUNT = 256;

/** 32-bit FNV-1a over the UTF-16 units of `text`. */
function hashText(text: string): number {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index++) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  }
  return hash >>> 0;
}

export function getPatientPartitionName(patientId: string): string {
  return `${PATIENTS_TABLE}/${hashText(patientId) % PATIENT_PARTITION_COUNT}`;
}

export function getNotePartitionName(patientId: string): string {
  return `${NOTES_TABLE}/${hashText(patientId) % NOTE_PARTITION_COUNT}`;
}
