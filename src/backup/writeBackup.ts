import type { BackupFileWriter } from '../device/deviceServices';
import type { RecordSource } from '../records/recordSet';
import type { ProgressListener } from '../utilities/progress';
import { BACKUP_FORMAT, BACKUP_SCHEMA_VERSION } from './backupFormat';

const PATIENT_BATCH_SIZE = 250;

export interface ExportSummary {
  patientCount: number;
  noteCount: number;
  byteCount: number;
}

/** Writes `source` as a backup file, one batch at a time. */
export async function writeBackup(
  source: RecordSource,
  exportedAt: string,
  file: Pick<BackupFileWriter, 'append'>,
  onProgress?: ProgressListener,
): Promise<ExportSummary> {
  const patientBatchCount = Math.ceil(source.patients.length / PATIENT_BATCH_SIZE);
  const totalBatchCount = patientBatchCount + source.noteBatchCount;
  let writtenBatchCount = 0;
  let byteCount = 0;

  function append(text: string) {
    byteCount += file.append(text);
  }

  async function appendArray(
    key: string,
    batchCount: number,
    readBatch: (batchIndex: number) => Promise<readonly object[]>,
  ) {
    let recordCount = 0;
    append(`,\n"${key}":[`);
    for (let batchIndex = 0; batchIndex < batchCount; batchIndex++) {
      const lines = (await readBatch(batchIndex)).map((record) => `\n${JSON.stringify(record)}`);
      const separator = recordCount > 0 && lines.length > 0 ? ',' : '';
      append(separator + lines.join(','));
      recordCount += lines.length;
      await onProgress?.(++writtenBatchCount / totalBatchCount);
    }
    append('\n]');
    return recordCount;
  }

  append(
    `{"format":"${BACKUP_FORMAT}","schemaVersion":${BACKUP_SCHEMA_VERSION},"exportedAt":"${exportedAt}"`,
  );
  const patientCount = await appendArray('patients', patientBatchCount, async (batchIndex) =>
    source.patients.slice(batchIndex * PATIENT_BATCH_SIZE, (batchIndex + 1) * PATIENT_BATCH_SIZE),
  );
  const noteCount = await appendArray('notes', source.noteBatchCount, source.readNoteBatch);
  append('}\n');

  return { patientCount, noteCount, byteCount };
}
