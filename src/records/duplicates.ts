import { foldText } from './foldText';
import type { Patient } from './patient';
import type { PatientEntry } from './patientEntry';
import { searchEntries, splitWords } from './search';

/** Compares trimmed and without case. A blank file number has no duplicate. */
export function findSameFileNumber(
  entries: readonly PatientEntry[],
  fileNumber: string,
  excludedPatientId: string,
): Patient | undefined {
  const normalize = (text: string) => text.trim().toLowerCase();
  const expectedFileNumber = normalize(fileNumber);
  if (expectedFileNumber === '') return undefined;

  return entries.find(
    ({ patient }) =>
      normalize(patient.fileNumber) === expectedFileNumber && patient.id !== excludedPatientId,
  )?.patient;
}

/** Ignores what search ignores, and the order of the words. */
export function findSameName(
  entries: readonly PatientEntry[],
  name: string,
  excludedPatientId: string,
): Patient | undefined {
  const sortWords = (foldedName: string) => splitWords(foldedName).sort().join(' ');
  const expectedWords = sortWords(foldText(name));
  if (expectedWords === '') return undefined;

  return searchEntries(entries, name).find(
    ({ patient, foldedName }) =>
      sortWords(foldedName) === expectedWords && patient.id !== excludedPatientId,
  )?.patient;
}
