import type { CalendarDate } from '../dates/calendarDate';
import { findFirstIndex } from '../utilities/findFirstIndex';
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
  /** Repeats the patient's status, so that a pass over the list reads only the entries. */
  isActive: boolean;
  foldedName: string;
  /** The folded name, file number and diagnosis. */
  searchKey: string;
  /** Starts with the follow-up date. String order is list order. */
  sortKey: string;
}

// Sorts after every date, and before every character of a name, respectively.
const NO_DATE = '~';
const SEPARATOR = '\u0001';
const AFTER_SEPARATOR = '\u0002';

export function createEntry({ patient, lastVisitDate, noteCount }: StoredPatient): PatientEntry {
  const { id, name, fileNumber, diagnosis, status, nextFollowUp } = patient;
  const foldedName = foldText(name).trim();
  return {
    isActive: status === 'active',
    searchKey: `${foldedName} ${foldText(`${fileNumber} ${diagnosis}`)}`,
    sortKey: `${nextFollowUp ?? NO_DATE}${SEPARATOR}${foldedName}${SEPARATOR}${fileNumber}${SEPARATOR}${id}`,
    foldedName,
    patient,
    lastVisitDate,
    noteCount,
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
  return findFirstIndex(sortedEntries, (entry) => entry.sortKey >= sortKey);
}

/** Returns those of `sortedEntries` whose follow-up date is `date`, completed patients included. */
export function getEntriesOnDate(
  sortedEntries: readonly PatientEntry[],
  date: CalendarDate,
): PatientEntry[] {
  return sortedEntries.slice(
    findSortIndex(sortedEntries, date),
    findSortIndex(sortedEntries, date + AFTER_SEPARATOR),
  );
}
