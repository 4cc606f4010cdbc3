import { fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import type { DatePickerProps } from '../device/deviceServices';
import { IosDatePicker } from './IosDatePicker';

jest.mock('@react-native-community/datetimepicker', () => {
  const { View } = jest.requireActual('react-native');
  return function DateTimePicker(props: object) {
    return <View testID="calendar" {...props} />;
  };
});
jest.mock('../device/DeviceServicesContext', () => ({
  useDeviceServices: () => ({ moveAccessibilityFocus: jest.fn() }),
}));
jest.mock('../i18n/I18nContext', () => ({ useStrings: () => jest.requireActual('../i18n/en').en }));
jest.mock('../ui/theme', () => ({
  useTheme: () => ({
    colorScheme: 'dark',
    palette: jest.requireActual('../ui/tokens').palettes.dark,
  }),
}));

const onSelect = jest.fn();
const onDismiss = jest.fn();

function renderPicker(props: Partial<DatePickerProps> = {}): void {
  render(
    <SafeAreaInsetsContext value={{ top: 47, right: 0, bottom: 34, left: 0 }}>
      <IosDatePicker
        title="Visit date"
        initialDate="2027-01-12"
        onSelect={onSelect}
        onDismiss={onDismiss}
        {...props}
      />
    </SafeAreaInsetsContext>,
  );
}

function tapDay(date: Date): void {
  fireEvent(screen.getByTestId('calendar'), 'valueChange', {}, date);
}

function pressButton(name: string): void {
  fireEvent.press(screen.getByRole('button', { name }));
}

beforeEach(() => jest.clearAllMocks());

test('the inline calendar opens at local noon of initialDate', () => {
  renderPicker();

  expect(screen.getByTestId('calendar').props).toMatchObject({
    display: 'inline',
    value: new Date(2027, 0, 12, 12),
  });
});

test('the calendar is limited to maximumDate', () => {
  renderPicker({ maximumDate: '2027-01-13' });

  expect(screen.getByTestId('calendar').props.maximumDate).toEqual(new Date(2027, 0, 13, 12));
});

test("the calendar follows the app's theme", () => {
  renderPicker();

  expect(screen.getByTestId('calendar').props).toMatchObject({
    themeVariant: 'dark',
    accentColor: '#7CD8BE',
  });
});

test('Done without a change selects initialDate', () => {
  renderPicker();
  pressButton('Done');

  expect(onSelect.mock.calls).toEqual([['2027-01-12']]);
});

test('Done selects only the last tapped day', () => {
  renderPicker();
  tapDay(new Date(2027, 1, 1, 12));
  tapDay(new Date(2027, 1, 28, 12));
  pressButton('Done');

  expect(onSelect.mock.calls).toEqual([['2027-02-28']]);
});

test('Done never selects an initialDate after maximumDate', () => {
  renderPicker({ maximumDate: '2027-01-05' });
  pressButton('Done');

  expect(onSelect.mock.calls).toEqual([['2027-01-05']]);
});

test('closing the sheet dismisses it without selecting the tapped day', () => {
  renderPicker();
  tapDay(new Date(2027, 1, 1, 12));
  pressButton('Close');

  expect([onDismiss.mock.calls.length, onSelect.mock.calls.length]).toEqual([1, 0]);
});
