import { getNotePartitionName } from '../src/records/partitions';
import type { Patient } from '../src/records/patient';
import { createPatient, generateId } from './factories';

/** Returns a patient whose record and notes are stored in the same partitions as `patient`'s. */
export function createPatientInSamePartitions(patient: Patient, overrides: Partial<Patient> = {}) {
  let id = generateId();
  while (getNotePartitionName(id) !== getNotePartitionName(patient.id)) id = generateId();
  return createPatient({ ...overrides, id });
}
