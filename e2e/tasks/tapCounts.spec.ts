import type { Page } from '@playwright/test';

import { routes } from '../../src/ui/routes';
import { createPatient } from '../../test/factories';
import type { AppDriver } from '../support/appDriver';
import { expect, test } from '../support/fixtures';

/** Returns the number of presses that the page received while `runTask` ran. */
async function countTaps(page: Page, runTask: () => Promise<void>): Promise<number> {
  const counter = await page.evaluateHandle(() => {
    const state = { tapCount: 0 };
    window.addEventListener('pointerdown', () => state.tapCount++, { capture: true });
    return state;
  });
  await runTask();
  return counter.evaluate(({ tapCount }) => tapCount);
}

/** Types on the keyboard alone, so the app must have focused the field. */
async function typeInFocusedField(app: AppDriver, label: string, text: string) {
  await expect(app.getField(label)).toBeFocused();
  await app.page.keyboard.type(text);
}

test('a visit note with its next date takes 4 taps', async ({ app, page }) => {
  await app.launch();

  const tapCount = await countTaps(page, async () => {
    await app.tap('Amélie Laurent');
    await app.tap('Add visit note');
    await typeInFocusedField(app, 'Note', 'Stable.');
    await app.tap('6 wk', 'radio');
    await app.tap('Save');
    await expect(app.getControl('Tue 12 Jan, Stable.')).toBeVisible();
    await expect(app.getText('Tue 23 February')).toBeVisible();
  });

  expect(tapCount).toBe(4);
});

test('a new patient with a name and a date takes 3 taps', async ({ app, page }) => {
  await app.launch();

  const tapCount = await countTaps(page, async () => {
    await app.tap('Add patient');
    await typeInFocusedField(app, 'Name (required)', 'Margot Delacroix');
    await app.tap('2 wk', 'radio');
    await app.tap('Save');
    await expect(app.getHeading('Margot Delacroix')).toBeVisible();
    await expect(app.getText('Tue 26 January')).toBeVisible();
  });

  expect(tapCount).toBe(3);
});

test('rebooking a missed visit takes 4 taps', async ({ app, page }) => {
  await app.launch();

  const tapCount = await countTaps(page, async () => {
    await app.tap('Amélie Laurent');
    await app.tap('Set next follow-up');
    await app.tap('Record Tue 5 Jan as missed', 'checkbox');
    await app.tap('1 week');
    await expect(app.getControl('Tue 5 Jan, Missed')).toBeVisible();
    await expect(app.getText('Tue 19 January')).toBeVisible();
  });

  expect(tapCount).toBe(4);
});

test('moving a day of 25 patients to the next month takes at most 8 taps', async ({
  app,
  page,
}) => {
  const patients = Array.from({ length: 25 }, (_, index) =>
    createPatient({ name: `Patient ${index + 1}`, nextFollowUp: '2027-01-28' }),
  );
  await app.launch(routes.list, { records: { patients, notes: [] } });

  const tapCount = await countTaps(page, async () => {
    await app.tap('Schedule');
    await app.tap('Thursday 28 January, 25 due', 'radio');
    await app.tap('Move this day');
    await app.tap('Next month');
    await app.tap('Thursday 4 February', 'radio');
    await app.tap('Move');
    await expect(app.getControl('Thursday 4 February, 25 due', 'radio')).toBeVisible();
  });

  expect(tapCount).toBeLessThanOrEqual(8);
});
