import { File, Paths } from 'expo-file-system';

import type { StorageMarker } from '../device/deviceServices';

// iOS copies the document directory to iCloud, so the file stays empty.
function getMarkerFile(): File {
  return new File(Paths.document, 'storage-marker');
}

export const storageMarker: StorageMarker = {
  async exists() {
    return getMarkerFile().exists;
  },

  async create() {
    const markerFile = getMarkerFile();
    if (!markerFile.exists) {
      // Not File.create(), which ignores a failure on iOS.
      markerFile.write('');
    }
  },
};
