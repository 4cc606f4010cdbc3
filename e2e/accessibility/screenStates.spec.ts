// Reaching a state costs more than checking it, so each state is one test that reports every check.
import type { Page } from '@playwright/test';

import { reachState, screenStates } from '../states/catalog';
import { test } from '../states/fixtures';
import { PHONES, setColorScheme, setPhone, waitUntilStable } from '../support/display';
import { expect } from '../support/fixtures';
import { findHorizontalOverflows, findSmallTargets } from './layoutChecks';
import { findAxeViolations, findUnnamedControls } from './screenReaderChecks';

async function checkOverlay(page: Page) {
  const dialog = page.getByRole('dialog');
  await expect.soft(dialog, 'only the top overlay is exposed').toHaveCount(1);
  await expect.soft(dialog.locator(':focus'), 'the focus is inside it').toHaveCount(1);
  await expect.soft(page.getByRole('main'), 'the screen behind it is hidden').toHaveCount(0);
}

for (const [stateName, state] of Object.entries(screenStates)) {
  test(`${stateName} is accessible`, async ({ app, page }) => {
    await reachState(app, state);

    if ((await page.locator('[role="dialog"]').count()) > 0) await checkOverlay(page);
    expect.soft(await findUnnamedControls(page), 'controls without a name').toEqual([]);
    expect.soft(await findSmallTargets(page), 'small targets at 390 wide').toEqual([]);
    expect.soft(await findAxeViolations(page), 'axe violations in light').toEqual([]);

    await setColorScheme(page, 'dark');
    expect.soft(await findAxeViolations(page), 'axe violations in dark').toEqual([]);

    await setPhone(app, PHONES.small);
    await waitUntilStable(page);
    expect.soft(await findSmallTargets(page), 'small targets at 320 wide').toEqual([]);
    expect.soft(await findHorizontalOverflows(page), 'overflows at 320 wide').toEqual([]);
  });
}
