import { act, screen } from 'expo-router/testing-library';
import { DeviceEventEmitter, Platform } from 'react-native';

import { launchWithPatient } from '../openScreens';
import { searchFor, tap } from '../userActions';

function emitKeyboardEvent(eventName, height) {
  act(() => DeviceEventEmitter.emit(eventName, { endCoordinates: { height } }));
}

beforeEach(async () => {
  await launchWithPatient();
  await searchFor('Cole');
  emitKeyboardEvent('keyboardDidShow', 300);
});

afterEach(() => emitKeyboardEvent('keyboardDidHide', 0));

test('the list ends at the keyboard', () => {
  expect(screen.getByTestId('keyboard-spacer')).toHaveStyle({ height: 300 });
});

test('the list regains its height when the keyboard closes', () => {
  emitKeyboardEvent('keyboardDidHide', 0);

  expect(screen.getByTestId('keyboard-spacer')).toHaveStyle({ height: 0 });
});

test('a form that opens above an open keyboard ends at it, on Android only', async () => {
  await tap('Add “Cole”');

  const spacerHeights = screen
    .queryAllByTestId('keyboard-spacer')
    .map(({ props }) => props.style.height);
  expect(spacerHeights).toEqual(Platform.OS === 'android' ? [300] : []);
});
