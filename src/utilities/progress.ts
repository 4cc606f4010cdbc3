/**
 * Called between the batches of a long task with the completed fraction, from 0 to 1. The task
 * awaits the result, so the listener can yield to the event loop and let the screen update.
 */
export type ProgressListener = (completedFraction: number) => void | Promise<void>;

/** Maps the progress of one step onto the range of the whole task that it covers. */
export function scaleProgress(
  onProgress: ProgressListener | undefined,
  startFraction: number,
  endFraction: number,
): ProgressListener {
  return (fraction) => onProgress?.(startFraction + fraction * (endFraction - startFraction));
}

const YIELD_INTERVAL_MS = 50;

export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Returns a listener that reports progress and yields, at most once every `YIELD_INTERVAL_MS`. */
export function createYieldingListener(
  reportProgress: (completedFraction: number) => void,
): ProgressListener {
  let lastYieldTime = performance.now();

  return async (completedFraction) => {
    if (performance.now() - lastYieldTime < YIELD_INTERVAL_MS) return;
    reportProgress(completedFraction);
    await yieldToEventLoop();
    lastYieldTime = performance.now();
  };
}
