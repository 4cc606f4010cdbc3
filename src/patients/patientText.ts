import { type CalendarDate, getYear } from '../dates/calendarDate';
import { getAge } from '../records/age';
import type { Patient } from '../records/patient';

export function formatAge(patient: Patient, today: CalendarDate): string | null {
  const age = getAge(patient, getYear(today));
  return age && `${age.isApproximate ? '~' : ''}${age.years}`;
}

// Keeps two Arabic initials from joining into what looks like a word.
const ZERO_WIDTH_NON_JOINER = '\u200C';

/** Returns the first letters of the first and last words of `name`. */
export function getInitials(name: string): string {
  const words = name.split(/[\s,()"“”]+/).filter((word) => word !== '');
  const outerWords = words.filter((_, index) => index === 0 || index === words.length - 1);
  return outerWords
    .map((word) => Array.from(word)[0])
    .join(ZERO_WIDTH_NON_JOINER)
    .toUpperCase();
}
