import {
  type AndroidNativeProps,
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';

import type { DatePickerProps } from '../device/deviceServices';
import { AndroidDatePicker } from './AndroidDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const openDialog = jest.mocked(DateTimePickerAndroid.open);
const dismissDialog = jest.mocked(DateTimePickerAndroid.dismiss);
const onSelect = jest.fn();
const onDismiss = jest.fn();

function createPicker(props: Partial<DatePickerProps> = {}) {
  return (
    <AndroidDatePicker
      title="Visit date"
      initialDate="2027-01-12"
      onSelect={onSelect}
      onDismiss={onDismiss}
      {...props}
    />
  );
}

function getDialogOptions(): AndroidNativeProps {
  return openDialog.mock.calls[0]![0];
}

function confirmDate(date: Date): void {
  const event = { nativeEvent: { timestamp: date.getTime(), utcOffset: 0 } };
  getDialogOptions().onValueChange!(event, date);
}

beforeEach(() => {
  jest.resetAllMocks();
  // Dismissing the dialog from code also calls its onDismiss.
  dismissDialog.mockImplementation(async () => {
    getDialogOptions().onDismiss!();
    return true;
  });
});

test('the dialog opens at local noon of initialDate', () => {
  render(createPicker());

  expect(getDialogOptions().value).toEqual(new Date(2027, 0, 12, 12));
});

test('the dialog is limited to maximumDate', () => {
  render(createPicker({ maximumDate: '2027-01-13' }));

  expect(getDialogOptions().maximumDate).toEqual(new Date(2027, 0, 13, 12));
});

test('an initialDate after maximumDate opens at maximumDate', () => {
  render(createPicker({ maximumDate: '2027-01-05' }));

  expect(getDialogOptions().value).toEqual(new Date(2027, 0, 5, 12));
});

test.each([0, 12, 23])('a date confirmed at local hour %i keeps its day', (hour) => {
  render(createPicker());
  confirmDate(new Date(2027, 11, 31, hour));

  expect(onSelect.mock.calls).toEqual([['2027-12-31']]);
});

test('cancelling the dialog calls onDismiss', () => {
  render(createPicker());
  getDialogOptions().onDismiss!();

  expect(onDismiss).toHaveBeenCalledTimes(1);
});

test('a dialog that fails to open calls onDismiss', () => {
  render(createPicker());
  getDialogOptions().onError!(new Error('Not attached to an Activity'));

  expect(onDismiss).toHaveBeenCalledTimes(1);
});

test('a rerender does not reopen the dialog', () => {
  render(createPicker());
  screen.rerender(createPicker({ onSelect: jest.fn() }));

  expect(openDialog).toHaveBeenCalledTimes(1);
});

test('the latest onSelect receives the date', () => {
  const latestOnSelect = jest.fn();
  render(createPicker());
  screen.rerender(createPicker({ onSelect: latestOnSelect }));
  confirmDate(new Date(2027, 0, 20, 12));

  expect(latestOnSelect.mock.calls).toEqual([['2027-01-20']]);
});

test('unmounting dismisses the dialog', () => {
  render(createPicker());
  screen.unmount();

  expect(dismissDialog.mock.calls).toEqual([['date']]);
});

test('unmounting does not call onDismiss', () => {
  render(createPicker());
  screen.unmount();

  expect(onDismiss).not.toHaveBeenCalled();
});
