import { addDays, addMonths, type CalendarDate, getWeekdayIndex } from '../dates/calendarDate';

const DAYS_PER_WEEK = 7;

/** Returns the whole weeks that cover the month, so the first and last can reach into others. */
export function getMonthWeeks(
  monthStart: CalendarDate,
  firstWeekdayIndex: number,
): CalendarDate[][] {
  const leadingDayCount =
    (getWeekdayIndex(monthStart) - firstWeekdayIndex + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const nextMonthStart = addMonths(monthStart, 1);

  const weeks = [];
  let weekStart = addDays(monthStart, -leadingDayCount);
  while (weekStart < nextMonthStart) {
    weeks.push(getWeekDates(weekStart));
    weekStart = addDays(weekStart, DAYS_PER_WEEK);
  }
  return weeks;
}

function getWeekDates(weekStart: CalendarDate): CalendarDate[] {
  return Array.from({ length: DAYS_PER_WEEK }, (_, dayIndex) => addDays(weekStart, dayIndex));
}
