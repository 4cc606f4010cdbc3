import { useRef, useState } from 'react';

/** Runs one task at a time, and ignores a call while one runs. Two quick taps then act once. */
export function useExclusiveTask() {
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  async function runTask(task: () => Promise<unknown>) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await task();
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { runTask, isRunning };
}
