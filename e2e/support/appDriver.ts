import { expect, type Locator, type Page } from '@playwright/test';

import type { LaunchOptions } from '../../dev/controls/previewControls';
import { SIMULATION_KEY, type Simulation } from '../../dev/stand-ins/simulation';
import { createDateFormatter } from '../../src/dates/dateFormatter';
import { en } from '../../src/i18n/en';
import { fr } from '../../src/i18n/fr';
import { routes } from '../../src/ui/routes';
import { clinic, NOW } from './clinic';
import { createPreviewDriver } from './previewDriver';

/** The one console error that a test may cause on purpose. */
export const SIMULATED_RENDER_ERROR = 'Simulated rendering error';

export interface AppOptions extends Omit<LaunchOptions, 'now'> {
  simulation?: Partial<Simulation>;
}

export type AppDriver = ReturnType<typeof createAppDriver>;

type Role = Parameters<Page['getByRole']>[0];

/** Matches an accessible name that is `label`, or that continues after it with a comma. */
function createNamePattern(label: string): RegExp {
  const escapedLabel = label.replace(/[.*+?^${}()|[\]\\]/g, '\\$&').replace(/\s+/g, '\\s+');
  return new RegExp(`^${escapedLabel}(,|$)`);
}

/** What a user sees and does, in the language of `locale`. */
export function createAppDriver(page: Page, locale = 'en-GB') {
  const strings = locale.startsWith('fr') ? fr : en;
  const preview = createPreviewDriver(page);

  const getControl = (label: string, role: Role = 'button') =>
    page.getByRole(role, { name: createNamePattern(label) });
  const getField = (label: string) => getControl(label, 'textbox');
  const tap = (label: string, role?: Role) => getControl(label, role).click();

  return {
    page,
    preview,
    strings,
    formatDate: createDateFormatter(locale, new Date(NOW).getUTCFullYear()).formatDate,
    getControl,
    getField,
    tap,
    getHeading: (text: string) => page.getByRole('heading', { name: text }).first(),
    getDialog: (title: string) => page.getByRole('dialog', { name: title }),
    getToast: (title: string) => page.getByRole('status').filter({ hasText: title }),
    getText: (text: string): Locator => page.getByText(text).filter({ visible: true }).first(),
    fill: (label: string, text: string) => getField(label).fill(text),

    /** Starts the app at `route` with the clock at `NOW`. `records` defaults to `clinic`. */
    async launch(route = routes.list, { simulation, ...options }: AppOptions = {}) {
      const initScript = await page.addInitScript(
        ([key, value]) => sessionStorage.setItem(key, value),
        [SIMULATION_KEY, JSON.stringify({ ...simulation, isLaunchDeferred: true })] as const,
      );
      await page.goto(route);
      await initScript.dispose();
      await preview.launchApp({ now: NOW, records: clinic, ...options });
      await expect(page.getByRole('main')).toBeVisible();
    },

    /** Taps the button `label`, and answers the file chooser with a path or with contents. */
    async chooseFile(label: string, file: string | Buffer) {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(label)]);
      await chooser.setFiles(
        typeof file === 'string'
          ? file
          : { name: 'backup.json', mimeType: 'application/json', buffer: file },
      );
    },
  };
}
