import type { AuthenticationResult } from '../../src/device/deviceServices';
import { createObservable } from '../../src/state/observable';

export type SimulatedAuthentication =
  AuthenticationResult | 'noCredential' | 'credentialCheckError';

/** `oversized` reports every chosen and exported file as above the import limit. */
export type FileFault =
  'none' | 'chooserError' | 'readError' | 'readPending' | 'writeError' | 'oversized';

/** The conditions that the stand-ins simulate. */
export interface Simulation {
  authenticationResult: SimulatedAuthentication;
  fileFault: FileFault;
  rejectsReads: boolean;
  rejectsWrites: boolean;
  /** Added to every storage call, in milliseconds. */
  storageDelay: number;
  /** Added to both clocks, in milliseconds. */
  clockOffset: number;
  /** While true, a loaded page waits for the `launchApp` control. */
  isLaunchDeferred: boolean;
}

const DEFAULT_SIMULATION: Simulation = {
  authenticationResult: 'success',
  fileFault: 'none',
  rejectsReads: false,
  rejectsWrites: false,
  storageDelay: 0,
  clockOffset: 0,
  isLaunchDeferred: false,
};

// sessionStorage survives a restart of the app, and the frame shares it with its iframe.
export const SIMULATION_KEY = 'simulation';

export function getSimulation(): Simulation {
  return { ...DEFAULT_SIMULATION, ...JSON.parse(sessionStorage.getItem(SIMULATION_KEY) ?? '{}') };
}

export function updateSimulation(changes: Partial<Simulation>): void {
  sessionStorage.setItem(SIMULATION_KEY, JSON.stringify({ ...getSimulation(), ...changes }));
}

/** False before the launch, and from a simulated process kill until the page loads again. */
export const isAppRunning = createObservable(false);
