import { MAX_BACKUP_BYTES } from '../../src/backup/backupFormat';
import type { BackupFiles, BackupFileWriter, PickedFile } from '../../src/device/deviceServices';
import { type FileFault, getSimulation } from './simulation';

function throwOnFault(fault: FileFault): void {
  if (getSimulation().fileFault === fault)
    throw new Error(`File call failed: fileFault is "${fault}"`);
}

function getReportedByteCount(byteCount: number): number {
  return getSimulation().fileFault === 'oversized' ? byteCount + MAX_BACKUP_BYTES : byteCount;
}

function createExport(fileName: string): BackupFileWriter {
  const encoder = new TextEncoder();
  let parts: BlobPart[] = [];

  return {
    append(text) {
      throwOnFault('writeError');
      const bytes = encoder.encode(text);
      parts.push(bytes);
      return getReportedByteCount(bytes.length);
    },
    async share() {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob(parts, { type: 'application/json' }));
      link.download = fileName;
      link.click();
      URL.revokeObjectURL(link.href);
    },
    discard() {
      parts = [];
    },
  };
}

async function pickFile(): Promise<PickedFile | null> {
  throwOnFault('chooserError');
  const input = document.createElement('input');
  input.type = 'file';
  input.hidden = true;
  // A detached input can be garbage-collected while its chooser is open.
  document.body.append(input);
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  input.remove();

  const file = input.files?.[0];
  if (!file) return null;
  return {
    byteCount: getReportedByteCount(file.size),
    async readBytes() {
      throwOnFault('readError');
      if (getSimulation().fileFault === 'readPending') await new Promise(() => {});
      return new Uint8Array(await file.arrayBuffer());
    },
    discard() {},
  };
}

/** A browser makes no temporary copy of a download or a chosen file, so nothing is deleted. */
export const backupFiles: BackupFiles = { createExport, pickFile, deleteTemporaryFiles() {} };
