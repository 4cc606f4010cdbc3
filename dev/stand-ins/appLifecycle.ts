import type { AppLifecycle, AppLifecycleState } from '../../src/device/deviceServices';
import { createObservable } from '../../src/state/observable';
import { advanceClock } from './clock';
import { sleep } from './sleep';

// Real time between two simulated states, in which the app renders and writes.
const TRANSITION_MS = 100;

function getPageState(): AppLifecycleState {
  return document.hidden ? 'background' : 'active';
}

const state = createObservable(getPageState());
document.addEventListener('visibilitychange', () => state.setSnapshot(getPageState()));

export const appLifecycle: AppLifecycle = {
  getState: state.getSnapshot,
  subscribe: (listener) => state.subscribe(() => listener(state.getSnapshot())),
};

/** Leaves the foreground as iOS does, advances the clock by `milliseconds`, and returns. */
export async function goToBackground(milliseconds: number): Promise<void> {
  state.setSnapshot('inactive');
  await sleep(TRANSITION_MS);
  state.setSnapshot('background');
  await sleep(TRANSITION_MS);
  advanceClock(milliseconds);
  state.setSnapshot(getPageState());
}
