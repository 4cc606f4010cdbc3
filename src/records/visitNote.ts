import { z } from 'zod';

import { addDays, type CalendarDate, getDaysBetween } from '../dates/calendarDate';
import { toTimestamp } from '../dates/timestamp';
import {
  calendarDateSchema,
  createTextSchema,
  idSchema,
  isNotBlank,
  timestampSchema,
} from './fields';

export const NOTE_TEXT_LIMIT = 5000;
const MAX_VISIT_DAYS_AHEAD = 1;

/** The field rules that do not depend on today's date; `isVisitDateAllowed` is the one that does. */
export const visitNoteSchema = z.object({
  id: idSchema,
  patientId: z.string(),
  visitDate: calendarDateSchema,
  text: createTextSchema(NOTE_TEXT_LIMIT).refine(isNotBlank),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export type VisitNote = z.infer<typeof visitNoteSchema>;

/** The fields that an editor supplies. The record store stamps the others. */
export type VisitNoteFields = Omit<VisitNote, 'createdAt' | 'updatedAt'>;

export function getMaxVisitDate(today: CalendarDate): CalendarDate {
  return addDays(today, MAX_VISIT_DAYS_AHEAD);
}

export function isVisitDateAllowed(visitDate: CalendarDate, today: CalendarDate): boolean {
  return getDaysBetween(today, visitDate) <= MAX_VISIT_DAYS_AHEAD;
}

/** Stored notes depend on these prefixes: add one for a new language, and never change one. */
export const MISSED_VISIT_PREFIXES = {
  en: 'Did not attend.',
  fr: 'Rendez-vous non honoré.',
};

const missedVisitPrefixes = Object.values(MISSED_VISIT_PREFIXES);

export function isMissedVisitNote(note: Pick<VisitNote, 'text'>): boolean {
  return missedVisitPrefixes.some((prefix) => note.text.startsWith(prefix));
}

export function getLastVisitDate(notes: readonly VisitNote[]): CalendarDate | null {
  let lastVisitDate = null;
  for (const note of notes) {
    if ((lastVisitDate === null || note.visitDate > lastVisitDate) && !isMissedVisitNote(note)) {
      lastVisitDate = note.visitDate;
    }
  }
  return lastVisitDate;
}

export function sortNotesNewestFirst(notes: readonly VisitNote[]): VisitNote[] {
  return [...notes].sort((note, otherNote) => {
    if (note.visitDate !== otherNote.visitDate)
      return note.visitDate < otherNote.visitDate ? 1 : -1;
    return Date.parse(otherNote.createdAt) - Date.parse(note.createdAt);
  });
}

export function buildNote(fields: VisitNoteFields, now: number): VisitNote {
  const { id, patientId, visitDate, text } = fields;
  const timestamp = toTimestamp(now);
  return { id, patientId, visitDate, text, createdAt: timestamp, updatedAt: timestamp };
}
