import { defineConfig } from '@playwright/test';

import { findChromium } from './e2e/support/findChromium';
import { previewUrl } from './e2e/support/previewLocation';

export default defineConfig({
  outputDir: process.env.E2E_OUTPUT_DIRECTORY ?? 'test-results',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: previewUrl,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    // A phone does not hint glyphs, and hinting changes the width of text.
    launchOptions: { executablePath: findChromium(), args: ['--font-render-hinting=none'] },
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'tasks', testDir: 'e2e/tasks' },
    // A gallery of states, where a new window would cost more than a test. Storage is still cleared.
    { name: 'accessibility', testDir: 'e2e/accessibility', use: { reuseContext: true } },
  ],
  webServer: {
    command: 'npx sucrase-node e2e/support/servePreview.ts',
    cwd: __dirname,
    url: previewUrl,
  },
});
