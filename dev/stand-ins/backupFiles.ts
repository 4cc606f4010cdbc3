import type { BackupFiles, BackupFileWriter, PickedFile } from '../../src/device/deviceServices';

function createExport(fileName: string): BackupFileWriter {
  const encoder = new TextEncoder();
  let parts: BlobPart[] = [];

  return {
    append(text) {
      const bytes = encoder.encode(text);
      parts.push(bytes);
      return bytes.length;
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
    byteCount: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    discard() {},
  };
}

/** A browser makes no temporary copy of a download or a chosen file, so nothing is deleted. */
export const backupFiles: BackupFiles = { createExport, pickFile, deleteTemporaryFiles() {} };
