import type { LucideIcon } from 'lucide-react-native';
import Calendar from 'lucide-react-native/icons/calendar';
import { Pressable, View } from 'react-native';

import type { CalendarDate } from '../dates/calendarDate';
import { joinParts } from '../i18n/formatting';
import { useDateFormatter, useStrings } from '../i18n/I18nContext';
import { addInterval, findInterval, FOLLOW_UP_INTERVALS, getDueCount } from '../records/followUp';
import { usePatientIndex } from '../records/RecordStoreContext';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { usePickDate } from '../ui/usePickDate';

interface IntervalPickerProps {
  /** `chips` for a form, which shows the result below; `tiles` show each result and act at once. */
  layout: 'chips' | 'tiles';
  /** The date that intervals count from. */
  startDate: CalendarDate;
  selectedDate: CalendarDate | null;
  /** Left out of the due counts. */
  patientId: string;
  onSelect: (date: CalendarDate) => void;
}

/** The follow-up intervals and the date picker, wherever a follow-up date is set. */
export function IntervalPicker({
  layout,
  startDate,
  selectedDate,
  patientId,
  onSelect,
}: IntervalPickerProps) {
  const strings = useStrings();
  const { followUp } = strings;
  const { formatDate } = useDateFormatter();
  const { entries } = usePatientIndex();
  const pickDate = usePickDate();

  async function openDatePicker() {
    const title = strings.patient.fields.nextFollowUp;
    const date = await pickDate({ title, initialDate: selectedDate ?? startDate });
    if (date) onSelect(date);
  }

  const intervalOptions = FOLLOW_UP_INTERVALS.map((interval): Option => {
    const date = addInterval(startDate, interval);
    const dueCount = getDueCount(entries, date, patientId);
    return {
      label: followUp.formatInterval(interval),
      shortLabel: followUp.formatShortInterval(interval),
      detail: joinParts([formatDate(date, 'weekday'), dueCount > 0 && followUp.dueCount(dueCount)]),
      isSelected: date === selectedDate,
      onPress: () => onSelect(date),
    };
  });
  const datePickerOption: Option = {
    label: followUp.pickDate,
    shortLabel: followUp.date,
    detail: followUp.openCalendar,
    icon: Calendar,
    isSelected: selectedDate !== null && !findInterval(startDate, selectedDate),
    onPress: openDatePicker,
  };

  const OptionButton = layout === 'chips' ? OptionChip : OptionTile;
  return (
    <View className="flex-row flex-wrap gap-2">
      {[...intervalOptions, datePickerOption].map((option) => (
        <OptionButton key={option.label} {...option} />
      ))}
    </View>
  );
}

interface Option {
  label: string;
  shortLabel: string;
  detail: string;
  icon?: LucideIcon;
  isSelected: boolean;
  onPress: () => void;
}

function OptionChip({ shortLabel, icon, isSelected, onPress }: Option) {
  const color = isSelected ? 'textInverse' : 'textPrimary';

  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      className={`min-h-11 min-w-[21%] grow basis-[21%] flex-row items-center justify-center gap-1.5 rounded-full border px-1 py-1 active:opacity-70 ${isSelected ? 'border-primary bg-primary' : 'border-border bg-surface'}`}
    >
      {icon && <Icon icon={icon} color={color} size={16} />}
      <Text
        variant="label"
        color={color}
        maxFontSizeMultiplier={1.4}
        className="shrink text-center"
      >
        {shortLabel}
      </Text>
    </Pressable>
  );
}

function OptionTile({ label, detail, onPress }: Option) {
  return (
    <Pressable
      role="button"
      aria-label={`${label}, ${detail}`}
      onPress={onPress}
      className="grow basis-[45%] rounded-card border border-border bg-surface px-3.5 py-2.5 active:bg-neutralSubtle"
    >
      <Text variant="subheading" maxFontSizeMultiplier={1.5}>
        {label}
      </Text>
      <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.5}>
        {detail}
      </Text>
    </Pressable>
  );
}
