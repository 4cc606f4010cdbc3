import type { Patient } from '../src/records/patient';
import type { VisitNote } from '../src/records/visitNote';

const CREATED_AT = '2026-12-01T09:00:00.000Z';

let idCount = 0;

/** Returns a valid UUID that no earlier call in this test file returned. */
export function generateId(): string {
  return `00000000-0000-4000-8000-${String(++idCount).padStart(12, '0')}`;
}

export function createPatient(overrides: Partial<Patient> = {}): Patient {
  return {
    id: generateId(),
    name: 'Amélie Laurent',
    fileNumber: '',
    birthYear: null,
    ageYears: null,
    sex: null,
    diagnosis: '',
    clinicalSummary: '',
    managementPlan: '',
    status: 'active',
    nextFollowUp: null,
    completedAt: overrides.status === 'completed' ? CREATED_AT : null,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    ...overrides,
  };
}

export function createNote(overrides: Partial<VisitNote> & { patientId: string }): VisitNote {
  return {
    id: generateId(),
    visitDate: '2026-12-01',
    text: 'Stable. Continue the current dose.',
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    ...overrides,
  };
}
