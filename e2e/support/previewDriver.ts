import type { CDPSession, Page } from '@playwright/test';

import type {
  PreviewControls,
  RestartingControls,
  SimulationControls,
} from '../../dev/controls/previewControls';

export interface PreviewDriver extends PreviewControls {
  /** Emulates a notch and a home indicator, by default those of the preview's phone frame. */
  setSafeAreaInsets(insets?: { top: number; bottom: number }): Promise<void>;
}

// An emulation lasts as long as its session, so each page keeps one.
const sessions = new WeakMap<Page, CDPSession>();

/** Wraps `window.preview`. A control that restarts the app resolves once the new page has loaded. */
export function createPreviewDriver(page: Page): PreviewDriver {
  async function callControl(controlName: keyof PreviewControls, controlArguments: unknown[]) {
    await page.evaluate(
      ([name, values]) => Reflect.apply(window.preview[name], undefined, values),
      [controlName, controlArguments] as const,
    );
  }

  function wrapSimulationControl(controlName: keyof SimulationControls) {
    return (...controlArguments: unknown[]) => callControl(controlName, controlArguments);
  }

  function wrapRestartingControl(controlName: keyof RestartingControls) {
    return async (...controlArguments: unknown[]) => {
      await Promise.all([page.waitForEvent('load'), callControl(controlName, controlArguments)]);
    };
  }

  return {
    loadSamples: wrapRestartingControl('loadSamples'),
    loadGenerated: wrapRestartingControl('loadGenerated'),
    damageStorage: wrapRestartingControl('damageStorage'),
    eraseEverything: wrapRestartingControl('eraseEverything'),
    restartApp: wrapRestartingControl('restartApp'),

    launchApp: wrapSimulationControl('launchApp'),
    setAuthenticationResult: wrapSimulationControl('setAuthenticationResult'),
    setRejectsReads: wrapSimulationControl('setRejectsReads'),
    setRejectsWrites: wrapSimulationControl('setRejectsWrites'),
    setStorageDelay: wrapSimulationControl('setStorageDelay'),
    suspendStorage: wrapSimulationControl('suspendStorage'),
    goToBackground: wrapSimulationControl('goToBackground'),

    async setSafeAreaInsets(insets = { top: 47, bottom: 34 }) {
      const session = sessions.get(page) ?? (await page.context().newCDPSession(page));
      sessions.set(page, session);
      await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
    },
  };
}
