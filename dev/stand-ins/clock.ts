import type { Clock } from '../../src/device/deviceServices';
import { systemClock } from '../../src/device/systemClock';
import { getSimulation, updateSimulation } from './simulation';

export const clock: Clock = {
  ...systemClock,
  now: () => systemClock.now() + getSimulation().clockOffset,
  getMonotonicTime: () => systemClock.getMonotonicTime() + getSimulation().clockOffset,
};

export function advanceClock(milliseconds: number): void {
  updateSimulation({ clockOffset: getSimulation().clockOffset + milliseconds });
}
