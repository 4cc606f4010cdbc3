import { AccessibilityInfo, Appearance, type View } from 'react-native';

import { nativeDeviceServices } from './nativeDeviceServices';
import { describeOnPlatform } from './test-support/describeOnPlatform';

jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-crypto', () => ({ randomUUID: () => '3b241101-e2bb-4255-8caf-4136c566a962' }));

afterEach(() => jest.restoreAllMocks());

test('generateId returns a UUID from expo-crypto', () => {
  expect(nativeDeviceServices.generateId()).toBe('3b241101-e2bb-4255-8caf-4136c566a962');
});

test('getLocale returns the default locale of Intl', () => {
  const deviceFormatter = new Intl.DateTimeFormat('fr-CA');
  jest.spyOn(Intl, 'DateTimeFormat').mockReturnValue(deviceFormatter);

  expect(nativeDeviceServices.getLocale()).toBe('fr-CA');
});

test.each([
  ['system', 'unspecified'],
  ['light', 'light'],
  ['dark', 'dark'],
] as const)('the appearance %s sets the color scheme %s', (appearance, expectedColorScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation();
  nativeDeviceServices.setAppearance(appearance);

  expect(setColorScheme.mock.calls).toEqual([[expectedColorScheme]]);
});

test('moveAccessibilityFocus sends a focus event to the view', () => {
  const view = {} as View;
  nativeDeviceServices.moveAccessibilityFocus(view);

  expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenCalledWith(view, 'focus');
});

describeOnPlatform('ios', () => {
  test('the date picker is the sheet', () => {
    expect(nativeDeviceServices.DatePicker.name).toBe('IosDatePicker');
  });
});

describeOnPlatform('android', () => {
  test('the date picker is the system dialog', () => {
    expect(nativeDeviceServices.DatePicker.name).toBe('AndroidDatePicker');
  });
});
