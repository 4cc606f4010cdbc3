import { expect, test } from '../support/fixtures';
import { launchUnlocked, lockApp, unlockApp } from '../support/steps';

const NOTE_TEXT = 'HbA1c 7.6%.\nThe phone rang in the middle of this sen';

test.beforeEach(async ({ app }) => {
  await launchUnlocked(app);
  await app.tap('Amélie Laurent');
  await app.tap('Add visit note');
  await app.fill('Note', NOTE_TEXT);
  await lockApp(app);
});

test('a draft survives the lock', async ({ app }) => {
  await unlockApp(app);
  await app.tap('Resume');

  await expect(app.getField('Note')).toHaveValue(NOTE_TEXT);
});

test('a draft survives the lock and a reload', async ({ app }) => {
  await app.preview.restartApp();
  await expect(app.getText('That did not work.')).toBeVisible();
  await unlockApp(app);
  await app.tap('Resume');

  await expect(app.getField('Note')).toHaveValue(NOTE_TEXT);
});

test('typing after Resume continues at the end of the draft', async ({ app, page }) => {
  await unlockApp(app);
  await app.tap('Resume');
  await expect(app.getField('Note')).toBeFocused();

  await page.keyboard.type('tence.');

  await expect(app.getField('Note')).toHaveValue(`${NOTE_TEXT}tence.`);
});
