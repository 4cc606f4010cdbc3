import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { View } from 'react-native';

import type { DatePickerProps } from '../device/deviceServices';
import { useStrings } from '../i18n/I18nContext';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { useTheme } from '../ui/theme';
import { clampDate, fromPickerDate, toPickerDate } from './pickerDates';

/** Shows the iOS calendar in a sheet. It needs Done: tapping the selected day fires no event. */
export function IosDatePicker({
  title,
  initialDate,
  maximumDate,
  onSelect,
  onDismiss,
}: DatePickerProps) {
  const strings = useStrings();
  const { colorScheme, palette } = useTheme();
  const [selectedDate, setSelectedDate] = useState(clampDate(initialDate, maximumDate));

  return (
    <Sheet title={title} onClose={onDismiss}>
      {/* The calendar has a fixed width, which exceeds the sheet's content on a narrow phone. */}
      <View className="-mx-5 items-center">
        <DateTimePicker
          mode="date"
          display="inline"
          value={toPickerDate(selectedDate)}
          maximumDate={maximumDate === undefined ? undefined : toPickerDate(maximumDate)}
          themeVariant={colorScheme}
          accentColor={palette.primary}
          onValueChange={(_event, pickerDate) => setSelectedDate(fromPickerDate(pickerDate))}
        />
      </View>
      <Button label={strings.common.done} onPress={() => onSelect(selectedDate)} />
    </Sheet>
  );
}
