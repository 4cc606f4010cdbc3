import { useState } from 'react';

import type { DatePickerProps } from '../../src/device/deviceServices';
import { useStrings } from '../../src/i18n/I18nContext';
import { calendarDateSchema } from '../../src/records/fields';
import { Button } from '../../src/ui/Button';
import { Sheet } from '../../src/ui/Sheet';
import { useTheme } from '../../src/ui/theme';
import { radii, textStyles } from '../../src/ui/tokens';

// Without a maximum, the browser accepts a year of six digits.
const LAST_CALENDAR_DATE = '9999-12-31';

export function DatePicker({
  title,
  initialDate,
  maximumDate = LAST_CALENDAR_DATE,
  onSelect,
  onDismiss,
}: DatePickerProps) {
  const strings = useStrings();
  const { colorScheme, palette } = useTheme();
  const [inputValue, setInputValue] = useState(initialDate);

  // A phone's picker cannot return an incomplete date, or one after `maximumDate`.
  function selectDate() {
    const date = calendarDateSchema.catch(initialDate).parse(inputValue);
    onSelect(date > maximumDate ? maximumDate : date);
  }

  return (
    <Sheet title={title} onClose={onDismiss}>
      <input
        type="date"
        aria-label="Date"
        value={inputValue}
        max={maximumDate}
        onChange={(event) => setInputValue(event.target.value)}
        style={{
          ...textStyles.input,
          height: 54,
          paddingInline: 16,
          border: `1px solid ${palette.inputBorder}`,
          borderRadius: radii.input,
          background: palette.surface,
          color: palette.textPrimary,
          colorScheme,
        }}
      />
      <Button label={strings.common.done} onPress={selectDate} />
    </Sheet>
  );
}
