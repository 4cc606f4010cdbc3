import type { CalendarDate } from '../dates/calendarDate';
import { foldText } from './foldText';
import { createStatusClassifier } from './followUp';
import type { Patient } from './patient';
import type { PatientEntry } from './patientEntry';

/** The five chips, and the active patients without a date. */
export type PatientFilter = 'all' | 'active' | 'upcoming' | 'overdue' | 'completed' | 'noDate';

export type FilteredEntries = Record<PatientFilter, readonly PatientEntry[]>;

/** Returns the entries that contain every word of `searchText`, in their original order. */
export function searchEntries(
  entries: readonly PatientEntry[],
  searchText: string,
): readonly PatientEntry[] {
  let matches = entries;
  for (const word of splitWords(foldText(searchText))) {
    matches = matches.filter((entry) => entry.searchKey.includes(word));
  }
  return matches;
}

/** Applies every filter in one pass, which gives the chip counts and the rows of each chip. */
export function filterEntries(
  entries: readonly PatientEntry[],
  today: CalendarDate,
): FilteredEntries {
  const getStatus = createStatusClassifier(today);
  const groups: Record<'active' | ReturnType<typeof getStatus>, PatientEntry[]> = {
    active: [],
    completed: [],
    overdue: [],
    upcoming: [],
    later: [],
    noDate: [],
  };

  for (const entry of entries) {
    const status = getStatus(entry.patient);
    groups[status].push(entry);
    if (status !== 'completed') groups.active.push(entry);
  }
  return { all: entries, ...groups };
}

/** Returns how many matches `filter` hides, and the narrowest chip that shows all of them. */
export function getFilteredOutMatches(
  matches: FilteredEntries,
  filter: PatientFilter,
): { filteredOutCount: number; otherFilter: 'all' | 'active' | 'completed' } {
  const filteredOutCount = matches.all.length - matches[filter].length;
  if (filter === 'completed') return { filteredOutCount, otherFilter: 'active' };
  if (matches.completed.length === 0) return { filteredOutCount, otherFilter: 'active' };
  const areAllCompleted = filteredOutCount === matches.completed.length;
  return { filteredOutCount, otherFilter: areAllCompleted ? 'completed' : 'all' };
}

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

function splitWords(text: string): string[] {
  return text.split(/[\s,]+/).filter((word) => word !== '');
}
