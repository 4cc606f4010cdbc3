import type { Patient } from '../../src/records/patient';
import type { VisitNote } from '../../src/records/visitNote';
import { createNote, createPatient } from '../factories';
import { launchApp, type StoredData } from './launchApp';
import { openPatient, tap } from './userActions';

interface OtherData extends Pick<StoredData, 'settings' | 'preferences'> {
  notes?: Partial<VisitNote>[];
  otherPatients?: Partial<Patient>[];
}

/** Launches on the list with one patient for each of `overrides`. */
export function launchWithPatients(...overrides: Partial<Patient>[]) {
  return launchApp({ patients: overrides.map((fields) => createPatient(fields)) });
}

/** Launches on the list with the patient Bell, file number F-1. */
export async function launchWithPatient(
  overrides: Partial<Patient> = {},
  { notes: noteOverrides = [], otherPatients = [], ...storedData }: OtherData = {},
) {
  const patient = createPatient({ name: 'Bell', fileNumber: 'F-1', ...overrides });
  const notes = noteOverrides.map((fields) => createNote({ patientId: patient.id, ...fields }));
  const patients = [patient, ...otherPatients.map((fields) => createPatient(fields))];
  return { device: await launchApp({ patients, notes, ...storedData }), patient, notes };
}

type LaunchParameters = Parameters<typeof launchWithPatient>;

export async function openPatientScreen(...parameters: LaunchParameters) {
  const launch = await launchWithPatient(...parameters);
  await openPatient(launch.patient.name);
  return launch;
}

export async function openAddForm(...existingPatients: Partial<Patient>[]) {
  const device = await launchWithPatients(...existingPatients);
  await tap('Add patient');
  return { device };
}

export async function openEditForm(...parameters: LaunchParameters) {
  const launch = await openPatientScreen(...parameters);
  await tap('Edit');
  return launch;
}

export async function openNewNote(...parameters: LaunchParameters) {
  const launch = await openPatientScreen(...parameters);
  await tap('Add visit note');
  return launch;
}

export async function openFollowUpSheet(...parameters: LaunchParameters) {
  const launch = await openPatientScreen(...parameters);
  await tap('Set next follow-up');
  return launch;
}

/** Opens the only note of the patient for reading. */
export async function openNote(
  noteOverrides: Partial<VisitNote> = {},
  patientOverrides: Partial<Patient> = {},
) {
  const notes = [{ visitDate: '2027-01-05', text: 'Saved text', ...noteOverrides }];
  const launch = await openPatientScreen(patientOverrides, { notes });
  await tap(/, Saved text$/);
  return launch;
}
