import { writeBackup } from '../../src/backup/writeBackup';
import type { Stores } from '../../src/shell/openStores';
import { createExportFile, EXPORTED_AT } from './backupFiles';

/** Returns the backup file of everything in `stores`. */
export async function exportBytes({ recordStore }: Stores) {
  const file = createExportFile();
  await recordStore.readAll((source) => writeBackup(source, EXPORTED_AT, file));
  return file.getBytes();
}
