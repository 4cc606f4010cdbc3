import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { InvalidBackupError, readBackup } from '../../src/backup/readBackup';

export const TODAY = '2027-01-12';
export const EXPORTED_AT = '2027-01-12T10:00:00.000Z';

export const SAMPLE_BYTES = readFileSync(join(__dirname, '../samples/backup-schema-1.json'));

/** Returns the JSON value of a valid backup without records, with `overrides` applied. */
export function createBackupValue(overrides: object = {}) {
  return {
    format: 'followup-backup',
    schemaVersion: 1,
    exportedAt: EXPORTED_AT,
    patients: [],
    notes: [],
    ...overrides,
  };
}

export function createPickedFile(content: string | Uint8Array) {
  const bytes = Buffer.from(content);
  return { byteCount: bytes.length, readBytes: async () => bytes, discard() {} };
}

export function readContent(content: string | Uint8Array, today = TODAY) {
  return readBackup(createPickedFile(content), today);
}

/** Reads the JSON text of `createBackupValue(overrides)`. */
export function readValue(overrides: object, today = TODAY) {
  return readContent(JSON.stringify(createBackupValue(overrides)), today);
}

/** Resolves null when the backup is accepted. Rethrows any error but `InvalidBackupError`. */
export async function getRejectionCause(pendingBackup: Promise<unknown>) {
  try {
    await pendingBackup;
    return null;
  } catch (error) {
    if (error instanceof InvalidBackupError) return error.rejectionCause;
    throw error;
  }
}

/** Returns an in-memory export file. Like a real file, it holds UTF-8. */
export function createExportFile() {
  const chunks: Buffer[] = [];
  return {
    append(text: string) {
      const chunk = Buffer.from(text);
      chunks.push(chunk);
      return chunk.length;
    },
    getBytes: () => Buffer.concat(chunks),
  };
}
