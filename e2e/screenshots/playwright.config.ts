import path from 'node:path';

import { defineConfig } from '@playwright/test';

import testConfig from '../../playwright.config';

export default defineConfig({
  ...testConfig,
  testDir: '.',
  testMatch: 'captureStates.ts',
  outputDir: process.env.E2E_OUTPUT_DIRECTORY ?? path.join(__dirname, '../../test-results'),
  reporter: 'dot',
  use: { ...testConfig.use, deviceScaleFactor: Number(process.env.PIXEL_RATIO ?? 1) },
});
