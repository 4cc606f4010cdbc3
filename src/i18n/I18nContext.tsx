import { type ReactNode, useMemo } from 'react';

import { getYear } from '../dates/calendarDate';
import { createDateFormatter, type DateFormatter } from '../dates/dateFormatter';
import { useDeviceServices } from '../device/DeviceServicesContext';
import { useToday } from '../device/TodayContext';
import { usePreference } from '../settings-store/SettingsStoreContext';
import { createRequiredContext } from '../state/createRequiredContext';
import { en, type Strings } from './en';
import { fr } from './fr';

const [I18nContext, useI18n] = createRequiredContext<{
  strings: Strings;
  dateFormatter: DateFormatter;
}>('I18nContext');

/** Text follows the language preference. Dates always follow the device's locale. */
export function I18nProvider({ children }: { children: ReactNode }) {
  const locale = useDeviceServices().getLocale();
  const currentYear = getYear(useToday());
  const preference = usePreference('language');
  const language = preference === 'system' ? locale.split('-')[0] : preference;

  const value = useMemo(
    () => ({
      strings: language === 'fr' ? fr : en,
      dateFormatter: createDateFormatter(locale, currentYear),
    }),
    [language, locale, currentYear],
  );

  return <I18nContext value={value}>{children}</I18nContext>;
}

export function useStrings(): Strings {
  return useI18n().strings;
}

export function useDateFormatter(): DateFormatter {
  return useI18n().dateFormatter;
}
