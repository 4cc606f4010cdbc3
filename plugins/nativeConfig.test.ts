import type { ExpoConfig } from 'expo/config';
import type { AndroidManifest, InfoPlist } from 'expo/config-plugins';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import englishStrings from '../locales/en.json';
import frenchStrings from '../locales/fr.json';

const PROJECT_ROOT = path.join(__dirname, '..');

function introspectConfig(appVariant: string | undefined) {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      cwd: PROJECT_ROOT,
      encoding: 'utf8',
      env: { ...process.env, APP_VARIANT: appVariant, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
  const config: ExpoConfig = JSON.parse(output);
  const { android, ios } = config._internal!.modResults;
  const { manifest }: AndroidManifest = android.manifest;
  const infoPlist: InfoPlist = ios.infoPlist;
  const getPermissionNames = (mergeRule: 'remove' | undefined) =>
    manifest['uses-permission']!.filter(({ $ }) => $['tools:node'] === mergeRule)
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
      .sort();

  return {
    config,
    android,
    ios,
    infoPlist,
    application: manifest.application![0]!,
    requestedPermissions: getPermissionNames(undefined),
    blockedPermissions: getPermissionNames('remove'),
  };
}

describe('the release configuration', () => {
  const release = introspectConfig(undefined);

  test('uses one identifier on both platforms', () => {
    expect([release.config.ios?.bundleIdentifier, release.config.android?.package]).toEqual([
      'app.revisit.followup',
      'app.revisit.followup',
    ]);
  });

  test('requests only the biometric permissions', () => {
    expect(release.requestedPermissions).toEqual(['USE_BIOMETRIC', 'USE_FINGERPRINT']);
  });

  test('blocks the network and every unused permission except DETECT_SCREEN_CAPTURE', () => {
    expect(release.blockedPermissions).toEqual([
      'INTERNET',
      'READ_EXTERNAL_STORAGE',
      'READ_MEDIA_IMAGES',
      'SYSTEM_ALERT_WINDOW',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('keeps the layout left to right on Android', () => {
    expect(release.application.$['android:supportsRtl']).toBe('false');
  });

  test('disables Android backup and references the data extraction rules', () => {
    expect(release.application.$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  test('raises the Android database limit to 1024 MB on the default backend', () => {
    const storageProperties = release.android.gradleProperties.filter(
      (property: { key?: string }) => property.key?.startsWith('AsyncStorage'),
    );

    expect(storageProperties).toEqual([
      { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '1024' },
    ]);
  });

  test.each([
    ['colors', '#0E6E5B'],
    ['colorsNight', '#7CD8BE'],
  ])('sets the Android accent in %s to %s', (resourceName, expectedColor) => {
    expect(release.android[resourceName].resources.color).toContainEqual({
      $: { name: 'colorAccent' },
      _: expectedColor,
    });
  });

  test.each([
    'NSAppTransportSecurity',
    'NSBonjourServices',
    'NSLocalNetworkUsageDescription',
    'RCTAsyncStorageExcludeFromBackup',
    'UIFileSharingEnabled',
  ])('has no %s in Info.plist', (key) => {
    expect(release.infoPlist).not.toHaveProperty(key);
  });

  test('has no iOS entitlement', () => {
    expect(release.ios.entitlements).toEqual({});
  });

  test('explains the use of Face ID', () => {
    expect(release.infoPlist.NSFaceIDUsageDescription).toBe(
      'Revisit uses Face ID to keep your patient notes private.',
    );
  });

  test('follows the iOS appearance', () => {
    expect(release.infoPlist.UIUserInterfaceStyle).toBe('Automatic');
  });

  test('allows an iOS locale that the app has no translation for', () => {
    expect(release.infoPlist.CFBundleAllowMixedLocalizations).toBe(true);
  });

  test('registers no URL scheme for the development client', () => {
    expect(release.infoPlist.CFBundleURLTypes).toEqual([
      { CFBundleURLSchemes: ['revisit', 'app.revisit.followup'] },
    ]);
  });

  test('has no sitemap route and no EAS project', () => {
    expect(release.config.extra).toEqual({ router: { sitemap: false } });
  });

  test('disables over-the-air updates', () => {
    expect(release.ios.expoPlist.EXUpdatesEnabled).toBe(false);
  });
});

describe('the development configuration', () => {
  const development = introspectConfig('development');

  test('adds only the INTERNET permission', () => {
    expect(development.requestedPermissions).toEqual([
      'INTERNET',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
    ]);
  });

  test('can find Metro on the local network on iOS', () => {
    expect(development.infoPlist.NSBonjourServices).toEqual(['_expo._tcp']);
  });

  test('disables Android backup', () => {
    expect(development.application.$['android:allowBackup']).toBe('false');
  });
});

test.each(['cloud-backup', 'device-transfer'])('the %s rules exclude every domain', (tagName) => {
  const rules = readFileSync(path.join(__dirname, 'data_extraction_rules.xml'), 'utf8');
  const section = rules.slice(rules.indexOf(`<${tagName}>`), rules.indexOf(`</${tagName}>`));
  const exclusions = [...section.matchAll(/<exclude domain="(\w+)" path="\." \/>/g)];

  expect(exclusions.map(([, domain]) => domain)).toEqual([
    'root',
    'file',
    'database',
    'sharedpref',
    'external',
    'device_root',
    'device_file',
    'device_database',
    'device_sharedpref',
  ]);
});

test.each([
  ['en', englishStrings],
  ['fr', frenchStrings],
])('the %s locale file has the Face ID text for iOS only', (_language, strings) => {
  expect(strings).toEqual({
    ios: { NSFaceIDUsageDescription: expect.stringContaining('Face ID') },
  });
});
