import type { Strings } from '../i18n/en';
import { joinParts } from '../i18n/formatting';
import { MAX_BACKUP_MEGABYTES } from './backupFormat';
import { type ChangeType, hasChanges, type ImportSummary } from './importPlan';
import type { RejectionCause } from './readBackup';

export function describeRejection(cause: RejectionCause, { import: strings }: Strings): string {
  switch (cause.type) {
    case 'tooLarge':
      return strings.tooLarge(MAX_BACKUP_MEGABYTES);
    case 'invalidHeader':
      return strings.invalidField(cause.field);
    case 'invalidRecord':
      return strings.invalidRecord(
        strings.recordNames[cause.recordType](cause.recordNumber),
        cause.field,
      );
    default:
      return strings.causes[cause.type];
  }
}

export interface PreviewLine {
  text: string;
  isRemoval: boolean;
}

const CHANGE_TYPES: ChangeType[] = ['removed', 'added', 'updated', 'skipped'];

/** Returns one line for each kind of change that an import would make. */
export function describePreview(summary: ImportSummary, strings: Strings): PreviewLine[] {
  const { patients, notes, orphanNoteCount } = summary;
  const lines = CHANGE_TYPES.filter((type) => patients[type] + notes[type] > 0).map((type) => ({
    text: strings.import.changes[type](
      strings.common.formatRecordCounts(patients[type], notes[type]),
    ),
    isRemoval: type === 'removed',
  }));

  if (!hasChanges(summary)) lines.unshift({ text: strings.import.noChanges, isRemoval: false });
  if (orphanNoteCount > 0)
    lines.push({ text: strings.import.orphans(orphanNoteCount), isRemoval: false });
  return lines;
}

/** Returns the counts for the toast after an import. */
export function describeResult(
  { patients, notes, orphanNoteCount }: ImportSummary,
  strings: Strings,
): string {
  function describeCounts(type: 'added' | 'updated' | 'skipped', noteCount: number) {
    if (patients[type] + noteCount === 0) return null;
    return strings.import.results[type](
      strings.common.formatRecordCounts(patients[type], noteCount),
    );
  }

  const text = joinParts([
    describeCounts('added', notes.added),
    describeCounts('updated', notes.updated),
    describeCounts('skipped', notes.skipped + orphanNoteCount),
  ]);
  return text || strings.import.nothingAdded;
}
