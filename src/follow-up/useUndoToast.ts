import { isolateDirection, joinParts } from '../i18n/formatting';
import { useDateFormatter, useStrings } from '../i18n/I18nContext';
import { getDueCount } from '../records/followUp';
import { useRecordStore } from '../records/RecordStoreContext';
import type { FollowUpChange } from '../records/undo';
import { showToast } from '../ui/toast';
import { useTrySave } from '../ui/useTrySave';

/** Returns a function that reports saved follow-up changes in a toast with Undo. */
export function useUndoToast() {
  const recordStore = useRecordStore();
  const strings = useStrings().followUp;
  const { formatDate } = useDateFormatter();
  const trySave = useTrySave();

  function describeChange({ before, after }: FollowUpChange) {
    if (before.status === 'active' && after.status === 'completed') {
      return { title: strings.markedCompleted, detail: after.name };
    }
    if (before.nextFollowUp === after.nextFollowUp)
      return { title: strings.reopened, detail: after.name };
    if (after.nextFollowUp === null) return { title: strings.dateCleared, detail: after.name };

    const dueCount = getDueCount(
      recordStore.index.getSnapshot().entries,
      after.nextFollowUp,
      after.id,
    );
    return {
      title: strings.dateSet(formatDate(after.nextFollowUp, 'weekday')),
      detail: joinParts([
        isolateDirection(after.name),
        dueCount > 0 && strings.othersDue(dueCount),
      ]),
    };
  }

  async function undo(changes: readonly FollowUpChange[]) {
    const revertedCount = await recordStore.undo(changes);
    const skippedCount = changes.length - revertedCount;
    showToast({
      title: revertedCount > 0 ? strings.undone : strings.nothingUndone,
      ...(skippedCount > 0 && { detail: strings.notUndone(skippedCount), tone: 'warning' }),
    });
  }

  /** Without `title`, the toast describes the first of `changes`. It shows nothing for none. */
  return function showUndoToast(changes: readonly FollowUpChange[], title?: string) {
    const [firstChange] = changes;
    if (!firstChange) return;

    showToast({
      ...(title ? { title } : describeChange(firstChange)),
      action: { label: strings.undo, onPress: () => trySave(() => undo(changes)) },
    });
  };
}
