import type { Patient } from '../../src/records/patient';
import type { RecordSet } from '../../src/records/recordSet';
import { createNote, createPatient } from '../../test/factories';

/** Tuesday 12 January 2027, 10:00 in the tests' time zone. */
export const NOW = Date.parse('2027-01-12T10:00:00Z');

function createClinicPatient(ageYears: number, fields: Partial<Patient>): Patient {
  return createPatient({ ageYears, birthYear: 2027 - ageYears, ...fields });
}

function createVisit({ id }: Patient, visitDate: string, text: string) {
  return createNote({ patientId: id, visitDate, text });
}

export const patients = {
  overdue: createClinicPatient(58, {
    name: 'Amélie Laurent',
    fileNumber: 'F-0142',
    sex: 'F',
    diagnosis: 'Type 2 diabetes',
    clinicalSummary: 'Diagnosed 2019. HbA1c 8.1% in December, up from 7.4%. No retinopathy.',
    managementPlan: 'Repeat HbA1c and renal panel. Review dose.',
    nextFollowUp: '2027-01-05',
  }),
  seenNotRebooked: createClinicPatient(64, {
    name: 'Farid Haddad',
    fileNumber: 'F-0087',
    sex: 'M',
    diagnosis: 'Heart failure',
    nextFollowUp: '2027-01-07',
  }),
  dueToday: createClinicPatient(41, {
    name: 'Mira Okafor',
    fileNumber: 'F-0203',
    sex: 'F',
    diagnosis: 'Hypothyroidism',
    nextFollowUp: '2027-01-12',
  }),
  dueTodayWithoutDetails: createPatient({ name: 'Søren Lund', nextFollowUp: '2027-01-12' }),
  upcoming: createClinicPatient(35, {
    name: 'Grace Whitfield',
    fileNumber: 'F-0231',
    sex: 'F',
    diagnosis: 'Iron deficiency',
    nextFollowUp: '2027-01-19',
  }),
  later: createClinicPatient(67, {
    name: 'Hugo Núñez',
    fileNumber: 'F-0054',
    sex: 'M',
    diagnosis: 'COPD',
    nextFollowUp: '2027-02-23',
  }),
  noDate: createClinicPatient(49, {
    name: 'Wei Chen',
    fileNumber: 'F-0176',
    sex: 'M',
    diagnosis: 'Hypertension',
  }),
  completed: createClinicPatient(29, {
    name: 'Paul Laurent',
    fileNumber: 'F-0061',
    sex: 'M',
    diagnosis: 'Ankle fracture',
    status: 'completed',
    nextFollowUp: '2026-12-15',
  }),
};

export const notes = {
  latest: createVisit(
    patients.overdue,
    '2026-12-08',
    'Tolerating the higher dose. Walking most days. Feet examined, sensation intact.',
  ),
  missed: createVisit(patients.overdue, '2026-11-10', 'Did not attend.'),
  first: createVisit(patients.overdue, '2026-09-15', 'HbA1c 7.4%. Dose increased.'),
  notRebooked: createVisit(patients.seenNotRebooked, '2027-01-07', 'Weight stable. No oedema.'),
  discharge: createVisit(patients.completed, '2026-12-01', 'Full range of movement. Discharged.'),
};

/** One patient in each follow-up state. */
export const clinic: RecordSet = { patients: Object.values(patients), notes: Object.values(notes) };

export const noRecords: RecordSet = { patients: [], notes: [] };
