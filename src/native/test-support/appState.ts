import { AppState, type AppStateStatus } from 'react-native';

/** Replaces AppState's event source, and returns a function that emits a change. */
export function mockAppState(): (status: AppStateStatus) => void {
  const listeners = new Set<(status: AppStateStatus) => void>();
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return (status) => {
    AppState.currentState = status;
    listeners.forEach((listener) => listener(status));
  };
}
