import { addDays, type CalendarDate, getWeekdayIndex } from '../../src/dates/calendarDate';
import type { Random } from './random';

export type FollowUpScenario =
  | 'overdue'
  | 'seenNotRebooked'
  | 'dueToday'
  | 'upcoming'
  | 'rebookedAfterMissedVisit'
  | 'later'
  | 'noDate'
  | 'completed';

const SCENARIO_COUNTS: [FollowUpScenario, number][] = [
  ['overdue', 4],
  ['seenNotRebooked', 1],
  ['dueToday', 4],
  ['upcoming', 19],
  ['rebookedAfterMissedVisit', 4],
  ['later', 55],
  ['noDate', 3],
  ['completed', 30],
];

/** One scenario for each patient of the sample clinic. */
export const SCENARIOS = SCENARIO_COUNTS.flatMap(([scenario, count]) =>
  Array.from({ length: count }, () => scenario),
);

// Monday, Tuesday and Thursday.
const CLINIC_WEEKDAY_INDEXES = [1, 2, 4];

/** The clinic days that each kind of date is picked from. */
interface ClinicCalendar {
  today: CalendarDate;
  recentDays: CalendarDate[];
  pastDays: CalendarDate[];
  upcomingDays: CalendarDate[];
  laterDays: CalendarDate[];
}

export function createClinicCalendar(today: CalendarDate): ClinicCalendar {
  function getClinicDays(firstOffset: number, lastOffset: number) {
    return Array.from({ length: lastOffset - firstOffset + 1 }, (_, dayIndex) =>
      addDays(today, firstOffset + dayIndex),
    ).filter((date) => CLINIC_WEEKDAY_INDEXES.includes(getWeekdayIndex(date)));
  }

  return {
    today,
    recentDays: getClinicDays(-24, -1),
    pastDays: getClinicDays(-90, -28),
    upcomingDays: getClinicDays(1, 14),
    // The first weeks appear three times, because a diary is fuller in the near future.
    laterDays: [...getClinicDays(15, 42), ...getClinicDays(15, 63), ...getClinicDays(15, 120)],
  };
}

interface FollowUpDates {
  nextFollowUp: CalendarDate | null;
  /** The date of the newest note. */
  lastNoteDate: CalendarDate;
}

export function pickFollowUpDates(
  scenario: FollowUpScenario,
  calendar: ClinicCalendar,
  { pickItem }: Random,
): FollowUpDates {
  const recentDay = pickItem(calendar.recentDays);
  const pastDay = pickItem(calendar.pastDays);

  switch (scenario) {
    case 'overdue':
      return { nextFollowUp: recentDay, lastNoteDate: pastDay };
    case 'seenNotRebooked':
      return { nextFollowUp: recentDay, lastNoteDate: recentDay };
    case 'dueToday':
      return { nextFollowUp: calendar.today, lastNoteDate: pastDay };
    case 'upcoming':
      return { nextFollowUp: pickItem(calendar.upcomingDays), lastNoteDate: pastDay };
    case 'rebookedAfterMissedVisit':
      return { nextFollowUp: pickItem(calendar.upcomingDays), lastNoteDate: recentDay };
    case 'later':
      return {
        nextFollowUp: pickItem(calendar.laterDays),
        lastNoteDate: pickItem([recentDay, pastDay]),
      };
    case 'noDate':
    case 'completed':
      return { nextFollowUp: null, lastNoteDate: pastDay };
  }
}
