import type { CalendarDate } from '../dates/calendarDate';
import { findSortIndex, getEntriesOnDate, type PatientEntry } from '../records/patientEntry';

/** Rows under one heading: every date before today, each later date, or no date. */
export type DateGroup = 'beforeToday' | 'noDate' | CalendarDate;

export function getDateGroup({ patient }: PatientEntry, today: CalendarDate): DateGroup {
  if (patient.nextFollowUp === null) return 'noDate';
  return patient.nextFollowUp < today ? 'beforeToday' : patient.nextFollowUp;
}

/** Returns the number of rows in the group that starts at `startIndex` of `sortedEntries`. */
export function countGroupRows(
  sortedEntries: readonly PatientEntry[],
  startIndex: number,
  group: DateGroup,
  today: CalendarDate,
): number {
  if (group === 'beforeToday') return findSortIndex(sortedEntries, today);
  if (group === 'noDate') return sortedEntries.length - startIndex;
  return getEntriesOnDate(sortedEntries, group).length;
}
