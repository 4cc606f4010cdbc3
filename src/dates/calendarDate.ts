import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);

/** A day without a time or a time zone, as `YYYY-MM-DD`. String order is chronological order. */
export type CalendarDate = string;

export const MILLISECONDS_PER_DAY = 24 * 60 * 60 * 1000;

const CALENDAR_DATE_FORMAT = 'YYYY-MM-DD';

/** Returns midnight UTC of `date`, in epoch milliseconds. */
export function toUtcMidnight(date: CalendarDate): number {
  return Date.parse(`${date}T00:00:00Z`);
}

// All arithmetic is in UTC, where every day has 24 hours.
function toDayjs(date: CalendarDate) {
  return dayjs.utc(toUtcMidnight(date));
}

/** Builds a calendar date from its parts. `month` is 1 for January. */
export function createCalendarDate(year: number, month: number, day: number): CalendarDate {
  const pad = (value: number, length: number) => String(value).padStart(length, '0');
  return `${pad(year, 4)}-${pad(month, 2)}-${pad(day, 2)}`;
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return toDayjs(date).add(dayCount, 'day').format(CALENDAR_DATE_FORMAT);
}

/** Clamps to the last day of a shorter month: 31 August plus 6 months is the end of February. */
export function addMonths(date: CalendarDate, monthCount: number): CalendarDate {
  return toDayjs(date).add(monthCount, 'month').format(CALENDAR_DATE_FORMAT);
}

/** Returns the number of days from `startDate` to `endDate`, negative when `endDate` is earlier. */
export function getDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return (toUtcMidnight(endDate) - toUtcMidnight(startDate)) / MILLISECONDS_PER_DAY;
}

export function getYear(date: CalendarDate): number {
  return Number(date.slice(0, 4));
}

export function getDayOfMonth(date: CalendarDate): number {
  return Number(date.slice(8));
}

/** Returns 0 for Sunday to 6 for Saturday. */
export function getWeekdayIndex(date: CalendarDate): number {
  return toDayjs(date).day();
}

export function getMonthStart(date: CalendarDate): CalendarDate {
  return `${date.slice(0, 8)}01`;
}
