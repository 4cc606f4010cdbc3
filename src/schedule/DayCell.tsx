import { Pressable, View } from 'react-native';

import { type CalendarDate, getDayOfMonth } from '../dates/calendarDate';
import { useToday } from '../device/TodayContext';
import { useDateFormatter, useStrings } from '../i18n/I18nContext';
import { Text } from '../ui/Text';
import type { ColorName } from '../ui/tokens';
import { TONES } from '../ui/tones';
import { joinSpokenParts } from '../i18n/formatting';

interface DayCellProps {
  date: CalendarDate;
  dueCount: number;
  isSelected: boolean;
  onPress: () => void;
}

/** Above this, the cell has room for the count but not for the word beside it. */
const MAX_LABELED_COUNT = 99;

export function DayCell({ date, dueCount, isSelected, onPress }: DayCellProps) {
  const strings = useStrings();
  const { formatDate } = useDateFormatter();
  const today = useToday();
  const { color, backgroundClass } = getCellColors(isSelected, date < today, dueCount);
  const dueText = dueCount > 0 ? strings.followUp.dueCount(dueCount) : '';

  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      aria-label={joinSpokenParts([
        date === today && strings.common.today,
        formatDate(date, 'long'),
        dueText,
      ])}
      onPress={onPress}
      className="flex-1 p-px active:opacity-60"
    >
      <View
        className={`min-h-12 items-center rounded-input border-2 py-[3px] ${backgroundClass} ${date === today ? 'border-primary' : 'border-transparent'}`}
      >
        <Text variant="subheading" color={color} maxFontSizeMultiplier={1.3}>
          {getDayOfMonth(date)}
        </Text>
        <Text
          variant="smallLabel"
          color={color}
          maxFontSizeMultiplier={1}
          numberOfLines={1}
          className="min-w-11 text-center"
        >
          {dueCount > MAX_LABELED_COUNT ? dueCount : dueText}
        </Text>
      </View>
    </Pressable>
  );
}

function getCellColors(
  isSelected: boolean,
  isPast: boolean,
  dueCount: number,
): { color: ColorName; backgroundClass: string } {
  if (isSelected) return { color: 'textInverse', backgroundClass: 'bg-primary' };
  if (dueCount > 0) return TONES[isPast ? 'danger' : 'primary'];
  return { color: isPast ? 'textSecondary' : 'textPrimary', backgroundClass: 'bg-surface' };
}
