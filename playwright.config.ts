import { defineConfig } from '@playwright/test';

import { findChromium } from './e2e/support/findChromium';
import { previewHost, previewUrl } from './e2e/support/previewLocation';

export default defineConfig({
  testDir: 'e2e',
  outputDir: process.env.E2E_OUTPUT_DIRECTORY ?? 'test-results',
  fullyParallel: true,
  // The default would be one worker on two cores.
  workers: 2,
  timeout: 60_000,
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: previewUrl,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        // A phone does not hint glyphs, and hinting changes the width of text.
        '--font-render-hinting=none',
        // A request to any other host fails the test, and never leaves the browser.
        `--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${previewHost}`,
      ],
    },
    screenshot: 'only-on-failure',
  },
  webServer: {
    command: 'npx sucrase-node e2e/support/servePreview.ts',
    cwd: __dirname,
    url: previewUrl,
  },
});
