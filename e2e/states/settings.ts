import { routes } from '../../src/ui/routes';
import { launchUnlocked } from '../support/steps';
import type { ScreenStates } from './screenState';

export const settingsStates: ScreenStates = {
  async 'settings-lock-off'(app) {
    await app.launch(routes.settings);
    return app.getText(app.strings.settings.appLockOff);
  },
  async 'settings-lock-on'(app) {
    await launchUnlocked(app);
    await app.tap(app.strings.settings.title);
    return app.getText(app.strings.settings.appLockOn);
  },
  async 'settings-about'(app) {
    await app.launch(routes.settings);
    return app.getText(app.strings.settings.disclaimer);
  },
  async 'settings-appearance-sheet'(app) {
    await app.launch(routes.settings);
    await app.tap(app.strings.settings.appearance);
    return app.getDialog(app.strings.settings.appearance);
  },
  async 'settings-language-sheet'(app) {
    await app.launch(routes.settings);
    await app.tap(app.strings.settings.language);
    return app.getDialog(app.strings.settings.language);
  },
  async 'settings-lock-failed-toast'(app) {
    await app.launch(routes.settings, { simulation: { authenticationResult: 'failed' } });
    await app.tap(app.strings.settings.appLock, 'switch');
    return app.getToast(app.strings.lock.notChanged);
  },
  async 'settings-no-credential-dialog'(app) {
    await app.launch(routes.settings, { simulation: { authenticationResult: 'noCredential' } });
    await app.tap(app.strings.settings.appLock, 'switch');
    return app.getDialog(app.strings.lock.noCredentialTitle);
  },
};
