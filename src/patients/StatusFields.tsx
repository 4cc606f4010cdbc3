import { type Control, useController } from 'react-hook-form';

import type { CalendarDate } from '../dates/calendarDate';
import { useToday } from '../device/TodayContext';
import { FollowUpField } from '../follow-up/FollowUpField';
import { ReopenOffer } from '../follow-up/ReopenOffer';
import { useDateFormatter, useStrings } from '../i18n/I18nContext';
import { getFollowUpWarnings } from '../records/followUp';
import { Field } from '../ui/Field';
import { SegmentedControl } from '../ui/SegmentedControl';
import type { PatientFormValues } from './patientForm';

interface StatusFieldsProps {
  control: Control<PatientFormValues>;
  patientId: string;
  savedDate: CalendarDate | null;
}

/** The status and the follow-up date, which depend on each other. */
export function StatusFields({ control, patientId, savedDate }: StatusFieldsProps) {
  const strings = useStrings();
  const { fields, badges } = strings.patient;
  const { formatDate } = useDateFormatter();
  const today = useToday();
  const { field: status } = useController({ control, name: 'status' });
  const { field: date } = useController({ control, name: 'nextFollowUp' });
  const { isDateIgnored } = getFollowUpWarnings(
    { status: status.value, nextFollowUp: date.value },
    null,
  );

  return (
    <>
      <Field label={fields.status}>
        <SegmentedControl
          label={fields.status}
          options={{ active: badges.active, completed: badges.completed }}
          value={status.value}
          onSelect={status.onChange}
        />
      </Field>
      <FollowUpField
        label={fields.nextFollowUp}
        patientId={patientId}
        startDate={today}
        savedDate={savedDate}
        value={date.value}
        onChange={date.onChange}
        warning={
          savedDate && !date.value
            ? strings.followUp.clearDateWarning(formatDate(savedDate, 'weekday'))
            : undefined
        }
      />
      {isDateIgnored && date.value !== savedDate && (
        <ReopenOffer isAccepted={false} onChange={() => status.onChange('active')} />
      )}
    </>
  );
}
