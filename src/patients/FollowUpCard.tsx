import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Check from 'lucide-react-native/icons/check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { View } from 'react-native';

import { getDaysBetween } from '../dates/calendarDate';
import { useDeviceServices } from '../device/DeviceServicesContext';
import { useToday } from '../device/TodayContext';
import { FollowUpSheet } from '../follow-up/FollowUpSheet';
import { DATE_COLORS } from '../follow-up/StatusBadge';
import { useUndoToast } from '../follow-up/useUndoToast';
import { toDuration } from '../i18n/formatting';
import { useDateFormatter, useStrings } from '../i18n/I18nContext';
import { getFollowUpStatus, getFollowUpWarnings } from '../records/followUp';
import type { PatientEntry } from '../records/patientEntry';
import { useRecordStore } from '../records/RecordStoreContext';
import { useExclusiveTask } from '../state/useExclusiveTask';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { FieldMessage } from '../ui/Field';
import { usePresentOverlay } from '../ui/OverlayContext';
import { Text } from '../ui/Text';
import { useTrySave } from '../ui/useTrySave';

/** The next follow-up of a patient's screen, with its two quick actions. */
export function FollowUpCard({ entry: { patient, lastVisitDate } }: { entry: PatientEntry }) {
  const strings = useStrings();
  const { formatDate } = useDateFormatter();
  const { clock } = useDeviceServices();
  const today = useToday();
  const recordStore = useRecordStore();
  const presentOverlay = usePresentOverlay();
  const trySave = useTrySave();
  const showUndoToast = useUndoToast();
  const { runTask } = useExclusiveTask();

  const { nextFollowUp, completedAt } = patient;
  const status = getFollowUpStatus(patient, today);
  const isCompleted = status === 'completed';
  const { seenWithoutRebookingOn } = getFollowUpWarnings(patient, lastVisitDate);

  function describeTimeUntil(dayCount: number) {
    if (dayCount === 0) return strings.common.today;
    return dayCount < 0
      ? strings.detail.overdueBy(toDuration(-dayCount))
      : strings.detail.dueIn(toDuration(dayCount));
  }

  async function toggleStatus() {
    showUndoToast(
      await recordStore.setFollowUp(patient.id, { status: isCompleted ? 'active' : 'completed' }),
    );
  }

  function openSheet() {
    return presentOverlay((close) => <FollowUpSheet patient={patient} onClose={() => close()} />);
  }

  return (
    <Card className="gap-3">
      <View className="gap-0.5">
        <Text variant="label" color="textSecondary">
          {strings.patient.fields.nextFollowUp}
        </Text>
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
          <Text variant="heading" color={DATE_COLORS[status]} className="shrink">
            {nextFollowUp ? formatDate(nextFollowUp, 'medium') : strings.followUp.noDate}
          </Text>
          {nextFollowUp && !isCompleted && (
            <Text variant="label" color={status === 'overdue' ? 'danger' : 'textSecondary'}>
              {describeTimeUntil(getDaysBetween(today, nextFollowUp))}
            </Text>
          )}
        </View>
        {isCompleted && completedAt && (
          <Text variant="caption" color="textSecondary">
            {strings.detail.completedOn(
              formatDate(clock.toLocalTime(Date.parse(completedAt)).date, 'short'),
            )}
          </Text>
        )}
        {seenWithoutRebookingOn && (
          <FieldMessage
            tone="warning"
            text={strings.followUp.seenWithoutRebooking(
              formatDate(seenWithoutRebookingOn, 'short'),
            )}
          />
        )}
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Button
          label={strings.followUp.setNext}
          icon={CalendarPlus}
          variant="secondary"
          size="compact"
          className="max-w-full grow"
          onPress={() => runTask(openSheet)}
        />
        <Button
          label={isCompleted ? strings.detail.reopen : strings.detail.markCompleted}
          icon={isCompleted ? RotateCcw : Check}
          variant="secondary"
          size="compact"
          className="max-w-full grow"
          onPress={() => runTask(() => trySave(toggleStatus))}
        />
      </View>
    </Card>
  );
}
