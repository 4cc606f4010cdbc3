import { addDays, addMonths, type CalendarDate } from '../dates/calendarDate';
import type { Patient } from './patient';
import { getEntriesOnDate, type PatientEntry, type StoredPatient } from './patientEntry';

const UPCOMING_DAY_COUNT = 14;

/** Every patient has exactly one. The last two show the Active badge. */
export type FollowUpStatus = 'completed' | 'overdue' | 'upcoming' | 'later' | 'noDate';

type FollowUpState = Pick<Patient, 'status' | 'nextFollowUp'>;

/** Returns a function that gives a patient's status on `today`, cheap enough for a whole list. */
export function createStatusClassifier(today: CalendarDate) {
  const lastUpcomingDate = addDays(today, UPCOMING_DAY_COUNT);

  return function getStatus({ status, nextFollowUp }: FollowUpState): FollowUpStatus {
    if (status === 'completed') return 'completed';
    if (nextFollowUp === null) return 'noDate';
    if (nextFollowUp < today) return 'overdue';
    return nextFollowUp <= lastUpcomingDate ? 'upcoming' : 'later';
  };
}

export function getFollowUpStatus(patient: FollowUpState, today: CalendarDate): FollowUpStatus {
  return createStatusClassifier(today)(patient);
}

export interface FollowUpInterval {
  count: number;
  unit: 'week' | 'month';
}

export const FOLLOW_UP_INTERVALS: readonly FollowUpInterval[] = [
  { count: 1, unit: 'week' },
  { count: 2, unit: 'week' },
  { count: 4, unit: 'week' },
  { count: 6, unit: 'week' },
  { count: 3, unit: 'month' },
  { count: 6, unit: 'month' },
  { count: 12, unit: 'month' },
];

export function addInterval(startDate: CalendarDate, { count, unit }: FollowUpInterval) {
  return unit === 'week' ? addDays(startDate, count * 7) : addMonths(startDate, count);
}

/** Returns the interval that leads from `startDate` to `endDate`, if there is one. */
export function findInterval(startDate: CalendarDate, endDate: CalendarDate | null) {
  return FOLLOW_UP_INTERVALS.find((interval) => addInterval(startDate, interval) === endDate);
}

/** Returns the active patients of `sortedEntries` who are due on `date`. */
export function getDueEntries(sortedEntries: readonly PatientEntry[], date: CalendarDate) {
  return getEntriesOnDate(sortedEntries, date).filter((entry) => entry.isActive);
}

export function getDueCount(
  sortedEntries: readonly PatientEntry[],
  date: CalendarDate,
  excludedPatientId?: string,
): number {
  return getDueEntries(sortedEntries, date).filter(
    (entry) => entry.patient.id !== excludedPatientId,
  ).length;
}

export interface FollowUpWarnings {
  /** The last visit, when the follow-up date is on or before it. */
  seenWithoutRebookingOn: CalendarDate | null;
  /** The patient is completed, so every filter ignores their date. */
  isDateIgnored: boolean;
}

export function getFollowUpWarnings(
  { status, nextFollowUp }: FollowUpState,
  lastVisitDate: StoredPatient['lastVisitDate'],
): FollowUpWarnings {
  const isActive = status === 'active';
  const isSeenSinceDue =
    nextFollowUp !== null && lastVisitDate !== null && nextFollowUp <= lastVisitDate;

  return {
    seenWithoutRebookingOn: isActive && isSeenSinceDue ? lastVisitDate : null,
    isDateIgnored: !isActive && nextFollowUp !== null,
  };
}

/** Returns the follow-up date when it can be recorded as missed: today or earlier. */
export function getReachedFollowUpDate(
  patient: FollowUpState,
  today: CalendarDate,
): CalendarDate | null {
  const { status, nextFollowUp } = patient;
  return status === 'active' && nextFollowUp !== null && nextFollowUp <= today
    ? nextFollowUp
    : null;
}
