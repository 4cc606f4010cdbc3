import type { CalendarDate } from '../dates/calendarDate';
import { findFirstIndex } from '../utilities/findFirstIndex';
import { createStatusClassifier, type FollowUpStatus } from './followUp';
import type { PatientEntry } from './patientEntry';

/** The five chips, and the active patients without a date. */
export type PatientFilter = 'all' | 'active' | 'upcoming' | 'overdue' | 'completed' | 'noDate';

export type FilteredEntries = Record<PatientFilter, readonly PatientEntry[]>;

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
