import { MILLISECONDS_PER_DAY } from '../../src/dates/calendarDate';
import { routes } from '../../src/ui/routes';
import { expect, test } from '../support/fixtures';

test('a new user adds a patient, logs a visit and finds them overdue after a reload', async ({
  app,
  page,
}) => {
  await app.launch(routes.list, { records: undefined });
  await app.tap('I understand');

  await app.tap('Add patient');
  await app.fill('Name (required)', 'Margot Delacroix');
  await app.fill('File number', 'F-001');
  await app.tap('Save');

  await app.tap('Add visit note');
  await app.fill('Note', 'Joint pain is better.');
  await app.tap('1 wk', 'radio');
  await app.tap('Save');
  await app.tap('Back');

  await app.preview.goToBackground(8 * MILLISECONDS_PER_DAY);
  await page.reload();
  await app.tap('Overdue', 'radio');

  await expect(app.getControl('Margot Delacroix')).toHaveAccessibleName(
    'Margot Delacroix, F-001, Overdue, Next follow-up Tuesday 19 January, Last visit 12 Jan',
  );
  await app.tap('Margot Delacroix');
  await expect(app.getText('Joint pain is better.')).toBeVisible();
});
