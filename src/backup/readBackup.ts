import { z } from 'zod';

import type { CalendarDate } from '../dates/calendarDate';
import type { PickedFile } from '../device/deviceServices';
import { isNotBlank, timestampSchema } from '../records/fields';
import { isBirthYearAllowed, patientSchema } from '../records/patient';
import type { RecordSet } from '../records/recordSet';
import { keepNewestById } from '../records/versioning';
import { isVisitDateAllowed, visitNoteSchema } from '../records/visitNote';
import { type ProgressListener, scaleProgress } from '../utilities/progress';
import { BACKUP_FORMAT, BACKUP_SCHEMA_VERSION, MAX_BACKUP_BYTES } from './backupFormat';

export interface Backup extends RecordSet {
  exportedAt: string;
  /** The number of records dropped because a newer one in the file has the same id. */
  duplicateCount: number;
}

type RecordType = 'patient' | 'note';

export type RejectionCause =
  | {
      type:
        'tooLarge' | 'unreadable' | 'empty' | 'notUtf8' | 'notJson' | 'notBackup' | 'newerVersion';
    }
  | { type: 'invalidHeader'; field: string }
  /** `recordNumber` starts at 1. `field` is null when the record is not an object. */
  | { type: 'invalidRecord'; recordType: RecordType; recordNumber: number; field: string | null };

export class InvalidBackupError extends Error {
  override name = 'InvalidBackupError';

  constructor(readonly rejectionCause: RejectionCause) {
    super(`Backup file rejected: ${JSON.stringify(rejectionCause)}`);
  }
}

const VALIDATION_BATCH_SIZE = 250;

// UTC+14 is the first time zone to reach each date.
const MAX_UTC_OFFSET_MS = 14 * 60 * 60 * 1000;
// For later dates, `toISOString` writes a signed six-digit year, which is not a `CalendarDate`.
const MAX_INSTANT = Date.UTC(9999, 11, 31);

const formatSchema = z.object({ format: z.literal(BACKUP_FORMAT) });
const newerVersionSchema = z.object({ schemaVersion: z.number().gt(BACKUP_SCHEMA_VERSION) });
const unvalidatedArraySchema = z.custom<unknown[]>(Array.isArray);
const headerSchema = z.object({
  schemaVersion: z.int(),
  exportedAt: timestampSchema,
  patients: unvalidatedArraySchema,
  notes: unvalidatedArraySchema,
});

/** Resolves the whole backup, or rejects with an `InvalidBackupError`. Discards `file` once read. */
export async function readBackup(
  file: PickedFile,
  today: CalendarDate,
  onProgress?: ProgressListener,
): Promise<Backup> {
  return validateBackup(parseJson(await readText(file)), today, onProgress);
}

async function readText(file: PickedFile): Promise<string> {
  let bytes;
  try {
    if (file.byteCount > MAX_BACKUP_BYTES) throw new InvalidBackupError({ type: 'tooLarge' });
    bytes = await file.readBytes().catch(() => {
      throw new InvalidBackupError({ type: 'unreadable' });
    });
  } finally {
    file.discard();
  }

  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new InvalidBackupError({ type: 'notUtf8' });
  }
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new InvalidBackupError({ type: isNotBlank(text) ? 'notJson' : 'empty' });
  }
}

function parseHeader(value: unknown) {
  if (!formatSchema.safeParse(value).success) throw new InvalidBackupError({ type: 'notBackup' });
  if (newerVersionSchema.safeParse(value).success) {
    throw new InvalidBackupError({ type: 'newerVersion' });
  }

  const result = headerSchema.safeParse(value);
  if (result.success) return result.data;
  throw new InvalidBackupError({ type: 'invalidHeader', field: getFirstField(result.error) ?? '' });
}

async function validateBackup(
  value: unknown,
  today: CalendarDate,
  onProgress?: ProgressListener,
): Promise<Backup> {
  const header = parseHeader(value);
  const exportDate = getLatestDate(header.exportedAt);

  // A limit holds when it holds for any of these dates, so a wrong clock never blocks a restore.
  const isAllowedOnAnyDate = (updatedAt: string, isAllowed: (date: CalendarDate) => boolean) =>
    isAllowed(today) || isAllowed(exportDate) || isAllowed(getLatestDate(updatedAt));

  const datedPatientSchema = patientSchema.refine(
    ({ birthYear, updatedAt }) =>
      isAllowedOnAnyDate(updatedAt, (date) => isBirthYearAllowed(birthYear, date)),
    { path: ['birthYear'], when: hasNoIssues },
  );
  const datedNoteSchema = visitNoteSchema.refine(
    ({ visitDate, updatedAt }) =>
      isAllowedOnAnyDate(updatedAt, (date) => isVisitDateAllowed(visitDate, date)),
    { path: ['visitDate'], when: hasNoIssues },
  );

  const recordCount = header.patients.length + header.notes.length;
  const patientFraction = header.patients.length / recordCount;
  const patients = keepNewestById(
    await parseRecords(
      'patient',
      header.patients,
      datedPatientSchema,
      scaleProgress(onProgress, 0, patientFraction),
    ),
  );
  const notes = keepNewestById(
    await parseRecords(
      'note',
      header.notes,
      datedNoteSchema,
      scaleProgress(onProgress, patientFraction, 1),
    ),
  );

  const duplicateCount = recordCount - patients.length - notes.length;
  return { exportedAt: header.exportedAt, patients, notes, duplicateCount };
}

async function parseRecords<Item>(
  recordType: RecordType,
  values: unknown[],
  schema: z.ZodType<Item>,
  onProgress: ProgressListener,
): Promise<Item[]> {
  const records = [];
  for (const value of values) {
    const recordNumber: number = records.length + 1;
    const result = schema.safeParse(value);
    if (!result.success) {
      const field = getFirstField(result.error);
      throw new InvalidBackupError({ type: 'invalidRecord', recordType, recordNumber, field });
    }
    records.push(result.data);
    if (recordNumber % VALIDATION_BATCH_SIZE === 0) await onProgress(recordNumber / values.length);
  }
  return records;
}

function hasNoIssues(payload: { issues: unknown[] }): boolean {
  return payload.issues.length === 0;
}

function getFirstField(error: z.ZodError): string | null {
  return error.issues[0]?.path[0]?.toString() ?? null;
}

/** Returns the latest date that `timestamp` falls on in any time zone. */
function getLatestDate(timestamp: string): CalendarDate {
  const instant = Math.min(Date.parse(timestamp) + MAX_UTC_OFFSET_MS, MAX_INSTANT);
  return new Date(instant).toISOString().slice(0, 10);
}
