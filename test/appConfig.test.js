import { execFileSync } from 'node:child_process';

import eas from '../eas.json';
import { version } from '../package.json';

// The config as Expo resolves it, with every library's plugin applied.
const config = JSON.parse(
  execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  }),
);
const { android, ios } = config._internal.modResults;
const { manifest } = android.manifest;

test('Android asks for INTERNET alone, and is not backed up', () => {
  const kept = manifest['uses-permission'].filter(({ $ }) => $['tools:node'] !== 'remove');
  expect(kept.map(({ $ }) => $['android:name'])).toEqual(['android.permission.INTERNET']);
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
});

test('iOS has no usage strings or entitlements, and keeps the log out of iCloud backups', () => {
  expect(Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual([]);
  expect(ios.entitlements ?? {}).toEqual({});
  expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(true);
});

test('the app is portrait, at the package’s version, and tied to no account', () => {
  expect(config).toMatchObject({ orientation: 'portrait', version, updates: { enabled: false } });
  expect(JSON.stringify([config.owner, config.extra, eas])).not.toMatch(/projectId|channel|owner/);
});

test('iOS has the scene manifest that a build from Xcode 27 needs to launch', () => {
  const { UISceneConfigurations } = ios.infoPlist.UIApplicationSceneManifest;
  expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toHaveLength(1);
});

test('both platforms are told the app’s languages', () => {
  expect(ios.infoPlist.CFBundleLocalizations).toEqual(['en', 'es']);
  expect(manifest.application[0].$['android:localeConfig']).toBe('@xml/locales_config');
});

test('neither platform mirrors the app for a right-to-left language', () => {
  expect(ios.infoPlist.ExpoLocalization_supportsRTL).toBe(false);
  const strings = android.strings.resources.string;
  expect(strings.find(({ $ }) => $.name === 'ExpoLocalization_supportsRTL')._).toBe('false');
});
