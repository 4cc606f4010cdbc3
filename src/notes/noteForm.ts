import { z } from 'zod';

import type { CalendarDate } from '../dates/calendarDate';
import { calendarDateSchema } from '../records/fields';
import { addInterval, findInterval } from '../records/followUp';
import type { FollowUpFields } from '../records/recordStore';
import { isVisitDateAllowed, type VisitNote, visitNoteSchema } from '../records/visitNote';

/** An unchanged `savedVisitDate` stays valid, even when the clock was set back since. */
export function createNoteFormSchema(
  today: CalendarDate,
  savedVisitDate: CalendarDate | undefined,
) {
  return z.object({
    visitDate: visitNoteSchema.shape.visitDate.refine(
      (date) => date === savedVisitDate || isVisitDateAllowed(date, today),
    ),
    text: visitNoteSchema.shape.text,
    /** Null leaves the patient's date unchanged. */
    nextFollowUp: calendarDateSchema.nullable(),
    shouldReopen: z.boolean(),
  });
}

export type NoteFormValues = z.infer<ReturnType<typeof createNoteFormSchema>>;

export function getNoteFormValues(
  note: VisitNote | undefined,
  today: CalendarDate,
): NoteFormValues {
  return {
    visitDate: note?.visitDate ?? today,
    text: note?.text ?? '',
    nextFollowUp: null,
    shouldReopen: false,
  };
}

export function getFollowUpFields({ nextFollowUp, shouldReopen }: NoteFormValues): FollowUpFields {
  if (nextFollowUp === null) return {};
  return shouldReopen ? { nextFollowUp, status: 'active' } : { nextFollowUp };
}

/** A follow-up chosen as an interval moves with the visit date. Any other date stays. */
export function getFollowUpForVisitDate(
  { visitDate, nextFollowUp }: NoteFormValues,
  newVisitDate: CalendarDate,
): CalendarDate | null {
  const interval = findInterval(visitDate, nextFollowUp);
  return interval ? addInterval(newVisitDate, interval) : nextFollowUp;
}
