import { type ReactNode, useEffect, useState } from 'react';

import type { CalendarDate } from '../dates/calendarDate';
import { createRequiredContext } from '../state/createRequiredContext';
import { useDeviceServices } from './DeviceServicesContext';

const MILLISECONDS_PER_MINUTE = 60_000;

const [TodayContext, useToday] = createRequiredContext<CalendarDate>('TodayContext');

export { useToday };

/** Provides the device's local date, recomputed at midnight and on return to the foreground. */
export function TodayProvider({ children }: { children: ReactNode }) {
  const { clock, appLifecycle } = useDeviceServices();
  const [today, setToday] = useState(() => clock.toLocalTime(clock.now()).date);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;

    // Waiting for the next full hour instead of midnight stays right on a 23- or 25-hour day.
    function updateToday() {
      const now = clock.now();
      const { date, minute } = clock.toLocalTime(now);
      setToday(date);
      clearTimeout(timer);
      const timeToNextHour =
        (60 - minute) * MILLISECONDS_PER_MINUTE - (now % MILLISECONDS_PER_MINUTE);
      timer = setTimeout(updateToday, timeToNextHour);
    }

    updateToday();
    const unsubscribe = appLifecycle.subscribe((state) => {
      if (state === 'active') updateToday();
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [clock, appLifecycle]);

  return <TodayContext value={today}>{children}</TodayContext>;
}
