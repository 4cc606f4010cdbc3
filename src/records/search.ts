import type { CalendarDate } from '../dates/calendarDate';
import { findFirstIndex } from './findFirstIndex';
import { foldText } from './foldText';
import { createStatusClassifier, type FollowUpStatus } from './followUp';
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
  return splitWords(foldText(searchText)).reduce(filterByWord, entries);
}

// On Hermes, this loop is faster than `filter` with a callback.
function filterByWord(entries: readonly PatientEntry[], word: string): readonly PatientEntry[] {
  const matches = [];
  for (const entry of entries) {
    if (entry.searchKey.includes(word)) matches.push(entry);
  }
  return matches;
}

/** Applies every filter, which gives the chip counts and the rows of each chip. */
export function filterEntries(
  sortedEntries: readonly PatientEntry[],
  today: CalendarDate,
): FilteredEntries {
  const active = sortedEntries.filter((entry) => entry.isActive);
  const completed = sortedEntries.filter((entry) => !entry.isActive);

  // In list order, the active patients are overdue, then upcoming, then later, then without a date.
  const getStatus = createStatusClassifier(today);
  const findStartIndex = (...statuses: FollowUpStatus[]) =>
    findFirstIndex(active, (entry) => statuses.includes(getStatus(entry.patient)));
  const upcomingIndex = findStartIndex('upcoming', 'later', 'noDate');
  const laterIndex = findStartIndex('later', 'noDate');
  const noDateIndex = findStartIndex('noDate');

  return {
    all: sortedEntries,
    active,
    completed,
    overdue: active.slice(0, upcomingIndex),
    upcoming: active.slice(upcomingIndex, laterIndex),
    noDate: active.slice(noDateIndex),
  };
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
