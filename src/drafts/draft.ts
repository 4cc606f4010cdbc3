import { z } from 'zod';

export const draftSchema = z.object({
  kind: z.enum(['patient', 'note']),
  /** The id that the record has or will have, so saving a draft never makes a second record. */
  recordId: z.string(),
  /** Equals `recordId` in a patient draft. */
  patientId: z.string(),
  isNewRecord: z.boolean(),
  /** Form values: all of them for a new record, and only the edited ones for an existing record. */
  values: z.record(z.string(), z.union([z.string(), z.boolean(), z.null()])),
  /** Epoch milliseconds. */
  editedAt: z.number(),
});

export type Draft = z.infer<typeof draftSchema>;

/** What identifies the editor that a draft belongs to. */
export type DraftTarget = Omit<Draft, 'values' | 'editedAt'>;

export function isNewPatientDraft(draft: Draft): boolean {
  return draft.kind === 'patient' && draft.isNewRecord;
}

export interface RecordLookup {
  hasPatient(patientId: string): boolean;
  hasNote(patientId: string, noteId: string): boolean;
}

/** Returns true when the new record of `draft` was saved, or when its patient is gone. */
export function isObsoleteDraft(draft: Draft, records: RecordLookup): boolean {
  if (isNewPatientDraft(draft)) return records.hasPatient(draft.patientId);
  if (!records.hasPatient(draft.patientId)) return true;
  return draft.isNewRecord && records.hasNote(draft.patientId, draft.recordId);
}
