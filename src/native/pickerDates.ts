import { type CalendarDate, getDayOfMonth, getYear } from '../dates/calendarDate';
import { getLocalTime } from '../dates/localTime';

/** Returns local noon of `date`. Some daylight saving transitions skip midnight. */
export function toPickerDate(date: CalendarDate): Date {
  const monthIndex = Number(date.slice(5, 7)) - 1;
  return new Date(getYear(date), monthIndex, getDayOfMonth(date), 12);
}

/** Reads `pickerDate` in the device's current time zone, as the native picker does. */
export function fromPickerDate(pickerDate: Date): CalendarDate {
  return getLocalTime(pickerDate.getTime()).date;
}

export function clampDate(date: CalendarDate, maximumDate?: CalendarDate): CalendarDate {
  return maximumDate !== undefined && date > maximumDate ? maximumDate : date;
}
