import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';

import type { CalendarDate } from '../dates/calendarDate';
import { joinParts } from '../i18n/formatting';
import { useDateFormatter, useStrings } from '../i18n/I18nContext';
import { getDueCount } from '../records/followUp';
import { usePatientIndex } from '../records/RecordStoreContext';
import { Field } from '../ui/Field';
import { IconButton } from '../ui/IconButton';
import { Notice } from '../ui/Notice';
import { useAnnouncement } from '../ui/useAnnouncement';
import { IntervalPicker } from './IntervalPicker';

interface FollowUpFieldProps {
  label: string;
  patientId: string;
  /** The date that intervals count from. */
  startDate: CalendarDate;
  /** The patient's saved date, which `value` replaces. */
  savedDate: CalendarDate | null;
  value: CalendarDate | null;
  onChange: (date: CalendarDate | null) => void;
  warning?: string;
}

/** The follow-up date of a form: the intervals, and the resulting date with that day's due count. */
export function FollowUpField(props: FollowUpFieldProps) {
  const { label, patientId, startDate, savedDate, value, onChange, warning } = props;
  const strings = useStrings().followUp;
  const { formatDate } = useDateFormatter();
  const { entries } = usePatientIndex();
  const dateText = value ? formatDate(value, 'long') : '';
  useAnnouncement(value === savedDate ? undefined : dateText);

  return (
    <Field label={label} warning={warning}>
      <View className="gap-3 py-1">
        <IntervalPicker
          layout="chips"
          startDate={startDate}
          selectedDate={value}
          patientId={patientId}
          onSelect={onChange}
        />
        {value && (
          <Notice
            icon={CalendarCheck}
            tone="primary"
            text={dateText}
            isProminent
            detail={joinParts([
              strings.othersDue(getDueCount(entries, value, patientId)),
              savedDate !== value && savedDate && strings.replaces(formatDate(savedDate, 'short')),
            ])}
            accessory={
              <IconButton
                isBorderless
                icon={X}
                color="primary"
                label={strings.clearDate}
                onPress={() => onChange(null)}
              />
            }
          />
        )}
      </View>
    </Field>
  );
}
