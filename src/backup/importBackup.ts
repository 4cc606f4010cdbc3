import { readRecordSet, type RecordSet } from '../records/recordSet';
import type { RecordStore } from '../records/recordStore';
import type { ProgressListener } from '../utilities/progress';
import { hasChanges, type ImportMode, type ImportSummary, planImport } from './importPlan';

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
    return planImport(mode, current, backup).summary;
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
    const { records, summary } = planImport(mode, NO_RECORDS, backup);
    await recordStore.replaceAll(records, onProgress);
    return summary;
  }

  return recordStore.updateAll((current) => {
    const { records, summary } = planImport(mode, current, backup);
    return { records: hasChanges(summary) ? records : null, result: summary };
  }, onProgress);
}
