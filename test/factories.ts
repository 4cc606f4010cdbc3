import type { Draft } from '../src/drafts/draft';
import type { Patient, PatientFields } from '../src/records/patient';
import { createEntry, sortEntries } from '../src/records/patientEntry';
import type { VisitNote, VisitNoteFields } from '../src/records/visitNote';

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

/** Returns one entry for each of `overrides`, in list order. */
export function createEntries(...overrides: Partial<Patient>[]) {
  return sortEntries(
    overrides.map((fields) =>
      createEntry({ patient: createPatient(fields), lastVisitDate: null, noteCount: 0 }),
    ),
  );
}

export function createPatientFields(overrides: Partial<PatientFields> = {}): PatientFields {
  const { id, completedAt, createdAt, updatedAt, ...fields } = createPatient(overrides);
  return fields;
}

export function createNoteFields(
  overrides: Partial<VisitNoteFields> & { patientId: string },
): VisitNoteFields {
  const { createdAt, updatedAt, ...fields } = createNote(overrides);
  return fields;
}

export function createNoteDraft(overrides: Partial<Draft> & { patientId: string }): Draft {
  return {
    kind: 'note',
    recordId: generateId(),
    isNewRecord: true,
    values: { text: 'Unfinished text' },
    editedAt: 0,
    ...overrides,
  };
}

export function createPatientDraft(overrides: Partial<Draft> & { patientId: string }): Draft {
  return createNoteDraft({
    kind: 'patient',
    recordId: overrides.patientId,
    values: { name: 'Unfinished name' },
    ...overrides,
  });
}
