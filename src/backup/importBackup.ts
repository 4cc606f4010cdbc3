import { readRecordSet, type RecordSet } from '../records/recordSet';
import type { RecordStore } from '../records/recordStore';
import type { ProgressListener } from '../state/progress';
import {
  getImportedRecords,
  hasChanges,
  type ImportMode,
  type ImportSummary,
  summarizeImport,
} from './importPlan';

const NO_RECORDS: RecordSet = { patients: [], notes: [] };

/** Returns what each mode would change, and changes nothing. */
export async function previewImport(
  recordStore: RecordStore,
  backup: RecordSet,
  onProgress?: ProgressListener,
): Promise<Record<ImportMode, ImportSummary>> {
  const current = await recordStore.readAll((source) => readRecordSet(source, onProgress));

  async function summarizeMode(mode: ImportMode) {
    await onProgress?.(1);
    return summarizeImport(current, backup, getImportedRecords(mode, current, backup));
  }

  return { merge: await summarizeMode('merge'), replace: await summarizeMode('replace') };
}

/** Imports `backup` in one commit. After Replace all, the summary counts every record as added. */
export async function importBackup(
  recordStore: RecordStore,
  backup: RecordSet,
  mode: ImportMode,
  onProgress?: ProgressListener,
): Promise<ImportSummary> {
  if (mode === 'replace') {
    const imported = getImportedRecords(mode, NO_RECORDS, backup);
    await recordStore.replaceAll(imported, onProgress);
    return summarizeImport(NO_RECORDS, backup, imported);
  }

  return recordStore.updateAll((current) => {
    const imported = getImportedRecords(mode, current, backup);
    const summary = summarizeImport(current, backup, imported);
    return { records: hasChanges(summary) ? imported : null, result: summary };
  }, onProgress);
}
