import { getLocalTime } from '../dates/localTime';
import type { Clock } from './deviceServices';

export const systemClock: Clock = {
  now: () => Date.now(),
  getMonotonicTime: () => performance.now(),
  toLocalTime: (instant) => getLocalTime(instant),
};
