import type { CalendarDate } from '../dates/calendarDate';
import type { DatePickerProps } from '../device/deviceServices';
import { useDeviceServices } from '../device/DeviceServicesContext';
import { usePresentOverlay } from './OverlayContext';

/** Returns a function that shows the platform's date picker, and resolves undefined on dismissal. */
export function usePickDate() {
  const presentOverlay = usePresentOverlay();
  const { DatePicker } = useDeviceServices();

  return (options: Omit<DatePickerProps, 'onSelect' | 'onDismiss'>) =>
    presentOverlay<CalendarDate>((close) => (
      <DatePicker {...options} onSelect={close} onDismiss={() => close()} />
    ));
}
