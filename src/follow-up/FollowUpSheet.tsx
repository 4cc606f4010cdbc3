import { useState } from 'react';
import { View } from 'react-native';

import type { CalendarDate } from '../dates/calendarDate';
import { useDeviceServices } from '../device/DeviceServicesContext';
import { useToday } from '../device/TodayContext';
import { describePatient, joinParts } from '../i18n/formatting';
import { useDateFormatter, useStrings } from '../i18n/I18nContext';
import { getReachedFollowUpDate } from '../records/followUp';
import type { Patient } from '../records/patient';
import type { FollowUpFields } from '../records/recordStore';
import { useRecordStore } from '../records/RecordStoreContext';
import { useExclusiveTask } from '../state/useExclusiveTask';
import { Button } from '../ui/Button';
import { Checkbox } from '../ui/Checkbox';
import { SaveFailureNotice } from '../ui/SaveFailureNotice';
import { Sheet } from '../ui/Sheet';
import { IntervalPicker } from './IntervalPicker';
import { ReopenOffer } from './ReopenOffer';
import { useUndoToast } from './useUndoToast';

/** Sets a patient's follow-up date with one tap. It stays open when the write fails. */
export function FollowUpSheet({ patient, onClose }: { patient: Patient; onClose: () => void }) {
  const strings = useStrings();
  const { formatDate } = useDateFormatter();
  const today = useToday();
  const recordStore = useRecordStore();
  const showUndoToast = useUndoToast();
  const { runTask } = useExclusiveTask();
  const [missedNoteId] = useState(useDeviceServices().generateId);
  const [isMissed, setIsMissed] = useState(false);
  const [shouldReopen, setShouldReopen] = useState(false);
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const reachedDate = getReachedFollowUpDate(patient, today);

  function writeFollowUp(followUp: FollowUpFields) {
    // Keeping the same date rebooks nothing, so no visit was missed.
    const isRebooked = followUp.nextFollowUp !== reachedDate;
    if (!isMissed || !reachedDate || !isRebooked)
      return recordStore.setFollowUp(patient.id, followUp);

    const text = strings.note.missedVisitText;
    const note = { id: missedNoteId, patientId: patient.id, visitDate: reachedDate, text };
    return recordStore.rebookMissedVisit(note, followUp);
  }

  function saveDate(nextFollowUp: CalendarDate | null) {
    const followUp: FollowUpFields = { nextFollowUp, ...(shouldReopen && { status: 'active' }) };
    return runTask(async () => {
      setHasSaveFailed(false);
      try {
        showUndoToast(await writeFollowUp(followUp));
        onClose();
      } catch {
        setHasSaveFailed(true);
      }
    });
  }

  const subtitle = joinParts([
    describePatient(patient),
    patient.nextFollowUp &&
      strings.followUp.currentDate(formatDate(patient.nextFollowUp, 'weekday')),
  ]);

  return (
    <Sheet title={strings.followUp.setNext} subtitle={subtitle} onClose={onClose}>
      {hasSaveFailed && <SaveFailureNotice detail={strings.common.nothingChanged} />}
      {patient.status === 'completed' && (
        <ReopenOffer isAccepted={shouldReopen} onChange={setShouldReopen} />
      )}
      <IntervalPicker
        layout="tiles"
        startDate={today}
        selectedDate={null}
        patientId={patient.id}
        onSelect={saveDate}
      />
      {patient.nextFollowUp && (
        <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
          {reachedDate && (
            <Checkbox
              label={strings.followUp.recordMissed(formatDate(reachedDate, 'weekday'))}
              isChecked={isMissed}
              onChange={setIsMissed}
            />
          )}
          <Button
            label={strings.followUp.clearDate}
            variant="secondary"
            size="small"
            onPress={() => saveDate(null)}
          />
        </View>
      )}
    </Sheet>
  );
}
