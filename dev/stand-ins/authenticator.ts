import type { Authenticator } from '../../src/device/deviceServices';
import { getSimulation } from './simulation';
import { sleep } from './sleep';

// About as long as a face scan, so that the lock screen is visible before a success.
const PROMPT_DURATION_MS = 500;

export const authenticator: Authenticator = {
  async hasCredential() {
    const { authenticationResult } = getSimulation();
    if (authenticationResult === 'credentialCheckError') {
      throw new Error('Credential check rejected: authenticationResult is "credentialCheckError"');
    }
    return authenticationResult !== 'noCredential';
  },

  async authenticate() {
    const { authenticationResult } = getSimulation();
    await sleep(PROMPT_DURATION_MS);
    return authenticationResult === 'success' || authenticationResult === 'cancelled'
      ? authenticationResult
      : 'failed';
  },
};
