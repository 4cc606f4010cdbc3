import type { SimulatedAuthentication } from '../../dev/stand-ins/simulation';
import { routes } from '../../src/ui/routes';
import type { AppDriver } from '../support/appDriver';
import type { ScreenStates } from './screenState';

function launchWithLock(app: AppDriver, authenticationResult: SimulatedAuthentication) {
  return app.launch(routes.list, {
    settings: { appLockEnabled: true },
    simulation: { authenticationResult },
  });
}

export const lockStates: ScreenStates = {
  async 'lock-locked'(app) {
    await launchWithLock(app, 'cancelled');
    return app.getText(app.strings.lock.text);
  },
  async 'lock-failed'(app) {
    await launchWithLock(app, 'failed');
    return app.getText(app.strings.lock.failedText);
  },
  async 'lock-no-credential'(app) {
    await launchWithLock(app, 'noCredential');
    return app.getText(app.strings.lock.noCredentialText);
  },
  async 'lock-switched-off-toast'(app) {
    await launchWithLock(app, 'noCredential');
    await app.tap(app.strings.common.continue);
    return app.getToast(app.strings.lock.switchedOff);
  },
};
