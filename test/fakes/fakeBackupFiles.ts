import type { BackupFiles, PickedFile } from '../../src/device/deviceServices';

export class FakeBackupFiles implements BackupFiles {
  /** The exports that exist in the cache directory, by file name. */
  readonly cachedFiles = new Map<string, string>();
  readonly sharedFiles: { fileName: string; text: string }[] = [];
  readonly cleanUpEvents: string[] = [];
  isDiskFull = false;
  /** What the chooser returns. Null cancels it, and a promise keeps it open. */
  fileToPick: PickedFile | null | Promise<PickedFile | null> = null;

  createExport(fileName: string) {
    this.cachedFiles.set(fileName, '');

    return {
      append: (text: string) => {
        if (this.isDiskFull) throw new Error('The disk is full');
        this.cachedFiles.set(fileName, this.cachedFiles.get(fileName) + text);
        return Buffer.byteLength(text);
      },
      share: async () => {
        this.sharedFiles.push({ fileName, text: this.cachedFiles.get(fileName) ?? '' });
      },
      discard: () => {
        this.cachedFiles.delete(fileName);
      },
    };
  }

  async pickFile() {
    return this.fileToPick;
  }

  deleteTemporaryFiles(event: string) {
    this.cleanUpEvents.push(event);
  }
}
