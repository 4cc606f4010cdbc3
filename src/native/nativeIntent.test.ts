// This test is not beside its source, because every file in app/ is a route.
import { redirectSystemPath } from '../../app/+native-intent';

test('a link that launches the app opens the first screen', () => {
  expect(redirectSystemPath({ path: 'revisit://settings', initial: true })).toBe('/');
});

test('a link to the running app is ignored', () => {
  expect(redirectSystemPath({ path: 'revisit://settings', initial: false })).toBeNull();
});
