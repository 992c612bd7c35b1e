import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

import devConfig from '../../../dev/app.config.js';
import { readSource, ROOT_DIRECTORY } from './sourceFiles.js';

const FIREBASE_SETTINGS = ['API_KEY', 'AUTH_DOMAIN', 'PROJECT_ID', 'APP_ID'];

let nativeConfig;

beforeAll(() => {
  const settings = Object.fromEntries(FIREBASE_SETTINGS.map((name) => [`FIREBASE_${name}`, 'x']));
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type=introspect', '--json'],
    { cwd: ROOT_DIRECTORY, env: { ...process.env, ...settings, EXPO_OFFLINE: '1' } },
  );
  nativeConfig = JSON.parse(output)._internal.modResults;
});

/** The permissions of the npm packages' manifests, which Gradle merges into the app's. */
function listLibraryPermissions() {
  return Object.keys(JSON.parse(readSource('package-lock.json')).packages)
    .map((packagePath) => path.join(packagePath, 'android/src/main/AndroidManifest.xml'))
    .filter((manifestPath) => existsSync(path.join(ROOT_DIRECTORY, manifestPath)))
    .flatMap((manifestPath) => [
      ...readSource(manifestPath).matchAll(/<uses-permission[^>]*android:name="([^"]+)"/g),
    ])
    .map(([, name]) => name);
}

test('Android requests only the camera, network, notification and vibration permissions', () => {
  const entries = nativeConfig.android.manifest.manifest['uses-permission'].map(({ $ }) => $);
  const permissions = new Set(listLibraryPermissions());
  for (const { 'android:name': name, 'tools:node': mergeRule } of entries) {
    if (mergeRule === 'remove') permissions.delete(name);
    else permissions.add(name);
  }
  expect([...permissions].sort()).toEqual([
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.CAMERA',
    'android.permission.INTERNET',
    'android.permission.POST_NOTIFICATIONS',
    'android.permission.VIBRATE',
  ]);
});

test('an Android backup does not copy the session and the push token to another device', () => {
  const [application] = nativeConfig.android.manifest.manifest.application;
  expect(application.$['android:allowBackup']).toBe('false');
});

test('iOS has Arabic as its only language, and usage texts for photos and the camera', () => {
  const { infoPlist } = nativeConfig.ios;
  expect(infoPlist).toMatchObject({
    CFBundleDevelopmentRegion: 'ar',
    CFBundleLocalizations: ['ar'],
  });
  expect(
    Object.entries(infoPlist)
      .filter(([key]) => key.endsWith('UsageDescription'))
      .sort(),
  ).toEqual(
    ['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription'].map((key) => [
      key,
      expect.stringMatching(/^[\p{Script=Arabic} .،]+$/u),
    ]),
  );
});

test('the layout is right to left on Android, on iOS and in Expo Go', () => {
  const { string: androidStrings } = nativeConfig.android.strings.resources;
  expect(androidStrings.find(({ $ }) => $.name === 'ExpoLocalization_forcesRTL')._).toBe('true');
  expect(nativeConfig.ios.infoPlist.ExpoLocalization_forcesRTL).toBe(true);
  expect(devConfig.extra).toMatchObject({ supportsRTL: true, forcesRTL: true });
});
