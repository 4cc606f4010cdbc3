import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';

import { addMonths, type CalendarDate, getMonthStart } from '../dates/calendarDate';
import { getFirstWeekdayIndex } from '../dates/weekStart';
import { useDeviceServices } from '../device/DeviceServicesContext';
import { useDateFormatter, useStrings } from '../i18n/I18nContext';
import { getDueCount } from '../records/followUp';
import { usePatientIndex } from '../records/RecordStoreContext';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { useIsNarrowScreen } from '../ui/useIsNarrowScreen';
import { DayCell } from './DayCell';
import { getMonthWeeks } from './monthGrid';

interface MonthCalendarProps {
  monthStart: CalendarDate;
  selectedDate: CalendarDate;
  onChangeMonth: (monthStart: CalendarDate) => void;
  onSelectDate: (date: CalendarDate) => void;
}

export function MonthCalendar({
  monthStart,
  selectedDate,
  onChangeMonth,
  onSelectDate,
}: MonthCalendarProps) {
  const strings = useStrings().schedule;
  const { formatMonth, formatWeekdayInitial } = useDateFormatter();
  const { entries } = usePatientIndex();
  const weeks = getMonthWeeks(monthStart, getFirstWeekdayIndex(useDeviceServices().getLocale()));
  // On a narrow screen, seven 44-point cells fit only when the grid spans its whole width.
  const isNarrow = useIsNarrowScreen();

  return (
    <View
      className={`border-border bg-surface pb-2 pt-1 ${isNarrow ? '-mx-5 border-y px-1' : 'rounded-card border px-2'}`}
    >
      <View className="flex-row items-center pl-2">
        <Text role="heading" aria-level={2} variant="subheading" className="flex-1">
          {formatMonth(monthStart)}
        </Text>
        <IconButton
          isBorderless
          icon={ChevronLeft}
          label={strings.previousMonth}
          onPress={() => onChangeMonth(addMonths(monthStart, -1))}
        />
        <IconButton
          isBorderless
          icon={ChevronRight}
          label={strings.nextMonth}
          onPress={() => onChangeMonth(addMonths(monthStart, 1))}
        />
      </View>

      <View aria-hidden className="flex-row pb-1">
        {weeks[0]?.map((date) => (
          <Text
            key={date}
            variant="label"
            color="textSecondary"
            maxFontSizeMultiplier={1.3}
            className="flex-1 text-center"
          >
            {formatWeekdayInitial(date)}
          </Text>
        ))}
      </View>

      {weeks.map((week) => (
        <View key={week[0]} className="flex-row">
          {week.map((date) =>
            getMonthStart(date) === monthStart ? (
              <DayCell
                key={date}
                date={date}
                dueCount={getDueCount(entries, date)}
                isSelected={date === selectedDate}
                onPress={() => onSelectDate(date)}
              />
            ) : (
              <View key={date} className="flex-1 p-px" />
            ),
          )}
        </View>
      ))}
    </View>
  );
}
