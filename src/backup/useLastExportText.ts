import { getDaysBetween } from '../dates/calendarDate';
import { useDeviceServices } from '../device/DeviceServicesContext';
import { useToday } from '../device/TodayContext';
import { useStrings } from '../i18n/I18nContext';
import { useSetting } from '../settings-store/SettingsStoreContext';

export function useLastExportText(): string {
  const strings = useStrings().backup;
  const { clock } = useDeviceServices();
  const today = useToday();
  const lastExportAt = useSetting('lastExportAt');

  if (lastExportAt === null) return strings.neverExported;
  return strings.lastExport(
    getDaysBetween(clock.toLocalTime(Date.parse(lastExportAt)).date, today),
  );
}
