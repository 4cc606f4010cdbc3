import type { Clock } from '../device/deviceServices';

const LOCK_TIMEOUT_MS = 60_000;

export interface ClockReading {
  wallTime: number;
  monotonicTime: number;
}

export function readClock(clock: Clock): ClockReading {
  return { wallTime: clock.now(), monotonicTime: clock.getMonotonicTime() };
}

/** The wall clock can be set back, and the monotonic clock can pause in sleep, so either suffices. */
export function hasLockTimeoutElapsed(start: ClockReading, end: ClockReading): boolean {
  const wallDuration = end.wallTime - start.wallTime;
  const monotonicDuration = end.monotonicTime - start.monotonicTime;
  return wallDuration < 0 || Math.max(wallDuration, monotonicDuration) >= LOCK_TIMEOUT_MS;
}
