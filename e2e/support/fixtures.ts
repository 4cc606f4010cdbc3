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

      await context.route('**/*', (route, request) => {
        if (isPreviewRequest(request)) return route.continue();
        violations.push(`Request: ${request.method()} ${request.url()}`);
        return route.abort();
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
      expect(violations).toEqual([]);
    },
    { auto: true },
  ],

  async app({ page, locale }, provide) {
    await provide(createAppDriver(page, locale));
  },
});

export { expect };
