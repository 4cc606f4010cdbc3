import type { CalendarDate } from '../../src/dates/calendarDate';
import { routes } from '../../src/ui/routes';
import type { AppDriver } from '../support/appDriver';
import { tapDay } from '../support/steps';
import type { ScreenStates } from './screenState';

async function requestMove(app: AppDriver, targetDate: CalendarDate) {
  await app.launch(routes.schedule);
  await app.tap(app.strings.schedule.moveDay);
  await tapDay(app, targetDate);
}

export const scheduleStates: ScreenStates = {
  async 'schedule-sample-clinic'(app) {
    await app.launch(routes.schedule, { records: {} });
    return app.getControl(app.strings.schedule.moveDay);
  },
  async 'schedule-empty-day'(app) {
    await app.launch(routes.schedule);
    await tapDay(app, '2027-01-13');
    return app.getText(app.strings.schedule.nobodyDue);
  },
  async 'schedule-move-choose-day'(app) {
    const { moveDay, chooseTarget } = app.strings.schedule;
    await app.launch(routes.schedule);
    await app.tap(moveDay);
    return app.getText(chooseTarget(2, app.formatDate('2027-01-12', 'weekday')));
  },
  async 'schedule-move-dialog'(app) {
    await requestMove(app, '2027-01-19');
    return app.getDialog(app.strings.schedule.moveTitle(2));
  },
  async 'schedule-move-dialog-past-day'(app) {
    await requestMove(app, '2027-01-11');
    return app.getText(app.strings.schedule.targetInPast);
  },
  async 'schedule-moved-toast'(app) {
    await requestMove(app, '2027-01-19');
    await app.tap(app.strings.schedule.move);
    return app.getToast(app.strings.schedule.moved(2, app.formatDate('2027-01-19', 'weekday')));
  },
  async 'schedule-move-could-not-save'(app) {
    await requestMove(app, '2027-01-19');
    await app.preview.setRejectsWrites(true);
    await app.tap(app.strings.schedule.move);
    return app.getToast(app.strings.common.couldNotSave);
  },
};
