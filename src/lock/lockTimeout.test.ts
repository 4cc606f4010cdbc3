import { hasLockTimeoutElapsed } from './lockTimeout';

const start = { wallTime: 1_000_000, monotonicTime: 5000 };

test.each([
  ['no time on either clock', 0, 0, false],
  ['59.999 s on both clocks', 59_999, 59_999, false],
  ['60 s on both clocks', 60_000, 60_000, true],
  ['60 s on the wall clock while the monotonic clock paused', 60_000, 0, true],
  ['60 s on the monotonic clock while the wall clock was held back', 1000, 60_000, true],
  ['a wall clock set back by 1 ms', -1, 1000, true],
])('%s (wall %d ms, monotonic %d ms) gives %s', (_title, wallTime, monotonicTime, expected) => {
  const end = {
    wallTime: start.wallTime + wallTime,
    monotonicTime: start.monotonicTime + monotonicTime,
  };

  expect(hasLockTimeoutElapsed(start, end)).toBe(expected);
});
