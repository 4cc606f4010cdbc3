import { useEffect } from 'react';

import { useDeviceServices } from '../device/DeviceServicesContext';

/** Has the screen reader speak `message` whenever it appears or changes. */
export function useAnnouncement(message: string | undefined): void {
  const { announce } = useDeviceServices();

  useEffect(() => {
    if (message) announce(message);
  }, [announce, message]);
}
