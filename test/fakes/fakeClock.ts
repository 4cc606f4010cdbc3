import { getLocalTime } from '../../src/dates/localTime';
import type { Clock } from '../../src/device/deviceServices';

/** Starts at 10:00 on Tuesday 12 January 2027 in London, and moves only when a test moves it. */
export class FakeClock implements Clock {
  wallTime = Date.parse('2027-01-12T10:00:00Z');
  monotonicTime = 0;
  timeZone = 'Europe/London';

  now = () => this.wallTime;
  getMonotonicTime = () => this.monotonicTime;
  toLocalTime = (instant: number) => getLocalTime(instant, this.timeZone);

  advance(milliseconds: number) {
    this.wallTime += milliseconds;
    this.monotonicTime += milliseconds;
  }
}
