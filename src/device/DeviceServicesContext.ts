import { createRequiredContext } from '../state/createRequiredContext';
import type { DeviceServices } from './deviceServices';

export const [DeviceServicesContext, useDeviceServices] =
  createRequiredContext<DeviceServices>('DeviceServicesContext');
