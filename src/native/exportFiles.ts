import { randomUUID } from 'expo-crypto';
import { Directory, File, type FileHandle, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { BackupFileWriter } from '../device/deviceServices';
import { runCleanup } from './runCleanup';

// An Android recipient can read the file after the share sheet has closed.
const ANDROID_RETENTION_MS = 60 * 60 * 1000;

function getExportsDirectory(): Directory {
  return new Directory(Paths.cache, 'exports');
}

/** Every failure deletes the file before it throws, so that no partial export remains. */
export function createExport(fileName: string): BackupFileWriter {
  // One directory per export, because two exports in the same minute have the same `fileName`.
  const directory = new Directory(getExportsDirectory(), randomUUID());
  const file = new File(directory, fileName);
  const encoder = new TextEncoder();
  let handle: FileHandle;
  let writtenByteCount = 0;

  try {
    file.create({ intermediates: true });
    handle = file.open(FileMode.WriteOnly);
  } catch (error) {
    runCleanup(() => directory.delete());
    throw error;
  }

  function discard(): void {
    runCleanup(() => handle.close());
    runCleanup(() => directory.delete());
  }

  function append(text: string): number {
    try {
      const bytes = encoder.encode(text);
      handle.writeBytes(bytes);
      writtenByteCount += bytes.length;
      return bytes.length;
    } catch (error) {
      discard();
      throw error;
    }
  }

  async function share(dialogTitle: string): Promise<void> {
    try {
      handle.close();
      // Writes to a deleted file succeed, and Android opens the share sheet for a missing file.
      if (file.size !== writtenByteCount) {
        throw new Error(`Export file size is ${file.size}, expected ${writtenByteCount} bytes`);
      }
      await shareAsync(file.uri, { dialogTitle, mimeType: 'application/json' });
    } catch (error) {
      discard();
      throw error;
    }
    if (Platform.OS === 'ios') {
      discard();
    }
  }

  return { append, share, discard };
}

export function deleteAllExports(): void {
  runCleanup(() => getExportsDirectory().delete());
}

export function deleteExpiredExports(): void {
  runCleanup(() => {
    for (const directory of getExportsDirectory().list()) {
      runCleanup(() => {
        // The age is negative after the clock was set back.
        const age = Date.now() - (directory.info().modificationTime ?? 0);
        if (Math.abs(age) >= ANDROID_RETENTION_MS) {
          directory.delete();
        }
      });
    }
  });
}
