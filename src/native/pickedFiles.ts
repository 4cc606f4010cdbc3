import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import type { PickedFile } from '../device/deviceServices';
import { yieldToEventLoop } from '../utilities/progress';
import { runCleanup } from './runCleanup';

// File.bytes() holds the whole file twice on Android's Java heap, which a large backup can exceed.
const READ_BATCH_BYTE_COUNT = 4 * 1024 * 1024;

/** Returns the app's private directory, which contains its document and cache directories. */
function getSandboxDirectory(): Directory {
  return Paths.document.parentDirectory;
}

// Compares the directory's name, because iOS spells its path both with and without "/private".
function isInSandbox(file: File): boolean {
  return file.uri.startsWith('file://') && file.uri.includes(`/${getSandboxDirectory().name}/`);
}

async function readInBatches(file: File, byteCount: number): Promise<Uint8Array> {
  const bytes = new Uint8Array(byteCount);
  const handle = file.open(FileMode.ReadOnly);
  try {
    let offset = 0;
    while (offset < byteCount) {
      const batch = handle.readBytes(READ_BATCH_BYTE_COUNT);
      if (batch.length === 0) {
        throw new Error(`Picked file ended at offset ${offset}, expected ${byteCount} bytes`);
      }
      bytes.set(batch, offset);
      offset += batch.length;
      // Each read is synchronous, so yield to rendering and input.
      await yieldToEventLoop();
    }
    return bytes;
  } finally {
    handle.close();
  }
}

function createPickedFile(file: File): PickedFile {
  if (!file.exists) {
    throw new Error('The document picker returned a URI that is not a readable file');
  }
  // The size that the picker reports can be missing.
  const byteCount = file.size;

  function discard(): void {
    runCleanup(() => {
      if (isInSandbox(file)) {
        file.delete();
      }
    });
  }

  return { byteCount, readBytes: () => readInBatches(file, byteCount).finally(discard), discard };
}

export async function pickFile(): Promise<PickedFile | null> {
  try {
    const result = await getDocumentAsync({
      // Some Android providers report JSON as application/octet-stream.
      type: '*/*',
      // iOS always returns a copy, and this option would make a second one.
      copyToCacheDirectory: Platform.OS === 'android',
    });
    const asset = result.assets?.[0];
    return asset ? createPickedFile(new File(asset.uri)) : null;
  } catch (error) {
    // A copy that failed midway leaves a partial file.
    deletePickerCopies();
    throw error;
  }
}

function getPickerDirectories(): Directory[] {
  if (Platform.OS === 'android') {
    return [new Directory(Paths.cache, 'DocumentPicker')];
  }
  // iOS copies a picked file to tmp/BUNDLE_IDENTIFIER-Inbox.
  return new Directory(getSandboxDirectory(), 'tmp')
    .list()
    .filter((entry) => entry instanceof Directory)
    .filter((directory) => directory.name.endsWith('-Inbox'));
}

export function deletePickerCopies(): void {
  runCleanup(() => getPickerDirectories().forEach((directory) => directory.delete()));
}
