import { z } from 'zod';

import { type CalendarDate, getYear } from '../dates/calendarDate';
import { getAge } from '../records/age';
import { toAsciiDigits } from '../records/foldText';
import {
  isBirthYearAllowed,
  type Patient,
  type PatientFields,
  patientSchema,
} from '../records/patient';

const baseFormSchema = patientSchema
  .pick({
    name: true,
    fileNumber: true,
    sex: true,
    diagnosis: true,
    clinicalSummary: true,
    managementPlan: true,
    status: true,
    nextFollowUp: true,
  })
  .extend({ ageMode: z.enum(['age', 'birthYear']), ageText: z.string() });

export type PatientFormValues = z.infer<typeof baseFormSchema>;
export type AgeInput = Pick<PatientFormValues, 'ageMode' | 'ageText'>;
type AgeFields = Pick<Patient, 'birthYear' | 'ageYears'>;

/** An unchanged `savedAge` stays valid, even when it has since advanced past the limit. */
export function createPatientFormSchema(today: CalendarDate, savedAge: AgeInput) {
  return baseFormSchema.refine(
    (values) =>
      (values.ageMode === savedAge.ageMode && values.ageText === savedAge.ageText) ||
      parseAge(values, today) !== null,
    // Without `when`, an error in another field would hide this one until the next Save.
    { path: ['ageText'], when: () => true },
  );
}

/** Returns the record fields for what was typed, or null when it is not a valid age or year. */
export function parseAge({ ageMode, ageText }: AgeInput, today: CalendarDate): AgeFields | null {
  const digits = toAsciiDigits(ageText.trim());
  if (digits === '') return { birthYear: null, ageYears: null };
  if (!/^\d+$/.test(digits)) return null;

  const typedNumber = Number(digits);
  const fields =
    ageMode === 'age'
      ? { birthYear: getYear(today) - typedNumber, ageYears: typedNumber }
      : { birthYear: typedNumber, ageYears: null };
  const isValid = patientSchema.pick({ birthYear: true, ageYears: true }).safeParse(fields).success;
  return isValid && isBirthYearAllowed(fields.birthYear, today) ? fields : null;
}

/** Converts a number that is valid in both modes. Other text stays, so switching back loses nothing. */
export function switchAgeMode(input: AgeInput, today: CalendarDate): AgeInput {
  const ageMode = input.ageMode === 'age' ? 'birthYear' : 'age';
  const birthYear = parseAge(input, today)?.birthYear;
  if (birthYear) {
    const ageText = String(ageMode === 'age' ? getYear(today) - birthYear : birthYear);
    if (parseAge({ ageMode, ageText }, today)) return { ageMode, ageText };
  }
  return { ageMode, ageText: input.ageText };
}

export function getNewPatientFormValues(name: string): PatientFormValues {
  return {
    name,
    fileNumber: '',
    ageMode: 'age',
    ageText: '',
    sex: null,
    diagnosis: '',
    clinicalSummary: '',
    managementPlan: '',
    status: 'active',
    nextFollowUp: null,
  };
}

export function getPatientFormValues(patient: Patient, today: CalendarDate): PatientFormValues {
  const {
    name,
    fileNumber,
    sex,
    diagnosis,
    clinicalSummary,
    managementPlan,
    status,
    nextFollowUp,
  } = patient;
  const ageInput: AgeInput =
    patient.ageYears === null && patient.birthYear !== null
      ? { ageMode: 'birthYear', ageText: String(patient.birthYear) }
      : { ageMode: 'age', ageText: String(getAge(patient, getYear(today))?.years ?? '') };

  return {
    name,
    fileNumber,
    ...ageInput,
    sex,
    diagnosis,
    clinicalSummary,
    managementPlan,
    status,
    nextFollowUp,
  };
}

export function toPatientFields(values: PatientFormValues, today: CalendarDate): PatientFields {
  const { birthYear = null, ageYears = null } = parseAge(values, today) ?? {};
  return {
    name: values.name.trim(),
    fileNumber: values.fileNumber.trim(),
    birthYear,
    ageYears,
    sex: values.sex,
    diagnosis: values.diagnosis.trim(),
    clinicalSummary: values.clinicalSummary,
    managementPlan: values.managementPlan,
    status: values.status,
    nextFollowUp: values.nextFollowUp,
  };
}

/** Returns only the fields that were edited, so an untouched one is never trimmed or derived again. */
export function toPatientChanges(
  values: PatientFormValues,
  editedValues: Partial<PatientFormValues>,
  today: CalendarDate,
): Partial<PatientFields> {
  const { birthYear, ageYears, ...otherFields } = toPatientFields(values, today);
  const editedFields = Object.entries(otherFields).filter(([field]) => field in editedValues);
  const isAgeEdited = 'ageMode' in editedValues || 'ageText' in editedValues;
  return { ...Object.fromEntries(editedFields), ...(isAgeEdited && { birthYear, ageYears }) };
}
