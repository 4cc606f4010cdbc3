import { Platform } from 'react-native';

/** Defines the tests in `defineTests` only under the Jest preset of `platform`. */
export function describeOnPlatform(platform: 'ios' | 'android', defineTests: () => void): void {
  if (Platform.OS === platform) {
    describe(`on ${platform}`, defineTests);
  }
}
