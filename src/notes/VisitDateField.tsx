import Calendar from 'lucide-react-native/icons/calendar';
import { useController, type UseFormReturn } from 'react-hook-form';
import { Pressable } from 'react-native';

import { useToday } from '../device/TodayContext';
import { useDateFormatter, useStrings } from '../i18n/I18nContext';
import { getMaxVisitDate } from '../records/visitNote';
import { Field } from '../ui/Field';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { usePickDate } from '../ui/usePickDate';
import { getFollowUpForVisitDate, type NoteFormValues } from './noteForm';

export function VisitDateField({ form }: { form: UseFormReturn<NoteFormValues> }) {
  const strings = useStrings().note;
  const { formatDate } = useDateFormatter();
  const today = useToday();
  const pickDate = usePickDate();
  const { field, fieldState } = useController({ control: form.control, name: 'visitDate' });

  const label = strings.fields.visitDate;
  const formattedDate = formatDate(field.value, 'weekday');
  const dateText = field.value === today ? strings.todayDate(formattedDate) : formattedDate;

  async function changeDate() {
    const date = await pickDate({
      title: label,
      initialDate: field.value,
      maximumDate: getMaxVisitDate(today),
    });
    if (!date) return;
    form.setValue('nextFollowUp', getFollowUpForVisitDate(form.getValues(), date));
    field.onChange(date);
  }

  return (
    <Field label={label} error={fieldState.invalid ? strings.visitDateTooLate : undefined}>
      <Pressable
        role="button"
        aria-label={`${label}, ${dateText}`}
        onPress={changeDate}
        className={`min-h-12 flex-row items-center gap-3 rounded-input border bg-surface px-3.5 py-2 active:bg-neutralSubtle ${fieldState.invalid ? 'border-danger' : 'border-inputBorder'}`}
      >
        <Text variant="input" className="flex-1">
          {dateText}
        </Text>
        <Icon icon={Calendar} color="textSecondary" />
      </Pressable>
    </Field>
  );
}
