import type { Browser, BrowserContext } from '@playwright/test';

import { test as baseTest } from '../support/fixtures';

/** Longer than every debounce and animation, and shorter than the life of a toast. */
const MAX_TIMER_DELAY_MS = 3000;

/** Long timers never fire in this context, so a toast stays for as long as it is inspected. */
async function createContext(browser: Browser, locale?: string): Promise<BrowserContext> {
  const context = await browser.newContext({ locale });
  await context.addInitScript((maxDelay) => {
    window.setTimeout = new Proxy(window.setTimeout, {
      apply: (target, _, [callback, delay, ...rest]) =>
        Reflect.apply(target, window, [delay > maxDelay ? () => {} : callback, delay, ...rest]),
    });
  }, MAX_TIMER_DELAY_MS);
  return context;
}

interface WorkerFixtures {
  contextsByLocale: Map<string | undefined, BrowserContext>;
}

/**
 * For tests of the catalog's states. A worker keeps one window for each locale, because opening one
 * costs more than reaching a state. Each launch loads the page again and replaces all stored data.
 */
export const test = baseTest.extend<object, WorkerFixtures>({
  contextsByLocale: [
    async ({ browser }, provide) => {
      await provide(new Map());
      await Promise.all(browser.contexts().map((context) => context.close()));
    },
    { scope: 'worker' },
  ],

  async context({ browser, locale, contextsByLocale }, provide) {
    const context = contextsByLocale.get(locale) ?? (await createContext(browser, locale));
    contextsByLocale.set(locale, context);
    await provide(context);
  },

  async page({ context }, provide) {
    await provide(context.pages()[0] ?? (await context.newPage()));
  },
});
