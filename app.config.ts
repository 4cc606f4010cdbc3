// Expo compiles only this file. The hook lets it import other TypeScript modules.
import 'sucrase/register/ts';

import type { ExpoConfig } from 'expo/config';

import englishStrings from './locales/en.json';
import { version } from './package.json';
import { palettes } from './src/ui/tokens';

const APPLICATION_ID = 'app.revisit.followup';

// A development build loads its JavaScript from Metro. No other build may use the network.
const isDevelopment = process.env.APP_VARIANT === 'development';

// The template and the libraries request these. DETECT_SCREEN_CAPTURE is also unused, but
// expo-screen-capture fails at startup on Android 14 without it.
const UNUSED_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.READ_MEDIA_IMAGES',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.VIBRATE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
];

const config: ExpoConfig = {
  name: 'Revisit',
  slug: 'revisit',
  version,
  // Expo Router throws at launch without a scheme. app/+native-intent.ts ignores its links.
  scheme: 'revisit',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  icon: './assets/icon.png',
  // Each file nests its strings under "ios". Top-level strings also go to Android, whose release
  // lint rejects a translation that has no default.
  locales: { en: './locales/en.json', fr: './locales/fr.json' },
  updates: { enabled: false },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    // Android needs no equivalent: its DayNight theme follows the system.
    userInterfaceStyle: 'automatic',
    config: { usesNonExemptEncryption: false },
    // Lets dates and system sheets use the device's language when the app has no translation.
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    blockedPermissions: isDevelopment
      ? UNUSED_PERMISSIONS
      : [...UNUSED_PERMISSIONS, 'android.permission.INTERNET'],
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: palettes.light.primary,
    },
  },
  plugins: [
    // Expo applies Info.plist changes in reverse order, so this must precede expo-dev-client.
    ...(isDevelopment ? [] : ['./plugins/withoutLocalNetwork']),
    ['expo-dev-client', { addGeneratedScheme: false }],
    ['expo-router', { sitemap: false }],
    [
      'expo-local-authentication',
      { faceIDPermission: englishStrings.ios.NSFaceIDUsageDescription },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-light.png',
        imageWidth: 88,
        backgroundColor: palettes.light.background,
        dark: { image: './assets/splash-dark.png', backgroundColor: palettes.dark.background },
      },
    ],
    [
      './plugins/withAndroidAccentColor',
      { light: palettes.light.primary, dark: palettes.dark.primary },
    ],
    './plugins/withAndroidDatabaseSize',
    './plugins/withDataExtractionRules',
    './plugins/withoutRightToLeftLayout',
  ],
};

export default config;
