import { MILLISECONDS_PER_DAY } from '../../src/dates/calendarDate';
import { routes } from '../../src/ui/routes';
import type { AppDriver } from '../support/appDriver';
import { noRecords, NOW, patients } from '../support/clinic';
import type { ScreenStates } from './screenState';

async function searchPatients(app: AppDriver, text: string) {
  await app.getControl(app.strings.list.search, 'searchbox').fill(text);
}

export const listStates: ScreenStates = {
  async 'first-run'(app) {
    await app.launch(routes.list, { records: undefined });
    return app.getControl(app.strings.onboarding.accept);
  },
  async 'list-empty'(app) {
    await app.launch(routes.list, { records: noRecords });
    return app.getHeading(app.strings.list.emptyTitle);
  },
  async 'list-sample-clinic'(app) {
    await app.launch(routes.list, { records: {}, preferences: { initialFilter: 'active' } });
    return app.getText(app.strings.list.noDateNotice(3));
  },
  async 'list-last-rows'(app) {
    await app.launch();
    return app.getControl(patients.noDate.name);
  },
  async 'list-overdue'(app) {
    await app.launch();
    await app.tap(app.strings.list.filters.overdue, 'radio');
    return app.getControl(patients.seenNotRebooked.name);
  },
  async 'list-completed'(app) {
    await app.launch();
    await app.tap(app.strings.list.filters.completed, 'radio');
    return app.getControl(patients.completed.name);
  },
  async 'list-without-date'(app) {
    await app.launch();
    await app.tap(app.strings.list.noDateNotice(1));
    return app.getText(app.strings.list.showingNoDate);
  },
  async 'list-search-hidden-matches'(app) {
    const { moreMatches, filters } = app.strings.list;
    await app.launch(routes.list, { preferences: { initialFilter: 'active' } });
    await searchPatients(app, 'laurent');
    return app.getControl(moreMatches(1, filters.completed));
  },
  async 'list-search-no-results'(app) {
    await app.launch();
    await searchPatients(app, 'Margot Delacroix');
    return app.getControl(app.strings.list.addNamed('Margot Delacroix'));
  },
  async 'list-filter-no-results'(app) {
    await app.launch(routes.list, { records: { patients: [patients.later], notes: [] } });
    await app.tap(app.strings.list.filters.overdue, 'radio');
    return app.getText(app.strings.list.noFilterMatchesText);
  },
  async 'list-backup-reminder'(app) {
    const firstChangeSinceBackupAt = NOW - 9 * MILLISECONDS_PER_DAY;
    await app.launch(routes.list, { preferences: { firstChangeSinceBackupAt } });
    return app.getText(app.strings.backup.reminder);
  },
};
