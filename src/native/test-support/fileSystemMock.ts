/** An in-memory expo-file-system, with each platform's directory layout and failure modes. */
import { Platform } from 'react-native';

const isIos = Platform.OS === 'ios';

const SANDBOX_URI = isIos
  ? 'file:///var/mobile/Containers/Data/Application/4F2A'
  : 'file:///data/user/0/app.revisit.followup';

interface StoredFile {
  bytes: Uint8Array;
  modificationTime: number;
}

export const disk = {
  files: new Map<string, StoredFile>(),
  freeByteCount: Infinity,
  openHandleCount: 0,
  isDeleteFailing: false,

  reset() {
    this.files.clear();
    this.freeByteCount = Infinity;
    this.openHandleCount = 0;
    this.isDeleteFailing = false;
  },
};

abstract class Entry {
  readonly uri: string;

  constructor(...segments: (string | Entry)[]) {
    this.uri = segments
      .map((segment) => (typeof segment === 'string' ? segment : segment.uri))
      .join('/')
      // On iOS, /var is a symbolic link to /private/var.
      .replace('file:///private/var/', 'file:///var/');
  }

  get name(): string {
    return this.uri.slice(this.uri.lastIndexOf('/') + 1);
  }

  get exists(): boolean {
    return this.getFileUris().length > 0;
  }

  info() {
    return { modificationTime: disk.files.get(this.getFileUris()[0] ?? '')?.modificationTime };
  }

  delete(): void {
    if (!this.exists || disk.isDeleteFailing) {
      throw new Error(`Unable to delete ${this.uri}`);
    }
    this.getFileUris().forEach((uri) => disk.files.delete(uri));
  }

  protected getFileUris(): string[] {
    return [...disk.files.keys()].filter((uri) => `${uri}/`.startsWith(`${this.uri}/`));
  }
}

export class File extends Entry {
  get size(): number | null {
    return disk.files.get(this.uri)?.bytes.length ?? null;
  }

  create(): void {
    // iOS ignores a failure to create the file.
    if (!isIos || disk.freeByteCount > 0) {
      this.write('');
    }
  }

  write(content: string | Uint8Array): void {
    if (disk.freeByteCount === 0) {
      throw new Error('No space left on device');
    }
    const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
    disk.files.set(this.uri, { bytes, modificationTime: Date.now() });
  }

  /** As with a file descriptor, the handle keeps working after the file is deleted. */
  open() {
    const storedFile = disk.files.get(this.uri);
    if (!storedFile) {
      throw new Error(`No such file: ${this.uri}`);
    }
    let offset = 0;
    let isOpen = true;
    disk.openHandleCount += 1;

    return {
      readBytes(length: number): Uint8Array {
        const bytes = storedFile.bytes.slice(offset, offset + length);
        offset += bytes.length;
        return bytes;
      },
      writeBytes(bytes: Uint8Array): void {
        const writtenBytes = bytes.slice(0, disk.freeByteCount);
        storedFile.bytes = Uint8Array.from([...storedFile.bytes, ...writtenBytes]);
        disk.freeByteCount -= writtenBytes.length;
        if (writtenBytes.length < bytes.length) {
          throw new Error('No space left on device');
        }
      },
      close(): void {
        if (!isOpen) {
          throw new Error('The file handle is closed');
        }
        isOpen = false;
        disk.openHandleCount -= 1;
      },
    };
  }
}

export class Directory extends Entry {
  get parentDirectory(): Directory {
    return new Directory(this.uri.slice(0, this.uri.lastIndexOf('/')));
  }

  list(): (Directory | File)[] {
    if (!this.exists) {
      throw new Error(`No such directory: ${this.uri}`);
    }
    const childUris = this.getFileUris().map((uri) =>
      uri.split('/', this.uri.split('/').length + 1).join('/'),
    );
    return [...new Set(childUris)].map((uri) =>
      disk.files.has(uri) ? new File(uri) : new Directory(uri),
    );
  }
}

export const Paths = {
  cache: new Directory(SANDBOX_URI, isIos ? 'Library/Caches' : 'cache'),
  document: new Directory(SANDBOX_URI, isIos ? 'Documents' : 'files'),
};

export const FileMode = { ReadOnly: 'r', WriteOnly: 'w' };
