import { type CalendarDate, getYear, toUtcMidnight } from './calendarDate';
import type { LocalTime } from './localTime';

const DATE_STYLES = {
  /** 5 Jan */
  short: { day: 'numeric', month: 'short' },
  /** Tue 5 Jan */
  weekday: { weekday: 'short', day: 'numeric', month: 'short' },
  /** Tue 5 January */
  medium: { weekday: 'short', day: 'numeric', month: 'long' },
  /** Tuesday 5 January */
  long: { weekday: 'long', day: 'numeric', month: 'long' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

export interface DateFormatter {
  /** Adds the year when it is not the current one. */
  formatDate(date: CalendarDate, style: DateStyle): string;
  formatDateTime(time: LocalTime): string;
  formatMonth(date: CalendarDate): string;
  formatWeekdayInitial(date: CalendarDate): string;
}

/** Formats in UTC, so a calendar date shows as the same day in every time zone. */
export function createDateFormatter(locale: string, currentYear: number): DateFormatter {
  // Hermes on iOS ignores the `calendar` option, and reads the calendar from the locale.
  const gregorianLocale = locale.includes('-u-') ? locale : `${locale}-u-ca-gregory`;
  // Hermes builds a platform object for each `Intl.DateTimeFormat`, so they are reused.
  const formats = new Map<string, Intl.DateTimeFormat>();

  function formatInstant(instant: number, options: Intl.DateTimeFormatOptions) {
    const key = JSON.stringify(options);
    const dateTimeFormat =
      formats.get(key) ??
      new Intl.DateTimeFormat(gregorianLocale, {
        ...options,
        calendar: 'gregory',
        timeZone: 'UTC',
      });
    formats.set(key, dateTimeFormat);
    return dateTimeFormat.format(instant);
  }

  return {
    formatDate: (date, style) =>
      formatInstant(toUtcMidnight(date), {
        ...DATE_STYLES[style],
        ...(getYear(date) !== currentYear && { year: 'numeric' }),
      }),
    formatDateTime: ({ date, hour, minute }) =>
      formatInstant(toUtcMidnight(date) + (hour * 60 + minute) * 60_000, {
        ...DATE_STYLES.weekday,
        year: 'numeric',
        hour: 'numeric',
        minute: '2-digit',
      }),
    formatMonth: (date) => formatInstant(toUtcMidnight(date), { month: 'long', year: 'numeric' }),
    formatWeekdayInitial: (date) => formatInstant(toUtcMidnight(date), { weekday: 'narrow' }),
  };
}
