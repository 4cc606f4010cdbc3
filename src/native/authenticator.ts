import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

import type { Authenticator } from '../device/deviceServices';

const CANCELLATION_ERRORS = ['user_cancel', 'system_cancel', 'app_cancel'];

export function createAuthenticator(): Authenticator {
  let isPromptOpen = false;

  return {
    // hasHardwareAsync and isEnrolledAsync test biometrics only. They would report no credential
    // on a phone with only a passcode, or when the Face ID permission is denied.
    async hasCredential() {
      return (await getEnrolledLevelAsync()) !== SecurityLevel.NONE;
    },

    async authenticate(promptMessage) {
      // The second caller does not share the open prompt's result: one success permits one action.
      if (isPromptOpen) {
        return 'cancelled';
      }
      isPromptOpen = true;
      try {
        const result = await authenticateAsync({ promptMessage });
        if (result.success === true) {
          return 'success';
        }
        return CANCELLATION_ERRORS.includes(result.error) ? 'cancelled' : 'failed';
      } catch {
        // Android rejects when the app has no activity.
        return 'failed';
      } finally {
        isPromptOpen = false;
      }
    },
  };
}
