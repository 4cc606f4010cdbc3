import type { AuthenticationResult } from '../../src/device/deviceServices';
import { createObservable } from '../../src/state/observable';

export type SimulatedAuthentication =
  AuthenticationResult | 'noCredential' | 'credentialCheckError';

/** The conditions that the stand-ins simulate. */
export interface Simulation {
  authenticationResult: SimulatedAuthentication;
  rejectsWrites: boolean;
  /** Added to every storage call, in milliseconds. */
  storageDelay: number;
  /** Added to both clocks, in milliseconds. */
  clockOffset: number;
}

const DEFAULT_SIMULATION: Simulation = {
  authenticationResult: 'success',
  rejectsWrites: false,
  storageDelay: 0,
  clockOffset: 0,
};

// sessionStorage survives a restart of the app, and the frame shares it with its iframe.
const SIMULATION_KEY = 'simulation';

export function getSimulation(): Simulation {
  return { ...DEFAULT_SIMULATION, ...JSON.parse(sessionStorage.getItem(SIMULATION_KEY) ?? '{}') };
}

export function updateSimulation(changes: Partial<Simulation>): void {
  sessionStorage.setItem(SIMULATION_KEY, JSON.stringify({ ...getSimulation(), ...changes }));
}

/** False from a simulated process kill until the page loads again. */
export const isAppRunning = createObservable(true);
