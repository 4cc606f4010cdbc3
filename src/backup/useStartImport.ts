import { router } from 'expo-router';

import { useDeviceServices } from '../device/DeviceServicesContext';
import { useToday } from '../device/TodayContext';
import { useStrings } from '../i18n/I18nContext';
import { useExclusiveTask } from '../state/useExclusiveTask';
import { routes } from '../ui/routes';
import { showToast } from '../ui/toast';
import { useImportSession } from './ImportSessionContext';

/** Returns a function that opens the file chooser, then the import screen. Cancelling is silent. */
export function useStartImport() {
  const strings = useStrings().import;
  const { backupFiles } = useDeviceServices();
  const today = useToday();
  const importSession = useImportSession();
  const { runTask } = useExclusiveTask();

  async function startImport() {
    const file = await backupFiles.pickFile().catch(() => {
      showToast({ title: strings.couldNotOpen, detail: strings.dataUnchanged, tone: 'danger' });
      return null;
    });
    if (!file) return;

    importSession.readFile(file, today);
    // When the app locked behind the chooser, this is ignored and the list offers the import.
    router.navigate(routes.import);
  }

  return () => runTask(startImport);
}
