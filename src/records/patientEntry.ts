import type { CalendarDate } from '../dates/calendarDate';
import { foldText } from './foldText';
import type { Patient } from './patient';
import { getLastVisitDate, type VisitNote } from './visitNote';

/** A patient as stored, with what the list needs to know about their notes. */
export interface StoredPatient {
  patient: Patient;
  lastVisitDate: CalendarDate | null;
  noteCount: number;
}

/** A patient in memory. Immutable: any change makes a new entry. */
export interface PatientEntry extends StoredPatient {
  foldedName: string;
  /** The folded name, file number and diagnosis. */
  searchKey: string;
  /** Starts with the follow-up date. String order is list order. */
  sortKey: string;
}

// Sorts after every date, and before every character of a name, respectively.
const NO_DATE = '~';
const SEPARATOR = '\u0001';

export function createEntry({ patient, lastVisitDate, noteCount }: StoredPatient): PatientEntry {
  const foldedName = foldText(patient.name).trim();
  return {
    patient,
    lastVisitDate,
    noteCount,
    foldedName,
    searchKey: [foldedName, foldText(patient.fileNumber), foldText(patient.diagnosis)].join(' '),
    sortKey: [patient.nextFollowUp ?? NO_DATE, foldedName, patient.fileNumber, patient.id].join(
      SEPARATOR,
    ),
  };
}

export function toStoredPatient({
  patient,
  lastVisitDate,
  noteCount,
}: StoredPatient): StoredPatient {
  return { patient, lastVisitDate, noteCount };
}

export function summarizeNotes(notes: readonly VisitNote[]): Omit<StoredPatient, 'patient'> {
  return { lastVisitDate: getLastVisitDate(notes), noteCount: notes.length };
}

export function sortEntries(entries: PatientEntry[]): PatientEntry[] {
  return entries.sort((entry, otherEntry) => (entry.sortKey < otherEntry.sortKey ? -1 : 1));
}

/** Returns the index of the first of `sortedEntries` whose sort key is not below `sortKey`. */
export function findSortIndex(sortedEntries: readonly PatientEntry[], sortKey: string): number {
  let lowIndex = 0;
  let highIndex = sortedEntries.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if ((sortedEntries[middleIndex]?.sortKey ?? '') < sortKey) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  return lowIndex;
}

/** Returns those of `sortedEntries` whose follow-up date is `date`, completed patients included. */
export function getEntriesOnDate(
  sortedEntries: readonly PatientEntry[],
  date: CalendarDate,
): PatientEntry[] {
  return sortedEntries.slice(
    findSortIndex(sortedEntries, date),
    findSortIndex(sortedEntries, date + NO_DATE),
  );
}
