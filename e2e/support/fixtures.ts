import { existsSync } from 'node:fs';
import path from 'node:path';

import { test as baseTest, expect, type Request } from '@playwright/test';

import { type AppDriver, createAppDriver, SIMULATED_RENDER_ERROR } from './appDriver';
import { previewDirectory, previewUrl } from './previewLocation';

interface Fixtures {
  /** Unexpected requests, console errors and warnings, and page errors. Any one fails the test. */
  violations: string[];
  app: AppDriver;
}

function isPreviewRequest(request: Request): boolean {
  const { origin, pathname, search } = new URL(request.url());
  if (origin !== previewUrl || request.method() !== 'GET') return false;
  if (request.isNavigationRequest()) return true;
  return search === '' && existsSync(path.join(previewDirectory, pathname));
}

export const test = baseTest.extend<Fixtures>({
  violations: [
    async ({ context }, provide) => {
      const violations: string[] = [];

      // Intercepting requests would switch the HTTP cache off, so they are only observed.
      context.on('request', (request) => {
        if (!isPreviewRequest(request)) {
          violations.push(`Request: ${request.method()} ${request.url()}`);
        }
      });
      await context.routeWebSocket(/./, (webSocket) => {
        violations.push(`WebSocket: ${webSocket.url()}`);
      });
      context.on('console', (message) => {
        if (message.text().includes(SIMULATED_RENDER_ERROR)) return;
        if (message.type() === 'error' || message.type() === 'warning') {
          violations.push(`Console ${message.type()}: ${message.text()}`);
        }
      });
      context.on('weberror', (webError) => violations.push(`Page error: ${webError.error()}`));

      await provide(violations);
      for (const event of ['request', 'console', 'weberror']) context.removeAllListeners(event);
      expect(violations).toEqual([]);
    },
    { auto: true },
  ],

  async app({ page, locale }, provide) {
    await provide(createAppDriver(page, locale));
  },
});

export { expect };
