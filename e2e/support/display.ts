import type { Page } from '@playwright/test';

import { type ColorScheme, palettes } from '../../src/ui/tokens';
import type { AppDriver } from './appDriver';

export const PHONES = {
  regular: { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  small: { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
};

export type Phone = typeof PHONES.regular;

export async function setPhone({ page, preview }: AppDriver, phone: Phone): Promise<void> {
  await page.setViewportSize(phone.viewport);
  await preview.setSafeAreaInsets(phone.insets);
}

/** Resolves once the running app has rendered with the insets of `phone`. */
export async function waitForInsets(page: Page, phone: Phone): Promise<void> {
  await page.waitForFunction(
    (paddingTop) =>
      [...document.querySelectorAll('main')].every((main) => main.style.paddingTop === paddingTop),
    `${phone.insets.top}px`,
  );
}

/** Changes the system's appearance, and resolves once the running app has followed it. */
export async function setColorScheme(page: Page, colorScheme: ColorScheme): Promise<void> {
  await page.emulateMedia({ colorScheme });
  await page.waitForFunction((expectedColor) => {
    const main = document.querySelector('main');
    return main && getComputedStyle(main).getPropertyValue('--background') === expectedColor;
  }, palettes[colorScheme].background);
}

/** Resolves after two consecutive frames in which the document did not change. */
export async function waitUntilStable(page: Page): Promise<void> {
  await page.evaluate(async () => {
    let stableFrameCount = 0;
    const observer = new MutationObserver(() => (stableFrameCount = -1));
    observer.observe(document.body, {
      subtree: true,
      childList: true,
      attributes: true,
      characterData: true,
    });
    while (stableFrameCount < 2) {
      await new Promise(requestAnimationFrame);
      stableFrameCount++;
    }
    observer.disconnect();
  });
}
