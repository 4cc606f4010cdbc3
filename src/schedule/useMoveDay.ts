import type { CalendarDate } from '../dates/calendarDate';
import { useToday } from '../device/TodayContext';
import { useUndoToast } from '../follow-up/useUndoToast';
import { useDateFormatter, useStrings } from '../i18n/I18nContext';
import { getDueCount } from '../records/followUp';
import { usePatientIndex, useRecordStore } from '../records/RecordStoreContext';
import { useConfirm } from '../ui/useConfirm';
import { useTrySave } from '../ui/useTrySave';

/** Returns a function that moves a day's patients after a confirmation, and resolves whether it did. */
export function useMoveDay() {
  const { schedule: strings, followUp } = useStrings();
  const { formatDate } = useDateFormatter();
  const today = useToday();
  const recordStore = useRecordStore();
  const { entries } = usePatientIndex();
  const confirm = useConfirm();
  const trySave = useTrySave();
  const showUndoToast = useUndoToast();

  return async function moveDay(
    sourceDate: CalendarDate,
    targetDate: CalendarDate,
  ): Promise<boolean> {
    const sentences = [
      strings.moveText(formatDate(sourceDate, 'long'), formatDate(targetDate, 'long')),
      targetDate < today
        ? strings.targetInPast
        : `${followUp.othersDue(getDueCount(entries, targetDate))}.`,
    ];
    const isConfirmed = await confirm({
      title: strings.moveTitle(getDueCount(entries, sourceDate)),
      text: sentences.join(' '),
      confirmLabel: strings.move,
    });
    if (!isConfirmed) return false;

    return trySave(async () => {
      const changes = await recordStore.rescheduleDay(sourceDate, targetDate);
      showUndoToast(changes, strings.moved(changes.length, formatDate(targetDate, 'weekday')));
    });
  };
}
