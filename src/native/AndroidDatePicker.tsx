import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import type { DatePickerProps } from '../device/deviceServices';
import { ignoreError } from '../utilities/ignoreError';
import { clampDate, fromPickerDate, toPickerDate } from './pickerDates';

/** Shows Android's date dialog while mounted. The dialog has no title. */
export function AndroidDatePicker({
  initialDate,
  maximumDate,
  onSelect,
  onDismiss,
}: DatePickerProps) {
  const getDialogDates = useEffectEvent(() => ({
    value: toPickerDate(clampDate(initialDate, maximumDate)),
    maximumDate: maximumDate === undefined ? undefined : toPickerDate(maximumDate),
  }));

  const reportResult = useEffectEvent((pickerDate: Date | null) => {
    if (pickerDate) {
      onSelect(fromPickerDate(pickerDate));
    } else {
      onDismiss();
    }
  });

  useEffect(() => {
    let isOpen = true;

    function handleClose(pickerDate: Date | null) {
      if (isOpen) {
        isOpen = false;
        reportResult(pickerDate);
      }
    }

    DateTimePickerAndroid.open({
      mode: 'date',
      ...getDialogDates(),
      onValueChange: (_event, pickerDate) => handleClose(pickerDate),
      onDismiss: () => handleClose(null),
      onError: () => handleClose(null),
    });

    // The dialog is a separate window, which would stay above the lock screen.
    return () => {
      if (isOpen) {
        isOpen = false;
        // Rejects when the activity is stopped or destroyed.
        DateTimePickerAndroid.dismiss('date').catch(ignoreError);
      }
    };
  }, []);

  return null;
}
