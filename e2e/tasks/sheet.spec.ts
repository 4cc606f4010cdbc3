import type { Locator } from '@playwright/test';

import { expect, test } from '../support/fixtures';
import { openFollowUpSheet } from '../support/steps';

async function dragDown(handle: Locator, distance: number) {
  const { mouse } = handle.page();
  // Hovering waits until the sheet has stopped moving.
  await handle.hover();
  const { x, y } = await handle.evaluate((element) => {
    const { left, top, width, height } = element.getBoundingClientRect();
    return { x: left + width / 2, y: top + height / 2 };
  });
  await mouse.down();
  await mouse.move(x, y + distance, { steps: 10 });
  await mouse.up();
}

test('dragging a sheet down closes it', async ({ app }) => {
  await openFollowUpSheet(app);
  const title = app.getHeading('Set next follow-up');
  await expect(title).toBeFocused();

  await dragDown(title, 200);

  await expect(app.getDialog('Set next follow-up')).toBeHidden();
  await expect(app.getControl('Add visit note')).toBeVisible();
});
