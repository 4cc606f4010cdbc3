import { z } from 'zod';

import { type CalendarDate, getYear } from '../dates/calendarDate';
import { toTimestamp } from '../dates/timestamp';
import {
  calendarDateSchema,
  createTextSchema,
  idSchema,
  isNotBlank,
  timestampSchema,
} from './fields';
import { applyChanges } from './versioning';

export const PATIENT_TEXT_LIMITS = {
  name: 120,
  fileNumber: 40,
  diagnosis: 200,
  clinicalSummary: 5000,
  managementPlan: 5000,
};

export const MAX_AGE_YEARS = 130;
export const MIN_BIRTH_YEAR = 1890;

/** The field rules that do not depend on today's date; `isBirthYearAllowed` is the one that does. */
export const patientSchema = z.object({
  id: idSchema,
  name: createTextSchema(PATIENT_TEXT_LIMITS.name).refine(isNotBlank),
  fileNumber: createTextSchema(PATIENT_TEXT_LIMITS.fileNumber),
  birthYear: z.int().min(MIN_BIRTH_YEAR).nullable(),
  ageYears: z.int().min(0).max(MAX_AGE_YEARS).nullable(),
  sex: z.enum(['F', 'M', 'Other']).nullable(),
  diagnosis: createTextSchema(PATIENT_TEXT_LIMITS.diagnosis),
  clinicalSummary: createTextSchema(PATIENT_TEXT_LIMITS.clinicalSummary),
  managementPlan: createTextSchema(PATIENT_TEXT_LIMITS.managementPlan),
  status: z.enum(['active', 'completed']),
  nextFollowUp: calendarDateSchema.nullable(),
  completedAt: timestampSchema.nullable(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export type Patient = z.infer<typeof patientSchema>;

/** The fields that the user sets. The record store stamps the others. */
export type PatientFields = Omit<Patient, 'id' | 'completedAt' | 'createdAt' | 'updatedAt'>;

export function isBirthYearAllowed(birthYear: number | null, today: CalendarDate): boolean {
  return birthYear === null || birthYear <= getYear(today);
}

export function buildPatient(id: string, fields: PatientFields, now: number): Patient {
  const timestamp = toTimestamp(now);
  return {
    id,
    ...fields,
    completedAt: fields.status === 'completed' ? timestamp : null,
    createdAt: timestamp,
    updatedAt: timestamp,
  };
}

/** Returns `patient` itself when `changes` changes nothing. */
export function applyPatientChanges(
  patient: Patient,
  changes: Partial<PatientFields>,
  now: number,
): Patient {
  const changedPatient = applyChanges(patient, changes, now);
  if (changedPatient.status === patient.status) return changedPatient;

  const completedAt = changedPatient.status === 'completed' ? changedPatient.updatedAt : null;
  return { ...changedPatient, completedAt };
}
