import { type CalendarDate, createCalendarDate } from './calendarDate';

export interface LocalTime {
  date: CalendarDate;
  hour: number;
  minute: number;
}

/**
 * Converts `instant` (epoch milliseconds) to wall-clock time in `timeZone`, by default the device's.
 *
 * Hermes caches the zone that `Date` uses until the process restarts, while a new
 * `Intl.DateTimeFormat` reads the current one. The formatter is therefore never reused.
 */
export function getLocalTime(instant: number, timeZone?: string): LocalTime {
  const text = new Intl.DateTimeFormat('en-US', {
    timeZone,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    hour: '2-digit',
    minute: '2-digit',
    hour12: false,
  }).format(instant);
  const [month = 0, day = 0, year = 0, hour = 0, minute = 0] = (text.match(/\d+/g) ?? []).map(
    Number,
  );

  // With `hour12: false`, some engines write the hour after midnight as 24.
  return { date: createCalendarDate(year, month, day), hour: hour % 24, minute };
}
