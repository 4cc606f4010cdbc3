import { Platform } from 'react-native';

import type { BackupFiles } from '../device/deviceServices';
import { createExport, deleteAllExports, deleteExpiredExports } from './exportFiles';
import { deletePickerCopies, pickFile } from './pickedFiles';

export const backupFiles: BackupFiles = {
  createExport,
  pickFile,

  deleteTemporaryFiles(event) {
    // Only at launch: on Android, the return from the chooser is itself a foreground event.
    if (event === 'launch') {
      deletePickerCopies();
    }
    // The iOS share sheet stays above the lock screen, and must have no file left to share.
    if (Platform.OS === 'ios' && (event === 'launch' || event === 'lock')) {
      deleteAllExports();
    }
    if (Platform.OS === 'android' && (event === 'launch' || event === 'foreground')) {
      deleteExpiredExports();
    }
  },
};
