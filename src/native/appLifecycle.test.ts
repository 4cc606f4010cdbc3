import { appLifecycle } from './appLifecycle';
import { mockAppState } from './test-support/appState';

test.each([
  ['active', 'active'],
  ['inactive', 'inactive'],
  ['background', 'background'],
  ['unknown', 'inactive'],
] as const)('the status %s is reported as %s', (status, expectedState) => {
  const emitStatus = mockAppState();
  emitStatus(status);

  expect(appLifecycle.getState()).toBe(expectedState);
});

test('a listener receives every change', () => {
  const emitStatus = mockAppState();
  const listener = jest.fn();
  appLifecycle.subscribe(listener);
  emitStatus('background');
  emitStatus('active');

  expect(listener.mock.calls).toEqual([['background'], ['active']]);
});

test('an unsubscribed listener receives nothing', () => {
  const emitStatus = mockAppState();
  const listener = jest.fn();
  const unsubscribe = appLifecycle.subscribe(listener);
  unsubscribe();
  emitStatus('background');

  expect(listener).not.toHaveBeenCalled();
});
