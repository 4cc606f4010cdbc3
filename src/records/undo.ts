import type { Patient } from './patient';
import { applyChanges } from './versioning';
import type { VisitNote } from './visitNote';

/** One patient before and after a commit that changed their follow-up date or status. */
export interface FollowUpChange {
  before: Patient;
  after: Patient;
  /** The missed-visit note that the commit added. */
  missedVisitNote?: VisitNote;
}

/** Returns no change when `after` has the follow-up date and status of `before`. */
export function getFollowUpChanges(before: Patient, after: Patient): FollowUpChange[] {
  const isChanged = before.nextFollowUp !== after.nextFollowUp || before.status !== after.status;
  return isChanged ? [{ before, after }] : [];
}

/** Restores each field that `change` set and that still has the value it set. */
export function revertFollowUpChange(
  patient: Patient,
  { before, after }: FollowUpChange,
  now: number,
): Patient {
  const isDateUntouched = patient.nextFollowUp === after.nextFollowUp;
  const isStatusUntouched =
    patient.status === after.status && patient.completedAt === after.completedAt;

  return applyChanges(
    patient,
    {
      ...(isDateUntouched && { nextFollowUp: before.nextFollowUp }),
      ...(isStatusUntouched && { status: before.status, completedAt: before.completedAt }),
    },
    now,
  );
}
