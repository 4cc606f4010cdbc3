export function groupDigits(count: number, separator: string): string {
  return String(count).replace(/\B(?=(\d{3})+$)/g, separator);
}

/** Joins the parts that have text with a middle dot. */
export function joinParts(parts: readonly (string | null | false | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Joins the parts that have text into one sentence for a screen reader. */
export function joinSpokenParts(parts: Parameters<typeof joinParts>[0]): string {
  return parts.filter(Boolean).join(', ');
}

export interface Duration {
  count: number;
  unit: 'day' | 'week' | 'month' | 'year';
}

/** Rounds `dayCount` down to the unit that a person would use for it. */
export function toDuration(dayCount: number): Duration {
  if (dayCount < 14) return { count: dayCount, unit: 'day' };
  if (dayCount < 92) return { count: Math.floor(dayCount / 7), unit: 'week' };
  if (dayCount < 731) return { count: Math.floor(dayCount / 30.4), unit: 'month' };
  return { count: Math.floor(dayCount / 365.25), unit: 'year' };
}

const RIGHT_TO_LEFT_LETTER = /[\u0590-\u08FF]/;

/**
 * Keeps a Hebrew or Arabic name from reversing the order of the text around it. The left-to-right
 * mark sets the direction of a line that starts with the name.
 */
export function isolateDirection(text: string): string {
  return RIGHT_TO_LEFT_LETTER.test(text) ? `\u200E\u2068${text}\u2069` : text;
}

/** How an editor or a confirmation names a patient. */
export function describePatient(patient: { name: string; fileNumber: string }): string {
  return joinParts([isolateDirection(patient.name), patient.fileNumber]);
}
