import { ignoreError } from '../utilities/ignoreError';

/** Returns a function that runs each task after all earlier tasks have settled. */
export function createSerialQueue() {
  let lastTask: Promise<unknown> = Promise.resolve();

  return function enqueue<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = lastTask.then(task);
    lastTask = result.catch(ignoreError);
    return result;
  };
}
