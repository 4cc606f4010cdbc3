import { routes } from '../../src/ui/routes';
import { PHONES } from '../support/display';
import { expect, test } from '../support/fixtures';
import { openNewNote } from '../support/steps';

test.use({ viewport: PHONES.small.viewport });

test('Save scrolls up to the first of two invalid fields and focuses it', async ({ app }) => {
  await app.launch(routes.newPatient);
  await app.fill('Age', '131');
  await app.tap('12 mo', 'radio');
  await expect(app.getField('Name (required)')).not.toBeInViewport();

  await app.tap('Save');

  await expect(app.getField('Name (required)')).toBeFocused();
  await expect(app.getText('Name (required)')).toBeInViewport({ ratio: 1 });
  await expect(app.getText('Enter the patient’s name.')).toBeInViewport({ ratio: 1 });
});

test('Save scrolls down to an invalid field and focuses it', async ({ app }) => {
  await app.launch(routes.newPatient);
  await app.fill('Management plan', 'x'.repeat(5001));
  await app.fill('Name (required)', 'Margot Delacroix');
  await expect(app.getField('Management plan')).not.toBeInViewport();

  await app.tap('Save');

  await expect(app.getField('Management plan')).toBeFocused();
  await expect(app.getText('Too long by 1 character.')).toBeInViewport({ ratio: 1 });
});

test('a multi-line field grows with its text', async ({ app }) => {
  await openNewNote(app);
  await expect(app.getField('Note')).toHaveCSS('height', '160px');

  await app.fill('Note', 'Line\n'.repeat(19) + 'Line');

  // 20 lines of 24 points, and 13 of padding and border above and below.
  await expect(app.getField('Note')).toHaveCSS('height', '506px');
});
