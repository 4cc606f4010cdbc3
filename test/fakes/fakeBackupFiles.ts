import type { BackupFiles, PickedFile } from '../../src/device/deviceServices';

export class FakeBackupFiles implements BackupFiles {
  /** The exports that exist in the cache directory, by file name. */
  readonly cachedFiles = new Map<string, string>();
  readonly sharedFiles: { fileName: string; text: string }[] = [];
  readonly cleanUpEvents: string[] = [];
  isDiskFull = false;
  /** What the chooser returns. Null cancels it, and a promise keeps it open. */
  fileToPick: PickedFile | null | Promise<PickedFile | null> = null;
  /** Added to the byte count of each append, to simulate a large export. */
  extraByteCount = 0;
  private shareSheetClosed: Promise<void> = Promise.resolve();

  /** Keeps the next chooser open until the returned function is called with its file. */
  deferChooser() {
    let closeChooser;
    this.fileToPick = new Promise((resolve) => (closeChooser = resolve));
    return closeChooser;
  }

  /** Keeps the next share sheet open until the returned function is called. */
  deferShareSheet() {
    let closeShareSheet;
    this.shareSheetClosed = new Promise((resolve) => (closeShareSheet = resolve));
    return closeShareSheet;
  }

  createExport(fileName: string) {
    this.cachedFiles.set(fileName, '');

    return {
      append: (text: string) => {
        if (this.isDiskFull) throw new Error('The disk is full');
        this.cachedFiles.set(fileName, this.cachedFiles.get(fileName) + text);
        return Buffer.byteLength(text) + this.extraByteCount;
      },
      share: async () => {
        this.sharedFiles.push({ fileName, text: this.cachedFiles.get(fileName) ?? '' });
        await this.shareSheetClosed;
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
