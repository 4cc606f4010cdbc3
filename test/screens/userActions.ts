import { act, fireEvent, screen } from 'expo-router/testing-library';

import type { FakeDeviceServices } from '../fakes/fakeDeviceServices';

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
  return tap(new RegExp(`^${label},`), 'tab');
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

export async function spendTimeInBackground(device: FakeDeviceServices, milliseconds: number) {
  act(() => device.appLifecycle.setState('background'));
  await advanceTime();
  device.clock.advance(milliseconds);
  act(() => device.appLifecycle.setState('active'));
  await advanceTime();
}

/** Returns the names in the visible patient rows, in order. */
export function getListedNames() {
  return screen
    .queryAllByRole('button', { name: /, (Active|Due soon|Overdue|Completed), / })
    .map((row) => row.props.accessibilityLabel.split(', ')[0]);
}
