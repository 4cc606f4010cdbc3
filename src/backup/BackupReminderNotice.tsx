import { router } from 'expo-router';
import History from 'lucide-react-native/icons/history';

import { useDeviceServices } from '../device/DeviceServicesContext';
import { useStrings } from '../i18n/I18nContext';
import { usePreference, useSettingsStore } from '../settings-store/SettingsStoreContext';
import { Notice } from '../ui/Notice';
import { routes } from '../ui/routes';
import { useTrySave } from '../ui/useTrySave';
import { isBackupReminderDue } from './backupReminder';

export function useIsBackupReminderDue(): boolean {
  const { clock } = useDeviceServices();
  const firstChangeSinceBackupAt = usePreference('firstChangeSinceBackupAt');
  const backupReminderSnoozedAt = usePreference('backupReminderSnoozedAt');
  return isBackupReminderDue({ firstChangeSinceBackupAt, backupReminderSnoozedAt }, clock.now());
}

export function BackupReminderNotice() {
  const strings = useStrings().backup;
  const { clock } = useDeviceServices();
  const { preferences } = useSettingsStore();
  const trySave = useTrySave();

  const snoozeReminder = () =>
    trySave(() => preferences.update({ backupReminderSnoozedAt: clock.now() }));

  return (
    <Notice
      icon={History}
      tone="warning"
      text={strings.reminder}
      actions={[
        { label: strings.backUpNow, onPress: () => router.navigate(routes.backup) },
        { label: strings.later, onPress: snoozeReminder },
      ]}
    />
  );
}
