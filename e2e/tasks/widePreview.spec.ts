import type { Page } from '@playwright/test';

import { NOW } from '../support/clinic';
import { expect, test } from '../support/fixtures';

function getPhoneScreen(page: Page) {
  return page.getByTitle('Revisit').contentFrame();
}

test.use({ viewport: { width: 1280, height: 920 } });

test.beforeEach(async ({ page }) => {
  await page.clock.setSystemTime(NOW);
  await page.goto('/');
});

test('a wide window shows the app in a frame of 390 by 844', async ({ page }) => {
  await expect(getPhoneScreen(page).getByRole('button', { name: 'I understand' })).toBeVisible();

  expect(await page.getByTitle('Revisit').boundingBox()).toMatchObject({ width: 390, height: 844 });
});

test('the frame gives the app the safe-area insets of a phone', async ({ page }) => {
  const screen = getPhoneScreen(page);
  const footer = screen.getByRole('button', { name: 'I understand' }).locator('..');

  await expect(screen.getByRole('main')).toHaveCSS('padding-top', '47px');
  // The footer adds 4 to the inset of 34.
  await expect(footer).toHaveCSS('padding-bottom', '38px');
});

test('the sample control loads 120 patients', async ({ page }) => {
  await page.getByRole('button', { name: 'Load sample patients' }).click();

  await expect(getPhoneScreen(page).getByRole('radio', { name: 'All, 120' })).toBeVisible();
});
