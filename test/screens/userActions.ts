import { act, fireEvent, screen } from 'expo-router/testing-library';

import type { FakeDeviceServices } from '../fakes/fakeDeviceServices';
import type { AppLifecycleState } from '../../src/device/deviceServices';

type Name = string | RegExp;

/** Runs the timers that are due within `milliseconds`, and every promise that can then settle. */
export async function advanceTime(milliseconds = 0) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
  // Effects of the renders above can start more asynchronous work.
  await act(() => jest.advanceTimersByTimeAsync(1));
}

export async function tap(name: Name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export function selectChip(label: string) {
  return tap(new RegExp(`^${label},`), 'radio');
}

export function openPatient(name: string) {
  return tap(new RegExp(`^${name},`));
}

export async function enterText(label: Name, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

export async function searchFor(text: string) {
  await enterText('Search patients', text);
  await advanceTime(200);
}

/** Chooses `date` in the open date picker. */
export async function pickDate(date: string) {
  fireEvent.changeText(screen.getByTestId('date-picker'), date);
  await advanceTime();
}

export async function advanceTimeInBackground(device: FakeDeviceServices, milliseconds: number) {
  await setLifecycleState(device, 'background');
  device.clock.advance(milliseconds);
  await setLifecycleState(device, 'active');
}

/** Returns the names in the visible patient rows, in order. */
export function getListedNames() {
  return screen
    .queryAllByRole('button', { name: /, (Active|Due soon|Overdue|Completed), / })
    .map((row) => row.props.accessibilityLabel.split(', ')[0]);
}

export async function setLifecycleState(device: FakeDeviceServices, state: AppLifecycleState) {
  act(() => device.appLifecycle.setState(state));
  await advanceTime();
}
