import { type Control, useController, useWatch } from 'react-hook-form';

import { FollowUpField } from '../follow-up/FollowUpField';
import { ReopenOffer } from '../follow-up/ReopenOffer';
import { useDateFormatter, useStrings } from '../i18n/I18nContext';
import { getFollowUpWarnings } from '../records/followUp';
import type { Patient } from '../records/patient';
import type { NoteFormValues } from './noteForm';

interface NoteFollowUpFieldsProps {
  control: Control<NoteFormValues>;
  patient: Patient;
}

export function NoteFollowUpFields({ control, patient }: NoteFollowUpFieldsProps) {
  const strings = useStrings().note;
  const { formatDate } = useDateFormatter();
  const visitDate = useWatch({ control, name: 'visitDate' });
  const { field: newDate } = useController({ control, name: 'nextFollowUp' });
  const { field: shouldReopen } = useController({ control, name: 'shouldReopen' });

  const nextFollowUp = newDate.value ?? patient.nextFollowUp;
  const warnings = getFollowUpWarnings({ status: patient.status, nextFollowUp }, visitDate);
  const warning =
    nextFollowUp && warnings.seenWithoutRebookingOn
      ? strings.notRebooked(formatDate(nextFollowUp, 'weekday'))
      : undefined;

  return (
    <>
      <FollowUpField
        label={strings.setFollowUpTo}
        patientId={patient.id}
        startDate={visitDate}
        savedDate={patient.nextFollowUp}
        value={newDate.value}
        onChange={newDate.onChange}
        warning={warning}
      />
      {newDate.value && warnings.isDateIgnored && (
        <ReopenOffer isAccepted={shouldReopen.value} onChange={shouldReopen.onChange} />
      )}
    </>
  );
}
